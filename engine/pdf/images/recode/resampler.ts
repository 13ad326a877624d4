import type { PixelSize } from "../../../codec/size";

/** The weights of one output row add up to 2⁷, so that two sums share a 32-bit word without overflow. */
const ROW_WEIGHT = 128;
const COLUMN_WEIGHT = 256;
/** Changes are tracked for each four words of a row. */
const SPAN_BYTES = 16;

/** One input pixel's part in an output pixel. Objects, because Hermes reads a property faster than a typed array. */
interface Term {
  readonly weight: number;
  /** Where each of its channels is among the 16-bit sums. */
  readonly first: number;
  readonly second: number;
  readonly third: number;
  readonly fourth: number;
  readonly next: Term | null;
}

/**
 * Shrinks rows of 8-bit samples by area: each new pixel is the mean of all that it covers. It works only where a
 * row differs from the one above, since the large images that reach it are mostly flat.
 */
export class Resampler {
  private readonly from: PixelSize;
  private readonly to: PixelSize;
  private readonly channels: number;
  private readonly row: Int32Array;
  private readonly rowBytes: Uint8Array;
  private readonly above: Int32Array;
  /** What this output row comes to if no more changes: 16-bit sums for each word's bytes 0, 2, 1 and 3. */
  private readonly sums: Int32Array;
  private readonly halves: Uint16Array;
  private readonly nextSums: Int32Array;
  /** Spans in which this output row differs from the one before, and in which the next will. */
  private readonly changed: Uint8Array;
  private readonly nextChanged: Uint8Array;
  private readonly output: Uint8Array;
  /** A chain for each output pixel. */
  private readonly terms: readonly (Term | null)[];
  private rowsIn = 0;
  private rowsOut = 0;

  constructor(from: PixelSize, to: PixelSize, channels: number) {
    const words = Math.ceil((from.width * channels) / 4);
    this.from = from;
    this.to = to;
    this.channels = channels;
    this.row = new Int32Array(words + 1);
    this.rowBytes = new Uint8Array(this.row.buffer);
    this.above = new Int32Array(words + 1);
    this.sums = new Int32Array(2 * words);
    this.halves = new Uint16Array(this.sums.buffer);
    this.nextSums = new Int32Array(2 * words);
    // One more than the spans, so that every run of changes has an end.
    this.changed = new Uint8Array(Math.ceil((4 * words) / SPAN_BYTES) + 1);
    this.nextChanged = new Uint8Array(this.changed.length);
    this.output = new Uint8Array(to.width * channels);
    this.terms = Array.from({ length: to.width }, (_, x) => this.termsOf(x));
  }

  /** Gives an output row whenever one is complete. It is valid until the next call. */
  push(row: Uint8Array): Uint8Array | null {
    const { from, to, channels, changed } = this;
    this.rowBytes.set(row);
    this.row[this.row.length - 1] ^= 1;
    this.addChanges(
      ROW_WEIGHT - weightBefore(this.rowsIn++, this.rowsOut, from.height, to.height, ROW_WEIGHT),
    );
    this.above.set(this.row);
    if (this.rowsIn * to.height < (this.rowsOut + 1) * from.height) return null;

    const columnAt = (span: number): number => (span * SPAN_BYTES) / channels;
    for (let end = 0, start = changed.indexOf(1); start >= 0; start = changed.indexOf(1, end)) {
      end = changed.indexOf(0, start);
      const first = Math.floor((Math.floor(columnAt(start)) * to.width) / from.width);
      const last = Math.min(to.width, Math.ceil((Math.ceil(columnAt(end)) * to.width) / from.width));
      this.mergeColumns(first, last);
    }
    this.sums.set(this.nextSums);
    changed.set(this.nextChanged);
    this.nextChanged.fill(0);
    this.rowsOut++;
    return this.output;
  }

  /** The hot loops spell their constants out, because on an interpreter each name is a load. */
  private addChanges(weightLeft: number): void {
    const { row, above, sums, nextSums, changed, nextChanged } = this;
    for (let at = 0, span = -1, end = row.length - 1; at < end; at++) {
      // The word after the row always differs, so this needs no other end.
      while (
        row[at] === above[at] &&
        row[++at] === above[at] &&
        row[++at] === above[at] &&
        row[++at] === above[at] &&
        row[++at] === above[at] &&
        row[++at] === above[at]
      )
        at++;
      if (at >= end) return;
      const word = row[at];
      const old = above[at];
      const even = word & 0xff00ff;
      const odd = (word >> 8) & 0xff00ff;
      const sumAt = at << 1;
      sums[sumAt] += (even - (old & 0xff00ff)) * weightLeft;
      sums[sumAt + 1] += (odd - ((old >> 8) & 0xff00ff)) * weightLeft;
      nextSums[sumAt] = even << 7;
      nextSums[sumAt + 1] = odd << 7;
      if (at >> 2 !== span) changed[(span = at >> 2)] = nextChanged[span] = 1;
    }
  }

  private mergeColumns(start: number, end: number): void {
    const { halves, output, terms, channels } = this;
    const hasColours = channels > 1;
    const hasBlack = channels > 3;
    for (let x = start, at = start * channels; x < end; x++) {
      let first = 0x4000;
      let second = 0x4000;
      let third = 0x4000;
      let fourth = 0x4000;
      for (let term = terms[x]; term; term = term.next) {
        const { weight } = term;
        first += halves[term.first] * weight;
        if (!hasColours) continue;
        second += halves[term.second] * weight;
        third += halves[term.third] * weight;
        if (hasBlack) fourth += halves[term.fourth] * weight;
      }
      output[at++] = first >> 15;
      if (!hasColours) continue;
      output[at++] = second >> 15;
      output[at++] = third >> 15;
      if (hasBlack) output[at++] = fourth >> 15;
    }
  }

  private termsOf(outX: number): Term | null {
    const { from, to, channels } = this;
    let next: Term | null = null;
    for (let x = Math.floor((outX * from.width) / to.width), passed = 0; passed < COLUMN_WEIGHT; x++) {
      const weight = weightBefore(x + 1, outX, from.width, to.width, COLUMN_WEIGHT) - passed;
      const at = x * channels;
      next = {
        weight,
        first: sumOf(at),
        second: sumOf(at + 1),
        third: sumOf(at + 2),
        fourth: sumOf(at + 3),
        next,
      };
      passed += weight;
    }
    return next;
  }
}

function sumOf(byte: number): number {
  return (byte & ~3) | ((byte & 1) << 1) | ((byte & 2) >> 1);
}

/** How much of an output pixel lies before an input pixel. Rounding edges makes the weights add up exactly. */
function weightBefore(input: number, output: number, inputs: number, outputs: number, whole: number): number {
  return Math.round(Math.min(1, Math.max(0, (input * outputs) / inputs - output)) * whole);
}
