import { PDFDict, type PDFName, type PDFObject, PDFRef } from "pdf-lib";

import { nameOf, PdfStream } from "../objects";
import type { PdfDocument } from "../read/document";
import { isImage, mayShrink, withMasks } from "../images/image";
import { MAX_FORM_DEPTH } from "../images/limits";
import type { Use } from "./scanner";

export const CATEGORIES: readonly Use["category"][] = ["XObject", "Pattern", "ExtGState"];

/** What a content stream can draw by name. */
export type Scope = Record<Use["category"], PDFDict | undefined>;

/** An image, or a stream of content: a form, a tiling pattern or a soft mask's group. */
export interface Drawable {
  readonly stream: PdfStream;
  readonly isImage: boolean;
}

/** Looks up what content draws with, and remembers it, since pages share most of it. */
export class Resources {
  private readonly doc: PdfDocument;
  private readonly scopes = new WeakMap<PDFObject, Scope>();
  private readonly drawables = new Map<PDFRef, Drawable | null>();
  private readonly answers = new WeakMap<Scope, boolean>();

  constructor(doc: PdfDocument) {
    this.doc = doc;
  }

  async scopeOf(owner: PDFDict): Promise<Scope | undefined> {
    const { doc } = this;
    const key = owner.get(nameOf("Resources"));
    if (!key || this.scopes.has(key)) return key && this.scopes.get(key);
    const dict = await doc.dict(owner, "Resources");
    const scope = {
      XObject: await doc.dict(dict, "XObject"),
      Pattern: await doc.dict(dict, "Pattern"),
      ExtGState: await doc.dict(dict, "ExtGState"),
    };
    this.scopes.set(key, scope);
    return scope;
  }

  async find(scope: Scope, category: Use["category"], name: PDFName): Promise<Drawable | null> {
    const object = scope[category]?.get(name);
    return object instanceof PDFRef ? this.drawableAt(object) : this.read(object);
  }

  async drawableAt(ref: PDFRef): Promise<Drawable | null> {
    if (!this.drawables.has(ref)) this.drawables.set(ref, await this.read(ref));
    return this.drawables.get(ref) ?? null;
  }

  /** Whether content with these resources could draw an image that may shrink, at any depth. */
  async reachShrinkable(scope: Scope, depth = 0): Promise<boolean> {
    const known = this.answers.get(scope);
    if (known !== undefined || depth > MAX_FORM_DEPTH) return known ?? true;
    // Forms often share their page's resources. Meeting these again on the way, err towards reading.
    this.answers.set(scope, true);
    for (const category of CATEGORIES) {
      for (const name of scope[category]?.keys() ?? []) {
        await this.doc.job.checkpoint();
        const drawable = await this.find(scope, category, name);
        for (const image of drawable?.isImage ? await withMasks(this.doc, drawable.stream) : []) {
          if (await mayShrink(this.doc, image)) return true;
        }
        const inner = drawable?.isImage === false && (await this.scopeOf(drawable.stream.dict));
        if (inner && inner !== scope && (await this.reachShrinkable(inner, depth + 1))) return true;
      }
    }
    this.answers.set(scope, false);
    return false;
  }

  private async read(object: PDFObject | undefined): Promise<Drawable | null> {
    const { doc } = this;
    const value = await doc.resolve(object);
    const stream = value instanceof PDFDict ? await doc.stream(await doc.dict(value, "SMask"), "G") : value;
    if (!(stream instanceof PdfStream)) return null;
    return { stream, isImage: await isImage(doc, stream) };
  }
}
