import { forEachRow, newMap } from "./grid";
import type { PrintAreas } from "./print";
import type { Raster } from "./raster";

/** One bit a pixel, so one byte for each row of a cell. As in a PDF's stencil, 0 is ink. */
export interface Mask {
  readonly bits: Uint8Array;
  /** How many pixels of each cell are ink, and their tone. */
  readonly counts: Uint8Array;
  readonly tones: Uint8Array;
}

/** Depths run from 0 at the paper to 1 at the darkest ink. Between these two, a pixel's neighbours have a say. */
const MAX_PAPER_DEPTH = 0.17;
const MIN_INK_DEPTH = 0.85;
const EDGE_DEPTH = 0.43;
/** A pixel this near the edge follows the one above it, which smooths strokes and shortens their code. */
const LEEWAY = 0.11;
/** A hairline is this much deeper than what lies on both sides of it. */
const MIN_RIDGE = 0.13;
/** With fewer pixels of ink, a cell may hold only the pale fringe of a stroke. With more, it is a patch of ink. */
const MIN_OWN_PIXELS = 17;
const MIN_PATCH_PIXELS = 48;
const USUAL_INK_DEPTH = 0.88;

export async function maskOf(raster: Raster, print: PrintAreas): Promise<Mask> {
  const bits = new Uint8Array(raster.pixels.length / 8).fill(0xff);
  const mask = { bits, counts: newMap(raster), tones: newMap(raster) };
  await forEachRow(raster, (start, end, row) => {
    for (let cell = start; cell < end; cell++) {
      if (print.cells[cell] && raster.lows[cell] < toneAt(print, cell, MAX_PAPER_DEPTH)) {
        maskCell(raster, print, mask, row, cell - start);
      }
    }
  });
  return mask;
}

function toneAt({ levels, dark }: PrintAreas, cell: number, depth: number): number {
  return Math.round(levels[cell] - (levels[cell] - dark[cell]) * depth);
}

/**
 * A doubtful pixel is sharpened against four neighbours before it is judged, which keeps dots and narrow gaps and
 * leaves a stroke's edges where they are. The crest of a hairline is ink however pale it is beside bolder strokes.
 */
function maskCell(
  raster: Raster,
  print: PrintAreas,
  { bits, counts, tones }: Mask,
  row: number,
  column: number,
): void {
  const { columns, pixels } = raster;
  const cell = row * columns + column;
  const paperFrom = toneAt(print, cell, MAX_PAPER_DEPTH);
  const inkUpTo = toneAt(print, cell, MIN_INK_DEPTH);
  // Four times the tone, as the sharpened value is.
  const edgeBelowInk = 4 * toneAt(print, cell, EDGE_DEPTH - LEEWAY);
  const edgeBelowPaper = 4 * toneAt(print, cell, EDGE_DEPTH + LEEWAY);
  const ridge = print.levels[cell] - toneAt(print, cell, MIN_RIDGE);
  const stride = 8 * columns;
  let count = 0;
  let sum = 0;
  for (let y = 0, to = 8 * row * columns + column; y < 8; y++, to += columns) {
    const above = bits[to - columns];
    let byte = 0xff;
    for (let at = to << 3, bit = 0x80; bit > 0; at++, bit >>= 1) {
      const pixel = pixels[at];
      if (pixel >= paperFrom) continue;
      if (pixel > inkUpTo) {
        const left = pixels[at - 2];
        const right = pixels[at + 2];
        const up = pixels[at - 2 * stride];
        const down = pixels[at + 2 * stride];
        if (8 * pixel - left - right - up - down >= (above & bit ? edgeBelowPaper : edgeBelowInk)) {
          if (!isCrest(pixels, at, stride, 1, ridge) && !isCrest(pixels, at, 1, stride, ridge)) continue;
        }
      }
      byte ^= bit;
      count++;
      sum += pixel;
    }
    bits[to] = byte;
  }
  counts[cell] = count;
  // A stroke gives up its blurred edges and is drawn a little bold, so its tone lies between its core's and its mean.
  if (count < MIN_OWN_PIXELS) tones[cell] = toneAt(print, cell, USUAL_INK_DEPTH);
  else tones[cell] = count >= MIN_PATCH_PIXELS ? sum / count : (raster.lows[cell] + sum / count) / 2;
}

/** Whether a pixel is the darkest across a line, which goes on along it as a speck of a tint's screen does not. */
function isCrest(
  pixels: Uint8ClampedArray,
  at: number,
  across: number,
  along: number,
  ridge: number,
): boolean {
  const pixel = pixels[at];
  const before = pixels[at - across];
  const after = pixels[at + across];
  if (pixel > before || pixel >= after) return false;
  const flank = pixel + ridge;
  return (
    (before > flank || pixels[at - 2 * across] > flank) &&
    (after > flank || pixels[at + 2 * across] > flank) &&
    (pixels[at - 2 * along] < flank || pixels[at + 2 * along] < flank)
  );
}
