import { latin1, latin1Bytes, uintBytes } from "../../../bytes/fields";
import { concat } from "../../../bytes/sinks";
import { doubt } from "../../doubt";
import type { FontEffort } from "../effort";
import { fieldAt, partOf, uint16s } from "../program";

const VERSIONS = ["\0\x01\0\0", "true", "OTTO"];
const HEADER_BYTES = 12;
const RECORD_BYTES = 16;
const MAX_TABLES = 128;

export interface Table {
  readonly data: Uint8Array;
  /** As the directory gives it; none for a table that has changed. FreeType knows some fonts by these. */
  readonly checksum?: number;
}

/** By tag, in the directory's order. */
export type Tables = Map<string, Table>;

/** False for a collection. */
export function isSfnt(font: Uint8Array): boolean {
  return VERSIONS.includes(latin1(font, 0, 4));
}

/** Those that are not `wanted` are passed over, and may be missing from the file. */
export function readTables(font: Uint8Array, wanted: RegExp): Tables {
  const count = fieldAt(font, 4, 2);
  if (count > MAX_TABLES) throw doubt("too many tables");
  const tables: Tables = new Map();
  let totalBytes = 0;
  for (let at = HEADER_BYTES; at < HEADER_BYTES + count * RECORD_BYTES; at += RECORD_BYTES) {
    const tag = latin1(font, at, at + 4);
    const [checksum, offset, length] = [4, 8, 12].map((field) => fieldAt(font, at + field, 4));
    if (!wanted.test(tag)) continue;
    if (tables.has(tag) || (totalBytes += length) > font.length) throw doubt("tables overlap");
    tables.set(tag, { data: partOf(font, offset, offset + length), checksum });
  }
  return tables;
}

export function requiredTable(tables: Tables, tag: string): Uint8Array {
  const table = tables.get(tag);
  if (!table) throw doubt(`no ${tag} table`);
  return table.data;
}

/** `original` gives the version. */
export async function writeTables(
  original: Uint8Array,
  tables: Tables,
  effort: FontEffort,
): Promise<Uint8Array[]> {
  const directory = [
    original.subarray(0, 4),
    uint16s([tables.size, ...searchFields(tables.size, RECORD_BYTES)]),
  ];
  const bodies: Uint8Array[] = [];
  let at = HEADER_BYTES + tables.size * RECORD_BYTES;
  for (const [tag, { data, checksum }] of tables) {
    const fields = [checksum ?? (await checksumOf(data, effort)), at, data.length];
    const padding = new Uint8Array(-data.length & 3);
    directory.push(latin1Bytes(tag), ...fields.map((field) => uintBytes(field, 4)));
    bodies.push(data, padding);
    at += data.length + padding.length;
  }
  return [concat(directory), ...bodies];
}

/** The three numbers that speed a binary search of so many records. */
export function searchFields(count: number, recordBytes: number): number[] {
  const power = Math.floor(Math.log2(count));
  return [recordBytes << power, power, count * recordBytes - (recordBytes << power)];
}

async function checksumOf(data: Uint8Array, effort: FontEffort): Promise<number> {
  let sum = 0;
  await effort.repeat(data.length / 4, (word) => {
    const at = 4 * word;
    sum = (sum + ((data[at] << 24) | (data[at + 1] << 16) | (data[at + 2] << 8) | data[at + 3])) >>> 0;
  });
  return sum;
}
