import { PDFDict } from "pdf-lib";

import { PdfStream } from "../objects";
import type { PdfDocument } from "../read/document";
import { type Matrix, matrixOf } from "./matrix";

export interface Appearance {
  readonly form: PdfStream;
  /** Fits the form, after its own matrix, to the annotation's rectangle (ISO 32000-1, 12.5.5). */
  readonly matrix: Matrix;
}

/** Every look of every annotation: normal, hovered and pressed, in each of its states. */
export async function appearancesOn(doc: PdfDocument, page: PDFDict): Promise<Appearance[]> {
  const appearances: Appearance[] = [];
  for (const item of await doc.list(page, "Annots")) {
    const annotation = await doc.resolve(item);
    if (!(annotation instanceof PDFDict)) continue;
    for (const entry of (await doc.dict(annotation, "AP"))?.values() ?? []) {
      const look = await doc.resolve(entry);
      for (const state of look instanceof PDFDict ? look.values() : [entry]) {
        const form = state === entry ? look : await doc.resolve(state);
        if (form instanceof PdfStream)
          appearances.push({ form, matrix: await fitting(doc, form, annotation) });
      }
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

function sidesOf([left, bottom, right, top]: readonly number[] = []): [number, number] {
  return [Math.abs(right - left), Math.abs(top - bottom)];
}
