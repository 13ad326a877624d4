import type { PDFRef } from "pdf-lib";

import type { Draft, Found, FoundDict } from "../../unparsed/draft";
import { includesAny, isReference, numberOf, plainName } from "../../unparsed/entries";
import { namedIn } from "../../unparsed/trees";

/** An annotation whose text has none of these, as most links have, neither draws nor is a field. */
const TELLING_TEXTS = ["/AP", "/MK", "/RO", "/DA", "/Parent", "/FT", "/Widget", "#"];
/** What has none of these only has the wrong type. */
const PAGE_KEYS = ["Parent", "MediaBox", "Contents", "Resources", "Annots"];

export interface LivePage {
  readonly page: FoundDict;
  readonly streams: readonly Found[];
  /** Those that may draw something or belong to a field. */
  readonly annotations: readonly FoundDict[];
}

/** The pages that a document has, and what they list. Sets hold object numbers. */
export class LivePages {
  readonly pages = new Set<number>();
  readonly annotations = new Set<number>();
  readonly contents = new Set<number>();
  /** Each page's key in the tags' parent tree. */
  readonly tagKeys = new Set<number>();
  private readonly draft: Draft;

  constructor(draft: Draft) {
    this.draft = draft;
  }

  /** A script may add a template to the pages, so those count too. */
  async read(
    catalog: FoundDict,
    refs: readonly PDFRef[],
    visit: (page: LivePage) => Promise<void>,
  ): Promise<void> {
    const templates = await namedIn(this.draft, catalog, "Templates");
    for (const ref of refs) await visit(await this.add(ref.toString(), 0));
    for (const { value, holder } of templates) await visit(await this.add(value, holder));
  }

  /** Values count as well as keys, since in a list of resources or destinations the author chooses the keys. */
  async isLeftOver(dict: FoundDict): Promise<boolean> {
    if (!this.isOffEveryPage(dict)) return this.isDeletedPage(dict);
    const { entries } = dict;
    return (await this.draft.find(entries.get("Subtype") ?? entries.get("FT"))).text[0] === "/";
  }

  /** A page that was taken out stays in the file, whole, while a bookmark, link or tag points at it. */
  private async isDeletedPage(dict: FoundDict): Promise<boolean> {
    const { draft } = this;
    const { number, entries } = dict;
    if (this.pages.has(number) || entries.has("Kids")) return false;
    const type = plainName(entries.get("Type"));
    if (type) return type === "/Page" && PAGE_KEYS.some((key) => entries.has(key));
    const [contents] = (await draft.listAt(dict, "Contents")).items;
    if (entries.has("Subtype") || !(await draft.find(contents)).stream) return false;
    const hasBox = (await draft.find(entries.get("MediaBox"))).text[0] === "[";
    return hasBox || (await draft.dictAt(dict, "Parent")).entries.has("Kids");
  }

  /** Whether this is an annotation that no page lists. A widget may still hold a value that the form needs. */
  isOffEveryPage({ number, entries }: FoundDict): boolean {
    const subtype = plainName(entries.get("Subtype"));
    const rect = entries.get("Rect");
    if (
      this.annotations.has(number) ||
      !rect ||
      (subtype[0] !== "/" && !isReference(subtype) && !entries.has("FT"))
    )
      return false;
    const isWidget = subtype === "/Widget" || entries.has("FT");
    if (!isWidget && subtype !== "/Popup") return true;
    if (entries.has("P")) return !this.pages.has(numberOf(entries.get("P")));
    // An invisible signature has no size, and need never have been on a page.
    return isWidget && /[1-9]/.test(rect);
  }

  private async add(written: string, holder: number): Promise<LivePage> {
    const { draft } = this;
    const page = await draft.dict(written, holder);
    if (numberOf(written)) this.pages.add(numberOf(written)).add(page.number);
    const tagKey = page.entries.get("StructParents");
    if (tagKey) this.tagKeys.add(Number((await draft.find(tagKey)).text));

    const streams: Found[] = [];
    for (const item of (await draft.listAt(page, "Contents")).items) streams.push(await draft.find(item));
    for (const { number } of streams) this.contents.add(number);

    const annotations: FoundDict[] = [];
    const { number, items } = await draft.listAt(page, "Annots");
    for (const item of items) {
      const found = await draft.find(item, number);
      if (numberOf(item)) this.annotations.add(numberOf(item)).add(found.number);
      if (includesAny(found.text, TELLING_TEXTS)) annotations.push(await draft.opened(found));
    }
    return { page, streams, annotations };
  }
}
