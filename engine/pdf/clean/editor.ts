import type { PDFDict } from "pdf-lib";

import { Refusal } from "../../outcomes";
import { dictOf, nameOf } from "../objects";
import type { PdfDocument } from "../read/document";
import { formatStreamDict } from "../read/syntax/format";
import { parseValue } from "../read/syntax/parse";
import { valuesIn } from "../read/syntax/value";
import { type Dictionaries, dictionariesOf, type SplitDict } from "../unparsed/dictionaries";
import { Draft, indirectInTrailer } from "../unparsed/draft";
import {
  arrayText,
  dictText,
  type EntryTexts,
  includesAny,
  isDictText,
  isReference,
  numberOf,
  plainName,
} from "../unparsed/entries";
import { after, forEachInTurn, type Later } from "../unparsed/later";
import { identify, refined } from "./identify";
import { isStandardKey, type KeyList, Kind, UNKNOWN } from "./kinds";
import type { Places } from "./places";

/** Most arrays hold only numbers, and need not be split. */
const TEXT_OR_REFERENCE = ["R", "(", "<"];
const TAG = Kind.of("structure");
const NUMBERS = /[ [][\d .-]+/g;
const LONGEST_SHAPE_CHARS = 512;
const MAX_SHAPES = 4096;

/** What a mode takes out. All values are as they are written. */
export interface Rules {
  removes(key: string, value: string, owner: KeyList): Later<boolean>;
  /** For a string or a name. */
  editText?(written: string, kind: Kind): string;
  /** For a whole dictionary, ahead of its entries. `number` is 0 for one that is written in place. */
  editNames?(text: string, kind: Kind, number: number): Later<string>;
  /** Hears of each dictionary that stays, with what is left of it. */
  onKept(kind: Kind, entries: EntryTexts): Later<void>;
}

/** Works out what each value in an object is, and puts it to the rules. It notes the kind of each object referred to. */
export class Editor {
  private readonly doc: PdfDocument;
  private readonly draft: Draft;
  private readonly dictionaries: Dictionaries;
  private readonly rules: Rules;
  private readonly places: Places;
  /** Tags without their numbers, in which there was nothing to do. */
  private readonly plainTags = new Set<string>();
  /** Nothing in the tag at hand has depended on a string or on another object. */
  private isPlain = true;

  constructor(doc: PdfDocument, rules: Rules, places: Places) {
    this.doc = doc;
    this.draft = new Draft(doc);
    this.dictionaries = dictionariesOf(doc);
    this.rules = rules;
    this.places = places;
  }

  /** A trailer with the catalog, and with these other keys. */
  trailerWith(keys: readonly ("Info" | "ID")[]): PDFDict {
    const { doc } = this;
    const Root = indirectInTrailer(doc, "Root");
    if (Root) this.places.add(Root.objectNumber, Kind.of("catalog"));
    const kept = keys.map((key) => [
      key,
      key === "Info" ? indirectInTrailer(doc, key) : doc.trailer.get(nameOf(key)),
    ]);
    return dictOf({ Root, ...Object.fromEntries(kept) });
  }

  /** Gives the same text where there is nothing to remove. */
  editObject(text: string, number: number): Later<string> {
    const place = this.places.of(number);
    if (isDictText(text))
      return place === TAG ? this.editTag(text, number) : this.editDict(text, place, false, number);
    if (text[0] === "/" || includesAny(text, TEXT_OR_REFERENCE)) this.places.take(number, place, false);
    return this.editValue(text, place);
  }

  editStreamDict(dict: PDFDict, number: number, text = formatStreamDict(dict)): Later<void> {
    return after(this.editDict(text, this.places.of(number), true, number), (edited) => {
      if (edited !== text) return replaceEntries(dict, edited, this.doc);
    });
  }

  /** Most objects of a tagged document are tags that differ only in their numbers. */
  private editTag(text: string, number: number): Later<string> {
    const shape = text.length < LONGEST_SHAPE_CHARS ? text.replace(NUMBERS, " ") : "";
    if (this.plainTags.has(shape)) {
      this.places.take(number, TAG, false);
      return text;
    }
    this.isPlain = true;
    const edited = this.editDict(text, TAG, false, number);
    if (shape && edited === text && this.isPlain && this.plainTags.size < MAX_SHAPES)
      this.plainTags.add(shape);
    return edited;
  }

  private editValue(text: string, kind: Kind): Later<string> {
    const first = text[0];
    if (first === "<" && text[1] === "<") return this.editDict(text, kind, false, 0);
    if (first === "[")
      return (kind.isUnknown ? text.includes("<<") : includesAny(text, TEXT_OR_REFERENCE))
        ? this.editArray(text, kind)
        : text;
    if (kind.isUnknown) return text;
    if (first === "(" || first === "<" || isReference(text)) this.isPlain = false;
    if (first === "(" || first === "<" || first === "/") return this.rules.editText?.(text, kind) ?? text;
    if (isReference(text)) this.places.add(parseInt(text, 10), kind);
    return text;
  }

  private editArray(text: string, kind: Kind): Later<string> {
    const { job } = this.doc;
    return after(valuesIn(text, job), (items) => {
      const itemKind = isDestination(items) ? UNKNOWN : kind;
      let hasChanged = false;
      const editItem = (at: number): Later<void> =>
        after(this.editValue(items[at], itemKind), (edited) => {
          hasChanged ||= edited !== items[at];
          items[at] = edited;
        });
      return after(forEachInTurn(job, items.length, editItem), () => (hasChanged ? arrayText(items) : text));
    });
  }

  private editDict(original: string, place: Kind, isStream: boolean, number: number): Later<string> {
    return after(this.rules.editNames?.(original, place, number) ?? original, (text) =>
      after(this.dictionaries.split(text), (split) => {
        const { entries } = split;
        const editAs = (subtype: string | undefined): Later<string> => {
          const dictionary = { entries, subtype: plainName(subtype), isStream };
          const kind = identify(place, dictionary);
          if (number > 0 && (kind !== TAG || subtype)) this.isPlain = false;
          if (number > 0) this.places.take(number, kind.with(isStream ? place.ofStream() : place), isStream);
          return this.editEntries(text, split, refined(kind, dictionary).keyList(isStream));
        };
        const subtype = entries.get("Subtype");
        return numberOf(subtype)
          ? after(this.draft.find(subtype), (found) => editAs(found.text))
          : editAs(subtype);
      }),
    );
  }

  private editEntries(text: string, { entries, keys, flaw }: SplitDict, owner: KeyList): Later<string> {
    let changed = flaw === "hiddenValue" ? new Map(entries) : undefined;
    const settle = (key: string, value: string, isRemoved: boolean): Later<void> => {
      if (isRemoved) {
        if (flaw === "strayToken" && isStandardKey(value.slice(1)))
          throw new Refusal("damaged", "a value may be a key");
        return void (changed ??= new Map(entries)).delete(key);
      }
      const editing = this.editValue(value, owner.keys.get(key) ?? owner.others ?? UNKNOWN);
      if (editing === value) return;
      return after(editing, (edited) => {
        if (edited !== value) (changed ??= new Map(entries)).set(key, edited);
      });
    };
    const editEntry = (at: number): Later<void> => {
      const key = keys[at];
      const value = entries.get(key) as string;
      const removing = this.rules.removes(key, value, owner);
      return typeof removing === "boolean"
        ? settle(key, value, removing)
        : removing.then((isRemoved) => settle(key, value, isRemoved));
    };
    return after(forEachInTurn(this.doc.job, keys.length, editEntry), () =>
      after(this.rules.onKept(owner.kind, changed ?? entries), () => (changed ? dictText(changed) : text)),
    );
  }
}

export async function replaceEntries(dict: PDFDict, text: string, doc: PdfDocument): Promise<void> {
  const newDict = (await parseValue(text, doc.job)) as PDFDict;
  for (const key of dict.keys()) dict.delete(key);
  for (const [key, value] of newDict.entries()) dict.set(key, value);
}

/** It points back at a page, which must not take on the kind of what holds it. */
function isDestination(items: readonly string[]): boolean {
  return items.length > 1 && (items[1] === "/XYZ" || items[1].startsWith("/Fit"));
}
