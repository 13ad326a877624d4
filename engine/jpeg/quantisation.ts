import { readUint } from "../bytes/fields";
import { Refusal } from "../outcomes";

export const BLOCK_SIZE = 64;
/** The sum of the example luminance table (T.81, annex K.1), which libjpeg scales by its quality. */
const EXAMPLE_TABLE_SUM = 3688;

/** Stores each table of a DQT segment under its number. Steps are in zigzag order. */
export function readQuantTables(payload: Uint8Array, tables: (Uint16Array | undefined)[]): void {
  for (let at = 0; at < payload.length;) {
    const stepBytes = payload[at] >> 4 ? 2 : 1;
    const number = payload[at++] & 15;
    if (number > 3) throw new Refusal("damaged", "bad quantisation table");
    const steps = new Uint16Array(BLOCK_SIZE);
    for (let i = 0; i < BLOCK_SIZE; i++, at += stepBytes) steps[i] = readUint(payload, at, stepBytes);
    tables[number] = steps;
  }
}

/** The libjpeg quality, from 0 to 1, whose luminance table is as coarse as this one. */
export function estimateQuality(steps: Uint16Array): number {
  const scale = steps.reduce((sum, step) => sum + step, 0) / EXAMPLE_TABLE_SUM;
  return Math.round(100 * (scale <= 1 ? 1 - scale / 2 : 0.5 / scale)) / 100;
}

export function quantTableBytes(steps: Uint16Array, number: number): Uint8Array {
  const isWide = steps.some((step) => step > 0xff);
  const bytes = [...steps].flatMap((step) => (isWide ? [step >> 8, step & 0xff] : [step]));
  return Uint8Array.of((isWide ? 0x10 : 0) | number, ...bytes);
}
