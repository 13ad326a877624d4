import {
  addFiles,
  batchEnds,
  button,
  holdCall,
  host,
  install,
  leftovers,
  openTab,
  queuedNames,
  relaunch,
  runBatchOf,
  screen,
  sees,
  settle,
  startAndHold,
  statuses,
  tap,
  until,
} from "@/tests/support/app";

import AsyncStorage from "@react-native-async-storage/async-storage";

import { FORMAT_VERSION } from "@/services/storedState";
import { textFile } from "@/tests/support/everydayFiles";

import storedV2 from "./storedV2.json";

const pdfs = (names) => [...names].map((name) => textFile(`${name}.pdf`, 1));
const realSetItem = AsyncStorage.setItem.getMockImplementation();

/** As Android's database does when it is full: it may still take the smaller writes under other keys. */
function refuseWrites(keyStart) {
  AsyncStorage.setItem.mockImplementation((key, text) =>
    key.startsWith(keyStart) ? Promise.reject(new Error("database or disk is full")) : realSetItem(key, text),
  );
}
const allowWrites = () => void AsyncStorage.setItem.mockImplementation(realSetItem);
afterEach(allowWrites);

/** The app is closed after the first file, and opens on the batch's Results. */
async function interrupt(phone, names) {
  const naming = await startAndHold(phone, pdfs(names), 2, host.files, "rename");
  await relaunch();
  naming.forget();
  await until(() => button("Retry"));
}

test("Done asks before it gives up unfinished files, and Cancel keeps them", async () => {
  const phone = await install();
  await interrupt(phone, "abc");
  await tap("Done");
  await sees("Give up 2 unfinished files?");
  await tap("Cancel");
  await relaunch();
  expect(leftovers(phone)).toHaveLength(3);

  await tap("View");
  await tap("Done");
  await tap("Give up");
  await until(() => expect(leftovers(phone)).toEqual([]));
  await sees("Add PDFs or images");
});

describe("when History refuses a write", () => {
  test.each([
    ["Clean", "Remove", false],
    ["Compress", "Start", true],
  ])("in the middle of %s, a restart can still retry every file", async (tab, start, pressesDone) => {
    const phone = await install();
    await openTab(tab);
    await addFiles(phone, pdfs("ab"));
    const naming = holdCall(host.files, "rename");
    await tap(start);
    await naming.reached();
    refuseWrites("batch/");
    await naming.release();
    await sees(/could not be added to History/);
    if (pressesDone) {
      await tap("Done");
      await sees(/^That could not be stored/);
    }
    allowWrites();
    await relaunch();
    await tap("Retry");
    await sees("2 files are ready");
  });

  test("only once, the copy goes with the next write", async () => {
    const phone = await install();
    await openTab("Clean");
    await addFiles(phone, pdfs("ab"));
    const naming = holdCall(host.files, "rename");
    await tap("Remove");
    await naming.reached();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error("The database is locked"));
    await naming.release();
    await batchEnds();
    await until(() => expect(leftovers(phone)).toEqual([]));
  });

  test("from the start, a restart finds the files on their list", async () => {
    const phone = await install();
    refuseWrites("batch/");
    await runBatchOf(phone, pdfs("ab"));
    expect(queuedNames()).toEqual([]);
    allowWrites();
    await relaunch();
    expect(queuedNames()).toEqual(["a.pdf", "b.pdf"]);
    await tap("Start");
    await sees("2 files are ready");
  });

  test("from the start, deleting the batch gives its files up", async () => {
    const phone = await install();
    refuseWrites("batch/");
    await runBatchOf(phone, pdfs("a"));
    await openTab("History");
    await tap(/^Delete the batch/);
    await tap("Delete");
    await until(() => expect(phone.appFiles()).toEqual([]));
    await relaunch();
    expect(queuedNames()).toEqual([]);
  });
});

test("files stay with their batch while the list that they were moved to cannot be stored", async () => {
  const phone = await install();
  await interrupt(phone, "ab");
  refuseWrites("drafts");
  await tap("Try another profile or target");
  await sees(/^That could not be stored/);
  await settle();
  allowWrites();
  await relaunch();
  await tap("View");
  await tap("Retry");
  await sees("2 files are ready");
});

test("a newer batch does not hide an older one's unfinished files from the tab", async () => {
  const phone = await install();
  await interrupt(phone, "abc");
  await tap("Back");
  await runBatchOf(phone, pdfs("d"));
  await tap("Back");
  await sees("Your results are ready");
  await sees("2 files are unfinished");
  await tap("View: a.pdf and 2 more");
  await tap("Retry");
  await sees("3 files are ready");
});

test("files that are moved back to the list leave their batch, and are not said to be left out", async () => {
  const phone = await install();
  await interrupt(phone, "abc");
  await tap("Try another profile or target");
  await until(() => expect([queuedNames(), statuses()]).toEqual([["b.pdf", "c.pdf"], [["done"]]]));
  await tap(/^View/);
  await sees("1 file is ready");
  expect(screen.queryByText(/left out|Add it again/)).toBeNull();
});

test("a batch goes from History when all its files are moved back", async () => {
  const phone = await install();
  const naming = await startAndHold(phone, pdfs("a"), 1, host.files, "rename");
  await relaunch();
  naming.forget();
  await tap("Try another profile or target");
  await until(() => expect(statuses()).toEqual([]));
  await relaunch();
  await tap("Start");
  await sees("1 file is ready");
});

test("a list from a later release is not read, and it and its copies are left alone", async () => {
  const drafts = JSON.stringify({ ...storedV2.drafts, version: FORMAT_VERSION + 1 });
  const phone = await install({}, async () => {
    await AsyncStorage.setItem("drafts", drafts);
    await (await host.files.create("work/later.pdf")).close();
  });
  expect([queuedNames(), phone.appFiles().length]).toEqual([[], 1]);
  expect(await AsyncStorage.getItem("drafts")).toBe(drafts);
});
