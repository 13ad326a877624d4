import { BLOCK_SIZE } from "../quantisation";
import { LONGEST_END_RUN, SIXTEEN_ZEROS, SymbolList } from "./symbols";

/** A coefficient can follow an end run and three runs of sixteen zeros. */
const MAX_SYMBOLS_EACH = 5;

/** A range of zigzag indexes. */
export interface Band {
  readonly first: number;
  readonly last: number;
}

class BandList extends SymbolList implements Band {
  readonly first: number;
  readonly last: number;
  /** Added to a coefficient's position, this gives one in the first block that is not complete. */
  readonly toOpenBlock: number;
  /** The position of its last coefficient, counted from the start of the row in hand. */
  previous: number;

  constructor({ first, last }: Band, expectedLength: number) {
    super(expectedLength);
    this.first = first;
    this.last = last;
    this.toOpenBlock = BLOCK_SIZE - last;
    this.previous = -this.toOpenBlock;
  }

  /** Ends the blocks ahead of the row in hand. */
  endRows(): void {
    this.makeRoom(1)[this.length++] = this.endRunItem(-((this.previous + this.toOpenBlock) >> 6));
    this.previous = -this.toOpenBlock;
  }
}

/** Codes coefficients for as long as they lie in the list's band, and gives where it stopped. */
function addStretch(list: BandList, coefficients: Int32Array, start: number, count: number): number {
  const { items, counts, first, last } = list;
  let length = list.length | 0;
  let previous = list.previous | 0;
  let at = start | 0;
  do {
    const coefficient = coefficients[at];
    const position = coefficient >> 14;
    const index = position & 63;
    if (index > last) break;
    let zeros = position - previous - 1;
    if (zeros >= index) {
      if (index < first) break;
      const run = (position >> 6) - ((previous + list.toOpenBlock) >> 6);
      if (run === 1) {
        items[length++] = 0;
        counts[0] += 1;
      } else if (run > 1) items[length++] = list.endRunItem(run);
      zeros = index - first;
    }
    for (; zeros > 15; zeros -= 16) items[length++] = list.itemOf(SIXTEEN_ZEROS);
    const symbol = zeros * 16 + (coefficient & 15);
    counts[symbol] += 1;
    items[length++] = (coefficient & 0x3fff) * 1024 + symbol;
    previous = position;
  } while (++at < count);
  list.length = length;
  list.previous = previous;
  return at;
}

/** Codes the first scans of bands that do not overlap (T.81, G.1.2.2) in one pass, a row of blocks at a time. */
export class BandScans {
  private readonly lists: BandList[];
  /** By zigzag index. */
  private readonly owners = new Array<BandList | null>(BLOCK_SIZE).fill(null);
  private readonly blocksWide: number;

  constructor(bands: readonly Band[], blocksWide: number, expectedSymbols: number) {
    this.blocksWide = blocksWide;
    this.lists = bands.map((band) => new BandList(band, expectedSymbols / bands.length));
    bands.forEach(({ first, last }, index) => this.owners.fill(this.lists[index], first, last + 1));
  }

  addRow(coefficients: Int32Array): void {
    const { owners, lists, blocksWide } = this;
    const count = coefficients.length;
    for (const list of lists) {
      if (blocksWide - (list.previous >> 6) > LONGEST_END_RUN) list.endRows();
      list.makeRoom(MAX_SYMBOLS_EACH * count);
    }
    for (let at = 0; at < count;) {
      const list = owners[(coefficients[at] >> 14) & 63];
      at = list === null ? at + 1 : addStretch(list, coefficients, at, count);
    }
    for (const list of lists) list.previous -= blocksWide * BLOCK_SIZE;
  }

  finish(): SymbolList[] {
    for (const list of this.lists) list.endRows();
    return this.lists;
  }
}
