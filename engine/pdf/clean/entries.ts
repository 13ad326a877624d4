import type { Job } from "../../job";
import { nameOf } from "../objects";
import { matchAt, REGULAR, scanValue, SPACE, STEPS_PER_LOOK } from "../read/syntax/scan";

/** A dictionary's values as they are written, by their keys. */
export type EntryTexts = Map<string, string>;

/** A whole value with nothing nested in it, or else the first character of one. */
const VALUE = new RegExp(
  `${SPACE}*(/${REGULAR}*|\\d+${SPACE}+\\d+${SPACE}*R(?!${REGULAR})|${REGULAR}+|\\[[^[\\]()<]*\\]|\\([^()\\\\]*\\)|[^])`,
  "y",
);

export function isDictText(text: string): boolean {
  return text[0] === "<" && text[1] === "<";
}

/**
 * The values directly inside an array or dictionary, as text. Every object of a document passes through here, and
 * this costs a fraction of parsing it.
 */
export async function valuesIn(text: string, job: Job): Promise<string[]> {
  const bracketChars = text[0] === "[" ? 1 : 2;
  const values: string[] = [];
  for (let at = bracketChars, step = 1, end = text.length - bracketChars; at < end; step++) {
    let value = (matchAt(VALUE, text, at) as RegExpExecArray)[1];
    at = VALUE.lastIndex;
    if (at > end) break;
    if (value === "<" || value === "[" || value === "(") {
      value = (await scanValue(text, at - 1, job))?.text ?? text.slice(at - 1, end);
      at += value.length - 1;
    }
    // As in `parseValue`.
    if (value !== ">") values.push(value);
    if (step % STEPS_PER_LOOK === 0) await job.checkpoint();
  }
  return values;
}

/** As in viewers, a later key replaces an earlier one, and what is no name in a key's place is passed over. */
export async function entriesOf(values: readonly string[], job: Job): Promise<EntryTexts> {
  const entries: EntryTexts = new Map();
  for (let i = 0, last = values.length - 1; i < last; i++) {
    if (i > STEPS_PER_LOOK && job.isDue()) await job.checkpoint();
    const key = values[i];
    if (key[0] !== "/") continue;
    entries.set((key.includes("#") ? nameOf(key.slice(1)).asString() : key).slice(1), values[++i]);
  }
  return entries;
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
