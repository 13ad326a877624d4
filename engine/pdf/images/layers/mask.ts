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

/** A cell with this much ink lies in a bar or a very bold letter. */
export const MIN_SOLID_PIXELS = 48;

/** Depths run from 0 at the ground to 1 at the print's peak. Between these two, a pixel's neighbours have a say. */
const MAX_PAPER_DEPTH = 0.17;
const MIN_INK_DEPTH = 0.85;
const EDGE_DEPTH = 0.43;
/** Hysteresis: a pixel this near the edge follows the one above it, which smooths strokes and shortens their code. */
const LEEWAY = 0.13;
/** A hairline is this much deeper than what lies on both sides of it. */
const MIN_RIDGE = 0.13;

export async function maskOf(raster: Raster, print: PrintAreas): Promise<Mask> {
  const bits = new Uint8Array(raster.pixels.length / 8).fill(0xff);
  const mask = { bits, counts: newMap(raster), tones: newMap(raster) };
  await forEachRow(raster, (start, end, row) => {
    for (let cell = start; cell < end; cell++) {
      if (print.cells[cell]) maskCell(raster, print, mask, row, cell - start);
    }
  });
  return mask;
}

/**
 * A doubtful pixel is sharpened against four neighbours (an unsharp mask) before it is judged, which keeps dots and
 * narrow gaps and leaves a stroke's edges where they are. The crest of a hairline is ink even beside bolder strokes.
 */
function maskCell(
  { columns, pixels, lows, highs }: Raster,
  { grounds, peaks }: PrintAreas,
  { bits, counts, tones }: Mask,
  row: number,
  column: number,
): void {
  const cell = row * columns + column;
  // Light print is read as its negative.
  const flip = peaks[cell] > grounds[cell] ? 255 : 0;
  const ground = grounds[cell] ^ flip;
  const contrast = ground - (peaks[cell] ^ flip);
  const paperFrom = ground - ((contrast * MAX_PAPER_DEPTH) | 0);
  if ((flip ? highs[cell] ^ flip : lows[cell]) >= paperFrom) return;
  const inkUpTo = ground - ((contrast * MIN_INK_DEPTH) | 0);
  // Four times the tone, as the sharpened value is.
  const edgeBelowInk = (4 * (ground - contrast * (EDGE_DEPTH - LEEWAY))) | 0;
  const edgeBelowPaper = (4 * (ground - contrast * (EDGE_DEPTH + LEEWAY))) | 0;
  const ridge = (contrast * MIN_RIDGE) | 0;
  const stride = 8 * columns;
  let count = 0;
  let depths = 0;
  for (let y = 0, to = 8 * row * columns + column; y < 8; y++, to += columns) {
    const above = bits[to - columns];
    let byte = 0xff;
    for (let at = to << 3, bit = 0x80; bit > 0; at++, bit >>= 1) {
      const pixel = pixels[at] ^ flip;
      if (pixel >= paperFrom) continue;
      depths += ground - pixel;
      if (pixel > inkUpTo) {
        const around = pixels[at - 2] + pixels[at + 2] + pixels[at - 2 * stride] + pixels[at + 2 * stride];
        const sharpened = 8 * pixel - (flip ? 1020 - around : around);
        if (!(sharpened < (above & bit ? edgeBelowPaper : edgeBelowInk))) {
          if (flip || !(isCrest(pixels, at, stride, 1, ridge) || isCrest(pixels, at, 1, stride, ridge)))
            continue;
        }
      }
      byte ^= bit;
      count++;
    }
    bits[to] = byte;
  }
  counts[cell] = count;
  // The ink holds as much depth as the cell did, so a stroke that is drawn bolder is drawn paler.
  if (count > 0) tones[cell] = (ground - Math.min(contrast, depths / count)) ^ flip;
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
