import type { Job } from "../job";
import type { Sink } from "../ports";
import { WRITTEN } from "./sinks";

/** A look at the clock costs more than a row of a few bytes does. */
const MIN_CHECKED_BYTES = 128;

/** The row is reused, so copy what must outlive the call, and never write into it. It starts on a 4-byte boundary. */
export type RowListener = (row: Uint8Array) => Promise<void> | void;

export interface RowSink extends Sink {
  /** The start of a row that has not been given yet. */
  rest(): Uint8Array;
}

/** Turns a stream of bytes into whole rows of at least one byte, with checkpoints between them. */
export function rowSink(rowBytes: number, job: Job, onRow: RowListener): RowSink {
  const row = new Uint8Array(rowBytes);
  let used = 0;
  let uncheckedBytes = 0;
  const giveRows = async (bytes: Uint8Array): Promise<void> => {
    for (let at = 0, end = bytes.length; at < end;) {
      const count = Math.min(rowBytes - used, end - at);
      row.set(bytes.subarray(at, at + count), used);
      at += count;
      used += count;
      if (used < rowBytes) return;
      used = 0;
      const handling = onRow(row);
      if (handling && handling !== WRITTEN) await handling;
      if ((uncheckedBytes += rowBytes) < MIN_CHECKED_BYTES) continue;
      uncheckedBytes = 0;
      if (job.isDue()) await job.checkpoint();
    }
  };
  return {
    rest: () => row.subarray(0, used),
    write(bytes) {
      if (used + bytes.length >= rowBytes) return giveRows(bytes);
      row.set(bytes, used);
      used += bytes.length;
      return WRITTEN;
    },
  };
}
