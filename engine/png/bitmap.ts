import type { Job } from "../job";
import { isSideways } from "../metadata/drawing";
import type { Png } from "./chunks";
import { readPixelRows } from "./decode";
import { PROGRESS } from "./progress";

/** An upright picture, one RGBA word a pixel. */
export interface Bitmap {
  readonly width: number;
  readonly height: number;
  readonly pixels: Int32Array;
}

/** Decodes once for both of the quantiser's passes. The largest profile's 4096 × 4096 pixels take 67 MB. */
export async function readBitmap(png: Png, orientation: number, job: Job): Promise<Bitmap> {
  const stored = png.header;
  const [width, height] = isSideways(orientation)
    ? [stored.height, stored.width]
    : [stored.width, stored.height];
  const pixels = new Int32Array(width * height);
  // How far one step right, and one step down, in the stored picture moves in the upright one.
  const right = [1, -1, -1, 1, width, width, -width, -width][orientation - 1];
  const down = [width, width, -width, -width, 1, -1, -1, 1][orientation - 1];
  const origin = Math.max(0, -right * (stored.width - 1)) + Math.max(0, -down * (stored.height - 1));
  let pixelCount = 0;
  await readPixelRows(png, job, (row, y, { left, stepX }) => {
    place(row, pixels, origin + y * down + left * right, stepX * right);
    pixelCount += row.length;
    job.progress = (PROGRESS.decoded * pixelCount) / pixels.length;
  });
  return { width, height, pixels };
}

function place(row: Int32Array, pixels: Int32Array, start: number, step: number): void {
  if (step === 1) pixels.set(row, start);
  else for (let x = 0, at = start, width = row.length; x < width; x++, at += step) pixels[at] = row[x];
}
