import { latin1 } from "../../bytes/fields";
import { codesOf, IS_REGULAR, IS_SPACE } from "../read/syntax/tokens";

/** Room for six long numbers, a name of the greatest length, or an inline image's dictionary. */
export const OPERAND_BYTES = 256;
const TEXT_BYTES = 16 * 1024;
const [SLASH, PLUS, MINUS, POINT, ZERO, NINE] = codesOf("/+-.09");

/** Reads an operator's operands, from the last one back, and only when they are asked for. */
export class Operands {
  private readonly content: Uint8Array;
  private first = 0;
  private at = 0;
  /** Making text has a price for each call, so it is made of a long stretch at a time. */
  private text = "";
  private textStart = 0;

  constructor(content: Uint8Array) {
    this.content = content;
  }

  /** They lie between these offsets. */
  moveTo(first: number, end: number): void {
    this.first = first > end - OPERAND_BYTES ? first : end - OPERAND_BYTES;
    this.at = end;
  }

  /** As written, without its slash. Null where the operand is no name. */
  takeName(): string | null {
    const end = this.takeWord();
    return this.at > this.first && this.content[this.at - 1] === SLASH ? this.textOf(this.at, end) : null;
  }

  /** NaN where the operand is no number. */
  takeNumber(): number {
    const { content } = this;
    const end = this.takeWord();
    let { at } = this;
    if (content[at - 1] === SLASH || IS_REGULAR[content[at - 1]] === 1) return NaN;
    const sign = content[at] === MINUS ? -1 : 1;
    if (sign < 0 || content[at] === PLUS) at++;
    let digits = NaN;
    let scale = 0;
    for (; at < end; at++) {
      const byte = content[at];
      if (byte >= ZERO && byte <= NINE) {
        digits = (digits || 0) * 10 + (byte - ZERO);
        scale *= 10;
      } else if (byte === POINT && scale === 0) scale = 1;
      else return NaN;
    }
    return (sign * digits) / (scale || 1);
  }

  textOf(start: number, end: number): string {
    if (start < this.textStart || end > this.textStart + this.text.length) {
      this.textStart = start;
      this.text = latin1(this.content, start, Math.max(end, start + TEXT_BYTES));
    }
    return this.text.slice(start - this.textStart, end - this.textStart);
  }

  /** Steps back to the start of the word before, and gives its end. */
  private takeWord(): number {
    const { content, first } = this;
    let { at } = this;
    while (at > first && IS_SPACE[content[at - 1]] === 1) at--;
    const end = at;
    while (at > first && IS_REGULAR[content[at - 1]] === 1) at--;
    this.at = at;
    return end;
  }
}
