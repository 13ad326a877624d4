import { Refusal } from "../../outcomes";
import { type HuffmanTable, LONGEST_CODE } from "../coefficients/decodingTables";
import type { ScanBits } from "./scanBits";
import type { Scan } from "./scans";

/** Passes over the blocks of a sequential or progressive scan (T.81, F.2.2 and G.2), and keeps no value. */
export class BlockSkipper {
  private readonly bits: ScanBits;
  private readonly scan: Scan;
  private readonly dcLookups: Uint16Array[];
  private readonly acLookups: Uint16Array[];
  /** Two words a block, with a bit for each coefficient that is not zero. Empty where no refinement needs them. */
  private readonly nonZero: Int32Array;
  /** How many more blocks have nothing new in this scan. */
  private endRun = 0;

  constructor(bits: ScanBits, scan: Scan, nonZero: Int32Array) {
    this.bits = bits;
    this.scan = scan;
    this.nonZero = nonZero;
    this.dcLookups = scan.channels.map(({ dcTable }) => lookupOf(dcTable));
    this.acLookups = scan.channels.map(({ acTable }) => lookupOf(acTable));
  }

  restart(number: number): void {
    this.bits.passRestart(number);
    this.endRun = 0;
  }

  skipBlock(channel: number, block: number): void {
    const { bits } = this;
    const { first, last, isRefinement } = this.scan;
    if (first === 0) bits.take(isRefinement ? 1 : bits.symbol(this.dcLookups[channel]) & 15);
    if (last === 0) return;

    const lookup = this.acLookups[channel];
    const keepsTrack = this.nonZero.length > 0;
    let index = first || 1;
    for (; index <= last && this.endRun === 0; index++) {
      const symbol = bits.symbol(lookup);
      const zeros = symbol >> 4;
      const size = symbol & 15;
      if (size === 0 && zeros < 15) {
        if (first === 0) return;
        this.endRun = (1 << zeros) + bits.take(zeros);
        break;
      }
      bits.take(size);
      index = isRefinement ? this.refineUpTo(block, index, zeros) : index + zeros;
      if (index > last) throw new Refusal("damaged", "a run past its block's end");
      if (keepsTrack && size > 0) this.nonZero[2 * block + (index >> 5)] |= 1 << index;
    }
    if (this.endRun === 0) return;
    if (isRefinement) this.refineUpTo(block, index, Infinity);
    this.endRun--;
  }

  /** Gives the index of the zero that follows so many zeros. Each other coefficient on the way takes a bit. */
  private refineUpTo(block: number, from: number, zeros: number): number {
    const { bits, nonZero } = this;
    let index = from;
    for (let left = zeros, { last } = this.scan; index <= last; index++) {
      if (nonZero[2 * block + (index >> 5)] & (1 << index)) bits.take(1);
      else if (left-- === 0) break;
    }
    return index;
  }
}

function lookupOf(table: HuffmanTable | undefined): Uint16Array {
  const lookup = new Uint16Array(table ? 1 << LONGEST_CODE : 0);
  for (const { symbol, length, start, end } of table?.codes ?? [])
    lookup.fill((symbol << 5) | length, start, end);
  return lookup;
}
