import { forwardDct, NATURAL_ORDER } from "../../../jpeg/coefficients/dct";
import { firstOfBlock, packedCoefficient, type Plane } from "../../../jpeg/coefficients/plane";

/** In place of a sample that nobody will see. */
export const HIDDEN = -1;
/** Below a half, since a coefficient that is only just worth one step costs more than it shows. */
const ROUNDING = 0.3;

/** Codes a layer's blocks, of which only some samples show. The others are given whatever values code best. */
export class BlockWriter {
  /** Fill these, then call `write`. */
  readonly samples = new Int16Array(64);
  private readonly plane: Pick<Plane, "steps" | "dc" | "dcStride">;
  private readonly maxGrain: number;
  private readonly spare = new Int16Array(64);
  private readonly exact = new Float64Array(64);
  private readonly row: Int32Array;
  private length = 0;
  private lastDc = 0;

  /** A block that strays from its mean by no more than `maxGrain`, as a root mean square, is coded flat. */
  constructor(plane: Pick<Plane, "steps" | "dc" | "dcStride">, maxGrain: number) {
    this.plane = plane;
    this.maxGrain = maxGrain;
    this.row = new Int32Array(64 * plane.dcStride);
  }

  write(row: number, column: number): void {
    const { samples, plane } = this;
    let count = 0;
    let sum = 0;
    let squares = 0;
    for (let at = 0; at < 64; at++) {
      const sample = samples[at];
      if (sample < 0) continue;
      count++;
      sum += sample;
      squares += sample * sample;
    }
    if (count > 0) {
      const isFlat = squares - (sum * sum) / count <= count * this.maxGrain ** 2;
      const dc = ((isFlat ? sum / count : this.writeDetail(column)) - 128) * (8 / plane.steps[0]);
      // Flickering between two values would cost bits, and show as blotches.
      if (Math.abs(dc - this.lastDc) > 1 - ROUNDING) this.lastDc = Math.round(dc);
    }
    plane.dc[row * plane.dcStride + column] = this.lastDc;
  }

  /** For a block of which nothing shows. */
  skip(row: number, column: number): void {
    this.plane.dc[row * this.plane.dcStride + column] = this.lastDc;
  }

  /** Takes a block over as another plane of the same shape and steps has coded it. */
  copy({ rows, dc, dcStride }: Plane, row: number, column: number): void {
    const coded = rows[row];
    for (let at = firstOfBlock(coded, column); at < coded.length && coded[at] >> 20 === column; at++) {
      this.row[this.length++] = coded[at];
    }
    this.plane.dc[row * dcStride + column] = this.lastDc = dc[row * dcStride + column];
  }

  takeRow(): Int32Array {
    const row = this.row.slice(0, this.length);
    this.length = 0;
    return row;
  }

  /** Gives the block's mean. */
  private writeDetail(column: number): number {
    const { exact, row } = this;
    const { steps } = this.plane;
    const order = NATURAL_ORDER;
    while (this.fillFromNeighbours());
    forwardDct(this.samples, exact);
    for (let index = 1; index < 64; index++) {
      const value = exact[order[index]];
      const amount = (Math.abs(value) / steps[index] + ROUNDING) | 0;
      if (amount > 0)
        row[this.length++] = packedCoefficient(64 * column + index, value > 0 ? amount : -amount);
    }
    return exact[0] / 8;
  }

  /** Fills the hidden samples that touch known ones, and tells whether any are left. */
  private fillFromNeighbours(): boolean {
    const { samples, spare } = this;
    spare.set(samples);
    let isLeft = false;
    for (let at = spare.indexOf(HIDDEN); at >= 0; at = spare.indexOf(HIDDEN, at + 1)) {
      const left = at & 7 ? spare[at - 1] : -1;
      const right = ~at & 7 ? spare[at + 1] : -1;
      const above = at > 7 ? spare[at - 8] : -1;
      const below = at < 56 ? spare[at + 8] : -1;
      const missing = (left >>> 31) + (right >>> 31) + (above >>> 31) + (below >>> 31);
      if (missing === 4) isLeft = true;
      else samples[at] = (left + right + above + below + missing) / (4 - missing) + 0.5;
    }
    return isLeft;
  }
}
