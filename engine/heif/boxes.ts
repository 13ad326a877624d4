import { latin1, latin1Bytes, readUint, uintBytes } from "../bytes/fields";
import { concat } from "../bytes/sinks";
import { Refusal } from "../outcomes";
import { checkLimit } from "./limits";

export const BOX_HEADER_BYTES = 8;
export const LONG_HEADER_BYTES = 16;

export interface Span {
  readonly start: number;
  readonly length: number;
}

export interface BoxHeader {
  readonly type: string;
  readonly headerBytes: number;
  readonly bodyBytes: number;
}

export interface Box {
  readonly type: string;
  readonly body: Uint8Array;
}

/** ISO 14496-12, 4.2. Null where the bytes are no header. `room` is what is left of the parent from `at`. */
export function readBoxHeader(bytes: Uint8Array, at: number, room: number): BoxHeader | null {
  const shortSize = readUint(bytes, at, 4);
  const headerBytes = shortSize === 1 ? LONG_HEADER_BYTES : BOX_HEADER_BYTES;
  const size = shortSize === 1 ? readUint(bytes, at + 8, 8) : shortSize === 0 ? room : shortSize;
  if (!(size >= headerBytes && room >= headerBytes)) return null;
  const type = String.fromCharCode(bytes[at + 4], bytes[at + 5], bytes[at + 6], bytes[at + 7]);
  return { type, headerBytes, bodyBytes: size - headerBytes };
}

export function boxesIn(bytes: Uint8Array): Box[] {
  const boxes: Box[] = [];
  const end = bytes.length;
  // QuickTime writers may end a list with four zeros.
  for (let at = 0; at + BOX_HEADER_BYTES <= end;) {
    const header = readBoxHeader(bytes, at, end - at);
    const start = at + (header?.headerBytes ?? 0);
    if (!header || start + header.bodyBytes > end) throw new Refusal("damaged", "a box outgrows its parent");
    at = start + header.bodyBytes;
    checkLimit("boxesInParent", boxes.push({ type: header.type, body: bytes.subarray(start, at) }));
  }
  return boxes;
}

/** Reads a box's fields in order. Running out of bytes is "damaged". */
export class FieldReader {
  private readonly bytes: Uint8Array;
  private at = 0;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  uint(byteCount: number): number {
    const value = readUint(this.bytes, this.at, byteCount);
    if (Number.isNaN(value)) throw new Refusal("damaged", "a box is too short for its fields");
    this.at += byteCount;
    return value;
  }

  /** The start of a full box. */
  versionAndFlags(): { version: number; flags: number } {
    return { version: this.uint(1), flags: this.uint(3) };
  }

  take(byteCount: number): Uint8Array {
    if (this.at + byteCount > this.bytes.length) throw new Refusal("damaged", "a field outgrows its box");
    return this.bytes.subarray(this.at, (this.at += byteCount));
  }

  /** A string that ends in a zero or with the box. Only its start matters to any reader here. */
  text(): string {
    const start = this.at;
    const zero = this.bytes.indexOf(0, start);
    const end = zero < 0 ? this.bytes.length : zero;
    this.at = end + 1;
    return end > start ? latin1(this.bytes, start, Math.min(end, start + 256)) : "";
  }

  rest(): Uint8Array {
    return this.bytes.subarray(this.at);
  }
}

export function isBlank(bytes: Uint8Array): boolean {
  for (let i = 0, end = bytes.length; i < end; i++) if (bytes[i] !== 0) return false;
  return true;
}

export function boxHeader(type: string, bodyBytes: number): Uint8Array {
  return concat([uintBytes(BOX_HEADER_BYTES + bodyBytes, 4), latin1Bytes(type)]);
}

export function box(type: string, parts: readonly Uint8Array[]): Uint8Array {
  const body = concat(parts);
  return concat([boxHeader(type, body.length), body]);
}

export function fullBox(type: string, version: number, flags: number, parts: Uint8Array[]): Uint8Array {
  return box(type, [Uint8Array.of(version, 0, 0, flags), ...parts]);
}
