import type { Job } from "../../../job";
import type { Plane } from "../../../jpeg/coefficients/plane";
import { doubt } from "../../doubt";
import { SIZE_TOLERANCE_PX } from "../recode/toJpeg";
import { enlarge } from "./enlarge";
import { giveBack } from "./giveBack";
import { cellsOf, forEachInnerRow, forEachOf } from "./grid";
import { Guard } from "./guard";
import { inkColourOf } from "./inkColour";
import { maskOf, MIN_SOLID_PIXELS } from "./mask";
import type { Page, PlainJpeg } from "./page";
import { Paper } from "./paper";
import { findPrint } from "./print";
import type { PrintSizing } from "./printSizing";
import { rastersOf } from "./raster";

export interface Layers {
  readonly paper: readonly Plane[];
  readonly ink: readonly Plane[];
  /** Rows of whole bytes, in which 0 is ink. */
  readonly mask: { readonly width: number; readonly height: number; readonly bits: Uint8Array };
}

/** For luma and chroma: a block of the scan that strays from its mean by no more than this is only grain. */
const MAX_GRAIN = [6, 3, 3];
/** Giving one place back can make the next one lose, as along a photo's frame. */
const MAX_ROUNDS = 24;

/**
 * Parts a page into print and paper (mixed raster content), from a fine picture of it and the plain JPEG that would
 * otherwise be sent. Wherever the guard finds the layers worse than that JPEG, the print goes back to the paper.
 * Refuses a page that keeps too little of its print.
 */
export async function separate(
  fine: readonly Plane[],
  plain: PlainJpeg,
  size: PrintSizing,
  job: Job,
  onProgress: (fraction: number) => void,
): Promise<Layers> {
  const [scan, ...chroma] = await rastersOf(fine, job, MAX_GRAIN);
  const raster = size.width > scan.width + SIZE_TOLERANCE_PX ? await enlarge(scan, size) : scan;
  onProgress(0.3);
  const print = await findPrint(raster);
  const mask = await maskOf(raster, print);
  const page = { raster, chroma, print, mask };
  let changed = await cellsOf(raster, mask.counts);
  const weightOf = await weigherOf(page, plain.margin);
  const lifted = await weightOf(changed);
  if (lifted === 0) throw doubt("no print");
  onProgress(0.5);

  const ink = await inkColourOf(page, changed, size.dpi);
  const guard = new Guard([raster, ...chroma], plain.drawn, await rastersOf(ink, job), mask.bits, size.dpi);
  const paper = new Paper(page, plain);
  let kept = lifted;
  for (let round = 0; round < MAX_ROUNDS && kept >= lifted * size.minKeptShare; round++) {
    const losses = await guard.findLosses(paper.drawn, await paper.update(changed));
    if (losses.length === 0) {
      return {
        paper: paper.planes,
        ink,
        mask: { width: raster.width, height: raster.height, bits: mask.bits },
      };
    }
    onProgress(0.8);
    // Mostly the mark itself is at fault. A place that loses after that becomes the plain JPEG outright.
    const emptied = await giveBack(round === 0 ? losses : await paper.cellsBearingOn(losses), page);
    await paper.restoreTint(losses);
    kept -= await weightOf(emptied);
    changed = emptied.concat(losses);
  }
  throw doubt("too many places that are worse in layers");
}

/** Strong print counts for more than the faint specks of a table's grain. Solid ink, which any JPEG shows, counts for nothing. */
async function weigherOf(
  { raster, print, mask }: Page,
  margin: number,
): Promise<(cells: readonly number[]) => Promise<number>> {
  const weights = new Uint16Array(mask.counts.length);
  const { counts } = mask;
  await forEachInnerRow(raster, margin, (start, end) => {
    for (let cell = start; cell < end; cell++) {
      if (counts[cell] > 0 && counts[cell] < MIN_SOLID_PIXELS)
        weights[cell] = (print.grounds[cell] - print.peaks[cell]) ** 2;
    }
  });
  return async (cells) => {
    let sum = 0;
    await forEachOf(cells, raster, (cell) => void (sum += weights[cell]));
    return sum;
  };
}
