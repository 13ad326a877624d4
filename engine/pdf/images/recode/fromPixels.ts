import { copyInto } from "../../../bytes/sources";
import { unlessRefused } from "../../../outcomes";
import { writePng, writeStoredPng } from "../../../png/write";
import type { ColourSpace } from "../colourSpace";
import { doubt } from "../doubt";
import { type PdfImage, sizeFor } from "../image";
import { MAX_RESULT_PIXELS } from "../limits";
import { isWorthUnpacking, readSampleRows, storedRowBytes } from "../samples";
import { recodeInks } from "./inks";
import { type Recoded, type Task, using } from "./recoded";
import { Resampler, type Size } from "./resampler";
import { Texture } from "./texture";
import { recodeAsFlate, recodeLineArt } from "./toFlate";
import { pngFor, recodeAsJpeg } from "./toJpeg";

/** About the least that an image comes to once recoded, after shrinking and at its own size. */
const SHRUNK_BYTES_PER_PIXEL = 0.05;
const WHOLE_BYTES_PER_PIXEL = 0.09;
/** Shrinking gives a palette image in-between colours, which cost all that it saves above this scale. */
const PALETTE_SCALE = 0.6;
/** Between these shares of its plain size, a deflated image is nearly always continuous in tone. */
const MIN_PHOTO_SHARE = 0.35;
const MAX_PHOTO_SHARE = 0.99;
const FIRST_ROWS = 48;
const FIRST_PNG_PREDICTOR = 10;

/** For images in Flate, LZW or no coding at all. Photos become JPEGs; masks and line art never do. */
export async function recodePixels(image: PdfImage, space: ColourSpace, task: Task): Promise<Recoded | null> {
  const { job } = image.doc;
  const { channels } = space;
  const size = sizeFor(image, task.step);
  if (!mayPay(image, size)) return null;
  if (weighsAsPhoto(image, space) && (await startsAsPhoto(image, space)))
    return recodePhoto(image, space, size, task);

  const texture = new Texture(channels);
  const resampler = size.width < image.width ? new Resampler(image, size, channels) : null;
  const path = await job.write("raw", (sink) =>
    readSampleRows(image, space, (row) => {
      const output = resampler ? resampler.push(row) : row;
      if (!output) return;
      texture.addRow(output);
      return sink.write(output);
    }),
  );
  return using(job, path, async () => {
    const samples = { ...size, channels, data: await job.open(path) };
    if (image.isMask) return recodeAsFlate(image, samples);
    if (texture.isLineArt) return recodeLineArt(image, samples);
    if (channels === 4) return recodeInks(image, samples, task.step);
    const png = pngFor(size, channels);
    return recodeAsJpeg(
      image,
      await writeStoredPng(png, job, (rows) => copyInto(rows, samples.data)),
      size,
      task,
    );
  });
}

function mayPay(image: PdfImage, size: Size): boolean {
  const pixels = size.width * size.height;
  const isShrunk = size.width < image.width;
  if (pixels > MAX_RESULT_PIXELS || image.hasColourKey || (image.isMask && !isShrunk)) return false;
  const isMuchShrunk = size.width < image.width * (image.space?.palette ? PALETTE_SCALE : 1);
  const saving = image.bytes - pixels * (isMuchShrunk ? SHRUNK_BYTES_PER_PIXEL : WHOLE_BYTES_PER_PIXEL);
  return saving > image.bytes / 3 && isWorthUnpacking(image, saving);
}

function weighsAsPhoto(image: PdfImage, { channels, palette }: ColourSpace): boolean {
  const { filters, bits, bytes, height, isMask } = image;
  const share = bytes / (storedRowBytes(image) * height);
  const isPlain = !isMask && !palette && bits >= 8 && channels < 4;
  const isDeflated = filters.length === 1 && filters[0].name === "FlateDecode";
  return isPlain && isDeflated && share > MIN_PHOTO_SHARE && share < MAX_PHOTO_SHARE;
}

/** Very dense print can weigh as much as a photo. */
async function startsAsPhoto(image: PdfImage, space: ColourSpace): Promise<boolean> {
  const texture = new Texture(space.channels);
  let rows = 0;
  const look = (row: Uint8Array): void => {
    if (++rows > FIRST_ROWS) throw doubt("seen enough");
    texture.addRow(row);
  };
  await unlessRefused(readSampleRows(image, space, look));
  return texture.isSmooth;
}

/** The codec does the resampling. A stream with row filters is already what a PNG holds, so it unpacks that too. */
async function recodePhoto(
  image: PdfImage,
  space: ColourSpace,
  size: Size,
  task: Task,
): Promise<Recoded | null> {
  const { job } = image.doc;
  const png = pngFor(image, space.channels);
  if (await hasRowFilters(image)) {
    const wrapped = await writePng(png, job, (zlib) => copyInto(zlib, image.stream.data));
    const recoded = await unlessRefused(recodeAsJpeg(image, wrapped, size, task));
    if (recoded) return recoded;
  }
  const stored = await writeStoredPng(png, job, (rows) =>
    readSampleRows(image, space, (row) => rows.write(row)),
  );
  return recodeAsJpeg(image, stored, size, task);
}

/** Whether its rows are filtered just as those of an 8-bit PNG of its shape are. */
async function hasRowFilters({ doc, filters, bits, width, space }: PdfImage): Promise<boolean> {
  const parms = filters[0]?.parms;
  return (
    bits === 8 &&
    ((await doc.number(parms, "Predictor")) ?? 1) >= FIRST_PNG_PREDICTOR &&
    ((await doc.number(parms, "BitsPerComponent")) ?? 8) === 8 &&
    ((await doc.number(parms, "Colors")) ?? 1) === space?.channels &&
    (await doc.number(parms, "Columns")) === width
  );
}
