import { latin1 } from "../../../bytes/fields";
import { Refusal } from "../../../outcomes";
import { MAX_OBJECT_NUMBER } from "../../limits";
import type { FileReader } from "../fileReader";
import { matchAt, skipBlank, SPACE } from "../syntax/scan";
import type { Subsection, XrefEntry } from "./entries";

const ENTRY_BYTES = 20;
const LOOK_BYTES = 128;
const SUBSECTION_START = new RegExp(`(\\d+)[ \\t]+(\\d+)${SPACE}+`, "y");
const ENTRY = new RegExp(`^${SPACE}*(\\d+)[ \\t]+(\\d+)[ \\t]+([nf])${SPACE}*`);
const EXACT_ENTRY = /^\d{10} \d{5} [nf][ \r\n]{2}$/;

export interface Table {
  readonly subsections: Subsection[];
  /** Just after the keyword "trailer". */
  readonly end: number;
}

/** Reads the classic table whose first subsection follows `start` (ISO 32000-1, 7.5.4). */
export async function readTable(reader: FileReader, start: number): Promise<Table> {
  const subsections: Subsection[] = [];
  for (let at = start; ;) {
    const text = await reader.textAt(at, LOOK_BYTES);
    const next = skipBlank(text, 0);
    if (text.startsWith("trailer", next)) return { subsections, end: at + next + "trailer".length };
    const header = matchAt(SUBSECTION_START, text, next);
    if (!header) throw new Refusal("brokenXref", "a subsection has no header");
    const [first, count] = [Number(header[1]), Number(header[2])];
    at += next + header[0].length;
    if (count * 6 > reader.source.size - at) throw new Refusal("brokenXref", "more entries than bytes");
    if (count > MAX_OBJECT_NUMBER) throw new Refusal("tooComplex", "too many objects");
    const { entryAt, end } =
      (await exactEntries(reader, at, count)) ?? (await looseEntries(reader, at, count));
    subsections.push({ first, count, entryAt });
    at = end;
  }
}

type Entries = Pick<Subsection, "entryAt"> & { readonly end: number };

async function exactEntries(reader: FileReader, start: number, count: number): Promise<Entries | null> {
  const end = start + count * ENTRY_BYTES;
  for (const at of [start, end - ENTRY_BYTES]) {
    if (!EXACT_ENTRY.test(await reader.textAt(at, ENTRY_BYTES))) return null;
  }
  const bytes = await reader.source.read(start, end - start);
  return { end, entryAt: (index) => entryOf(latin1(bytes, index * ENTRY_BYTES, (index + 1) * ENTRY_BYTES)) };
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
