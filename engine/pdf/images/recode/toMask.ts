import { rowSink } from "../../../bytes/rows";
import { copyInto } from "../../../bytes/sources";
import type { PdfImage } from "../image";
import { type Samples, wordsOf } from "../samples";
import type { Recoded } from "./recoded";
import { recodeAsFlate, writeDeflated } from "./toFlate";

/** Of 255, between neighbours. On so steep a slope, rounding moves the edge by a fraction of a pixel. */
const MIN_STEEP = 48;
/** Sixteen levels. */
const LEVEL_STEP = 17;

/** A mask of lettering or handwriting is nearly all slopes between clear and opaque. Shadows keep every level. */
export function recodeMask(image: PdfImage, samples: Samples): Promise<Recoded> {
  const { width, channels, data, isExact, isLineArt } = samples;
  if (channels > 1 || !isLineArt) return recodeAsFlate(image, samples);
  const [above, rounded] = [new Uint8Array(width), new Uint8Array(width)];
  return writeDeflated(image, samples, isExact, {}, (plain) => {
    const rows = rowSink(width, image.doc.job, (row) => {
      rounded.set(row);
      roundSlopes(row, above, rounded);
      above.set(row);
      return plain.write(rounded);
    });
    return copyInto(isExact ? plain : rows, data);
  });
}

function roundSlopes(row: Uint8Array, above: Uint8Array, rounded: Uint8Array): void {
  const words = wordsOf(row);
  const isSteep = (one: number, other: number): boolean => Math.abs(one - other) >= MIN_STEEP;
  for (let word = 0, end = words.length; word < end; word++) {
    if (words[word] === 0 || words[word] === -1) continue;
    for (let x = 4 * word; x < 4 * word + 4; x++) {
      const value = row[x];
      if (isSteep(value, row[x - 1]) || isSteep(value, row[x + 1]) || isSteep(value, above[x]))
        rounded[x] = Math.round(value / LEVEL_STEP) * LEVEL_STEP;
    }
  }
}
