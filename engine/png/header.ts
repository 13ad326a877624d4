import { readUint, uintBytes } from "../bytes/fields";
import { concat } from "../bytes/sinks";
import { Refusal } from "../outcomes";
import type { RowShape } from "./filters";

export const SIGNATURE = "\x89PNG\r\n\x1a\n";
export const HEADER_BYTES = 13;

export const GREY = 0;
export const RGB = 2;
export const INDEXED = 3;
export const GREY_ALPHA = 4;
export const RGBA = 6;

/** PNG clause 11.2.1. */
const COLOUR_TYPES: Record<number, { readonly channels: number; readonly depths: readonly number[] }> = {
  [GREY]: { channels: 1, depths: [1, 2, 4, 8, 16] },
  [RGB]: { channels: 3, depths: [8, 16] },
  [INDEXED]: { channels: 1, depths: [1, 2, 4, 8] },
  [GREY_ALPHA]: { channels: 2, depths: [8, 16] },
  [RGBA]: { channels: 4, depths: [8, 16] },
};

export interface Header {
  readonly width: number;
  readonly height: number;
  /** Bits in one sample. */
  readonly depth: number;
  readonly colourType: number;
  readonly isInterlaced?: boolean;
}

export function parseHeader(data: Uint8Array): Header {
  const [width, height] = [readUint(data, 0, 4), readUint(data, 4, 4)];
  const [depth, colourType, compression, filtering, interlace] = data.subarray(8);
  const isKnown = COLOUR_TYPES[colourType]?.depths.includes(depth) && compression + filtering === 0;
  if (!isKnown || interlace > 1 || width === 0 || height === 0) throw new Refusal("damaged", "bad IHDR");
  return { width, height, depth, colourType, isInterlaced: interlace === 1 };
}

export function headerBytes({ width, height, depth, colourType, isInterlaced }: Header): Uint8Array {
  const coding = Uint8Array.of(depth, colourType, 0, 0, isInterlaced ? 1 : 0);
  return concat([uintBytes(width, 4), uintBytes(height, 4), coding]);
}

export function channelsOf({ colourType }: Header): number {
  return COLOUR_TYPES[colourType].channels;
}

export function rowShapeOf(header: Header, width = header.width): RowShape {
  const pixelBits = channelsOf(header) * header.depth;
  return { rowBytes: Math.ceil((width * pixelBits) / 8), pixelBytes: Math.ceil(pixelBits / 8) };
}
