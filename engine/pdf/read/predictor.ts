import type { PDFDict } from "pdf-lib";

import { type RowListener, rowSink } from "../../bytes/rows";
import { Refusal } from "../../outcomes";
import { unfilteringSink } from "../../png/filters";
import type { Sink } from "../../ports";
import type { DictReader } from "./dictReader";

const TIFF_PREDICTOR = 2;
const FIRST_PNG_PREDICTOR = 10;
const LONGEST_ROW_BYTES = 1024 * 1024;
const BATCH_BYTES = 32 * 1024;

/**
 * Has `fill` write predicted data (ISO 32000-1, 7.4.4.4), and passes the plain data on to `sink`.
 * `overhead` is how many bytes go in for each that comes out.
 */
export async function withPredictorUndone(
  sink: Sink,
  dicts: DictReader,
  parms: PDFDict | undefined,
  fill: (predicted: Sink, overhead: number) => Promise<void>,
): Promise<void> {
  const predictor = (parms && (await dicts.number(parms, "Predictor"))) ?? 1;
  if (predictor <= 1) return fill(sink, 1);
  const colours = (await dicts.number(parms, "Colors")) ?? 1;
  const bits = (await dicts.number(parms, "BitsPerComponent")) ?? 8;
  const columns = (await dicts.number(parms, "Columns")) ?? 1;
  const rowBytes = Math.ceil((colours * bits * columns) / 8);
  const isSound =
    [colours, bits, columns].every((value) => Number.isInteger(value) && value > 0) && bits <= 16;
  if (!isSound || rowBytes > LONGEST_ROW_BYTES)
    throw new Refusal("damaged", "a predictor's rows have no shape");

  // A cross-reference stream has very many rows of a few bytes.
  const batch = new Uint8Array(rowBytes * Math.ceil(BATCH_BYTES / rowBytes));
  let used = 0;
  const gather: RowListener = (row) => {
    batch.set(row, used);
    used = (used + rowBytes) % batch.length;
    return used === 0 ? sink.write(batch) : undefined;
  };
  if (predictor >= FIRST_PNG_PREDICTOR) {
    const shape = { rowBytes, pixelBytes: Math.ceil((colours * bits) / 8) };
    await fill(unfilteringSink(shape, dicts.job, gather), 1 + 2 / rowBytes);
  } else if (predictor === TIFF_PREDICTOR && 16 % bits === 0) {
    const undo = bits === 8 ? addLeftBytes : addLeftSamples;
    await fill(
      rowSink(rowBytes, dicts.job, (row) => gather(undo(new Uint8Array(row), colours, bits))),
      1,
    );
  } else throw new Refusal("damaged", "an unknown predictor");
  await sink.write(batch.subarray(0, used));
}

function addLeftBytes(row: Uint8Array, colours: number): Uint8Array {
  for (let i = colours, end = row.length; i < end; i++) row[i] += row[i - colours];
  return row;
}

/** Each sample is read within the two bytes that start with its first. */
function addLeftSamples(row: Uint8Array, colours: number, bits: number): Uint8Array {
  const mask = (1 << bits) - 1;
  const left = new Uint16Array(colours);
  for (let sample = 0, end = (row.length * 8) / bits; sample < end; sample++) {
    const at = (sample * bits) >> 3;
    const shift = 16 - bits - ((sample * bits) & 7);
    const pair = (row[at] << 8) | row[at + 1];
    const value = (left[sample % colours] = (left[sample % colours] + (pair >> shift)) & mask);
    const changed = (pair & ~(mask << shift)) | (value << shift);
    row[at] = changed >> 8;
    row[at + 1] = changed;
  }
  return row;
}
