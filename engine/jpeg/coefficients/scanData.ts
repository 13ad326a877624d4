import type { Job } from "../../job";
import { Refusal } from "../../outcomes";
import type { Source } from "../../ports";
import { MARKER } from "../markers";

const STEP_BYTES = 32 * 1024;
/** The last window reaches past the data. */
const SPARE_BYTES = 4;

/** A scan's bits with the stuffed zeros and the restart markers taken out. */
export interface ScanData {
  /** One for every two bytes, holding those and the next two. So any 16 bits take one read. */
  readonly windows: Int32Array;
  /** Where each restart interval ends, the last one included. */
  readonly intervalEnds: readonly number[];
}

export async function readScanData(coded: Source, job: Job): Promise<ScanData> {
  const bytes = new Uint8Array(coded.size + SPARE_BYTES);
  const intervalEnds: number[] = [];
  let length = 0;

  /** Gives how many bytes it took: one short where the slice ends inside a pair. */
  const take = (slice: Uint8Array): number => {
    let from = 0;
    for (let at = slice.indexOf(0xff); at >= 0; at = slice.indexOf(0xff, from)) {
      const code = slice[at + 1];
      bytes.set(slice.subarray(from, at + 1), length);
      length += at - from + (code === 0 ? 1 : 0);
      if (code === undefined) return at;
      from = at + (code === 0xff ? 1 : 2);
      if (code === MARKER.firstRestart + (intervalEnds.length % 8)) intervalEnds.push(length);
      else if (code !== 0 && code !== 0xff) throw new Refusal("damaged", "a stray marker in a scan");
    }
    bytes.set(slice.subarray(from), length);
    length += slice.length - from;
    return slice.length;
  };

  for (let at = 0; at < coded.size;) {
    at += Math.max(1, take(await coded.read(at, STEP_BYTES)));
    await job.checkpoint();
  }
  const windows = new Int32Array(1 + (length >> 1));
  for (let from = 0; from < windows.length; from += STEP_BYTES) {
    fillWindows(windows, bytes, from, Math.min(from + STEP_BYTES, windows.length));
    await job.checkpoint();
  }
  return { windows, intervalEnds: [...intervalEnds, length] };
}

function fillWindows(windows: Int32Array, bytes: Uint8Array, from: number, to: number): void {
  let high = bytes[2 * from] * 256 + bytes[2 * from + 1];
  for (let i = from | 0; i < to; i++) {
    const low = bytes[2 * i + 2] * 256 + bytes[2 * i + 3];
    windows[i] = (high << 16) + low;
    high = low;
  }
}
