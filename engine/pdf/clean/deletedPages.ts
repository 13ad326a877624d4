import { PDFDict, type PDFObject } from "pdf-lib";

import { unlessRefused } from "../../outcomes";
import { namedObjects } from "../content/nameTree";
import { perDocument } from "../content/perDocument";
import { doubt } from "../doubt";
import { nameOf } from "../objects";
import type { PdfDocument } from "../read/document";
import { forEachPage, type Page } from "../read/pages";

const PAGE_TYPE = /\/Type\s*\/Page\b/;

/** Null where the tree cannot be followed. A script may add a template to the pages. */
const pagesOf = perDocument(async (doc): Promise<ReadonlySet<PDFObject> | null> => {
  const pages = new Set(await namedObjects(doc, "Templates"));
  const add = async ({ ref }: Page): Promise<void> => {
    pages.add(ref);
    if (!(await doc.read(ref.objectNumber))?.text.startsWith("<<"))
      throw doubt("a page is listed through another reference");
  };
  const done = await unlessRefused(forEachPage(doc, add));
  return done === null ? null : pages;
});

export function mayBePage(text: string): boolean {
  return text.includes("/Page") && PAGE_TYPE.test(text);
}

/** A page that was taken out of the document stays in the file, whole, while a bookmark, link or tag points at it. */
export async function isDeletedPage(doc: PdfDocument, number: number): Promise<boolean> {
  const ref = doc.refTo(number);
  if (doc.isAdded(number) || (await pagesOf(doc))?.has(ref) !== false) return false;
  const page = await doc.resolve(ref);
  return (
    page instanceof PDFDict &&
    (await doc.name(page, "Type")) === "Page" &&
    !page.has(nameOf("Kids")) &&
    page.has(nameOf("Contents"))
  );
}
