import type { Job } from "../../job";
import { nameOf } from "../objects";
import { scanValue, STEPS_PER_LOOK, stringEnd } from "../read/syntax/scan";
import { after, forEachInTurn, type Later } from "./later";

/** A dictionary's values as they are written, by their keys. */
export type EntryTexts = Map<string, string>;

/** A longer text is split with checkpoints. */
const LONGEST_AT_ONCE_CHARS = 4096;

export const [IS_REGULAR, IS_SPACE] = [new Uint8Array(256).fill(1), new Uint8Array(256)];
for (const separator of "\0\t\n\f\r ()<>[]{}/%") IS_REGULAR[separator.charCodeAt(0)] = 0;
for (const space of "\0\t\n\f\r ") IS_SPACE[space.charCodeAt(0)] = 1;

export function isDictText(text: string): boolean {
  return text[0] === "<" && text[1] === "<";
}

export function isStringText(text: string): boolean {
  return text[0] === "(" || (text[0] === "<" && text[1] !== "<");
}

export function isReference(text: string): boolean {
  return text[text.length - 1] === "R" && text[0] >= "0" && text[0] <= "9";
}

/** The number of the object that a value refers to, or 0. */
export function numberOf(text: string | undefined): number {
  return text !== undefined && isReference(text) ? parseInt(text, 10) : 0;
}

/** A name with no needless escape, so that it can be compared. Any other value is given back. */
export function plainName(text = ""): string {
  return text[0] === "/" && text.includes("#") ? nameOf(text.slice(1)).asString() : text;
}

/** A name's bytes, one character each. */
export function withoutEscapes(name: string): string {
  if (!name.includes("#")) return name;
  return name.replace(/#([\da-f]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
}

/**
 * The values directly inside an array or dictionary, as text. Every object of a document passes through here, and
 * this costs a fraction of parsing it.
 */
export function valuesIn(text: string, job: Job): Later<string[]> {
  if (text.length > LONGEST_AT_ONCE_CHARS) return valuesInLong(text, job);
  const bracketChars = text[0] === "[" ? 1 : 2;
  const values: string[] = [];
  for (let at = bracketChars, end = text.length - bracketChars; at < end;) {
    if (IS_SPACE[text.charCodeAt(at)]) at++;
    else at = addValue(values, text, at, valueEnd(text, at));
  }
  return values;
}

async function valuesInLong(text: string, job: Job): Promise<string[]> {
  const bracketChars = text[0] === "[" ? 1 : 2;
  const values: string[] = [];
  for (let at = bracketChars, step = 1, end = text.length - bracketChars; at < end; step++) {
    if (IS_SPACE[text.charCodeAt(at)]) at++;
    else if (text[at] === "[" || text.startsWith("<<", at))
      at = addValue(values, text, at, (await scanValue(text, at, job))?.end ?? end);
    else at = addValue(values, text, at, valueEnd(text, at));
    if (step % STEPS_PER_LOOK === 0) await job.checkpoint();
  }
  return values;
}

function addValue(values: string[], text: string, start: number, end: number): number {
  // A stray ">" is dropped, as in `parseValue`.
  if (text[start] !== ">") values.push(text.slice(start, end));
  return end;
}

function valueEnd(text: string, start: number): number {
  const first = text[start];
  if (first === "/") return wordEnd(text, start + 1);
  if (first >= "0" && first <= "9") return numberOrReferenceEnd(text, start);
  if (first === "[" || first === "<" || first === "(") return bracketsEnd(text, start);
  return Math.max(start + 1, wordEnd(text, start));
}

function wordEnd(text: string, start: number): number {
  let at = start;
  while (IS_REGULAR[text.charCodeAt(at)]) at++;
  return at;
}

function digitsEnd(text: string, start: number): number {
  let at = start;
  for (let code = text.charCodeAt(at); code >= 0x30 && code <= 0x39;) code = text.charCodeAt(++at);
  return at;
}

function numberOrReferenceEnd(text: string, start: number): number {
  const end = digitsEnd(text, start);
  let at = end;
  while (IS_SPACE[text.charCodeAt(at)]) at++;
  if (at === end) return wordEnd(text, end);
  const generationEnd = digitsEnd(text, at);
  if (generationEnd === at) return end;
  for (at = generationEnd; IS_SPACE[text.charCodeAt(at)];) at++;
  return text[at] === "R" && !IS_REGULAR[text.charCodeAt(at + 1)] ? at + 1 : end;
}

/** The reader has seen to it that brackets match. */
function bracketsEnd(text: string, start: number): number {
  const { length } = text;
  for (let at = start, depth = 0; at < length;) {
    const code = text.charCodeAt(at++);
    if (IS_REGULAR[code] || code <= 0x20) continue;
    const found = text[at - 1];
    if (found === "[") depth++;
    else if (found === "]") depth--;
    else if (found === "(") at = stringEnd(text, at - 1);
    else if ((found === "<" || found === ">") && text[at] === found) {
      depth += found === "<" ? 1 : -1;
      at++;
    } else if (found === "<") at = text.indexOf(">", at) + 1;
    if (at <= 0) break;
    if (depth === 0) return at;
  }
  return length;
}

/** As in viewers, a later key replaces an earlier one, and what is no name in a key's place is passed over. */
export function entriesOf(values: readonly string[], job: Job): Later<EntryTexts> {
  const entries: EntryTexts = new Map();
  let next = 0;
  const addSome = (): void => {
    for (const end = Math.min(next + STEPS_PER_LOOK, values.length - 1); next < end; next++) {
      if (values[next][0] === "/") entries.set(plainName(values[next]).slice(1), values[++next]);
    }
  };
  return after(forEachInTurn(job, Math.ceil(values.length / STEPS_PER_LOOK), addSome), () => entries);
}

/** Whether something that is no name stands in a key's place. Viewers then pair the rest in their own ways. */
export function hasStrayToken(values: readonly string[]): boolean {
  return values.some((value, at) => at % 2 === 0 && value[0] !== "/");
}

export function dictText(entries: EntryTexts): string {
  let text = "<<";
  for (const [key, value] of entries)
    text += "/([<".includes(value[0]) ? `/${key}${value}` : `/${key} ${value}`;
  return `${text}>>`;
}

export function arrayText(items: readonly string[]): string {
  return `[${items.join(" ")}]`;
}
