import { forEachRow, type Grid, highestAround, newMap } from "./grid";
import type { Raster } from "./raster";

/** The page's own paper is looked for in tiles of this many cells a side, two tiles around. */
const TILE = 16;
/** A cell holds no bare paper if its lightest pixel is below this share of the paper's level. */
const MAX_SHADED_SHARE = 0.82;

export interface Shade {
  /** 1 for a cell with no bare paper in it. */
  readonly cells: Uint8Array;
  paperAt(cell: number): number;
}

export async function findShade(raster: Raster, levels: Uint8Array): Promise<Shade> {
  const paperAt = await paperAround(raster, levels);
  const { highs } = raster;
  const cells = newMap(raster);
  await forEachRow(raster, (start, end) => {
    for (let tile = start; tile < end; tile += TILE) {
      const limit = paperAt(tile) * MAX_SHADED_SHARE;
      for (let cell = tile, last = Math.min(end, tile + TILE); cell < last; cell++) {
        if (highs[cell] < limit) cells[cell] = 1;
      }
    }
  });
  return { cells, paperAt };
}

/** Follows the light across a photographed page. */
async function paperAround(grid: Grid, levels: Uint8Array): Promise<(cell: number) => number> {
  const { columns, rows, job } = grid;
  const tiles = { columns: Math.ceil(columns / TILE), rows: Math.ceil(rows / TILE), job };
  const tileOf = (cell: number): number =>
    Math.floor(cell / columns / TILE) * tiles.columns + Math.floor((cell % columns) / TILE);
  const lightest = newMap(tiles);
  await forEachRow(grid, (start, end) => {
    for (let cell = start; cell < end; cell += TILE / 4) {
      const tile = tileOf(cell);
      if (levels[cell] > lightest[tile]) lightest[tile] = levels[cell];
    }
  });
  const around = await highestAround(tiles, await highestAround(tiles, lightest));
  return (cell) => around[tileOf(cell)];
}
