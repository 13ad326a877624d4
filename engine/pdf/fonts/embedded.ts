import { PDFDict, type PDFRef } from "pdf-lib";

import type { PdfDocument } from "../read/document";

export interface EmbeddedFont {
  readonly font: PDFDict;
  /** Of a composite font. */
  readonly descendant: PDFDict | undefined;
  readonly descriptor: PDFDict | undefined;
  /** The first of each set of identical streams: the one that gets written. */
  readonly programs: readonly PDFRef[];
}

export async function embeddedFont(doc: PdfDocument, font: PDFDict): Promise<EmbeddedFont> {
  const child = await doc.resolve((await doc.list(font, "DescendantFonts"))[0]);
  const descendant = child instanceof PDFDict ? child : undefined;
  const descriptor =
    (await doc.dict(descendant, "FontDescriptor")) ?? (await doc.dict(font, "FontDescriptor"));
  const programs: PDFRef[] = [];
  for (const key of ["FontFile", "FontFile2", "FontFile3"]) {
    const stream = await doc.stream(descriptor, key);
    if (stream) programs.push(await doc.copies.firstOf(stream.ref));
  }
  return { font, descendant, descriptor, programs };
}
