import { forEachRow, type Grid, newMap } from "./grid";
import { dilate } from "./morphology";

/** The paper is looked for in tiles of this many cells a side, two tiles around. */
const TILE = 16;
/** What is below this share of the paper's tone is no bare paper. */
export const MAX_SHADED_SHARE = 0.82;
/** On darker paper, grain would pass for print. */
export const MIN_PAPER_TONE = 72;

/** The tone of bare paper near each cell, which follows the light across a photographed page. */
export async function paperTones(grid: Grid, grounds: Uint8Array): Promise<Uint8Array> {
  const { columns, rows, job } = grid;
  const tiles = { columns: Math.ceil(columns / TILE), rows: Math.ceil(rows / TILE), job };
  const tileOf = (row: number, column: number): number =>
    Math.floor(row / TILE) * tiles.columns + Math.floor(column / TILE);
  const lightest = newMap(tiles);
  await forEachRow(grid, (start, _end, row) => {
    for (let column = 0; column < columns; column += TILE / 4) {
      const tile = tileOf(row, column);
      lightest[tile] = Math.max(lightest[tile], grounds[start + column]);
    }
  });
  const around = await dilate(tiles, await dilate(tiles, lightest));
  const tones = newMap(grid);
  await forEachRow(grid, (start, end, row) => {
    for (let cell = start; cell < end; cell += TILE) {
      tones.fill(around[tileOf(row, cell - start)], cell, Math.min(end, cell + TILE));
    }
  });
  return tones;
}
