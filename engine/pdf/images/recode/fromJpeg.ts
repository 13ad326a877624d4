import type { Stripped } from "../../../jpeg/clean";
import { shrinkCmyk } from "../../../jpeg/cmyk";
import { writeOptimised } from "../../../jpeg/rewrite";
import { doubt } from "../../doubt";
import type { Lossy } from "../gate";
import type { PdfImage } from "../image";
import type { Look } from "./look";
import { type Recoded, writeRecoded } from "./recoded";
import { codecRequestFor, EFFORT, jpegEntries } from "./toJpeg";

const BLACK_INK = 3;

export function reencodeInks(
  image: PdfImage,
  { picture }: Stripped,
  { size, quality }: Lossy,
  look?: Look,
): Promise<Recoded> {
  return writeRecoded(image, size.dpi, async (sink) => {
    const written = await shrinkCmyk(sink, picture, codecRequestFor(size, quality), image.doc.job);
    if (!written) throw doubt("the inks cannot be parted");
    await look?.addPlanes(written.slice(BLACK_INK), image.doc.job);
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
