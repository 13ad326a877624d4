import { copyInto } from "../../../bytes/sources";
import { MAX_CODEC_PIXELS } from "../../../codec/decoding";
import type { PixelSize } from "../../../codec/size";
import { writeStripped } from "../../../jpeg/clean";
import { Refusal } from "../../../outcomes";
import { GREY, RGB } from "../../../png/header";
import { type NewPng, writePng, writeStoredPng } from "../../../png/write";
import type { Lossy, Permit } from "../gate";
import type { PdfImage } from "../image";
import { readSampleRows } from "../samples";
import { using } from "./recoded";
import { Resampler } from "./resampler";

const FIRST_PNG_PREDICTOR = 10;

export function pngFor({ width, height }: PixelSize, channels: number): NewPng {
  return { header: { width, height, depth: 8, colourType: channels === 1 ? GREY : RGB } };
}

/** Gives `work` a scratch JPEG or PNG of a grey or RGB image's bare samples, at `finest` or larger. */
export async function withCodecInput<T>(
  { image, jpeg }: Permit,
  { space }: Lossy,
  finest: PixelSize,
  work: (path: string) => Promise<T>,
): Promise<T> {
  const { job } = image.doc;
  if (jpeg) return using(job, await job.write("jpg", (sink) => writeStripped(sink, jpeg)), work);

  const isHuge = image.width * image.height > MAX_CODEC_PIXELS;
  const png = pngFor(isHuge ? finest : image, space.channels);
  if (!isHuge && (await isCodedAsPng(image))) {
    try {
      return await using(job, await writePng(png, job, (zlib) => copyInto(zlib, image.stream.data)), work);
    } catch (error) {
      // PNG readers are stricter than PDF readers, about a missing checksum for one.
      if (!(error instanceof Refusal && error.reason === "codecFailed")) throw error;
    }
  }
  const resampler = isHuge ? new Resampler(image, finest, space.channels) : null;
  const stored = await writeStoredPng(png, job, (rows) =>
    readSampleRows(image, space, (row) => {
      const output = resampler ? resampler.push(row) : row;
      return output ? rows.write(output) : undefined;
    }),
  );
  return using(job, stored, work);
}

/** Whether its data is just what an 8-bit PNG of its shape would hold. */
async function isCodedAsPng({ doc, filters, bits, width, space }: PdfImage): Promise<boolean> {
  const parms = filters[0]?.parms;
  return (
    filters.length === 1 &&
    filters[0].name === "FlateDecode" &&
    bits === 8 &&
    !space?.palette &&
    ((await doc.number(parms, "Predictor")) ?? 1) >= FIRST_PNG_PREDICTOR &&
    ((await doc.number(parms, "BitsPerComponent")) ?? 8) === 8 &&
    ((await doc.number(parms, "Colors")) ?? 1) === space?.channels &&
    (await doc.number(parms, "Columns")) === width
  );
}
