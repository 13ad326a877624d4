import { latin1 } from "../../bytes/fields";
import type { Job } from "../../job";
import { doubt } from "../doubt";
import { SPACE } from "../read/syntax/scan";
import { codesOf, IS_REGULAR } from "../read/syntax/tokens";
import type { Landmarks } from "./landmarks";
import { MAX_STRING_BYTES } from "./limits";
import { OPERAND_BYTES, Operands } from "./operands";

export interface Listener {
  /** They may change as the content goes on. */
  readonly landmarks: Landmarks;
  onOperator(operator: string, operands: Operands): void;
  /** As written, with its brackets. */
  onString?(written: string): void;
}

const WINDOW_BYTES = 16 * 1024;
const LONGEST_WORD = 1024;

/** Samples may hold "EI" by chance, but are then seldom followed by text alone. */
const AFTER_INLINE_IMAGE = /^EI(?:$|[\0\t\n\f\r ][\t\n\f\r -~]*\0?$)/;
const LONE_EI = new RegExp(`^${SPACE}EI${SPACE}`);
const IN_ASCII85 = /\/(?:A85|ASCII85Decode)(?![^]*\bBI\b)/;

const [OPEN, CLOSE, BACKSLASH, SLASH, PERCENT, LESS, GREATER] = codesOf("()\\/%<>");
const [LINE_FEED, RETURN, LETTER_E, LETTER_I, TILDE] = codesOf("\n\rEI~");

/** Passes over all but the listener's landmarks. Refuses content that viewers might read in different ways. */
export async function lex(content: Uint8Array, listener: Listener, job: Job): Promise<void> {
  const lexer = new Lexer(content, listener);
  for (let at = 0; at < content.length; at = lexer.scanWindow(at)) if (job.isDue()) await job.checkpoint();
  if (lexer.isInsideData) throw doubt("a string or an inline image has no end");
}

class Lexer {
  private readonly content: Uint8Array;
  private readonly listener: Listener;
  private readonly operands: Operands;
  /** Takes over inside a string, comment or inline image. Gives where it stopped. */
  private skip: ((from: number, end: number) => number) | null = null;
  /** Where the last of those ended. No operand that is asked for lies before it. */
  private dataEnd = 0;
  private stringStart = 0;
  private openParentheses = 0;

  constructor(content: Uint8Array, listener: Listener) {
    this.content = content;
    this.listener = listener;
    this.operands = new Operands(content);
  }

  get isInsideData(): boolean {
    return this.skip !== null && this.skip !== this.skipComment;
  }

  /** Gives the start of the next window. */
  scanWindow(start: number): number {
    const { content, listener } = this;
    const end = Math.min(start + WINDOW_BYTES, content.length);
    let at = start;
    while (at < end) {
      if (this.skip) {
        at = this.skip(at, end);
        continue;
      }
      const { starts } = listener.landmarks;
      while (at < end && starts[content[at]] === 0) at++;
      if (at === end) break;
      const found = content[at++];
      if (found === SLASH) at = this.wordEnd(at);
      else if (found === LESS && content[at] === LESS) at++;
      else if (found === OPEN || found === LESS) this.startString(found, at - 1);
      else if (found === PERCENT) this.skip = this.skipComment;
      else at = this.readWordAround(at - 1);
    }
    return at;
  }

  private wordEnd(from: number): number {
    const { content } = this;
    const last = from + LONGEST_WORD;
    for (let at = from; at < last; at++) if (IS_REGULAR[content[at]] !== 1) return at;
    throw doubt("a word is too long");
  }

  /** Gives its end. */
  private readWordAround(letter: number): number {
    const { content, listener, operands } = this;
    const end = this.wordEnd(letter + 1);
    let start = letter;
    while (IS_REGULAR[content[start - 1]] === 1 && letter - start < LONGEST_WORD) start--;
    const operator = listener.landmarks.operatorIn(content, start, end);
    if (operator === "") return end;
    if (operator === "EI") throw doubt("an inline image seemed to end early");
    if (operator === "ID") {
      const dictionary = latin1(content, Math.max(0, start - OPERAND_BYTES), start);
      this.skip = IN_ASCII85.test(dictionary) ? this.skipAscii85 : this.skipInlineImage;
    }
    operands.moveTo(this.dataEnd, start);
    listener.onOperator(operator, operands);
    return end;
  }

  private startString(bracket: number, at: number): void {
    this.stringStart = at;
    this.openParentheses = 1;
    this.skip = bracket === OPEN ? this.skipString : this.skipHexString;
  }

  private skipString(from: number, end: number): number {
    const { content } = this;
    for (let at = from; at < end; at++) {
      const byte = content[at];
      if (byte === BACKSLASH && ++at === end) return end + 1;
      if (byte === OPEN) this.openParentheses++;
      else if (byte === CLOSE && --this.openParentheses === 0) return this.endString(at + 1);
    }
    return end;
  }

  private skipHexString(from: number, end: number): number {
    const { content } = this;
    for (let at = from; at < end; at++) if (content[at] === GREATER) return this.endString(at + 1);
    return end;
  }

  private endString(end: number): number {
    if (this.listener.onString) {
      if (end - this.stringStart > MAX_STRING_BYTES) throw doubt("a string is too long");
      this.listener.onString(this.operands.textOf(this.stringStart, end));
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
    return (this.dataEnd = at);
  }
}
