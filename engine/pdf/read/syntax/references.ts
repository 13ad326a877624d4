import type { Job } from "../../../job";
import { nameOf, textOfName } from "../../objects";
import { matchAt, REGULAR, STEPS_PER_LOOK } from "./scan";
import { codesOf, IS_REGULAR, IS_SPACE } from "./tokens";

const [SLASH, ZERO, NINE] = codesOf("/09");
/** Bounded, since a pattern cannot pause. */
const PLAIN_IN_STRING = /[^()\\]{0,1024}/y;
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
  let openParentheses = 0;
  /** Goes on to the end, or gives what must be waited for. */
  const advance = (): Promise<string | void> | undefined => {
    for (let step = 1; ; step++) {
      // A mark that lies beyond a string is kept, or many strings would each search to the same one.
      if (mark < at) mark = text.indexOf("R", at);
      if (mark < 0) break;
      if (openParentheses > 0) {
        PLAIN_IN_STRING.lastIndex = at;
        PLAIN_IN_STRING.test(text);
        const found = text[PLAIN_IN_STRING.lastIndex];
        at = PLAIN_IN_STRING.lastIndex + (found === "\\" ? 2 : 1);
        if (found === "(") openParentheses++;
        else if (found === ")" && --openParentheses === 0) stringStart = text.indexOf("(", at);
      } else if (stringStart >= 0 && stringStart < mark) {
        at = stringStart + 1;
        openParentheses = 1;
      } else {
        at = mark + 1;
        const reference = referenceEndingAt(text, mark, copiedUpTo);
        if (reference) {
          copiedUpTo = at;
          const written = replace(reference);
          if (typeof written !== "string") return written.then((late) => reference.before + late);
          result += reference.before + written;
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

/** Read backwards from its "R", which a native search finds far sooner than a loop could try each digit. */
function referenceEndingAt(text: string, mark: number, previousEnd: number): Reference | undefined {
  if (IS_REGULAR[text.charCodeAt(mark + 1)] === 1) return undefined;
  let at = mark - 1;
  let code = text.charCodeAt(at);
  let generation = NaN;
  let number = NaN;
  for (let field = 0; field < 2; field++) {
    while (IS_SPACE[code] === 1) code = text.charCodeAt(--at);
    if (!(code >= ZERO && code <= NINE)) return undefined;
    generation = number;
    number = 0;
    for (let unit = 1; code >= ZERO && code <= NINE; unit *= 10, code = text.charCodeAt(--at))
      if (code > ZERO) number += (code - ZERO) * unit;
  }
  // Digits that end a name are no number.
  if (at >= 0 && (code === SLASH || (IS_REGULAR[code] === 1 && code > NINE))) return undefined;
  return { number, generation, before: text.slice(previousEnd, at + 1) };
}

/** The last name in the text before a reference: its key, or the key of the array that it opens. */
export function lastKeyIn(before: string): string | undefined {
  const written = matchAt(KEY, before, before.lastIndexOf("/"))?.[1];
  return written?.includes("#") ? textOfName(nameOf(written)) : written;
}
