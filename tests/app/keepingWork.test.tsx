import {
  addFiles,
  batchEnds,
  button,
  filesAreChecked,
  host,
  install,
  leftovers,
  openTab,
  queuedNames,
  relaunch,
  runBatchOf,
  screen,
  sees,
  startAndHold,
  statuses,
  tap,
  until,
} from "@/tests/support/app";

import { act, fireEvent } from "@testing-library/react-native";
import sharp from "sharp";

import { cancelRun } from "@/services/batch/runs";
import { allRecords } from "@/services/history/store";
import { useOverlays } from "@/services/ui/overlays";
import {
  gpsPhotoFile,
  photoFile,
  plainPictureFile,
  signedFile,
  textFile,
} from "@/tests/support/everydayFiles";
import { pagePdf } from "@/tests/support/pdf";

const letters = (count) => Array.from({ length: count }, (_, index) => textFile(`${index + 1}.pdf`, 1));
const targetField = () => screen.getByLabelText("PDF target size (MB)");
const choose = (profile) => fireEvent.press(screen.getByRole("radio", { name: new RegExp(`^${profile}`) }));

/** Starts the listed files, and cancels as the nth is being named. */
async function cancelAfter(phone, files, nth) {
  const naming = await startAndHold(phone, files, nth, host.files, "rename");
  await tap("Cancel");
  await naming.release();
  await batchEnds();
  naming.forget();
}

test("after Cancel, History says how far the batch got, and one action carries on with the same target", async () => {
  const phone = await install();
  await addFiles(phone, letters(1));
  await fireEvent.changeText(targetField(), "0.0001");
  await cancelAfter(phone, letters(7), 2);
  await openTab("History");
  await sees(/^Compress · 2 of 8 files · Cancelled · 6 files are unfinished/);

  await openTab("Compress");
  await tap("Continue with 6 files");
  await sees("8 PDFs are still larger than your target of 100 B");
  expect(allRecords()).toMatchObject([{ batch: { state: "done" } }]);
  await tap("Done");
  await until(() => expect(leftovers(phone)).toEqual([]));
  expect(phone.appFiles()).toHaveLength(8);
});

test("a missed target can be tried again with its target at hand, and the first result stays", async () => {
  const phone = await install();
  await addFiles(phone, [textFile(), photoFile()]);
  await fireEvent.changeText(targetField(), "0,0001");
  await tap("Start");
  await tap("Try another target");
  await until(() => expect(targetField()).toHaveDisplayValue("0.0001"));
  await relaunch();
  expect(queuedNames()).toEqual(["letter.pdf"]);

  await fireEvent.changeText(targetField(), "2");
  await tap("Start");
  await sees("1 file is ready");
  expect(statuses()).toEqual([["targetMissed", "done"], ["done"]]);
  // Only the newest batch keeps copies of finished files.
  await until(() => expect(leftovers(phone)).toHaveLength(1));
  expect(phone.appFiles()).toHaveLength(4);
});

test("Start uses the profile that is shown beside it, and a result can be tried again with another", async () => {
  const phone = await install();
  await addFiles(phone, [photoFile("wide.jpg", 2000, 16)]);
  await choose("Small");
  await fireEvent.changeText(targetField(), "1,25");
  await sees("Small · PDF target 1.25 MB");
  await tap("Start");
  await sees(/1600 × 13 px$/);
  await sees(/^Compression can reduce readability/);

  await tap("Try again: wide.jpg");
  await until(() => expect(allRecords()[0].items[0].workingCopyUri).toBeNull());
  await choose("High");
  await tap("Start");
  await sees(/saved · 2000 × 16 px$/);
  expect(screen.queryByText(/^Compression can reduce readability/)).toBeNull();
  const results = allRecords().map(({ items }) => sharp(phone.readSandbox(items[0].outUri)).metadata());
  expect(await Promise.all(results)).toMatchObject([{ width: 1600 }, { width: 2000 }]);
});

test("both lists and the typed target outlast a restart, and a list can be emptied in one step", async () => {
  const phone = await install();
  await addFiles(phone, letters(3));
  await fireEvent.changeText(targetField(), "2");
  await openTab("Clean");
  await addFiles(phone, [gpsPhotoFile()]);
  await relaunch();
  await sees(/^Found: Location/);
  await tap("Remove");
  await sees(/^Removed: Location/);
  expect(screen.queryByText(/% saved/)).toBeNull();
  // A cleaned file has no further use for its copy.
  expect(leftovers(phone)).toHaveLength(3);

  await openTab("Compress");
  await sees("Balanced · PDF target 2 MB");
  await tap("Clear list");
  await tap("Cancel");
  expect(queuedNames()).toEqual(["1.pdf", "2.pdf", "3.pdf"]);
  await tap("Clear list");
  await sees("Take all files off the list?");
  await act(async () => phone.shareIn([textFile("late.pdf")]));
  await tap("Clear list");
  await sees("3 files were taken off the list");
  await filesAreChecked();
  expect(queuedNames()).toEqual(["late.pdf"]);
  await until(() => expect(leftovers(phone)).toHaveLength(1));
});

test("refused files are counted at the top of Results, and listed first with their reasons", async () => {
  const phone = await install();
  const locked = {
    name: "locked.pdf",
    bytes: Buffer.from(pagePdf([{}], { trailer: "/Encrypt << /V 1 >>" })),
  };
  const files = [...letters(2), plainPictureFile("wide.jpg", 17_000, 8), locked];
  const naming = await startAndHold(phone, files, 2, host.files, "rename");
  await sees("2 of 2");
  await naming.release();

  await sees("2 files were left out");
  await sees("2-compressed.pdf");
  const rows = screen.getAllByText(/^(Image too large|Password-protected PDF|\d-compressed)/);
  expect(rows.map((row) => row.props.children[0])).toEqual(["I", "P", "1", "2"]);
});

test("a batch with no result never says that results are ready", async () => {
  const phone = await install();
  const photo = await photoFile();
  await runBatchOf(phone, [{ ...photo, bytes: photo.bytes.subarray(0, -500) }]);
  expect(useOverlays.getState().announcement).toBe("No file was finished");
  await tap("Back");
  await until(() => button("View"));
  expect(screen.queryByText("Your results are ready")).toBeNull();
});

test("signed PDFs can be left out, also when the batch is cancelled and continued", async () => {
  const phone = await install();
  await addFiles(phone, [...letters(2), signedFile()]);
  const { rename } = host.files;
  jest.spyOn(host.files, "rename").mockImplementationOnce((...paths) => (cancelRun(), rename(...paths)));
  await tap("Start");
  await tap("Leave it out");
  await tap("Continue with 2 files");
  await sees(/^Signed PDF: left as it is/);
  await batchEnds();
  expect(statuses()).toEqual([["done", "done", "skipped"]]);
});

test("Done gives up the unfinished files, and so does deleting their batch", async () => {
  const phone = await install();
  await cancelAfter(phone, letters(3), 1);
  await sees("2 files are unfinished. They are kept, so that you can still finish them.");
  await tap("Done");
  await tap("Give up");
  await until(() => expect(leftovers(phone)).toEqual([]));
  expect(screen.queryByRole("button", { name: "View" })).toBeNull();

  await cancelAfter(phone, letters(2), 1);
  await openTab("History");
  await tap(/1 of 2 files/);
  await tap("Delete");
  await sees("Delete this batch?");
  await tap("Delete");
  await until(() => expect(phone.appFiles()).toHaveLength(1));
});
