import { HIDDEN } from "./blockWriter";
import { forEachOf, newMap } from "./grid";
import type { Page } from "./page";
import type { Raster } from "./raster";

/** Paper beside print is spread under it only if it is within this much of the print's ground, of 255. */
const MAX_SPREAD_STEP = 80;

/** What shows of a page's paper: the pixels that are neither ink nor within two of it, where a stroke's blur lies. */
export class BarePaper {
  private readonly page: Page;
  /** A bit for each such pixel. */
  private readonly bits: Uint8Array;

  constructor(page: Page) {
    this.page = page;
    this.bits = new Uint8Array(page.mask.bits.length).fill(0xff);
  }

  /** To be called once the mask has changed in these cells. */
  async update(changed: readonly number[]): Promise<void> {
    const { raster } = this.page;
    const { columns } = raster;
    const isDone = newMap(raster);
    await forEachOf(changed, raster, (middle) => {
      for (let line = middle - columns; line <= middle + columns; line += columns) {
        for (let cell = line - 1; cell <= line + 1; cell++) {
          if (isDone[cell] !== 0) continue;
          isDone[cell] = 1;
          this.updateCell(cell);
        }
      }
    });
  }

  /** Gives each sample of a block the mean of its bare pixels. `xs` and `ys` are the samples' edges in the raster. */
  sampleTones(samples: Int16Array, xs: Int32Array, ys: Int32Array): void {
    const { bits } = this;
    const { columns, pixels } = this.page.raster;
    const stride = 8 * columns;
    let darkest = Infinity;
    let lightest = -Infinity;
    for (let y = 0, to = 0; y < 8; y++) {
      const top = ys[y] * stride;
      const bottom = ys[y + 1] * stride;
      for (let x = 0; x < 8; x++) {
        const left = xs[x];
        const right = xs[x + 1];
        let sum = 0;
        let count = 0;
        // Every other pixel, as on a chessboard, tells the mean as well as all of them.
        for (let line = top, odd = 0; line < bottom; line += stride, odd ^= 1) {
          for (let at = line + left + odd, end = line + right; at < end; at += 2) {
            if (((bits[at >> 3] << (at & 7)) & 0x80) === 0) continue;
            sum += pixels[at];
            count++;
          }
        }
        const mean = count > 0 ? ((sum + (count >> 1)) / count) | 0 : HIDDEN;
        samples[to++] = mean;
        if (count === 0) continue;
        if (mean < darkest) darkest = mean;
        if (mean > lightest) lightest = mean;
      }
    }
    // Gaps in the ink show the paper under it, so nothing unlike the print's ground may be spread there.
    const { cells, grounds } = this.page.print;
    for (let at = 0; at < 64; at++) {
      if (samples[at] >= 0) continue;
      const cell = (ys[at >> 3] >> 3) * columns + (xs[at & 7] >> 3);
      const ground = grounds[cell];
      const maySpread =
        darkest <= lightest && darkest > ground - MAX_SPREAD_STEP && lightest < ground + MAX_SPREAD_STEP;
      if (cells[cell] && !maySpread) samples[at] = ground;
    }
  }

  /** As `sampleTones`, for a channel of chroma. That is smooth, so the pixel in a sample's middle speaks for it. */
  sampleTints(channel: Raster, samples: Int16Array, xs: Int32Array, ys: Int32Array): void {
    const { bits } = this;
    const { columns, width, height } = this.page.raster;
    const { pixels } = channel;
    const across = channel.width / width;
    const down = channel.height / height;
    for (let row = 0, to = 0; row < 8; row++) {
      const y = (ys[row] + ys[row + 1] - 1) >> 1;
      const bitLine = y * columns;
      const line = ((y * down) | 0) * 8 * channel.columns;
      for (let column = 0; column < 8; column++) {
        const x = (xs[column] + xs[column + 1] - 1) >> 1;
        const isBare = (bits[bitLine + (x >> 3)] << (x & 7)) & 0x80;
        samples[to++] = isBare ? pixels[line + ((x * across) | 0)] : HIDDEN;
      }
    }
  }

  /** Erodes the mask's paper: two pixels each way along the three nearest rows, and two straight up and down. */
  private updateCell(cell: number): void {
    const { bits } = this;
    const { columns } = this.page.raster;
    const mask = this.page.mask.bits;
    const column = cell % columns;
    const first = 8 * (cell - column) + column;
    let above = 0xff;
    let level = 0xff;
    for (let y = -1, at = first - columns; y <= 8; y++, at += columns) {
      const three = ((mask[at - 1] ?? 0xff) << 16) | ((mask[at] ?? 0xff) << 8) | (mask[at + 1] ?? 0xff);
      const below = (three & (three << 1) & (three << 2) & (three >> 1) & (three >> 2)) >> 8;
      if (y > 0) {
        bits[at - columns] =
          above & level & below & (mask[at - 3 * columns] ?? 0xff) & (mask[at + columns] ?? 0xff);
      }
      above = level;
      level = below;
    }
  }
}
