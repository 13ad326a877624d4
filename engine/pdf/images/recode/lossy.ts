import { unlessRefused } from "../../../outcomes";
import { PROFILES } from "../../../profiles";
import { withAlpha } from "../cutOut/alpha";
import type { Lossy, Permit } from "../gate";
import { isSheet, sizeFor, type Sizing } from "../sizing";
import { countBarcodePatches } from "./barcode";
import { withCodecInput } from "./codecInput";
import { reencodeInks } from "./fromJpeg";
import { looksLikePhoto, recodeSamples, type Shrinking, withSamples } from "./fromPixels";
import { Look } from "./look";
import { hasReadableRows } from "./pixelRows";
import type { Recoded } from "./recoded";
import { lookThroughCodec, recodeAsJpeg } from "./toJpeg";
import { recodeTwoTones } from "./twoTones";

/** Ringing at a lower quality can pass for bars. */
const MIN_CODE_QUALITY = 0.7;

/**
 * Shrinks an image to the step, and looks at what came of it. Where that blurred a barcode or a picture of two tones,
 * it is done again with their edges kept, or not at all.
 */
export function recodeLossy(permit: Permit, lossy: Lossy, isForShow: boolean): Promise<Recoded> {
  const { image } = permit;
  const { size, sharpSize, step } = lossy;
  return withAlpha(image, size, async (alpha) => {
    const shrinking = { ...permit, lossy, alpha, isForShow };
    if (!sharpSize) return { ...(await shrink(shrinking)), keepsEdges: image.bits === 1 && image.isMask };
    // At a coarser step, the finest bars would run together and no longer be seen.
    const needsFinerLook = step.pdfImageDpi < PROFILES.balanced.pdfImageDpi && hasReadableRows(image);
    const look = new Look(image, needsFinerLook ? sizeFor(image, PROFILES.balanced) : size);
    const plain = await shrink(shrinking, look);
    let sharp: Recoded | null | undefined;
    try {
      sharp = plain.dpi === null ? null : await keepEdges(shrinking, sharpSize, look, plain.bytes);
    } finally {
      if (sharp !== null) await image.doc.job.discard(plain.path);
    }
    return sharp ? { ...sharp, keepsEdges: true } : plain;
  });
}

/** Null where there are none to keep. A sheet keeps them only for a barcode, or where that costs nothing. */
async function keepEdges(
  plain: Shrinking,
  size: Sizing,
  look: Look,
  plainBytes: number,
): Promise<Recoded | null> {
  const { image, lossy, alpha } = plain;
  const sharp = { ...plain, lossy: { ...lossy, size, quality: Math.max(lossy.quality, MIN_CODE_QUALITY) } };
  const patches = look.findDensePatches();
  if (!hasReadableRows(image)) return patches.length > 0 && look.mayBeTwoTones ? shrink(sharp) : null;

  const isPage = image.solePage !== null || isSheet(image);
  const takesPalette = !image.isMask && !image.hasDecode;
  const mayBeTwoTones = takesPalette && !alpha && !(isPage && image.isJpeg) && look.mayBeTwoTones;
  if (patches.length === 0 && !mayBeTwoTones) return null;
  return withSamples(sharp, async (samples) => {
    // On a whole page, one patch alone is more often a stamp over bold print.
    if ((await countBarcodePatches(samples, look.size, patches)) > (isPage ? 1 : 0)) {
      return (takesPalette ? await recodeTwoTones(image, samples) : null) ?? recodeSamples(sharp, samples);
    }
    if (!mayBeTwoTones) return null;
    if (!isPage) return recodeTwoTones(image, samples);
    const twoTones = await unlessRefused(recodeTwoTones(image, samples));
    if (!twoTones || twoTones.bytes <= plainBytes) return twoTones;
    await image.doc.job.discard(twoTones.path);
    return null;
  });
}

async function shrink(shrinking: Shrinking, look?: Look): Promise<Recoded> {
  const { image, jpeg, lossy, alpha, isForShow } = shrinking;
  if (jpeg && lossy.space.channels === 4) return reencodeInks(image, jpeg, lossy, look);
  // The codec resamples far more quickly than we can.
  if (!alpha && (jpeg || (await looksLikePhoto(image, lossy.space)))) {
    return withCodecInput(shrinking, lossy, look?.size ?? lossy.size, async (input) => {
      if (!look || look.size.width === lossy.size.width)
        return recodeAsJpeg(image, input, lossy, isForShow, look);
      await lookThroughCodec(look, input, image.doc.job);
      return recodeAsJpeg(image, input, lossy, isForShow);
    });
  }
  return withSamples(shrinking, (samples) => recodeSamples(shrinking, samples), look);
}
