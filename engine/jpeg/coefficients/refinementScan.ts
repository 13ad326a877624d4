import { BLOCK_SIZE } from "../quantisation";
import { BARE_BITS, LONGEST_END_RUN, MAX_EXTRA_BITS, SIXTEEN_ZEROS, SymbolList } from "./symbols";

/** A coefficient can bring three runs of sixteen zeros, itself, its corrections and an end run. */
const MAX_SYMBOLS_EACH = 8;

/** By the extra bits and size of a coefficient beyond ±1: what to add to halve it, above its lowest bit. */
const HALVING = new Int16Array(1 << 14);
for (let size = 2; size <= 10; size++) {
  for (let bits = 0; bits < 1 << size; bits++) {
    const [whole, half] = [(bits << 4) | size, ((bits >> 1) << 4) | (size - 1)];
    // A negative value's extra bits are the complement of its magnitude, and start with a zero.
    HALVING[whole] = 2 * (half - whole) + (~(bits ^ (bits >> (size - 1))) & 1);
  }
}

/**
 * Codes the lowest bit of every AC coefficient as a scan of its own (T.81, G.1.2.3), and collects the higher bits
 * on the way. A coefficient of ±1 gets a symbol here. A larger one gets a "correction" bit, which is written after the
 * symbol that passes over it.
 */
export class RefinementScan {
  /** The rows with each coefficient halved, for the scans that go before this one. */
  readonly halvedRows: Int32Array[] = [];
  private readonly list: SymbolList;
  private readonly blocksWide: number;
  private readonly halved: Int32Array;
  /** Blocks that ended in earlier rows, and the place that is kept for their symbol ahead of their corrections. */
  private endRun = 0;
  private endSlot = 0;

  constructor(blocksWide: number, coefficientCount: number) {
    this.list = new SymbolList(coefficientCount);
    this.list.length = 1;
    this.blocksWide = blocksWide;
    this.halved = new Int32Array(blocksWide * BLOCK_SIZE);
  }

  addRow(row: Int32Array): void {
    const { list, blocksWide, halved } = this;
    const { counts } = list;
    const halving = HALVING;
    const count = row.length;
    const items = list.makeRoom(MAX_SYMBOLS_EACH * count + 2);
    if (this.endRun + blocksWide > LONGEST_END_RUN) {
      this.finish();
      this.endSlot = list.length++;
    }
    let length = list.length;
    let halvedCount = 0;
    // The position of the last ±1, and the index after it, where the corrections that wait begin.
    let previous = -1;
    let waiting = 0;
    for (let i = 0; i < count; i++) {
      let coefficient = row[i];
      let corrections = 0;
      while (coefficient & 14) {
        const entry = halving[coefficient & 0x3fff];
        halved[halvedCount++] = coefficient + (entry >> 1);
        corrections = (corrections + corrections) | (entry & 1);
        coefficient = row[++i];
      }
      if (i === count) break;
      const position = coefficient >> 14;
      let passed = i - waiting;
      let zeros = position - previous - 1 - passed;
      if (position > (previous | 63)) {
        const blockStart = coefficient & -0x100000;
        let own = 0;
        while (own < passed && row[i - own - 1] >= blockStart) own++;
        const run = (position >> 6) - ((previous + 1) >> 6);
        if (run === 1 && passed < 15 && previous >= 0) {
          items[length++] = ((corrections >> own) << 14) + (passed - own) * 1024;
          counts[0] += 1;
        } else length = this.endBlocks(row, waiting, i - own, run, length);
        corrections &= (1 << own) - 1;
        zeros = (position & 63) - 1 - own;
        passed = own;
      }
      if (zeros < 16 && passed < 15) {
        const symbol = zeros * 16 + 1;
        counts[symbol] += 1;
        items[length++] = (((coefficient & 16) << passed) + corrections * 16 + passed + 1) * 1024 + symbol;
      } else length = this.addFar(row, i - passed, i, position - passed - zeros, length);
      previous = position;
      waiting = i + 1;
    }
    if (previous >= 0) this.endSlot = length++;
    this.endRun += blocksWide - ((previous + 1) >> 6);
    list.length = this.addCorrections(row, waiting, count, length);
    this.halvedRows.push(halved.slice(0, halvedCount));
  }

  finish(): SymbolList {
    const { list } = this;
    list.items[this.endSlot] = list.endRunItem(this.endRun);
    this.endRun = 0;
    return list;
  }

  /** Each of these writes from `length` on, and gives the list's new length. */
  private endBlocks(row: Int32Array, from: number, to: number, run: number, length: number): number {
    const isFirstOfRow = from === 0;
    if (!isFirstOfRow) this.endSlot = length;
    this.endRun += run;
    this.finish();
    return this.addCorrections(row, from, to, isFirstOfRow ? length : length + 1);
  }

  /** A ±1 at `index`, after many zeros or corrections. `start` is the position of the first of those. */
  private addFar(row: Int32Array, from: number, index: number, start: number, length: number): number {
    const { list } = this;
    let end = length;
    let waiting = from;
    let zeros = 0;
    for (let i = from, next = start; i <= index; next = (row[i++] >> 14) + 1) {
      for (zeros += (row[i] >> 14) - next; zeros > 15; zeros -= 16) {
        list.items[end] = list.itemOf(SIXTEEN_ZEROS);
        end = this.addCorrections(row, waiting, i, end + 1);
        waiting = i;
      }
    }
    list.items[end] = list.itemOf((zeros << 4) | 1, (row[index] >> 4) & 1, 1);
    return this.addCorrections(row, waiting, index, end + 1);
  }

  private addCorrections(row: Int32Array, from: number, to: number, length: number): number {
    let end = length;
    for (let i = from; i < to;) {
      const bitCount = Math.min(MAX_EXTRA_BITS, to - i);
      let bits = 0;
      for (const last = i + bitCount; i < last; i++) bits = bits + bits + (HALVING[row[i] & 0x3fff] & 1);
      this.list.items[end++] = (bits << 14) | (bitCount << 10) | BARE_BITS;
    }
    return end;
  }
}
