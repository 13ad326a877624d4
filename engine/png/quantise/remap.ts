import type { Bitmap } from "../bitmap";
import { pointOf, premultiplied } from "./colour";
import { corrected, errorOf } from "./dither";
import { type Search, searchIn } from "./nearest";
import { runEnd } from "../runs";

const MAX_CACHE_BITS = 18;
/** Spreads like colours over the cache: 2 ** 30 by the golden ratio. */
const SCATTER = 0x278dde6d;
/** The lowest bits of red and blue hardly change the answer, and without them a photo needs half the searches. */
const SEARCHED_BITS = ~0x010001;
/** Where green changes by more than these three levels between neighbours, the picture's own grain hides any band. */
const SMOOTH_GREEN = 3 << 8;

/** Each call gives the next row's indices, in a reused buffer. */
export type RowMapper = () => Uint8Array;

/**
 * Dithers only in smooth areas, where bands would show. Edges, grain and colours that the palette holds get no
 * noise, which is also what deflates best. Three eighths of an error go right, three below and one below to the left.
 * The last eighth fades, so that none builds up. With less going below, the pattern locks into vertical lines.
 */
export function rowMapper(
  { width, pixels }: Bitmap,
  palette: readonly number[],
  dithers: boolean,
): RowMapper {
  const colours = Int32Array.from(palette, premultiplied);
  const exactIndices = new Map(palette.map((pixel, index) => [pixel, index]));
  /** By red and green: a quicker no than the map gives. */
  const mayBeExact = new Uint8Array(2 ** 16);
  for (const pixel of palette) mayBeExact[pixel & 0xffff] = 1;
  const nearest = cached(searchIn(Array.from(colours, pointOf)), pixels.length);
  const row = new Uint8Array(width);
  let errors = new Int32Array(width + 1);
  let errorsAbove = new Int32Array(width + 1);

  const mapRow = (start: number, own: Int32Array, above: Int32Array): void => {
    const source = pixels.subarray(start, start + width);
    const sourceAbove = start > 0 ? pixels.subarray(start - width, start) : source;
    const roughest = dithers ? SMOOTH_GREEN * SMOOTH_GREEN : -1;
    const [correct, errorBetween] = [corrected, errorOf];
    let leftGreen = source[0] & 0xff00;
    let error = 0;
    for (let x = 0, end = width; x < end;) {
      const pixel = source[x];
      const alpha = pixel >>> 24;
      const green = pixel & 0xff00;
      // The transparent colour comes first.
      const exact = alpha === 0 ? 0 : mayBeExact[pixel & 0xffff] ? exactIndices.get(pixel) : undefined;
      if (exact === undefined) {
        const shown = alpha === 255 ? pixel : premultiplied(pixel);
        const across = green - leftGreen;
        const down = green - (sourceAbove[x] & 0xff00);
        if (across * across + down * down > roughest) {
          row[x++] = nearest(shown);
          error = 0;
        } else {
          const wanted = correct(shown, 3 * (error + above[x]) + above[x + 1]);
          const index = nearest(wanted);
          row[x] = index;
          own[x++] = error = errorBetween(wanted, colours[index]);
        }
      } else {
        error = 0;
        if (source[x + 1] !== pixel) row[x++] = exact;
        else row.fill(exact, x, (x = runEnd(source, x + 2, pixel)));
      }
      leftGreen = green;
    }
  };

  let start = 0;
  return () => {
    [errors, errorsAbove] = [errorsAbove.fill(0), errors];
    mapRow(start, errors, errorsAbove);
    start += width;
    return row;
  };
}

function cached(search: Search, pixelCount: number): Search {
  const slotBits = Math.min(MAX_CACHE_BITS, 32 - Math.clz32(pixelCount));
  const keys = new Int32Array(2 ** slotBits);
  const indices = new Uint8Array(2 ** slotBits);
  const shift = 32 - slotBits;
  return function lookUp(pixel) {
    const key = pixel & SEARCHED_BITS;
    const slot = (key * SCATTER) >>> shift;
    if (keys[slot] === key) return indices[slot];
    keys[slot] = key;
    return (indices[slot] = search(pixel));
  };
}
