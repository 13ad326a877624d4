import { levelFills } from "./fills";
import {
  forEachArea,
  forEachOf,
  forEachRow,
  highestAround,
  lowestAround,
  newMap,
  sampledQuantile,
} from "./grid";
import { findPictures } from "./pictures";
import type { Raster } from "./raster";
import { findShade } from "./shade";

/** Where a page has print, and between which tones. */
export interface PrintAreas {
  /** 1 for a cell that holds print or lies beside it. */
  readonly cells: Uint8Array;
  /** The tone of what the print stands on. */
  readonly levels: Uint8Array;
  /** The darkest pixel within one cell. */
  readonly dark: Uint8Array;
  readonly pictureShare: number;
}

/** In 256ths of the paper's level. Between the first two, a whole mark is judged as one, against the third. */
const MIN_PALE_CONTRAST = 40;
const MIN_SURE_CONTRAST = 115;
const MIN_MARK_CONTRAST = 76;
const MAX_GRAIN = 70;
/** On anything darker, grain would pass for print. */
const MIN_LEVEL = 72;

/** Whatever is not clearly print is left out whole, so that no mark is sharp in parts and blurred in others. */
export async function findPrint(raster: Raster): Promise<PrintAreas> {
  const dark = await lowestAround(raster, raster.lows);
  const light = await highestAround(raster, raster.highs);
  // Spread and drawn back again, which closes over strokes and leaves wider areas their own tone.
  const levels = await lowestAround(raster, light);

  const shade = await findShade(raster, levels);
  const pictures = await findPictures(raster, shade);
  const grounds = await levelFills(raster, { dark, light, pictures }, shade, levels);

  const contrastAt = (cell: number): number => (255 * (levels[cell] - dark[cell])) / levels[cell];
  // Even the blankest part of old or coarse paper has some.
  const grain = Math.min(MAX_GRAIN, sampledQuantile(levels.length, 0.08, contrastAt));
  const [cells, pale] = [newMap(raster), newMap(raster)];
  let pictureCells = 0;
  await forEachRow(raster, (start, end) => {
    for (let cell = start; cell < end; cell++) {
      if (pictures[cell]) pictureCells++;
      else if (levels[cell] - dark[cell] > 8 && levels[cell] >= MIN_LEVEL) {
        const contrast = contrastAt(cell) - grain;
        if (contrast >= MIN_SURE_CONTRAST) cells[cell] = 1;
        // On a fill, what is pale is more likely its screen than print.
        else if (contrast >= MIN_PALE_CONTRAST && !grounds[cell]) pale[cell] = 1;
      }
    }
  });
  await forEachArea(raster, pale, async (mark) => {
    if (sampledQuantile(mark.length, 0.7, (at) => contrastAt(mark[at])) - grain < MIN_MARK_CONTRAST) return;
    await forEachOf(mark, raster, (cell) => void (cells[cell] = 1));
  });
  return { cells, levels, dark, pictureShare: pictureCells / cells.length };
}
