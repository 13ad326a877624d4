import { forEachOf, newMap } from "./grid";
import { MIN_SOLID_PIXELS } from "./mask";
import type { Page } from "./page";

/** A mark is followed this many cells further, so that a letter or a short word is not left half sharp. */
const MARK_CELLS = 4;
/** Ink this many times as strong is another mark, as a word is beside a pale rule. */
const OTHER_MARK_DEPTH = 1.3;

/**
 * Leaves the marks at these places to the paper. Solid ink goes back whole and with its rim, since each cut through it
 * would show. Gives the cells that held any ink.
 */
export async function giveBack(
  places: readonly number[],
  { raster, print, mask: { bits, counts, tones } }: Page,
): Promise<number[]> {
  const { columns } = raster;
  // One more than the steps that the flood may still take from a cell.
  const strengths = newMap(raster);
  const emptied: number[] = [];
  const depthOf = (cell: number): number => Math.abs(print.grounds[cell] - tones[cell]);
  await forEachOf(places, raster, (cell) => void (strengths[cell] = 1 + MARK_CELLS));
  for (let front = places; front.length > 0;) {
    const next: number[] = [];
    await forEachOf(front, raster, (cell) => {
      const column = cell % columns;
      const isSolid = counts[cell] >= MIN_SOLID_PIXELS;
      const strength = Math.max(strengths[cell] - 1, isSolid ? MARK_CELLS : 0);
      const maxDepth = isSolid ? Infinity : depthOf(cell) * OTHER_MARK_DEPTH;
      const spread = (other: number): void => {
        const isSameMark = counts[other] > 0 && depthOf(other) <= maxDepth;
        const isReached = (strength > 0 && isSameMark) || counts[other] >= MIN_SOLID_PIXELS;
        if (strengths[other] !== 0 || !isReached) return;
        strengths[other] = Math.max(1, strength);
        next.push(other);
      };
      if (counts[cell] > 0) emptied.push(cell);
      print.cells[cell] = counts[cell] = 0;
      for (let y = 0, at = 8 * (cell - column) + column; y < 8; y++, at += columns) bits[at] = 0xff;
      if (column > 0) spread(cell - 1);
      if (column < columns - 1) spread(cell + 1);
      spread(cell - columns);
      spread(cell + columns);
    });
    front = next;
  }
  return emptied;
}
