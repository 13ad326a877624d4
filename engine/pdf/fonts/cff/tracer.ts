import { doubt } from "../../doubt";
import type { FontEffort } from "../effort";
import type { CffParts } from "./read";
import { integerAt, integerBytes, type List } from "./structures";

/** Operators in Type 2 charstrings (Technical Note 5177). */
const [CALL_LOCAL, RETURN, ESCAPE, END, HINT_MASK, COUNTER_MASK, SHORT, CALL_GLOBAL, FIXED] = [
  10, 11, 12, 14, 19, 20, 28, 29, 255,
];
const STEMS = [1, 3, 18, 23];
const PATHS = [4, 5, 6, 7, 8, 21, 22, 24, 25, 26, 27, 30, 31];
/** An old hint, and the four flexes. The others compute, and could compute a subroutine's number. */
const ESCAPED_PATHS = [0, 34, 35, 36, 37];
const ACCENT_OPERANDS = 4;
const MAX_DEPTH = 16;
/** Bytes run for one glyph, with no checkpoint between them. */
const MAX_GLYPH_BYTES = 64 * 1024;

/** Runs glyphs just far enough to see what they call on. */
export class Tracer {
  readonly usedGlobals = new Set<number>();
  /** For each subfont. */
  readonly usedLocals: readonly Set<number>[];
  private readonly parts: CffParts;
  private stack: number[] = [];
  private stemCount = 0;
  private subfont = 0;
  private glyphBytes = 0;

  constructor(parts: CffParts) {
    this.parts = parts;
    this.usedLocals = parts.subfonts.map(() => new Set());
  }

  /** Gives the standard codes of the letter and accent that the glyph is made of, if it is. */
  async trace(glyph: number, effort: FontEffort): Promise<number[]> {
    this.subfont = this.parts.select.values[glyph];
    if (this.subfont >= this.parts.subfonts.length) throw doubt("no such subfont");
    [this.stack, this.stemCount, this.glyphBytes] = [[], 0, 0];
    this.run(this.parts.charStrings.at(glyph), 0);
    await effort.pay(this.glyphBytes);
    return this.stack.length >= ACCENT_OPERANDS ? this.stack.slice(-2) : [];
  }

  /** Gives whether the glyph has ended. */
  private run(code: Uint8Array, depth: number): boolean {
    const { length } = code;
    if (depth > MAX_DEPTH || (this.glyphBytes += length + 1) > MAX_GLYPH_BYTES)
      throw doubt("a glyph runs too long");
    const { stack } = this;
    for (let at = 0; at < length;) {
      const byte = code[at];
      if (byte >= 32 || byte === SHORT) {
        stack.push(byte === FIXED ? NaN : integerAt(code, at));
        at += byte === FIXED ? 5 : integerBytes(byte);
        continue;
      }
      at++;
      if (byte === END || byte === RETURN) return byte === END;
      if (byte === CALL_LOCAL || byte === CALL_GLOBAL) {
        if (this.run(this.subroutine(byte === CALL_LOCAL, stack.pop() ?? NaN), depth + 1)) return true;
        continue;
      }
      const isMask = byte === HINT_MASK || byte === COUNTER_MASK;
      if (isMask || STEMS.includes(byte)) this.stemCount += stack.length >> 1;
      else if (!(byte === ESCAPE ? ESCAPED_PATHS.includes(code[at++]) : PATHS.includes(byte))) {
        throw doubt("a rare operator");
      }
      if (isMask) at += (this.stemCount + 7) >> 3;
      stack.length = 0;
    }
    return false;
  }

  private subroutine(isLocal: boolean, operand: number): Uint8Array {
    const list = isLocal ? this.parts.subfonts[this.subfont].subroutines : this.parts.globalSubroutines;
    const index = operand + biasOf(list);
    (isLocal ? this.usedLocals[this.subfont] : this.usedGlobals).add(index);
    return list.at(index);
  }
}

function biasOf({ count }: List): number {
  return count < 1240 ? 107 : count < 33900 ? 1131 : 32768;
}
