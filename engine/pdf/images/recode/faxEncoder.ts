import { BLACK_RUNS, type Code, END_OF_LINE, HORIZONTAL, PASS, VERTICAL, WHITE_RUNS } from "./faxCodes";

const LONGEST_CODED_RUN = 2560;
/** No mode spends more than this on a pixel. */
const MAX_BYTES_PER_PIXEL = 2;
/** The coder looks this far past a row's last change. */
const END_MARKS = 3;

/** CCITT Group 4 (ITU-T T.6), a row at a time. A 0 bit is black, as CCITTFaxDecode gives it by default. */
export class FaxEncoder {
  private readonly width: number;
  private readonly output: Uint8Array;
  private used = 0;
  private pendingBits = 0;
  private pendingCount = 0;
  /** Where a row changes colour. Even entries start a black run. */
  private changes: Int32Array;
  private changesAbove: Int32Array;

  constructor(width: number) {
    this.width = width;
    this.output = new Uint8Array(width * MAX_BYTES_PER_PIXEL + 16);
    this.changes = new Int32Array(width + 8 + END_MARKS);
    this.changesAbove = new Int32Array(this.changes.length).fill(width);
  }

  /** The bytes are valid until the next call. */
  encodeRow(row: Uint8Array): Uint8Array {
    const { width, changes, changesAbove } = this;
    findChanges(row, width, changes);
    let position = -1;
    let next = 0;
    let nextAbove = 0;
    while (position < width) {
      while (nextAbove > 0 && changesAbove[nextAbove - 1] > position) nextAbove--;
      while (changesAbove[nextAbove] <= position) nextAbove++;
      const above = nextAbove + ((nextAbove ^ next) & 1);
      const change = changes[next];
      const offset = change - changesAbove[above];
      if (changesAbove[above + 1] < change) {
        this.put(PASS);
        position = changesAbove[above + 1];
      } else if (offset >= -3 && offset <= 3) {
        this.put(VERTICAL[offset + 3]);
        position = change;
        next++;
      } else {
        const isBlack = (next & 1) === 1;
        this.put(HORIZONTAL);
        this.putRun(change - Math.max(position, 0), isBlack ? BLACK_RUNS : WHITE_RUNS);
        position = changes[next + 1];
        this.putRun(position - change, isBlack ? WHITE_RUNS : BLACK_RUNS);
        next += 2;
      }
    }
    this.changes = changesAbove;
    this.changesAbove = changes;
    return this.take();
  }

  finish(): Uint8Array {
    this.put(END_OF_LINE);
    this.put(END_OF_LINE);
    if (this.pendingCount > 0) this.put(1 << (8 - this.pendingCount));
    return this.take();
  }

  private putRun(length: number, runCodes: readonly Code[]): void {
    for (let rest = length; ; rest -= LONGEST_CODED_RUN) {
      if (rest >= 64) this.put(runCodes[63 + (Math.min(rest, LONGEST_CODED_RUN) >> 6)]);
      if (rest < LONGEST_CODED_RUN + 64) return this.put(runCodes[rest & 63]);
    }
  }

  private put(code: Code): void {
    const length = 31 - Math.clz32(code);
    const bits = (this.pendingBits << length) | (code ^ (1 << length));
    let count = this.pendingCount + length;
    while (count >= 8) this.output[this.used++] = bits >> (count -= 8);
    this.pendingBits = bits & 0xff;
    this.pendingCount = count;
  }

  private take(): Uint8Array {
    const bytes = this.output.subarray(0, this.used);
    this.used = 0;
    return bytes;
  }
}

function findChanges(row: Uint8Array, width: number, changes: Int32Array): void {
  let count = 0;
  let runByte = 0xff;
  for (let at = 0, end = row.length; at < end; at++) {
    if (row[at] === runByte) continue;
    for (let differing = row[at] ^ runByte; differing !== 0; runByte ^= 0xff) {
      const bit = Math.clz32(differing) - 24;
      changes[count++] = at * 8 + bit;
      differing ^= 0xff >> bit;
    }
  }
  // A row's last byte may be padded with anything.
  while (count > 0 && changes[count - 1] >= width) count--;
  changes.fill(width, count, count + END_MARKS);
}
