import type { PdfDocument } from "../read/document";
import { IS_REGULAR } from "../read/syntax/tokens";
import { type EntryTexts, plainName } from "../unparsed/entries";
import type { Later } from "../unparsed/later";
import { resolveText } from "./cleanRules";
import { categoryOfCell } from "./columns";
import type { Rules } from "./editor";
import { firstThatHolds, type PrivateKey, privateKeysLike, rulesIn } from "./keys";
import type { KeyList, Kind } from "./kinds";
import type { Remarks } from "./remarks";

/** These lead to an attachment's name and to a portfolio's columns, which must be known for what they are. */
const LEADING_KEYS = ["EF", "CI"];
const MAX_REMEMBERED = 4096;
const LONGEST_SEARCHED_CHARS = 64 * 1024;

/** Compress removes only what is bulky or a location. */
export class CompressRules implements Rules {
  private readonly doc: PdfDocument;
  private readonly remarks: Remarks;
  private readonly isTelling = new Map<string, boolean>();

  constructor(doc: PdfDocument, remarks: Remarks) {
    this.doc = doc;
    this.remarks = remarks;
  }

  /** False for an object that has none of the keys that matter, as nearly all have, and need not be edited. */
  mayConcern(text: string): boolean {
    const { isTelling } = this;
    if (text.length > LONGEST_SEARCHED_CHARS) return true;
    if (isTelling.size > MAX_REMEMBERED) isTelling.clear();
    for (let start = text.indexOf("/"), end; start >= 0; start = text.indexOf("/", end)) {
      for (end = start + 1; IS_REGULAR[text.charCodeAt(end)];) end++;
      const name = text.slice(start, end);
      let tells = isTelling.get(name);
      if (tells === undefined) {
        const key = plainName(name).slice(1);
        isTelling.set(name, (tells = LEADING_KEYS.includes(key) || rulesFor(key).length > 0));
      }
      if (tells) return true;
    }
    return false;
  }

  removes(key: string, value: string, owner: KeyList): Later<boolean> {
    // The document's own XMP stays.
    if (key === "Metadata" && owner.kind.has("catalog")) return false;
    const rules = rulesIn(owner, key, rulesFor(key));
    return rules.length > 0 && this.removesByValue(key, value, owner, rules);
  }

  onKept(kind: Kind, entries: EntryTexts): Later<void> {
    return this.remarks.onKept(kind, entries);
  }

  private async removesByValue(
    key: string,
    written: string,
    { kind, others, isStream }: KeyList,
    rules: readonly PrivateKey[],
  ): Promise<boolean> {
    const { doc } = this;
    const value = await resolveText(doc, written);
    if (!value) return false;
    if (kind.has("*cell")) return (await categoryOfCell(doc, key, value)) === "location";
    return (await firstThatHolds(rules, value, others !== undefined && !isStream, doc)) !== undefined;
  }
}

function rulesFor(key: string): readonly PrivateKey[] {
  const rules = privateKeysLike(key);
  return rules.length === 0 ? rules : rules.filter(({ goesInCompress }) => goesInCompress);
}
