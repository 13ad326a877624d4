import { PDFDict, type PDFObject } from "pdf-lib";

import { hasText, latin1 } from "../../bytes/fields";
import { subSource } from "../../bytes/sources";
import type { Job } from "../../job";
import { Refusal } from "../../outcomes";
import type { Source } from "../../ports";
import { MAX_BLANK_BYTES, MAX_OBJECT_BYTES } from "../limits";
import { nameOf, type StoredObject } from "../objects";
import { after, type Later } from "../unparsed/later";
import { type Block, Blocks } from "./blocks";
import { parseValue } from "./syntax/parse";
import { blankEnd, codesOf, integerAt, pairEnd, secondOfPair, spacesEnd } from "./syntax/tokens";
import { scanValue } from "./syntax/value";

const STEP_BYTES = 32 * 1024;
/** Enough to see the keyword that follows a value. */
const KEYWORD_BYTES = 32;
/** More white space before "endstream" may be data that a wrong /Length leaves out. */
const MAX_GAP_BYTES = 55;
const STREAM_BOUND = /endstream|endobj/;
const [BLANK, TAB, RETURN, LINE_FEED] = codesOf(" \t\r\n");

interface ObjectStart {
  readonly number: number;
  readonly generation: number;
  readonly offset: number;
  readonly valueOffset: number;
}

export interface ObjectInFile extends StoredObject {
  readonly number: number;
  readonly generation: number;
  /** The bytes that it takes up, from its offset to whatever comes next. */
  readonly span: number;
  readonly hadComments: boolean;
}

interface ValueInFile {
  readonly text: string;
  readonly hadComments: boolean;
  /** The offset of the token after it. */
  readonly next: number;
}

type LengthResolver = (length: PDFObject | undefined) => Later<number | undefined>;

/** Reads text and objects at offsets. What is already in memory is given without a promise. */
export class FileReader {
  readonly source: Blocks;
  readonly job: Job;

  constructor(source: Source, job: Job) {
    this.source = new Blocks(source, job);
    this.job = job;
  }

  async textAt(offset: number, length: number): Promise<string> {
    let text = "";
    for (let at = offset, end = Math.min(offset + length, this.source.size); at >= 0 && at < end;) {
      if (this.job.isDue()) await this.job.checkpoint();
      const { bytes, start } = await this.source.around(at);
      text += latin1(bytes, at - start, end - start);
      at = start + bytes.length;
    }
    return text;
  }

  /** The offset of the first token from there on. */
  tokenAt(offset: number): Later<number> {
    return after(this.source.around(offset), ({ bytes, start }) => start + blankEnd(bytes, offset - start));
  }

  /** The value that starts at `offset`, however long it is. */
  valueAt(offset: number): Later<ValueInFile> {
    return after(this.source.around(offset), (block) => this.valueIn(block, offset));
  }

  /** The number of the object that starts there, if one does. */
  objectNumberAt(offset: number): Later<number | undefined> {
    return after(this.source.around(offset), (block) => objectStartIn(block, offset)?.number);
  }

  /** Refuses with "brokenXref" when no object starts there. */
  objectAt(offset: number, resolveLength: LengthResolver): Later<ObjectInFile> {
    return after(this.source.around(offset), (block) => {
      const opening = objectStartIn(block, offset);
      if (!opening) throw new Refusal("brokenXref", "no object at a listed offset");
      return after(this.valueIn(block, opening.valueOffset), (value) =>
        after(this.source.around(value.next), (rest) => this.objectWith(opening, value, rest, resolveLength)),
      );
    });
  }

  private valueIn({ bytes, start }: Block, offset: number): Later<ValueInFile> {
    const from = offset - start;
    const valueStart = shortBlankEnd(bytes, from);
    return after(scanValue(bytes, valueStart, this.job), (value) => {
      const isAtEnd = start + bytes.length >= this.source.size;
      const next = value ? shortBlankEnd(bytes, value.end) : bytes.length;
      if (value && (isAtEnd || next + KEYWORD_BYTES <= bytes.length)) {
        const hadComments =
          value.hadComments || valueStart > spacesEnd(bytes, from) || next > spacesEnd(bytes, value.end);
        return { text: value.text, hadComments, next: start + next };
      }
      if (isAtEnd) throw new Refusal("damaged", "an object has no end");
      return this.longerValueAt(offset, bytes.length - from);
    });
  }

