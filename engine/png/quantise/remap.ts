import type { Bitmap } from "../bitmap";
import { pointOf, premultiplied } from "./colour";
import { searchIn } from "./nearest";

const CACHE_BITS = 18;
/** Where green changes by more than this between neighbours, the picture's own grain hides any band. */
const SMOOTH_LEVELS = 4;
/** Of 64 parts of a pixel's error, how many each of four shares passes on. The rest fades, so none can build up. */
const SHARE = 15;

/** Each call gives the next row's indices, in a reused buffer. */
export type RowMapper = () => Uint8Array;

/** For a palette that holds every colour of the picture. */
export function exactMapper({ width, pixels }: Bitmap, palette: readonly number[]): RowMapper {
  const indexOf = new Map(palette.map((pixel, index) => [pixel, index]));
  const row = new Uint8Array(width);
  let start = 0;
  return () => {
    for (let x = 0, at = start, last = 0, index = 0; x < width; x++) {
      const pixel = pixels[at++];
      // Only transparent pixels are missing from the map, and their colour comes first.
      if (pixel !== last) index = indexOf.get((last = pixel)) ?? 0;
      row[x] = index;
    }
    start += width;
    return row;
  };
}

/**
 * Spreads each pixel's error to three neighbours (Sierra's two-row "lite" filter), but only in smooth areas, where
 * bands would show. Edges, grain and colours that the palette holds get no noise, which is also what deflates best.
 */
export function ditheringMapper({ width, pixels }: Bitmap, palette: readonly number[]): RowMapper {
  const colours = Int32Array.from(palette, premultiplied);
  const search = searchIn(Array.from(colours, pointOf));
  // An empty slot maps the transparent pixel to the first colour, which is right.
  const cachedPixels = new Int32Array(2 ** CACHE_BITS);
  const cachedIndices = new Uint8Array(2 ** CACHE_BITS);
  const nearest = (pixel: number): number => {
    const slot = (pixel ^ (pixel >> 10) ^ (pixel >> 17)) & (2 ** CACHE_BITS - 1);
    if (cachedPixels[slot] === pixel) return cachedIndices[slot];
    cachedPixels[slot] = pixel;
    return (cachedIndices[slot] = search(pixel));
  };

  const row = new Uint8Array(width);
  // Four channels a pixel, with one pixel of margin on each side.
  let errors = new Int16Array(4 * (width + 2));
  let errorsAbove = new Int16Array(4 * (width + 2));

  const dither = (pixel: number, x: number): number => {
    const own = errors;
    const above = errorsAbove;
    const at = 4 * x + 4;
    const alphaShare = pixel >> 24 === -1 ? 0 : SHARE;
    let red = (pixel & 255) + ((SHARE * (2 * own[at - 4] + above[at] + above[at + 4]) + 32) >> 6);
    let green =
      ((pixel >> 8) & 255) + ((SHARE * (2 * own[at - 3] + above[at + 1] + above[at + 5]) + 32) >> 6);
    let blue =
      ((pixel >> 16) & 255) + ((SHARE * (2 * own[at - 2] + above[at + 2] + above[at + 6]) + 32) >> 6);
    let alpha = 255;
    if ((red | green | blue) >> 8) {
      red = clamp(red, 0, 255);
      green = clamp(green, 0, 255);
      blue = clamp(blue, 0, 255);
    }
    if (alphaShare)
      alpha = clamp(
        (pixel >>> 24) + ((SHARE * (2 * own[at - 1] + above[at + 3] + above[at + 7]) + 32) >> 6),
        1,
        254,
      );
    const index = nearest(red | (green << 8) | (blue << 16) | (alpha << 24));
    const colour = colours[index];
    own[at] = red - (colour & 255);
    own[at + 1] = green - ((colour >> 8) & 255);
    own[at + 2] = blue - ((colour >> 16) & 255);
    own[at + 3] = alpha - (colour >>> 24);
    return index;
  };

  let start = 0;
  return () => {
    [errors, errorsAbove] = [errorsAbove.fill(0), errors];
    const upOffset = start === 0 ? 0 : width;
    const source = pixels;
    const out = row;
    for (
      let x = 0, at = start, end = width, last = 0, shown = 0, index = 0, isExact = true;
      x < end;
      x++, at++
    ) {
      const pixel = source[at];
      if (pixel === last && isExact) {
        out[x] = index;
        continue;
      }
      const green = (pixel >> 8) & 255;
      const across = green - ((last >> 8) & 255);
      const down = green - ((source[at - upOffset] >> 8) & 255);
      if (pixel !== last) {
        last = pixel;
        shown = pixel >> 24 === -1 ? pixel : premultiplied(pixel);
        index = shown === 0 ? 0 : nearest(shown);
        isExact = colours[index] === shown;
      }
      out[x] = isExact || across * across + down * down > SMOOTH_LEVELS ** 2 ? index : dither(shown, x);
    }
    start += width;
    return row;
  };
}

function clamp(value: number, least: number, most: number): number {
  return value < least ? least : value > most ? most : value;
}
