import type { Job } from "../../../job";
import { inverseDct, inverseFactors, NATURAL_ORDER } from "../../../jpeg/coefficients/dct";
import { blocksIn, type Plane } from "../../../jpeg/coefficients/plane";
import { valueOf } from "./coefficient";
import { forEachRow, type Grid, newMap } from "./grid";

/** One channel as pixels, in whole cells. */
export interface Raster extends Grid {
  readonly width: number;
  readonly height: number;
  /** Eight for each column of cells, to a row. */
  readonly pixels: Uint8ClampedArray;
  /** Each cell's darkest and lightest pixel. */
  readonly lows: Uint8Array;
  readonly highs: Uint8Array;
}

/** A block whose pixels stray no further than this, by their root mean square, is only grain. */
const MAX_LUMA_GRAIN = 6;
const MAX_CHROMA_GRAIN = 3;

/** By a packed coefficient's extra bits and size. Made at first use, since it takes a few milliseconds. */
let coefficientValues: Int16Array | undefined;

export function newRaster(width: number, height: number, job: Job): Raster {
  const grid = { columns: blocksIn(width), rows: blocksIn(height), job };
  const pixels = new Uint8ClampedArray(64 * grid.columns * grid.rows);
  return { ...grid, width, height, pixels, lows: newMap(grid), highs: newMap(grid) };
}

/** Most of a page is blank, and a blank block is filled with its mean instead of being transformed. */
export async function rasterOf(plane: Plane, job: Job, { isChroma = false } = {}): Promise<Raster> {
  const raster = newRaster(plane.width, plane.height, job);
  const factors = inverseFactors(plane.steps);
  await forEachRow(raster, (_start, _end, row) => {
    fillWithMeans(raster, plane, row);
    transformRow(raster, plane, factors, row, isChroma);
  });
  return raster;
}

function fillWithMeans({ columns, pixels, lows, highs }: Raster, plane: Plane, row: number): void {
  const { dc } = plane;
  const [step] = plane.steps;
  const words = new Int32Array(pixels.buffer, 64 * columns * row, 16 * columns);
  for (let column = 0, at = row * plane.dcStride, cell = row * columns; column < columns; column++, cell++) {
    const exact = ((dc[at++] * step + 4) >> 3) + 128;
    const mean = exact < 0 ? 0 : exact > 255 ? 255 : exact;
    lows[cell] = highs[cell] = mean;
    words[2 * column] = words[2 * column + 1] = mean | (mean << 8) | (mean << 16) | (mean << 24);
  }
  for (let y = 1; y < 8; y++) words.copyWithin(2 * columns * y, 0, 2 * columns);
}

function transformRow(
  raster: Raster,
  plane: Plane,
  factors: Int32Array,
  row: number,
  isChroma: boolean,
): void {
  const { columns, pixels } = raster;
  const { dc, dcStride, steps } = plane;
  const coefficients = plane.rows[row];
  const maxEnergy = 64 * (isChroma ? MAX_CHROMA_GRAIN : MAX_LUMA_GRAIN) ** 2;
  const [order, block] = [NATURAL_ORDER, new Int32Array(64)];
  const values = (coefficientValues ??= Int16Array.from({ length: 1 << 14 }, (_, low) => valueOf(low)));
  for (let at = 0, end = coefficients.length; at < end;) {
    const column = coefficients[at] >> 20;
    let energy = 0;
    let usedColumns = 0;
    for (let coefficient; at < end && (coefficient = coefficients[at]) >> 20 === column; at++) {
      const index = (coefficient >> 14) & 63;
      const value = values[coefficient & 0x3fff];
      const amount = value * steps[index];
      const place = order[index];
      block[place] = value * factors[index];
      usedColumns |= 1 << (place & 7);
      energy += amount * amount;
    }
    if (energy > maxEnergy) {
      block[0] = dc[row * dcStride + column] * factors[0];
      inverseDct(block, usedColumns, pixels, 64 * columns * row + 8 * column, 8 * columns);
      measureCell(raster, row, column);
    }
    block.fill(0);
  }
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
