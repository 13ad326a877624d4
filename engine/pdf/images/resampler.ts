export interface Size {
  readonly width: number;
  readonly height: number;
}

/** The weights of one output row add up to 2⁷, so that two sums share a 32-bit word without overflow. */
const ROW_WEIGHT_BITS = 7;
const COLUMN_WEIGHT_BITS = 8;
const EVEN_BYTES = 0x00ff00ff;

/** Shrinks rows of 8-bit samples by area: each new pixel is the mean of all that it covers. */
export class Resampler {
  private readonly from: Size;
  private readonly to: Size;
  private readonly channels: number;
  private readonly row: Uint8Array;
  private readonly rowWords: Int32Array;
  /** Four 16-bit sums for each word of a row, in the order of its bytes 0, 2, 1, 3. */
  private readonly sumWords: Int32Array;
  private readonly sums: Uint16Array;
  private readonly output: Uint8Array;
  /** For each output sample, its terms: an index into `sums` and a weight. */
  private readonly termEnds: Int32Array;
  private readonly termIndexes: Int32Array;
  private readonly termWeights: Int32Array;
  private rowsIn = 0;
  private rowsOut = 0;

  constructor(from: Size, to: Size, channels: number) {
    this.from = from;
    this.to = to;
    this.channels = channels;
    this.rowWords = new Int32Array(Math.ceil((from.width * channels) / 4));
    this.row = new Uint8Array(this.rowWords.buffer);
    this.sumWords = new Int32Array(this.rowWords.length * 2);
    this.sums = new Uint16Array(this.sumWords.buffer);
    this.output = new Uint8Array(to.width * channels);
    this.termEnds = new Int32Array(this.output.length);
    this.termIndexes = new Int32Array((from.width + to.width) * channels);
    this.termWeights = new Int32Array(this.termIndexes.length);
    this.listTerms();
  }

  /** Gives an output row whenever one is complete. It is valid until the next call. */
  push(row: Uint8Array): Uint8Array | null {
    const { from, to } = this;
    const y = this.rowsIn++;
    this.row.set(row);
    this.addRow(weightOf(y, this.rowsOut, from.height, to.height, ROW_WEIGHT_BITS));
    if (this.rowsIn * to.height < (this.rowsOut + 1) * from.height) return null;
    this.mergeColumns();
    this.sumWords.fill(0);
    this.addRow(weightOf(y, ++this.rowsOut, from.height, to.height, ROW_WEIGHT_BITS));
    return this.output;
  }

  private addRow(weight: number): void {
    if (weight === 0) return;
    const { rowWords, sumWords } = this;
    for (let at = 0, sumAt = 0, end = rowWords.length; at < end; at++, sumAt += 2) {
      const word = rowWords[at];
      if (word === 0) continue;
      sumWords[sumAt] += (word & EVEN_BYTES) * weight;
      sumWords[sumAt + 1] += ((word >> 8) & EVEN_BYTES) * weight;
    }
  }

  private mergeColumns(): void {
    const { sums, output, termEnds, termIndexes, termWeights } = this;
    const shift = ROW_WEIGHT_BITS + COLUMN_WEIGHT_BITS;
    const half = 1 << (shift - 1);
    for (let at = 0, term = 0, end = output.length; at < end; at++) {
      let total = half;
      for (const last = termEnds[at]; term < last; term++)
        total += sums[termIndexes[term]] * termWeights[term];
      output[at] = total >> shift;
    }
  }

  private listTerms(): void {
    const { from, to, channels } = this;
    let term = 0;
    for (let at = 0; at < this.output.length; at++) {
      const outX = Math.floor(at / channels);
      for (let x = Math.floor((outX * from.width) / to.width); x * to.width < (outX + 1) * from.width; x++) {
        const byte = x * channels + (at % channels);
        this.termIndexes[term] = (byte & ~3) | ((byte & 1) << 1) | ((byte & 2) >> 1);
        this.termWeights[term++] = weightOf(x, outX, from.width, to.width, COLUMN_WEIGHT_BITS);
      }
      this.termEnds[at] = term;
    }
  }
}

/** The share of an output pixel that an input pixel covers. Rounding the edges makes the shares add up exactly. */
function weightOf(input: number, output: number, inputs: number, outputs: number, bits: number): number {
  const edge = (at: number): number =>
    Math.round(Math.min(1, Math.max(0, (at * outputs) / inputs - output)) * (1 << bits));
  return edge(input + 1) - edge(input);
}
