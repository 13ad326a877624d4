import { hasText, latin1 } from "../../../bytes/fields";
import type { Job } from "../../../job";
import { Refusal } from "../../../outcomes";
import { MAX_BLANK_BYTES, MAX_NESTING, MAX_WORD_BYTES } from "../../limits";
import { after, type Later } from "../../unparsed/later";
import {
  bytesOfText,
  codesOf,
  digitsEnd,
  inSteps,
  IS_REGULAR,
  referenceEnd,
  spacesEnd,
  tableOf,
  wordEnd,
} from "./tokens";

const STEP_BYTES = 16 * 1024;
const [SLASH, PERCENT, OPEN, CLOSE, LESS, GREATER, OPEN_ARRAY, CLOSE_ARRAY] = codesOf("/%()<>[]");

/** The bytes that mean something in each kind of place. */
const IN_VALUE = tableOf("<>[](%");
const IN_STRING = tableOf("()\\");
const IN_HEX_STRING = tableOf(">");
const IN_COMMENT = tableOf("\r\n");

export interface ScannedValue {
  /** Without comments. */
  readonly text: string;
  readonly end: number;
  readonly hadComments: boolean;
}

/**
 * Finds the value that starts at `start` without parsing it, looking at brackets only.
 * Gives null when the bytes end first.
 */
export function scanValue(bytes: Uint8Array, start: number, job: Job): Later<ScannedValue | null> {
  if (bytes[start] === SLASH || IS_REGULAR[bytes[start]] === 1) {
    const end = simpleValueEnd(bytes, start);
    if (end - start > MAX_WORD_BYTES) throw new Refusal("tooComplex", "a word is too long");
    return { text: latin1(bytes, start, end), end, hadComments: false };
  }
  const scan = new BracketScan(bytes, start);
  let text = "";
  return inSteps(job, () => {
    const end = scan.advance();
    if (end === null) return null;
    text += scan.takeText();
    return end === undefined ? end : { text, end, hadComments: scan.hadComments };
  });
}

/** The values directly inside an array or dictionary, as text. This costs a fraction of parsing it. */
export function valuesIn(text: string, job: Job): Later<string[]> {
  const bracketChars = text[0] === "[" ? 1 : 2;
  const last = text.length - bracketChars;
  const values: string[] = [];
  let reached = bracketChars;
  let inner: BracketScan | undefined;
  const addSome = (bytes: Uint8Array): string[] | undefined => {
    let at = spacesEnd(bytes, reached);
    for (const end = Math.min(at + STEP_BYTES, last); at < end; at = spacesEnd(bytes, at)) {
      const first = bytes[at];
      if (first === SLASH) values.push(text.slice(at, (at = wordEnd(bytes, at + 1))));
      else if (first === OPEN_ARRAY || first === LESS || first === OPEN) {
        const valueEnd = (inner ??= new BracketScan(bytes, at)).advance();
        if (valueEnd === undefined) break;
        inner = undefined;
        values.push(text.slice(at, (at = valueEnd ?? last)));
      } else if (first === GREATER) {
        // A stray one is dropped, as in `parseValue`.
        at++;
      } else values.push(text.slice(at, (at = simpleValueEnd(bytes, at))));
    }
    return (reached = at) < last ? undefined : values;
  };
  return after(bytesOfText(text, job), (bytes) => inSteps(job, () => addSome(bytes)));
}

function simpleValueEnd(bytes: Uint8Array, start: number): number {
  const ofReference = referenceEnd(bytes, start);
  if (ofReference >= 0) return ofReference;
  const ofDigits = digitsEnd(bytes, start);
  if (ofDigits === start && bytes[start] !== SLASH && IS_REGULAR[bytes[start]] !== 1) return start + 1;
  return ofDigits > start && hasText(bytes, "endobj", ofDigits) ? ofDigits : wordEnd(bytes, start + 1);
}

/** Passes over an array, a dictionary or a string, a step at a time. */
export class BracketScan {
  hadComments = false;
  private readonly bytes: Uint8Array;
  private at: number;
  private stops = IN_VALUE;
  private readonly closers: number[] = [];
  private openParentheses = 0;
  /** What has been passed and not yet taken: this text, then the bytes from `copiedUpTo` on. */
  private text = "";
  private copiedUpTo: number;

  constructor(bytes: Uint8Array, start: number) {
    this.bytes = bytes;
    this.at = this.copiedUpTo = start;
  }

  /** Gives the value's end; null when the bytes end first, and undefined while there is more to do. */
  advance(): number | null | undefined {
    const { bytes, closers } = this;
    let { at, stops } = this;
    const end = Math.min(at + STEP_BYTES, bytes.length);
    let isComplete = false;
    while (at < end && !isComplete) {
      while (at < end && stops[bytes[at]] === 0) at++;
      if (at === end) break;
      const found = bytes[at++];
      if (stops === IN_STRING) {
        if (found === OPEN) this.openParentheses++;
        else if (found !== CLOSE) at++;
        else if (--this.openParentheses === 0) stops = IN_VALUE;
      } else if (stops !== IN_VALUE) {
        if (stops === IN_COMMENT) this.copiedUpTo = at = spacesEnd(bytes, at);
        stops = IN_VALUE;
      } else if (found === OPEN) {
        this.openParentheses = 1;
        stops = IN_STRING;
      } else if (found === PERCENT) {
        this.text += `${latin1(bytes, this.copiedUpTo, at - 1)} `;
        this.hadComments = true;
        stops = IN_COMMENT;
      } else if (found === OPEN_ARRAY || found === CLOSE_ARRAY) this.nest(found);
      else if (bytes[at] === found) this.nest(bytes[at++]);
      else if (found === LESS) stops = IN_HEX_STRING;

      isComplete = stops === IN_VALUE && closers.length === 0;
    }
    this.at = at;
    this.stops = stops;
    if (isComplete) return at;
    if (stops === IN_VALUE) this.refuseLongRun();
    return at < bytes.length ? undefined : null;
  }

  /** What has been passed since the last call, without comments. */
  takeText(): string {
    const text =
      this.stops === IN_COMMENT ? this.text : this.text + latin1(this.bytes, this.copiedUpTo, this.at);
    this.text = "";
    this.copiedUpTo = this.at;
    return text;
  }

  /** Everything that reads the value later takes a word or a blank in one go. */
  private refuseLongRun(): void {
    const { bytes, at } = this;
    const ahead = bytes.subarray(at, at + MAX_BLANK_BYTES + 1);
    if (spacesEnd(ahead, 0) > MAX_BLANK_BYTES || wordEnd(ahead, 0) > MAX_WORD_BYTES)
      throw new Refusal("tooComplex", "a word or a blank is too long");
  }

  private nest(bracket: number): void {
    const { closers } = this;
    if (bracket === LESS || bracket === OPEN_ARRAY) {
      if (closers.push(bracket === LESS ? GREATER : CLOSE_ARRAY) > MAX_NESTING)
        throw new Refusal("tooComplex", "objects nest too deeply");
    } else if (closers.pop() !== bracket) {
      // Viewers recover from crossed brackets in their own ways, which a rewritten object would not repeat.
      throw new Refusal("damaged", "a bracket closes nothing");
    }
  }
}
