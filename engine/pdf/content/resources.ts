import { PDFDict, type PDFObject, PDFRef } from "pdf-lib";

import { isImage } from "../images/image";
import { dictIn, nameOf, PdfStream } from "../objects";
import type { PdfDocument } from "../read/document";
import { after, forEachInTurn, type Later } from "../unparsed/later";
import { Effect, type EffectChange, effectChangeOf, isTransfer } from "./effects";
import { type Matrix, matrixOf, UNKNOWN } from "./matrix";
import { perDocument } from "./perDocument";
import type { ResourceKind } from "./scanner";

export const CATEGORIES: readonly ResourceKind[] = ["XObject", "Pattern", "ExtGState", "Font"];

/** What a content stream can draw by name. */
export type Scope = Partial<Record<ResourceKind, PDFDict>>;

/** Content that is read as one: a page's, a form, a tiling pattern, a mask's group, or a Type 3 font's glyphs. */
export interface DrawnContent {
  readonly streams: readonly PDFObject[];
  readonly scope: Scope | undefined;
  readonly matrix: Matrix;
  /** Those that hold for all of it. */
  readonly effects: number;
}

/** What a name leads to. A graphics state may have all but the image. */
export interface Resource {
  readonly image?: PdfStream;
  readonly drawing?: DrawnContent;
  readonly font?: PDFDict;
  readonly change?: EffectChange;
}

export const resourcesOf = perDocument((doc) => new Resources(doc));

/** Looks up what content draws with, and remembers it, since pages share most of it. */
export class Resources {
  private readonly doc: PdfDocument;
  private readonly dicts = new Map<PDFRef, PDFDict | undefined>();
  private readonly known: Record<ResourceKind, WeakMap<PDFObject, Resource>> = {
    XObject: new WeakMap(),
    Pattern: new WeakMap(),
    ExtGState: new WeakMap(),
    Font: new WeakMap(),
  };

  constructor(doc: PdfDocument) {
    this.doc = doc;
  }

  scopeOf(owner: PDFDict | undefined, key = "Resources"): Later<Scope | undefined> {
    return after(this.sharedDict(owner, key), (dict) => {
      if (!dict) return undefined;
      const scope: Scope = {};
      const adding = forEachInTurn(this.doc.job, CATEGORIES.length, (at) =>
        after(this.sharedDict(dict, CATEGORIES[at]), (list) => void (scope[CATEGORIES[at]] = list)),
      );
      return after(adding, () => scope);
    });
  }

  /** `object` is an entry in that category's list. */
  at(category: ResourceKind, object: PDFObject): Later<Resource> {
    const known = this.known[category];
    return (
      known.get(object) ??
      this.read(category, object).then((resource) => {
        known.set(object, resource);
        return resource;
      })
    );
  }

  async drawingOf({ ref, dict }: PdfStream, effects: number): Promise<DrawnContent> {
    const matrix = matrixOf(await this.doc.numbers(dict, "Matrix"));
    return { streams: [ref], scope: await this.scopeOf(dict), matrix, effects };
  }

  private sharedDict(owner: PDFDict | undefined, key: string): Later<PDFDict | undefined> {
    const entry = owner?.get(nameOf(key));
    if (!(entry instanceof PDFRef)) return dictIn(entry);
    if (this.dicts.has(entry)) return this.dicts.get(entry);
    return after(this.doc.dict(owner, key), (dict) => this.dicts.set(entry, dict).get(entry));
  }

  private async read(category: ResourceKind, object: PDFObject): Promise<Resource> {
    const { doc } = this;
    const value = await doc.resolve(object);
    if (value instanceof PdfStream) {
      if (await isImage(doc, value)) return { image: value };
      return { drawing: await this.drawingOf(value, category === "XObject" ? 0 : Effect.indirect) };
    }
    if (!(value instanceof PDFDict) || category === "XObject") return {};
    if (category === "Font") return this.readFont(value);
    // A shading pattern has a graphics state of its own.
    const state = category === "Pattern" ? await doc.dict(value, "ExtGState") : value;
    return state ? this.readState(state) : {};
  }

  private async readFont(font: PDFDict): Promise<Resource> {
    const streams = (await this.doc.dict(font, "CharProcs"))?.values();
    if (!streams) return { font };
    return {
      drawing: { streams, scope: await this.scopeOf(font), matrix: UNKNOWN, effects: Effect.indirect },
    };
  }

  private async readState(state: PDFDict): Promise<Resource> {
    const { doc } = this;
    const change = await effectChangeOf(doc, state);
    const [fontEntry] = await doc.list(state, "Font");
    const ofFont = fontEntry && (await this.at("Font", fontEntry));
    const softMask = await doc.dict(state, "SMask");
    const group = await doc.stream(softMask, "G");
    if (!group) return { ...ofFont, change };
    const effects = Effect.masking | ((await isTransfer(doc, softMask, "TR")) ? Effect.transfer : 0);
    return { ...ofFont, change, drawing: await this.drawingOf(group, effects) };
  }
}
