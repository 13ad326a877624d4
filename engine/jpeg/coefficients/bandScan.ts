import { endRunSymbol, LONGEST_END_RUN, SymbolList } from "./symbols";

/** A coefficient can follow an end run and three runs of sixteen zeros. */
const MOST_SYMBOLS_EACH = 5;

/** Codes the first scan of a band of zigzag indexes (T.81, G.1.2.2), one row of blocks at a time. */
export class BandScan {
  readonly first: number;
  readonly last: number;
  private readonly list: SymbolList;
  private readonly blocksWide: number;
  private endRun = 0;

  constructor(first: number, last: number, blocksWide: number, expectedSymbols: number) {
    this.first = first;
    this.last = last;
    this.blocksWide = blocksWide;
    this.list = new SymbolList(expectedSymbols);
  }

  /** Takes the band's coefficients only. */
  addRow(coefficients: Int32Array, count: number): void {
    const { first, list, blocksWide } = this;
    if (this.endRun + blocksWide > LONGEST_END_RUN) this.finish();
    const { counts } = list;
    const items = list.makeRoom(MOST_SYMBOLS_EACH * count);
    // Added to the position after a coefficient, this gives the first block that is not complete.
    const toOpenBlock = 63 - this.last;
    let { endRun } = this;
    let { length } = list;
    let next = 0;
    let nextBlock = 0;
    let singleEnds = 0;
    for (let i = 0; i < count; i++) {
      const coefficient = coefficients[i];
      const position = coefficient >> 14;
      if (position > nextBlock) {
        endRun += (position >> 6) - ((next + toOpenBlock) >> 6);
        if (endRun === 1) {
          items[length++] = 0;
          singleEnds++;
        } else if (endRun > 1) items[length++] = endRunSymbol(counts, endRun);
        endRun = 0;
        next = (position & -64) + first;
        nextBlock = position | 63;
      }
      let zeros = position - next;
      for (; zeros > 15; zeros -= 16) {
        items[length++] = 0xf0;
        counts[0xf0]++;
      }
      next = position + 1;
      const size = coefficient & 15;
      const symbol = (zeros << 4) | size;
      counts[symbol]++;
      items[length++] = ((coefficient & 0x3ff0) << 10) | (size << 9) | symbol;
    }
    counts[0] += singleEnds;
    this.endRun = endRun + blocksWide - ((next + toOpenBlock) >> 6);
    list.length = length;
  }

  finish(): SymbolList {
    const { list } = this;
    list.makeRoom(1)[list.length++] = endRunSymbol(list.counts, this.endRun);
    this.endRun = 0;
    return list;
  }
}
