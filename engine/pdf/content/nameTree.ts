import { PDFDict, type PDFObject, PDFRef } from "pdf-lib";

import { nameOf } from "../objects";
import type { PdfDocument } from "../read/document";

/** The values, unresolved, in one of the catalog's name trees (ISO 32000-1, 7.9.6). */
export async function namedObjects(doc: PdfDocument, tree: string): Promise<PDFObject[]> {
  const entries = await entriesOfTree(doc, (await doc.dict(doc.catalog, "Names"))?.get(nameOf(tree)));
  return entries.map(([, value]) => value);
}

/** Each name with its value, both unresolved. */
export async function entriesOfTree(
  doc: PdfDocument,
  root: PDFObject | undefined,
): Promise<[PDFObject, PDFObject][]> {
  const entries: [PDFObject, PDFObject][] = [];
  const nodes = new Set([root]);
  for (const object of nodes) {
    const node = await doc.resolve(object);
    if (!(node instanceof PDFDict)) continue;
    for (const kid of await doc.list(node, "Kids")) if (kid instanceof PDFRef) nodes.add(kid);
    const items = await doc.list(node, "Names");
    for (let at = 1; at < items.length; at += 2) entries.push([items[at - 1], items[at]]);
  }
  return entries;
}
