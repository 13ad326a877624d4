import { PDFDict, type PDFObject, PDFRef } from "pdf-lib";

import { Refusal } from "../../outcomes";
import { MAX_OBJECT_NUMBER, MAX_PAGE_TREE_DEPTH } from "../limits";
import { nameOf } from "../objects";
import type { PdfDocument } from "./document";

/** ISO 32000-1, 7.7.3.4. */
const INHERITED = ["Resources", "MediaBox", "CropBox", "Rotate"].map(nameOf);
/** Up to this many pages are counted one by one; beyond it the tree's own /Count is believed, to answer at once. */
const MAX_PAGES_COUNTED = 200;

export interface Page {
  readonly ref: PDFRef;
  /** With the inherited attributes filled in. */
  readonly dict: PDFDict;
}

interface TreeNode extends Page {
  /** Null for a page. */
  readonly kids: PDFObject[] | null;
}

export async function forEachPage(
  doc: PdfDocument,
  visit: (page: Page, index: number) => Promise<void>,
): Promise<void> {
  const branches = new Set<PDFRef>();
  let index = 0;
  const descend = async (node: TreeNode, depth: number): Promise<void> => {
    if (!node.kids) return visit(node, index++);
    if (branches.has(node.ref)) throw new Refusal("damaged", "the page tree has a loop");
    if (depth > MAX_PAGE_TREE_DEPTH) throw new Refusal("tooComplex", "the page tree is too deep");
    branches.add(node.ref);
    for (const kid of node.kids) await descend(await readNode(doc, kid, node.dict), depth + 1);
  };
  await descend(await readRoot(doc), 0);
}

export async function countPages(doc: PdfDocument): Promise<number> {
  const stated = (await doc.number((await readRoot(doc)).dict, "Count")) ?? 0;
  if (Number.isInteger(stated) && stated > MAX_PAGES_COUNTED && stated <= MAX_OBJECT_NUMBER) return stated;
  let count = 0;
  await forEachPage(doc, async () => void count++);
  if (count === 0) throw new Refusal("damaged", "no pages");
  return count;
}

/** Goes down by each branch's /Count, so that it reads few objects however many pages there are. */
export async function pageAt(doc: PdfDocument, index: number): Promise<Page> {
  let node = await readRoot(doc);
  for (let rest = index, depth = 0; node.kids; depth++) {
    const { dict, kids } = node;
    if (depth > MAX_PAGE_TREE_DEPTH) throw new Refusal("tooComplex", "the page tree is too deep");
    const holdsOnlyPages = (await doc.number(dict, "Count")) === kids.length;
    let next = holdsOnlyPages ? rest : 0;
    for (rest -= next; ; next++) {
      node = await readNode(doc, kids[next], dict);
      const count = node.kids ? ((await doc.number(node.dict, "Count")) ?? 0) : 1;
      if (rest < count) break;
      rest -= count;
    }
  }
  return node;
}

function readRoot(doc: PdfDocument): Promise<TreeNode> {
  return readNode(doc, doc.catalog.get(nameOf("Pages")));
}

async function readNode(
  doc: PdfDocument,
  object: PDFObject | undefined,
  parent?: PDFDict,
): Promise<TreeNode> {
  const dict = await doc.resolve(object);
  if (!(dict instanceof PDFDict)) throw new Refusal("damaged", "a page is missing");
  for (const key of INHERITED) {
    const inherited = parent?.get(key);
    if (inherited && !dict.has(key)) dict.set(key, inherited);
  }
  const ref = object instanceof PDFRef ? object : doc.add(dict);
  return { ref, dict, kids: dict.has(nameOf("Kids")) ? await doc.list(dict, "Kids") : null };
}
