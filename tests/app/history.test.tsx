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

import { useQueues } from "@/services/batch/queue";
import { decodeRecord, encodeRecord } from "@/services/history/records";
import { allRecords } from "@/services/history/store";
import { useSettings } from "@/services/settings";
import { useTips } from "@/services/tips";
import { gpsPhotoFile, photoFile } from "@/tests/support/everydayFiles";

import storedV1 from "./storedV1.json";
import storedV2 from "./storedV2.json";
import storedV3 from "./storedV3.json";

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

test.each([
  ["high", "high", 200, false],
  ["high", "balanced", 150, true],
  ["small", "small", 100, false],
  ["balanced", "floor", 72, true],
])("a format 1 PDF on %s with the step %s opens as %i dpi", (profile, step, dpi, isBelowProfile) => {
  const [done, failed] = RECORD.items;
  const items = [
    { ...done, step },
    { ...failed, isSigned: true, workingCopyUri: "work/b.pdf" },
  ];
  const text = JSON.stringify({ ...RECORD, batch: { ...RECORD.batch, mode: "compress", profile }, items });
  const record = decodeRecord(RECORD.batch.id, text);
  expect(record).toMatchObject({
    batch: { signedConfirmed: true },
    items: [{ step: { dpi, printDpi: null, isBelowProfile } }, { workingCopyUri: "work/b.pdf" }],
    isOpen: true,
  });
  expect(decodeRecord(RECORD.batch.id, encodeRecord(record))).toEqual(record);
});

/** Starts the app on a frozen sample, checks that all of it opens, and goes to its batch's Results. */
async function openSample(sample) {
  const { settings, tips, drafts, ...batches } = sample;
  const [{ version, ...record }] = Object.values(batches);
  const paths = [...drafts.compress, ...drafts.clean, ...record.items]
    .flatMap((item) => [item.workingCopyUri, item.outUri])
    .filter(Boolean);
  const phone = await install({}, async () => {
    await store(sample);
    for (const path of paths) await writeResult(path);
  });
  expect(allRecords()).toMatchObject([record]);
  expect(useQueues.getState()).toMatchObject({
    compress: [{ item: { ...drafts.compress[0], bulk: null } }],
    clean: [{ item: drafts.clean[0] }],
    targetText: "1,5",
  });
  expect(settings).toMatchObject(useSettings.getState());
  expect(useTips.getState().tips).toEqual(tips.tips);
  expect(phone.appFiles()).toHaveLength(paths.length);
  await tap("View");
}

test("what format 3 stored opens whole, and says which pages are sharp and why a file stays large", async () => {
  await openSample(storedV3);
  await sees(
    /sharp on 2 scanned pages, at 150 dots per inch or more\. Some pictures were reduced to at most 72/,
  );
  await sees("6 pages became plain pictures, so any small print on them is no longer sharp.");
  await sees("810 kB of this is drawings and text, which cannot be shrunk.");
  await sees("The target of 1.22 MB is for PDFs only, and this picture takes 1.5 MB.");
});

test("what format 2 stored opens whole, and its Results tell the truth about sizes", async () => {
  await openSample(storedV2);
  await sees("1 PDF is still larger than your target of 1.22 MB");
  await sees("The target of 1.22 MB could not be reached safely. The best result, 1.223 MB, is kept.");
  await sees(
    /^Compressed more than Balanced.* Some scanned print stays sharp\. Some pictures .* at most 72 dots/,
  );
  await sees(/192 × 2560 px$/);
  expect(screen.getAllByText(/^Compression can reduce readability/)).toHaveLength(1);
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
  ["of a later format", JSON.stringify({ ...recordWithId("bad"), version: 4 })],
  ["without its findings", JSON.stringify(withItem({ findings: null }))],
  ["with a path outside its folder", JSON.stringify(withItem({ outUri: "results/bad/../../x.jpg" }))],
])("a record %s hides no other, and its files are left alone", async (_, text) => {
  const phone = await install({}, async () => {
    await store({ [BATCH_KEY]: RECORD });
    await AsyncStorage.setItem("batch/bad", text);
    await writeResult("results/bad/kept.jpg");
    await writeResult("work/kept.jpg");
  });
  expect(allRecords().map(({ batch }) => batch.id)).toEqual([RECORD.batch.id]);
  expect(phone.appFiles()).toHaveLength(2);
});

test("a damaged list opens empty, and the copies that it may name are left alone", async () => {
  const compress = [{ ...storedV2.drafts.compress[0], workingCopyUri: "results/x/../../y" }];
  const phone = await install({}, async () => {
    await store({ drafts: { ...storedV2.drafts, compress } });
    await writeResult("work/kept.jpg");
  });
  await sees("Add PDFs or images");
  expect(phone.appFiles()).toHaveLength(1);
});

test("when Clear all fails, History shows the batches that remain", async () => {
  const phone = await install();
  await runBatchOf(phone, [photoFile()]);
  await openTab("History");
  const clear = async () => {
    await tap("Clear all");
    await sees("Clear all history?");
    await tap("Clear all");
  };
  AsyncStorage.multiRemove.mockRejectedValueOnce(new Error("The database is locked"));
  await clear();
  await sees("That could not be deleted. Try again.");
  await sees("1 batch");
  expect(phone.appFiles()).toHaveLength(2);

  // Files that will not go are no batch to try again with.
  jest.spyOn(host.files, "remove").mockRejectedValue(new Error("Busy"));
  await clear();
  await sees(/The app deletes them when it next starts/);
  await sees("No batches yet");
  host.files.remove.mockRestore();
  await relaunch();
  expect(phone.appFiles()).toEqual([]);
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
  expect(screen.queryByText("Your results are ready")).toBeNull();
  await until(() => expect(phone.appFiles()).toEqual([]));
});
