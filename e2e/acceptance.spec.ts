import sharp from "sharp";

import {
  gpsPhotoFile,
  photoFile,
  plainPictureFile,
  scanFile,
  screenshotFile,
  signedFile,
  textFile,
} from "../tests/support/everydayFiles";
import { readPdf } from "../tests/support/pdf";
import { expect, test } from "./support/app";

const TOO_LARGE = "Image too large (limit 24 MP / 16,384 px)";

test("acceptance 1: a fresh install shows the empty state with Files and Photos, and History is empty", async ({
  app,
}) => {
  await expect(app.tab("Compress")).toHaveAttribute("aria-selected", "true");
  await expect(app.text("Add PDFs or images")).toBeVisible();
  await expect(app.button("Files")).toBeEnabled();
  await expect(app.button("Photos")).toBeEnabled();
  await app.tab("History").click();
  await expect(app.text("No batches yet")).toBeVisible();
});

test("acceptance 2: a 2 MB JPEG, a 3-page PDF and a PNG are all done on Balanced, with sizes and % saved", async ({
  app,
  page,
}) => {
  const originals = [
    await photoFile("photo.jpg", 2900, 1900),
    await scanFile("scan.pdf", 3),
    await screenshotFile(),
  ];
  expect(originals[0].bytes.length).toBeGreaterThan(2_000_000);
  await app.add(originals);
  await expect(app.row("photo.jpg")).toContainText(/JPEG · 2[.\d]*\sMB · 2900\s×\s1900\spx/);
  await expect(app.row("scan.pdf")).toContainText("3 pages");
  await page.getByRole("radio", { name: /^Balanced/ }).click();
  await app.run();

  for (const { name } of originals) await expect(app.row(name)).toContainText(/B → .*B · \d+% saved.*Done/);
  const [jpeg, pdf, png] = await app.downloads(3, () => app.button("Share all").click());
  expect([jpeg.name, pdf.name, png.name]).toEqual([
    "photo-compressed.jpg",
    "scan-compressed.pdf",
    "screenshot-compressed.png",
  ]);
  [jpeg, pdf, png].forEach(({ bytes }, index) =>
    expect(bytes.length).toBeLessThan(originals[index].bytes.length),
  );
  expect(await sharp(jpeg.bytes).metadata()).toMatchObject({ format: "jpeg", width: 2560 });
  expect(await sharp(png.bytes).metadata()).toMatchObject({ format: "png", width: 300 });
  expect((await readPdf(pdf.bytes)).pageCount).toBe(3);
  expect(app.originalsAreIntact()).toBe(true);
});

test("acceptance 3: a 6000×5000 image is rejected for its size, and Start ignores it", async ({ app }) => {
  await app.add([plainPictureFile("huge.jpg", 6000, 5000)]);
  await expect(app.row("huge.jpg")).toContainText(`Rejected${TOO_LARGE}`);
  await expect(app.button("Start")).toBeDisabled();

  await app.add([photoFile()]);
  await app.run();
  await expect(app.text("1 file is ready")).toBeVisible();
  await expect(app.text("1 file was left out")).toBeInViewport();
  await expect(app.row("huge.jpg")).toContainText(`Rejected${TOO_LARGE}`);
});

test("acceptance 4: a 17,000×800 image is rejected for the dimension limit", async ({ app }) => {
  await app.add([plainPictureFile("wide.jpg", 17_000, 800)]);
  await expect(app.row("wide.jpg")).toContainText(`Rejected${TOO_LARGE}`);
});

