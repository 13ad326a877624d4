import { forEachArea, forEachOf, forEachRow, highestAround, newMap, sampledQuantile } from "./grid";
import type { Raster } from "./raster";
import type { Shade } from "./shade";

/** The darkest and lightest pixel within one cell of each, and 1 where a picture is. */
export type Surroundings = Record<"dark" | "light" | "pictures", Uint8Array>;

/** A band is at most this share as light as the paper around it. */
const MAX_BAND_SHARE = 0.66;
/** A smaller area is a stroke, and is found as one. */
const MIN_FILL_CELLS = 12;
/** Of 255: how far a band's cells may stray from its tone, and the least difference that is a mark on it. */
const MAX_STRAY = 20;
const MIN_MARK = 44;
const MAX_UNEVEN_SHARE = 0.15;
/** An area with this much picture in it is one picture. */
const MIN_PICTURE_SHARE = 0.2;
/** Light print on a band reaches at least this far from its tone to the paper's. */
const MIN_LIGHT_PRINT = 0.6;

/**
 * Sets `levels` over each area that has no bare paper in it. An evenly dark one (a title band, a bar, a very bold
 * letter) gets the paper's, so that it counts as ink and white print on it as sharp holes. Any other gets its own, so
 * that it stays in the paper and only darker print on it is ink. Gives a map that is not 0 over those others.
 */
export async function levelFills(
  raster: Raster,
  around: Surroundings,
  shade: Shade,
  levels: Uint8Array,
): Promise<Uint8Array> {
  const { columns, highs } = raster;
  const grounds = newMap(raster);
  await forEachArea(raster, shade.cells, async (cells) => {
    if (cells.length < MIN_FILL_CELLS) return;
    const isPicture =
      sampledQuantile(cells.length, 1 - MIN_PICTURE_SHARE, (at) => around.pictures[cells[at]]) > 0;
    // Nothing is darker than this, so no part of a picture becomes print.
    if (isPicture) return forEachOf(cells, raster, (cell) => void (grounds[cell] = 1));
    if (!(await isBand(cells, raster, around, shade))) {
      return forEachOf(cells, raster, (cell) => void (grounds[cell] = highs[cell] | 1));
    }
    // Its rim and its letters lie within two cells of a shaded one.
    await forEachOf(cells, raster, (cell) => {
      const paper = shade.paperAt(cell);
      for (let row = cell - 2 * columns; row <= cell + 2 * columns; row += columns) {
        if (row >= 2) levels.fill(paper, row - 2, row + 3);
      }
    });
  });
  const groundsAround = await highestAround(raster, grounds);
  await forEachRow(raster, (start, end) => {
    for (let cell = start; cell < end; cell++) {
      const ground = groundsAround[cell];
      if (ground > 0 && ground < levels[cell]) levels[cell] = ground;
    }
  });
  return groundsAround;
}

async function isBand(
  cells: Int32Array,
  raster: Raster,
  { dark, light, pictures }: Surroundings,
  shade: Shade,
): Promise<boolean> {
  const { lows, highs } = raster;
  const tone = sampledQuantile(cells.length, 0.5, (at) => lows[cells[at]]);
  if (tone > shade.paperAt(cells[0]) * MAX_BAND_SHARE) return false;
  let [uneven, marks] = [0, 0];
  await forEachOf(cells, raster, (cell) => {
    if (Math.abs(lows[cell] - tone) > MAX_STRAY || pictures[cell]) uneven++;
    const isLightened = highs[cell] - lows[cell] >= MIN_MARK;
    const isDimMark = isLightened && light[cell] < tone + (shade.paperAt(cell) - tone) * MIN_LIGHT_PRINT;
    if (isDimMark || dark[cell] <= tone - MIN_MARK) marks++;
  });
  return marks === 0 && uneven <= cells.length * MAX_UNEVEN_SHARE;
}
