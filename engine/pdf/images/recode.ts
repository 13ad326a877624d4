import type { Step } from "../../profiles";
import type { PdfDocument } from "../document";
import { recodeBilevel } from "./bilevel";
import { recodeJpeg } from "./fromJpeg";
import { recodePixels } from "./fromPixels";
import { type PdfImage, readImage } from "./image";
import { unlessRefused } from "./optional";
import type { Recoded } from "./recoded";
import type { Placement } from "./survey";

/** For an image that `mayShrink`. Null where it stays as it is. */
export async function recodeImage(
  doc: PdfDocument,
  placement: Placement,
  step: Step,
): Promise<Recoded | null> {
  const image = await unlessRefused(readImage(doc, placement));
  return image && unlessRefused(recode(image, step));
}

async function recode(image: PdfImage, step: Step): Promise<Recoded | null> {
  const { space, bits } = image;
  if (image.isJpeg) return recodeJpeg(image, step);
  if (space && (bits > 1 || (space.channels > 1 && !space.palette))) return recodePixels(image, space, step);
  // A soft mask stays in the one form that every viewer draws.
  return space && image.isMask ? null : recodeBilevel(image);
}
