import type { Plane } from "../../../jpeg/coefficients/plane";
import { sampledQuantile } from "./grid";

/** The means of a page's blocks lie mostly within this share of its paper's level. */
const MIN_PAGE_TONE = 0.6;
/** Bare paper differs from the blocks beside and below it by no more than this, of 255. */
const MAX_PAPER_STEP = 4;
const MIN_BARE_SHARE = 0.12;

/** A quick look at a small picture's block means, which spares most photos the search for print. */
export function looksLikePaper({ dc, dcStride, steps }: Plane): boolean {
  const count = dc.length - dcStride - 1;
  const toneAt = (block: number): number => 128 + (dc[block] * steps[0]) / 8;
  const darkestPaper = sampledQuantile(count, 0.9, toneAt) * MIN_PAGE_TONE;
  const isBare = (block: number): boolean =>
    toneAt(block) >= darkestPaper &&
    [1, dcStride].every((step) => Math.abs(toneAt(block + step) - toneAt(block)) <= MAX_PAPER_STEP);
  const bareAtLeast = sampledQuantile(count, 1 - MIN_BARE_SHARE, (block) => Number(isBare(block)));
  return bareAtLeast === 1 && sampledQuantile(count, 0.4, toneAt) >= darkestPaper;
}
