import type { Job } from "../../../job";
import { Refusal } from "../../../outcomes";
import { MAX_NESTING } from "../../limits";

/** Pieces of regular expressions for the character classes of ISO 32000-1, 7.2.2. */
export const SPACE = "[\\0\\t\\n\\f\\r ]";
export const REGULAR = "[^\\0\\t\\n\\f\\r ()<>[\\]{}/%]";
export const REFERENCE = `(\\d+)${SPACE}+(\\d+)${SPACE}*R(?!${REGULAR})`;

/** Steps between looks at the clock, which cost more than a step does. */
export const STEPS_PER_LOOK = 512;

const BLANK = new RegExp(`${SPACE}*(?:%[^\\r\\n]*)?`, "y");
const SPACES = new RegExp(`${SPACE}*`, "y");
const SIMPLE_VALUE = new RegExp(`${REFERENCE}|\\d+(?=endobj)|/${REGULAR}*|${REGULAR}+`, "y");
const STRUCTURE = /[<>[\](%]/g;
const STRING_SYNTAX = /[()\\]/g;

/** A pattern cannot pause, so one that reads a whole value is shown no more than this. */
export const PLAIN_VALUE_BYTES = 2048;
const BETWEEN = "[^<>[\\]()%]*";
const FLAT_STRING = "\\([^()\\\\]*(?:\\\\[^][^()\\\\]*)*\\)|<[^<>]*>";
const nested = (inner: string): string => {
  const items = `${BETWEEN}(?:(?:${inner})${BETWEEN})*`;
  return `<<${items}>>|\\[${items}\\]|${FLAT_STRING}`;
};
/** Nearly every real dictionary, array and string: up to three levels deep, with no comment or nested parenthesis. */
export const PLAIN_VALUE = `(?:${nested(nested(nested(FLAT_STRING)))})`;

/** Where a sticky pattern's match at `at` ends, or -1. */
export function matchEnd(pattern: RegExp, text: string, at: number): number {
  pattern.lastIndex = at;
  return pattern.test(text) ? pattern.lastIndex : -1;
}

export function matchAt(pattern: RegExp, text: string, at: number): RegExpExecArray | null {
  pattern.lastIndex = at;
  return pattern.exec(text);
}

export function skipSpaces(text: string, at: number): number {
  return Math.max(at, matchEnd(SPACES, text, at));
}

/** Skips white space and comments. */
export function skipBlank(text: string, start: number): number {
  for (let at = start; ;) {
    const end = matchEnd(BLANK, text, at);
    if (end <= at) return at;
    at = end;
  }
}

/** The end of the literal string whose "(" is at `start`, or -1 when the text ends first. */
export function stringEnd(text: string, start: number): number {
  for (let at = start + 1, depth = 1; ;) {
    at = matchEnd(STRING_SYNTAX, text, at);
    if (at < 0) return -1;
    const found = text[at - 1];
    if (found === "\\") at++;
    else if (found === "(") depth++;
    else if (--depth === 0) return at;
  }
}

export interface ScannedValue {
  /** Without comments. */
  readonly text: string;
  readonly end: number;
  readonly hadComments: boolean;
}

/**
 * Finds the value that starts at `start` without parsing it, looking at brackets only.
 * Gives null when the text ends first.
 */
export async function scanValue(text: string, start: number, job: Job): Promise<ScannedValue | null> {
  const simpleEnd = matchEnd(SIMPLE_VALUE, text, start);
  if (simpleEnd >= 0) return { text: text.slice(start, simpleEnd), end: simpleEnd, hadComments: false };

  let kept = "";
  let keptUpTo = start;
  const closers: string[] = [];
  for (let at = start, step = 1; ; step++) {
    at = matchEnd(STRUCTURE, text, at);
    if (at < 0) return null;
    const found = text[at - 1];
    let closes = found === "]";
    if (found === "[") closers.push("]");
    else if (found === "(") at = stringEnd(text, at - 1);
    else if (found === "%") {
      kept += `${text.slice(keptUpTo, at - 1)} `;
      keptUpTo = at = skipBlank(text, at - 1);
    } else if (!closes && text[at] === found) {
      if (found === "<") closers.push(">");
      else closes = true;
      at++;
    } else if (found === "<") at = text.indexOf(">", at) + 1;

    if (at <= 0) return null;
    // Viewers recover from crossed brackets in their own ways, which a rewritten object would not repeat.
    if (closes && closers.pop() !== found) throw new Refusal("damaged", "a bracket closes nothing");
    const depth = closers.length;
    if (depth === 0) return { text: kept + text.slice(keptUpTo, at), end: at, hadComments: kept !== "" };
    if (depth > MAX_NESTING) throw new Refusal("tooComplex", "objects nest too deeply");
    if (step % STEPS_PER_LOOK === 0) await job.checkpoint();
  }
}
