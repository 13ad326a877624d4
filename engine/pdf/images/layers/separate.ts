import type { PixelSize } from "../../../codec/size";
import type { Job } from "../../../job";
import type { Plane } from "../../../jpeg/coefficients/plane";
import { doubt } from "../../doubt";
import { SIZE_TOLERANCE_PX } from "../recode/toJpeg";
import { shareUnlike } from "./compare";
import { enlarge } from "./enlarge";
import { inkOf } from "./ink";
import { maskOf } from "./mask";
import { paperOf } from "./paper";
import { findPrint } from "./print";
import { type Raster, rasterOf } from "./raster";
import { tintOf } from "./tint";

export interface Layers {
  readonly paper: readonly Plane[];
  readonly ink: readonly Plane[];
  /** Rows of whole bytes, in which 0 is ink. */
  readonly mask: { readonly width: number; readonly height: number; readonly bits: Uint8Array };
}

const MAX_PICTURE_SHARE = 0.5;
const MAX_UNLIKE_SHARE = 0.01;

/**
 * Parts a page into print and paper, from a fine picture of it and the plain JPEG that would otherwise be sent.
 * Null for one that is not clearly print. Refuses one whose layers do not add up to the page.
 */
export async function separate(
  fine: readonly Plane[],
  plain: readonly Plane[],
  size: PixelSize,
  job: Job,
  onProgress: (fraction: number) => void,
): Promise<Layers | null> {
  const scan = await rasterOf(fine[0], job);
  const raster = size.width > scan.width + SIZE_TOLERANCE_PX ? await enlarge(scan, size) : scan;
  onProgress(0.3);
  const print = await findPrint(raster);
  if (print.pictureShare > MAX_PICTURE_SHARE || !print.cells.includes(1)) return null;
  const mask = await maskOf(raster, print);
  onProgress(0.5);
  const chroma: Raster[] = [];
  for (const plane of fine.slice(1)) chroma.push(await rasterOf(plane, job, { isChroma: true }));
  const ink = await inkOf(raster, chroma, mask);
  const paper = await paperOf(plain[0], raster, print, mask);
  onProgress(0.8);
  const unlike = await shareUnlike(
    raster,
    print,
    mask,
    await rasterOf(ink[0], job),
    await rasterOf(paper, job),
  );
  // A page with no ink at all gives NaN.
  if (!(unlike <= MAX_UNLIKE_SHARE)) throw doubt("unlike the page in layers");
  const { width, height } = raster;
  const tints: Plane[] = [];
  for (const plane of plain.slice(1)) tints.push(await tintOf(plane, plain[0], paper, job));
  return { paper: [paper, ...tints], ink, mask: { width, height, bits: mask.bits } };
}
