import { forEachRow } from "./grid";
import { placesOf, type Raster } from "./raster";

/** Luma, and then chroma if the page has any. */
type Channels = readonly Raster[];

/** How much more squared error than the plain JPEG's a window may have, as a share of its own variance. */
const MAX_LOSS = 0.15;
/** A coarser mask has larger quarters, which hide more of the plain JPEG's blur. Below this dpi the share grows to match. */
const FULL_DPI = 210;
/** So much more squared error in each quarter is only grain. */
const GRAIN_ERROR = 15;
/** Where no ink is drawn, both are blurs, and two JPEGs of one place differ by chance by this factor. */
const BLUR_LEEWAY = 1.5;
/** Solid ink must be featureless. A window's test would miss print on a narrow band, beside the band's own edges. */
const MAX_HIDDEN_VARIANCE = 200;
const INK_IN_HALF_BYTE = [4, 3, 3, 2, 3, 2, 2, 1, 3, 2, 2, 1, 2, 1, 1, 0];
/** For a byte of the mask: the ink in its left half, times 256, plus that in its right. */
const INK_IN_HALVES = new Uint16Array(256).map(
  (_, byte) => 256 * INK_IN_HALF_BYTE[byte >> 4] + INK_IN_HALF_BYTE[byte & 15],
);

/** Gives a picture's value at a quarter of a cell, by its column and row among all quarters. */
type Sampler = (x: number, y: number) => number;

/**
 * Compares the layers, drawn as they were coded, with the source, beside what the plain JPEG would show. It sees
 * only pictures, and none of the decisions that made them. The unit is a quarter of a cell, about 0.4 mm.
 */
export class Guard {
  private readonly source: Channels;
  private readonly plain: Channels;
  private readonly ink: Channels;
  private readonly bits: Uint8Array;
  private readonly maxLoss: number;
  /** For each cell, over its quarters and channels: the layers' squared error less the plain JPEG's. */
  private readonly excess: Int32Array;
  /** For a cell of solid ink: the variance of the source's quarters. */
  private readonly hidden: Int32Array;
  /** For each channel and cell, over its quarters: the source's values and their squares. */
  private readonly sums: Int16Array[];
  private readonly squares: Int32Array;
  private readonly isMeasured: Uint8Array;
  /** For each quarter of the cell at hand, how many of its 16 pixels are ink. */
  private readonly coverage = new Uint8Array(4);

  /** `bits` is the mask, which may change between calls. */
  constructor(source: Channels, plain: Channels, ink: Channels, bits: Uint8Array, dpi: number) {
    const cellCount = source[0].lows.length;
    this.source = source;
    this.plain = plain;
    this.ink = ink;
    this.bits = bits;
    this.maxLoss = MAX_LOSS * Math.max(1, FULL_DPI / dpi) ** 2;
    this.excess = new Int32Array(cellCount);
    this.hidden = new Int32Array(cellCount);
    this.sums = source.map(() => new Int16Array(cellCount));
    this.squares = new Int32Array(cellCount);
    this.isMeasured = new Uint8Array(cellCount);
  }

  /** The middles of the windows, three cells a side, that lose. `redrawn` marks what has changed since the last call. */
  async findLosses(paper: Channels, redrawn: Uint8Array): Promise<number[]> {
    const [page] = this.source;
    const { excess, hidden, squares, isMeasured } = this;
    const measures = paper.map((channel, at) => this.measurerOf(at, channel));
    await forEachRow(page, (start, end, row) => {
      for (let cell = start; cell < end; cell++) {
        if (!redrawn[cell]) continue;
        excess[cell] = hidden[cell] = squares[cell] = 0;
        isMeasured[cell] = 1;
        this.countInk(8 * start + cell - start, page.columns);
        for (let at = 0; at < measures.length; at++) measures[at](cell, 2 * (cell - start), 2 * row);
      }
    });
    const losses: number[] = [];
    const least = 4 * GRAIN_ERROR;
    await forEachRow(page, (start, end) => {
      for (let cell = start; cell < end; cell++) {
        const isWorse = excess[cell] > least && this.loses(cell, cell === start, cell === end - 1);
        if (isWorse || hidden[cell] > MAX_HIDDEN_VARIANCE) losses.push(cell);
      }
    });
    return losses;
  }

