import { latin1 } from "../../bytes/fields";
import { doubt } from "../doubt";
import { tableOf } from "../read/syntax/tokens";

const LONGEST_OPERATOR = 3;
const MAX_REMEMBERED = 4096;
const INLINE_IMAGE_OPERATORS = ["ID", "EI"];

/**
 * The operators that a lexer stops at. One of the `strict` ones that runs into its neighbour puts the content in doubt;
 * the `lenient` ones count only as words of their own.
 */
export class Landmarks {
  /** For each byte, whether it may start a landmark, a name, a string or a comment. */
  readonly starts: Uint8Array;
  private readonly strict: readonly string[];
  private readonly operators: readonly string[];
  /** By a short word's bytes, as one number. Making text of each word would cost more than finding it. */
  private readonly known = new Map<number, string>();

  constructor(strict: readonly string[], lenient: readonly string[] = []) {
    this.strict = [...strict, ...INLINE_IMAGE_OPERATORS];
    this.operators = [...this.strict, ...lenient];
    this.starts = tableOf(`/(<%${this.operators.map((operator) => operator[0]).join("")}`);
  }

  /** The operator that this word is, or else "". */
  operatorIn(content: Uint8Array, start: number, end: number): string {
    if (end - start > LONGEST_OPERATOR) return this.operatorOf(latin1(content, start, end));
    let key = 0;
    for (let at = start; at < end; at++) key = (key << 8) | content[at];
    let operator = this.known.get(key);
    if (operator === undefined) {
      operator = this.operatorOf(latin1(content, start, end));
      if (this.known.size < MAX_REMEMBERED) this.known.set(key, operator);
    }
    return operator;
  }

  private operatorOf(word: string): string {
    const operator = this.operators.find((listed) => listed === word);
    if (!operator && this.strict.some((listed) => word.includes(listed)))
      throw doubt("an operator runs into its neighbour");
    return operator ?? "";
  }
}
