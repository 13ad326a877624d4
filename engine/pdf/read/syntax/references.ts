import type { Job } from "../../../job";
import { nameOf, textOfName } from "../../objects";
import { matchAt, REGULAR, SPACE, STEPS_PER_LOOK, stringEnd } from "./scan";

/** Read backwards from the "R", which is found far sooner than a pattern could try each digit. */
const REFERENCE_ENDING = new RegExp(`(?<=(\\b(\\d+)${SPACE}+(\\d+)${SPACE}*))R(?!${REGULAR})`, "y");
const KEY = new RegExp(`/(${REGULAR}*)`, "y");

export interface Reference {
  readonly number: number;
  readonly generation: number;
  /** The text since the reference before it. */
  readonly before: string;
}

/**
 * Rewrites each reference in an unparsed value, and leaves every other byte as it is. It gives a promise only where
 * it has had to wait, for `replace` or for a checkpoint.
 */
export function replaceReferences(
  text: string,
  job: Job,
  replace: (reference: Reference) => string | Promise<string>,
): string | Promise<string> {
  let mark = text.indexOf("R");
  if (mark < 0) return text;
  let result = "";
  let copiedUpTo = 0;
  let at = 0;
  let stringStart = text.indexOf("(");
  /** Goes on to the end, or gives what must be waited for. */
  const advance = (): Promise<string | void> | undefined => {
    for (let step = 1; ; step++) {
      // A mark that lies beyond a string is kept, or many strings would each search to the same one.
      if (mark < at) mark = text.indexOf("R", at);
      if (mark < 0) break;
      if (stringStart >= 0 && stringStart < mark) {
        at = stringEnd(text, stringStart);
        if (at < 0) break;
        stringStart = text.indexOf("(", at);
      } else {
        REFERENCE_ENDING.lastIndex = mark;
        at = mark + 1;
        const match = REFERENCE_ENDING.exec(text);
        if (match) {
          const before = text.slice(copiedUpTo, mark - match[1].length);
          copiedUpTo = at;
          const written = replace({ number: +match[2], generation: +match[3], before });
          if (typeof written !== "string") return written.then((late) => before + late);
          result += before + written;
        }
      }
      if (step === STEPS_PER_LOOK) return job.checkpoint();
    }
    return undefined;
  };
  const first = advance();
  if (!first) return result + text.slice(copiedUpTo);
  return (async () => {
    for (let waiting: typeof first | undefined = first; waiting; waiting = advance()) {
      const written = await waiting;
      result += written ?? "";
      if (job.isDue()) await job.checkpoint();
    }
    return result + text.slice(copiedUpTo);
  })();
}

/** The last name in the text before a reference: its key, or the key of the array that it opens. */
export function lastKeyIn(before: string): string | undefined {
  const written = matchAt(KEY, before, before.lastIndexOf("/"))?.[1];
  return written?.includes("#") ? textOfName(nameOf(written)) : written;
}
