import type { PDFObject } from "pdf-lib";

import type { PdfDocument } from "../read/document";
import { parseValue } from "../read/syntax/parse";
import { Draft } from "../unparsed/draft";
import { namedIn } from "../unparsed/trees";

/** The values, unresolved, in one of the catalog's name trees. */
export async function namedObjects(doc: PdfDocument, tree: string): Promise<PDFObject[]> {
  const draft = new Draft(doc);
  const objects: PDFObject[] = [];
  for (const { value } of await namedIn(draft, await draft.catalog(), tree)) {
    await doc.job.checkpoint();
    objects.push(await parseValue(value, doc.job));
  }
  return objects;
}
