import { isOpaque, OPAQUE } from "../rgba";
import { runEnd } from "../runs";

/** A run this long is a flat colour, such as a background, and is counted exactly. */
const FLAT_RUN_PX = 8;
const MAX_FLAT_COLOURS = 4096;
/** The palette's cost grows with this, and its quality hardly does. */
const MAX_CELLS = 16_384;
/** Once there are that many colours, grain is counted in one row of so many. Flat and translucent pixels always count. */
const PHOTO_ROW_STEP = 3;
/** Blue and alpha, then red, then green. */
const BITS_IN_TURN = [0x01010000, 0x000001, 0x000100];

export interface Tally {
  readonly pixel: number;
  readonly isFlat: boolean;
  count: number;
}

/** Counts a picture's colours. With many of them, near ones share a cell. */
export class Histogram {
  private readonly flats = new Map<number, Tally>();
  private cells = new Map<number, Tally>();
  private mask = -1;
  /** Keeps all of alpha, so that no opaque pixel shares a cell with a translucent one. */
  private opaqueMask = -1;
  private coarsenings = 0;
  private rowCount = 0;
  /** Until then no row may be passed over, or the palette could lack an opaque colour. */
  private hasOpaque = false;

  /** Fully transparent pixels all count as zero. */
  addRow(row: Int32Array): void {
    const step = this.coarsenings > 0 && this.hasOpaque ? PHOTO_ROW_STEP : 1;
    const opaqueWeight = this.rowCount++ % step === 0 ? step : 0;
    for (let x = 0, end = row.length; x < end;) {
      const pixel = row[x++];
      let count = 1;
      if (row[x] === pixel) {
        const start = x - 1;
        x = runEnd(row, x, pixel);
        count = x - start;
      }
      const alpha = pixel >>> 24;
      if (alpha === 0) this.addFlat(0, count);
      else if (count >= FLAT_RUN_PX) this.addFlat(pixel, count);
      else if (alpha !== 255) this.addToCell(pixel, count);
      else if (opaqueWeight > 0) this.addToCell(pixel, count * opaqueWeight);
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
    const key = pixel & (pixel >> 24 === -1 ? this.opaqueMask : this.mask);
    const tally = this.cells.get(key);
    if (tally) tally.count += count;
    else {
      this.cells.set(key, { pixel, count, isFlat: false });
      if (isOpaque(pixel)) this.hasOpaque = true;
    }
  }

  private coarsen(): void {
    const turn = this.coarsenings++;
    this.mask &= ~(BITS_IN_TURN[turn % 3] << Math.floor(turn / 3));
    this.opaqueMask = this.mask | OPAQUE;
    const finer = this.cells;
    this.cells = new Map();
    finer.forEach(({ pixel, count }) => this.addToCell(pixel, count));
  }
}
