import { unlessRefused } from "../../../outcomes";
import type { PdfDocument } from "../../read/document";
import { type PdfImage, readImage } from "../image";
import type { Placement } from "../placement/survey";
import { recodeBilevel } from "./bilevel";
import { recodeJpeg } from "./fromJpeg";
import { recodePixels } from "./fromPixels";
import type { Recoded, Task } from "./recoded";

/** For an image that `mayShrink`. Null where it stays as it is. */
export async function recodeImage(
  doc: PdfDocument,
  placement: Placement,
  task: Task,
): Promise<Recoded | null> {
  const image = await unlessRefused(readImage(doc, placement));
  return image && unlessRefused(recode(image, task));
}

async function recode(image: PdfImage, task: Task): Promise<Recoded | null> {
  const { space, bits } = image;
  if (image.isJpeg) return recodeJpeg(image, task);
  if (space && (bits > 1 || (space.channels > 1 && !space.palette))) return recodePixels(image, space, task);
  // A soft mask stays in the one form that every viewer draws.
  return task.isForShow || (space && image.isMask) ? null : recodeBilevel(image);
}
