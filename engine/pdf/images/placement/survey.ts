import type { PDFDict, PDFRef } from "pdf-lib";

import { Effect } from "../../content/effects";
import { sidesOf } from "../../content/matrix";
import { Reach } from "../../content/reach";
import type { Resource, Scope } from "../../content/resources";
import type { Content } from "../../content/scanner";
import { ContentWalk, type Setting, unitOf, type Visitor } from "../../content/walk";
import { nameOf, type PdfStream } from "../../objects";
import type { PdfDocument } from "../../read/document";
import { mayShrink, pairedMaskOf, withMasks } from "../image";
import type { PageSize, Placement } from "./placement";

/** Of each side of the page. A picture may also overhang by as much. */
const MIN_COVER = 0.9;

interface Drawn {
  readonly image: PdfStream;
  readonly setting: Setting;
}

/** Follows pages' content to every image that it draws. It passes over content that can draw none that may shrink. */
export class Survey implements Visitor {
  readonly purpose = "pictures";
  /** Of the images that may shrink, by the first of each set of identical streams: the one that gets written. */
  readonly placements = new Map<PDFRef, Placement>();
  private readonly doc: PdfDocument;
  private readonly walk: ContentWalk;
  private readonly reach: Reach;
  /** The page's one picture, until something else shows beside it. */
  private candidate: Drawn | null = null;
  private mayBeSole = false;
  private isPageRead = false;

  constructor(doc: PdfDocument) {
    this.doc = doc;
    this.walk = new ContentWalk(doc, this);
    this.reach = new Reach(doc, async ({ image }) => {
      for (const stream of image ? await withMasks(doc, image) : [])
        if (await mayShrink(doc, stream)) return true;
      return false;
    });
  }

  async addPage(page: PDFDict): Promise<void> {
    [this.mayBeSole, this.isPageRead] = [true, false];
    await this.walk.addPage(page);
    const { candidate } = this;
    this.candidate = null;
    if (!candidate) return;
    const solePage = this.mayBeSole ? await this.pageFilledBy(candidate, page) : null;
    await this.place(candidate, solePage);
    // A form that holds the picture may come again on a page that shows more.
    if (solePage) this.walk.forgetVisits();
  }

  async wants(scope: Scope): Promise<boolean> {
    const isWanted = (await this.reach.mayPass(scope)) || (this.isPageRead && this.mayBeSole);
    this.mayBeSole &&= isWanted;
    return isWanted;
  }

  onContent(content: Content | null): void {
    this.isPageRead = true;
    this.mayBeSole &&= content?.hasMarks === false;
  }

  onRepeat(): void {
    this.mayBeSole = false;
  }

  async onUse({ image }: Resource, setting: Setting): Promise<void> {
    if (!image) return;
    this.mayBeSole &&= !this.candidate && !(setting.effects & (Effect.indirect | Effect.masking));
    if (this.mayBeSole) this.candidate = { image, setting };
    else await this.place({ image, setting }, null);
  }

  private async pageFilledBy({ setting }: Drawn, page: PDFDict): Promise<PageSize | null> {
    const { doc } = this;
    const unit = await unitOf(doc, page);
    const media = sidesOf(await doc.numbers(page, "MediaBox"));
    const crop = sidesOf((await doc.numbers(page, "CropBox")) ?? [0, 0, ...media]);
    const [widthPt, heightPt] = media.map((side, at) => Math.min(side, crop[at]) * unit);
    const [a, b, c, d] = setting.matrix.map(Math.abs);
    const fills = (share: number): boolean => share >= MIN_COVER && share <= 1 / MIN_COVER;
    return fills(Math.max(a, c) / widthPt) && fills(Math.max(b, d) / heightPt) ? { widthPt, heightPt } : null;
  }

  private async place({ image, setting }: Drawn, page: PageSize | null): Promise<void> {
    const [a, b, c, d] = setting.matrix;
    const paired = await pairedMaskOf(this.doc, image);
    for (const stream of await withMasks(this.doc, image)) {
      const isPaired = stream.ref === paired?.stream.ref || stream.dict.has(nameOf("Matte"));
      if (isPaired || !(await mayShrink(this.doc, stream))) continue;
      const effects = setting.effects | (stream === image ? 0 : Effect.masking);
      const use: Placement = {
        stream,
        widthPt: Math.hypot(a, b),
        heightPt: Math.hypot(c, d),
        isMask: (effects & Effect.masking) !== 0,
        hasTransfer: (effects & Effect.transfer) !== 0,
        isPlain: effects === 0,
        solePage: page,
      };
      const ref = await this.doc.copies.firstOf(stream.ref);
      this.placements.set(ref, merged(use, this.placements.get(ref)));
    }
  }
}

function merged(use: Placement, other = use): Placement {
  const isSamePage =
    use.solePage?.widthPt === other.solePage?.widthPt && use.solePage?.heightPt === other.solePage?.heightPt;
  return {
    stream: use.stream,
    widthPt: Math.max(use.widthPt, other.widthPt),
    heightPt: Math.max(use.heightPt, other.heightPt),
    isMask: use.isMask || other.isMask,
    hasTransfer: use.hasTransfer || other.hasTransfer,
    isPlain: use.isPlain && other.isPlain,
    solePage: isSamePage ? use.solePage : null,
  };
}
