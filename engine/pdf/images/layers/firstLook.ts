import type { Plane } from "../../../jpeg/coefficients/plane";
import { forEachRow } from "./grid";
import { MIN_PAPER_TONE } from "./lighting";
import { meanOf, type Raster } from "./raster";

/** A block has detail if its darkest pixel is this far below its lightest, as a share. */
const MIN_CONTRAST = 0.25;
/** Where such blocks' means lie between their darkest and lightest pixels. A photo's lie about halfway. */
const MIN_MEAN_PLACE = 0.54;

/** A quick look at the plain picture, which spares most photos the search for print: thin dark marks on light. */
export async function mayHoldPrint(plain: Plane, raster: Raster): Promise<boolean> {
  const { lows, highs } = raster;
  let [ranges, places] = [0, 0];
  await forEachRow(raster, (start, end, row) => {
    for (let cell = start; cell < end; cell++) {
      const range = highs[cell] - lows[cell];
      if (highs[cell] < MIN_PAPER_TONE || range < highs[cell] * MIN_CONTRAST) continue;
      ranges += range;
      places += meanOf(plain, row, cell - start) - lows[cell];
    }
  });
  return places > ranges * MIN_MEAN_PLACE;
}
