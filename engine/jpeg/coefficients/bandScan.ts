import { endRunSymbol, LONGEST_END_RUN, SymbolList } from "./symbols";

/** A coefficient can follow an end run and three runs of sixteen zeros. */
const MAX_SYMBOLS_EACH = 5;

/** A range of zigzag indexes. */
export interface Band {
  readonly first: number;
  readonly last: number;
}

/** Codes the first scan of a band (T.81, G.1.2.2), one row of blocks at a time. */
export class BandScan {
  private readonly band: Band;
  private readonly list: SymbolList;
  private readonly blocksWide: number;
  private endRun = 0;

  constructor(band: Band, blocksWide: number, expectedSymbols: number) {
    this.band = band;
    this.blocksWide = blocksWide;
    this.list = new SymbolList(expectedSymbols);
  }

  addRow(coefficients: Int32Array): void {
    const { list, blocksWide } = this;
    const { first, last } = this.band;
    if (this.endRun + blocksWide > LONGEST_END_RUN) this.finish();
    const { counts } = list;
    const count = coefficients.length;
    const items = list.makeRoom(MAX_SYMBOLS_EACH * count);
    const lowest = first << 14;
    const highest = last << 14;
    // Added to the position after a coefficient, this gives the first block that is not complete.
    const toOpenBlock = 63 - last;
    let { endRun } = this;
    let top = list.length - 1;
    let next = 0;
    let blockLast = 0;
    let singleEnds = 0;
    for (let i = 0; i < count; i++) {
      const coefficient = coefficients[i];
      const index = coefficient & 0xfc000;
      if (index > highest || index < lowest) continue;
      const position = coefficient >> 14;
      if (position > blockLast) {
        endRun += (position >> 6) - ((next + toOpenBlock) >> 6);
        if (endRun === 1) {
          items[++top] = 0;
          singleEnds++;
        } else if (endRun > 1) items[++top] = endRunSymbol(counts, endRun);
        endRun = 0;
        next = (position & -64) + first;
        blockLast = position | 63;
      }
      let zeros = position - next;
      for (; zeros > 15; zeros -= 16) {
        items[++top] = 0xf0;
        counts[0xf0] += 1;
      }
      next = position + 1;
      const size = coefficient & 15;
      const symbol = (zeros << 4) | size;
      counts[symbol] += 1;
      items[++top] = ((coefficient & 0x3ff0) << 10) | (size << 9) | symbol;
    }
    counts[0] += singleEnds;
    this.endRun = endRun + blocksWide - ((next + toOpenBlock) >> 6);
    list.length = top + 1;
  }

  finish(): SymbolList {
    const { list } = this;
    list.makeRoom(1)[list.length++] = endRunSymbol(list.counts, this.endRun);
    this.endRun = 0;
    return list;
  }
}
