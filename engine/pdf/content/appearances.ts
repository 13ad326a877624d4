import { PDFDict } from "pdf-lib";

import { nameOf, PdfStream } from "../objects";
import type { PdfDocument } from "../read/document";
import { type Matrix, matrixOf, sidesOf } from "./matrix";

const ICONS = ["I", "RI", "IX"].map(nameOf);

export interface Appearance {
  readonly form: PdfStream;
  /** Fits the form, after its own matrix, to the annotation's rectangle (ISO 32000-1, 12.5.5). */
  readonly matrix: Matrix;
}

export async function annotationsOn(doc: PdfDocument, page: PDFDict): Promise<PDFDict[]> {
  const annotations: PDFDict[] = [];
  for (const item of await doc.list(page, "Annots")) {
    const annotation = await doc.resolve(item);
    if (annotation instanceof PDFDict) annotations.push(annotation);
  }
  return annotations;
}

/** Every look: normal, hovered and pressed, in each of its states; a button's icons; a redaction's overlay. */
export async function appearancesOf(doc: PdfDocument, annotation: PDFDict): Promise<Appearance[]> {
  const icons = await doc.dict(annotation, "MK");
  const entries = [
    ...((await doc.dict(annotation, "AP"))?.values() ?? []),
    ...ICONS.map((key) => icons?.get(key)),
    annotation.get(nameOf("RO")),
  ];
  const appearances: Appearance[] = [];
  for (const entry of entries) {
    const look = entry && (await doc.resolve(entry));
    for (const state of look instanceof PDFDict ? look.values() : [entry]) {
      const form = state === entry ? look : await doc.resolve(state);
      if (form instanceof PdfStream) appearances.push({ form, matrix: await fitting(doc, form, annotation) });
    }
  }
  return appearances;
}

async function fitting(doc: PdfDocument, form: PdfStream, annotation: PDFDict): Promise<Matrix> {
  const [width, height] = sidesOf(await doc.numbers(annotation, "Rect"));
  const [boxWidth, boxHeight] = sidesOf(await doc.numbers(form.dict, "BBox"));
  const [a, b, c, d] = matrixOf(await doc.numbers(form.dict, "Matrix")).map(Math.abs);
  return [width / (a * boxWidth + c * boxHeight), 0, 0, height / (b * boxWidth + d * boxHeight)];
}
