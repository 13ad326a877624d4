import type { PixelSize } from "../../../codec/size";
import type { Job } from "../../../job";
import { inverseDct, inverseFactors, NATURAL_ORDER } from "../../../jpeg/coefficients/dct";
import { blocksIn, COEFFICIENT_VALUES, type Plane } from "../../../jpeg/coefficients/plane";
import { forEachRow, type Grid, newMap } from "./grid";

/** One channel as pixels, in whole cells. */
export interface Raster extends Grid, PixelSize {
  /** Eight for each column of cells, to a row. */
  readonly pixels: Uint8ClampedArray;
  /** Each cell's darkest and lightest pixel. */
  readonly lows: Uint8Array;
  readonly highs: Uint8Array;
}

export function newRaster({ width, height }: PixelSize, job: Job): Raster {
  const grid = { columns: blocksIn(width), rows: blocksIn(height), job };
  const pixels = new Uint8ClampedArray(64 * grid.columns * grid.rows);
  return { ...grid, width, height, pixels, lows: newMap(grid), highs: newMap(grid) };
}

export function copyOf(raster: Raster): Raster {
  return { ...raster, pixels: raster.pixels.slice(), lows: raster.lows.slice(), highs: raster.highs.slice() };
}

/** Decodes each channel. A block that strays from its mean by no more than `maxGrain`, as a root mean square, is left flat. */
export async function rastersOf(
  planes: readonly Plane[],
  job: Job,
  maxGrain: readonly number[] = [],
): Promise<Raster[]> {
  const rasters = planes.map((plane) => newRaster(plane, job));
  for (const [at, raster] of rasters.entries()) {
    const drawRow = rowDrawerOf(planes[at], raster, maxGrain[at]);
    await forEachRow(raster, (_start, _end, row) => drawRow(row));
  }
  return rasters;
}

/** Gives what decodes one row of blocks. Most of a page is blank, and is filled in instead of being transformed. */
export function rowDrawerOf(plane: Plane, raster: Raster, maxGrain = 0): (row: number) => void {
  const { columns, pixels, lows, highs } = raster;
  const { dc, dcStride, steps } = plane;
  const factors = inverseFactors(steps);
  const maxEnergy = 64 * maxGrain ** 2;
  const words = new Int32Array(pixels.buffer);
  const block = new Int32Array(64);
  return (row) => {
    const top = 16 * columns * row;
    for (let column = 0, at = top, cell = row * columns; column < columns; column++, cell++, at += 2) {
      const mean = (lows[cell] = highs[cell] = meanOf(plane, row, column));
      words[at] = words[at + 1] = mean | (mean << 8) | (mean << 16) | (mean << 24);
    }
    for (let y = 1; y < 8; y++) words.copyWithin(top + 2 * columns * y, top, top + 2 * columns);

    const coefficients = plane.rows[row];
    const order = NATURAL_ORDER;
    const values = COEFFICIENT_VALUES;
    for (let at = 0, end = coefficients.length; at < end;) {
      const column = coefficients[at] >> 20;
      let energy = 0;
      const first = at;
      for (let coefficient; at < end && (coefficient = coefficients[at]) >> 20 === column; at++) {
        if (energy > maxEnergy) continue;
        const amount = values[coefficient & 0x3fff] * steps[(coefficient >> 14) & 63];
        energy += amount * amount;
      }
      if (energy <= maxEnergy) continue;
      let usedColumns = 0;
      for (let each = first; each < at; each++) {
        const coefficient = coefficients[each];
        const index = (coefficient >> 14) & 63;
        const place = order[index];
        block[place] = values[coefficient & 0x3fff] * factors[index];
        usedColumns |= 1 << (place & 7);
      }
      block[0] = dc[row * dcStride + column] * factors[0];
      inverseDct(block, usedColumns, pixels, 4 * top + 8 * column, 8 * columns);
      measureCell(raster, row, column);
      block.fill(0);
    }
  };
}

export function meanOf({ dc, dcStride, steps }: Plane, row: number, column: number): number {
  const exact = ((dc[row * dcStride + column] * steps[0] + 4) >> 3) + 128;
  return exact < 0 ? 0 : exact > 255 ? 255 : exact;
}

export function measureCell({ columns, pixels, lows, highs }: Raster, row: number, column: number): void {
  const { min, max } = Math;
  let low = 255;
  let high = 0;
  for (let at = 64 * columns * row + 8 * column, end = at + 64 * columns; at < end; at += 8 * columns) {
    const a = pixels[at];
    const b = pixels[at + 1];
    const c = pixels[at + 2];
    const d = pixels[at + 3];
    const e = pixels[at + 4];
    const f = pixels[at + 5];
    const g = pixels[at + 6];
    const h = pixels[at + 7];
    low = min(low, a, b, c, d, e, f, g, h);
    high = max(high, a, b, c, d, e, f, g, h);
  }
  lows[row * columns + column] = low;
  highs[row * columns + column] = high;
}

/** For bilinear sampling: where each of `count` places along `side` lies among a raster's pixels, in 256ths. */
export function placesOf(count: number, side: number, rasterSide: number): Int32Array {
  return Int32Array.from({ length: count }, (_, at) =>
    Math.max(0, Math.min(256 * (rasterSide - 1) - 1, 256 * (((at + 0.5) * rasterSide) / side - 0.5))),
  );
}
