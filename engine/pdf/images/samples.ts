import { type RowListener, rowSink } from "../../bytes/rows";
import type { Source } from "../../ports";
import { doubt } from "../doubt";
import { decodeInto, isImageCodec } from "../read/filters";
import type { ColourSpace } from "./colourSpace";
import type { PdfImage } from "./image";
import type { Sizing } from "./sizing";

/** A picture's rows of 8-bit samples. */
export interface Samples extends Sizing {
  readonly channels: number;
  readonly data: Source;
  /** Whether they are just what the image holds. */
  readonly isExact: boolean;
  readonly isLineArt: boolean;
}

/** A row's whole words, for passing over four samples at once. */
export function wordsOf(row: Uint8Array): Int32Array {
  return new Int32Array(row.buffer, row.byteOffset, row.length >> 2);
}

/** A pixel's brightness, or of inks its darkness. */
export function shadeAt(row: Uint8Array, at: number, channels: number): number {
  if (channels === 1) return row[at];
  const colours = (row[at] + 2 * row[at + 1] + row[at + 2]) >> 2;
  return channels === 3 ? colours : (colours + 3 * row[at + 3]) >> 2;
}

export function storedRowBytes({ width, bits, space }: PdfImage): number {
  return Math.ceil((width * bits * (!space || space.palette ? 1 : space.channels)) / 8);
}

/** Gives each row as it is stored. Refuses an image that has too few, since viewers fill the rest differently. */
export async function readStoredRows(image: PdfImage, onRow: RowListener): Promise<void> {
  const { doc, height, filters } = image;
  if (filters.some(isImageCodec)) throw doubt("samples in a codec");
  const rowBytes = storedRowBytes(image);
  const complete = new Error("All rows have been read");
  const stop = (): never => {
    throw complete;
  };
  let rowsLeft = height;
  // Viewers ignore whatever follows the last row. pdfTeX can leave as much again.
  const rows = rowSink(rowBytes, doc.job, (row) =>
    --rowsLeft > 0 ? onRow(row) : Promise.resolve(onRow(row)).then(stop),
  );
  try {
    await decodeInto(rows, doc, image.stream, Infinity);
  } catch (error) {
    if (error === complete) return;
    throw error;
  }
  throw doubt("too few rows");
}

/** Gives each row as 8-bit samples of the base colour space. */
export function readSampleRows(image: PdfImage, space: ColourSpace, onRow: RowListener): Promise<void> {
  const { width, bits } = image;
  const { channels, palette } = space;
  const samples = new Uint8Array(width * channels);
  const unpacked = palette ? new Uint8Array(width) : samples;
  const scale = palette ? 1 : 255 / (2 ** bits - 1);
  return readStoredRows(image, (row) => {
    if (bits === 16) takeHighBytes(row, unpacked);
    else if (bits < 8) unpack(row, bits, scale, unpacked);
    const values = bits === 8 ? row : unpacked;
    if (palette) lookUp(values, palette, channels, samples);
    return onRow(palette ? samples : values);
  });
}

function takeHighBytes(row: Uint8Array, samples: Uint8Array): void {
  for (let at = 0, end = samples.length; at < end; at++) samples[at] = row[2 * at];
}

function unpack(row: Uint8Array, bits: number, scale: number, samples: Uint8Array): void {
  const mask = (1 << bits) - 1;
  for (let at = 0, bit = 0, end = samples.length; at < end; at++, bit += bits) {
    samples[at] = ((row[bit >> 3] >> (8 - bits - (bit & 7))) & mask) * scale;
  }
}

function lookUp(indexes: Uint8Array, palette: Uint8Array, channels: number, samples: Uint8Array): void {
  const size = palette.length;
  for (let x = 0, at = 0, end = indexes.length; x < end; x++) {
    let entry = indexes[x] * channels;
    if (entry >= size) throw doubt("an index beyond the palette");
    samples[at++] = palette[entry++];
    if (channels === 1) continue;
    samples[at++] = palette[entry++];
    samples[at++] = palette[entry++];
    if (channels === 4) samples[at++] = palette[entry];
  }
}
