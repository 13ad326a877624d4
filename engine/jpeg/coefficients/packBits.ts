import type { Job } from "../../job";
import { BARE_BITS, MAX_EXTRA_BITS, type SymbolList } from "./symbols";

const STEP_SYMBOLS = 32 * 1024;
/** One for a code, and one for its extra bits. */
const MAX_WORDS_EACH = 2;
const WORD_BITS = 16;

/** A scan's coded data, in pieces. `codes` comes from `buildOptimalTable`. The list is used up. */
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
  /** Added to an item, this gives its code and extra bits above their length. Zero where they do not fit one word. */
  private readonly widening = new Int32Array((MAX_EXTRA_BITS + 1) << 10);
  private readonly words: Uint16Array;
  private buffer = 0;
  private count = 0;

  constructor(codes: Int32Array, maxSymbols: number) {
    this.codes = codes;
    this.words = new Uint16Array(MAX_WORDS_EACH * maxSymbols);
    for (let symbol = 0; symbol <= BARE_BITS; symbol++) {
      const code = codes[symbol] >> 5;
      const length = codes[symbol] & 31;
      if (length === 0 && symbol < BARE_BITS) continue;
      for (let extra = 0; extra <= MAX_EXTRA_BITS && length + extra <= WORD_BITS; extra++) {
        const key = (extra << 10) | symbol;
        this.widening[key] = (code << (extra + 14)) + length + extra - key;
      }
    }
  }

  /** Takes at least one item. */
  pack(items: Int32Array, from: number, to: number): Uint8Array {
    const { widening, words } = this;
    let buffer = this.buffer | 0;
    let count = this.count | 0;
    let length = 0;
    let i = from | 0;
    do {
      const item = items[i++];
      const widen = widening[item & 0x3fff];
      const word = widen === 0 ? this.takeCode(items, --i) : item + widen;
      // A shift takes only the low five bits of its count, which are the length.
      buffer = (buffer << word) | (word >> 14);
      count += word & 31;
      if (count > 15) {
        const full = buffer >> (count -= 16);
        // Words are stored low byte first.
        words[length++] = (full << 8) | ((full >> 8) & 0xff);
      }
    } while (i < to);
    this.buffer = buffer;
    this.count = count;
    return new Uint8Array(words.buffer, 0, 2 * length);
  }

  /** Gives an item's code alone, and leaves its extra bits in its place. */
  private takeCode(items: Int32Array, index: number): number {
    const code = this.codes[items[index] & 0x3ff];
    items[index] = (items[index] & ~0x3ff) | BARE_BITS;
    return ((code >> 5) << 14) | (code & 31);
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
