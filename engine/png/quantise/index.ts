import type { Job } from "../../job";
import type { Bitmap } from "../bitmap";
import { gradientShare } from "./gradients";
import { Histogram } from "./histogram";
import { choosePalette } from "./palette";
import { type RowMapper, rowMapper } from "./remap";

export const MAX_COLOURS = 256;
/**
 * Fewer colours make a drawn gradient or shadow larger, since it must then be dithered, and its faint end still bands.
 * So such a picture gets a close palette whatever the tolerance, and no dithering where the palette comes close enough.
 */
const MIN_GRADIENT_SHARE = 0.6;
const GRADIENT_TOLERANCE = 0.5;
const MAX_UNDITHERED_ERROR = 1.1;

export interface Fidelity {
  /** A picture with no more colours than this keeps them all. */
  readonly exactColours: number;
  /** The root mean square error, in levels of 255, at which the palette stops growing. */
  readonly tolerance: number;
}

export interface IndexedPicture {
  readonly width: number;
  readonly height: number;
  /** Pixels by rising alpha, so the transparent one is first and the opaque ones are last. */
  readonly palette: readonly number[];
  readonly nextRow: RowMapper;
}

export async function quantise(
  bitmap: Bitmap,
  fidelity: Fidelity,
  job: Job,
  onProgress?: (fraction: number) => void,
): Promise<IndexedPicture> {
  const { width, height, pixels } = bitmap;
  const histogram = new Histogram();
  for (let y = 0; y < height; y++) {
    histogram.addRow(pixels.subarray(y * width, (y + 1) * width));
    onProgress?.(y / height);
    if (job.isDue()) await job.checkpoint();
  }
  const tallies = histogram.tallies();
  let colours = new Set(tallies.map(({ pixel }) => pixel));
  let dithers = false;
  if (colours.size > fidelity.exactColours) {
    const clear = colours.has(0) ? [0] : [];
    const visible = tallies.filter(({ pixel }) => pixel !== 0);
    await job.checkpoint();
    const hasGradients = gradientShare(bitmap) >= MIN_GRADIENT_SHARE;
    await job.checkpoint();
    const tolerance = hasGradients ? GRADIENT_TOLERANCE : fidelity.tolerance;
    const chosen = await choosePalette(visible, MAX_COLOURS - clear.length, tolerance, job);
    colours = new Set([...clear, ...chosen.colours]);
    dithers = !hasGradients || chosen.error > MAX_UNDITHERED_ERROR;
  }
  const palette = [...colours].sort((first, second) => (first >>> 0) - (second >>> 0));
  return { width, height, palette, nextRow: rowMapper(bitmap, palette, dithers) };
}
