import type { Plane } from "../../../jpeg/coefficients/plane";
import { forEachInnerRow } from "./grid";
import { MIN_PAPER_TONE } from "./lighting";
import { meanOf, type Raster } from "./raster";

/** A block has detail if its darkest pixel is this far below its lightest, as a share. */
const MIN_CONTRAST = 0.25;
/** Where such blocks' means lie between their darkest and lightest pixels. A photo's lie about halfway. */
const MIN_MEAN_PLACE = 0.54;
/** A cloth can outweigh the sheet that lies on it, so after the whole picture its middle is asked. */
const MARGINS = [0, 1 / 3];

/**
 * A quick look at the plain picture, which spares most photos the search for print: thin dark marks on light. Gives the
 * share on each side that may be no part of the sheet, or null for a picture without print.
 */
export async function marginAroundPrint(plain: Plane, raster: Raster): Promise<number | null> {
  for (const margin of MARGINS) if (await hasThinMarks(plain, raster, margin)) return margin;
  return null;
}

async function hasThinMarks(plain: Plane, raster: Raster, margin: number): Promise<boolean> {
  const { lows, highs, columns } = raster;
  let [ranges, places] = [0, 0];
  await forEachInnerRow(raster, margin, (start, end, row) => {
    for (let cell = start; cell < end; cell++) {
      const range = highs[cell] - lows[cell];
      if (highs[cell] < MIN_PAPER_TONE || range < highs[cell] * MIN_CONTRAST) continue;
      ranges += range;
      places += meanOf(plain, row, cell - row * columns) - lows[cell];
    }
  });
  return places > ranges * MIN_MEAN_PLACE;
}
