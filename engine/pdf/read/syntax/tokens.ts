import { latin1Bytes } from "../../../bytes/fields";
import type { Job } from "../../../job";
import type { Later } from "../../unparsed/later";

/** The classes of ISO 32000-1, 7.2.2. On Hermes a loop over bytes is three times as fast as one over a string. */
export const IS_SPACE = tableOf("\0\t\n\f\r ");
export const IS_REGULAR = tableOf("\0\t\n\f\r ()<>[]{}/%").map((isListed) => 1 - isListed);

const STEP_CHARS = 32 * 1024;
const [LINE_FEED, RETURN, PERCENT, ZERO, NINE, LETTER_R] = codesOf("\n\r%09R");

export function codesOf(characters: string): number[] {
  return [...characters].map((character) => character.charCodeAt(0));
}

/** For each byte, 1 if it is one of these. */
export function tableOf(characters: string): Uint8Array {
  const table = new Uint8Array(256);
  for (const code of codesOf(characters)) table[code] = 1;
  return table;
}

export function spacesEnd(bytes: Uint8Array, start: number): number {
  let at = start;
  while (IS_SPACE[bytes[at]] === 1) at++;
  return at;
}

/** Of white space and comments. */
export function blankEnd(bytes: Uint8Array, start: number): number {
  let at = spacesEnd(bytes, start);
  while (bytes[at] === PERCENT) {
    for (const { length } = bytes; at < length && bytes[at] !== LINE_FEED && bytes[at] !== RETURN;) at++;
    at = spacesEnd(bytes, at);
  }
  return at;
}

export function wordEnd(bytes: Uint8Array, start: number): number {
  let at = start;
  while (IS_REGULAR[bytes[at]] === 1) at++;
  return at;
}

export function digitsEnd(bytes: Uint8Array, start: number): number {
  let at = start;
  for (let byte = bytes[at]; byte >= ZERO && byte <= NINE;) byte = bytes[++at];
  return at;
}

export function integerAt(bytes: Uint8Array, start: number): number {
  let value = 0;
  for (let at = start, byte = bytes[at]; byte >= ZERO && byte <= NINE; byte = bytes[++at])
    value = value * 10 + (byte - ZERO);
  return value;
}

/** Of two whole numbers and any white space after them, as in "12 0 obj". -1 where there are none. */
export function pairEnd(bytes: Uint8Array, start: number): number {
  const firstEnd = digitsEnd(bytes, start);
  if (firstEnd === start) return -1;
  const second = spacesEnd(bytes, firstEnd);
  const secondEnd = digitsEnd(bytes, second);
  return secondEnd > second ? spacesEnd(bytes, secondEnd) : -1;
}

export function secondOfPair(bytes: Uint8Array, start: number): number {
  return integerAt(bytes, spacesEnd(bytes, digitsEnd(bytes, start)));
}

/** -1 where none starts there. */
export function referenceEnd(bytes: Uint8Array, start: number): number {
  const end = pairEnd(bytes, start);
  return end >= 0 && bytes[end] === LETTER_R && IS_REGULAR[bytes[end + 1]] !== 1 ? end + 1 : -1;
}

export function bytesOfText(text: string, job: Job): Later<Uint8Array> {
  if (text.length <= STEP_CHARS) return latin1Bytes(text);
  const bytes = new Uint8Array(text.length);
  let at = 0;
  return inSteps(job, () => {
    bytes.set(latin1Bytes(text.slice(at, at + STEP_CHARS)), at);
    return (at += STEP_CHARS) < text.length ? undefined : bytes;
  });
}

/** Calls `step` until it gives something, with a checkpoint between calls. Most work takes one step. */
export function inSteps<Result>(job: Job, step: () => Result | undefined): Later<Result> {
  const first = step();
  return first === undefined ? finishSteps(job, step) : first;
}

async function finishSteps<Result>(job: Job, step: () => Result | undefined): Promise<Result> {
  for (;;) {
    await job.checkpoint();
    const result = step();
    if (result !== undefined) return result;
  }
}
