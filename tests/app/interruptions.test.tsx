import {
  addFiles,
  batchEnds,
  button,
  filesAreChecked,
  holdCall,
  host,
  install,
  leftovers,
  openTab,
  queuedNames,
  relaunch,
  remount,
  runBatchOf,
  screen,
  sees,
  startAndHold,
  statuses,
  tap,
  until,
} from "@/tests/support/app";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act } from "@testing-library/react-native";

import { Refusal } from "@/engine/outcomes";
import { pickers } from "@/services/platform/pickers";
import { useOverlays } from "@/services/ui/overlays";
import { photoFile, textFile } from "@/tests/support/everydayFiles";

test("a full disk fails that row, at import too, and the batch goes on", async () => {
  const phone = await install();
  const small = await photoFile("small.jpg", 64, 64);
  // The picker's own copies are on the disk already.
  const large = await photoFile("large.jpg", 900, 900);
  const reading = holdCall(host.files, "open");
  phone.willPick([small, large, small]);
  await tap("Files");
  await reading.reached();
  phone.leaveRoom(4 * small.bytes.length);
  await reading.release();
  await filesAreChecked();
  await tap("Start");
  await batchEnds();
  await sees(/^Not enough space/);
  expect(statuses()).toEqual([["done", "failed", "done"]]);
  // With no copy, Retry could do nothing.
  await sees(/Add it again to try once more/);
  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
});

test("a file that failed for lack of space can be retried", async () => {
  const phone = await install();
  await addFiles(phone, [photoFile()]);
  phone.leaveRoom(100);
  await tap("Start");
  await sees(/^Not enough space/);

  phone.leaveRoom(Infinity);
  await tap("Retry");
  await sees("1 file is ready");
  await tap("Done");
  await until(() => expect(leftovers(phone)).toEqual([]));
});

test("a full disk takes the copies of finished files, to make room for the rest", async () => {
  const phone = await install();
  await addFiles(phone, [textFile("a.pdf"), textFile("b.pdf")]);
  const { rename } = host.files;
  jest
    .spyOn(host.files, "rename")
    .mockImplementationOnce(rename)
    .mockRejectedValueOnce(new Refusal("noSpace"));
  await tap("Start");
  await sees(/^1 file is unfinished/);
  expect(leftovers(phone)).toHaveLength(1);
});

test("a file that was being checked at a kill says to add it again, and its row makes way for it", async () => {
  const phone = await install();
  const reading = holdCall(host.files, "open");
  phone.willPick([textFile("a.pdf"), textFile("a.pdf")]);
  await tap("Files");
  await reading.reached();
  await relaunch();
  expect(await sees(/Add it again to try once more/)).toHaveLength(2);

  await addFiles(phone, [textFile("a.pdf")]);
  await tap("Start");
  await sees("1 file was left out");
  expect(statuses()).toEqual([["failed", "done"]]);
});

test("when Android recreates the window, the list, the running batch and its Cancel stay", async () => {
  const phone = await install({ platform: "android" });
  await openTab("Clean");
  await addFiles(phone, [textFile("waiting.pdf")]);
  await openTab("Compress");
  const writing = await startAndHold(phone, [textFile("a.pdf"), textFile("b.pdf")], 2, host.files, "rename");
  await remount(() => phone.recreateActivity());

  await sees("2 of 2");
  expect(button("Cancel")).toBeEnabled();
  expect(phone.keepAwakeTags.size).toBe(1);
  await writing.release();
  await sees("2 files are ready");
  await openTab("Clean");
  await tap("Remove");
  await sees("1 file is ready");
});

describe("a system sheet that never answers does not lock the app", () => {
  async function openSilentPicker(platform) {
    const phone = await install({ platform });
    let answer;
    phone.willPick(new Promise((resolve) => (answer = resolve)));
    await tap("Photos");
    await sees("Loading photos…");
    return { phone, answer: (files) => act(async () => answer(files)) };
  }

  test.each([
    ["the app is back in front", (phone) => act(async () => phone.setAppState("active"))],
    ["its window has been recreated", () => remount()],
  ])("once %s", async (_, comeBack) => {
    const { phone } = await openSilentPicker("android");
    await comeBack(phone);
    expect(useOverlays.getState().systemSheet).toBeNull();
    await addFiles(phone, [textFile()]);
    expect(queuedNames()).toEqual(["letter.pdf"]);
  });

  test("while iCloud loads, buttons work, though not as a double tap, and the photos still arrive", async () => {
    const now = jest.spyOn(Date, "now").mockReturnValue(Date.now());
    const { phone, answer } = await openSilentPicker("ios");
    await tap("Files");
    expect(phone.pickerCount).toBe(1);
    now.mockReturnValue(Date.now() + 2000);
    await addFiles(phone, [textFile()]);
    now.mockRestore();
    await sees("Loading photos…");

    await openTab("More");
    await answer([await photoFile()]);
    await sees("1 file is waiting for the next batch");
    await openTab("Compress");
    expect(queuedNames()).toEqual(["letter.pdf", "photo.jpg"]);
    expect(screen.queryByText("Loading photos…")).toBeNull();
  });
});

test("photos that cannot be loaded are said to have failed", async () => {
  await install();
  jest.spyOn(pickers, "pickPhotos").mockRejectedValue(new Error("The operation could not be completed"));
  await tap("Photos");
  await sees(/^The photos could not be loaded/);
  expect(screen.queryByText("Loading photos…")).toBeNull();
});

test("when History cannot take a batch, that is said and its results can still be shared", async () => {
  const phone = await install();
  const setItem = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockRejectedValue(new Error("database or disk is full"));
  await runBatchOf(phone, [photoFile()]);
  AsyncStorage.setItem.mockImplementation(setItem);
  await sees(/could not be added to History/);
  await tap("Share");
  await until(() => expect(phone.shares).toHaveLength(1));
});

test("the screen stays awake, with time asked for in the background, only while a batch runs", async () => {
  const phone = await install();
  await addFiles(phone, [photoFile()]);
  const codec = holdCall(host.codec, "convert");
  await tap("Start");
  await codec.reached();
  expect([phone.keepAwakeTags.size, phone.hasBackgroundTask]).toEqual([1, true]);
  await codec.release();
  await until(() => expect([phone.keepAwakeTags.size, phone.hasBackgroundTask]).toEqual([0, false]));
});

test("after a kill, finished results stay and the rest are failed until Retry", async () => {
  const phone = await install();
  await addFiles(phone, [photoFile("a.jpg"), photoFile("b.jpg"), textFile()]);
  const naming = holdCall(host.files, "rename", 2);
  await tap("Start");
  await naming.reached();
  await sees("2 of 3");
  await relaunch();

  await sees("The app was closed before this file was finished");
  expect(statuses()).toEqual([["done", "failed", "failed"]]);

  // Neither Back, a shared file, another batch nor a restart gives them up.
  await tap("Back");
  await tap("View");
  await act(async () => phone.shareIn([textFile("other.pdf")]));
  await sees("other.pdf");
  await sees("2 files are unfinished");
  await filesAreChecked();
  await tap("Start");
  await tap("Done");
  await relaunch();
  await openTab("History");
  await sees(/^Compress · 1 of 3 files · Interrupted · 2 files are unfinished/);
  await openTab("Compress");
  await tap("View");
  await tap("Retry");
  await sees("3 files are ready");
  await tap("Done");
  await until(() => expect(leftovers(phone)).toEqual([]));
  expect(phone.appFiles()).toHaveLength(4);
  expect(phone.originalsAreIntact()).toBe(true);
});
