import { PDFRef } from "pdf-lib";

import { nameOf, type StreamContent } from "../objects";
import type { PdfDocument } from "../read/document";
import { valuesIn } from "../read/syntax/value";
import { type Dictionaries, dictionariesOf } from "./dictionaries";
import { dictText, type EntryTexts, isDictText, isReference } from "./entries";
import { after, type Later } from "./later";

const MAX_HOPS = 8;

/** A value as it is written, at the end of any references to it. */
export interface Found {
  /** Of the object that it is, or that it is written inside. */
  readonly number: number;
  readonly text: string;
  readonly stream?: StreamContent;
}

/** Any other value has no entries. */
export interface FoundDict extends Found {
  readonly entries: EntryTexts;
}

/** An array's items, and the object that they are written inside. */
export interface FoundList {
  readonly number: number;
  readonly items: readonly string[];
}

const NOTHING: Found = { number: 0, text: "null" };
const NO_ENTRIES: EntryTexts = new Map();

/** Reads a document's objects as text, and holds changes to them until they are written. */
export class Draft {
  readonly doc: PdfDocument;
  /** By object number. */
  readonly changes = new Map<number, string>();
  private readonly dictionaries: Dictionaries;
  private readonly root: PDFRef;
  private knownCatalog?: FoundDict;

  constructor(doc: PdfDocument, root = rootOf(doc)) {
    this.doc = doc;
    this.dictionaries = dictionariesOf(doc);
    this.root = root;
  }

  /** `holder` is the object that `written` stands in. */
  find(written: string | undefined, holder = 0, hops = 0): Later<Found> {
    if (written === undefined) return NOTHING;
    if (!isReference(written)) return { number: holder, text: written };
    const { doc } = this;
    const number = parseInt(written, 10);
    if (hops === MAX_HOPS || doc.generationOf(number) === undefined) return NOTHING;
    return after(doc.read(number), (stored) => {
      const text = this.changes.get(number) ?? stored?.text ?? "null";
      return isReference(text) ? this.find(text, number, hops + 1) : { number, text, stream: stored?.stream };
    });
  }

  dict(written: string | undefined, holder = 0): Later<FoundDict> {
    return after(this.find(written, holder), (found) => this.opened(found));
  }

  dictAt(owner: FoundDict, key: string): Later<FoundDict> {
    return this.dict(owner.entries.get(key), owner.number);
  }

  opened({ number, text, stream }: Found): Later<FoundDict> {
    if (!isDictText(text)) return { number, text, stream, entries: NO_ENTRIES };
    return after(this.dictionaries.split(text), ({ entries }) => ({ number, text, stream, entries }));
  }

  /** A lone value counts as a list of one. */
  listAt(owner: FoundDict, key: string): Later<FoundList> {
    const written = owner.entries.get(key);
    if (written === undefined) return { number: owner.number, items: [] };
    return after(this.find(written, owner.number), ({ number, text }) =>
      text[0] === "["
        ? after(valuesIn(text, this.doc.job), (items) => ({ number, items }))
        : { number: owner.number, items: [written] },
    );
  }

  catalog(): Later<FoundDict> {
    const known = this.knownCatalog;
    if (known && !this.changes.has(known.number)) return known;
    return after(this.dict(this.root.toString()), (catalog) => (this.knownCatalog = catalog));
  }

  /** Gives a dictionary that was found in this draft these entries. */
  async change({ number, text }: Found, entries: EntryTexts): Promise<void> {
    await this.doc.job.checkpoint();
    const whole = this.changes.get(number) ?? (await this.doc.read(number))?.text;
    if (whole) this.changes.set(number, whole.split(text).join(dictText(entries)));
  }

  drop(number: number): void {
    this.changes.set(number, "null");
  }

  isDropped(number: number): boolean {
    return this.changes.get(number) === "null";
  }
}

/** Only indirect objects are edited, so a dictionary that the trailer holds in place becomes one. */
export function indirectInTrailer(doc: PdfDocument, key: string): PDFRef | undefined {
  const written = doc.trailer.get(nameOf(key));
  if (!written || written instanceof PDFRef) return written;
  const ref = doc.add(written);
  doc.trailer.set(nameOf(key), ref);
  return ref;
}

function rootOf(doc: PdfDocument): PDFRef {
  return indirectInTrailer(doc, "Root") as PDFRef;
}
