import type { PdfDocument } from "../read/document";
import { valuesIn } from "../read/syntax/value";
import { Draft } from "../unparsed/draft";
import { isStringText, withoutEscapes } from "../unparsed/entries";
import { forEachInTurn } from "../unparsed/later";
import { entriesOfTree, treeListText } from "../unparsed/trees";
import type { Kind } from "./kinds";
import { mayBePath, shortAddress, shortFileName, shortLabel } from "./paths";
import type { Part } from "./standardKeys";
import { bytesOfString, withShortPath, withText } from "./texts";

const IRREGULAR = /[^\w.:-]/g;
/** Their keys are numbers, or a program's own identifiers. */
const UNNAMED_TREES: readonly Part[] = ["#any", "#pageLabel"];

/** Cuts the names of destinations and attachments that are paths. Things are found by them, so they must stay apart. */
export class PathNames {
  private readonly draft: Draft;
  private readonly destinations = new Map<string, string>();
  /** The nodes below the trees that have been searched. */
  private readonly searched = new Set<number>();

  constructor(doc: PdfDocument) {
    this.draft = new Draft(doc);
  }

  /** wkhtmltopdf calls a destination after its source: "file:///home/ann/report.html#top". Takes a name or string as written. */
  ofDestination(written: string): string {
    if (isStringText(written)) return withShortPath(written, (text) => this.numbered(text));
    const name = written[0] === "/" ? withoutEscapes(written.slice(1)) : "";
    const short = mayBePath(name) ? this.numbered(name) : name;
    if (short === name) return written;
    return `/${short.replace(IRREGULAR, (char) => `#${char.charCodeAt(0).toString(16).padStart(2, "0")}`)}`;
  }

  /** For a dictionary of destinations, or the root of a name tree. Gives the same text where no name is a path. */
  inDictionary(text: string, kind: Kind, number: number): Promise<string> | undefined {
    for (const part of kind.parts) {
      if (part === "*destination") return this.inDestinations(text);
      if (part[0] === "#" && !UNNAMED_TREES.includes(part) && (number === 0 || !this.searched.has(number)))
        return this.inTree(text, part);
    }
    return undefined;
  }

  private numbered(name: string): string {
    const short = shortAddress(name);
    if (short === name) return name;
    const numbered = this.destinations.get(name) ?? `${this.destinations.size + 1}-${short}`;
    this.destinations.set(name, numbered);
    return numbered;
  }

  private async inDestinations(dict: string): Promise<string> {
    const { job } = this.draft.doc;
    const values = await valuesIn(dict, job);
    let hasChanged = false;
    await forEachInTurn(job, values.length, (at) => {
      const value = values[at];
      values[at] = this.ofDestination(value);
      hasChanged ||= values[at] !== value;
    });
    return hasChanged ? `<<${values.join(" ")}>>` : dict;
  }

  /** The names must also stay in order (ISO 32000-1, 7.9.6), so the tree is written anew, as one node. */
  private async inTree(tree: string, part: Part): Promise<string> {
    const { draft } = this;
    const { job } = draft.doc;
    const shorten = (name: string): string =>
      part === "#destination"
        ? this.ofDestination(name)
        : withShortPath(name, part === "#file" ? shortFileName : shortLabel);
    const entries: { key: string; value: string; isCut: boolean; order: string }[] = [];
    for (const { key, value } of await entriesOfTree(draft, await draft.dict(tree), "Names", this.searched)) {
      if (entries.length % 64 === 0) await job.checkpoint();
      const name = isStringText(key) ? key : (await draft.find(key)).text;
      const short = isStringText(name) ? shorten(name) : undefined;
      if (short) entries.push({ key: short, value, isCut: short !== name, order: "" });
    }
    if (!entries.some(({ isCut }) => isCut)) return tree;

    const taken = new Set<string>();
    let copies = 1;
    for (const entry of [...entries.filter(({ isCut }) => !isCut), ...entries.filter(({ isCut }) => isCut)]) {
      if (job.isDue()) await job.checkpoint();
      const short = entry.key;
      while (entry.isCut && taken.has(bytesOfString(entry.key)))
        entry.key = withText(short, (text) => `${++copies} ${text}`);
      taken.add((entry.order = bytesOfString(entry.key)));
    }
    entries.sort((one, other) => (one.order < other.order ? -1 : Number(one.order > other.order)));
    return `<</Names${treeListText(entries)}>>`;
  }
}
