import { PDFDict, type PDFObject, PDFRef } from "pdf-lib";

import { unlessRefused } from "../../outcomes";
import { isImage, withMasks } from "../images/image";
import type { PdfStream } from "../objects";
import type { PdfDocument } from "../read/document";
import { perDocument } from "./perDocument";
import { Reach } from "./reach";
import type { Resource, Scope } from "./resources";
import { ContentWalk, type Visitor } from "./walk";

const undrawnIn = perDocument((doc) =>
  new UndrawnSearch(doc, { withForms: false }).run((walk) => walk.addDocument()),
);

/**
 * Whether resources list this picture though nothing draws it, as after a deletion. False in any doubt. Content is read
 * once, and only where it may draw a picture that has not been seen drawn.
 */
export async function isUndrawnPicture(doc: PdfDocument, stream: PdfStream): Promise<boolean> {
  return (await isImage(doc, stream)) && (await undrawnIn(doc)).has(stream.ref);
}

/** The pictures, forms and patterns that a page lists and does not draw. Pages often share one list. */
export function undrawnOnPage(doc: PdfDocument, page: PDFDict): Promise<ReadonlySet<PDFObject>> {
  return new UndrawnSearch(doc, { withForms: true }).run((walk) => walk.addPage(page));
}

class UndrawnSearch implements Visitor {
  readonly purpose = "pictures";
  private readonly doc: PdfDocument;
  private readonly reach: Reach;
  private readonly drawn = new Set<PDFObject>();
  private readonly undrawn = new Set<PDFObject>();

  constructor(doc: PdfDocument, { withForms }: { withForms: boolean }) {
    this.doc = doc;
    this.reach = new Reach(doc, ({ image, drawing }) => {
      const listed = image ? [image.ref] : withForms && drawing ? drawing.streams : [];
      for (const ref of listed) if (!this.drawn.has(ref)) this.undrawn.add(ref);
      return false;
    });
  }

  async run(add: (walk: ContentWalk) => Promise<void>): Promise<ReadonlySet<PDFObject>> {
    const { doc, drawn, undrawn } = this;
    const walk = new ContentWalk(doc, this);
    if ((await unlessRefused(add(walk))) === null || walk.hasMissedAName) return new Set();
    // The writer may let a listed copy stand in for one that is drawn.
    for (const ref of undrawn.size > 0 ? drawn : []) {
      if (ref instanceof PDFRef) undrawn.delete(await doc.copies.firstOf(ref));
    }
    return undrawn;
  }

  async wants(scope: Scope): Promise<boolean> {
    return (await this.reach.mayPass(scope)) || this.undrawn.size > 0;
  }

  async onUse({ image, drawing }: Resource): Promise<void> {
    if (image && this.drawn.has(image.ref)) return;
    for (const ref of image ? await this.partsOf(image) : (drawing?.streams ?? [])) {
      this.drawn.add(ref);
      this.undrawn.delete(ref);
    }
  }

  /** Some producers list an image's masks beside it. */
  private async partsOf(image: PdfStream): Promise<PDFRef[]> {
    const { doc } = this;
    const parts = await withMasks(doc, image);
    for (const item of await doc.list(image.dict, "Alternates")) {
      const entry = await doc.resolve(item);
      const alternate = entry instanceof PDFDict && (await doc.stream(entry, "Image"));
      if (alternate) parts.push(...(await withMasks(doc, alternate)));
    }
    return parts.map(({ ref }) => ref);
  }
}
