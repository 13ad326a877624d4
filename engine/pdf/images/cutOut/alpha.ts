import type { RowListener } from "../../../bytes/rows";
import { unlessRefused } from "../../../outcomes";
import type { Source } from "../../../ports";
import { doubt } from "../../doubt";
import { nameOf } from "../../objects";
import { DEVICE_GREY } from "../colourSpace";
import { type PdfImage, readImage } from "../image";
import { hasReadableRows, readRows } from "../recode/pixelRows";
import { using } from "../recode/recoded";
import { wordsOf } from "../samples";
import type { Sizing } from "../sizing";

/** A cut-out is held whole while its hidden colours are filled in. */
const MAX_CUT_OUT_PIXELS = 12_000_000;
/** A pixel that shows at least this much, of 255, has a colour that may be averaged like any other. */
const MIN_SHOWN = 128;

/**
 * Gives `work` a cut-out's opacity, a byte for each of its pixels. Null for a picture that hides nothing, and for one
 * whose mask does not match it pixel for pixel.
 */
export async function withAlpha<T>(
  image: PdfImage,
  size: Sizing,
  work: (alpha: Source | null) => Promise<T>,
): Promise<T> {
  const { job } = image.doc;
  // A matte must be taken out, so there a mask that cannot be read stops the work.
  const path = await (image.pairedMask?.matte
    ? writeAlpha(image, size)
    : unlessRefused(writeAlpha(image, size)));
  return path ? using(job, path, async () => work(await job.open(path))) : work(null);
}

async function writeAlpha(image: PdfImage, size: Sizing): Promise<string | null> {
  const { doc, stream, width, height } = image;
  const own = (await doc.stream(stream.dict, "SMask")) ?? (await doc.stream(stream.dict, "Mask"));
  if (!own) return null;
  const mask = await readImage(doc, { ...image, stream: own });
  const isPlainGrey = !mask.space || (mask.space.channels === 1 && !mask.space.palette);
  const decode = mask.hasDecode && (await doc.numbers(own.dict, "Decode"))?.join();
  const isUsual =
    isPlainGrey && [1, 2, 4, 8, 16].includes(mask.bits) && [false, "1,0"].includes(decode ?? "");
  const matches = mask.width === width && mask.height === height;
  if (image.isMask || !isUsual || !matches || own.dict.has(nameOf("F"))) throw doubt("an unusual mask");

  const inverted = new Uint8Array(width);
  const readAlpha = (onRow: RowListener): Promise<void> =>
    readRows({ image: mask }, DEVICE_GREY, (row) =>
      // In a stencil, a set bit hides.
      onRow(mask.hasDecode === !mask.space ? row : invert(row, inverted)),
    );
  if (!(await hidesAny(image.pairedMask?.matte ? 255 : MIN_SHOWN, readAlpha))) return null;
  if (!hasReadableRows(image) || size.width * size.height > MAX_CUT_OUT_PIXELS) throw doubt("a huge cut-out");
  return doc.job.write("raw", (sink) => readAlpha((row) => sink.write(row)));
}

async function hidesAny(
  minShown: number,
  readAlpha: (onRow: RowListener) => Promise<void>,
): Promise<boolean> {
  const found = new Error("A hidden pixel");
  try {
    await readAlpha((row) => {
      if (hasBelow(row, minShown)) throw found;
    });
  } catch (error) {
    if (error === found) return true;
    throw error;
  }
  return false;
}

function hasBelow(row: Uint8Array, least: number): boolean {
  const count = row.length;
  const words = wordsOf(row);
  for (let word = 0; 4 * word < count; word++) {
    while ((words[word] & words[word + 1] & words[word + 2] & words[word + 3]) === -1) word += 4;
    if (words[word] === -1) continue;
    for (let x = 4 * word; x < count && x < 4 * word + 4; x++) if (row[x] < least) return true;
  }
  return false;
}

function invert(row: Uint8Array, inverted: Uint8Array): Uint8Array {
  for (let x = 0, end = row.length; x < end; x++) inverted[x] = ~row[x];
  return inverted;
}
