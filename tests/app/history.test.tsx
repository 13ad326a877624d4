import {
  button,
  host,
  install,
  openTab,
  relaunch,
  runBatchOf,
  screen,
  sees,
  tap,
  until,
} from "@/tests/support/app";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent } from "@testing-library/react-native";

import { allRecords } from "@/services/history/store";
import { useSettings } from "@/services/settings";
import { useTips } from "@/services/tips";
import { gpsPhotoFile, photoFile } from "@/tests/support/everydayFiles";

import storedV1 from "./storedV1.json";

const BATCH_KEY = Object.keys(storedV1).find((key) => key.startsWith("batch/"));
const RECORD = storedV1[BATCH_KEY];

const store = (entries) =>
  AsyncStorage.multiSet(Object.entries(entries).map(([key, value]) => [key, JSON.stringify(value)]));
const recordWithId = (id) => JSON.parse(JSON.stringify(RECORD).replaceAll(RECORD.batch.id, id));

async function writeResult(path) {
  const sink = await host.files.create(path);
  await sink.write(new Uint8Array(9));
  await sink.close();
}

test("what format 1 stored opens whole, in the stored language", async () => {
  const phone = await install({}, async () => {
    await store(storedV1);
    await writeResult(RECORD.items[0].outUri);
  });
  const items = RECORD.items.map((item) => ({ ...item, workingCopyUri: null }));
  expect(allRecords()).toMatchObject([{ batch: RECORD.batch, items, isOpen: false }]);
  expect(useSettings.getState()).toEqual({ language: "de", defaultProfile: "small", lastMode: "clean" });
  expect(useTips.getState().tips).toEqual(storedV1.tips.tips);
  expect(phone.readSandbox(RECORD.items[0].outUri)).toHaveLength(9);

  await openTab("Verlauf");
  await tap(/Bereinigen · 1 von 2 Dateien/);
  await sees("Gefunden und entfernt: Ort");
  await sees(/^Nicht genug Speicherplatz/);
});

test("a batch, the profile and the mode survive a restart, and no metadata value or source is stored", async () => {
  const phone = await install();
  await runBatchOf(phone, [photoFile()]);
  await tap("Done");
  await openTab("Clean");
  await runBatchOf(phone, [gpsPhotoFile()], "Remove");
  useSettings.setState({ defaultProfile: "high" });
  await relaunch();

  expect(screen.getByRole("tab", { name: "Clean" })).toBeSelected();
  expect(useSettings.getState().defaultProfile).toBe("high");
  await openTab("History");
  await sees("2 batches");
  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).toContain("location");
  expect(stored).not.toMatch(/SECRET|file:|content:/);
});

test("deleting a batch, or all, deletes the stored copies, but only once confirmed", async () => {
  const phone = await install();
  for (const name of ["a.jpg", "b.jpg"]) {
    await runBatchOf(phone, [photoFile(name)]);
    await tap("Done");
  }
  await openTab("History");
  const deleteOne = () => fireEvent.press(screen.getAllByRole("button", { name: /^Delete the batch/ })[0]);
  await deleteOne();
  await sees("Delete this batch?");
  await tap("Cancel");
  expect(phone.appFiles()).toHaveLength(2);

  await deleteOne();
  await sees("Delete this batch?");
  await tap("Delete");
  await until(() =>
    expect(phone.appFiles()).toEqual([expect.stringContaining(allRecords()[0].items[0].outUri)]),
  );

  await tap("Clear all");
  await sees("Clear all history?");
  await tap("Clear all");
  await until(() => expect(phone.appFiles()).toEqual([]));
  await relaunch();
  expect(allRecords()).toEqual([]);
});

const withItem = (changes) => ({
  ...recordWithId("bad"),
  items: [{ ...recordWithId("bad").items[0], ...changes }],
});

test.each([
  ["cut off", JSON.stringify(recordWithId("bad")).slice(0, 200)],
  ["of a later format", JSON.stringify({ ...recordWithId("bad"), version: 3 })],
  ["without its findings", JSON.stringify(withItem({ findings: null }))],
  ["with a path outside its folder", JSON.stringify(withItem({ outUri: "results/bad/../../x.jpg" }))],
])("a record %s hides no other, and its files are left alone", async (_, text) => {
  const phone = await install({}, async () => {
    await store({ [BATCH_KEY]: RECORD });
    await AsyncStorage.setItem("batch/bad", text);
    await writeResult("results/bad/kept.jpg");
  });
  expect(allRecords().map(({ batch }) => batch.id)).toEqual([RECORD.batch.id]);
  expect(phone.readSandbox("results/bad/kept.jpg")).toHaveLength(9);
});

test("when History cannot be read at all, no result or copy is swept", async () => {
  const phone = await install();
  await runBatchOf(phone, [photoFile()]);
  const files = phone.appFiles();
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error("The database is locked"));
  await relaunch();
  await sees("The device's storage could not be read or written");
  expect(phone.appFiles()).toEqual(files);
});

test("of 1,000 batches, only the rows in view are drawn", async () => {
  const ids = Array.from({ length: 1000 }, (_, index) => `id${index}`);
  await install({}, () => store(Object.fromEntries(ids.map((id) => [`batch/${id}`, recordWithId(id)]))));
  await openTab("History");
  await sees("1,000 batches");
  expect(button("Clear all")).toBeEnabled();
  expect(screen.getAllByText(/Clean · 1 of 2 files/).length).toBeLessThan(50);
});

test("a deleted batch's screen leaves its tab, also from under another screen", async () => {
  const phone = await install({ isTablet: true });
  await runBatchOf(phone, [photoFile()]);
  await act(async () => phone.press("?", { command: true }));
  await openTab(/^History/);
  await tap(/^Delete the batch/);
  await tap("Delete");
  await openTab(/^Compress/);
  await tap("Back");
  await sees("Add PDFs or images");
});
