import type { PixelSize } from "../../../codec/size";
import { forEachRow } from "./grid";
import { dilate, erode } from "./morphology";
import { measureCell, newRaster, placesOf, type Raster } from "./raster";

/** A range this small across nine cells holds no stroke. */
const MAX_BLANK_RANGE = 8;

/** Bilinear. In a coarse scan, the grey along a stroke tells where its edge lies, to a fraction of a pixel. */
export async function enlarge(small: Raster, { width, height }: PixelSize): Promise<Raster> {
  const large = newRaster({ width, height }, small.job);
  const [dark, light] = [await erode(small, small.lows), await dilate(small, small.highs)];
  const xs = placesOf(8 * large.columns, width, small.width);
  const ys = placesOf(8 * large.rows, height, small.height);
  await forEachRow(large, (start, _end, row) => {
    for (let column = 0; column < large.columns; column++) {
      const under = (ys[8 * row + 4] >> 11) * small.columns + (xs[8 * column + 4] >> 11);
      if (light[under] - dark[under] > MAX_BLANK_RANGE) {
        interpolateCell(small, large, xs, ys, row, column);
        measureCell(large, row, column);
        continue;
      }
      const tone = (large.lows[start + column] = large.highs[start + column] = small.highs[under]);
      for (let y = 0, at = 64 * start + 8 * column; y < 8; y++, at += 8 * large.columns) {
        large.pixels.fill(tone, at, at + 8);
      }
    }
  });
  return large;
}

function interpolateCell(
  small: Raster,
  large: Raster,
  xs: Int32Array,
  ys: Int32Array,
  row: number,
  column: number,
): void {
  const [from, to] = [small.pixels, large.pixels];
  const stride = 8 * small.columns;
  for (let y = 8 * row, bottom = y + 8; y < bottom; y++) {
    const line = (ys[y] >> 8) * stride;
    const down = ys[y] & 255;
    for (let x = 8 * column, end = x + 8, out = y * 8 * large.columns + x; x < end; x++) {
      const at = line + (xs[x] >> 8);
      const across = xs[x] & 255;
      const upper = from[at] * (256 - across) + from[at + 1] * across;
      const lower = from[at + stride] * (256 - across) + from[at + stride + 1] * across;
      to[out++] = (upper * (256 - down) + lower * down + 0x8000) >> 16;
    }
  }
}
