import type { PdfDocument } from "../read/document";

/** Has `make` run once for each open document, however often the document is written. */
export function perDocument<Made>(make: (doc: PdfDocument) => Made): (doc: PdfDocument) => Made {
  const made = new WeakMap<PdfDocument, Made>();
  return (doc) => {
    if (!made.has(doc)) made.set(doc, make(doc));
    return made.get(doc) as Made;
  };
}
