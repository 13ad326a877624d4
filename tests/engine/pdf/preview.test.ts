import { withJob } from "@/engine/job";
import { extractPage, forecast } from "@/engine/pdf/preview";
import { PROFILES } from "@/engine/profiles";

import { compress, inSandbox } from "../../support/engine";
import { pagePdf, readPdf, stream, textContent, textPdf } from "../../support/pdf";
import { colourShift, draw, imagePdf, imagesIn, jpegObject, photo } from "../../support/pdfImages";

/** Gives what `work` gives, and how often the codec ran. */
function onFile(bytes, work) {
  let conversions = 0;
  const counting = (host) => ({
    ...host,
    codec: { writesHeic: false, convert: (...words) => (conversions++, host.codec.convert(...words)) },
  });
  const run = async (job) => {
    const result = await work(await job.open(await job.write("pdf", (sink) => sink.write(bytes))), job);
    return { result, conversions };
  };
  return inSandbox((host) => withJob(host, {}, run), counting);
}

const pageOf = (bytes, pageNumber, step) =>
  onFile(bytes, async (file, job) => {
    const page = await job.open(await extractPage(file, pageNumber, step, job));
    return Buffer.from(await page.read(0, page.size));
  });
const forecastOf = (bytes, profile = "balanced", targetBytes = null) =>
  onFile(bytes, (file, job) => forecast(file, { profile: PROFILES[profile], targetBytes }, job));

const PAGE_COUNT = 40;
let scan;
beforeAll(async () => {
  const numbers = Array.from({ length: PAGE_COUNT }, (_, at) => 5 + at);
  const objects = { 4: `<< ${numbers.map((number) => `/Im${number} ${number} 0 R`).join(" ")} >>` };
  for (const seed of numbers)
    objects[seed] = await jpegObject(photo(300, 300, 3, { seed, grain: 20 + seed }));
  const pages = numbers.map((number, at) => ({
    content: `${draw(`Im${number}`, 72)} ${textContent(`Page ${at + 1}`)}`,
    resources: "/XObject 4 0 R",
  }));
  scan = pagePdf(pages, { objects });
});

test("with no step it gives the chosen page as it is, without the images of the pages that share its resources", async () => {
  const { result, conversions } = await pageOf(scan, 2, null);
  expect(await readPdf(result)).toMatchObject({ pageCount: 1, texts: ["Page 2"] });
  expect(await imagesIn(result)).toMatchObject([{ width: 300 }]);
  expect(await colourShift(scan, result, { index: 1, otherIndex: 0 })).toBe(0);
  expect(conversions).toBe(0);
});

test("with a step it recodes that page alone, exactly as a full run does", async () => {
  const { result, conversions } = await pageOf(scan, PAGE_COUNT, PROFILES.small);
  const { output } = await compress(scan, { profile: "small" });
  expect(await imagesIn(result)).toMatchObject([{ width: 100 }]);
  expect(await colourShift(output, result, { index: PAGE_COUNT - 1, otherIndex: 0 })).toBe(0);
  // One more call looks for barcodes.
  expect(conversions).toBe(2);
});

test.each(["high", "small"])(
  "the estimate on %s is within a tenth of the result, from a few images",
  async (profile) => {
    const { result, conversions } = await forecastOf(scan, profile);
    expect(Math.abs(result.bytes / (await compress(scan, { profile })).outBytes - 1)).toBeLessThan(0.1);
    expect(conversions).toBeLessThanOrEqual(2 * 32);
  },
);

test("sources that shrink differently each get a sample, however few their bytes", async () => {
  const fine = (seed) => jpegObject(photo(1200, 1200, 3, { seed, grain: 60 }));
  const coarse = (seed) => jpegObject(photo(800, 800, 3, { seed, grain: 200 }), undefined, { quality: 60 });
  const images = await Promise.all([1, 2, 3, 4].flatMap((seed) => [fine(seed), coarse(seed)]));
  const merged = pagePdf(
    images.map((_, at) => ({ content: draw("Im", 384), resources: `/XObject << /Im ${4 + at} 0 R >>` })),
    { objects: Object.fromEntries(images.map((image, at) => [4 + at, image])) },
  );
  const { result, conversions } = await forecastOf(merged);
  expect(Math.abs(result.bytes / (await compress(merged)).outBytes - 1)).toBeLessThan(0.1);
  expect(conversions).toBeLessThan(4);
});

test("with a target it gives the step that Start takes, and whether that fits", async () => {
  const targetBytes = Math.round((await compress(scan)).outBytes / 2);
  const { result } = await forecastOf(scan, "balanced", targetBytes);
  const row = await compress(scan, { targetBytes });
  expect(result).toMatchObject({
    fitsTarget: true,
    isBelowProfile: true,
    step: { pdfImageDpi: row.step.dpi },
  });
  expect(Math.abs(result.bytes / row.outBytes - 1)).toBeLessThan(0.1);
  expect((await forecastOf(scan, "high", 1000)).result).toMatchObject({
    fitsTarget: false,
    step: { pdfImageDpi: 72 },
  });
});

test("an image that keeps its samples is counted as the writer will deflate it", async () => {
  const keyed =
    "/Subtype /Image /Width 200 /Height 200 /BitsPerComponent 8 /ColorSpace /DeviceGray /Mask [0 9]";
  const input = imagePdf(stream(keyed, photo(200, 200, 1, { grain: 2 }).data));
  expect((await forecastOf(input)).result.bytes / (await compress(input)).outBytes).toBeCloseTo(1, 1);
});

test("the estimate of a short text is its result", async () => {
  expect((await forecastOf(textPdf(20))).result.bytes).toBe((await compress(textPdf(20))).outBytes);
});

test("the estimate is never above the original", async () => {
  const { output } = await compress(textPdf(1));
  expect((await forecastOf(output)).result.bytes).toBeLessThanOrEqual(output.length);
});
