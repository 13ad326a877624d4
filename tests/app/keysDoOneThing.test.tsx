import {
  addFiles,
  batchEnds,
  filesAreChecked,
  holdCall,
  install,
  openTab,
  runBatchOf,
  screen,
  sees,
  settle,
  tap,
  until,
} from "@/tests/support/app";

import { fireEvent } from "@testing-library/react-native";

import { allRecords } from "@/services/history/store";
import { outbox } from "@/services/platform/outbox";
import { useSettings } from "@/services/settings";
import { photoFile, textFile } from "@/tests/support/everydayFiles";
import { place, press, rings, TABLET, tabTo, toast, walk } from "@/tests/support/keys";

const TARGET = "PDF target size (MB)";
const QUICK_MS = 200;
const pageField = () => screen.getByLabelText("Page");
const zoom = () => screen.getByLabelText("Zoom").props.value;

async function listWithPdf(pageCount = 3) {
  const phone = await install(TABLET);
  await addFiles(phone, [textFile("letter.pdf", pageCount)]);
  return phone;
}

test("the profiles are one stop, and the ring is always on the chosen one", async () => {
  const phone = await listWithPdf();
  await tabTo(phone, TARGET);
  await walk(phone, [
    ["⇧Tab", "Balanced"],
    ["⇧Tab", "letter.pdf"],
    ["ArrowDown ⌘p ⇧Tab", "Balanced"],
    ["ArrowRight", "Small"],
    ["Tab", "Use this profile"],
  ]);
  await fireEvent.press(screen.getByRole("radio", { name: "High" }));
  expect(rings()).toEqual(["High"]);
  expect(screen.getByRole("radio", { name: "High" })).toHaveStyle({ backgroundColor: "#4F46E5" });
});

test("however often Return is pressed on Use this profile, nothing starts", async () => {
  const phone = await listWithPdf();
  await walk(phone, [["⌘p ⇧Tab ArrowRight Tab Enter Enter Enter", "Small"]]);
  expect([place(), allRecords(), useSettings.getState().defaultProfile]).toEqual([
    "compress/Home",
    [],
    "small",
  ]);
});

test("a double Return acts once, whatever has the focus after the first", async () => {
  const phone = await install(TABLET);
  await runBatchOf(phone, [textFile()]);
  await tabTo(phone, "Done");
  await press(phone, "Enter Enter Enter", QUICK_MS);
  await settle();
  expect([place(), phone.pickerCount]).toEqual(["compress/Home", 1]);
});

test("Return on Next page counts every press, and stays on the last page", async () => {
  const phone = await listWithPdf(4);
  await press(phone, "⌘p");
  await tabTo(phone, "Next page");
  const pages = [];
  for (const afterMs of [QUICK_MS, QUICK_MS, QUICK_MS, QUICK_MS, 1000, 1000]) {
    await press(phone, "Enter", afterMs);
    pages.push(pageField().props.value);
  }
  expect([pages.join(""), rings()]).toEqual(["234444", ["Next page"]]);
  await walk(phone, [
    ["⌘? Escape", "Next page"],
    ["Tab", "Zoom"],
  ]);
});

test("a button keeps the focus while it is busy, so another Return shares nothing", async () => {
  const phone = await install(TABLET);
  await runBatchOf(phone, [photoFile("a.jpg", 64, 64)]);
  const saving = holdCall(outbox, "saveToPhotos");
  await tabTo(phone, "Save images to Photos");
  await press(phone, "Enter");
  await saving.reached();
  await filesAreChecked();
  await walk(phone, [["Enter", "Save images to Photos"]]);
  await saving.release();
  await sees("1 image saved");
  expect([phone.shares, phone.savedPhotos.length]).toEqual([[], 1]);
});

test.each([
  ["the list", "⌘r"],
  ["Preview", "⌘p ⇧Tab ArrowLeft ⌘r"],
])("⌘R on %s with a bad target goes to the field, and keeps the profile", async (_, keys) => {
  const phone = await listWithPdf();
  await fireEvent.changeText(screen.getByLabelText(TARGET), "1,500");
  await walk(phone, [[keys, TARGET]]);
  expect(toast()).toMatch(/^Enter a size above zero/);
  expect([place(), allRecords(), useSettings.getState().defaultProfile]).toEqual([
    "compress/Home",
    [],
    "balanced",
  ]);

  await fireEvent.changeText(screen.getByLabelText(TARGET), "1,5");
  await press(phone, "⌘r");
  await batchEnds();
  expect(allRecords()).toMatchObject([{ batch: { targetBytes: 1_500_000 } }]);
});

test("Preview says that it ignores a bad target", async () => {
  await listWithPdf();
  await fireEvent.changeText(screen.getByLabelText(TARGET), "0");
  await tap(/^Preview page/);
  await sees("The target is not a valid size, so this preview ignores it.");
});

test.each([
  ["99", "Tab", "3"],
  ["99", "Enter", "3"],
  ["99", "Escape", "1"],
  ["0", "Tab", "1"],
  ["", "⇧Tab", "1"],
])("after %j and %s the page field holds %s", async (text, key, expected) => {
  const phone = await listWithPdf();
  await press(phone, "⌘p");
  await tabTo(phone, "Page");
  await fireEvent.changeText(pageField(), text);
  await press(phone, key);
  expect(pageField().props.value).toBe(expected);
});

test("+ and - zoom, the list says so, and after zooming the arrows are the page's", async () => {
  const phone = await listWithPdf();
  await walk(phone, [["⌘p + = + -", "Use this profile"]]);
  expect(zoom()).toBe(2);
  for (const [control, key, expected] of [
    ["Zoom", "Enter", 3],
    ["Zoom", "+", 3.5],
    ["Balanced", "-", 3],
  ]) {
    await tabTo(phone, control);
    await press(phone, `${key} ArrowRight ArrowRight`);
    expect([zoom(), screen.getByRole("radio", { checked: true })]).toEqual([
      expected,
      screen.getByRole("radio", { name: "Balanced" }),
    ]);
  }
  await press(phone, "⌘?");
  await sees("Zoom in Preview");
});

test.each([
  ["⌘?", "compress/Help"],
  ["⌘4 End Enter", "more/Privacy"],
])("Space does not close what %s opens to be read", async (keys, expected) => {
  const phone = await install(TABLET);
  await press(phone, `${keys} Space Space`);
  expect(place()).toBe(expected);
});

test("⌘O leaves the person where they are until files arrive", async () => {
  const phone = await install(TABLET);
  await openTab("More");
  phone.willPick([]);
  await press(phone, "⌘o");
  await filesAreChecked();
  expect([place(), phone.pickerCount]).toEqual(["more/Home", 1]);
  phone.willPick([textFile()]);
  await press(phone, "⌘o");
  await until(() => expect(place()).toBe("compress/Home"));
});

test("the keys go on working when a setting redraws the whole app", async () => {
  const phone = await install(TABLET);
  await walk(phone, [
    ["⌘4 ArrowDown ArrowDown Enter ArrowDown", "English"],
    ["ArrowDown", "Español"],
    ["ArrowUp", "English"],
    ["Escape", "Language"],
  ]);
});
