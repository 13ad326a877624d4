export { REGULAR, SPACE } from "./tokens";

/** Steps between looks at the clock, which cost more than a step does. */
export const STEPS_PER_LOOK = 512;

const STRING_SYNTAX = /[()\\]/g;

export function matchAt(pattern: RegExp, text: string, at: number): RegExpExecArray | null {
  pattern.lastIndex = at;
  return pattern.exec(text);
}

/** The end of the literal string whose "(" is at `start`, or -1 when the text ends first. */
export function stringEnd(text: string, start: number): number {
  for (let at = start + 1, depth = 1; ;) {
    STRING_SYNTAX.lastIndex = at;
    if (!STRING_SYNTAX.test(text)) return -1;
    at = STRING_SYNTAX.lastIndex;
    const found = text[at - 1];
    if (found === "\\") at++;
    else if (found === "(") depth++;
    else if (--depth === 0) return at;
  }
}
