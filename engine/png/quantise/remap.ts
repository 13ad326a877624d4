import type { Bitmap } from "../bitmap";
import { pointOf, premultiplied } from "./colour";
import { Ditherer } from "./dither";
import { type Search, searchIn } from "./nearest";
import { runEnd } from "./runs";

const CACHE_SLOTS = 2 ** 18;
/** The lowest bits of red and blue hardly change the answer, and without them a photo needs half the searches. */
const SEARCHED_BITS = ~0x010001;
/** Where green changes by more than this between neighbours, the picture's own grain hides any band. */
const SMOOTH_LEVELS = 3;

/** Each call gives the next row's indices, in a reused buffer. */
export type RowMapper = () => Uint8Array;

/**
 * Dithers only in smooth areas, where bands would show. Edges, grain and colours that the palette holds get no
 * noise, which is also what deflates best.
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
  const nearest = cached(searchIn(Array.from(colours, pointOf)));
  const ditherer = new Ditherer(width, colours, nearest);
  const row = new Uint8Array(width);

  const mapRow = (source: Int32Array, above: Int32Array, indices: Uint8Array): void => {
    const roughest = dithers ? SMOOTH_LEVELS * SMOOTH_LEVELS : -1;
    for (let x = 0, end = width, left = source[0]; x < end;) {
      const pixel = source[x];
      // The transparent colour comes first.
      const exact = pixel >> 24 === 0 ? 0 : mayBeExact[pixel & 0xffff] ? exactIndices.get(pixel) : undefined;
      if (exact === undefined) {
        const shown = pixel >> 24 === -1 ? pixel : premultiplied(pixel);
        const green = (pixel >> 8) & 255;
        const across = green - ((left >> 8) & 255);
        const down = green - ((above[x] >> 8) & 255);
        indices[x] = across * across + down * down > roughest ? nearest(shown) : ditherer.indexFor(shown, x);
        x++;
      } else if (source[x + 1] === pixel) {
        const runStart = x;
        x = runEnd(source, x + 2, pixel);
        indices.fill(exact, runStart, x);
      } else indices[x++] = exact;
      left = pixel;
    }
  };

  let start = 0;
  return () => {
    ditherer.nextRow();
    mapRow(pixels.subarray(start, start + width), pixels.subarray(Math.max(0, start - width)), row);
    start += width;
    return row;
  };
}

function cached(search: Search): Search {
  const keys = new Int32Array(CACHE_SLOTS);
  const indices = new Uint8Array(CACHE_SLOTS);
  const slotMask = CACHE_SLOTS - 1;
  return (pixel) => {
    const key = pixel & SEARCHED_BITS;
    const slot = (key ^ (key >> 9) ^ (key >> 17)) & slotMask;
    if (keys[slot] === key) return indices[slot];
    keys[slot] = key;
    return (indices[slot] = search(pixel));
  };
}
