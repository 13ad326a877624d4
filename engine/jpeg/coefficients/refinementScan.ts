import { BLOCK_SIZE } from "../quantisation";
import { BandScan } from "./bandScan";
import { BARE_BITS, endRunSymbol, LONGEST_END_RUN, SymbolList } from "./symbols";

/** The two lowest frequencies are large far more often than the rest, so they gain from a table of their own. */
const LAST_LOW_INDEX = 2;
/** A coefficient can bring three runs of sixteen zeros, itself, its corrections and an end run. */
const MOST_SYMBOLS_EACH = 8;

/**
 * Codes the lowest bit of every AC coefficient as a scan of its own (T.81, G.1.2.3), and hands the higher bits to
 * two band scans on the way. A coefficient of ±1 gets a symbol here; a larger one gets a "correction" bit.
 *
 * Corrections are written after the symbol that passes over them, which is not known until later. So a slot is
 * left in the list for that symbol, and filled in when it comes.
 */
export class RefinementScan {
  readonly low: BandScan;
  readonly high: BandScan;
  private readonly list: SymbolList;
  private readonly blocksWide: number;
  private readonly lowRow: Int32Array;
  private readonly highRow: Int32Array;
  private endRun = 0;
  private endSlot = 0;

  constructor(blocksWide: number, coefficientCount: number) {
    this.low = new BandScan(1, LAST_LOW_INDEX, blocksWide, coefficientCount / 4);
    this.high = new BandScan(LAST_LOW_INDEX + 1, BLOCK_SIZE - 1, blocksWide, coefficientCount / 2);
    this.list = new SymbolList(coefficientCount);
    this.list.length = 1;
    this.blocksWide = blocksWide;
    this.lowRow = new Int32Array(blocksWide * LAST_LOW_INDEX);
    this.highRow = new Int32Array(blocksWide * BLOCK_SIZE);
  }

  addRow(coefficients: Int32Array): void {
    const { list, blocksWide, lowRow, highRow } = this;
    const { counts } = list;
    const count = coefficients.length;
    const items = list.makeRoom(MOST_SYMBOLS_EACH * count + 1);
    if (this.endRun + blocksWide > LONGEST_END_RUN) {
      this.finish();
      this.endSlot = list.length++;
    }
    const bareBits = BARE_BITS;
    let { endRun, endSlot } = this;
    let { length } = list;
    let lowCount = 0;
    let highCount = 0;
    let nextColumn = 0;
    let singleEnds = 0;
    for (let i = 0; i < count;) {
      let coefficient = coefficients[i];
      const column = coefficient >> 20;
      const blockEnd = (column + 1) << 20;
      const highStart = (column << 20) | ((LAST_LOW_INDEX + 1) << 14);
      endRun += column - nextColumn;
      nextColumn = column + 1;
      // The position that a coefficient would have with no zeros since the last symbol.
      let origin = (column << 6) + 1;
      let corrections = 0;
      let correctionCount = 0;
      let slot = 0;
      let passedAll = false;
      do {
        const zeros = (coefficient >> 14) - origin;
        const isLarge = (coefficient & 14) !== 0;
        if (isLarge && (zeros < 16 || !hasSmallBefore(coefficients, i, blockEnd))) {
          const halved = (coefficient & -0x4000) | ((coefficient >> 1) & 0x1ff0) | ((coefficient & 15) - 1);
          if (coefficient < highStart) lowRow[lowCount++] = halved;
          else highRow[highCount++] = halved;
          // A negative value's extra bits are the complement of its magnitude, and start with a zero.
          corrections =
            (corrections << 1) | (~((coefficient >> 4) ^ (coefficient >> ((coefficient & 15) + 3))) & 1);
          if (++correctionCount === 15) {
            if (slot === 0) items[(slot = length++)] = bareBits;
            items[length++] = (corrections << 14) | (15 << 9) | bareBits;
            corrections = correctionCount = 0;
          }
          origin++;
          coefficient = ++i < count ? coefficients[i] : blockEnd;
          continue;
        }

        if (endSlot >= 0) {
          if (endRun === 1) singleEnds++;
          items[endSlot] = endRun === 1 ? 0 : endRunSymbol(counts, endRun);
          endSlot = -1;
        }
        let item = 0xf0;
        if (zeros < 16) {
          item = ((coefficient & 16) << 10) | (zeros << 4) | 0x201;
          origin += zeros + 1;
          passedAll = (coefficient & 0xfc000) === 0xfc000;
          coefficient = ++i < count ? coefficients[i] : blockEnd;
        } else origin += 16;
        counts[item & 0xff]++;
        if (slot > 0) {
          items[slot] = item;
          item = bareBits;
          slot = 0;
        }
        if (correctionCount > 0) {
          item =
            ((((item >> 14) << correctionCount) | corrections) << 14) |
            ((item & 0x3fff) + (correctionCount << 9));
          corrections = correctionCount = 0;
        }
        items[length++] = item;
      } while (coefficient < blockEnd);

      if (endSlot < 0) {
        endSlot = slot > 0 ? slot : length++;
        endRun = passedAll ? 0 : 1;
      } else endRun++;
      if (correctionCount > 0) items[length++] = (corrections << 14) | (correctionCount << 9) | bareBits;
    }
    counts[0] += singleEnds;
    list.length = length;
    this.endRun = endRun + blocksWide - nextColumn;
    this.endSlot = endSlot;
    this.low.addRow(lowRow, lowCount);
    this.high.addRow(highRow, highCount);
  }

  finish(): SymbolList {
    const { list } = this;
    list.items[this.endSlot] = endRunSymbol(list.counts, this.endRun);
    this.endRun = 0;
    return list;
  }
}

/** Sixteen zeros get a symbol only on the way to a coefficient of ±1; otherwise the block's end covers them. */
function hasSmallBefore(coefficients: Int32Array, from: number, blockEnd: number): boolean {
  for (let i = from; coefficients[i] < blockEnd; i++) if ((coefficients[i] & 14) === 0) return true;
  return false;
}
