import { forEachOf, forEachRow, newMap, sampledQuantile } from "./grid";
import { MAX_SHADED_SHARE, MIN_PAPER_TONE, paperTones } from "./lighting";
import { findLightPrint } from "./lightPrint";
import { dilate, erode, forEachArea } from "./morphology";
import { findPictures } from "./pictures";
import type { Raster } from "./raster";

/** Where a page has print, and between which tones. */
export interface PrintAreas {
  /** 1 for a cell that holds print or lies beside it. */
  readonly cells: Uint8Array;
  /** The tone of what the print stands on. */
  readonly grounds: Uint8Array;
  /** The print's strongest tone within one cell. Above the ground's, it is light print on a dark band. */
  readonly peaks: Uint8Array;
}

/** In 256ths of the lighter tone. Between the first two, a whole mark is judged as one, against the third. */
const MIN_PALE_CONTRAST = 40;
const MIN_SURE_CONTRAST = 115;
const MIN_MARK_CONTRAST = 76;
const MAX_GRAIN = 70;

/** Whatever is not clearly print is left out whole, so that no mark is sharp in parts and blurred in others. */
export async function findPrint(raster: Raster): Promise<PrintAreas> {
  const peaks = await erode(raster, raster.lows);
  const lightest = await dilate(raster, raster.highs);
  // A morphological closing removes strokes and leaves wider areas their own tone.
  const closed = await erode(raster, lightest);
  // One more erosion gives such an area its rim, which would otherwise pass for a stroke.
  const grounds = await erode(raster, closed);

  const paper = await paperTones(raster, closed);
  const pictures = await findPictures(raster, paper);
  const lightPrint = await findLightPrint(raster, paper);

  const contrastAt = (cell: number): number => (255 * (grounds[cell] - peaks[cell])) / grounds[cell];
  // Even the blankest part of old or coarse paper has some.
  const grain = Math.min(MAX_GRAIN, sampledQuantile(grounds.length, 0.08, contrastAt));
  const [cells, pale] = [newMap(raster), newMap(raster)];
  await forEachRow(raster, (start, end) => {
    for (let cell = start; cell < end; cell++) {
      if (pictures[cell]) continue;
      if (lightPrint[cell]) {
        const band = peaks[cell];
        grounds[cell] = band;
        peaks[cell] = lightest[cell];
        if (255 * (lightest[cell] - band) >= MIN_SURE_CONTRAST * lightest[cell]) cells[cell] = 1;
      } else if (grounds[cell] - peaks[cell] > 8 && grounds[cell] >= MIN_PAPER_TONE) {
        const contrast = contrastAt(cell) - grain;
        if (contrast >= MIN_SURE_CONTRAST) cells[cell] = 1;
        // On a fill, what is pale is more likely its screen than print.
        else if (contrast >= MIN_PALE_CONTRAST && grounds[cell] > paper[cell] * MAX_SHADED_SHARE)
          pale[cell] = 1;
      }
    }
  });
  await forEachArea(raster, pale, async (mark) => {
    if (sampledQuantile(mark.length, 0.7, (at) => contrastAt(mark[at])) - grain < MIN_MARK_CONTRAST) return;
    await forEachOf(mark, raster, (cell) => void (cells[cell] = 1));
  });
  return { cells, grounds, peaks };
}
