import type { Job } from "../../job";
import { BARE_BITS, type SymbolList } from "./symbols";

const STEP_SYMBOLS = 32 * 1024;
/** A code and its extra bits make four bytes at most. */
const MAX_BYTES_EACH = 4;
const WORD_BITS = 16;

/** A scan's coded data, in pieces. `codes` comes from `buildOptimalTable`. */
export async function packBits(list: SymbolList, codes: Int32Array, job: Job): Promise<Uint8Array[]> {
  const packer = new BitPacker(codes, Math.min(list.length, STEP_SYMBOLS));
  const pieces: Uint8Array[] = [];
  for (let from = 0; from < list.length; from += STEP_SYMBOLS) {
    pieces.push(stuffed(packer.pack(list.items, from, Math.min(from + STEP_SYMBOLS, list.length))));
    if (job.isDue()) await job.checkpoint();
  }
  return [...pieces, stuffed(packer.finish())];
}

class BitPacker {
  private readonly codes: Int32Array;
  /** By symbol and count of extra bits: the code with room for them. Zero where the two do not fit one word. */
  private readonly widened = new Int32Array((WORD_BITS + 1) << 9);
  private readonly words: DataView;
  private buffer = 0;
  private count = 0;

  constructor(codes: Int32Array, maxSymbols: number) {
    this.codes = codes;
    this.words = new DataView(new ArrayBuffer(MAX_BYTES_EACH * maxSymbols));
    for (let symbol = 0; symbol <= BARE_BITS; symbol++) {
      const code = codes[symbol];
      if (code === 0 && symbol < BARE_BITS) continue;
      for (let extra = 0; (code & 31) + extra <= WORD_BITS; extra++) {
        this.widened[(extra << 9) | symbol] = ((code & -32) << extra) | ((code & 31) + extra);
      }
    }
  }

  pack(items: Int32Array, from: number, to: number): Uint8Array {
    const { codes, widened, words } = this;
    let { buffer, count } = this;
    let length = 0;
    for (let i = from; i < to; i++) {
      const item = items[i];
      // A shift takes only the low five bits of its count, which are the length.
      let code = widened[item & 0x3fff];
      if (!code) {
        code = codes[item & 511];
        buffer = (buffer << code) | (code >> 5);
        if ((count += code & 31) > 15) words.setInt16((length += 2) - 2, buffer >> (count -= 16));
        code = (item >> 9) & 31;
      }
      buffer = (buffer << code) | (code >> 5) | (item >> 14);
      if ((count += code & 31) > 15) words.setInt16((length += 2) - 2, buffer >> (count -= 16));
    }
    this.buffer = buffer;
    this.count = count;
    return new Uint8Array(words.buffer, 0, length);
  }

  /** The last byte is filled up with ones (T.81, F.1.2.3). */
  finish(): Uint8Array {
    const word = (this.buffer << (WORD_BITS - this.count)) | (0xffff >> this.count);
    return Uint8Array.of(word >> 8, word).subarray(0, Math.ceil(this.count / 8));
  }
}

/** A copy with a zero after each 0xff, so that none reads as a marker. */
function stuffed(bytes: Uint8Array): Uint8Array {
  const ends: number[] = [];
  for (let at = bytes.indexOf(0xff); at >= 0; at = bytes.indexOf(0xff, at + 1)) ends.push(at + 1);
  const result = new Uint8Array(bytes.length + ends.length);
  for (let index = 0, from = 0; index <= ends.length; from = ends[index++]) {
    result.set(bytes.subarray(from, ends[index]), from + index);
  }
  return result;
}
