import { withJob } from "@/engine/job";
import { forecast } from "@/engine/pdf/preview";
import { writeToFit } from "@/engine/pdf/target";
import { FLOOR, PROFILES } from "@/engine/profiles";

import { compress, inSandbox } from "../../support/engine";
import { scanPdf, SHEET_PX } from "../../support/paperwork";
import { compressed, jpegObject, pixels, randomFrom } from "../../support/pdfImages";
import { withDocument } from "./support";

/** Fine grey print down to the row `bottom`. It takes more bytes in layers than as a blur. */
function smallPrint(seed, bottom) {
  const random = randomFrom(seed);
  const strokes = Array.from({ length: 4096 }, () => random() < 0.3);
  const isInk = (x, y) => y < bottom && y % 20 < 12 && strokes[((x / 3) ^ (131 * Math.floor(y / 5))) & 4095];
  return jpegObject(pixels(...SHEET_PX, 1, (x, y) => (isInk(x, y) ? 130 : 240)));
}

const forecastOf = (bytes, targetBytes, onDraft) =>
  inSandbox((host) =>
    withJob(host, {}, async (job) => {
      const file = await job.open(await job.write("pdf", (sink) => sink.write(bytes)));
      return forecast(file, { profile: PROFILES.small, targetBytes }, job, onDraft);
    }),
  );

let bundle, onSmall;
const rowAt = (targetBytes) => compressed(bundle, { profile: "small", targetBytes: Math.round(targetBytes) });
beforeAll(async () => {
  bundle = scanPdf(await Promise.all([300, 900, 500, 700].map((bottom, seed) => smallPrint(seed, bottom))));
  onSmall = await compress(bundle, { profile: "small" });
});

test("the paper gives way first, then the print's dpi, and only then whole pages", async () => {
  const steps = [];
  for (let share = 0.98; steps.at(-1)?.status !== "targetMissed"; share *= 0.92) {
    const { status, step, outBytes } = await rowAt(onSmall.outBytes * share);
    expect(outBytes <= onSmall.outBytes * share).toBe(status === "done");
    expect(step.printDpi === 250 || step.dpi === 72).toBe(true);
    expect(step.pages.plain === 0 || (step.printDpi ?? 150) === 150).toBe(true);
    expect(step.pages.sharp + step.pages.plain).toBe(4);
    steps.push({ status, ...step });
  }
  expect(steps.some(({ printDpi }) => printDpi > 150 && printDpi < 250)).toBe(true);
  expect(steps.some(({ pages, status }) => status === "done" && pages.sharp > 0 && pages.plain > 0)).toBe(
    true,
  );
});

test("the page that saves most is the first to become plain", async () => {
  let row = onSmall;
  while (row.step.pages.plain === 0) row = await rowAt(row.outBytes - 1);
  expect(row.step.pages).toEqual({ sharp: 3, plain: 1 });
  const maskBytes = ({ images }) =>
    images.filter(({ filter }) => filter === "/CCITTFaxDecode").map(({ data }) => data.length);
  const [least, , most] = maskBytes(row).sort((one, other) => one - other);
  // The pages' print is as 3, 5, 7 and 9.
  expect(most / least).toBeCloseTo(7 / 3, 0.5);
});

test("a file that comes out above its target is not taken, where a lower step is left", async () => {
  const targetBytes = Math.round(onSmall.outBytes * 0.95);
  const written = await withDocument(bundle, (doc) =>
    writeToFit(doc, PROFILES.small, targetBytes, async (recoder) => ({
      path: "none",
      bytes: recoder.bytes + Math.round(targetBytes / 4),
    })),
  );
  expect(written.bytes).toBeLessThanOrEqual(targetBytes);
});

test.each([0.95, 0.8, 0.65, 0.55, 0.45, 0.1])(
  "at %d of Small's size, Preview shows no better a page than Start sends",
  async (share) => {
    const targetBytes = Math.round(onSmall.outBytes * share);
    const [{ step, costsSharpPrint }, row] = [
      await forecastOf(bundle, targetBytes),
      await rowAt(targetBytes),
    ];
    expect(step.pdfImageDpi).toBeLessThanOrEqual(row.step.dpi);
    expect(step.printDpi ?? 0).toBeLessThanOrEqual(row.step.pages.plain > 0 ? 0 : row.step.printDpi);
    expect(costsSharpPrint).toBe(step === FLOOR);
    expect(costsSharpPrint || row.step.pages.plain === 0).toBe(true);
  },
);
