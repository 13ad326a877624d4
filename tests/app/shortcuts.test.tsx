import {
  addFiles,
  filesAreChecked,
  holdCall,
  host,
  install,
  openTab,
  runBatchOf,
  screen,
  sees,
  settle,
  tap,
  until,
} from "@/tests/support/app";

import { act } from "@testing-library/react-native";

import { newItem } from "@/engine/batch/model";
import en from "@/locales/en";
import { useQueues } from "@/services/batch/queue";
import { enqueue } from "@/services/batch/importing";
import { pickers } from "@/services/platform/pickers";
import { run, useRuns } from "@/services/batch/runs";
import { allRecords } from "@/services/history/store";
import { useSettings } from "@/services/settings";
import { useOverlays } from "@/services/ui/overlays";
import { photoFile, signedFile, textFile } from "@/tests/support/everydayFiles";
import { place, press, TABLET, toast } from "@/tests/support/keys";

const KEYS = "ors.p1234?";

const chord = (phone, key) => press(phone, `⌘${key}`);

const steps = (...all) =>
  async function reach(phone) {
    for (const step of all) await step(phone);
    await settle();
  };
const tab = (name) => () => openTab(name);
const tapOn = (name) => () => tap(name);
const add = (file) => (phone) => addFiles(phone, [file()]);
const finishBatch = (phone) => runBatchOf(phone, [photoFile()]);
const openPicker = (phone) => {
  phone.willPick(new Promise(() => undefined));
  return tap("Files");
};

/** How to reach each screen, and the keys that are available there while no batch runs. */
const SCREENS = {
  "empty Compress": [steps(), "o1234?"],
  "Compress with a photo": [steps(add(photoFile)), "or1234?"],
  "Compress with a PDF": [steps(add(textFile)), "orp1234?"],
  "Compress with only a rejected file": [
    steps(add(() => ({ name: "a.txt", bytes: Buffer.from("hello") }))),
    "o1234?",
  ],
  Preview: [steps(add(textFile), tapOn(/^Preview page/)), "or.1234?"],
  "empty Clean, with a PDF in Compress": [steps(add(textFile), tab("Clean")), "o1234?"],
  "Clean with a PDF": [steps(tab("Clean"), add(textFile)), "or1234?"],
  "the metadata sheet": [steps(tab("Clean"), add(textFile), tapOn(/^Metadata/)), "o.1234?"],
  Results: [steps(finishBatch), "os.1234?"],
  History: [steps(finishBatch, tab("History")), "o1234?"],
  "a past batch": [steps(finishBatch, tab("History"), tapOn(/Compress · 1 file/)), "os.1234?"],
  "the signed-PDF dialog": [steps(add(signedFile), tapOn("Start")), "."],
  More: [steps(tab("More")), "o1234?"],
  "Help, over a list": [steps(add(photoFile), (phone) => chord(phone, "?")), "o.1234?"],
};

function available(phone) {
  const enabled = phone.bindings
    .filter((binding) => binding.command && binding.enabled)
    .map(({ key }) => key);
  return [...KEYS].filter((key) => enabled.includes(key)).join("");
}

function everything(phone) {
  const { dialog, sheet } = useOverlays.getState();
  const { pickerCount, shares } = phone;
  return [
    place(),
    dialog,
    sheet,
    useQueues.getState(),
    allRecords(),
    useSettings.getState(),
    pickerCount,
    shares.length,
  ];
}

/** Android delivers greyed keys too: each must say why, and change nothing. */
async function expectOnly(phone, expected) {
  expect(available(phone)).toBe(expected);
  for (const key of [...KEYS].filter((other) => !expected.includes(other))) {
    const before = everything(phone);
    useOverlays.setState({ toast: null });
    await chord(phone, key);
    expect(Object.values(en.shortcuts.blocked)).toContain(toast());
    expect(everything(phone)).toEqual(before);
  }
}

/** Starts a batch behind the screen in front. It stays in its first file operation, even when cancelled. */
async function runBehind() {
  const item = { ...newItem("held", "behind", "held.pdf", ""), kind: "pdf", workingCopyUri: "work/held.pdf" };
  const batch = {
    id: "behind",
    mode: "clean",
    createdAt: new Date().toISOString(),
    profile: null,
    targetBytes: null,
  };
  const realOpen = host.files.open;
  jest
    .spyOn(host.files, "open")
    .mockImplementation((path) =>
      path === item.workingCopyUri ? new Promise(() => undefined) : realOpen(path),
    );
  await act(async () => void run({ batch, items: [item] }));
  await until(() => expect(allRecords().at(-1).items[0].status).toBe("processing"));
}

test.each(Object.entries(SCREENS))(
  "on %s, each command is available as the table says: idle, running and cancelling",
  async (name, [reach, idle]) => {
    const phone = await install(TABLET);
    await reach(phone);
    await expectOnly(phone, idle);

    await runBehind();
    const whileRunning = [...KEYS]
      .filter((key) => key === "." || (idle.includes(key) && !"or".includes(key)))
      .join("");
    await expectOnly(phone, whileRunning);

    // ⌘. closes a sheet or dialog first, and only then cancels, without leaving the screen.
    const where = place();
    if (/sheet|dialog/.test(name)) {
      await chord(phone, ".");
      expect(useRuns.getState().active.cancel.isRaised).toBe(false);
    }
    const beforeCancel = available(phone);
    await chord(phone, ".");
    await chord(phone, ".");
    expect([useRuns.getState().active.cancel.isRaised, place()]).toEqual([true, where]);
    await expectOnly(phone, beforeCancel);
  },
);

