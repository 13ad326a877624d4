import type { PixelSize } from "../../../codec/size";
import type { Job } from "../../../job";
import type { Plane } from "../../../jpeg/coefficients/plane";

/** A barcode is about half ink, and changes everywhere. Print is paler, and has gaps between its lines. */
const CODE = { sideCells: 4, minSpread: 70, maxOffCentre: 64 };
/** Spreads, of 255: up to the first a cell is flat, and from the second it holds an edge. */
const MAX_FLAT_SPREAD = 2;
const MIN_EDGE_SPREAD = 20;
const SAME_TONE = 8;
const MAX_TINT = 12;
const MAX_THIRD_TONE_SHARE = 0.001;
/** About how large a JPEG coefficient is, by the number of its bits. */
const AMOUNTS = Uint16Array.from({ length: 16 }, (_, size) => 0.75 * 2 ** size);

/** A square, in the pixels of a look. */
export interface Patch {
  readonly left: number;
  readonly top: number;
  readonly side: number;
}

/** A quick look at a picture at a smaller size, in cells of 8 by 8 pixels, for what shrinking must not blur. */
export class Look {
  readonly size: PixelSize;
  private readonly source: PixelSize;
  private readonly columns: number;
  private readonly means: Uint8ClampedArray;
  /** Standard deviations. */
  private readonly spreads: Uint8ClampedArray;
  private readonly sums: Int32Array;
  private readonly squares: Int32Array;
  /** For each column of pixels, where it is sampled in a row of the source. */
  private offsets?: Int32Array;
  /** One for about each four cells, as three numbers: luma and chroma, or green, red and blue. */
  private readonly colours: number[] = [];
  private rowsIn = 0;
  private rows = 0;

  constructor(source: PixelSize, size: PixelSize) {
    const { width, height } = size;
    this.source = source;
    this.size = size;
    this.columns = width >> 3;
    this.means = new Uint8ClampedArray(this.columns * (height >> 3));
    this.spreads = new Uint8ClampedArray(this.means.length);
    this.sums = new Int32Array(this.columns);
    this.squares = new Int32Array(this.columns);
  }

  /** Patches that may be part of a barcode. No two overlap much. */
  findDensePatches(): Patch[] {
    const { columns, means, spreads } = this;
    const { minSpread, maxOffCentre, sideCells } = CODE;
    const patches: Patch[] = [];
    // The side of the largest such square that ends at each cell.
    const sides = new Uint8Array(means.length);
    for (let at = 0, end = means.length; at < end; at++) {
      if (spreads[at] < minSpread || Math.abs(means[at] - 128) > maxOffCentre) continue;
      const isInside = at > columns && at % columns > 0;
      sides[at] = 1 + (isInside ? Math.min(sides[at - 1], sides[at - columns], sides[at - columns - 1]) : 0);
      if (sides[at] < sideCells) continue;
      sides[at] = 0;
      const [left, top] = [at % columns, Math.floor(at / columns)].map((cell) => 8 * (cell + 1 - sideCells));
      patches.push({ left, top, side: 8 * sideCells });
    }
    return patches;
  }

  /** Its flat parts have two tones at most, most of the rest is edges, and its colours are mixes of two. */
  get mayBeTwoTones(): boolean {
    const { means, spreads } = this;
    const flats = new Int32Array(256);
    let edges = 0;
    let gentle = 0;
    for (let at = 0, end = means.length; at < end; at++) {
      if (spreads[at] <= MAX_FLAT_SPREAD) flats[means[at]]++;
      else if (spreads[at] < MIN_EDGE_SPREAD) gentle++;
      else edges++;
    }
    for (let tones = 0; tones < 2; tones++) {
      const commonest = flats.indexOf(Math.max(...flats));
      flats.fill(0, Math.max(0, commonest - SAME_TONE), commonest + SAME_TONE + 1);
    }
    const thirdTones = flats.reduce((sum, count) => sum + count);
    return edges > gentle && thirdTones <= means.length * MAX_THIRD_TONE_SHARE && lieOnOneLine(this.colours);
  }

