import { forEachRow, type Grid, newMap, sampledQuantile } from "./grid";
import { MAX_SHADED_SHARE } from "./lighting";
import { dilate, erode } from "./morphology";
import type { Raster } from "./raster";

/** Of 255, between neighbouring cells. Ringing beside strong print adds a sixteenth of the cell's range. */
const MIN_SLOPE = 5;
/** On rough paper a slope must be steeper, up to this. */
const MIN_SLOPE_ON_ROUGH_PAPER = 12;
/** A picture has this many sloping cells within this reach of a cell. */
const MIN_SLOPES = 7;
const REACH = 6;

/**
 * Marks photos and shaded drawings. From one cell of print to the next, one of its two tones changes at a time: the
 * darkest at a letter, the lightest at the rim of a box. In a picture both move together, across and down, and unlike
 * under a shadow they do so unevenly.
 */
export async function findPictures(raster: Raster, paper: Uint8Array): Promise<Uint8Array> {
  const { columns, lows, highs } = raster;
  const slopes = newMap(raster);
  const roughness = sampledQuantile(highs.length - 1, 0.5, (cell) => Math.abs(highs[cell + 1] - highs[cell]));
  const minSlope = Math.min(MIN_SLOPE_ON_ROUGH_PAPER, MIN_SLOPE + 2 * roughness);
  const movesTowards = (cell: number, other: number, least: number): boolean => {
    const rise = highs[other] - highs[cell];
    const lowRise = lows[other] - lows[cell];
    return rise > 0 ? rise >= least && lowRise >= least : rise <= -least && lowRise <= -least;
  };
  const slopesAlong = (cell: number, step: number, least: number): boolean =>
    Math.abs(2 * highs[cell] - highs[cell - step] - highs[cell + step]) >= least &&
    (movesTowards(cell, cell - step, least) || movesTowards(cell, cell + step, least));
  await forEachRow(raster, (start, end) => {
    for (let cell = start + 1; cell < end - 1; cell++) {
      const high = highs[cell];
      const bend = 2 * high - highs[cell - 1] - highs[cell + 1];
      if (bend < minSlope && bend > -minSlope) continue;
      const least = minSlope + ((high - lows[cell]) >> 4);
      if (slopesAlong(cell, 1, least) && slopesAlong(cell, columns, least)) slopes[cell] = 1;
    }
  });
  if (!slopes.includes(1)) return slopes;
  const crowds = await crowded(raster, slopes);
  // A picture ends where bare paper begins, which spares its caption.
  await forEachRow(raster, (start, end) => {
    for (let cell = start; cell < end; cell++)
      if (highs[cell] >= paper[cell] * MAX_SHADED_SHARE) crowds[cell] = 0;
  });
  return crowds.includes(1) ? closeGaps(raster, crowds) : crowds;
}

/** An opening drops what is as narrow as a stamp's stroke, and a closing takes in the rest's highlights and rim. */
async function closeGaps(grid: Grid, map: Uint8Array): Promise<Uint8Array> {
  let closed = await erode(grid, map);
  if (!closed.includes(1)) return closed;
  for (let step = 0; step < 9; step++) closed = await (step < 6 ? dilate : erode)(grid, closed);
  return closed;
}

async function crowded(grid: Grid, slopes: Uint8Array): Promise<Uint8Array> {
  const { columns, rows } = grid;
  const counts = newMap(grid);
  const result = newMap(grid);
  await forEachRow(grid, (start, end, row) => {
    const line = slopes.subarray(start, end);
    for (let column = line.indexOf(1); column >= 0; column = line.indexOf(1, column + 1)) {
      const [left, right] = [Math.max(0, column - REACH), Math.min(columns - 1, column + REACH)];
      for (let y = Math.max(0, row - REACH), bottom = Math.min(rows - 1, row + REACH); y <= bottom; y++) {
        for (let cell = y * columns + left, last = y * columns + right; cell <= last; cell++) {
          if (++counts[cell] === MIN_SLOPES) result[cell] = 1;
        }
      }
    }
  });
  return result;
}
