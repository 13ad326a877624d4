/** Stands for no symbol, so that bits can be written on their own. */
export const BARE_BITS = 256;
export const SIXTEEN_ZEROS = 0xf0;
export const MAX_EXTRA_BITS = 15;
/** The longest run of ended blocks that one symbol can give (T.81, G.1.2.2). */
export const LONGEST_END_RUN = 0x7fff;

/**
 * A scan's symbols, held until their counts have given the Huffman table. Each is one integer:
 *
 *     extra bits (15) | how many extra bits (4) | symbol (10)
 *
 * The loops that fill it carry few variables and leave rare cases to methods, because Hermes copies each such variable
 * wherever two branches meet.
 */
export class SymbolList {
  readonly counts = new Int32Array(BARE_BITS + 1);
  items: Int32Array;
  length = 0;

  constructor(expectedLength: number) {
    this.items = new Int32Array(Math.ceil(expectedLength) + 1);
  }

  makeRoom(count: number): Int32Array {
    if (this.length + count > this.items.length) {
      const items = new Int32Array(Math.ceil(1.25 * this.length) + 4 * count);
      items.set(this.items.subarray(0, this.length));
      this.items = items;
    }
    return this.items;
  }

  /** Counts a symbol, and gives its item. */
  itemOf(symbol: number, bits = 0, bitCount = 0): number {
    this.counts[symbol] += 1;
    return (bits << 14) | (bitCount << 10) | symbol;
  }

  /** The same for the symbol that ends `run` blocks. */
  endRunItem(run: number): number {
    if (run === 0) return BARE_BITS;
    const size = 31 - Math.clz32(run);
    return this.itemOf(size << 4, run - (1 << size), size);
  }
}
