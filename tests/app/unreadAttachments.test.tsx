import { addFiles, batchEnds, install, openTab, screen, sees, tap } from "@/tests/support/app";

import { CheckIcon } from "@/components/base/icons";
import { shownViews } from "@/tests/support/keys";
import { gpsPhotoFile, textFile } from "@/tests/support/everydayFiles";
import { pdfWithAttachment } from "@/tests/support/pdfSamples";

const ALL_CLEAR = /^(No metadata found|Absent|Removed|Removed: .*|Found and removed: .*|Already clean.*)$/;
const WARNING = /^1 PDF has attachments that could not be cleaned/;

const withArchive = () => ({
  name: "report.pdf",
  bytes: Buffer.from(pdfWithAttachment(Buffer.from("PK\x03\x04 photos"), "photos.zip")),
});

function showsTick() {
  const isTick = ({ unstable_fiber: fiber }) => fiber?.child?.type === CheckIcon;
  return shownViews().some(({ children }) => children.some(isTick));
}

async function listed(tab, files) {
  const phone = await install();
  await openTab(tab);
  await addFiles(phone, files);
}

async function expectNoAllClear(text) {
  await sees(text);
  expect(screen.queryAllByText(ALL_CLEAR).map(({ props }) => props.children)).toEqual([]);
}

test("in Clean, no row, sheet or summary gives an all-clear over an attachment that stays unread", async () => {
  await listed("Clean", [withArchive()]);
  await expectNoAllClear(/photos\.zip$/);
  await tap(/^Metadata/);
  await expectNoAllClear("Not fully checked");
  await tap("Close");

  await tap("Remove");
  await expectNoAllClear(WARNING);
  expect(showsTick()).toBe(false);
  await tap(/^Metadata/);
  await expectNoAllClear("Not fully checked");
});

test("the summary of a mixed batch does not say that a location is gone from all of it", async () => {
  await listed("Clean", [gpsPhotoFile(), withArchive()]);
  await tap("Remove");
  await sees(/^Removed where found: Location/);
  await sees(/^Found and removed: Location/);
});

test("in Compress, the top of Results says so too", async () => {
  await listed("Compress", [withArchive()]);
  await tap("Start");
  await sees(WARNING);
  expect(showsTick()).toBe(false);
});

test("a file that was read whole gets its tick", async () => {
  await listed("Clean", [textFile()]);
  await tap("Remove");
  await batchEnds();
  await sees("1 file is ready");
  expect(showsTick()).toBe(true);
});
