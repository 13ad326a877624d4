import type { Search } from "./nearest";

function clamp(value: number, least: number, most: number): number {
  return value < least ? least : value > most ? most : value;
}

/**
 * Error diffusion: three eighths go right, three below and one below to the left. The last eighth fades, so that none
 * builds up. With less going below, the pattern locks into vertical lines.
 */
export class Ditherer {
  private readonly colours: Int32Array;
  private readonly nearest: Search;
  /** Four channels a pixel, with a pixel of margin on each side. A pixel that is not dithered passes on none. */
  private errors: Int16Array;
  private errorsAbove: Int16Array;

  /** All colours and pixels here are premultiplied. */
  constructor(width: number, colours: Int32Array, nearest: Search) {
    this.colours = colours;
    this.nearest = nearest;
    this.errors = new Int16Array(4 * (width + 2));
    this.errorsAbove = new Int16Array(4 * (width + 2));
  }

  nextRow(): void {
    [this.errors, this.errorsAbove] = [this.errorsAbove.fill(0), this.errors];
  }

  indexFor(pixel: number, x: number): number {
    const own = this.errors;
    const above = this.errorsAbove;
    const at = 4 * x + 4;
    let red = (pixel & 255) + ((3 * (own[at - 4] + above[at]) + above[at + 4] + 4) >> 3);
    let green = ((pixel >> 8) & 255) + ((3 * (own[at - 3] + above[at + 1]) + above[at + 5] + 4) >> 3);
    let blue = ((pixel >> 16) & 255) + ((3 * (own[at - 2] + above[at + 2]) + above[at + 6] + 4) >> 3);
    if ((red | green | blue) >> 8 !== 0) {
      red = clamp(red, 0, 255);
      green = clamp(green, 0, 255);
      blue = clamp(blue, 0, 255);
    }
    let alpha = pixel >>> 24;
    if (alpha !== 255) {
      alpha = clamp(alpha + ((3 * (own[at - 1] + above[at + 3]) + above[at + 7] + 4) >> 3), 1, 254);
    }
    const index = this.nearest(red | (green << 8) | (blue << 16) | (alpha << 24));
    const colour = this.colours[index];
    own[at] = red - (colour & 255);
    own[at + 1] = green - ((colour >> 8) & 255);
    own[at + 2] = blue - ((colour >> 16) & 255);
    if (alpha !== 255) own[at + 3] = alpha - (colour >>> 24);
    return index;
  }
}