test("acceptance 5: Preview of page 2 shows the original and compressed renders with an estimated size", async ({
  app,
  page,
}) => {
  await app.add([scanFile("scan.pdf", 3)]);
  await app.button("Preview page: scan.pdf").click();
  await app.button("Next page").click();

  // Page n has a black bar that is n tenths of the page wide.
  const barWidth = (label) =>
    page
      .getByRole("img", { name: label })
      .locator("xpath=descendant-or-self::canvas")
      .evaluate((canvas) => {
        const { data } = canvas
          .getContext("2d")
          .getImageData(0, Math.floor(canvas.height * 0.8), canvas.width, 1);
        const dark = data.filter(
          (_, at) => at % 4 === 3 && data[at] > 0 && data[at - 1] + data[at - 2] + data[at - 3] < 30,
        );
        return Math.round((10 * dark.length) / canvas.width);
      });
  await expect.poll(() => barWidth("Original, page 2")).toBe(2);
  await expect.poll(() => barWidth("Compressed, page 2")).toBe(2);
  await expect(page.getByText(/^Estimated size: about [\d.]+\s[kM]B/)).toBeVisible();

  await page.getByRole("radio", { name: "Small", exact: true }).click();
  await app.button("Use this profile").click();
  await expect(page.getByRole("radio", { name: /^Small/ })).toBeChecked();
  await expect.poll(app.sandbox).toEqual([expect.stringMatching(/^work\//)]);
});

test("acceptance 6: a 0.05 MB target on a 10 MB scan is missed, with the best output kept and a warning", async ({
  app,
  page,
}) => {
  const scan = await scanFile("scan.pdf", 7);
  expect(scan.bytes.length).toBeGreaterThan(10_000_000);
  await app.add([scan]);
  await page.getByLabel("PDF target size (MB)").fill("0.05");
  await app.run();

  await expect(app.row("scan.pdf")).toContainText("Target missed");
  await expect(app.row("scan.pdf")).toContainText("The target of 50 kB could not be reached safely");
  await expect(app.row("scan.pdf")).toContainText(/more than Balanced.* 72\b.*still readable/);
  await expect(app.text("1 PDF is still larger than your target of 50 kB")).toBeInViewport();
  const [result] = await app.downloads(1, () => app.button("Share").click());
  expect(result.bytes.length).toBeLessThan(1_000_000);
  expect((await readPdf(result.bytes)).pageCount).toBe(7);

  await app.button("Preview page: scan-compressed.pdf").click();
  await expect(page.getByRole("img", { name: /^(Original|Compressed), page 1/ })).toHaveCount(2);
});

test("acceptance 7: Cancel after file 3 of 20 keeps the finished results, and no partial file remains", async ({
  app,
  page,
}) => {
  const [small, slow] = [await photoFile(), await scanFile("04.pdf", 40)];
  const files = Array.from({ length: 20 }, (_, index) => ({ ...small, name: `${index + 1}.jpg` }));
  await app.add(files.with(3, slow));
  await app.button("Start").click();
  await expect(app.text("4 of 20")).toBeVisible();
  await app.button("Cancel").click();

  await expect(app.text("3 files are ready")).toBeVisible();
  await expect(app.row("04.pdf")).toContainText("Cancelled");
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(app.row("20.jpg")).toContainText("Cancelled", { timeout: 500 });
  }).toPass();
  const results = [1, 2, 3].map((n) => expect.stringMatching(`^results/.*/${n}-compressed.jpg$`));
  await expect.poll(app.sandbox).toEqual([...results, ...files.map(() => expect.stringMatching(/^work\//))]);
  await app.button("Done").click();
  await app.button("Give up").click();
  await expect.poll(app.sandbox).toEqual(results);
});

// Acceptance 8 needs a photo library: it is in tests/app/sending.test.tsx, on the phone's adapters.

test("acceptance 9: a photo's Location is present, then absent after Remove, at the same pixel size", async ({
  app,
  page,
}) => {
  const original = await gpsPhotoFile();
  const location = page.getByTestId("finding-location");
  await app.tab("Clean").click();
  await app.add([original], () => app.button("Photos").click());
  await app.button("Metadata: holiday.jpg").click();
  await expect(location).toHaveText("LocationPresent");
  await app.button("Close").click();
  await app.run("Remove");
  await expect(app.row("holiday.jpg")).toContainText("Found and removed: Location");

  const [result] = await app.downloads(1, () => app.button("Share").click());
  expect(result.bytes.includes("SECRET")).toBe(false);
  const pixelsOf = ({ bytes }) => sharp(bytes).raw().toBuffer({ resolveWithObject: true });
  expect(await pixelsOf(result)).toEqual(await pixelsOf(original));

  await app.button("Done").click();
  await app.add([result]);
  await app.button("Metadata: holiday-clean.jpg").click();
  await expect(location).toHaveText("LocationAbsent");
});

test("acceptance 10: cleaning a signed PDF asks first, then gives an output and leaves the source untouched", async ({
  app,
  page,
}) => {
  await app.tab("Clean").click();
  await app.add([signedFile()]);
  await app.button("Remove").click();
  await expect(page.getByRole("alertdialog")).toContainText("signature will be invalid");
  await app.button("Cancel").click();
  expect(await app.sandbox()).toEqual([expect.stringMatching(/^work\//)]);

  await app.button("Remove").click();
  await app.run("Continue");
  const [result] = await app.downloads(1, () => app.button("Share").click());
  expect(result.name).toBe("contract-clean.pdf");
  expect((await readPdf(result.bytes)).pageCount).toBe(1);
  expect(app.originalsAreIntact()).toBe(true);
});

test("acceptance 11: offline, a compression succeeds and the tip jar shows the offline message", async ({
  app,
  context,
}) => {
  await context.setOffline(true);
  await app.add([photoFile(), scanFile(), screenshotFile()]);
  await app.run();
  await expect(app.text("3 files are ready")).toBeVisible();
  await app.tab("More").click();
  await app.button("Tip jar").click();
  await expect(app.text("Tips unavailable offline")).toBeVisible();
});

test("acceptance 12: choosing a second language switches all labels without a restart", async ({
  app,
  page,
}) => {
  await app.add([textFile(), plainPictureFile("wide.jpg", 17_000, 8)]);
  await app.tab("More").click();
  await app.button("Language").click();
  await page.getByRole("radio", { name: "Deutsch" }).click();

  await expect(page.getByRole("tab")).toHaveText(["Verkleinern", "Bereinigen", "Verlauf", "Mehr"]);
  await expect(page.getByRole("heading")).toHaveText("Sprache");
  await app.tab("Verkleinern").click();
  await expect(app.row("letter.pdf")).toContainText("3 Seiten");
  await expect(app.row("wide.jpg")).toContainText("AbgelehntBild zu groß");
  await expect(app.button("Starten")).toBeVisible();
});
