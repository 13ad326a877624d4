import type { PixelSize } from "../../../codec/size";

/** The weights of one output row add up to 2⁷, so that two sums share a 32-bit word without overflow. */
const ROW_WEIGHT = 128;
const COLUMN_WEIGHT = 256;
/** Changes are tracked for each four words of a row. */
const SPAN_BYTES = 16;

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
  /** For each output sample, its terms: an index into `halves` and a weight. */
  private readonly termStarts: Int32Array;
  private readonly termIndexes: Int32Array;
  private readonly termWeights: Int32Array;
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
    this.termStarts = new Int32Array(this.output.length + 1);
    this.termIndexes = new Int32Array((from.width + to.width) * channels);
    this.termWeights = new Int32Array(this.termIndexes.length);
    this.listTerms();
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
      this.mergeColumns(first * channels, last * channels);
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
    for (let at = 0, end = row.length - 1; at < end; at++) {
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
      changed[at >> 2] = nextChanged[at >> 2] = 1;
    }
  }

  private mergeColumns(start: number, end: number): void {
    const { halves, output, termStarts, termIndexes, termWeights } = this;
    for (let at = start, term = termStarts[start]; at < end; at++) {
      let total = 0x4000;
      for (const last = termStarts[at + 1]; term < last; term++) {
        total += halves[termIndexes[term]] * termWeights[term];
      }
      output[at] = total >> 15;
    }
  }

  private listTerms(): void {
    const { from, to, channels } = this;
    let term = 0;
    for (let outX = 0, at = 0; outX < to.width; outX++) {
      const first = Math.floor((outX * from.width) / to.width);
      const weights: number[] = [];
      for (let x = first, passed = 0; x * to.width < (outX + 1) * from.width; x++) {
        const upTo = weightBefore(x + 1, outX, from.width, to.width, COLUMN_WEIGHT);
        weights.push(upTo - passed);
        passed = upTo;
      }
      for (let channel = 0; channel < channels; channel++) {
        for (let i = 0, byte = first * channels + channel; i < weights.length; i++, byte += channels) {
          this.termIndexes[term] = (byte & ~3) | ((byte & 1) << 1) | ((byte & 2) >> 1);
          this.termWeights[term++] = weights[i];
        }
        this.termStarts[++at] = term;
      }
    }
  }
}

/** How much of an output pixel lies before an input pixel. Rounding edges makes the weights add up exactly. */
function weightBefore(input: number, output: number, inputs: number, outputs: number, whole: number): number {
  return Math.round(Math.min(1, Math.max(0, (input * outputs) / inputs - output)) * whole);
}
