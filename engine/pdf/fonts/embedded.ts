import { PDFDict, type PDFRef } from "pdf-lib";

import type { PdfDocument } from "../read/document";

export interface EmbeddedFont {
  readonly font: PDFDict;
  /** Of a composite font. */
  readonly descendant: PDFDict | undefined;
  readonly descriptor: PDFDict | undefined;
  readonly programs: readonly PDFRef[];
}

export async function embeddedFont(doc: PdfDocument, font: PDFDict): Promise<EmbeddedFont> {
  const child = await doc.resolve((await doc.list(font, "DescendantFonts"))[0]);
  const descendant = child instanceof PDFDict ? child : undefined;
  const descriptor =
    (await doc.dict(descendant, "FontDescriptor")) ?? (await doc.dict(font, "FontDescriptor"));
  return { font, descendant, descriptor, programs: await programsIn(doc, descriptor) };
}

/** Usually one. Each is the first of its set of identical streams: the one that gets written. */
export async function programsIn(doc: PdfDocument, descriptor: PDFDict | undefined): Promise<PDFRef[]> {
  const programs: PDFRef[] = [];
  for (const key of ["FontFile", "FontFile2", "FontFile3"]) {
    const stream = await doc.stream(descriptor, key);
    if (stream) programs.push(await doc.copies.firstOf(stream.ref));
  }
  return programs;
}
