import type { Stripped } from "../../../jpeg/clean";
import { shrinkCmyk } from "../../../jpeg/cmyk";
import { writeOptimised } from "../../../jpeg/rewrite";
import { doubt } from "../../doubt";
import type { Lossy } from "../gate";
import type { PdfImage } from "../image";
import { type Recoded, writeRecoded } from "./recoded";
import { codecRequestFor, EFFORT, jpegEntries } from "./toJpeg";

export function reencodeInks(
  image: PdfImage,
  { picture }: Stripped,
  { size, quality }: Lossy,
): Promise<Recoded> {
  return writeRecoded(image, size.dpi, async (sink) => {
    const written = await shrinkCmyk(sink, picture, codecRequestFor(size, quality), image.doc.job);
    if (!written) throw doubt("the inks cannot be parted");
    return jpegEntries(image, written[0], size);
  });
}

/** The same coefficients in fewer bytes. */
export function rewriteJpeg(image: PdfImage, jpeg: Stripped): Promise<Recoded> {
  return writeRecoded(image, null, async (sink) => {
    await writeOptimised(sink, jpeg, image.doc.job, { effort: EFFORT });
    return { Filter: "DCTDecode" };
  });
}
