import { PDFDict, type PDFObject, PDFRef } from "pdf-lib";

import type { Facts } from "../format";
import type { Job } from "../job";
import { Refusal } from "../outcomes";
import type { Source } from "../ports";
import { isEmptySignature } from "./clean/texts";
import { nameOf } from "./objects";
import { PdfDocument } from "./read/document";
import { countPages } from "./read/pages";

/** A field without one of these has no signature in or below it, and need not be parsed. */
const MAY_LEAD_TO_SIGNATURE = /\/Kids|\/V\s*(?:\d|<<)|#/;

export async function inspect(file: Source, job: Job): Promise<Facts> {
  const doc = await PdfDocument.open(file, job);
  await refuseXfa(doc);
  return { pageCount: await countPages(doc), isSigned: await isSigned(doc) };
}

export async function refuseXfa(doc: PdfDocument): Promise<void> {
  const parts = await doc.list(await doc.dict(doc.catalog, "AcroForm"), "XFA");
  if (parts.length > 0) throw new Refusal("xfaForm");
}

/** True for a signed field, a document timestamp, a certification or usage rights; not for an empty field. */
async function isSigned(doc: PdfDocument): Promise<boolean> {
  for (const permission of (await doc.dict(doc.catalog, "Perms"))?.values() ?? []) {
    if (isSignature(await doc.resolve(permission))) return true;
  }
  const fields = new Set<PDFObject>(await doc.list(await doc.dict(doc.catalog, "AcroForm"), "Fields"));
  for (const object of fields) {
    if (
      object instanceof PDFRef &&
      !MAY_LEAD_TO_SIGNATURE.test((await doc.read(object.objectNumber))?.text ?? "")
    ) {
      continue;
    }
    const field = await doc.resolve(object);
    if (!(field instanceof PDFDict)) continue;
    if (isSignature(await doc.get(field, "V"))) return true;
    for (const kid of await doc.list(field, "Kids")) if (kid instanceof PDFRef) fields.add(kid);
  }
  return false;
}

/** One that Clean has emptied is none. */
function isSignature(value: unknown): boolean {
  const contents =
    value instanceof PDFDict && value.has(nameOf("ByteRange")) && value.get(nameOf("Contents"));
  return !!contents && !isEmptySignature(contents.toString());
}
