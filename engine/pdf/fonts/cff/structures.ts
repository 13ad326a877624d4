import { uintBytes } from "../../../bytes/fields";
import { concat } from "../../../bytes/sinks";
import { doubt } from "../../doubt";
import type { FontEffort } from "../effort";
import { fieldAt, partOf } from "../program";

/** An INDEX: a list of byte strings (Technical Note 5176, section 5). */
export class List {
  readonly count: number;
  /** All of it, as stored. */
  readonly bytes: Uint8Array;
  private readonly offsetBytes: number = 0;
  /** What offsets count from. */
  private readonly base: number = 0;

  constructor(font: Uint8Array, start: number) {
    this.bytes = partOf(font, start, font.length);
    this.count = fieldAt(this.bytes, 0, 2);
    if (this.count > 0) {
      this.offsetBytes = fieldAt(this.bytes, 2, 1);
      if (this.offsetBytes < 1 || this.offsetBytes > 4) throw doubt("a list's offsets");
      this.base = 2 + (this.count + 1) * this.offsetBytes;
    }
    this.bytes = partOf(this.bytes, 0, this.count > 0 ? this.startOf(this.count) : 2);
  }

  at(index: number): Uint8Array {
    if (!(index >= 0 && index < this.count)) throw doubt("a list has no such item");
    return partOf(this.bytes, this.startOf(index), this.startOf(index + 1));
  }

  startOf(index: number): number {
    const offset = fieldAt(this.bytes, 3 + index * this.offsetBytes, this.offsetBytes);
    if (offset < 1) throw doubt("a list's offsets");
    return this.base + offset;
  }

  /** The list with `blank` in place of every other item. */
  async keepOnly(kept: ReadonlySet<number>, blank: Uint8Array, effort: FontEffort): Promise<Uint8Array> {
    // FreeType refuses a font that ends with a list of items that are all empty.
    if (kept.size === 0) return EMPTY_LIST.bytes;
    let start = this.base + 1;
    if (this.startOf(0) !== start) throw doubt("a list's offsets");
    return writeList(this.count, effort, (index) => {
      const end = this.startOf(index + 1);
      if (end < start) throw doubt("a list is out of order");
      start = end;
      return kept.has(index) ? this.at(index) : blank;
    });
  }
}

export const EMPTY_LIST = new List(new Uint8Array(2), 0);

export async function writeList(
  count: number,
  effort: FontEffort,
  itemAt: (index: number) => Uint8Array,
): Promise<Uint8Array> {
  const items: Uint8Array[] = [];
  let lastOffset = 1;
  await effort.repeat(count, (index) => (lastOffset += (items[index] = itemAt(index)).length));
  const offsetBytes = Math.ceil(Math.log2(lastOffset + 1) / 8);
  const base = 2 + (count + 1) * offsetBytes;
  const list = new Uint8Array(base + lastOffset);
  list.set([count >> 8, count, offsetBytes]);
  let offset = 1;
  await effort.repeat(count + 1, (index) => {
    for (let at = 0; at < offsetBytes; at++) list[2 + (index + 1) * offsetBytes - at] = offset >> (8 * at);
    if (index === count || items[index].length === 0) return;
    list.set(items[index], base + offset);
    offset += items[index].length;
  });
  return list;
}

/** A DICT, by operator; one of two bytes counts from 1200. Real numbers read as NaN. */
export type Dict = ReadonlyMap<number, { readonly operands: readonly number[]; readonly bytes: Uint8Array }>;

const ESCAPE = 12;
const [SHORT, LONG, REAL] = [28, 29, 30];
export const MAX_DICT_BYTES = 1024;

export function readDict(data: Uint8Array): Dict {
  if (data.length > MAX_DICT_BYTES) throw doubt("a dictionary is too long");
  const dict = new Map<number, { operands: number[]; bytes: Uint8Array }>();
  let operands: number[] = [];
  for (let at = 0, start = 0; at < data.length;) {
    const byte = data[at++];
    if (byte <= 21) {
      const operator = byte === ESCAPE ? 1200 + fieldAt(data, at++, 1) : byte;
      if (dict.has(operator)) throw doubt("a key comes twice");
      dict.set(operator, { operands, bytes: data.subarray(start, at) });
      [operands, start] = [[], at];
    } else if (byte === REAL) {
      while ((fieldAt(data, at++, 1) & 15) !== 15);
      operands.push(NaN);
    } else if (byte === LONG) {
      operands.push(fieldAt(data, at, 4) | 0);
      at += 4;
    } else {
      operands.push(integerAt(data, at - 1));
      at += integerBytes(byte) - 1;
    }
  }
  return dict;
}

/** The forms of an integer that dictionaries and charstrings share. */
export function integerAt(data: Uint8Array, at: number): number {
  const byte = data[at];
  if (byte === SHORT) return (fieldAt(data, at + 1, 2) << 16) >> 16;
  if (byte < 32 || byte === 255) throw doubt("a reserved byte");
  if (byte < 247) return byte - 139;
  const size = ((byte - 247) & 3) * 256 + fieldAt(data, at + 1, 1) + 108;
  return byte < 251 ? size : -size;
}

export function integerBytes(firstByte: number): number {
  return firstByte === SHORT ? 3 : firstByte < 247 ? 1 : 2;
}

/** `places` gives new operands to some operators. Its values never change the length. */
export function writeDict(
  dict: Dict,
  places: Readonly<Record<number, readonly number[] | undefined>>,
): Uint8Array {
  return concat(
    [...dict].flatMap(([operator, { bytes }]) => {
      const operands = places[operator]?.flatMap((place) => [Uint8Array.of(LONG), uintBytes(place, 4)]);
      return operands ? [...operands, bytes.subarray(operator < 1200 ? -1 : -2)] : [bytes];
    }),
  );
}
