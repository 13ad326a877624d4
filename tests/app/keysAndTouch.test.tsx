import {
  addFiles,
  batchEnds,
  filesAreChecked,
  install,
  openTab,
  queuedNames,
  runBatchOf,
  screen,
  settle,
  tap,
  until,
} from "@/tests/support/app";

import { fireEvent } from "@testing-library/react-native";

import { allRecords } from "@/services/history/store";
import { useOverlays } from "@/services/ui/overlays";
import { textFile } from "@/tests/support/everydayFiles";
import { isInSight, place, press, rings, scrollAway, TABLET, tabTo, toast } from "@/tests/support/keys";

const pdfs = () => ["a", "b", "c"].map((name) => textFile(`${name}.pdf`, 1));
const shared = (phone) => phone.shares.map((files) => files.map(({ name }) => name[0]).join(""));

async function resultsOf(tab, start) {
  const phone = await install(TABLET);
  await openTab(tab);
  await runBatchOf(phone, pdfs(), start);
  await until(() => screen.getByText(/^c-c.*pdf$/));
  return phone;
}

async function share(phone) {
  await press(phone, "⌘s");
  await filesAreChecked();
}

test.each([
  ["another row is selected", "ArrowDown"],
  ["no row is selected", "⌘2"],
  ["no key has been pressed", null],
])("⌘S under a sheet shares the file that it names, when %s", async (_, key) => {
  const phone = await resultsOf("Clean", "Remove");
  if (key) await press(phone, key);
  await tap("Metadata: b-clean.pdf");
  await share(phone);
  expect([shared(phone), useOverlays.getState().sheet.name]).toEqual([["b"], "b.pdf"]);
});

test("⌘R does not start the list behind a sheet, and a tab's shortcut or Help closes it", async () => {
  const phone = await install(TABLET);
  await openTab("Clean");
  await addFiles(phone, pdfs());
  await press(phone, "Home Enter ⌘r");
  expect([allRecords(), toast()]).toEqual([[], "Close the metadata first"]);
  for (const keys of ["⌘?", "Escape Enter ⌘2"]) {
    await press(phone, keys);
    expect(useOverlays.getState().sheet).toBeNull();
  }
});

test("a tap on a row, or on any of its buttons, moves the ring to that row", async () => {
  const phone = await resultsOf("Compress", "Start");
  await press(phone, "ArrowDown");
  await tap("Share: c-compressed.pdf");
  await filesAreChecked();
  expect(rings()).toEqual(["c.pdf"]);

  await fireEvent.press(screen.getByText("b-compressed.pdf"));
  await press(phone, "Escape");
  expect(rings()).toEqual(["b.pdf"]);
  await share(phone);
  await tap("Share all");
  await filesAreChecked();
  await share(phone);
  expect(shared(phone)).toEqual(["c", "b", "abc", "abc"]);
});

test("before any key, a tap selects no row, so the first ⌘S shares what the button says", async () => {
  const phone = await resultsOf("Compress", "Start");
  await tap("Preview page: b-compressed.pdf");
  await tap("Back");
  await share(phone);
  expect(shared(phone)).toEqual(["abc"]);
});

describe("a row that is scrolled away is only brought back", () => {
  async function expectTwoPresses(phone, key, hasActed) {
    await until(() => expect(rings()).toHaveLength(1));
    scrollAway();
    await press(phone, key);
    await filesAreChecked();
    expect([hasActed(), isInSight(screen.getByTestId("selected-row"))]).toEqual([false, true]);
    await press(phone, key);
    await until(() => expect(hasActed()).toBe(true));
  }

  test.each(["End", "End Tab"])("by ⌘S after %s", async (keys) => {
    const phone = await resultsOf("Compress", "Start");
    await press(phone, keys);
    await expectTwoPresses(phone, "⌘s", () => phone.shares.length > 0);
    expect(shared(phone)).toEqual(["c"]);
  });

  test.each(["⌘p", "Enter", "Space", "Delete"])("by %s", async (key) => {
    const phone = await install(TABLET);
    await addFiles(phone, pdfs());
    await press(phone, "End");
    await expectTwoPresses(phone, key, () => place() !== "compress/Home" || queuedNames().length < 3);
  });
});

test.each(["ArrowDown", "ArrowUp"])(
  "a held %s stops on Share all, and a new press comes in again",
  async (key) => {
    const phone = await resultsOf("Compress", "Start");
    await press(phone, key);
    const seen = [];
    for (let repeat = 0; repeat < 7; repeat++) {
      await press(phone, key, 40);
      seen.push(...rings());
    }
    expect(seen.slice(2)).toEqual(Array(5).fill("Share all"));
    await press(phone, key);
    expect(rings()).toEqual([key === "ArrowDown" ? "a.pdf" : "c.pdf"]);
  },
);

test("a key that has nothing to act on says so", async () => {
  const phone = await install(TABLET);
  await addFiles(phone, [{ name: "a.txt", bytes: Buffer.from("hello") }, textFile()]);
  await press(phone, "Home Enter");
  expect(toast()).toBe("This row has nothing to open");
  await tabTo(phone, "Start");
  await press(phone, "Delete");
  expect([toast(), queuedNames().length]).toEqual(["Nothing that can be removed is selected", 2]);
  await press(phone, "⌘r");
  await batchEnds();
  await settle();
  await press(phone, "End Delete");
  expect(toast()).toBe("Results are deleted with their whole batch, in History");
});
