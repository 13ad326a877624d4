import { PDFDict, type PDFObject, PDFRef } from "pdf-lib";

import type { PdfDocument } from "../read/document";
import { formatValue } from "../read/syntax/format";
import { parseValue } from "../read/syntax/parse";
import { shortFileName } from "./paths";
import { isText } from "./recognise";
import { bytesOfString, withText } from "./texts";

/**
 * The tree of attached files, with each name that is a path cut to its last part; null where none is. The names must
 * stay apart and in order (ISO 32000-1, 7.9.6), so the tree is written anew, as one node.
 */
export async function withShortNames(doc: PdfDocument, tree: string): Promise<string | null> {
  const files = await filesIn(doc, await parseValue(tree, doc.job));
  const taken = new Set<string>();
  const entries: { order: string; text: string }[] = [];
  const add = (name: string, file: PDFObject): void => {
    const order = bytesOfString(name);
    taken.add(order);
    entries.push({ order, text: `${name} ${formatValue(file)}` });
  };
  const shortened: typeof files = [];
  for (const [name, file] of files) {
    if (doc.job.isDue()) await doc.job.checkpoint();
    const short = withText(name, shortFileName);
    if (short === name) add(name, file);
    else shortened.push([short, file]);
  }
  if (shortened.length === 0) return null;

  let copies = 1;
  for (const [short, file] of shortened) {
    if (doc.job.isDue()) await doc.job.checkpoint();
    let name = short;
    while (taken.has(bytesOfString(name))) name = withText(short, (text) => `${++copies} ${text}`);
    add(name, file);
  }
  entries.sort((one, other) => (one.order < other.order ? -1 : Number(one.order > other.order)));
  return `<</Names[${entries.map(({ text }) => text).join(" ")}]>>`;
}

async function filesIn(doc: PdfDocument, root: PDFObject): Promise<[string, PDFObject][]> {
  const files: [string, PDFObject][] = [];
  const nodes = new Set([root]);
  for (const object of nodes) {
    const node = await doc.resolve(object);
    if (!(node instanceof PDFDict)) continue;
    for (const kid of await doc.list(node, "Kids")) if (kid instanceof PDFRef) nodes.add(kid);
    const items = await doc.list(node, "Names");
    for (let at = 1; at < items.length; at += 2) {
      const name = await doc.resolve(items[at - 1]);
      if (isText(name)) files.push([name.toString(), items[at]]);
    }
  }
  return files;
}
