import type { Compressed } from "../format";
import type { Job } from "../job";
import { Refusal } from "../outcomes";
import type { Source } from "../ports";
import type { QualityProfile } from "../profiles";
import { drawingToKeep, sizeOfStripped, strip, type Stripped, writeStripped } from "./clean";
import { boxOf } from "./convert";
import { type Picture, readWholePicture } from "./header";
import { reencode } from "./reencode";
import { optimise } from "./rewrite";

/** Detail is given up only for a result of at most this share of the bytes that keeping it would take. */
const WORTHWHILE_SHARE = 0.95;
/** A lossless rewrite seldom gets below this share, so a smaller lossy result wins with no trial. */
const BEYOND_LOSSLESS_SHARE = 0.7;

export async function compressJpeg(file: Source, profile: QualityProfile, job: Job): Promise<Compressed> {
  const picture = await readWholePicture(file, job);
  const { width, height, precision, quality, drawing } = picture.header;
  if (precision !== 8) throw new Refusal("unsupportedStructure", "codecs read only 8-bit samples");
  const fits = Math.max(width, height) <= profile.maxImageLongSide;
  const isSettled = fits && drawing.orientation === 1 && quality <= profile.jpegQuality;
  const lossy = isSettled ? null : await reencode(picture, boxOf(profile), job);
  const result = fits
    ? await lossyOrLossless(lossy, picture, job)
    : takesAtMost(lossy, WORTHWHILE_SHARE * file.size);
  if (!result || sizeOfStripped(result) >= file.size) {
    return { path: null, notes: lossy || isSettled ? [] : ["coloursKept"] };
  }
  return { path: await job.write("jpg", (sink) => writeStripped(sink, result)) };
}

async function lossyOrLossless(lossy: Stripped | null, picture: Picture, job: Job): Promise<Stripped> {
  const bare = await strip(picture, { profile: true, drawing: drawingToKeep(picture.header) });
  // Only the codec can turn the pixels upright, so there it need only beat the picture as it is.
  const share = picture.header.drawing.orientation === 1 ? BEYOND_LOSSLESS_SHARE : WORTHWHILE_SHARE;
  const clearWinner = takesAtMost(lossy, share * sizeOfStripped(bare));
  if (clearWinner) return clearWinner;
  const lossless = (await optimise(bare, job)) ?? bare;
  return takesAtMost(lossy, WORTHWHILE_SHARE * sizeOfStripped(lossless)) ?? lossless;
}

function takesAtMost(result: Stripped | null, bytes: number): Stripped | null {
  return result && sizeOfStripped(result) <= bytes ? result : null;
}
