import type { Category } from "../../format";
import type { PdfValue } from "../objects";
import type { PdfDocument } from "../read/document";
import { parseValue } from "../read/syntax/parse";
import type { EntryTexts } from "../unparsed/entries";
import type { Later } from "../unparsed/later";
import { categoryOfCell } from "./columns";
import type { Rules } from "./editor";
import type { Findings } from "./findings";
import { firstThatHolds, type PrivateKey, rulesIn } from "./keys";
import type { KeyList, Kind } from "./kinds";
import { PathNames } from "./pathNames";
import type { SoughtNames } from "./soughtNames";
import { editString } from "./texts";

const PATH: readonly Category[] = ["xmp"];

/** Clean keeps the allow-list, less the private keys, and cuts local paths. */
export class CleanRules implements Rules {
  private readonly doc: PdfDocument;
  private readonly soughtNames: SoughtNames;
  private readonly findings?: Findings;
  private readonly pathNames: PathNames;

  constructor(doc: PdfDocument, soughtNames: SoughtNames, findings?: Findings) {
    this.doc = doc;
    this.soughtNames = soughtNames;
    this.findings = findings;
    this.pathNames = new PathNames(doc);
  }

  removes(key: string, value: string, owner: KeyList): Later<boolean> {
    const rules = rulesIn(owner, key);
    const isForeign = owner.others === undefined && !owner.keys.has(key);
    if (owner.others && owner.kind.has("*cell") && !rules.some(({ owners }) => owners))
      return this.removesCell(key, value);
    if (rules.length === 0 && !(isForeign && this.findings)) return isForeign;
    if (rules.length > 0 && this.soughtNames.keeps(key, value, owner.kind)) return false;
    return this.removesByValue(key, value, owner, rules, isForeign);
  }

  editText(written: string, kind: Kind): string {
    if (kind.has("destination")) return this.noted(written, this.pathNames.ofDestination(written));
    return written[0] === "/" ? written : editString(written, kind, this.findings?.report);
  }

  editNames(text: string, kind: Kind, number: number): Later<string> {
    const renaming = this.pathNames.inDictionary(text, kind, number);
    return renaming?.then((renamed) => this.noted(text, renamed)) ?? text;
  }

  onKept(kind: Kind, entries: EntryTexts): Later<void> {
    this.soughtNames.onKept(kind, entries);
    return this.findings?.remarks.onKept(kind, entries);
  }

  private async removesByValue(
    key: string,
    written: string,
    { others, isStream }: KeyList,
    rules: readonly PrivateKey[],
    isForeign: boolean,
  ): Promise<boolean> {
    const value = await resolveText(this.doc, written);
    const rule = value && (await firstThatHolds(rules, value, others !== undefined && !isStream, this.doc));
    if (!rule && !isForeign) return false;
    if (value) await this.findings?.onRemoved(key, value, rule?.categories);
    return true;
  }

  private async removesCell(key: string, written: string): Promise<boolean> {
    const value = await resolveText(this.doc, written);
    const category = value && (await categoryOfCell(this.doc, key, value));
    if (category) await this.findings?.onRemoved(key, value, [category]);
    return category !== undefined;
  }

  private noted(text: string, renamed: string): string {
    if (renamed !== text) this.findings?.add(PATH);
    return renamed;
  }
}

export async function resolveText(doc: PdfDocument, written: string): Promise<PdfValue | undefined> {
  return doc.resolve(await parseValue(written, doc.job));
}
