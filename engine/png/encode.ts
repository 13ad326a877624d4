import { deflateInto, levelFor } from "../bytes/zlib";
import type { Job } from "../job";
import type { Sink } from "../ports";
import { GREY, GREY_ALPHA, type Header, INDEXED, rowShapeOf } from "./header";
import { PROGRESS } from "./progress";
import type { IndexedPicture } from "./quantise";
import { isOpaque } from "./rgba";
import { type NewChunk, writePng } from "./write";

interface Options {
  readonly chunks: readonly NewChunk[];
  readonly lateChunks: readonly NewChunk[];
  /** Such a profile is not allowed with a palette (PNG clause 11.3.2.3), so the greys are written out. */
  readonly hasGreyProfile: boolean;
  readonly maxBytes: number;
}

class TooLarge extends Error {}

/** Gives the path of a scratch PNG, or null as soon as it passes `maxBytes`. */
export async function writeIndexed(
  picture: IndexedPicture,
  options: Options,
  job: Job,
): Promise<string | null> {
  const { width, height, palette } = picture;
  const { hasGreyProfile, lateChunks, maxBytes } = options;
  const header: Header = hasGreyProfile
    ? { width, height, depth: 8, colourType: palette.every(isOpaque) ? GREY : GREY_ALPHA }
    : {
        width,
        height,
        depth: [1, 2, 4].find((bits) => palette.length <= 2 ** bits) ?? 8,
        colourType: INDEXED,
      };
  const chunks = hasGreyProfile ? options.chunks : [...options.chunks, ...paletteChunks(palette)];

  const writeRows = async (plain: Sink): Promise<void> => {
    // No filter: the difference of two indices means nothing (clause 12.8).
    const line = new Uint8Array(1 + rowShapeOf(header).rowBytes);
    const row = line.subarray(1);
    for (let y = 0; y < height; y++) {
      if (hasGreyProfile) spellGreys(picture.nextRow(), palette, row);
      else pack(picture.nextRow(), header.depth, row);
      job.progress = PROGRESS.counted + ((1 - PROGRESS.counted) * y) / height;
      if (job.isDue()) await job.checkpoint();
      await plain.write(line);
    }
  };
  try {
    const path = await writePng({ header, chunks, lateChunks }, job, (zlib) =>
      deflateInto(limited(zlib, maxBytes), levelFor(rowShapeOf(header).rowBytes * height), job, writeRows),
    );
    return (await job.open(path)).size <= maxBytes ? path : null;
  } catch (error) {
    if (error instanceof TooLarge) return null;
    throw error;
  }
}

function limited(sink: Sink, maxBytes: number): Sink {
  let size = 0;
  return {
    write: (bytes) =>
      (size += bytes.length) > maxBytes ? Promise.reject(new TooLarge()) : sink.write(bytes),
  };
}

function paletteChunks(palette: readonly number[]): NewChunk[] {
  const colours = Uint8Array.from(palette.flatMap((colour) => [colour, colour >> 8, colour >> 16]));
  const alphas = Uint8Array.from(
    palette.filter((colour) => !isOpaque(colour)),
    (colour) => colour >>> 24,
  );
  return [{ type: "PLTE", data: colours }, ...(alphas.length > 0 ? [{ type: "tRNS", data: alphas }] : [])];
}

function pack(indices: Uint8Array, depth: number, row: Uint8Array): void {
  if (depth === 8) return row.set(indices);
  row.fill(0);
  for (let x = 0, bit = 0, width = indices.length; x < width; x++, bit += depth) {
    row[bit >> 3] |= indices[x] << (8 - depth - (bit & 7));
  }
}

function spellGreys(indices: Uint8Array, palette: readonly number[], row: Uint8Array): void {
  const width = indices.length;
  const hasAlpha = row.length > width;
  for (let x = 0, at = 0; x < width; x++) {
    const colour = palette[indices[x]];
    row[at++] = colour;
    if (hasAlpha) row[at++] = colour >>> 24;
  }
}
