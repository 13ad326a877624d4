import { forEachOf, forEachRow, newMap } from "./grid";
import { dilate, forEachArea } from "./morphology";
import type { Raster } from "./raster";

/** A band's cells are at most this share as light as the paper around them. */
const MAX_BAND_SHARE = 0.6;
/** In cells. A shorter island is the inside of a bold letter, and a thicker one a sheet of paper on a table. */
const MIN_WORD_LENGTH = 6;
const MAX_LINE_HEIGHT = 12;

/** Marks light print on a dark band: islands of light cells in the shape of a word or a line, and their rim. */
export async function findLightPrint(raster: Raster, paper: Uint8Array): Promise<Uint8Array> {
  const { columns, highs } = raster;
  const [isLight, islands] = [newMap(raster), newMap(raster)];
  await forEachRow(raster, (start, end) => {
    for (let cell = start; cell < end; cell++)
      if (highs[cell] > paper[cell] * MAX_BAND_SHARE) isLight[cell] = 1;
  });
  if (!isLight.includes(0)) return islands;
  await forEachArea(raster, isLight, async (cells) => {
    if (cells.length < MIN_WORD_LENGTH || cells.length > MAX_LINE_HEIGHT * columns) return;
    const spanOf = (places: Int32Array): number => 1 + places.sort()[places.length - 1] - places[0];
    const sides = [cells.map((cell) => cell % columns), cells.map((cell) => cell / columns)].map(spanOf);
    if (Math.max(...sides) < MIN_WORD_LENGTH || Math.min(...sides) > MAX_LINE_HEIGHT) return;
    await forEachOf(cells, raster, (cell) => void (islands[cell] = 1));
  });
  return islands.includes(1) ? dilate(raster, islands) : islands;
}
