import { hasText, latin1Bytes, readUint, uintBytes } from "../bytes/fields";
import { concat } from "../bytes/sinks";
import { MAX_IFD_ENTRIES } from "./limits";

export const TYPE = { ascii: 2, short: 3, long: 4, rational: 5, undefined: 7, signedRational: 10 } as const;
/** By type number (TIFF 6.0, section 2), up to BigTIFF's. Exif 3.0 adds 129, UTF-8. */
export const TYPE_BYTES = [1, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4, 1, 1, 8, 8, 8];
const ENTRY_BYTES = 12;
export const TIFF_HEADER = latin1Bytes("MM\0*\0\0\0\x08");

export interface Entry {
  readonly tag: number;
  readonly type: number;
  /** Empty where the entry points outside its block. */
  readonly value: Uint8Array;
}

/** An entry, by where its value lies. */
export interface Field {
  readonly tag: number;
  readonly type: number;
  readonly start: number;
  readonly end: number;
}

/** An image file directory. Its parts are views into the block that it was read from. */
export interface Ifd {
  readonly entries: readonly Entry[];
  readonly table: Uint8Array;
  readonly nextOffset: number;
}

/** Reads whatever it can and never throws: damaged metadata is still removed. */
export class Tiff {
  readonly bytes: Uint8Array;
  readonly isLittleEndian: boolean;

  /** Offsets count from the start of `bytes`. Maker notes name their byte order later than that. */
  constructor(bytes: Uint8Array, byteOrderAt = 0) {
    this.bytes = bytes;
    this.isLittleEndian = hasText(bytes, "II", byteOrderAt);
  }

  uint(bytes: Uint8Array, at: number, byteCount: number): number {
    if (!this.isLittleEndian) return readUint(bytes, at, byteCount);
    let value = 0;
    for (let i = byteCount - 1; i >= 0; i--) value = value * 256 + bytes[at + i];
    return value;
  }

  /** The first value of a whole-number entry; NaN for a missing one. */
  number(entry: Entry | undefined): number {
    return entry ? this.uint(entry.value, 0, Math.min(4, TYPE_BYTES[entry.type] ?? 1)) : NaN;
  }

  /** `row` is an entry's own bytes, which lie at `offset`. BigTIFF's are longer, with 8 bytes to a count or offset. */
  fieldOf(row: Uint8Array, offset: number): Field {
    const wordBytes = (row.length - 4) / 2;
    const type = this.uint(row, 2, 2);
    const length = this.uint(row, 4, wordBytes) * (TYPE_BYTES[type] ?? 1);
    const start = length > wordBytes ? this.uint(row, 4 + wordBytes, wordBytes) : offset + 4 + wordBytes;
    return { tag: this.uint(row, 0, 2), type, start, end: start + length };
  }

  firstIfd(): Ifd {
    const isTiff = hasText(this.bytes, "II") || hasText(this.bytes, "MM");
    return this.ifdAt(isTiff ? this.uint(this.bytes, 4, 4) : 0);
  }

  subIfd(parent: Ifd, pointerTag: number): Ifd {
    return this.ifdAt(this.number(entryOf(parent, pointerTag)));
  }

  ifdAt(offset: number): Ifd {
    const { bytes } = this;
    if (!(offset > 0 && offset + 2 <= bytes.length)) {
      return { entries: [], table: new Uint8Array(0), nextOffset: 0 };
    }
    const room = Math.floor((bytes.length - offset - 2) / ENTRY_BYTES);
    const end = offset + 2 + ENTRY_BYTES * Math.min(this.uint(bytes, offset, 2), room, MAX_IFD_ENTRIES);
    const entries: Entry[] = [];
    for (let at = offset + 2; at < end; at += ENTRY_BYTES) {
      const field = this.fieldOf(bytes.subarray(at, at + ENTRY_BYTES), at);
      entries.push({ tag: field.tag, type: field.type, value: bytes.subarray(field.start, field.end) });
    }
    return { entries, table: bytes.subarray(offset, end + 4), nextOffset: this.uint(bytes, end, 4) };
  }
}

export function entryOf(ifd: Ifd, tag: number): Entry | undefined {
  return ifd.entries.find((entry) => entry.tag === tag);
}

/** An entry to write. A directory as its value makes it a pointer to that directory. */
export interface NewEntry {
  readonly tag: number;
  readonly type: number;
  readonly value: Uint8Array | readonly NewEntry[];
}

/** A big-endian directory followed by its long values, to be placed at `offset`. */
export function ifdBytes(entries: readonly NewEntry[], offset: number): Uint8Array {
  const table = [uintBytes(entries.length, 2)];
  const values: Uint8Array[] = [];
  let valueOffset = offset + 2 + entries.length * ENTRY_BYTES + 4;
  for (const { tag, type, value } of entries) {
    const isPointer = !("byteLength" in value);
    const bytes = isPointer ? ifdBytes(value, valueOffset) : value;
    const count = isPointer ? 1 : bytes.length / TYPE_BYTES[type];
    table.push(uintBytes(tag, 2), uintBytes(type, 2), uintBytes(count, 4));
    if (bytes.length <= 4) {
      table.push(bytes, new Uint8Array(4 - bytes.length));
    } else {
      table.push(uintBytes(valueOffset, 4));
      values.push(bytes);
      valueOffset += bytes.length;
    }
  }
  return concat([...table, new Uint8Array(4), ...values]);
}
