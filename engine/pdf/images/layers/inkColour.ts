import { blocksIn, type Plane } from "../../../jpeg/coefficients/plane";
import { PRINT_DPI } from "../../../profiles";
import { BlockWriter, HIDDEN } from "./blockWriter";
import { forEachOf, forEachRow, newMap } from "./grid";
import type { Mask } from "./mask";
import { dilate } from "./morphology";
import type { Page } from "./page";
import type { Raster } from "./raster";

/** Shades of one ink need not be told apart, so its coding is coarse. */
const LUMA = { step: 40, maxGrain: 12 };
const CHROMA = { step: 20, maxGrain: 4 };

/** The ink's colour, one sample for each cell. */
export async function inkColourOf(
  { raster, chroma, mask }: Page,
  inked: readonly number[],
  dpi: number,
): Promise<Plane[]> {
  // Where a target makes the print coarser, its tone is too.
  const coarseness = (PRINT_DPI.full / dpi) ** 1.5;
  const luma = { step: 2 * Math.round((LUMA.step * coarseness) / 2), maxGrain: LUMA.maxGrain * coarseness };
  const toneAt = (cell: number): number => mask.tones[cell];
  const planes = [await channelOf(1, luma, toneAt, raster, mask, inked)];
  for (const channel of chroma) {
    const meanAt = (cell: number): number => meanUnderInk(channel, cell, raster, mask);
    planes.push(await channelOf(planes.length + 1, CHROMA, meanAt, raster, mask, inked));
  }
  return planes;
}

async function channelOf(
  id: number,
  { step, maxGrain }: typeof LUMA,
  valueAt: (cell: number) => number,
  raster: Raster,
  { counts }: Mask,
  inked: readonly number[],
): Promise<Plane> {
  const { columns, rows, job } = raster;
  const blocks = { columns: blocksIn(columns), rows: blocksIn(rows), job };
  const [values, hasInk] = [newMap(raster), newMap(blocks)];
  await forEachOf(inked, raster, (cell) => {
    values[cell] = valueAt(cell);
    hasInk[((cell / columns) >> 3) * blocks.columns + ((cell % columns) >> 3)] = 1;
  });
  const isNearInk = await dilate(blocks, hasInk);

  const steps = new Uint16Array(64).fill(step).fill(step / 2, 0, 1);
  const coding = { steps, dc: new Int16Array(blocks.columns * blocks.rows), dcStride: blocks.columns };
  const writer = new BlockWriter(coding, maxGrain);
  const { samples } = writer;
  // The picture is stretched over the mask, which ends inside its last cells.
  const cellColumns = cellsUnder(columns, raster.width);
  const cellRows = cellsUnder(rows, raster.height);
  const coded: Int32Array[] = [];
  await forEachRow(blocks, (firstBlock, _end, row) => {
    for (let column = 0; column < blocks.columns; column++) {
      if (!isNearInk[firstBlock + column]) {
        writer.skip(row, column);
        continue;
      }
      for (let y = 0, to = 0; y < 8; y++) {
        const start = cellRows[8 * row + y] * columns;
        for (let x = 8 * column, end = x + 8; x < end; x++) {
          let cell = start + cellColumns[x];
          // Viewers blend neighbouring samples, so the colour reaches one cell past the ink.
          if (!counts[cell]) {
            cell += counts[cell - 1]
              ? -1
              : counts[cell + 1]
                ? 1
                : counts[cell - columns]
                  ? -columns
                  : columns;
          }
          samples[to++] = counts[cell] ? values[cell] : HIDDEN;
        }
      }
      writer.write(row, column);
    }
    coded.push(writer.takeRow());
  });
  return { id, across: 1, down: 1, width: columns, height: rows, ...coding, rows: coded };
}

function cellsUnder(cells: number, pixels: number): Int32Array {
  return Int32Array.from({ length: 8 * blocksIn(cells) }, (_, at) =>
    Math.min(cells - 1, Math.floor(((at + 0.5) * pixels) / cells / 8)),
  );
}

function meanUnderInk(channel: Raster, cell: number, raster: Raster, { bits }: Mask): number {
  const { columns, width, height } = raster;
  const [row, column] = [Math.floor(cell / columns), cell % columns];
  const [across, down] = [channel.width / width, channel.height / height];
  const own = Math.floor(row * down) * channel.columns + Math.floor(column * across);
  if (channel.lows[own] === channel.highs[own]) return channel.lows[own];
  let sum = 0;
  let count = 0;
  for (let y = 8 * row, end = y + 8; y < end; y++) {
    const ink = ~bits[y * columns + column] & 0xff;
    if (ink === 0) continue;
    // The middle of the row's ink stands for all of it.
    const x = 8 * column + ((Math.clz32(ink) + Math.clz32(ink & -ink)) >> 1) - 24;
    sum += channel.pixels[Math.floor(y * down) * 8 * channel.columns + Math.floor(x * across)];
    count++;
  }
  return Math.round(sum / count);
}
