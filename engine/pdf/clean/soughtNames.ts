import { latin1 } from "../../bytes/fields";
import { unlessRefused } from "../../outcomes";
import type { PdfDocument } from "../read/document";
import { unpack } from "../read/filters";
import { Draft } from "../unparsed/draft";
import { type EntryTexts, isStringText } from "../unparsed/entries";
import type { Kind } from "./kinds";
import { bytesOfString, decoded } from "./texts";

const LONGEST_READ_CHARS = 256 * 1024;
/** From each quote to the next, so that an apostrophe in a remark cannot put the pairs out of step. */
const QUOTED = /["']([^"'\r\n]{1,200})(?=["'])/g;
const SERIAL_NUMBER = /\d{1,6}$/;

/** An annotation's name, or a movie's title, goes unless an action or script finds the annotation by it. */
export class SoughtNames {
  private readonly draft: Draft;
  /** All of these are values as they are written. */
  private readonly kept = new Set<string>();
  private readonly removed = new Set<string>();
  private readonly inActions = new Set<string>();
  private readonly scripts = new Set<string>();

  constructor(doc: PdfDocument) {
    this.draft = new Draft(doc);
  }

  /** For a private key. Where it is a name that is not known to be sought, that is noted. */
  keeps(key: string, value: string, kind: Kind): boolean {
    if (key !== "NM" && !(key === "T" && kind.has("link"))) return false;
    if (!this.kept.has(value)) this.removed.add(value);
    return this.kept.has(value);
  }

  onKept(kind: Kind, entries: EntryTexts): void {
    const isAction = kind.has("action") || kind.isUnknown;
    const name = isAction ? entries.get("T") : kind.has("target") ? entries.get("A") : undefined;
    const script = isAction ? entries.get("JS") : undefined;
    if (name) this.inActions.add(name);
    if (script) this.scripts.add(script);
  }

  /** After a walk: whether it has removed a name that is sought. The next walk keeps that. */
  async learn(): Promise<boolean> {
    if (this.removed.size === 0 || this.inActions.size + this.scripts.size === 0) return false;
    const sought = await this.quotedInScripts();
    for (const name of this.inActions) sought.add(await this.textOf(name));
    sought.delete("");
    const keptCount = this.kept.size;
    for (const written of sought.size > 0 ? this.removed : []) {
      const name = await this.textOf(written);
      // A script may count through "note1", "note2" and so on.
      if (sought.has(name) || sought.has(name.replace(SERIAL_NUMBER, ""))) this.kept.add(written);
    }
    this.removed.clear();
    return this.kept.size > keptCount;
  }

  private async quotedInScripts(): Promise<Set<string>> {
    const { job } = this.draft.doc;
    const quoted = new Set<string>();
    let seeksAnnotations = false;
    for (const written of this.scripts) {
      const script = await this.textOf(written);
      seeksAnnotations ||= script.includes("getAnnot");
      for (const [, text] of script.matchAll(QUOTED)) {
        quoted.add(text);
        if (job.isDue()) await job.checkpoint();
      }
    }
    return seeksAnnotations ? quoted : new Set();
  }

  private async textOf(written: string): Promise<string> {
    const { doc } = this.draft;
    await doc.job.checkpoint();
    const { text, stream } = await this.draft.find(written);
    const bytes = stream && (await unlessRefused(unpack(doc, stream)));
    if (bytes) return decoded(latin1(bytes, 0, LONGEST_READ_CHARS)).text;
    return isStringText(text) && text.length < LONGEST_READ_CHARS ? decoded(bytesOfString(text)).text : "";
  }
}
