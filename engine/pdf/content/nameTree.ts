import { PDFDict, type PDFObject } from "pdf-lib";

import { nameOf } from "../objects";
import type { PdfDocument } from "../read/document";

/** The values, unresolved, in one of the catalog's name trees (ISO 32000-1, 7.9.6). */
export async function namedObjects(doc: PdfDocument, tree: string): Promise<PDFObject[]> {
  const values: PDFObject[] = [];
  const nodes = new Set([(await doc.dict(doc.catalog, "Names"))?.get(nameOf(tree))]);
  for (const object of nodes) {
    const node = await doc.resolve(object);
    if (!(node instanceof PDFDict)) continue;
    for (const kid of await doc.list(node, "Kids")) nodes.add(kid);
    for (const [at, item] of (await doc.list(node, "Names")).entries()) if (at % 2) values.push(item);
  }
  return values;
}