  /** Takes a row of the source. Each cell gets 16 samples: its green, or of inks its black. */
  addRow(row: Uint8Array, channels: number): void {
    const { columns, sums, squares, size, source } = this;
    if (this.rowsIn++ * size.height < this.rows * source.height) return;
    const y = this.rows++;
    if (y % 16 === 0 && channels === 3) {
      const step = 3 * Math.round((16 * source.width) / size.width);
      for (let at = 0; at < row.length; at += step) this.colours.push(row[at + 1], row[at], row[at + 2]);
    }
    if (y % 2 === 0) return;
    const offsets = (this.offsets ??= Int32Array.from(
      { length: size.width },
      (_, x) => Math.floor((x * source.width) / size.width) * channels + (channels === 4 ? 3 : channels >> 1),
    ));
    for (let column = 0, x = (y >> 1) & 1; column < columns; column++, x += 8) {
      const a = row[offsets[x]];
      const b = row[offsets[x + 2]];
      const c = row[offsets[x + 4]];
      const d = row[offsets[x + 6]];
      sums[column] += a + b + c + d;
      squares[column] += a * a + b * b + c * c + d * d;
    }
    if (y % 8 < 7) return;
    for (let column = 0, cell = (y >> 3) * columns; column < columns; column++, cell++) {
      const sum = sums[column];
      const scatter = 16 * squares[column] - sum * sum;
      this.means[cell] = sum >> 4;
      if (scatter > 0) this.spreads[cell] = Math.sqrt(scatter) / 16;
    }
    sums.fill(0);
    squares.fill(0);
  }

  /** Takes a JPEG of the look's size. Its blocks need no transform: their energy is their variance (Parseval). */
  async addPlanes([luma, blue, red]: readonly Plane[], job: Job): Promise<void> {
    const { dc, dcStride, steps, rows } = luma;
    const { columns, means, spreads } = this;
    const [amounts, energies] = [AMOUNTS, new Float64Array(dcStride)];
    for (let row = 0; row < rows.length && row * columns < means.length; row++) {
      const coefficients = rows[row];
      for (let at = 0, end = coefficients.length; at < end; at++) {
        const coefficient = coefficients[at];
        const amount = amounts[coefficient & 15] * steps[(coefficient >> 14) & 63];
        energies[coefficient >> 20] += amount * amount;
      }
      for (let column = 0, cell = row * columns; column < columns; column++, cell++) {
        means[cell] = 128 + ((dc[row * dcStride + column] * steps[0]) >> 3);
        if (energies[column] > 0) spreads[cell] = Math.sqrt(energies[column]) / 8;
      }
      energies.fill(0);
      if (red && luma.across === 2 && luma.down === 2 && row % 2 === 1) this.addChroma(row, blue, red);
      if (job.isDue()) await job.checkpoint();
    }
  }

  /** A chroma block covers two cells of this row, and the two above them. */
  private addChroma(row: number, blue: Plane, red: Plane): void {
    const { columns, means, colours } = this;
    for (let column = 1, block = (row >> 1) * blue.dcStride; column < columns; column += 2, block++) {
      const cell = row * columns + column;
      const mean = (means[cell] + means[cell - 1] + means[cell - columns] + means[cell - columns - 1]) >> 2;
      colours.push(mean, (blue.dc[block] * blue.steps[0]) >> 3, (red.dc[block] * red.steps[0]) >> 3);
    }
  }
}

/** That from the darkest colour to the lightest. */
function lieOnOneLine(colours: readonly number[]): boolean {
  let [dark, light] = [0, 0];
  for (let at = 0; at < colours.length; at += 3) {
    if (colours[at] < colours[dark]) dark = at;
    if (colours[at] > colours[light]) light = at;
  }
  for (let at = 0; at < colours.length; at += 3) {
    const mix = (colours[at] - colours[dark]) / (colours[light] - colours[dark]);
    for (let part = 1; part < 3; part++) {
      const expected = colours[dark + part] + mix * (colours[light + part] - colours[dark + part]);
      if (Math.abs(colours[at + part] - expected) > MAX_TINT) return false;
    }
  }
  return true;
}