test("under a picker no command is available, not even ⌘., with which iPadOS closes it", async () => {
  const phone = await install(TABLET);
  await steps(add(textFile), openPicker, runBehind)(phone);
  await expectOnly(phone, "");
  expect(useRuns.getState().active.cancel.isRaised).toBe(false);
});

test("Processing offers only cancel, the tabs and help, and switching tabs loses neither batch nor queue", async () => {
  const phone = await install(TABLET);
  await steps(tab("Clean"), add(textFile), tab("Compress"), add(photoFile))(phone);
  const codec = holdCall(host.codec, "convert");
  await chord(phone, "r");
  await codec.reached();
  await expectOnly(phone, ".1234?");

  const places = [];
  for (const key of "2341") {
    await chord(phone, key);
    places.push(place());
  }
  expect(places).toEqual(["clean/Home", "history/Home", "more/Home", "compress/Batch"]);
  await codec.release();
  await sees("1 file is ready");
  expect(useQueues.getState().clean).toHaveLength(1);
});

test.each([
  ["Clean", "clean"],
  ["History", "compress"],
])("⌘O on %s imports into %s", async (from, mode) => {
  const phone = await install(TABLET);
  await openTab(from);
  phone.willPick([textFile()]);
  await chord(phone, "o");
  await sees("letter.pdf");
  await filesAreChecked();
  expect([place(), useQueues.getState()[mode].length]).toEqual([`${mode}/Home`, 1]);
});

test("⌘P previews the selected PDF, else the first, from any tab", async () => {
  const phone = await install(TABLET);
  await addFiles(phone, [photoFile(), textFile("three.pdf", 3), textFile("five.pdf", 5)]);
  await openTab("More");
  await chord(phone, "p");
  await sees("of 3");
  await press(phone, "Escape");
  await press(phone, "ArrowUp");
  await chord(phone, "p");
  await sees("of 5");
});

test("⌘S shares the selected result, else all", async () => {
  const phone = await install(TABLET);
  await runBatchOf(phone, [photoFile("a.jpg"), photoFile("b.jpg")]);
  for (const move of [null, "ArrowUp", "ArrowDown"]) {
    if (move) await press(phone, move);
    await chord(phone, "s");
    await filesAreChecked();
  }
  expect(phone.shares.map((files) => files.map(({ name }) => name[0]).join())).toEqual(["a,b", "b", "a,b"]);
});

test.each(["?", "/"])("⌘%s opens Help at the shortcut list, and closes it again", async (key) => {
  const phone = await install(TABLET);
  await chord(phone, key);
  expect(
    screen
      .getAllByRole("heading")
      .map((heading) => heading.props.children)
      .slice(0, 2),
  ).toEqual(["Help", "Keyboard shortcuts"]);
  await chord(phone, key);
  expect(place()).toBe("compress/Home");
});

test("on Results ⌘P previews the selected PDF, never one that is queued", async () => {
  const phone = await install(TABLET);
  await runBatchOf(phone, [photoFile(), textFile("three.pdf", 3), textFile("five.pdf", 5)]);
  phone.willPick([textFile("queued.pdf", 7)]);
  await act(async () => enqueue("compress", await pickers.pickFiles()));
  await press(phone, "ArrowDown ⌘p");
  expect([place(), toast()]).toEqual(["compress/Batch", "The selected file has no preview"]);
  await press(phone, "End ⌘p");
  await sees("of 5");
  await press(phone, "⌘3 ⌘p");
  expect([place(), toast()]).toEqual(["history/Home", "There is no PDF to preview here"]);
});

test("with files in Compress, ⌘R elsewhere gives a reason that is true there", async () => {
  const phone = await install(TABLET);
  await addFiles(phone, [photoFile()]);
  await press(phone, "⌘2 ⌘r");
  expect(toast()).toBe("This list has no file to start with");
  await press(phone, "⌘3 ⌘r");
  expect(toast()).toBe("Start works on the file list in Compress or Clean");
});

test("tapping the open tab returns to its first screen, while its shortcut stays put", async () => {
  const phone = await install(TABLET);
  await press(phone, "⌘4 ⌘? ⌘4");
  expect(place()).toBe("more/Help");
  await openTab(/^More/);
  expect(place()).toBe("more/Home");
});

test("the system's menu follows the language", async () => {
  const phone = await install(TABLET);
  await act(async () => useSettings.setState({ language: "es" }));
  await until(() =>
    expect(phone.bindings[0]).toMatchObject({ key: "o", title: "Importar archivos", groupTitle: "Archivo" }),
  );
});

test("a phone has no listener or list, and a foldable follows its fold", async () => {
  const phone = await install({ platform: "android" });
  await openTab("More");
  const shortcuts = () => [phone.bindings.length > 0, screen.queryByText("Keyboard shortcuts") !== null];
  expect(shortcuts()).toEqual([false, false]);
  await act(async () => phone.setTablet(true));
  expect(shortcuts()).toEqual([true, true]);
  await act(async () => phone.setTablet(false));
  expect(shortcuts()).toEqual([false, false]);
});
