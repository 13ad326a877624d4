import type { Job } from "../../job";
import type { Bitmap } from "../bitmap";
import { PROGRESS } from "../progress";
import { Histogram } from "./histogram";
import { choosePalette } from "./palette";
import { ditheringMapper, exactMapper, type RowMapper } from "./remap";

const MAX_COLOURS = 256;

export interface IndexedPicture {
  readonly width: number;
  readonly height: number;
  /** Pixels by rising alpha, so the transparent one is first and the opaque ones are last. */
  readonly palette: readonly number[];
  readonly nextRow: RowMapper;
}

/** A picture of up to 256 colours keeps them all, so a result is not worn down by compressing it again. */
export async function quantise(bitmap: Bitmap, tolerance: number, job: Job): Promise<IndexedPicture> {
  const { width, height, pixels } = bitmap;
  const histogram = new Histogram();
  for (let y = 0; y < height; y++) {
    histogram.addRow(pixels, y * width, (y + 1) * width);
    job.progress = PROGRESS.decoded + ((PROGRESS.counted - PROGRESS.decoded) * y) / height;
    if (job.isDue()) await job.checkpoint();
  }
  const tallies = histogram.tallies();
  const colours = new Set(tallies.map(({ pixel }) => pixel));
  if (colours.size <= MAX_COLOURS) {
    const palette = inOrder([...colours]);
    return { width, height, palette, nextRow: exactMapper(bitmap, palette) };
  }
  const clear = colours.has(0) ? [0] : [];
  const visible = tallies.filter(({ pixel }) => pixel !== 0);
  const chosen = await choosePalette(visible, MAX_COLOURS - clear.length, tolerance, job);
  const palette = inOrder([...new Set([...clear, ...chosen])]);
  return { width, height, palette, nextRow: ditheringMapper(bitmap, palette) };
}

function inOrder(palette: number[]): number[] {
  return palette.sort((first, second) => (first >>> 0) - (second >>> 0));
}
