import type { Job } from "../../job";
import type { Bitmap } from "../bitmap";
import { Histogram } from "./histogram";
import { choosePalette } from "./palette";
import { type RowMapper, rowMapper } from "./remap";

export const MAX_COLOURS = 256;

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
    histogram.addRow(pixels, y * width, (y + 1) * width);
    onProgress?.(y / height);
    if (job.isDue()) await job.checkpoint();
  }
  const tallies = histogram.tallies();
  let colours = new Set(tallies.map(({ pixel }) => pixel));
  if (colours.size > fidelity.exactColours) {
    const clear = colours.has(0) ? [0] : [];
    const visible = tallies.filter(({ pixel }) => pixel !== 0);
    await job.checkpoint();
    const chosen = await choosePalette(visible, MAX_COLOURS - clear.length, fidelity.tolerance, job);
    colours = new Set([...clear, ...chosen]);
  }
  const palette = [...colours].sort((first, second) => (first >>> 0) - (second >>> 0));
  return { width, height, palette, nextRow: rowMapper(bitmap, palette) };
}
