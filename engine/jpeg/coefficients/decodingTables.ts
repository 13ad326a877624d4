import { Refusal } from "../../outcomes";
import { SIXTEEN_ZEROS } from "./symbols";

export const LONGEST_CODE = 16;
const MAX_DC_SIZE = 11;
const MAX_AC_SIZE = 10;

/**
 * Lookup tables by the next 16 bits. An entry's low five bits are the bits that it takes.
 *
 * DC: the size is above them. No code gives a size of 15.
 *
 * AC: a positive entry holds a whole coefficient above them, packed as in a `Plane`, with the step from the last
 * coefficient as its position. A negative entry is the complement of one whose extra bits are still to be read,
 * or that has a size of zero: the end of the block, or sixteen zeros. No code gives a step past any block's end.
 */
export interface DecodingTables {
  readonly dc: (Int32Array | undefined)[];
  readonly ac: (Int32Array | undefined)[];
}

const NO_DC_CODE = 15 << 5;
const NO_AC_CODE = ~(64 << 19);

/** A code, and the range of 16-bit numbers that start with it. */
export interface Code {
  readonly symbol: number;
  readonly length: number;
  readonly start: number;
  readonly end: number;
}

export interface HuffmanTable {
  readonly isAc: boolean;
  readonly number: number;
  readonly codes: readonly Code[];
}

/** The tables of a DHT segment. */
export function huffmanTablesIn(payload: Uint8Array): HuffmanTable[] {
  const tables: HuffmanTable[] = [];
  for (let at = 0; at < payload.length;) {
    const codes: Code[] = [];
    tables.push({ isAc: payload[at] >> 4 > 0, number: payload[at] & 15, codes });
    const counts = payload.subarray(at + 1, at + 1 + LONGEST_CODE);
    at += 1 + LONGEST_CODE;
    let start = 0;
    counts.forEach((count, index) => {
      const span = 1 << (LONGEST_CODE - index - 1);
      if (start + count * span > 1 << LONGEST_CODE) throw new Refusal("damaged", "bad Huffman table");
      for (const symbol of payload.subarray(at, at + count)) {
        codes.push({ symbol, length: index + 1, start, end: start + span });
        start += span;
      }
      at += count;
    });
  }
  return tables;
}

/** Stores each table of a DHT segment under its number. */
export function readHuffmanTables(payload: Uint8Array, tables: DecodingTables): void {
  for (const { isAc, number, codes } of huffmanTablesIn(payload)) {
    const table = new Int32Array(1 << LONGEST_CODE).fill(isAc ? NO_AC_CODE : NO_DC_CODE);
    (isAc ? tables.ac : tables.dc)[number] = table;
    for (const { symbol, length, start, end } of codes) {
      if (isAc) addAcCode(table, start, length, symbol);
      else if (symbol <= MAX_DC_SIZE) table.fill((symbol << 5) | length, start, end);
    }
  }
}

function addAcCode(table: Int32Array, start: number, length: number, symbol: number): void {
  const size = symbol & 15;
  if (size > MAX_AC_SIZE) return;
  const step = size > 0 || symbol === SIXTEEN_ZEROS ? (symbol >> 4) + 1 : 0;
  const entry = (step << 19) | (size << 5) | length;
  if (size === 0 || length + size > LONGEST_CODE) {
    table.fill(~entry, start, start + (1 << (LONGEST_CODE - length)));
    return;
  }
  const span = 1 << (LONGEST_CODE - length - size);
  for (let bits = 0, at = start; bits < 1 << size; bits++, at += span) {
    table.fill((entry + size) | (bits << 9), at, at + span);
  }
}
