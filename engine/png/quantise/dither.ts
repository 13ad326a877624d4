import type { Search } from "./nearest";

/** Of 64 parts of an error, how many each of its four shares passes on. The rest fades, so that none builds up. */
const SHARE = 14;

function clamp(value: number, least: number, most: number): number {
  return value < least ? least : value > most ? most : value;
}

/** Error diffusion by Sierra's lightest filter: two shares go right, one below, and one below to the left. */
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
    const share = SHARE;
    const at = 4 * x + 4;
    let red = (pixel & 255) + ((share * (2 * own[at - 4] + above[at] + above[at + 4]) + 32) >> 6);
    let green =
      ((pixel >> 8) & 255) + ((share * (2 * own[at - 3] + above[at + 1] + above[at + 5]) + 32) >> 6);
    let blue =
      ((pixel >> 16) & 255) + ((share * (2 * own[at - 2] + above[at + 2] + above[at + 6]) + 32) >> 6);
    if ((red | green | blue) >> 8 !== 0) {
      red = clamp(red, 0, 255);
      green = clamp(green, 0, 255);
      blue = clamp(blue, 0, 255);
    }
    let alpha = pixel >>> 24;
    if (alpha !== 255) {
      alpha = clamp(alpha + ((share * (2 * own[at - 1] + above[at + 3] + above[at + 7]) + 32) >> 6), 1, 254);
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