  private countInk(at: number, step: number): void {
    const { bits, coverage } = this;
    const inkIn = INK_IN_HALVES;
    for (let half = 0; half < 4; half += 2, at += step) {
      const both =
        inkIn[bits[at]] + inkIn[bits[(at += step)]] + inkIn[bits[(at += step)]] + inkIn[bits[(at += step)]];
      coverage[half] = both >> 8;
      coverage[half + 1] = both;
    }
  }

  private loses(middle: number, isFirst: boolean, isLast: boolean): boolean {
    const { excess, squares, isMeasured } = this;
    const [luma, blue, red] = this.sums;
    const { columns } = this.source[0];
    let [count, lost, variation, lumaSum, blueSum, redSum] = [0, 0, 0, 0, 0, 0];
    for (let line = middle - columns; line <= middle + columns; line += columns) {
      for (let cell = isFirst ? line : line - 1, last = isLast ? line : line + 1; cell <= last; cell++) {
        if (!isMeasured[cell]) continue;
        count += 4;
        lost += excess[cell];
        variation += squares[cell];
        lumaSum += luma[cell];
        if (!blue) continue;
        blueSum += blue[cell];
        redSum += red[cell];
      }
    }
    variation -= (lumaSum * lumaSum + blueSum * blueSum + redSum * redSum) / count;
    return lost > this.maxLoss * variation + count * GRAIN_ERROR;
  }

  /** Gives what adds one channel of a cell to the totals, given the cell and its first quarter. */
  private measurerOf(channel: number, paper: Raster): (cell: number, left: number, top: number) => void {
    const { excess, hidden, squares, coverage } = this;
    const [page] = this.source;
    const source = this.source[channel];
    const sums = this.sums[channel];
    const sourceAt = channel === 0 ? meansOf(page) : samplerOf(source, page);
    const [plainAt, paperAt, inkAt] = [this.plain[channel], paper, this.ink[channel]].map((picture) =>
      samplerOf(picture, page),
    );
    const { lows, highs } = source;
    const [across, down] = [source.width / page.width / 2, source.height / page.height / 2];
    return (cell, left, top) => {
      const own = (((top + 1) * down) | 0) * source.columns + (((left + 1) * across) | 0);
      // Where the source is flat, one quarter speaks for all four.
      const side = lows[own] === highs[own] ? 1 : 2;
      let errors = 0;
      let plainErrors = 0;
      let ink = 0;
      let sum = 0;
      let square = 0;
      for (let y = top; y < top + side; y++) {
        for (let x = left; x < left + side; x++) {
          const inked = coverage[2 * (y - top) + x - left];
          const truth = sourceAt(x, y);
          const ground = paperAt(x, y);
          const error = (inked === 0 ? ground : ground + (((inkAt(x, y) - ground) * inked) >> 4)) - truth;
          const plainError = plainAt(x, y) - truth;
          errors += error * error;
          plainErrors += plainError * plainError;
          ink += inked;
          sum += truth;
          square += truth * truth;
        }
      }
      if (ink === 64) hidden[cell] += (4 * square - sum * sum) >> 4;
      const weight = side === 1 ? 4 : 1;
      excess[cell] += weight * (errors - (ink > 0 ? plainErrors : (plainErrors * BLUR_LEEWAY) | 0));
      squares[cell] += weight * square;
      sums[cell] = weight * sum;
    };
  }
}

function meansOf({ pixels, columns }: Raster): Sampler {
  const words = new Int32Array(pixels.buffer);
  return (x, y) => {
    let pairs = 0;
    for (let at = 8 * y * columns + x, line = 0; line < 4; line++, at += 2 * columns) {
      const word = words[at];
      pairs += (word & 0xff00ff) + ((word >> 8) & 0xff00ff);
    }
    return ((pairs & 0xffff) + (pairs >> 16) + 8) >> 4;
  };
}

/** Bilinear, as viewers stretch a coarser picture over the page. */
function samplerOf({ pixels, columns, width, height }: Raster, page: Raster): Sampler {
  const xs = placesOf(2 * page.columns, page.width / 4, width);
  const ys = placesOf(2 * page.rows, page.height / 4, height);
  const stride = 8 * columns;
  return (x, y) => {
    const left = xs[x];
    const top = ys[y];
    const at = (top >> 8) * stride + (left >> 8);
    const across = left & 255;
    const upper = pixels[at] * (256 - across) + pixels[at + 1] * across;
    const lower = pixels[at + stride] * (256 - across) + pixels[at + stride + 1] * across;
    return (upper * (256 - (top & 255)) + lower * (top & 255) + 0x8000) >> 16;
  };
}
