import type { PDFRef } from "pdf-lib";

import { unlessRefused } from "../../../outcomes";
import { perDocument } from "../../content/perDocument";
import type { PdfStream } from "../../objects";
import type { PdfDocument } from "../../read/document";
import { forEachPage } from "../../read/pages";
import { Draft } from "../../unparsed/draft";
import { includesAny, isDictText } from "../../unparsed/entries";
import { after, type Later } from "../../unparsed/later";
import { replaceEntries } from "../editor";
import { Fields } from "./fields";
import { LivePages } from "./pages";
import { isTag, Tags } from "./tags";
import { Undrawn } from "./undrawn";

/** An object whose text has none of these is no page, annotation or tag. */
const TELLING_TEXTS = ["/Rect", "/Page", "/Contents", "/K", "/Pg", "/Struct", "#"];

export const leftoversOf = perDocument(async (doc): Promise<Leftovers> => {
  const pages: PDFRef[] = [];
  const isWhole = (await unlessRefused(forEachPage(doc, async ({ ref }) => void pages.push(ref)))) !== null;
  return isWhole ? Leftovers.find(doc, pages) : new Leftovers(doc);
});

/** What the person took out and the file still holds: deleted pages, their tags, comments and fields, and all that nothing draws. */
export class Leftovers {
  /** Whether a walk has met any. */
  wereMet = false;
  /** The resources that are no longer listed, by number. */
  unlisted: ReadonlySet<number> = new Set();
  private readonly draft: Draft;
  private judges?: { readonly live: LivePages; readonly fields: Fields; readonly tags: Tags };

  constructor(doc: PdfDocument, root?: PDFRef) {
    this.draft = new Draft(doc, root);
  }

  /** For a document that has these pages, and this catalog if not its own. Where it cannot be followed, everything stays. */
  static async find(doc: PdfDocument, pages: readonly PDFRef[], root?: PDFRef): Promise<Leftovers> {
    const leftovers = new Leftovers(doc, root);
    return (await unlessRefused(leftovers.search(pages))) === null ? new Leftovers(doc) : leftovers;
  }

  /** An object's text without them; "null" where it is one itself. */
  takeFrom(text: string, number: number): Later<string> {
    const { draft, judges } = this;
    const changed = (): string => {
      this.wereMet ||= draft.changes.has(number);
      return draft.changes.get(number) ?? text;
    };
    if (!judges || draft.changes.has(number) || !isDictText(text)) return changed();
    const { live, fields, tags } = judges;
    if (tags.hasMet(number) || live.annotations.has(number) || live.pages.has(number)) return text;
    if (fields.keeps(number) || !includesAny(text, TELLING_TEXTS)) return text;
    return after(draft.opened({ number, text }), async (dict) => {
      if (await live.isLeftOver(dict)) draft.drop(number);
      if (isTag(dict)) await tags.pruneStray(number);
      return changed();
    });
  }

  /** The key to judge a stream by. Something else may lead to a page's content before the page does. */
  keyOf({ ref }: PdfStream, firstKey: string): string {
    return this.judges?.live.contents.has(ref.objectNumber) ? "Contents" : firstKey;
  }

  /** Changes the dictionary of a form or pattern that lists some. */
  takeFromStream({ ref, dict }: PdfStream): Later<void> {
    const changed = this.draft.changes.get(ref.objectNumber);
    if (changed === undefined) return;
    this.wereMet = true;
    return replaceEntries(dict, changed, this.draft.doc);
  }

  private async search(pages: readonly PDFRef[]): Promise<void> {
    const { draft } = this;
    const catalog = await draft.catalog();
    const live = new LivePages(draft);
    const fields = new Fields(draft, live);
    const undrawn = new Undrawn(draft, live);
    let knowsWhatIsDrawn = true;
    await live.read(catalog, pages, async (page) => {
      for (const annotation of page.annotations) await fields.addWidget(annotation);
      knowsWhatIsDrawn &&= (await unlessRefused(undrawn.addPage(page))) !== null;
    });
    knowsWhatIsDrawn &&= (await unlessRefused(undrawn.prune(catalog))) !== null;
    await fields.prune();
    const isShown = (number: number): boolean =>
      live.annotations.has(number) ||
      fields.keeps(number) ||
      undrawn.drawn.has(number) ||
      (!knowsWhatIsDrawn && draft.doc.generationOf(number) !== undefined);
    const tags = new Tags(draft, live, isShown);
    await tags.prune();
    this.unlisted = undrawn.unlisted;
    this.judges = { live, fields, tags };
  }
}
