import { forEachRow } from "./grid";
import type { Mask } from "./mask";
import type { PrintAreas } from "./print";
import type { Raster } from "./raster";

/** In the mean of a quarter of a cell, as a share of the print's contrast. A pixel more on one edge gives 0.25. */
const MAX_SHIFT = 0.35;
/** Of 255, for what any JPEG would shift. */
const SHIFT_MARGIN = 12;
const INK_IN_HALF_BYTE = Uint8Array.of(4, 3, 3, 2, 3, 2, 2, 1, 3, 2, 2, 1, 2, 1, 1, 0);

/** Draws the layers as they were coded, and gives the share of inked cells that then differ from the source. */
export async function shareUnlike(
  source: Raster,
  print: PrintAreas,
  mask: Mask,
  ink: Raster,
  paper: Raster,
): Promise<number> {
  const { columns, width, height } = source;
  const { bits, counts } = mask;
  const words = new Int32Array(source.pixels.buffer);
  const sampleOf = (layer: Raster, x: number, y: number): number =>
    layer.pixels[(((y * layer.height) / height) | 0) * 8 * layer.columns + (((x * layer.width) / width) | 0)];
  const isUnlike = (x: number, y: number, limit: number): boolean => {
    let pairs = 0;
    let inked = 0;
    const shift = ~x & 4;
    for (let at = 2 * y * columns + (x >> 2), line = 0; line < 4; line++, at += 2 * columns) {
      pairs += (words[at] & 0xff00ff) + ((words[at] >> 8) & 0xff00ff);
      inked += INK_IN_HALF_BYTE[(bits[at >> 1] >> shift) & 15];
    }
    const drawn = inked * sampleOf(ink, x + 2, y + 2) + (16 - inked) * sampleOf(paper, x + 2, y + 2);
    return Math.abs(drawn - (pairs & 0xffff) - (pairs >> 16)) > limit;
  };
  let [inkedCells, unlike] = [0, 0];
  await forEachRow(source, (start, end, row) => {
    for (let cell = start, x = 0, y = 8 * row; cell < end; cell++, x += 8) {
      if (counts[cell] === 0 || x + 8 > width || y + 8 > height) continue;
      inkedCells++;
      const limit = Math.round(16 * (SHIFT_MARGIN + MAX_SHIFT * (print.levels[cell] - print.dark[cell])));
      if (
        isUnlike(x, y, limit) ||
        isUnlike(x + 4, y, limit) ||
        isUnlike(x, y + 4, limit) ||
        isUnlike(x + 4, y + 4, limit)
      ) {
        unlike++;
      }
    }
  });
  return unlike / inkedCells;
}
