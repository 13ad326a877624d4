import { doubt } from "../../doubt";
import type { FontEffort } from "../effort";
import { fieldAt, partOf } from "../program";
import { type Dict, EMPTY_LIST, List, MAX_DICT_BYTES, readDict } from "./structures";

/** Operators in dictionaries (Technical Note 5176, appendix H). */
export const Key = {
  charset: 15,
  encoding: 16,
  charStrings: 17,
  private: 18,
  subroutines: 19,
  charStringType: 1206,
  syntheticBase: 1220,
  multipleMaster: 1224,
  cidSystem: 1230,
  subfonts: 1236,
  subfontSelect: 1237,
} as const;

const HEADER_BYTES = 4;
const MAX_SUBFONTS = 256;
const HAS_SUPPLEMENT = 0x80;

/** A CID-keyed font has several; in any other, `dict` is the top dictionary. */
export interface Subfont {
  readonly dict: Dict;
  readonly private: Dict;
  readonly subroutines: List;
}

/** A part that is written back as it is. One that the format predefines has no bytes. */
interface Part<Values> {
  readonly values: Values;
  readonly bytes: Uint8Array | null;
}

export interface CffParts {
  /** The header and the font's name. */
  readonly head: Uint8Array;
  readonly top: Dict;
  readonly isCidKeyed: boolean;
  readonly strings: List;
  readonly globalSubroutines: List;
  readonly charStrings: List;
  /** Each glyph's string, or CID. */
  readonly charset: Part<Uint16Array>;
  /** Codes with their glyphs, and further codes with their glyphs' strings. Empty for the standard encoding. */
  readonly encoding: Part<{ glyphs: [number, number][]; strings: [number, number][] }>;
  /** Each glyph's subfont. */
  readonly select: Part<Uint8Array>;
  readonly subfonts: readonly Subfont[];
}

export function isCff(font: Uint8Array): boolean {
  return font[0] === 1 && font[2] >= HEADER_BYTES;
}

export async function readCff(font: Uint8Array, effort: FontEffort): Promise<CffParts> {
  let end = fieldAt(font, 2, 1);
  const next = (): List => {
    const list = new List(font, end);
    end += list.bytes.length;
    return list;
  };
  next();
  const head = font.subarray(0, end);
  const [tops, strings, globalSubroutines] = [next(), next(), next()];
  const top = readDict(tops.at(0));
  const isRare = top.has(Key.syntheticBase) || top.has(Key.multipleMaster) || tops.count > 1;
  if (isRare || numberIn(top, Key.charStringType, 2) !== 2) throw doubt("a rare kind of CFF");

  const isCidKeyed = top.has(Key.cidSystem);
  const charStrings = new List(font, numberIn(top, Key.charStrings));
  const { count } = charStrings;
  const dicts = isCidKeyed ? new List(font, numberIn(top, Key.subfonts)) : tops;
  if (dicts.count > MAX_SUBFONTS) throw doubt("too many subfonts");
  const subfonts: Subfont[] = [];
  for (let index = 0; index < dicts.count; index++) {
    await effort.pay(2 * MAX_DICT_BYTES);
    subfonts.push(readSubfont(font, readDict(dicts.at(index))));
  }
  return {
    head,
    top,
    isCidKeyed,
    strings,
    globalSubroutines,
    charStrings,
    charset: await readCharset(font, numberIn(top, Key.charset, 0), count, effort),
    encoding: readEncoding(font, isCidKeyed ? 0 : numberIn(top, Key.encoding, 0)),
    select: isCidKeyed
      ? await readSelect(font, numberIn(top, Key.subfontSelect), count, effort)
      : { values: new Uint8Array(count), bytes: null },
    subfonts,
  };
}

function numberIn(dict: Dict, key: number, otherwise = NaN): number {
  const operands = dict.get(key)?.operands;
  return operands ? (operands.length === 1 ? operands[0] : NaN) : otherwise;
}

function readSubfont(font: Uint8Array, dict: Dict): Subfont {
  const [length, start] = dict.get(Key.private)?.operands ?? [0, 0];
  const own = readDict(partOf(font, start, start + length));
  const offset = numberIn(own, Key.subroutines, 0);
  return { dict, private: own, subroutines: offset === 0 ? EMPTY_LIST : new List(font, start + offset) };
}

async function readCharset(
  font: Uint8Array,
  start: number,
  count: number,
  effort: FontEffort,
): Promise<CffParts["charset"]> {
  if (start === 1 || start === 2) throw doubt("an expert font");
  const values = new Uint16Array(count);
  // Also how many bytes give the length of a range.
  const format = start === 0 ? 0 : fieldAt(font, start, 1);
  if (format > 2) throw doubt("a rare charset");
  let [at, id, left] = [start + 1, 0, start === 0 ? count : 0];
  await effort.repeat(count - 1, (index) => {
    if (left-- > 0) id++;
    else {
      [id, left] = [fieldAt(font, at, 2), fieldAt(font, at + 2, format)];
      at += 2 + format;
    }
    values[index + 1] = id;
  });
  return { values, bytes: start === 0 ? null : font.subarray(start, at) };
}

function readEncoding(font: Uint8Array, start: number): CffParts["encoding"] {
  const values: CffParts["encoding"]["values"] = { glyphs: [], strings: [] };
  if (start === 0) return { values, bytes: null };
  let at = start;
  const next = (byteCount = 1): number => fieldAt(font, (at += byteCount) - byteCount, byteCount);
  const flags = next();
  const format = flags & ~HAS_SUPPLEMENT;
  if (start === 1 || format > 1) throw doubt("a rare encoding");
  for (let ranges = next(); ranges > 0; ranges--) {
    for (let code = next(), last = code + next(format); code <= last; code++) {
      if (values.glyphs.push([code, values.glyphs.length + 1]) > 256) throw doubt("too many codes");
    }
  }
  for (let extra = flags & HAS_SUPPLEMENT ? next() : 0; extra > 0; extra--)
    values.strings.push([next(), next(2)]);
  return { values, bytes: font.subarray(start, at) };
}

async function readSelect(
  font: Uint8Array,
  start: number,
  count: number,
  effort: FontEffort,
): Promise<CffParts["select"]> {
  const format = fieldAt(font, start, 1);
  if (format === 0) {
    const bytes = partOf(font, start, start + 1 + count);
    return { values: bytes.subarray(1), bytes };
  }
  const ranges = fieldAt(font, start + 1, 2);
  if (format !== 3 || fieldAt(font, start + 3, 2) !== 0) throw doubt("a rare choice of subfonts");
  const values = new Uint8Array(count);
  await effort.repeat(ranges, (range) => {
    const at = start + 3 + 3 * range;
    const [first, end] = [fieldAt(font, at, 2), fieldAt(font, at + 3, 2)];
    if (end < first) throw doubt("subfonts are out of order");
    values.fill(font[at + 2], first, end);
  });
  return { values, bytes: font.subarray(start, start + 5 + 3 * ranges) };
}
