import {
  PDFArray,
  PDFBool,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNull,
  PDFNumber,
  PDFObject,
  PDFRef,
  PDFString,
} from "pdf-lib";

import type { Job } from "../../../job";
import { Refusal } from "../../../outcomes";
import { CONTEXT, nameOf } from "../../objects";
import { after, type Later } from "../../unparsed/later";
import {
  bytesOfText,
  codesOf,
  inSteps,
  integerAt,
  referenceEnd,
  secondOfPair,
  spacesEnd,
  wordEnd,
} from "./tokens";
import { BracketScan } from "./value";

const STEP_CHARS = 4096;
const MAX_WORDS_REMEMBERED = 4096;
const [SLASH, OPEN, LESS, GREATER, OPEN_ARRAY, CLOSE_ARRAY] = codesOf("/(<>[]");
const NUMBER = /^[+-]?(?:\d{1,15}(?:\.\d*)?|\.\d+)$/;
const KEYWORDS = new Map<string, PDFObject>([
  ["true", PDFBool.True],
  ["false", PDFBool.False],
  ["null", PDFNull],
]);

/** A token such as "--5" or "1e9", which each viewer reads in its own way. It is written back as it came. */
class OddToken extends PDFObject {
  private readonly text: string;

  constructor(text: string) {
    super();
    this.text = text;
  }

  override toString(): string {
    return this.text;
  }
}

/**
 * Parses what `scanValue` found into pdf-lib's objects. pdf-lib's own parser cannot pause, gives up at an odd
 * token, and corrupts some names.
 */
export function parseValue(text: string, job: Job): Later<PDFObject> {
  return after(bytesOfText(text, job), (bytes) => {
    const parser = new Parser(text, bytes);
    return inSteps(job, () => parser.advance());
  });
}

class Parser {
  private readonly text: string;
  private readonly bytes: Uint8Array;
  private at = 0;
  private readonly outer: PDFObject[][] = [];
  private items: PDFObject[] = [];
  /** Of a string that takes more than one step. */
  private stringScan: BracketScan | undefined;

  constructor(text: string, bytes: Uint8Array) {
    this.text = text;
    this.bytes = bytes;
  }

  /** Undefined while there is more to do. */
  advance(): PDFObject | undefined {
    const { text, bytes } = this;
    let at = spacesEnd(bytes, this.at);
    for (const end = Math.min(at + STEP_CHARS, text.length); at < end; at = spacesEnd(bytes, at)) {
      const first = bytes[at];
      const start = at++;
      if (first === SLASH) this.items.push(nameOf(text.slice(at, (at = wordEnd(bytes, at)))));
      else if (first === OPEN_ARRAY || first === CLOSE_ARRAY) this.nest(first);
      else if (first === OPEN) {
        at = this.addString(start);
        if (at === start) break;
      } else if (first !== LESS && first !== GREATER) at = this.addWord(start);
      else if (bytes[at] === first) this.nest(bytes[at++]);
      // A stray ">" is dropped: written back, it could join the ">>" after it.
      else if (first === LESS) at = this.addHexString(start);
    }
    this.at = at;
    return at < text.length ? undefined : (this.items[0] ?? PDFNull);
  }

  private nest(bracket: number): void {
    const { items, outer } = this;
    if (bracket === LESS || bracket === OPEN_ARRAY) {
      outer.push(items);
      this.items = [];
    } else {
      this.items = outer.pop() ?? [];
      this.items.push(bracket === GREATER ? dictOfPairs(items) : arrayOf(items));
    }
  }

  /** Gives its end, or its start while there is more of it to pass. */
  private addString(start: number): number {
    const end = (this.stringScan ??= new BracketScan(this.bytes, start)).advance();
    if (end === undefined) return start;
    if (end === null) throw new Refusal("damaged", "a string has no end");
    this.stringScan = undefined;
    this.items.push(PDFString.of(this.text.slice(start + 1, end - 1)));
    return end;
  }

  private addHexString(start: number): number {
    const end = Math.max(start, this.text.indexOf(">", start)) + 1;
    this.items.push(PDFHexString.of(this.text.slice(start + 1, end - 1)));
    return end;
  }

  private addWord(start: number): number {
    const { bytes, items } = this;
    let end = referenceEnd(bytes, start);
    if (end >= 0) items.push(PDFRef.of(integerAt(bytes, start), secondOfPair(bytes, start)));
    else items.push(valueOfWord(this.text.slice(start, (end = Math.max(start + 1, wordEnd(bytes, start))))));
    return end;
  }
}

/** pdf-lib is slow to make a number, and a document has few different ones. */
const words = new Map<string, PDFObject>();

function valueOfWord(word: string): PDFObject {
  const known = words.get(word) ?? KEYWORDS.get(word);
  if (known) return known;
  if (!NUMBER.test(word)) return new OddToken(word);
  const number = PDFNumber.of(Number(word));
  if (words.size >= MAX_WORDS_REMEMBERED) words.clear();
  words.set(word, number);
  return number;
}

function arrayOf(items: readonly PDFObject[]): PDFArray {
  const array = PDFArray.withContext(CONTEXT);
  for (const item of items) array.push(item);
  return array;
}

/** As in viewers, what stands in a key's place without being a name is passed over. */
function dictOfPairs(items: readonly PDFObject[]): PDFDict {
  const entries = new Map<PDFName, PDFObject>();
  for (let i = 0, last = items.length - 1; i < last; i++) {
    const key = items[i];
    if (key instanceof PDFName) entries.set(key, items[++i]);
  }
  return PDFDict.fromMapWithContext(entries, CONTEXT);
}
