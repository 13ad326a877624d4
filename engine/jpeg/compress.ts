import type { Compressed } from "../format";
import type { Job } from "../job";
import { isSrgb } from "../metadata/icc";
import type { Source } from "../ports";
import type { QualityProfile } from "../profiles";
import { drawingToKeep, sizeOfStripped, strip, type Stripped, writeStripped } from "./clean";
import { boxOf, runCodec } from "./convert";
import { type Picture, readWholePicture } from "./header";
import { optimise } from "./rewrite";

/** Detail is given up only for a result of at most this share of the bytes that keeping it would take. */
const WORTHWHILE_SHARE = 0.95;
/** A lossless rewrite seldom gets below this share, so a smaller lossy result wins with no trial. */
const BEYOND_LOSSLESS_SHARE = 0.7;

export async function compressJpeg(file: Source, profile: QualityProfile, job: Job): Promise<Compressed> {
  const picture = await readWholePicture(file, job);
  const { width, height, quality, drawing } = picture.header;
  const fits = Math.max(width, height) <= profile.maxImageLongSide;
  const isUpright = drawing.orientation === 1;
  const isSettled = fits && isUpright && quality <= profile.jpegQuality;
  const lossy = isSettled ? null : await reencode(picture, profile, job);
  const lossyBytes = lossy ? sizeOfStripped(lossy) : Infinity;

  const save = async (result: Stripped): Promise<Compressed> => ({
    path: await job.write("jpg", (sink) => writeStripped(sink, result)),
  });
  if (!fits) {
    if (lossy && lossyBytes <= WORTHWHILE_SHARE * file.size) return save(lossy);
    return { path: null, notes: lossy ? [] : ["coloursKept"] };
  }
  const bare = await strip(picture, { profile: true, drawing: drawingToKeep(picture.header) });
  // Only the codec can turn the pixels upright, so there it need only beat the picture as it is.
  const winningShare = isUpright ? BEYOND_LOSSLESS_SHARE : WORTHWHILE_SHARE;
  if (lossy && lossyBytes <= winningShare * sizeOfStripped(bare)) return save(lossy);
  const lossless = (await optimise(bare, job)) ?? bare;
  return save(lossy && lossyBytes <= WORTHWHILE_SHARE * sizeOfStripped(lossless) ? lossy : lossless);
}

/**
 * Null where the colours would not survive. Codecs disagree on a grey profile and on Exif's Adobe RGB hint, so
 * those go around the codec: it sees bare samples, and they are put back on its result.
 */
async function reencode(picture: Picture, profile: QualityProfile, job: Job): Promise<Stripped | null> {
  const grey = picture.header.colourModel === "grey";
  const { orientation, isAdobeRgb } = drawingToKeep(picture.header);
  // Every codec reads this the same way, whatever else the original holds.
  const plain = await strip(picture, { profile: !grey, drawing: { orientation } });
  const input = await job.write("jpg", (sink) => writeStripped(sink, plain));
  const result = await runCodec({ input, ...boxOf(profile) }, job);
  await job.discard(input);

  if (grey) {
    const bare = await strip(result, { profile: false, drawing: {} });
    const luma =
      (await optimise(bare, job, { grey })) ?? (result.header.colourModel === "grey" ? bare : null);
    const original = await strip(picture, { profile: true, drawing: {} });
    const chunks = original.kept.filter(({ kind }) => kind === "profile");
    if (luma) return { ...luma, kept: [...luma.kept, ...chunks] };
    return chunks.length > 0 ? null : bare;
  }
  if (isAdobeRgb && result.header.profile && !isSrgb(result.header.profile)) return null;
  const bare = await strip(result, { profile: !isAdobeRgb, drawing: { isAdobeRgb } });
  return (await optimise(bare, job)) ?? bare;
}
