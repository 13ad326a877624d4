import { copyInto } from "../../../bytes/sources";
import { writeStoredPng } from "../../../png/write";
import type { ColourSpace } from "../colourSpace";
import type { Lossy } from "../gate";
import type { PdfImage } from "../image";
import { readFirstRows, readSampleRows, storedRowBytes } from "../samples";
import { cmykToJpeg } from "./cmykToJpeg";
import { pngFor, withCodecInput } from "./codecInput";
import { type Recoded, using } from "./recoded";
import { Resampler } from "./resampler";
import { Texture } from "./texture";
import { recodeAsFlate, recodeLineArt } from "./toFlate";
import { recodeAsJpeg } from "./toJpeg";

/** Between these shares of its plain size, a deflated image is nearly always continuous in tone. */
const MIN_PHOTO_SHARE = 0.35;
const MAX_PHOTO_SHARE = 0.99;
const FIRST_ROWS = 48;

/** For images in Flate, LZW or no coding at all. Photos become JPEGs; masks and line art never do. */
export async function recodePixels(image: PdfImage, lossy: Lossy, isForShow: boolean): Promise<Recoded> {
  const { job } = image.doc;
  const { space, size } = lossy;
  const { channels } = space;
  const toJpeg = (input: string): Promise<Recoded> => recodeAsJpeg(image, input, lossy, isForShow);
  // The codec resamples far more quickly than we can.
  if (weighsAsPhoto(image, space) && (await startsAsPhoto(image, space))) {
    return withCodecInput({ image }, lossy, size, toJpeg);
  }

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
    if (channels === 4) return cmykToJpeg(image, samples, lossy.quality);
    const png = await writeStoredPng(pngFor(size, channels), job, (rows) => copyInto(rows, samples.data));
    return using(job, png, toJpeg);
  });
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
  await readFirstRows(image, space, FIRST_ROWS, (row) => texture.addRow(row));
  return texture.isSmooth;
}
