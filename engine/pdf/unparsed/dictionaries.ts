import type { Job } from "../../job";
import { perDocument } from "../content/perDocument";
import { inSteps } from "../read/syntax/tokens";
import { valuesIn } from "../read/syntax/value";
import { type EntryTexts, plainName } from "./entries";
import { after, type Later } from "./later";

const VALUES_PER_STEP = 2048;
const LONGEST_REMEMBERED_CHARS = 4096;
const MAX_REMEMBERED_CHARS = 1024 * 1024;

export interface SplitDict {
  /** As in viewers, a later key replaces an earlier one, and what is no name in a key's place is passed over. */
  readonly entries: EntryTexts;
  readonly keys: readonly string[];
  /** A repeated key hides its first value. After a stray token, viewers pair the rest in their own ways. */
  readonly flaw: "hiddenValue" | "strayToken" | null;
}

export const dictionariesOf = perDocument((doc) => new Dictionaries(doc.job));

/** Splits dictionaries into their entries. Pages and tags are asked for twice, and many others are alike. */
export class Dictionaries {
  private readonly job: Job;
  private readonly known = new Map<string, SplitDict>();
  private knownChars = 0;

  constructor(job: Job) {
    this.job = job;
  }

  split(text: string): Later<SplitDict> {
    const isShort = text.length <= LONGEST_REMEMBERED_CHARS;
    const known = isShort && this.known.get(text);
    if (known) return known;
    return after(valuesIn(text, this.job), (values) =>
      after(paired(values, this.job), (split) => {
        if (isShort && (this.knownChars += text.length) < MAX_REMEMBERED_CHARS) this.known.set(text, split);
        return split;
      }),
    );
  }
}

function paired(values: readonly string[], job: Job): Later<SplitDict> {
  const entries = new Map<string, string>();
  const keys: string[] = [];
  const last = values.length - 1;
  let hasStrayToken = false;
  let next = 0;
  return inSteps(job, () => {
    for (const end = Math.min(next + VALUES_PER_STEP, last); next < end; next++) {
      if (values[next][0] !== "/") hasStrayToken = true;
      else {
        const key = plainName(values[next]).slice(1);
        if (entries.set(key, values[++next]).size > keys.length) keys.push(key);
      }
    }
    if (next < last) return undefined;
    if (hasStrayToken || (next === last && values[last][0] !== "/"))
      return { entries, keys, flaw: "strayToken" };
    return { entries, keys, flaw: 2 * keys.length < values.length ? "hiddenValue" : null };
  });
}
