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
  runBatchOf,
  screen,
  sees,
  settle,
  startAndHold,
  statuses,
  tap,
  until,
} from "@/tests/support/app";

import { act } from "@testing-library/react-native";

import { enqueue } from "@/services/batch/importing";
import { requestStart } from "@/services/batch/requestStart";
import { cancelRun } from "@/services/batch/runs";
import { requestDeleteBatch } from "@/services/history/deleting";
import { allRecords } from "@/services/history/store";
import { outbox } from "@/services/platform/outbox";
import { useOverlays } from "@/services/ui/overlays";
import { photoFile, signedFile, textFile } from "@/tests/support/everydayFiles";

test("Start twice runs one batch", async () => {
  const phone = await install();
  await addFiles(phone, [photoFile()]);
  await act(() => Promise.all([requestStart("compress"), requestStart("compress")]));
  expect(statuses()).toEqual([["done"]]);
});

test("Start twice on a signed PDF asks once and runs one batch", async () => {
  const phone = await install();
  await addFiles(phone, [signedFile()]);
  await act(async () => void [requestStart("compress"), requestStart("compress")]);
  await tap("Continue");
  await sees("1 file is ready");
  expect(statuses()).toEqual([["done"]]);
});

test("after Cancel twice, a new batch is undisturbed by the abandoned codec call", async () => {
  const phone = await install();
  const codec = await startAndHold(phone, [photoFile("a.jpg"), photoFile("b.jpg")]);
  await act(async () => void [cancelRun(), cancelRun()]);
  await sees("No file was finished");
  expect(useOverlays.getState().announcement).toBe("2 files are unfinished");
  await tap("Done");
  await tap("Give up");

  await addFiles(phone, [photoFile("c.jpg")]);
  await tap("Start");
  await codec.release();
  await tap("Done");
  await until(() => expect(leftovers(phone)).toEqual([]));
  expect(statuses()).toEqual([["cancelled", "cancelled"], ["done"]]);
  expect(phone.appFiles()).toEqual([expect.stringContaining("c-compressed.jpg")]);
});

test("Cancel as the last file ends keeps its result, and the batch counts as done", async () => {
  const phone = await install();
  const rename = await startAndHold(phone, [photoFile()], 1, host.files, "rename");
  await tap("Cancel");
  await rename.release();
  await batchEnds();
  expect(allRecords()).toMatchObject([{ batch: { state: "done" }, items: [{ status: "done" }] }]);
});

test("leaving Processing does not cancel, and the tab leads back to the results", async () => {
  const phone = await install();
  const codec = await startAndHold(phone, [photoFile()]);
  await tap("Back");
  await sees(/^A batch is running/);
  await codec.release();
  await sees("Your results are ready");
  await tap("View");
  await sees("1 file is ready");
});

test("a row removed while it is inspected stays gone and leaves no copy", async () => {
  const phone = await install();
  const reading = holdCall(host.files, "open");
  phone.willPick([await photoFile("a.jpg"), await photoFile("b.jpg"), await photoFile("c.jpg")]);
  await tap("Files");
  await reading.reached();
  await tap("Take a.jpg off the list");
  await tap("Take b.jpg off the list");
  expect(button("Start")).toBeDisabled();
  await reading.release();
  await filesAreChecked();
  expect(queuedNames("compress")).toEqual(["c.jpg"]);
  expect(leftovers(phone)).toHaveLength(1);
});

test("a row removed while its copy from the cloud is stalled holds up no other import", async () => {
  const phone = await install();
  const stalled = { name: "cloud.pdf", uri: "", copyTo: () => new Promise(() => undefined) };
  await act(async () => void enqueue("compress", [stalled]));
  await act(async () => phone.shareIn([textFile()]));
  await sees("letter.pdf");
  await tap("Take cloud.pdf off the list");
  await sees("cloud.pdf was taken off the list");
  await until(() => expect(button("Start")).toBeEnabled());
});

test("a batch that is being shared is deleted only when the sheet has closed", async () => {
  const phone = await install({ platform: "android" });
  await runBatchOf(phone, [photoFile("a.jpg"), photoFile("b.jpg")]);
  const sheet = holdCall(outbox, "share");
  await tap("Share all");
  await act(async () => void requestDeleteBatch(allRecords()[0]));
  await tap("Delete");
  await settle();
  expect(phone.appFiles()).toHaveLength(4);

  await sheet.release();
  await until(() => expect(phone.appFiles()).toEqual([]));
  expect(phone.shares[0]).toHaveLength(2);
  await sees("Add PDFs or images");
});

test("a batch whose images are being saved is deleted only when they are in Photos", async () => {
  const phone = await install();
  await runBatchOf(phone, [photoFile("a.jpg", 64, 64)]);
  const saving = holdCall(outbox, "saveToPhotos");
  await tap("Save images to Photos");
  await saving.reached();
  await act(async () => void requestDeleteBatch(allRecords()[0]));
  await tap("Delete");
  await settle();
  expect(allRecords()).toHaveLength(1);
  await saving.release();
  await until(() => expect(phone.appFiles()).toEqual([]));
  expect(phone.savedPhotos).toHaveLength(1);
});

describe.each(["ios", "android"])("files shared in on %s", (platform) => {
  test("land in Compress on a cold start, and two of one name stay two", async () => {
    const files = [await photoFile("a.jpg"), await photoFile("a.jpg", 64, 64)];
    const phone = await install({ platform }, (fresh) => fresh.shareIn(files));
    await sees(/64 × 64 px/);
    expect(queuedNames("compress")).toEqual(["a.jpg", "a.jpg"]);
    expect(phone.originalsAreIntact()).toBe(true);
  });

  test("land in Clean when that tab is open, and in Compress from any other", async () => {
    const phone = await install({ platform });
    await openTab("Clean");
    await act(async () => phone.shareIn([textFile("one.pdf")]));
    await sees("one.pdf");
    await openTab("More");
    await act(async () => phone.shareIn([textFile("two.pdf")]));
    await sees("two.pdf");
    await filesAreChecked();
    expect([queuedNames("clean"), queuedNames("compress")]).toEqual([["one.pdf"], ["two.pdf"]]);
  });

  test("wait for the next batch while one runs", async () => {
    const phone = await install({ platform });
    const codec = await startAndHold(phone, [photoFile()]);
    await act(async () => phone.shareIn([textFile()]));
    await sees("1 file is waiting for the next batch");
    expect(screen.getByText("1 of 1")).toBeTruthy();
    await codec.release();
    await sees("1 file is ready");
    await filesAreChecked();
    expect(queuedNames("compress")).toEqual(["letter.pdf"]);
  });
});

test("a signed PDF shared in while the confirmation is up is not covered by it", async () => {
  const phone = await install();
  await addFiles(phone, [signedFile("asked.pdf")]);
  await tap("Start");
  await act(async () => phone.shareIn([signedFile("late.pdf")]));
  await until(() => expect(queuedNames("compress")).toHaveLength(2));
  await filesAreChecked();
  await tap("Continue");
  await sees("1 file is ready");
  expect(queuedNames("compress")).toEqual(["late.pdf"]);
});
