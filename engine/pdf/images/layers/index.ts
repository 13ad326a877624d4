import { concat } from "../../../bytes/sinks";
import type { PixelSize } from "../../../codec/size";
import type { Job } from "../../../job";
import { blocksIn, type Plane } from "../../../jpeg/coefficients/plane";
import { readPlanes } from "../../../jpeg/coefficients/read";
import { encodePlanes } from "../../../jpeg/coefficients/write";
import { runCodec } from "../../../jpeg/convert";
import { END_BYTES, START_BYTES } from "../../../jpeg/markers";
import { doubt } from "../../doubt";
import type { Lossy, Permit } from "../gate";
import type { PdfImage } from "../image";
import { withCodecInput } from "../recode/codecInput";
import { FaxEncoder } from "../recode/faxEncoder";
import { type ImageEntries, maxBytes, noGain, type Recoded, using } from "../recode/recoded";
import { codecRequestFor, EFFORT, readAnswer } from "../recode/toJpeg";
import { marginAroundPrint } from "./firstLook";
import { FORM_BYTES, formMakerOf } from "./form";
import type { PrintSizing } from "./printSizing";
import { rastersOf } from "./raster";
import { type Layers, separate } from "./separate";

/** The finer the picture, the truer each stroke's edge. But grain is slow to read, so a large grainy one is coarser. */
const FINE_QUALITY = 0.9;
const GRAINY = { minBytesPerPixel: 0.25, minDpi: 225, quality: 0.8 };

/** Makes a scanned page into sharp one-bit print over a small picture of its paper. */
export async function layerPage(
  permit: Permit,
  lossy: Lossy & { readonly print: PrintSizing },
  onProgress: (fraction: number) => void,
): Promise<Recoded> {
  const { image } = permit;
  const { job } = image.doc;
  const { size, print } = lossy;
  // The codec never enlarges.
  const scanned = print.width > image.width ? image : print;
  const isGrainy = image.bytes > image.width * image.height * GRAINY.minBytesPerPixel;
  const fineQuality = isGrainy && print.dpi > GRAINY.minDpi ? GRAINY.quality : FINE_QUALITY;
  const [plain, fine] = await withCodecInput(permit, lossy, scanned, async (input) => {
    const small = await planesOf(image, input, size, lossy.quality);
    const drawn = await rastersOf(small.planes, job);
    const margin = await marginAroundPrint(small.planes[0], drawn[0]);
    if (margin === null) throw doubt("no page of print");
    return [{ ...small, drawn, margin }, await planesOf(image, input, scanned, fineQuality)] as const;
  });
  const layers = await separate(fine.planes, plain, print, job, onProgress);

  const [paper, ink] = [await jpegOf(layers.paper, job), await jpegOf(layers.ink, job)];
  const mask = await faxOf(layers.mask, job);
  const bytes = paper.length + ink.length + mask.length + FORM_BYTES;
  const plainBytes = (await jpegOf(plain.planes, job)).length;
  if (bytes > Math.min(plainBytes * print.allowance, maxBytes(image, false)))
    throw noGain("larger in layers");
  const { width, height } = layers.mask;
  const inkEntries = { ...fine.entries, Width: blocksIn(width), Height: blocksIn(height) };
  return {
    path: await job.write("bin", (sink) => sink.write(concat([paper, ink, mask]))),
    bytes,
    dpi: size.dpi,
    printDpi: print.dpi,
    printBytes: ink.length + mask.length,
    hasParts: true,
    streamOf: formMakerOf(image, {
      paper: { entries: plain.entries, bytes: paper.length },
      ink: { entries: inkEntries, bytes: ink.length },
      mask: { entries: { Width: width, Height: height }, bytes: mask.length },
    }),
  };
}

async function planesOf(
  image: PdfImage,
  input: string,
  size: PixelSize,
  quality: number,
): Promise<{ planes: Plane[]; entries: ImageEntries }> {
  const { job } = image.doc;
  const picture = await runCodec({ ...codecRequestFor(size, quality), input }, job);
  return using(job, picture.path, async () => {
    const { entries, grey } = readAnswer(image, picture, size);
    const planes = await readPlanes(picture, job);
    if (!planes) throw doubt("the codec's picture cannot be read");
    return { planes: grey ? planes.slice(0, 1) : planes, entries };
  });
}

async function jpegOf(planes: readonly Plane[], job: Job): Promise<Uint8Array> {
  return concat([START_BYTES, ...(await encodePlanes(planes, EFFORT, job)), END_BYTES]);
}

async function faxOf({ width, height, bits }: Layers["mask"], job: Job): Promise<Uint8Array> {
  const encoder = new FaxEncoder(width);
  const rowBytes = blocksIn(width);
  const rows: Uint8Array[] = [];
  for (let y = 0; y < height; y++) {
    rows.push(encoder.encodeRow(bits.subarray(y * rowBytes, (y + 1) * rowBytes)).slice());
    if (job.isDue()) await job.checkpoint();
  }
  return concat([...rows, encoder.finish()]);
}
