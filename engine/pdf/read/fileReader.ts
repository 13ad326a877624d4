import { PDFDict, type PDFObject } from "pdf-lib";

import { latin1 } from "../../bytes/fields";
import { subSource } from "../../bytes/sources";
import type { Job } from "../../job";
import { Refusal } from "../../outcomes";
import type { Source } from "../../ports";
import { MAX_OBJECT_BYTES } from "../limits";
import { nameOf, type StoredObject } from "../objects";
import { parseValue } from "./syntax/parse";
import {
  matchAt,
  matchEnd,
  PLAIN_VALUE,
  PLAIN_VALUE_BYTES,
  REGULAR,
  scanValue,
  skipBlank,
  skipSpaces,
  SPACE,
} from "./syntax/scan";

const BLOCK_BYTES = 32 * 1024;
const MAX_BLOCKS = 128;
const FIRST_LOOK_BYTES = 320;
/** Enough to see the keyword that follows a value. */
const KEYWORD_BYTES = 32;
const OBJECT_START_BYTES = 128;

const OBJECT_START = new RegExp(`(\\d+)${SPACE}+(\\d+)${SPACE}*obj`, "y");
/** A whole object that is no stream, with something after it so that its last blanks are all there. */
const PLAIN_OBJECT = new RegExp(
  `(\\d+) (\\d+) obj${SPACE}*(${PLAIN_VALUE}|\\d+)${SPACE}*endobj${SPACE}*(?=${REGULAR})`,
  "y",
);
const STREAM_START = /stream(?:[ \t]*(?:\r\n|\n|\r))?/y;
const OBJECT_END = new RegExp(`${SPACE}*(?:endstream${SPACE}*)?(?:endobj${SPACE}*)?`, "y");
const STREAM_END = new RegExp(`^${SPACE}*endstream`);
const STREAM_BOUND = /endstream|endobj/;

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
  /** The text that was read, and where in it the value's next token starts. */
  readonly window: string;
  readonly next: number;
}

type LengthResolver = (length: PDFObject | undefined) => Promise<number | undefined>;

/** Reads text and objects at offsets. Objects lie in any order, so it keeps many small blocks of the file. */
export class FileReader {
  readonly source: Source;
  readonly job: Job;
  private readonly blocks = new Map<number, Uint8Array>();
  /** The text that the last plain object was found in. The next is often in it too. */
  private window = { start: 0, text: "" };
  private lastMiss = -1;

  constructor(source: Source, job: Job) {
    this.source = source;
    this.job = job;
  }

  async textAt(offset: number, length: number): Promise<string> {
    if (this.job.isDue()) await this.job.checkpoint();
    let text = "";
    for (let at = offset, end = Math.min(offset + length, this.source.size); at >= 0 && at < end;) {
      const start = at - (at % BLOCK_BYTES);
      const block = this.blocks.get(start) ?? (await this.loadBlock(start));
      text += latin1(block, at - start, end - start);
      at = start + BLOCK_BYTES;
      if (at < end) await this.job.checkpoint();
    }
    return text;
  }

  /** The value that starts `skip` bytes after `offset`, however long it is. */
  async valueAt(offset: number, skip = 0, firstLook = ""): Promise<ValueInFile> {
    for (let window = firstLook; ;) {
      const isAtEnd = offset + window.length >= this.source.size;
      const start = skipBlank(window, skip);
      const value = await scanValue(window, start, this.job);
      const next = value ? skipBlank(window, value.end) : window.length;
      if (value && (isAtEnd || next + KEYWORD_BYTES <= window.length)) {
        const hadComments =
          value.hadComments || start > skipSpaces(window, skip) || next > skipSpaces(window, value.end);
        return { text: value.text, hadComments, window, next };
      }
      if (isAtEnd) throw new Refusal("damaged", "an object has no end");
      if (window.length >= MAX_OBJECT_BYTES) throw new Refusal("tooComplex", "an object is too long");
      const wanted = Math.min(Math.max(FIRST_LOOK_BYTES, window.length * 4), MAX_OBJECT_BYTES);
      window += await this.textAt(offset + window.length, wanted - window.length);
    }
  }

  /** The number of the object that starts there, if one does. */
  async objectNumberAt(offset: number): Promise<number | undefined> {
    return objectStartIn(await this.textAt(offset, OBJECT_START_BYTES))?.number;
  }

