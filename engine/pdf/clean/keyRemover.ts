import { PDFDict, PDFRef } from "pdf-lib";

import type { Mode } from "../../batch/model";
import type { Category } from "../../format";
import { Refusal } from "../../outcomes";
import { dictOf, nameOf, type PdfValue } from "../objects";
import type { PdfDocument } from "../read/document";
import { formatStreamDict } from "../read/syntax/format";
import { parseValue } from "../read/syntax/parse";
import { isDeletedPage, mayBePage } from "./deletedPages";
import { dictText, type EntryTexts, entriesOf, hasStrayToken, isDictText, valuesIn } from "./entries";
import {
  firstThatHolds,
  isGeographic,
  MAY_GO_IN_COMPRESS,
  mayBeGeographic,
  type PrivateKey,
  privateKeysLike,
} from "./keys";
import { includes, isStandardKey, keyListOf, type Kind, kindOf, UNKNOWN } from "./kinds";
import { PathNames } from "./pathNames";
import { Places } from "./places";
import { textEditOf } from "./texts";

/** It points back at a page, which must not take on the kind of what holds it. */
const DESTINATION = /^\[[\d\sR]*\/(?:XYZ|Fit)[^(<]*$/;
const MAX_REMEMBERED = 4096;
const LONGEST_FORM_CHARS = 512;
const NUMBERS = /[ [][\d .-]+/g;

export interface RemovalListener {
  /** `categories` is undefined for a key of no known meaning. */
  onRemoved(key: string, value: PdfValue, categories?: readonly Category[]): Promise<void>;
  onChanged(categories: readonly Category[]): void;
  /** Hears of each dictionary that stays, with what is left of it. */
  onKept(kind: Kind, entries: EntryTexts): Promise<void> | void;
}

/**
 * Takes entries out of objects as a walk meets them. For Clean that is all but the allow-list, so it notes the kind of
 * each object that another refers to. For Compress it is only what is bulky or a location.
 */
export class KeyRemover {
  /** Only Clean fills it in. */
  readonly places = new Places();
  private readonly doc: PdfDocument;
  private readonly isCleaning: boolean;
  private readonly listener?: RemovalListener;
  private readonly pathNames: PathNames;
  /**
   * Objects without their numbers, in which there was nothing to do. Most objects of a large document are tags or links
   * that differ only in those.
   */
  private readonly plainForms = new Set<string>();
  /** Nothing in the object at hand has depended on a number, a string or another object. */
  private isPlain = true;
  private readonly rulesByKey = new Map<string, PrivateKey[]>();

  constructor(doc: PdfDocument, mode: Mode, listener?: RemovalListener) {
    this.doc = doc;
    this.isCleaning = mode === "clean";
    this.listener = listener;
    this.pathNames = new PathNames(doc);
  }

  /** A trailer of just these keys. A walk edits only indirect objects, so a dictionary written in place becomes one. */
  trailerOf(keys: readonly string[]): PDFDict {
    const { doc } = this;
    const trailer = dictOf({});
    for (const key of keys) {
      const written = doc.trailer.get(nameOf(key));
      const value = written instanceof PDFDict ? doc.add(written) : written;
      if (value) trailer.set(nameOf(key), value);
      if (key === "Root" && value instanceof PDFRef) this.places.add(value.objectNumber, "catalog");
    }
    return trailer;
  }

  /** Gives the same text where there is nothing to remove. */
  editText(text: string, number: number): Promise<string> | string {
    const mayBeDeleted = mayBePage(text) && !includes(this.places.of(number), "page");
    return mayBeDeleted ? this.editPage(text, number) : this.editObject(text, number);
  }

  async editStreamDict(dict: PDFDict, number?: number): Promise<void> {
    const text = formatStreamDict(dict);
    if (!this.isCleaning && !MAY_GO_IN_COMPRESS.test(text)) return;
    const edited = await this.editDict(
      text,
      number === undefined ? UNKNOWN : this.places.of(number),
      true,
      number,
    );
    if (edited === text) return;
    const newDict = (await parseValue(edited, this.doc.job)) as PDFDict;
    for (const key of dict.keys()) dict.delete(key);
    for (const [key, value] of newDict.entries()) dict.set(key, value);
  }

  private async editPage(text: string, number: number): Promise<string> {
    if (!(await isDeletedPage(this.doc, number))) return this.editObject(text, number);
    this.listener?.onChanged(["xmp"]);
    return "null";
  }

  private editObject(text: string, number: number): Promise<string> | string {
    if (!this.isCleaning && !MAY_GO_IN_COMPRESS.test(text)) return text;
    const place = this.places.of(number);
    if (!isDictText(text)) return this.editValue(text, place);
    const form = text.length < LONGEST_FORM_CHARS ? place + text.replace(NUMBERS, " ") : "";
    return this.plainForms.has(form) ? text : this.editNewForm(text, number, form);
  }

  private async editNewForm(text: string, number: number, form: string): Promise<string> {
    this.isPlain = true;
    const place = this.places.of(number);
    const edited = await this.editDict(text, place, false, number);
    // It refers to itself, as a page may that is its own resources.
    if (this.places.of(number) !== place) this.places.checkLosses(number, this.places.of(number));
    if (form && this.isPlain && edited === text && this.plainForms.size < MAX_REMEMBERED)
      this.plainForms.add(form);
    return edited;
  }

  /** Most values need no await, which is costly on an interpreter. */
  private editValue(text: string, kind: Kind): Promise<string> | string {
    if (isDictText(text)) return this.editDict(text, kind, false);
    const followsKind = this.isCleaning && kind !== UNKNOWN;
    if (text[0] === "[") {
      const mayChange = followsKind ? /[R(<]/.test(text) && !DESTINATION.test(text) : text.includes("<<");
      return mayChange ? this.editArray(text, kind) : text;
    }
    if (!followsKind) return text;
    if (text[0] === "(" || text[0] === "<") return this.editString(text, kind);
    if (text[0] === "/" && includes(kind, "destination"))
      return this.renamed(text, this.pathNames.ofDestination(text));
    if (isReference(text)) {
      this.isPlain = false;
      this.places.add(parseInt(text, 10), kind);
    }
    return text;
  }

  private async editArray(text: string, kind: Kind): Promise<string> {
    const { job } = this.doc;
    const items = await valuesIn(text, job);
    let hasChanged = false;
    for (let at = 0, count = items.length; at < count; at++) {
      const editing = this.editValue(items[at], kind);
      const edited = typeof editing === "string" ? editing : await editing;
      hasChanged ||= edited !== items[at];
      items[at] = edited;
      if (at % 64 === 63) await job.checkpoint();
    }
    return hasChanged ? `[${items.join(" ")}]` : text;
  }

  private editString(written: string, kind: Kind): string {
    const rule = textEditOf(kind);
    if (rule) this.isPlain = false;
    const edited = rule?.edit(written) ?? written;
    if (rule && edited !== written) this.listener?.onChanged(rule.categories);
    return edited;
  }

  private renamed(text: string, edited: string): string {
    if (edited !== text) this.listener?.onChanged(["xmp"]);
    return edited;
  }

  private async editDict(original: string, place: Kind, isStream: boolean, number?: number): Promise<string> {
    const { doc } = this;
    let text = original;
    if (this.isCleaning && place === "attachments")
      text = this.renamed(text, await this.pathNames.inAttachments(text));
    if (this.isCleaning && place === "*destination")
      text = this.renamed(text, await this.pathNames.inDestinations(text));
    // Always awaited: that also unwinds the native stack, which deep nesting overflows on Hermes.
    const values = await valuesIn(text, doc.job);
    const entries = await entriesOf(values, doc.job);
    const written = entries.get("Subtype");
    const subtype = written && isReference(written) ? String(await this.resolve(written)) : written;
    const kind = kindOf(place, entries, subtype, isStream);
    const { keys, others } = keyListOf(kind, isStream);

    const isUneven = 2 * entries.size < values.length;
    const isMalformed = isUneven && hasStrayToken(values);
    // A repeated key hides its first value.
    let hasChanged = this.isCleaning && isUneven && !isMalformed;
    let count = 0;
    for (const [key, value] of entries) {
      const valueKind = keys.get(key);
      const isUnlisted = valueKind === undefined && (others === undefined || this.rulesFor(key).length > 0);
      if (
        (mayBeGeographic(key) && (await this.removesMap(key, value))) ||
        (isUnlisted && (await this.removes(key, value, kind, isStream, number)))
      ) {
        if (isMalformed && isStandardKey(value.slice(1)))
          throw new Refusal("damaged", "a value may be a key");
        entries.delete(key);
      } else {
        const editing = this.editValue(value, valueKind ?? others ?? UNKNOWN);
        const edited = typeof editing === "string" ? editing : await editing;
        if (edited !== value) entries.set(key, edited);
      }
      hasChanged ||= entries.get(key) !== value;
      if (++count % 64 === 0) await doc.job.checkpoint();
    }
    const listening = this.listener?.onKept(kind, entries);
    if (listening) await listening;
    return hasChanged ? dictText(entries) : text;
  }

  private async removesMap(key: string, text: string): Promise<boolean> {
    const value = await this.resolve(text);
    if (!value || !(await isGeographic(value, this.doc))) return false;
    await this.listener?.onRemoved(key, value, ["location"]);
    return true;
  }

  private async removes(
    key: string,
    text: string,
    kind: Kind,
    isStream: boolean,
    number?: number,
  ): Promise<boolean> {
    const { doc, listener } = this;
    const { others } = keyListOf(kind, isStream);
    // Compress keeps the document's own XMP.
    if (!this.isCleaning && kind === "catalog" && key === "Metadata") return false;
    const isForeign = this.isCleaning && others === undefined;
    const rules = this.rulesFor(key);
    const value = rules.length > 0 || (isForeign && listener) ? await this.resolve(text) : undefined;
    const rule =
      value && (await firstThatHolds(rules, others === undefined || isStream ? kind : null, value, doc));
    if (!rule && !isForeign) return false;
    if (!rule && number !== undefined) this.places.noteLoss(number, key, isStream);
    if (value) await listener?.onRemoved(key, value, rule?.categories);
    return true;
  }

  private async resolve(text: string): Promise<PdfValue | undefined> {
    this.isPlain = false;
    return this.doc.resolve(await parseValue(text, this.doc.job));
  }

  private rulesFor(key: string): PrivateKey[] {
    let rules = this.rulesByKey.get(key);
    if (!rules) {
      if (this.rulesByKey.size >= MAX_REMEMBERED) this.rulesByKey.clear();
      rules = privateKeysLike(key).filter((rule) => this.isCleaning || rule.goesInCompress);
      this.rulesByKey.set(key, rules);
    }
    return rules;
  }
}

function isReference(text: string): boolean {
  return text[text.length - 1] === "R" && text[0] >= "0" && text[0] <= "9";
}
