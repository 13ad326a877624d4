import { PDFHexString } from "pdf-lib";

import { rowSink } from "../../../bytes/rows";
import { copyInto } from "../../../bytes/sources";
import { deflateInto } from "../../../bytes/zlib";
import { filteringSink } from "../../../png/filters";
import { MAX_COLOURS, quantise } from "../../../png/quantise";
import { fromRgb, OPAQUE } from "../../../png/rgba";
import type { Sink } from "../../../ports";
import { CONTEXT } from "../../objects";
import type { PdfImage } from "../image";
import type { Samples } from "../samples";
import { type ImageEntries, maxBytes, noGain, type Recoded, sampleEntries, writeRecoded } from "./recoded";

const PNG_PREDICTOR = 15;
/** On flat pictures the best level takes several times as long, to save a few percent of them. */
const DEFLATE_LEVEL = 6;
/** Resampling makes thousands of in-between colours along edges. They may move by about this much, of 255. */
const EDGE_TOLERANCE = 3;
/** A palette is chosen with the whole picture in memory, at four bytes a pixel. */
const MAX_PALETTE_PIXELS = 12_000_000;

/** Every sample as it is, behind PNG's row filters. */
export function recodeAsFlate(image: PdfImage, samples: Samples): Promise<Recoded> {
  const { width, channels, data } = samples;
  const shape = { rowBytes: width * channels, pixelBytes: channels };
  const DecodeParms = { Predictor: PNG_PREDICTOR, Colors: channels, Columns: width };
  return writeDeflated(image, samples, samples.isExact, { DecodeParms }, (plain) =>
    copyInto(filteringSink(plain, shape, image.doc.job), data),
  );
}

/** Line art in a palette, which takes a third of the bytes. At its own size, a palette that can hold every colour does. */
export async function recodeLineArt(image: PdfImage, samples: Samples): Promise<Recoded> {
  const { job } = image.doc;
  const { width, height, channels } = samples;
  const isShrunk = !samples.isExact;
  if (channels === 4 || image.hasDecode || width * height > MAX_PALETTE_PIXELS) {
    if (isShrunk) return recodeAsFlate(image, samples);
    throw noGain("line art at its own size");
  }
  if (!isShrunk && (channels === 1 || image.space?.palette)) throw noGain("line art at its own size");

  const pixels = new Int32Array(width * height);
  const colours = new Set<number>();
  let y = 0;
  const rows = rowSink(width * channels, job, (row) => {
    const packed = pixels.subarray(y * width, ++y * width);
    (channels === 1 ? packGreys : fromRgb)(row, packed);
    if (!isShrunk && colours.size <= MAX_COLOURS) addColours(packed, colours);
  });
  await copyInto(rows, samples.data);
  const isLossless = !isShrunk && colours.size <= MAX_COLOURS;
  const fidelity = { exactColours: isLossless ? MAX_COLOURS : 0, tolerance: EDGE_TOLERANCE };
  const { palette, nextRow } = await quantise({ width, height, pixels }, fidelity, job);
  const lookup = palette.flatMap((pixel) => [pixel, pixel >> 8, pixel >> 16].slice(0, channels));
  return writeDeflated(image, samples, isLossless, paletteEntries(image, lookup, channels), async (plain) => {
    for (let row = 0; row < height; row++) {
      await plain.write(nextRow());
      if (job.isDue()) await job.checkpoint();
    }
  });
}

/** `lookup` holds each colour's samples in turn, of which only the low byte counts. */
export function paletteEntries(
  { doc, space }: PdfImage,
  lookup: readonly number[],
  channels: number,
): ImageEntries {
  const hex = PDFHexString.of(lookup.map((sample) => (sample & 255).toString(16).padStart(2, "0")).join(""));
  // As an object of its own: MuPDF takes a direct palette over an indirect base for the base itself.
  const ColorSpace = doc.add(CONTEXT.obj(["Indexed", space?.base, lookup.length / channels - 1, hex]));
  return { ColorSpace, Decode: undefined };
}

function packGreys(row: Uint8Array, pixels: Int32Array): void {
  for (let x = 0, end = pixels.length; x < end; x++) pixels[x] = (row[x] * 0x010101) | OPAQUE;
}

function addColours(pixels: Int32Array, colours: Set<number>): void {
  for (let x = 0, left = 0, end = pixels.length; x < end; x++)
    if (pixels[x] !== left) colours.add((left = pixels[x]));
}

/** Stops as soon as the result is too large to be taken. */
export function writeDeflated(
  image: PdfImage,
  samples: Samples,
  isLossless: boolean,
  entries: ImageEntries,
  fill: (plain: Sink) => Promise<void>,
): Promise<Recoded> {
  return writeRecoded(image, isLossless ? null : samples.dpi, async (sink) => {
    const write = (bytes: Uint8Array): Promise<void> => {
      if (sink.size > maxBytes(image, isLossless)) throw noGain();
      return sink.write(bytes);
    };
    await deflateInto({ write }, DEFLATE_LEVEL, image.doc.job, fill);
    return { ...sampleEntries(image, samples), ...entries, Filter: "FlateDecode" };
  });
}
