import type { PDFObject } from "pdf-lib";

import { entriesOfTree } from "../content/nameTree";
import type { PdfDocument } from "../read/document";
import { formatValue } from "../read/syntax/format";
import { parseValue } from "../read/syntax/parse";
import { valuesIn } from "./entries";
import { shortAddress, shortFileName } from "./paths";
import { isText } from "./recognise";
import { bytesOfString, withText } from "./texts";

const MAY_BE_PATH = /#(?:2f|5c)|\\/i;
const ESCAPE = /#([\da-f]{2})/gi;
const IRREGULAR = /[^\w.:-]/g;

/** Cuts the names of destinations and attachments that are paths. Things are found by them, so they must stay apart. */
export class PathNames {
  private readonly doc: PdfDocument;
  private readonly destinations = new Map<string, string>();

  constructor(doc: PdfDocument) {
    this.doc = doc;
  }

  /** wkhtmltopdf calls a destination after its source: "file:///home/ann/report.html#top". Takes a name as written. */
  ofDestination(written: string): string {
    if (written[0] !== "/" || !MAY_BE_PATH.test(written)) return written;
    const name = written.slice(1).replace(ESCAPE, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
    const short = shortAddress(name);
    if (short === name) return written;
    const numbered = this.destinations.get(name) ?? `${this.destinations.size + 1}-${short}`;
    this.destinations.set(name, numbered);
    return `/${numbered.replace(IRREGULAR, (char) => `#${char.charCodeAt(0).toString(16).padStart(2, "0")}`)}`;
  }

  /** These two give the same text where no name is a path. */
  async inDestinations(dict: string): Promise<string> {
    if (!MAY_BE_PATH.test(dict)) return dict;
    const { job } = this.doc;
    const values = await valuesIn(dict, job);
    let hasChanged = false;
    for (const [at, value] of values.entries()) {
      if (job.isDue()) await job.checkpoint();
      values[at] = this.ofDestination(value);
      hasChanged ||= values[at] !== value;
    }
    return hasChanged ? `<<${values.join(" ")}>>` : dict;
  }

  /** The names must also stay in order (ISO 32000-1, 7.9.6), so the tree is written anew, as one node. */
  async inAttachments(tree: string): Promise<string> {
    const { doc } = this;
    const taken = new Set<string>();
    const entries: { order: string; text: string }[] = [];
    const add = (name: string, file: PDFObject): void => {
      const order = bytesOfString(name);
      taken.add(order);
      entries.push({ order, text: `${name} ${formatValue(file)}` });
    };
    const shortened: [string, PDFObject][] = [];
    for (const [key, file] of await entriesOfTree(doc, await parseValue(tree, doc.job))) {
      await doc.job.checkpoint();
      const name = await doc.resolve(key);
      if (!isText(name)) continue;
      const short = withText(name.toString(), shortFileName);
      if (short === name.toString()) add(short, file);
      else shortened.push([short, file]);
    }
    if (shortened.length === 0) return tree;

    let copies = 1;
    for (const [short, file] of shortened) {
      await doc.job.checkpoint();
      let name = short;
      while (taken.has(bytesOfString(name))) name = withText(short, (text) => `${++copies} ${text}`);
      add(name, file);
    }
    entries.sort((one, other) => (one.order < other.order ? -1 : Number(one.order > other.order)));
    return `<</Names[${entries.map(({ text }) => text).join(" ")}]>>`;
  }
}
