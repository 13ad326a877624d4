import type { PDFDict, PDFRef } from "pdf-lib";

import { MemorySink } from "../../../bytes/sinks";
import { Refusal, unlessRefused } from "../../../outcomes";
import { nameOf, PdfStream } from "../../objects";
import type { PdfDocument } from "../../read/document";
import { decodeInto } from "../../read/filters";
import { doubt } from "../doubt";
import { mayShrink, withMasks } from "../image";
import { MAX_CONTENT_BYTES, MAX_FORM_DEPTH, MAX_FORM_VISITS, maxScannedBytes } from "../limits";
import { appearancesOn } from "../../content/appearances";
import { scanContent, type Use } from "../../content/scanner";
import { type Matrix, matrixOf, multiply, UNKNOWN } from "../../content/matrix";
import { CATEGORIES, type Drawable, Resources, type Scope } from "../../content/resources";

/** The largest size at which an image is drawn, along each of its own sides. NaN where that is not known. */
export interface Placement {
  readonly stream: PdfStream;
  readonly widthPt: number;
  readonly heightPt: number;
  /** Whether it is anywhere used for transparency. */
  readonly isMask: boolean;
}

/** Where a content stream is drawn. */
interface Setting {
  readonly matrix: Matrix;
  /** Innermost first: viewers look outwards for a name that a form's own resources lack. */
  readonly scopes: readonly Scope[];
  readonly isMask: boolean;
  readonly depth: number;
}

const BETWEEN_STREAMS = Uint8Array.of(10);

/** Follows pages' content to every image that it draws. */
export class Survey {
  /** Of the images that may shrink, by the first of each set of identical streams: the one that gets written. */
  readonly placements = new Map<PDFRef, Placement>();
  /** Images and forms. */
  readonly drawn = new Set<PDFRef>();
  private readonly doc: PdfDocument;
  private readonly resources: Resources;
  private readonly readsAll: boolean;
  private readonly usesOfForms = new Map<PDFRef, Use[] | null>();
  private readonly visits = new Map<string, Scope | undefined>();
  private visitCount = 0;
  private scannedBytes = 0;

  /** Unless it `readsAll`, it passes over content that can draw no image that may shrink. */
  constructor(doc: PdfDocument, { readsAll = false } = {}) {
    this.doc = doc;
    this.readsAll = readsAll;
    this.resources = new Resources(doc);
  }

  async addPage(page: PDFDict): Promise<void> {
    const { doc } = this;
    const unit = Math.max(1, (await doc.number(page, "UserUnit")) ?? 1);
    const scope = await this.resources.scopeOf(page);
    const setting: Setting = {
      matrix: [unit, 0, 0, unit],
      scopes: scope ? [scope] : [],
      isMask: false,
      depth: 0,
    };
    if (scope && (await this.isWorthReading(scope))) {
      const contents: PdfStream[] = [];
      for (const item of await doc.list(page, "Contents")) {
        const stream = await doc.resolve(item);
        if (stream instanceof PdfStream) contents.push(stream);
      }
      await this.follow(await this.usesIn(contents), setting);
    }
    for (const { form, matrix } of await appearancesOn(doc, page)) {
      await this.addForm(form, { ...setting, matrix: multiply(matrix, setting.matrix) });
    }
  }

  private async isWorthReading(scope: Scope): Promise<boolean> {
    return this.readsAll || this.resources.reachShrinkable(scope);
  }

  /** Content that cannot be read might draw any of its resources at any size. */
  private async follow(uses: readonly Use[] | null, setting: Setting): Promise<void> {
    for (const { category, name, matrix } of uses ?? everyUseOf(setting.scopes[0])) {
      await this.doc.job.checkpoint();
      const scope = setting.scopes.find((candidate) => candidate[category]?.has(nameOf(name)));
      const drawable: Drawable | null = scope
        ? await this.resources.find(scope, category, nameOf(name))
        : null;
      if (!drawable) continue;
      this.drawn.add(drawable.stream.ref);
      const isMask = setting.isMask || category === "ExtGState";
      const inner = { ...setting, matrix: multiply(matrix, setting.matrix), isMask };
      await (drawable.isImage ? this.addImage(drawable.stream, inner) : this.addForm(drawable.stream, inner));
    }
  }

  private async addForm(form: PdfStream, { matrix, scopes, isMask, depth }: Setting): Promise<void> {
    const own = await this.resources.scopeOf(form.dict);
    const scope = own ?? scopes[0];
    if (!scope || !(await this.isWorthReading(scope))) return;
    const visit = `${form.ref.objectNumber} ${matrix.join()} ${isMask}`;
    if (this.visits.get(visit) === scope) return;
    this.visits.set(visit, scope);
    if (depth > MAX_FORM_DEPTH || ++this.visitCount > MAX_FORM_VISITS)
      throw new Refusal("tooComplex", "forms");

    if (!this.usesOfForms.has(form.ref)) this.usesOfForms.set(form.ref, await this.usesIn([form]));
    await this.follow(this.usesOfForms.get(form.ref) ?? null, {
      matrix: multiply(matrixOf(await this.doc.numbers(form.dict, "Matrix")), matrix),
      scopes: own ? [own, ...scopes] : scopes,
      isMask,
      depth: depth + 1,
    });
  }

  private async addImage(image: PdfStream, { matrix, isMask }: Setting): Promise<void> {
    for (const stream of await withMasks(this.doc, image)) {
      await this.place(stream, matrix, isMask || stream !== image);
    }
  }

  private async place(stream: PdfStream, [a, b, c, d]: Matrix, isMask: boolean): Promise<void> {
    if (!(await mayShrink(this.doc, stream))) return;
    const ref = await this.doc.copies.firstOf(stream.ref);
    const before = this.placements.get(ref);
    this.placements.set(ref, {
      stream,
      widthPt: Math.max(Math.hypot(a, b), before?.widthPt ?? 0),
      heightPt: Math.max(Math.hypot(c, d), before?.heightPt ?? 0),
      isMask: isMask || before?.isMask === true,
    });
  }

  private async usesIn(streams: readonly PdfStream[]): Promise<Use[] | null> {
    const { doc } = this;
    if (this.scannedBytes > maxScannedBytes(doc.fileBytes)) throw new Refusal("tooComplex", "content");
    const content = new MemorySink();
    const read = async (): Promise<Use[]> => {
      for (const stream of streams) {
        const maxBytes = Math.min(MAX_CONTENT_BYTES - content.size, maxScannedBytes(stream.data.size));
        if (await decodeInto(content, doc, stream, maxBytes)) throw doubt("a filter");
        await content.write(BETWEEN_STREAMS);
      }
      return scanContent(content.bytes(), doc.job);
    };
    const uses = await unlessRefused(read());
    this.scannedBytes += content.size;
    return uses;
  }
}

function everyUseOf(scope: Scope): Use[] {
  return CATEGORIES.flatMap((category) =>
    (scope[category]?.keys() ?? []).map((key) => ({
      category,
      name: key.asString().slice(1),
      matrix: UNKNOWN,
    })),
  );
}
