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
import { matchAt, REFERENCE, REGULAR, SPACE, STEPS_PER_LOOK, stringEnd } from "./scan";

const TOKEN = new RegExp(`${SPACE}*(/${REGULAR}*|<<|>>|<[^>]*>|${REFERENCE}|${REGULAR}+|[^])`, "y");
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
export async function parseValue(text: string, job: Job): Promise<PDFObject> {
  const outer: PDFObject[][] = [];
  let items: PDFObject[] = [];
  for (let at = 0, step = 1, length = text.length; at < length; step++) {
    const match = matchAt(TOKEN, text, at) as RegExpExecArray;
    const token = match[1];
    at += match[0].length;
    if (token[0] === "/") items.push(nameOf(token.slice(1)));
    else if (match[2]) items.push(PDFRef.of(Number(match[2]), Number(match[3])));
    else if (token === "<<" || token === "[") {
      outer.push(items);
      items = [];
    } else if (token === ">>" || token === "]") {
      const container = token === "]" ? arrayOf(items) : dictOfPairs(items);
      items = outer.pop() ?? [];
      items.push(container);
    } else if (token === "(") {
      const end = stringEnd(text, at - 1);
      if (end < 0) throw new Refusal("damaged", "a string has no end");
      items.push(PDFString.of(text.slice(at, end - 1)));
      at = end;
    } else if (token !== ">") {
      // A stray ">" is dropped: written back, it could join the ">>" after it.
      items.push(simpleValue(token));
    }
    if (step % STEPS_PER_LOOK === 0) await job.checkpoint();
  }
  return items[0] ?? PDFNull;
}

function simpleValue(token: string): PDFObject {
  if (NUMBER.test(token)) return PDFNumber.of(Number(token));
  if (token[0] === "<") return PDFHexString.of(token.slice(1, -1));
  return KEYWORDS.get(token) ?? new OddToken(token);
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
