import { memorySource } from "../../../bytes/sources";
import type { PixelSize } from "../../../codec/size";
import type { Job } from "../../../job";
import { sizeOfStripped, writeStripped } from "../../../jpeg/clean";
import type { Plane } from "../../../jpeg/coefficients/plane";
import { readPlanes } from "../../../jpeg/coefficients/read";
import type { Effort } from "../../../jpeg/coefficients/write";
import { type CodecRequest, type CodecJpeg, runCodec } from "../../../jpeg/convert";
import { stripEmbedded } from "../../../jpeg/embedded";
import { optimise } from "../../../jpeg/rewrite";
import { isSrgb } from "../../../metadata/icc";
import { doubt } from "../../doubt";
import { dictOf } from "../../objects";
import type { Lossy } from "../gate";
import type { PdfImage } from "../image";
import type { Look } from "./look";
import {
  type ImageEntries,
  maxBytes,
  noGain,
  type Recoded,
  sampleEntries,
  using,
  writeRecoded,
} from "./recoded";

/** Codecs round the shorter side in their own ways. */
export const SIZE_TOLERANCE_PX = 1.5;

/** A scan has many pages, so half the time is worth the 3% that the best coding would save. */
export const EFFORT: Effort = "quick";

/** Enough to keep a bar's contrast. The fewer the coefficients, the sooner they are read. */
const LOOK_QUALITY = 0.5;

export function codecRequestFor({ width, height }: PixelSize, quality: number): CodecRequest {
  return { maxWidth: width, maxHeight: height, quality };
}

/** Takes a grey or RGB image through the codec, from a scratch JPEG or PNG that holds its bare samples. */
export async function recodeAsJpeg(
  image: PdfImage,
  input: string,
  { size, quality }: Lossy,
  isForShow: boolean,
  look?: Look,
): Promise<Recoded> {
  const { job } = image.doc;
  const picture = await runCodec({ ...codecRequestFor(size, quality), input }, job);
  return using(job, picture.path, () =>
    writeRecoded(image, size.dpi, async (sink) => {
      const bare = await stripEmbedded(picture);
      // Rewriting would shrink the original too, so its gain must not count towards a loss of detail.
      if (image.isJpeg && sizeOfStripped(bare) >= maxBytes(image, false)) throw noGain();
      const { entries, grey } = readAnswer(image, picture, size);
      const onPlanes = look && ((planes: readonly Plane[]) => look.addPlanes(planes, job));
      const isNeeded = !isForShow || grey || look;
      const rewritten = isNeeded ? await optimise(bare, job, { grey, effort: EFFORT, onPlanes }) : null;
      if (grey && !rewritten && picture.header.components.length > 1) throw doubt("the codec gave no grey");
      await writeStripped(sink, rewritten ?? bare);
      return entries;
    }),
  );
}

export async function lookThroughCodec(look: Look, input: string, job: Job): Promise<void> {
  const picture = await runCodec({ ...codecRequestFor(look.size, LOOK_QUALITY), input }, job);
  const planes = await using(job, picture.path, () => readPlanes(picture, job));
  if (planes) await look.addPlanes(planes, job);
}

/** The entries that describe the codec's JPEG, and whether only its luma is to be kept. */
export function readAnswer(
  image: PdfImage,
  picture: CodecJpeg,
  asked: PixelSize,
): { entries: ImageEntries; grey: boolean } {
  const entries = jpegEntries(image, picture.header, asked);
  const ColorSpace = convertedSpaceOf(image, picture);
  const grey = image.space?.channels === 1 && !ColorSpace;
  if (!grey && picture.header.colourModel !== "ycc") throw doubt("the codec changed the channels");
  return { entries: ColorSpace ? { ...entries, ColorSpace, Decode: undefined } : entries, grey };
}

/** Refuses a size that is too small or of another shape, which would mean that the picture was turned or cut. */
export function jpegEntries(image: PdfImage, { width, height }: PixelSize, asked: PixelSize): ImageEntries {
  const skew = Math.abs(width * image.height - height * image.width) / Math.max(image.width, image.height);
  const shortfall = Math.max(asked.width - width, asked.height - height);
  if (skew > SIZE_TOLERANCE_PX || shortfall > SIZE_TOLERANCE_PX || width > image.width)
    throw doubt("the codec gave another size");
  return { ...sampleEntries(image, { width, height }), Filter: "DCTDecode" };
}

/**
 * The codec takes bare samples for sRGB, and may convert them to a profile of its own choosing. That profile is then
 * the right colour space for device colours. For any others, the samples have lost their meaning.
 */
function convertedSpaceOf(image: PdfImage, { header }: CodecJpeg): ImageEntries[string] {
  const { doc, space, hasDecode } = image;
  if (!header.profile || header.colourModel === "grey" || isSrgb(header.profile)) return undefined;
  if (hasDecode || image.isMask || !space?.isDevice) throw doubt("the codec converted the colours");
  return ["ICCBased", doc.add({ dict: dictOf({ N: 3 }), data: memorySource(header.profile) })];
}
