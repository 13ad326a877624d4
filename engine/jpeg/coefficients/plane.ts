import type { Job } from "../../job";

/**
 * One channel of a JPEG as its quantised coefficients. Only AC coefficients that are not zero are held, so work
 * follows the file's size and not its pixel count. Each is one integer, in JPEG's own notation (T.81, F.1.2.2):
 *
 *     block column (11 bits) | zigzag index (6) | extra bits (10) | size (4)
 *
 * The top 17 bits together are its "position". The hot loops spell these shifts out, because on an interpreter
 * each named constant is a load.
 */
export interface Plane {
  readonly id: number;
  /** Sampling factors. */
  readonly across: number;
  readonly down: number;
  /** In this channel's own samples. */
  readonly width: number;
  readonly height: number;
  /** Its quantisation table. */
  readonly steps: Uint16Array;
  /** One a block, `dcStride` to a row. */
  readonly dc: Int16Array;
  readonly dcStride: number;
  /** The AC coefficients of each row of blocks, in order. */
  readonly rows: readonly Int32Array[];
}

/** `position` is the block's column times 64, plus the zigzag index. The value is not zero. */
export function packedCoefficient(position: number, value: number): number {
  const amount = Math.min(1023, Math.abs(value));
  const size = 32 - Math.clz32(amount);
  return (position << 14) | ((value > 0 ? amount : (1 << size) - 1 - amount) << 4) | size;
}

/** By a coefficient's low 14 bits. A table, since on Hermes a call for each is a twentieth of layering a page. */
export const COEFFICIENT_VALUES = new Int16Array(1 << 14).map((_, coefficient) => {
  const bits = coefficient >> 4;
  const full = (1 << (coefficient & 15)) - 1;
  return bits > full >> 1 ? bits : bits - full;
});

/** Where a block's coefficients start in its row, or would start if it had any. */
export function firstOfBlock(row: Int32Array, column: number): number {
  let low = 0;
  for (let high = row.length; low < high;) {
    const middle = (low + high) >> 1;
    if (row[middle] >> 20 < column) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function blocksIn(samples: number): number {
  return Math.ceil(samples / 8);
}

/** T.81, B.2.3. */
export const MAX_MCU_BLOCKS = 10;

export function blocksPerMcu(channels: readonly Pick<Plane, "across" | "down">[]): number {
  return channels.reduce((sum, { across, down }) => sum + across * down, 0);
}

export function coefficientsIn(rows: readonly Int32Array[]): number {
  return rows.reduce((sum, row) => sum + row.length, 0);
}

export async function addRows(
  scan: { addRow(row: Int32Array): void },
  rows: readonly Int32Array[],
  job: Job,
): Promise<void> {
  for (const row of rows) {
    scan.addRow(row);
    if (job.isDue()) await job.checkpoint();
  }
}
