import { latin1 } from "../../../bytes/fields";
import { Refusal } from "../../../outcomes";
import { MAX_OBJECT_NUMBER } from "../../limits";
import type { FileReader } from "../fileReader";
import { matchAt, SPACE } from "../syntax/scan";
import type { Subsection, XrefEntry } from "./entries";

const ENTRY_BYTES = 20;
const LOOK_BYTES = 128;
const MAX_PROBED_ENTRIES = 64;
const ZERO = 0x30;
const IN_USE = 0x6e;
const SUBSECTION_START = new RegExp(`(\\d+)[ \\t]+(\\d+)${SPACE}+`, "y");
const ENTRY = new RegExp(`^${SPACE}*(\\d+)[ \\t]+(\\d+)[ \\t]+([nf])${SPACE}*`);
const EXACT_ENTRY = /^\d{10} \d{5} [nf][ \r\n]{2}$/;

export interface XrefTable {
  readonly subsections: Subsection[];
  /** Just after the keyword "trailer". */
  readonly end: number;
}

/** Reads the classic table whose first subsection follows `start` (ISO 32000-1, 7.5.4). */
export async function readTable(reader: FileReader, start: number): Promise<XrefTable> {
  const subsections: Subsection[] = [];
  for (let at = start; ;) {
    at = await reader.tokenAt(at);
    const text = await reader.textAt(at, LOOK_BYTES);
    if (text.startsWith("trailer")) {
      if (subsections.length > 0) subsections[0] = await rightlyNumbered(subsections[0], reader);
      return { subsections, end: at + "trailer".length };
    }
    const header = matchAt(SUBSECTION_START, text, 0);
    if (!header) throw new Refusal("brokenXref", "a subsection has no header");
    const [first, count] = [Number(header[1]), Number(header[2])];
    at += header[0].length;
    if (count * 6 > reader.source.size - at) throw new Refusal("brokenXref", "more entries than bytes");
    if (count > MAX_OBJECT_NUMBER) throw new Refusal("tooComplex", "too many objects");
    const { entryAt, end } =
      (await exactEntries(reader, at, count)) ?? (await looseEntries(reader, at, count));
    subsections.push({ first, count, entryAt });
    at = end;
  }
}

/**
 * Some scanners number a whole table from 1, and other programs leave out the free entry for object 0. The first entry
 * shows either slip, and the first object's own number must confirm it.
 */
async function rightlyNumbered(subsection: Subsection, reader: FileReader): Promise<Subsection> {
  const { first, count, entryAt } = subsection;
  if (first > 1 || count < 2) return subsection;
  const meant = entryAt(0) ? 1 : 0;
  if (meant === first) return subsection;
  for (let index = 0; index < Math.min(count, MAX_PROBED_ENTRIES); index++) {
    const entry = entryAt(index);
    const number = entry && entry.container === undefined && (await reader.objectNumberAt(entry.offset));
    if (number) return number === meant + index ? { first: meant, count, entryAt } : subsection;
  }
  return subsection;
}

type Entries = Pick<Subsection, "entryAt"> & { readonly end: number };

async function exactEntries(reader: FileReader, start: number, count: number): Promise<Entries | null> {
  const end = start + count * ENTRY_BYTES;
  for (const at of [start, end - ENTRY_BYTES]) {
    if (!EXACT_ENTRY.test(await reader.textAt(at, ENTRY_BYTES))) return null;
  }
  const bytes = await reader.source.read(start, end - start);
  return { end, entryAt: (index) => exactEntryAt(bytes, index * ENTRY_BYTES) };
}

/** Reads the usual entry, one in use with generation 0, straight from its bytes. */
function exactEntryAt(bytes: Uint8Array, start: number): XrefEntry | null {
  let offset = 0;
  let at = start;
  for (let digit = bytes[at] ^ ZERO; digit < 10; digit = bytes[++at] ^ ZERO) offset = offset * 10 + digit;
  const generationBits = bytes[at + 1] | bytes[at + 2] | bytes[at + 3] | bytes[at + 4] | bytes[at + 5];
  const isUsual = at === start + 10 && generationBits === ZERO && bytes[at + 7] === IN_USE && offset > 0;
  return isUsual ? { offset, generation: 0 } : entryOf(latin1(bytes, start, start + ENTRY_BYTES));
}

/** Some producers end entries with one byte, or three. */
async function looseEntries(reader: FileReader, start: number, count: number): Promise<Entries> {
  const entries: (XrefEntry | null)[] = [];
  let end = start;
  while (entries.length < count) {
    const text = ENTRY.exec(await reader.textAt(end, 2 * ENTRY_BYTES))?.[0] ?? "";
    entries.push(entryOf(text));
    end += text.length;
  }
  return { end, entryAt: (index) => entries[index] };
}

function entryOf(text: string): XrefEntry | null {
  const match = ENTRY.exec(text);
  if (!match) throw new Refusal("brokenXref", "a malformed entry");
  const offset = Number(match[1]);
  // Apple's Quartz lists unused objects as in use at offset 0.
  return match[3] === "n" && offset > 0 ? { offset, generation: Number(match[2]) } : null;
}
