import { latin1 } from "../../bytes/fields";
import type { Job } from "../../job";
import { Refusal } from "../../outcomes";
import { doubt } from "../images/doubt";
import { MAX_SAVED_STATES, MAX_USES_PER_STREAM } from "../images/limits";
import { IDENTITY, type Matrix, matrixOf, multiply } from "./matrix";

/** A named resource that a content stream draws with, and the transformation in force there. */
export interface Use {
  readonly category: "XObject" | "ExtGState" | "Pattern";
  /** As written, escapes included, without the slash. */
  readonly name: string;
  readonly matrix: Matrix;
}

const WINDOW_BYTES = 16 * 1024;
/** Room for six long numbers, or a name of the greatest length. */
const OPERAND_BYTES = 256;
const LONGEST_OPERATOR = 3;

/** Plain strings are matched whole, so that most text is skipped natively. */
const LANDMARK = /\([^()\\]*\)|[(%qQ]|cm|Do|gs|scn|SCN|ID/g;
const NAME_OPERAND = /\/([^\0\t\n\f\r ()<>[\]{}/%]*)[\0\t\n\f\r ]+$/;
const NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)$/;
/** Samples may hold "EI" by chance, but are then seldom followed by text alone. */
const AFTER_INLINE_IMAGE = /^EI(?:$|[\0\t\n\f\r ][\t\n\f\r -~]*\0?$)/;

const IS_REGULAR = new Uint8Array(256).fill(1);
for (const separator of "\0\t\n\f\r ()<>[]{}/%") IS_REGULAR[separator.charCodeAt(0)] = 0;

const [OPEN, CLOSE, BACKSLASH, SLASH, LINE_FEED, RETURN, LETTER_E, LETTER_I] = [..."()\\/\n\rEI"].map(
  (character) => character.charCodeAt(0),
);

/** Finds each distinct use. Refuses a stream that viewers might read in different ways. */
export async function scanContent(content: Uint8Array, job: Job): Promise<Use[]> {
  const scanner = new Scanner(content);
  for (let at = 0; at < content.length; at = scanner.scanWindow(at)) await job.checkpoint();
  return [...scanner.uses.values()];
}

class Scanner {
  readonly uses = new Map<string, Use>();
  private readonly content: Uint8Array;
  private readonly saved: Matrix[] = [];
  private matrix = IDENTITY;
  /** Takes over inside a string, comment or inline image. Gives where it stopped. */
  private skip: ((from: number, end: number) => number) | null = null;
  private openParentheses = 0;

  constructor(content: Uint8Array) {
    this.content = content;
  }

  /** Gives the start of the next window. */
  scanWindow(start: number): number {
    const end = Math.min(start + WINDOW_BYTES, this.content.length);
    const text = latin1(this.content, start, end + LONGEST_OPERATOR);
    let at = start;
    while (at < end) {
      if (this.skip) {
        at = this.skip(at, end);
        continue;
      }
      LANDMARK.lastIndex = at - start;
      const match = LANDMARK.exec(text);
      if (!match || start + match.index >= end) return end;
      at = start + LANDMARK.lastIndex;
      const word = match[0];
      if (word === "(") {
        this.openParentheses = 1;
        this.skip = this.skipString;
      } else if (word === "%") this.skip = this.skipComment;
      else if (word[0] !== "(" && this.isOperator(start + match.index, at))
        this.run(word, start + match.index);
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

  private run(operator: string, at: number): void {
    if (operator === "q") this.saved.push(this.matrix);
    else if (operator === "Q") this.matrix = this.saved.pop() ?? this.matrix;
    else if (operator === "ID") this.skip = this.skipInlineImage;
    else if (operator === "cm") this.matrix = multiply(matrixAtEndOf(this.textBefore(at)), this.matrix);
    else if (operator === "Do") this.addUse("XObject", at);
    else this.addUse(operator === "gs" ? "ExtGState" : "Pattern", at);
    if (this.uses.size > MAX_USES_PER_STREAM || this.saved.length > MAX_SAVED_STATES) {
      throw new Refusal("tooComplex", "too many placements");
    }
  }

  private addUse(category: Use["category"], at: number): void {
    const name = NAME_OPERAND.exec(this.textBefore(at))?.[1];
    if (name === undefined) {
      if (category === "Pattern") return;
      throw doubt("a name is missing");
    }
    // A pattern is laid out in the stream's own space, wherever it is used (ISO 32000-1, 8.7.2).
    const matrix = category === "Pattern" ? IDENTITY : this.matrix;
    this.uses.set(`${category}/${name}/${matrix.join()}`, { category, name, matrix });
  }

  private textBefore(at: number): string {
    return latin1(this.content, Math.max(0, at - OPERAND_BYTES), at);
  }

  private skipString(from: number, end: number): number {
    for (let at = from; at < end; at++) {
      const byte = this.content[at];
      if (byte === BACKSLASH && ++at === end) return end + 1;
      if (byte === OPEN) this.openParentheses++;
      else if (byte === CLOSE && --this.openParentheses === 0) return this.resumeAt(at + 1);
    }
    return end;
  }

  private skipComment(from: number, end: number): number {
    for (let at = from; at < end; at++) {
      if (this.content[at] === LINE_FEED || this.content[at] === RETURN) return this.resumeAt(at);
    }
    return end;
  }

  private skipInlineImage(from: number, end: number): number {
    const { content } = this;
    for (let at = from; at < end; at++) {
      if (content[at] !== LETTER_E || content[at + 1] !== LETTER_I) continue;
      if (AFTER_INLINE_IMAGE.test(latin1(content, at, at + 10))) return this.resumeAt(at + 2);
    }
    return end;
  }

  private resumeAt(at: number): number {
    this.skip = null;
    return at;
  }
}

function matrixAtEndOf(text: string): Matrix {
  const operands = text.trim().split(/\s+/).slice(-6);
  if (operands.length < 6 || !operands.every((operand) => NUMBER.test(operand))) throw doubt("a bad matrix");
  return matrixOf(operands.map(Number));
}