  /** The object there, if it is short, no stream and already in memory. Otherwise it takes `objectAt`. */
  plainObjectAt(offset: number): ObjectInFile | undefined {
    if (offset === this.lastMiss) return undefined;
    const { start, text } = this.window;
    let match = offset >= start && matchAt(PLAIN_OBJECT, text, offset - start);
    if (!match) {
      const skipped = offset % BLOCK_BYTES;
      const block = this.blocks.get(offset - skipped);
      if (!block) return undefined;
      // Making text of a stream's data is slow and of no use, so a long look is taken only where none has been seen.
      const isRun = offset > start && offset <= start + text.length && !text.includes("stream");
      for (const length of isRun ? [PLAIN_VALUE_BYTES] : [FIRST_LOOK_BYTES, PLAIN_VALUE_BYTES]) {
        this.window = { start: offset, text: latin1(block, skipped, skipped + length) };
        match = matchAt(PLAIN_OBJECT, this.window.text, 0);
        if (match || this.window.text.includes("stream")) break;
      }
    }
    if (!match) {
      this.lastMiss = offset;
      return undefined;
    }
    return {
      number: +match[1],
      generation: +match[2],
      text: match[3],
      span: match[0].length,
      hadComments: false,
    };
  }

  /** Refuses with "brokenXref" when no object starts there. */
  async objectAt(offset: number, resolveLength: LengthResolver): Promise<ObjectInFile> {
    const head = await this.textAt(offset, FIRST_LOOK_BYTES);
    const opening = objectStartIn(head);
    if (!opening) throw new Refusal("brokenXref", "no object at a listed offset");
    const { number, generation, end } = opening;
    const { text, hadComments, window, next } = await this.valueAt(offset, end, head);
    const dataStart = matchEnd(STREAM_START, window, next);
    // Packed into an object stream, the bare keyword would make a stream of the dictionary before it.
    if (dataStart < 0 && text !== "stream") {
      const span = matchEnd(OBJECT_END, window, next);
      return { number, generation, text: text === "endobj" ? "null" : text, span, hadComments };
    }

    const dict = await parseValue(text, this.job);
    if (!(dict instanceof PDFDict)) throw new Refusal("damaged", "a stream has no dictionary");
    const start = offset + dataStart;
    let length = (await resolveLength(dict.get(nameOf("Length")))) ?? -1;
    let tail = Number.isInteger(length) && length >= 0 ? await this.textAt(start + length, 64) : "";
    if (!STREAM_END.test(tail)) {
      length = await this.measureStream(start, window.endsWith("\r\n", dataStart));
      tail = await this.textAt(start + length, 64);
    }
    const stream = { dict, data: subSource(this.source, start, length) };
    const span = dataStart + length + matchEnd(OBJECT_END, tail, 0);
    return { number, generation, text, stream, span, hadComments };
  }

  /** The length of a stream whose /Length is wrong or missing. */
  private async measureStream(start: number, usesCrLf: boolean): Promise<number> {
    for (let at = start; at < this.source.size; at += BLOCK_BYTES) {
      const bound = STREAM_BOUND.exec(await this.textAt(at, BLOCK_BYTES + KEYWORD_BYTES));
      if (!bound || bound.index >= BLOCK_BYTES) continue;
      const end = at + bound.index;
      // The data holds objects of its own, or has lost its end: cutting it here could lose some.
      if (bound[0] === "endobj") break;
      const lineEnd = (usesCrLf ? /\r?\n$|\r$/ : /[\r\n]$/).exec(await this.textAt(end - 2, 2));
      return Math.max(0, end - start - (lineEnd?.[0].length ?? 0));
    }
    throw new Refusal("damaged", "a stream has no end");
  }

  private async loadBlock(start: number): Promise<Uint8Array> {
    const bytes = await this.source.read(start, BLOCK_BYTES);
    // The oldest block's memory is used again: left to the collector, dropped blocks pile up by tens of megabytes.
    const [oldest] = this.blocks.size >= MAX_BLOCKS ? this.blocks : [];
    if (oldest) this.blocks.delete(oldest[0]);
    const block = oldest?.[1].length === bytes.length ? oldest[1] : new Uint8Array(bytes.length);
    block.set(bytes);
    this.blocks.set(start, block);
    return block;
  }
}

function objectStartIn(text: string): { number: number; generation: number; end: number } | null {
  const match = matchAt(OBJECT_START, text, skipBlank(text, 0));
  return (
    match && { number: Number(match[1]), generation: Number(match[2]), end: match.index + match[0].length }
  );
}
