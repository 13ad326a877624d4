import { readUint } from "../bytes/fields";
import { dataOf, leadingChunk, type Png } from "./chunks";
import { channelsOf, GREY, GREY_ALPHA, INDEXED, RGB, RGBA } from "./header";

/** A pixel is one word with red in its lowest byte and alpha in its highest, so its bytes read R, G, B, A. */
export const OPAQUE = 0xff << 24;
const GREY_TO_RGB = 0x010101;

export function isOpaque(pixel: number): boolean {
  return pixel >> 24 === -1;
}

/** Fills all of `pixels` from a plain row. */
export type RowConverter = (row: Uint8Array, pixels: Int32Array) => void;

export async function rowConverterOf(png: Png): Promise<RowConverter> {
  const { colourType, depth } = png.header;
  const read = async (type: string): Promise<Uint8Array> => {
    const chunk = leadingChunk(png, type);
    return chunk ? dataOf(png, chunk, 3 * 256) : new Uint8Array(0);
  };
  const transparency = await read("tRNS");
  if (colourType === INDEXED) return lookUp(paletteColours(await read("PLTE"), transparency), depth);

  const channels = channelsOf(png.header);
  const hasKey = (colourType === GREY || colourType === RGB) && transparency.length === 2 * channels;
  // Clause 11.3.1.1: a key's bits above the depth are masked off.
  const key = [0, 2, 4].map((at) =>
    hasKey ? readUint(transparency, channels > 1 ? at : 0, 2) % 2 ** depth : -1,
  );
  if (depth < 16 && colourType === GREY) return lookUp(greyColours(depth, key[0]), depth);
  if (depth === 8 && colourType === RGB)
    return hasKey ? fromKeyedRgb(key[0] | (key[1] << 8) | (key[2] << 16) | OPAQUE) : fromRgb;
  if (depth === 8 && colourType === GREY_ALPHA) return fromGreyAlpha;
  if (depth === 8 && colourType === RGBA) {
    return (row, pixels) => pixels.set(new Int32Array(row.buffer, row.byteOffset, pixels.length));
  }
  return fromSixteenBits(channels, key);
}

/** An index past the palette is opaque black (clause 13.1). */
function paletteColours(palette: Uint8Array, alphas: Uint8Array): Int32Array {
  return new Int32Array(256).map((_, index) => {
    const [red = 0, green = 0, blue = 0] = palette.subarray(3 * index, 3 * index + 3);
    return red | (green << 8) | (blue << 16) | ((alphas[index] ?? 255) << 24);
  });
}

function greyColours(depth: number, key: number): Int32Array {
  const scale = 255 / (2 ** depth - 1);
  return new Int32Array(2 ** depth).map((_, level) =>
    level === key ? 0 : (level * scale * GREY_TO_RGB) | OPAQUE,
  );
}

function lookUp(colours: Int32Array, depth: number): RowConverter {
  const mask = 2 ** depth - 1;
  return (row, pixels) => {
    const width = pixels.length;
    if (depth === 8) for (let x = 0; x < width; x++) pixels[x] = colours[row[x]];
    else {
      for (let x = 0, bit = 0; x < width; x++, bit += depth) {
        pixels[x] = colours[(row[bit >> 3] >> (8 - depth - (bit & 7))) & mask];
      }
    }
  };
}

/** `key` is the transparent pixel. */
function fromKeyedRgb(key: number): RowConverter {
  return (row, pixels) => {
    fromRgb(row, pixels);
    for (let x = 0, end = pixels.length; x < end; x++) if (pixels[x] === key) pixels[x] = 0;
  };
}

/** Four pixels from three words at a time, and a flat run all at once. The row starts on a word boundary. */
export function fromRgb(row: Uint8Array, pixels: Int32Array): void {
  const opaque = OPAQUE;
  const width = pixels.length;
  const words = new Int32Array(row.buffer, row.byteOffset, 3 * (width >> 2));
  let x = 0;
  for (let at = 0, end = words.length; at < end;) {
    const first = words[at++];
    const second = words[at++];
    const third = words[at++];
    const pixel = first | opaque;
    const repeats = words[at] === first && words[at + 3] === first;
    if (repeats && isOneColour(first, second, third)) {
      while (words[at] === first && words[++at] === second && words[++at] === third) at++;
      at -= at % 3;
      pixels.fill(pixel, x, (x = (4 * at) / 3));
      continue;
    }
    pixels[x++] = pixel;
    pixels[x++] = (first >>> 24) | (second << 8) | opaque;
    pixels[x++] = (second >>> 16) | (third << 16) | opaque;
    pixels[x++] = (third >> 8) | opaque;
  }
  for (; x < width; x++) pixels[x] = row[3 * x] | (row[3 * x + 1] << 8) | (row[3 * x + 2] << 16) | opaque;
}

/** Whether each of these twelve bytes equals the one three further on. */
function isOneColour(first: number, second: number, third: number): boolean {
  return (
    first === ((first >>> 24) | (second << 8)) &&
    second === ((second >>> 24) | (third << 8)) &&
    (third & 0xff) === third >>> 24
  );
}

function fromGreyAlpha(row: Uint8Array, pixels: Int32Array): void {
  for (let x = 0, at = 0, width = pixels.length; x < width; x++, at += 2) {
    pixels[x] = (row[at] * GREY_TO_RGB) | (row[at + 1] << 24);
  }
}

/** Takes each sample's high byte, as viewers do, but matches the key on all sixteen bits. */
function fromSixteenBits(channels: number, [keyRed, keyGreen, keyBlue]: number[]): RowConverter {
  const [greenAt, blueAt] = channels > 2 ? [2, 4] : [0, 0];
  const alphaAt = channels % 2 === 0 ? 2 * channels - 2 : 0;
  return (row, pixels) => {
    for (let x = 0, at = 0, width = pixels.length; x < width; x++, at += 2 * channels) {
      const red = row[at];
      const green = row[at + greenAt];
      const blue = row[at + blueAt];
      const isKey =
        red * 256 + row[at + 1] === keyRed &&
        green * 256 + row[at + greenAt + 1] === keyGreen &&
        blue * 256 + row[at + blueAt + 1] === keyBlue;
      pixels[x] = isKey
        ? 0
        : red | (green << 8) | (blue << 16) | (alphaAt ? row[at + alphaAt] << 24 : OPAQUE);
    }
  };
}
