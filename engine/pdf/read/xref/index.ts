import { PDFDict } from "pdf-lib";

import { Refusal } from "../../../outcomes";
import { MAX_XREF_SECTIONS } from "../../limits";
import { nameOf, numberIn, textOfName } from "../../objects";
import type { FileReader } from "../fileReader";
import { parseValue } from "../syntax/parse";
import { matchAt, SPACE } from "../syntax/scan";
import { type Revision, type Subsection, XrefEntries } from "./entries";
import { readXrefStream } from "./stream";
import { readTable } from "./table";

/** How far from the end "startxref" is sought: downloads and mail gateways append padding and whole pages. */
const TAIL_BYTES = [2048, 1024 * 1024];
const FOOTER = new RegExp(`startxref${SPACE}*(\\d+)${SPACE}*(?:%%EOF${SPACE}*)?`, "y");
/** How far from its stated offset a section is sought. */
const MAX_SLIP_BYTES = 32;
const SECTION_START = new RegExp(`\\bxref\\b|\\b\\d+${SPACE}+\\d+${SPACE}+obj\\b`, "g");
const LATER_OBJECT = new RegExp(`\\d${SPACE}+\\d{1,5}${SPACE}+obj\\b`);

export interface Xref {
  readonly entries: XrefEntries;
  readonly trailer: PDFDict;
  readonly usesStreams: boolean;
  /** The bytes of the newest section, its trailer and the file's last lines. */
  readonly span: number;
}

interface Section {
  readonly subsections: Subsection[];
  readonly trailer: PDFDict;
  readonly isStream: boolean;
  readonly span: number;
}

/** Reads every revision's cross-reference section, or those up to the one at `newestAt`. It never guesses at a broken one. */
export async function readXref(reader: FileReader, newestAt?: number): Promise<Xref> {
  const footer = newestAt ? { offset: newestAt, span: 0 } : await readFooter(reader);
  const sections: Section[] = [];
  const revisions: Revision[] = [];
  const seen = new Set<number>();
  // A /Prev of 0 is how some producers say that there is none.
  for (let offset = footer.offset; offset || sections.length === 0;) {
    if (seen.has(offset)) throw new Refusal("brokenXref", "the sections form a loop");
    if (seen.add(offset).size > MAX_XREF_SECTIONS) throw new Refusal("tooComplex", "too many revisions");
    const section = await readSection(reader, offset);
    if (section.trailer.has(nameOf("Encrypt"))) throw new Refusal("encrypted");
    const hiddenAt = section.isStream ? 0 : numberIn(section.trailer.get(nameOf("XRefStm")));
    const hidden = hiddenAt ? (await readSection(reader, hiddenAt)).subsections : [];
    sections.push(section);
    revisions.push({ subsections: section.subsections, hidden });
    offset = numberIn(section.trailer.get(nameOf("Prev"))) ?? 0;
  }
  const [{ trailer, span }] = sections;
  const usesStreams =
    sections.some((section) => section.isStream) || revisions.some(({ hidden }) => hidden.length);
  return { entries: new XrefEntries(revisions), trailer, usesStreams, span: span + footer.span };
}

async function readFooter(reader: FileReader): Promise<{ offset: number; span: number }> {
  let tail = "";
  for (const length of TAIL_BYTES) {
    tail = await reader.textAt(Math.max(0, reader.source.size - length), length);
    const start = tail.lastIndexOf("startxref");
    if (start < 0) continue;
    const footer = matchAt(FOOTER, tail, start);
    // Objects after the last footer are a revision that lost its end, or the rest of a linearized file.
    if (footer && !LATER_OBJECT.test(tail.slice(start)))
      return { offset: Number(footer[1]), span: footer[0].length };
    break;
  }
  // A file that ends where an object does was written without its table; a cut seldom falls there.
  throw new Refusal(/(?:%%EOF|endobj)\s*$/.test(tail.slice(-32)) ? "brokenXref" : "cutOff", "no startxref");
}

/** A stated offset is often a few bytes out. That takes no guess while just one section starts near it. */
async function readSection(reader: FileReader, offset: number): Promise<Section> {
  const stated = await sectionAt(reader, offset);
  if (stated) return stated;
  // With a margin on both sides, so that no token in reach is cut.
  const start = Math.max(0, offset - 2 * MAX_SLIP_BYTES);
  const sections: Section[] = [];
  for (const { index } of [...(await reader.textAt(start, 4 * MAX_SLIP_BYTES)).matchAll(SECTION_START)]) {
    const section =
      Math.abs(start + index - offset) <= MAX_SLIP_BYTES && (await sectionAt(reader, start + index));
    if (section) sections.push(section);
  }
  if (sections.length !== 1) throw new Refusal("brokenXref", "no section at a listed offset");
  return sections[0];
}

async function sectionAt(reader: FileReader, offset: number): Promise<Section | null> {
  try {
    const start = await reader.tokenAt(offset);
    if ((await reader.textAt(start, "xref".length)) === "xref") {
      const { subsections, end } = await readTable(reader, start + "xref".length);
      const { text, next, hadComments } = await reader.valueAt(end);
      const trailer = await parseValue(text, reader.job);
      const span = hadComments ? 0 : next - offset;
      if (trailer instanceof PDFDict) return { subsections, trailer, isStream: false, span };
    } else if ((await reader.objectNumberAt(offset)) !== undefined) {
      const { stream, span } = await reader.objectAt(offset, numberIn);
      if (stream && textOfName(stream.dict.get(nameOf("Type"))) === "XRef") {
        return {
          subsections: await readXrefStream(stream, reader.job),
          trailer: stream.dict,
          isStream: true,
          span,
        };
      }
    }
  } catch (error) {
    if (!(error instanceof Refusal && error.reason === "damaged")) throw error;
  }
  return null;
}
