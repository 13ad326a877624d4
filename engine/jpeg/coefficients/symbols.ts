/** Stands for no symbol, so that bits can be written on their own. */
export const BARE_BITS = 256;
/** The longest run of ended blocks that one symbol can give (T.81, G.1.2.2). */
export const LONGEST_END_RUN = 0x7fff;

/**
 * A scan's symbols, held until their counts have given the Huffman table. Each is one integer:
 *
 *     extra bits (16) | how many extra bits (5) | symbol (9)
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
}

/** Counts and gives the symbol that ends `run` blocks. */
export function endRunSymbol(counts: Int32Array, run: number): number {
  if (run === 0) return BARE_BITS;
  const size = 31 - Math.clz32(run);
  counts[size << 4] += 1;
  return ((run - (1 << size)) << 14) | (size << 9) | (size << 4);
}
