import { PDFArray, PDFDict, type PDFObject, PDFRef } from "pdf-lib";

import type { Category } from "../../format";
import { nameOf, type PdfValue } from "../objects";
import type { PdfDocument } from "../read/document";
import { formatValue } from "../read/syntax/format";
import { parseValue } from "../read/syntax/parse";
import {
  firstThatHolds,
  MAY_BE_BULKY,
  MAY_BE_PRIVATE,
  PRIVATE_KEYS,
  type PrivateKey,
  type Role,
  roleOf,
  STANDARD_KEYS,
} from "./keys";

/** Hears of each entry that is removed. */
type RemovalListener = (value: PdfValue, categories: readonly Category[]) => Promise<void>;

/** Takes private entries out of objects: all of them for Clean, the bulky ones for Compress. */
export class KeyRemover {
  private readonly doc: PdfDocument;
  private readonly removesAll: boolean;
  private readonly rules: readonly PrivateKey[];
  private readonly rulesByKey = new Map<string, PrivateKey[]>();
  private readonly onRemove?: RemovalListener;

  constructor(doc: PdfDocument, scope: "all" | "bulky", onRemove?: RemovalListener) {
    this.doc = doc;
    this.removesAll = scope === "all";
    this.rules = PRIVATE_KEYS.filter((rule) => this.removesAll || rule.isBulky);
    this.onRemove = onRemove;
  }

  /** Gives the same text where there is nothing to remove. */
  editText(text: string, number: number): Promise<string> | string {
    return (this.removesAll ? MAY_BE_PRIVATE : MAY_BE_BULKY).test(text)
      ? this.parseAndEdit(text, number)
      : text;
  }

  async editStreamDict(dict: PDFDict): Promise<void> {
    await this.editDict(dict, "typed");
  }

  private async parseAndEdit(text: string, number: number): Promise<string> {
    const value = await parseValue(text, this.doc.job);
    const root = this.doc.trailer.get(nameOf("Root"));
    const isCatalog = value instanceof PDFDict && root instanceof PDFRef && root.objectNumber === number;
    return (await (isCatalog ? this.editDict(value, "catalog") : this.editValue(value)))
      ? formatValue(value)
      : text;
  }

  /** These two give whether they removed anything. */
  private async editValue(value: PDFObject): Promise<boolean> {
    // Always awaited: that also unwinds the native stack, which deep nesting overflows on Hermes.
    await this.doc.job.checkpoint();
    if (value instanceof PDFDict) return this.editDict(value, await roleOf(this.doc, value));
    let hasChanged = false;
    for (const item of value instanceof PDFArray ? value.asArray() : []) {
      if (isContainer(item) && (await this.editValue(item))) hasChanged = true;
    }
    return hasChanged;
  }

  private async editDict(dict: PDFDict, role: Role): Promise<boolean> {
    const standardKeys = this.removesAll ? STANDARD_KEYS[role] : undefined;
    let hasChanged = false;
    for (const [name, object] of dict.entries()) {
      const key = name.asString().slice(1);
      const isForeign = standardKeys !== undefined && !standardKeys.has(key);
      // Compress keeps the document's own XMP.
      const rules = !this.removesAll && role === "catalog" && key === "Metadata" ? [] : this.rulesFor(key);
      const value = rules.length > 0 || isForeign ? await this.doc.resolve(object) : undefined;
      const rule = value && (await firstThatHolds(rules, role, value, this.doc));
      if (rule || isForeign) {
        dict.delete(name);
        hasChanged = true;
        if (value) await this.onRemove?.(value, rule?.categories ?? ["xmp"]);
      } else if (isContainer(object) && (await this.editValue(object))) hasChanged = true;
    }
    return hasChanged;
  }

  private rulesFor(key: string): PrivateKey[] {
    let rules = this.rulesByKey.get(key);
    if (!rules) this.rulesByKey.set(key, (rules = this.rules.filter((rule) => rule.key.test(key))));
    return rules;
  }
}

function isContainer(object: PDFObject): boolean {
  return object instanceof PDFDict || object instanceof PDFArray;
}
