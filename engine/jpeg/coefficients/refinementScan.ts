import { BLOCK_SIZE } from "../quantisation";
import { BARE_BITS, endRunSymbol, LONGEST_END_RUN, SymbolList } from "./symbols";

/** A coefficient can bring three runs of sixteen zeros, itself, its corrections and an end run. */
const MAX_SYMBOLS_EACH = 8;

/**
 * Codes the lowest bit of every AC coefficient as a scan of its own (T.81, G.1.2.3), and collects the higher bits
 * on the way. A coefficient of ±1 gets a symbol here; a larger one gets a "correction" bit.
 *
 * Corrections are written after the symbol that passes over them, which is not known until later. So a slot is
 * left in the list for that symbol, and filled in when it comes.
 */
export class RefinementScan {
  /** The rows with each coefficient halved, for the scans that go before this one. */
  readonly halvedRows: Int32Array[] = [];
  private readonly list: SymbolList;
  private readonly blocksWide: number;
  private readonly halved: Int32Array;
  private endRun = 0;
  private endSlot = 0;

  constructor(blocksWide: number, coefficientCount: number) {
    this.list = new SymbolList(coefficientCount);
    this.list.length = 1;
    this.blocksWide = blocksWide;
    this.halved = new Int32Array(blocksWide * BLOCK_SIZE);
  }

  addRow(coefficients: Int32Array): void {
    const { list, blocksWide, halved } = this;
    const { counts } = list;
    const count = coefficients.length;
    const items = list.makeRoom(MAX_SYMBOLS_EACH * count + 1);
    if (this.endRun + blocksWide > LONGEST_END_RUN) {
      this.finish();
      this.endSlot = list.length++;
    }
    const bareBits = BARE_BITS;
    let { endRun, endSlot } = this;
    let top = list.length - 1;
    let halvedTop = -1;
    let singleEnds = 0;
    let corrections = 0;
    let correctionCount = 0;
    let slot = 0;
    // The position that a coefficient would have with no zeros since the last symbol.
    let origin = 0;
    let blockEnd = 0;
    // One step past the row's end closes its last block.
    for (let i = 0; i <= count; i++) {
      const coefficient = i < count ? coefficients[i] : blocksWide << 20;
      if (coefficient >= blockEnd) {
        if (endSlot < 0) {
          endRun = correctionCount > 0 || slot > 0 || origin << 14 < blockEnd ? 1 : 0;
          endSlot = slot > 0 ? slot : ++top;
        } else if (blockEnd > 0) endRun++;
        if (correctionCount > 0) items[++top] = (corrections << 14) | (correctionCount << 9) | bareBits;
        corrections = correctionCount = slot = 0;
        endRun += (coefficient - blockEnd) >> 20;
        if (i === count) break;
        blockEnd = (coefficient | 0xfffff) + 1;
        origin = (blockEnd >> 14) - 63;
      }

      const zeros = (coefficient >> 14) - origin;
      if (coefficient & 14 && (zeros < 16 || !hasSmallBefore(coefficients, i, blockEnd))) {
        const size = coefficient & 15;
        halved[++halvedTop] = (coefficient & -0x4000) | ((coefficient >> 1) & 0x1ff0) | (size - 1);
        // A negative value's extra bits are the complement of its magnitude, and start with a zero.
        corrections = (corrections << 1) | (~((coefficient >> 4) ^ (coefficient >> (size + 3))) & 1);
        if (++correctionCount === 15) {
          if (slot === 0) items[(slot = ++top)] = bareBits;
          items[++top] = (corrections << 14) | (15 << 9) | bareBits;
          corrections = correctionCount = 0;
        }
        origin++;
        continue;
      }

      if (endSlot >= 0) {
        if (endRun === 1) {
          items[endSlot] = 0;
          singleEnds++;
        } else items[endSlot] = endRunSymbol(counts, endRun);
        endSlot = -1;
      }
      let item: number;
      if (zeros < 16) {
        const symbol = (zeros << 4) | 1;
        counts[symbol] += 1;
        item = coefficient & 16 ? symbol | 0x4200 : symbol | 0x200;
        origin += zeros + 1;
      } else {
        counts[(item = 0xf0)] += 1;
        origin += 16;
        i--;
      }
      if (slot) {
        items[slot] = item;
        item = bareBits;
        slot = 0;
      }
      if (correctionCount) {
        item =
          ((item & 0x4000) << correctionCount) |
          (corrections << 14) |
          ((item & 0x3fff) + (correctionCount << 9));
        corrections = correctionCount = 0;
      }
      items[++top] = item;
    }
    counts[0] += singleEnds;
    list.length = top + 1;
    this.endRun = endRun;
    this.endSlot = endSlot;
    this.halvedRows.push(halved.slice(0, halvedTop + 1));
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
