import { blocksIn, type Plane } from "../../../jpeg/coefficients/plane";
import { BlockWriter, HIDDEN } from "./blockWriter";
import { forEachRow } from "./grid";
import type { Mask } from "./mask";
import type { PrintAreas } from "./print";
import type { Raster } from "./raster";

const MAX_GRAIN = 4;
/** Paper beside print is spread under it only if it has this share of the print's level. */
const MIN_SPREAD_SHARE = 0.62;
const NONE = 256;

/**
 * The luma of the plain JPEG without its print. Blocks that no print touches keep their very coefficients, so a photo
 * or a pale stamp is just what it would be in the plain JPEG. The others are made anew from the pixels that show.
 */
export async function paperOf(plain: Plane, raster: Raster, print: PrintAreas, mask: Mask): Promise<Plane> {
  const clear = await clearOfPrint(raster, print, mask);
  const paper = { ...plain, dc: plain.dc.slice(), rows: [] as Int32Array[] };
  const writer = new BlockWriter(paper, MAX_GRAIN);
  const lefts = edgesOf(plain.width, raster.width);
  const tops = edgesOf(plain.height, raster.height);
  const grid = { columns: blocksIn(plain.width), rows: plain.rows.length, job: raster.job };
  await forEachRow(grid, (_start, _end, row) => {
    const coded = plain.rows[row];
    const ys = tops.subarray(8 * row, 8 * row + 9);
    for (let column = 0, at = 0; column < grid.columns; column++) {
      const first = at;
      while (coded[at] >> 20 === column && at < coded.length) at++;
      const xs = lefts.subarray(8 * column, 8 * column + 9);
      const isTouched = hasInkNear(xs, ys, raster, mask);
      if (!isTouched) writer.keep(coded.subarray(first, at), plain.dc[row * plain.dcStride + column]);
      else {
        const darkest = average(writer.samples, xs, ys, raster, clear);
        holdLevels(writer.samples, darkest, xs, ys, raster, print);
        writer.write(row, column);
      }
    }
    paper.rows.push(writer.takeRow());
  });
  return paper;
}

/** Where each of the paper's pixels starts in the raster. Those that only pad a block are empty. */
function edgesOf(paperSide: number, rasterSide: number): Int32Array {
  return Int32Array.from({ length: 8 * blocksIn(paperSide) + 1 }, (_, at) =>
    Math.min(rasterSide, Math.round((at * rasterSide) / paperSide)),
  );
}

/** Whether ink lies in the block or just beside it, from where the codec's resampling would spread it. */
function hasInkNear(xs: Int32Array, ys: Int32Array, { columns, rows }: Raster, { counts }: Mask): boolean {
  const left = Math.max(0, (xs[0] - 4) >> 3);
  const right = Math.min(columns - 1, (xs[8] + 3) >> 3);
  for (
    let row = Math.max(0, (ys[0] - 4) >> 3), last = Math.min(rows - 1, (ys[8] + 3) >> 3);
    row <= last;
    row++
  ) {
    for (let cell = row * columns + left, end = row * columns + right; cell <= end; cell++) {
      if (counts[cell] > 0) return true;
    }
  }
  return false;
}

/** Gives each sample the mean of its clear pixels, and gives the darkest of those means. */
function average(
  samples: Int16Array,
  xs: Int32Array,
  ys: Int32Array,
  { columns, pixels }: Raster,
  clear: Uint8Array,
): number {
  const stride = 8 * columns;
  let darkest = NONE;
  for (let y = 0, to = 0; y < 8; y++) {
    const top = ys[y] * stride;
    const bottom = ys[y + 1] * stride;
    for (let x = 0; x < 8; x++) {
      const left = xs[x];
      const right = xs[x + 1];
      let sum = 0;
      let count = 0;
      for (let line = top; line < bottom; line += stride) {
        for (let at = line + left, end = line + right; at < end; at++) {
          if (((clear[at >> 3] << (at & 7)) & 0x80) === 0) continue;
          sum += pixels[at];
          count++;
        }
      }
      const mean = count > 0 ? ((sum + (count >> 1)) / count) | 0 : HIDDEN;
      samples[to++] = mean;
      if (count > 0 && mean < darkest) darkest = mean;
    }
  }
  return darkest;
}

/** Gaps in the ink show the paper under it. Where nothing clear and light is near, that takes the print's level. */
function holdLevels(
  samples: Int16Array,
  darkest: number,
  xs: Int32Array,
  ys: Int32Array,
  { columns }: Raster,
  { cells, levels }: PrintAreas,
): void {
  for (let at = samples.indexOf(HIDDEN); at >= 0; at = samples.indexOf(HIDDEN, at + 1)) {
    const cell = (ys[at >> 3] >> 3) * columns + (xs[at & 7] >> 3);
    if (cells[cell] && (darkest === NONE || darkest < levels[cell] * MIN_SPREAD_SHARE))
      samples[at] = levels[cell];
  }
}

/** A bit for each pixel that is neither ink nor within two pixels of it, where a stroke's blur lies. */
async function clearOfPrint(raster: Raster, { cells }: PrintAreas, { bits }: Mask): Promise<Uint8Array> {
  const { columns } = raster;
  const narrowed = bits.slice();
  const clear = new Uint8Array(bits.length).fill(0xff);
  const forEachByte = (work: (at: number) => void): Promise<void> =>
    forEachRow(raster, (start, end) => {
      for (let cell = start; cell < end; cell++) {
        if (!cells[cell]) continue;
        for (let at = 7 * start + cell, y = 0; y < 8; y++, at += columns) work(at);
      }
    });
  await forEachByte((at) => {
    const three = ((bits[at - 1] ?? 0xff) << 16) | (bits[at] << 8) | (bits[at + 1] ?? 0xff);
    narrowed[at] = (three & (three << 1) & (three << 2) & (three >> 1) & (three >> 2)) >> 8;
  });
  await forEachByte((at) => {
    const near = narrowed[at] & (narrowed[at - columns] ?? 0xff) & (narrowed[at + columns] ?? 0xff);
    clear[at] = near & (bits[at - 2 * columns] ?? 0xff) & (bits[at + 2 * columns] ?? 0xff);
  });
  return clear;
}
