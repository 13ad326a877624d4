import type { Step } from "../../profiles";
import type { PdfDocument } from "../document";
import { recodeBilevel } from "./bilevel";
import { recodeJpeg } from "./fromJpeg";
import { recodePixels } from "./fromPixels";
import { type PdfImage, readImage } from "./image";
import { unlessRefused } from "./optional";
import type { Recoded } from "./recoded";
import type { Placement } from "./survey";

/**
 * For an image that `mayShrink`. Null where it stays as it is. After `onCodecFree` it neither calls the codec nor
 * looks up an object, which the document can do for only one caller at a time.
 */
export async function recodeImage(
  doc: PdfDocument,
  placement: Placement,
  step: Step,
  onCodecFree?: () => void,
): Promise<Recoded | null> {
  const image = await unlessRefused(readImage(doc, placement));
  return image && unlessRefused(recode(image, step, onCodecFree));
}

async function recode(image: PdfImage, step: Step, onCodecFree?: () => void): Promise<Recoded | null> {
  const { space, bits } = image;
  if (image.isJpeg) return recodeJpeg(image, step, onCodecFree);
  if (space && (bits > 1 || (space.channels > 1 && !space.palette))) return recodePixels(image, space, step);
  // A soft mask stays in the one form that every viewer draws.
  return space && image.isMask ? null : recodeBilevel(image);
}
