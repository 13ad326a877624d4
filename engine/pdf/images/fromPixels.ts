import { copyInto } from "../../bytes/sources";
import { deflateInto } from "../../bytes/zlib";
import { filteringSink } from "../../png/filters";
import { GREY, type Header, RGB } from "../../png/header";
import { writePng, writeStoredPng } from "../../png/write";
import type { Source } from "../../ports";
import type { Step } from "../../profiles";
import type { ColourSpace } from "./colourSpace";
import { type PdfImage, sizeFor } from "./image";
import { MAX_RESULT_PIXELS } from "./limits";
import { doubt, unlessRefused } from "./optional";
import { mostLossyBytes, type Recoded, using, writeRecoded } from "./recoded";
import { Resampler, type Size } from "./resampler";
import { readSampleRows, storedRowBytes } from "./samples";
import { Texture } from "./texture";
import { recodeAsJpeg, sampleEntries } from "./toJpeg";

/** Beyond this, unpacking an image takes long and has next to nothing to save. */
const MOST_USEFUL_EXPANSION = 300;
/** Deflate packs no photo tighter than this. */
const LEAST_PHOTO_BYTES_PER_PIXEL = 0.15;
/** Between these shares of its plain size, a deflated image is surely continuous in tone. */
const PHOTO_SHARES = [0.25, 0.98];
const PNG_PREDICTOR = 15;

/** For images in Flate, LZW or no coding at all. Photos become JPEGs; masks and line art stay lossless. */
export async function recodePixels(image: PdfImage, space: ColourSpace, step: Step): Promise<Recoded | null> {
  const { job } = image.doc;
  const size = sizeFor(image, step);
  if (!mayPay(image, size)) return null;
  if (await isPhotoInPngForm(image, space)) {
    const png = { header: pngHeader(image, space.channels) };
    const input = await writePng(png, job, (zlib) => copyInto(zlib, image.stream.data));
    const recoded = await unlessRefused(recodeAsJpeg(image, input, size, step));
    if (recoded) return recoded;
  }

  const isShrunk = size.width < image.width;
  const texture = new Texture(space.channels);
  const resampler = isShrunk ? new Resampler(image, size, space.channels) : null;
  const path = await job.write("raw", (sink) =>
    readSampleRows(image, space, (row) => {
      texture.addRow(row);
      const output = resampler ? resampler.push(row) : row;
      return output ? sink.write(output) : undefined;
    }),
  );
  return using(job, path, async () => {
    const samples = await job.open(path);
    if (image.isMask || texture.isLineArt) return isShrunk ? deflated(image, samples, size, space) : null;
    if (space.channels === 4) return null;
    const png = { header: pngHeader(size, space.channels) };
    return recodeAsJpeg(image, await writeStoredPng(png, job, (rows) => copyInto(rows, samples)), size, step);
  });
}

function mayPay(image: PdfImage, size: Size): boolean {
  const { bytes } = image;
  const pixels = size.width * size.height;
  if (image.needsExactSamples || pixels > MAX_RESULT_PIXELS) return false;
  if (size.width < image.width) return storedRowBytes(image) * image.height < bytes * MOST_USEFUL_EXPANSION;
  return !image.isMask && bytes > pixels * LEAST_PHOTO_BYTES_PER_PIXEL;
}

/** Such a stream is already what a PNG holds, so the codec can unpack it natively. */
async function isPhotoInPngForm(image: PdfImage, space: ColourSpace): Promise<boolean> {
  const { doc, filters, bits, width } = image;
  const share = image.bytes / (storedRowBytes(image) * image.height);
  if (share < PHOTO_SHARES[0] || share > PHOTO_SHARES[1] || image.isMask) return false;
  if (filters.length !== 1 || filters[0].name !== "FlateDecode") return false;
  const { parms } = filters[0];
  return (
    bits === 8 &&
    !space.palette &&
    space.channels < 4 &&
    ((await doc.number(parms, "Predictor")) ?? 1) >= 10 &&
    ((await doc.number(parms, "BitsPerComponent")) ?? 8) === 8 &&
    ((await doc.number(parms, "Colors")) ?? 1) === space.channels &&
    (await doc.number(parms, "Columns")) === width
  );
}

function pngHeader({ width, height }: Size, channels: number): Header {
  return { width, height, depth: 8, colourType: channels === 1 ? GREY : RGB };
}

function deflated(
  image: PdfImage,
  samples: Source,
  size: Size,
  { channels }: ColourSpace,
): Promise<Recoded | null> {
  const { job } = image.doc;
  return writeRecoded(image, false, async (sink) => {
    const write = (bytes: Uint8Array): Promise<void> => {
      if (sink.size > mostLossyBytes(image)) throw doubt("nothing to gain");
      return sink.write(bytes);
    };
    const shape = { rowBytes: size.width * channels, pixelBytes: channels };
    await deflateInto({ write }, 5, job, (plain) => copyInto(filteringSink(plain, shape, job), samples));
    const DecodeParms = { Predictor: PNG_PREDICTOR, Colors: channels, Columns: size.width };
    return { ...sampleEntries(image, size), Filter: "FlateDecode", DecodeParms };
  });
}