  private async longerValueAt(offset: number, seenBytes: number): Promise<ValueInFile> {
    if (seenBytes >= MAX_OBJECT_BYTES) throw new Refusal("tooComplex", "an object is too long");
    const wanted = Math.min(Math.max(STEP_BYTES, 4 * seenBytes), MAX_OBJECT_BYTES);
    return this.valueIn({ start: offset, bytes: await this.source.read(offset, wanted) }, offset);
  }

  private objectWith(
    { number, generation, offset }: ObjectStart,
    { text, hadComments, next }: ValueInFile,
    { bytes, start }: Block,
    resolveLength: LengthResolver,
  ): Later<ObjectInFile> {
    // Packed into an object stream, the bare keyword would make a stream of the dictionary before it.
    if (!hasText(bytes, "stream", next - start) && text !== "stream") {
      const span = start + objectEnd(bytes, next - start) - offset;
      return { number, generation, text: text === "endobj" ? "null" : text, span, hadComments };
    }
    const dataAt = lineEnd(bytes, next - start + "stream".length);
    const usesCrLf = bytes[dataAt - 2] === RETURN;
    const dataOffset = start + dataAt;
    return after(parseValue(text, this.job), (dict) => {
      if (!(dict instanceof PDFDict)) throw new Refusal("damaged", "a stream has no dictionary");
      const length = after(resolveLength(dict.get(nameOf("Length"))), (stated) =>
        this.lengthOfStream(dataOffset, stated ?? -1, usesCrLf),
      );
      return after(length, (size) =>
        after(this.source.around(dataOffset + size), (tail) => {
          const stream = { dict, data: subSource(this.source, dataOffset, size) };
          const span = tail.start + objectEnd(tail.bytes, dataOffset + size - tail.start) - offset;
          return { number, generation, text, stream, span, hadComments };
        }),
      );
    });
  }

  private lengthOfStream(offset: number, stated: number, usesCrLf: boolean): Later<number> {
    if (!Number.isInteger(stated) || stated < 0) return this.measureStream(offset, usesCrLf);
    return after(this.source.around(offset + stated), ({ bytes, start }) => {
      const end = offset + stated - start;
      const keyword = spacesEnd(bytes, end);
      const isRight = keyword - end <= MAX_GAP_BYTES && hasText(bytes, "endstream", keyword);
      return isRight ? stated : this.measureStream(offset, usesCrLf);
    });
  }

  /** The length of a stream whose /Length is wrong or missing. */
  private async measureStream(start: number, usesCrLf: boolean): Promise<number> {
    for (let at = start; at < this.source.size; at += STEP_BYTES) {
      const bound = STREAM_BOUND.exec(await this.textAt(at, STEP_BYTES + KEYWORD_BYTES));
      if (!bound || bound.index >= STEP_BYTES) continue;
      const end = at + bound.index;
      // The data holds objects of its own, or has lost its end: cutting it here could lose some.
      if (bound[0] === "endobj") break;
      const lastLineEnd = (usesCrLf ? /\r?\n$|\r$/ : /[\r\n]$/).exec(await this.textAt(end - 2, 2));
      return Math.max(0, end - start - (lastLineEnd?.[0].length ?? 0));
    }
    throw new Refusal("damaged", "a stream has no end");
  }
}

function objectStartIn({ bytes, start }: Block, offset: number): ObjectStart | null {
  const at = blankEnd(bytes, offset - start);
  const keyword = pairEnd(bytes, at);
  if (keyword < 0 || !hasText(bytes, "obj", keyword)) return null;
  const valueOffset = start + keyword + "obj".length;
  return { number: integerAt(bytes, at), generation: secondOfPair(bytes, at), offset, valueOffset };
}

function shortBlankEnd(bytes: Uint8Array, start: number): number {
  const end = blankEnd(bytes, start);
  if (end - start > MAX_BLANK_BYTES) throw new Refusal("tooComplex", "a blank is too long");
  return end;
}

/** Past a line end that only blanks come before, or else `start`. */
function lineEnd(bytes: Uint8Array, start: number): number {
  let at = start;
  while (bytes[at] === BLANK || bytes[at] === TAB) at++;
  if (bytes[at] === RETURN) return bytes[at + 1] === LINE_FEED ? at + 2 : at + 1;
  return bytes[at] === LINE_FEED ? at + 1 : start;
}

function objectEnd(bytes: Uint8Array, start: number): number {
  return pastKeyword(bytes, pastKeyword(bytes, spacesEnd(bytes, start), "endstream"), "endobj");
}

function pastKeyword(bytes: Uint8Array, at: number, keyword: string): number {
  return hasText(bytes, keyword, at) ? spacesEnd(bytes, at + keyword.length) : at;
}
