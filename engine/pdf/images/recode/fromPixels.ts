import type { RowListener } from "../../../bytes/rows";
import { copyInto } from "../../../bytes/sources";
import { writeStoredPng } from "../../../png/write";
import type { Source } from "../../../ports";
import type { ColourSpace } from "../colourSpace";
import { readCutOutRows } from "../cutOut/weigh";
import type { Lossy, Permit } from "../gate";
import type { PdfImage } from "../image";
import { readSampleRows, type Samples, storedRowBytes } from "../samples";
import { cmykToJpeg } from "./cmykToJpeg";
import { pngFor } from "./codecInput";
import { readCoverageRows } from "./coverage";
import type { Look } from "./look";
import { readRows } from "./pixelRows";
import { type Recoded, using } from "./recoded";
import { Resampler } from "./resampler";
import { Texture } from "./texture";
import { recodeLineArt } from "./toFlate";
import { recodeAsJpeg } from "./toJpeg";
import { recodeMask } from "./toMask";

/** An image on its way to fewer pixels. */
export interface Shrinking extends Permit {
  readonly lossy: Lossy;
  /** Set for a cut-out. */
  readonly alpha: Source | null;
  readonly isForShow: boolean;
}

/** Between these shares of its plain size, a deflated image is nearly always continuous in tone. */
const MIN_PHOTO_SHARE = 0.35;
const MAX_PHOTO_SHARE = 0.99;
const FIRST_ROWS = 48;

/** Gives `work` an image's samples at their new size, in a scratch file. */
export async function withSamples<T>(
  shrinking: Shrinking,
  work: (samples: Samples) => Promise<T>,
  look?: Look,
): Promise<T> {
  const { image, lossy, alpha } = shrinking;
  const { job } = image.doc;
  const { size } = lossy;
  const { channels } = lossy.space;
  const texture = new Texture(channels);
  const path = await job.write("raw", (sink) =>
    readShrunkRows(shrinking, look, (row) => {
      texture.addRow(row);
      return sink.write(row);
    }),
  );
  const isExact = size.width === image.width && image.bits <= 8 && !image.isJpeg && !alpha;
  return using(job, path, async () =>
    work({ ...size, channels, isExact, isLineArt: texture.isLineArt, data: await job.open(path) }),
  );
}

/** Photos become JPEGs; masks and line art never do. */
export async function recodeSamples(
  { image, lossy, isForShow }: Shrinking,
  samples: Samples,
): Promise<Recoded> {
  const { job } = image.doc;
  const { channels, data } = samples;
  if (image.isMask) return recodeMask(image, samples);
  if (samples.isLineArt) return recodeLineArt(image, samples);
  if (channels === 4) return cmykToJpeg(image, samples, lossy.quality);
  const png = await writeStoredPng(pngFor(samples, channels), job, (rows) => copyInto(rows, data));
  return using(job, png, (input) => recodeAsJpeg(image, input, lossy, isForShow));
}

/** By its weight, and by its first rows, since very dense print can weigh as much as a photo. */
export async function looksLikePhoto(image: PdfImage, space: ColourSpace): Promise<boolean> {
  const { filters, bits, stream, height, isMask } = image;
  const share = stream.data.size / (storedRowBytes(image) * height);
  const isPlain = !isMask && !space.palette && bits >= 8 && space.channels < 4;
  const isDeflated = filters.length === 1 && filters[0].name === "FlateDecode";
  if (!(isPlain && isDeflated && share > MIN_PHOTO_SHARE && share < MAX_PHOTO_SHARE)) return false;
  const texture = new Texture(space.channels);
  await readSampleRows({ ...image, height: Math.min(height, FIRST_ROWS) }, space, (row) =>
    texture.addRow(row),
  );
  return texture.isSmooth;
}

function readShrunkRows(shrinking: Shrinking, look: Look | undefined, onRow: RowListener): Promise<void> {
  const { image, lossy, alpha } = shrinking;
  const { space, size } = lossy;
  const readSource = (onSourceRow: RowListener): Promise<void> =>
    readRows(shrinking, space, (row) => {
      look?.addRow(row, space.channels);
      return onSourceRow(row);
    });
  if (alpha) return readCutOutRows(image, lossy, { readSource, opacity: alpha }, onRow);
  if (size.width === image.width) return readSource(onRow);
  if (image.bits === 1 && space.channels === 1 && !space.palette) return readCoverageRows(image, size, onRow);
  const resampler = new Resampler(image, size, space.channels);
  return readSource((row) => {
    const output = resampler.push(row);
    return output ? onRow(output) : undefined;
  });
}
