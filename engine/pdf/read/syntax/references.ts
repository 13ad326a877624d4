import type { Job } from "../../../job";
import { matchAt, REFERENCE, STEPS_PER_LOOK, stringEnd } from "./scan";

const STRING_OR_REFERENCE = new RegExp(`\\(|\\b${REFERENCE}`, "g");
const LAST_KEY = /\/(\w+)[^/]*$/;

export interface Reference {
  readonly number: number;
  readonly generation: number;
  /** The text since the reference before it. */
  readonly before: string;
}

/** Rewrites each reference in an unparsed value, and leaves every other byte as it is. */
export async function replaceReferences(
  text: string,
  job: Job,
  replace: (reference: Reference) => string | Promise<string>,
): Promise<string> {
  if (!text.includes("R")) return text;
  let result = "";
  let copiedUpTo = 0;
  for (let at = 0, step = 1; at >= 0; step++) {
    const match = matchAt(STRING_OR_REFERENCE, text, at);
    if (!match) break;
    if (match[0] === "(") at = stringEnd(text, match.index);
    else {
      const before = text.slice(copiedUpTo, match.index);
      const written = replace({ number: Number(match[1]), generation: Number(match[2]), before });
      result += before + (typeof written === "string" ? written : await written);
      copiedUpTo = at = match.index + match[0].length;
    }
    if (step % STEPS_PER_LOOK === 0) await job.checkpoint();
  }
  return result + text.slice(copiedUpTo);
}

/** The name that stands nearest before a reference: its key, or the key of the array that it opens. */
export function keyBefore({ before }: Reference): string | undefined {
  return LAST_KEY.exec(before.slice(before.lastIndexOf("/")))?.[1];
}
