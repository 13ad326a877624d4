/** Pieces of regular expressions for the character classes of ISO 32000-1, 7.2.2. */
export const SPACE = "[\\0\\t\\n\\f\\r ]";
export const REGULAR = "[^\\0\\t\\n\\f\\r ()<>[\\]{}/%]";

/** Steps between looks at the clock, which cost more than a step does. */
export const STEPS_PER_LOOK = 512;

export function matchAt(pattern: RegExp, text: string, at: number): RegExpExecArray | null {
  pattern.lastIndex = at;
  return pattern.exec(text);
}
