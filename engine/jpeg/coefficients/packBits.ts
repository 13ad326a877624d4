import type { Job } from "../../job";
import type { SymbolList } from "./symbols";

const STEP_SYMBOLS = 32 * 1024;
/** A code and its extra bits make four bytes at most, each of which may need a stuffed zero. */
const MOST_BYTES_EACH = 8;

/** A scan's coded data, in pieces. `codes` comes from `buildOptimalTable`. */
export async function packBits(list: SymbolList, codes: Int32Array, job: Job): Promise<Uint8Array[]> {
  const packer = new BitPacker(codes, Math.min(list.length, STEP_SYMBOLS));
  const pieces: Uint8Array[] = [];
  for (let from = 0; from < list.length; from += STEP_SYMBOLS) {
    pieces.push(packer.pack(list.items, from, Math.min(from + STEP_SYMBOLS, list.length)));
    if (job.isDue()) await job.checkpoint();
  }
  return [...pieces, packer.finish()];
}

class BitPacker {
  private readonly codes: Int32Array;
  private readonly bytes: Uint8Array;
  private buffer = 0;
  private count = 0;

  constructor(codes: Int32Array, mostSymbols: number) {
    this.codes = codes;
    this.bytes = new Uint8Array(MOST_BYTES_EACH * mostSymbols);
  }

  pack(items: Int32Array, from: number, to: number): Uint8Array {
    const { codes, bytes } = this;
    let { buffer, count } = this;
    let length = 0;
    for (let i = from; i < to; i++) {
      const item = items[i];
      const code = codes[item & 511];
      const extraCount = (item >> 9) & 31;
      buffer = (buffer << code) | (code >> 5);
      count += (code & 31) + extraCount;
      if (count > 31) {
        // The extra bits would push the code out of the buffer.
        for (count -= extraCount; count > 7;) {
          if ((bytes[length++] = (buffer >> (count -= 8)) & 0xff) === 0xff) bytes[length++] = 0;
        }
        count += extraCount;
      }
      buffer = (buffer << extraCount) | (item >> 14);
      while (count > 7) {
        if ((bytes[length++] = (buffer >> (count -= 8)) & 0xff) === 0xff) bytes[length++] = 0;
      }
    }
    this.buffer = buffer;
    this.count = count;
    return bytes.slice(0, length);
  }

  /** The last byte is filled up with ones (T.81, F.1.2.3). */
  finish(): Uint8Array {
    if (this.count === 0) return new Uint8Array(0);
    const byte = ((this.buffer << (8 - this.count)) | (0xff >> this.count)) & 0xff;
    return byte === 0xff ? Uint8Array.of(byte, 0) : Uint8Array.of(byte);
  }
}
