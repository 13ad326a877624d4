import { latin1 } from "../../bytes/fields";
import type { Job } from "../../job";
import { doubt } from "../doubt";
import { REGULAR, SPACE } from "../read/syntax/scan";
import { MAX_STRING_BYTES } from "./limits";

export interface Listener {
  /** From `landmarksFor`. It may change as the content goes on. */
  readonly landmarks: RegExp;
  /** `before` ends with the operator's operands. */
  onOperator(operator: string, before: string): void;
  /** As written, with its brackets. */
  onString?(written: string): void;
}

const WINDOW_BYTES = 16 * 1024;
/** Room for six long numbers, a name of the greatest length, or an inline image's dictionary. */
const OPERAND_BYTES = 256;
const LONGEST_OPERATOR = 3;

/** Strings without inner brackets are matched whole, so that most text is passed natively. */
const SYNTAX = "\\([^()\\\\]*(?:\\\\[^][^()\\\\]*)*\\)|<<|<[^<>]*>|[(<%]|ID|EI";
/** Samples may hold "EI" by chance, but are then seldom followed by text alone. */
const AFTER_INLINE_IMAGE = /^EI(?:$|[\0\t\n\f\r ][\t\n\f\r -~]*\0?$)/;
const LONE_EI = new RegExp(`^${SPACE}EI${SPACE}`);
const IN_ASCII85 = /\/(?:A85|ASCII85Decode)(?![^]*\bBI\b)/;

const IS_REGULAR = new Uint8Array(256).fill(1);
for (const separator of "\0\t\n\f\r ()<>[]{}/%") IS_REGULAR[separator.charCodeAt(0)] = 0;

const [OPEN, CLOSE, BACKSLASH, SLASH, LINE_FEED, RETURN, LETTER_E, LETTER_I, GREATER, TILDE] = [
  ..."()\\/\n\rEI>~",
].map((character) => character.charCodeAt(0));

/**
 * What to stop at, from two lists of alternatives. One of the `strict` operators that runs into its neighbour puts the
 * content in doubt; the `lenient` ones count only as words of their own.
 */
export function landmarksFor(strict: string, lenient?: string): RegExp {
  const words = lenient ? `|(?:${lenient})(?!${REGULAR})(?<!${REGULAR}(?:${lenient}))` : "";
  return new RegExp(`${SYNTAX}|${strict}${words}`, "g");
}

/** Passes over all but the listener's landmarks. Refuses content that viewers might read in different ways. */
export async function lex(content: Uint8Array, listener: Listener, job: Job): Promise<void> {
  const lexer = new Lexer(content, listener);
  for (let at = 0; at < content.length; at = lexer.scanWindow(at)) await job.checkpoint();
  if (lexer.isInsideData) throw doubt("a string or an inline image has no end");
}

class Lexer {
  private readonly content: Uint8Array;
  private readonly listener: Listener;
  /** Takes over inside a string, comment or inline image. Gives where it stopped. */
  private skip: ((from: number, end: number) => number) | null = null;
  private stringStart = 0;
  private openParentheses = 0;

  constructor(content: Uint8Array, listener: Listener) {
    this.content = content;
    this.listener = listener;
  }

  get isInsideData(): boolean {
    return this.skip !== null && this.skip !== this.skipComment;
  }

  /** Gives the start of the next window. */
  scanWindow(start: number): number {
    const { content, listener } = this;
    const end = Math.min(start + WINDOW_BYTES, content.length);
    const origin = Math.max(0, start - OPERAND_BYTES);
    const text = latin1(content, origin, end + LONGEST_OPERATOR);
    let at = start;
    while (at < end) {
      if (this.skip) {
        at = this.skip(at, end);
        continue;
      }
      const { landmarks } = listener;
      landmarks.lastIndex = at - origin;
      const match = landmarks.exec(text);
      if (!match || origin + match.index >= end) return end;
      const { 0: word, index } = match;
      at = origin + landmarks.lastIndex;
      if (word === "(" || word === "<") this.startString(word, at - 1);
      else if (word === "%") this.skip = this.skipComment;
      else if (word === "<<") continue;
      else if (word[0] === "(" || word[0] === "<") listener.onString?.(word);
      else if (this.isOperator(origin + index, at)) {
        this.run(word, text.slice(Math.max(0, index - OPERAND_BYTES), index));
      }
    }
    return at;
  }

  private isOperator(start: number, end: number): boolean {
    const { content } = this;
    let wordStart = start;
    while (IS_REGULAR[content[wordStart - 1]] && start - wordStart < OPERAND_BYTES) wordStart--;
    if (content[wordStart - 1] === SLASH) return false;
    if (wordStart < start || IS_REGULAR[content[end]]) throw doubt("an operator runs into its neighbour");
    return true;
  }

  private run(operator: string, before: string): void {
    if (operator === "EI") throw doubt("an inline image seemed to end early");
    if (operator === "ID") this.skip = IN_ASCII85.test(before) ? this.skipAscii85 : this.skipInlineImage;
    this.listener.onOperator(operator, before);
  }

  private startString(bracket: string, at: number): void {
    this.stringStart = at;
    this.openParentheses = 1;
    this.skip = bracket === "(" ? this.skipString : this.skipHexString;
  }

  private skipString(from: number, end: number): number {
    for (let at = from; at < end; at++) {
      const byte = this.content[at];
      if (byte === BACKSLASH && ++at === end) return end + 1;
      if (byte === OPEN) this.openParentheses++;
      else if (byte === CLOSE && --this.openParentheses === 0) return this.endString(at + 1);
    }
    return end;
  }

  private skipHexString(from: number, end: number): number {
    const length = this.content.subarray(from, end).indexOf(GREATER);
    return length < 0 ? end : this.endString(from + length + 1);
  }

  private endString(end: number): number {
    if (this.listener.onString) {
      if (end - this.stringStart > MAX_STRING_BYTES) throw doubt("a string is too long");
      this.listener.onString(latin1(this.content, this.stringStart, end));
    }
    return this.resumeAt(end);
  }

  private skipComment(from: number, end: number): number {
    for (let at = from; at < end; at++) {
      if (this.content[at] === LINE_FEED || this.content[at] === RETURN) return this.resumeAt(at);
    }
    return end;
  }

  /** Lines of ASCII85 often end in "EI". */
  private skipAscii85(from: number, end: number): number {
    const length = this.content.subarray(from, end).indexOf(TILDE);
    if (length < 0) return end;
    this.skip = this.skipInlineImage;
    return from + length;
  }

  private skipInlineImage(from: number, end: number): number {
    const { content } = this;
    for (let at = from; at < end; at++) {
      if (content[at] !== LETTER_E || content[at + 1] !== LETTER_I) continue;
      if (AFTER_INLINE_IMAGE.test(latin1(content, at, at + 10))) return this.resumeAt(at + 2);
      if (LONE_EI.test(latin1(content, at - 1, at + 3))) throw doubt("an inline image may end here");
    }
    return end;
  }

  private resumeAt(at: number): number {
    this.skip = null;
    return at;
  }
}
