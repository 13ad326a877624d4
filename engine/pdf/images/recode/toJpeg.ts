import { memorySource } from "../../../bytes/sources";
import { sizeOfStripped, writeStripped } from "../../../jpeg/clean";
import type { Effort } from "../../../jpeg/coefficients/write";
import { type CodecRequest, type CodecJpeg, runCodec } from "../../../jpeg/convert";
import { stripEmbedded } from "../../../jpeg/embedded";
import { optimise } from "../../../jpeg/rewrite";
import { isSrgb } from "../../../metadata/icc";
import { GREY, RGB } from "../../../png/header";
import type { NewPng } from "../../../png/write";
import type { Step } from "../../../profiles";
import { dictOf } from "../../objects";
import { doubt } from "../doubt";
import type { PdfImage } from "../image";
import {
  type Entries,
  mostBytes,
  type Recoded,
  sampleEntries,
  type Task,
  using,
  writeRecoded,
} from "./recoded";
import type { Size } from "./resampler";

/** Codecs round the shorter side in their own ways. */
const SIZE_TOLERANCE_PX = 1.5;

/** A scan has many pages, so half the time is worth the 3% that the best coding would save. */
export const EFFORT: Effort = "quick";

export function codecRequestFor({ width, height }: Size, step: Step): CodecRequest {
  return { maxWidth: width, maxHeight: height, quality: step.jpegQuality };
}

export function pngFor({ width, height }: Size, channels: number): NewPng {
  return { header: { width, height, depth: 8, colourType: channels === 1 ? GREY : RGB } };
}

/** Takes a grey or RGB image through the codec, from a scratch JPEG or PNG that holds its bare samples. */
export async function recodeAsJpeg(
  image: PdfImage,
  input: string,
  size: Size,
  task: Task,
): Promise<Recoded | null> {
  const { job } = image.doc;
  const picture = await using(job, input, () =>
    runCodec({ ...codecRequestFor(size, task.step), input }, job),
  );
  task.onCodecFree?.();
  return using(job, picture.path, () =>
    writeRecoded(image, false, async (sink) => {
      const bare = await stripEmbedded(picture);
      // Rewriting would shrink the original too, so its gain must not count towards a loss of detail.
      if (image.isJpeg && sizeOfStripped(bare) >= mostBytes(image, false)) throw doubt("too little gain");
      const entries = jpegEntries(image, picture.header, size);
      const convertedSpace = convertedSpaceOf(image, picture);
      const grey = image.space?.channels === 1 && !convertedSpace;
      if (!grey && picture.header.colourModel !== "ycc") throw doubt("the codec changed the channels");
      const rewritten = task.isForShow && !grey ? null : await optimise(bare, job, { grey, effort: EFFORT });
      const channels = picture.header.components.length;
      if (grey && !rewritten && channels > 1) throw doubt("the codec gave no grey");
      await writeStripped(sink, rewritten ?? bare);
      return convertedSpace ? { ...entries, ColorSpace: convertedSpace, Decode: undefined } : entries;
    }),
  );
}

/** Refuses a size that is too small or of another shape, which would mean that the picture was turned or cut. */
export function jpegEntries(image: PdfImage, { width, height }: Size, asked: Size): Entries {
  const skew = Math.abs(width * image.height - height * image.width) / Math.max(image.width, image.height);
  const shortfall = Math.max(asked.width - width, asked.height - height);
  const tolerance = image.hasMatte ? 0 : SIZE_TOLERANCE_PX;
  if (skew > tolerance || shortfall > tolerance || width > image.width)
    throw doubt("the codec gave another size");
  return { ...sampleEntries(image, { width, height }), Filter: "DCTDecode" };
}

/**
 * The codec takes bare samples for sRGB, and may convert them to a profile of its own choosing. That profile is then
 * the right colour space for device colours. For any others, the samples have lost their meaning.
 */
function convertedSpaceOf(image: PdfImage, { header }: CodecJpeg): Entries[string] {
  const { doc, space, hasDecode } = image;
  if (!header.profile || header.colourModel === "grey" || isSrgb(header.profile)) return undefined;
  if (hasDecode || !space?.isDevice) throw doubt("the codec converted the colours");
  return ["ICCBased", doc.add({ dict: dictOf({ N: 3 }), data: memorySource(header.profile) })];
}
