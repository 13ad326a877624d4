import {
  addFiles,
  batchEnds,
  filesAreChecked,
  install,
  queuedNames,
  runBatchOf,
  screen,
  sees,
  settle,
  tap,
  until,
} from "@/tests/support/app";

import { fireEvent } from "@testing-library/react-native";

import { allRecords } from "@/services/history/store";
import { useSettings } from "@/services/settings";
import { photoFile, signedFile, textFile } from "@/tests/support/everydayFiles";
import { place, press, rings, TABLET, tabTo, toast, walk } from "@/tests/support/keys";

const TARGET = "PDF target size (MB)";
const pdfs = () => ["a", "b", "c"].map((name) => textFile(`${name}.pdf`));

test("a screen opens with a ring on its main action, and going back returns the ring to where it was", async () => {
  const phone = await install(TABLET);
  expect(rings()).toEqual([]);
  phone.willPick([textFile(), signedFile()]);
  await press(phone, "⌘o");
  await filesAreChecked();
  await until(() => expect(rings()).toEqual(["Start"]));
  await walk(phone, [
    ["ArrowDown", "letter.pdf"],
    ["Tab Tab", "Preview page"],
    ["Space", "Use this profile"],
    ["⌘? ⇧Tab", "Back"],
    ["Escape Escape", "Preview page"],
    ["⌘r", "Cancel"],
    ["Escape", "Preview page"],
    ["⌘3", "History"],
    ["⌘4", "Help"],
    ["ArrowDown ArrowDown Enter", "Same as the system"],
    ["Escape", "Language"],
    ["Tab Tab Tab", "Compress"],
    ["⌘4", "Privacy"],
    ["Tab ⌘1", "Preview page"],
  ]);
});

test("Delete acts only while the list has the focus, and names the file", async () => {
  const phone = await install(TABLET);
  await addFiles(phone, pdfs());
  await press(phone, "ArrowDown");
  await tabTo(phone, TARGET);
  await fireEvent.changeText(screen.getByLabelText(TARGET), "1,500");
  await walk(phone, [
    ["Enter Delete Delete", TARGET],
    ["⇧Tab Delete", "Balanced"],
  ]);
  expect(queuedNames()).toHaveLength(3);

  await tabTo(phone, "a.pdf");
  await walk(phone, [["ArrowDown Delete", "c.pdf"]]);
  expect([queuedNames(), toast()]).toEqual([["a.pdf", "c.pdf"], "b.pdf was taken off the list"]);
  await walk(phone, [
    ["Tab Space", "a.pdf"],
    ["Delete", "Files"],
  ]);
});

test("the arrows choose within a group of choices, and stop at its ends", async () => {
  const phone = await install(TABLET);
  await addFiles(phone, [textFile()]);
  await tabTo(phone, "Balanced");
  await walk(phone, [["ArrowDown ArrowRight", "Small"]]);
  expect(useSettings.getState().defaultProfile).toBe("small");
  await walk(phone, [["⌘4 ArrowDown ArrowDown Enter ArrowUp ArrowDown", "English"]]);
  expect(useSettings.getState().language).toBe("en");
});

test("in Preview Escape restores the page, and ⌘R takes the profile shown", async () => {
  const phone = await install(TABLET);
  await addFiles(phone, [textFile()]);
  await press(phone, "⌘p");
  const field = () => screen.getByLabelText("Page");
  await tabTo(phone, "Next page");
  await walk(phone, [["Space Space", "Next page"]]);
  await press(phone, "⌘p");
  expect([field().props.value, toast()]).toEqual(["3", "The preview is already open"]);

  await press(phone, "⇧Tab");
  for (const text of ["2", "22"]) await fireEvent.changeText(field(), text);
  await walk(phone, [["Escape", "Next page"]]);
  expect([field().props.value, place()]).toEqual(["3", "compress/Preview"]);

  await tabTo(phone, "Balanced");
  await walk(phone, [["ArrowLeft", "High"]]);
  await press(phone, "⌘r");
  await batchEnds();
  expect(allRecords()[0].batch.profile).toBe("high");
  await until(() => expect(rings()).toEqual(["Share"]));
});

test("a new list starts with the ring on Start, wherever it was in the last one", async () => {
  const phone = await install(TABLET);
  await addFiles(phone, [textFile()]);
  await tabTo(phone, TARGET);
  await press(phone, "⌘r");
  await batchEnds();
  await walk(phone, [["Escape", ""]]);
  phone.willPick([textFile()]);
  await press(phone, "⌘o");
  await filesAreChecked();
  await until(() => expect(rings()).toEqual(["Start"]));
});

test("in History Delete asks first, and the focus goes to the batch beside the deleted one", async () => {
  const phone = await install(TABLET);
  await runBatchOf(phone, [photoFile()]);
  await tap("Done");
  await runBatchOf(phone, pdfs());
  await press(phone, "⌘3");
  await until(() => expect(rings()).toEqual([expect.stringContaining("3 files")]));
  await press(phone, "Delete");
  await sees("Delete this batch?");
  await press(phone, "Enter");
  expect(allRecords()).toHaveLength(2);

  await press(phone, "Enter");
  await tabTo(phone, "Delete");
  await press(phone, "Space ArrowRight Space");
  await until(() => expect(place()).toBe("history/Home"));
  await settle();
  expect(rings()).toEqual([expect.stringContaining("1 file")]);
});
