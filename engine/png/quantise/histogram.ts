import { OPAQUE } from "../rgba";

/** A run this long is a flat colour, such as a background, and is counted exactly. */
const FLAT_RUN_PX = 8;
const MAX_FLAT_COLOURS = 4096;
/** The palette's cost grows with this, and its quality hardly does. */
const MAX_CELLS = 16_384;
/** Blue and alpha, then red, then green. */
const BITS_IN_TURN = [0x01010000, 0x000001, 0x000100];

export interface Tally {
  readonly pixel: number;
  readonly isFlat: boolean;
  count: number;
}

/** Counts every pixel, so that no small detail is missed. With many colours, near ones share a cell. */
export class Histogram {
  private readonly flats = new Map<number, Tally>();
  private cells = new Map<number, Tally>();
  private mask = -1;
  private coarsenings = 0;

  /** Fully transparent pixels all count as zero. */
  addRow(pixels: Int32Array, start: number, end: number): void {
    for (let x = start; x < end;) {
      const runStart = x;
      const seen = pixels[x++];
      while (x < end && pixels[x] === seen) x++;
      const pixel = seen >> 24 === 0 ? 0 : seen;
      if (pixel === 0 || x - runStart >= FLAT_RUN_PX) this.addFlat(pixel, x - runStart);
      else this.addToCell(pixel, x - runStart);
    }
    if (this.cells.size > MAX_CELLS) this.coarsen();
  }

  /** A colour can have two tallies: a flat one, and one for its shorter runs. */
  tallies(): Tally[] {
    return [...this.flats.values(), ...this.cells.values()];
  }

  private addFlat(pixel: number, count: number): void {
    const tally = this.flats.get(pixel);
    if (tally) tally.count += count;
    else if (pixel === 0 || this.flats.size < MAX_FLAT_COLOURS)
      this.flats.set(pixel, { pixel, count, isFlat: true });
    else this.addToCell(pixel, count);
  }

  private addToCell(pixel: number, count: number): void {
    const key = pixel >> 24 === -1 ? (pixel & this.mask) | OPAQUE : pixel & this.mask;
    const tally = this.cells.get(key);
    if (tally) tally.count += count;
    else this.cells.set(key, { pixel, count, isFlat: false });
  }

  private coarsen(): void {
    const turn = this.coarsenings++;
    this.mask &= ~(BITS_IN_TURN[turn % 3] << Math.floor(turn / 3));
    const finer = this.cells;
    this.cells = new Map();
    finer.forEach(({ pixel, count }) => this.addToCell(pixel, count));
  }
}
