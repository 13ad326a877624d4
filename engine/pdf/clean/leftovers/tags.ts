import { valuesIn } from "../../read/syntax/value";
import type { Draft, FoundDict } from "../../unparsed/draft";
import { isDictText, numberOf, plainName } from "../../unparsed/entries";
import { forEachInTurn } from "../../unparsed/later";
import { entriesOfTree, type TreeEntry, treeListText } from "../../unparsed/trees";
import type { LivePages } from "./pages";
import { type Fate, type Judge, pruneList, Pruner } from "./prune";

interface Context {
  /** The nearest element, or 0 for one that is written in place. */
  readonly element: number;
  /** The nearest page that is named; undefined where none is. */
  readonly isOnLivePage?: boolean;
  /** It is named by the element or by the item itself, as the standard asks, and not by an element above. */
  readonly isOwnPage: boolean;
}

const MAX_ALWAYS_READ = 200;
const TOP: Context = { element: 0, isOwnPage: false };

export function isTag({ entries }: FoundDict): boolean {
  const type = plainName(entries.get("Type"));
  if (type) return type === "/StructElem" || type === "/StructTreeRoot";
  // A font's list of glyphs has the keys S, P and K too, but no name among its values.
  return (
    entries.get("S")?.[0] === "/" && numberOf(entries.get("P")) > 0 && (entries.has("K") || entries.has("Pg"))
  );
}

/** Takes out the accessibility tags (ISO 32000-1, 14.7) of what is no longer in the document. */
export class Tags implements Judge<Context> {
  readonly kidsKey = "K";
  private readonly draft: Draft;
  private readonly live: LivePages;
  private readonly isShown: (number: number) => boolean;
  private pruner: Pruner<Context>;
  /** Of the tree's root; undefined where the document has none. */
  private rootNumber?: number;
  /** Whether any tag has been tied to a live page. A tag that names no page is then one that has lost it. */
  private tiesToPages = false;
  private hasSparedPiece = false;
  /** In a large tree with no sign that anything was deleted, the tags of live content are not read. */
  private trustsParentTree = false;
  /** By element: the first and last piece of marked content that the parent tree gives it on a live page. */
  private readonly firstPieces: (number | undefined)[] = [];
  private readonly lastPieces: number[] = [];
  /** By element: the parent tree lists it for content that is gone. */
  private readonly isListedForLost: (boolean | undefined)[] = [];
  /** Each element that the parent tree lists, once. */
  private readonly listed: number[] = [];
  private readonly crossReferring: number[] = [];

  /** `isShown` is asked about annotations and streams. */
  constructor(draft: Draft, live: LivePages, isShown: (number: number) => boolean) {
    this.draft = draft;
    this.live = live;
    this.isShown = isShown;
    this.pruner = new Pruner(draft, this);
  }

  async prune(): Promise<void> {
    const { draft } = this;
    const root = async (): Promise<FoundDict> => draft.dictAt(await draft.catalog(), "StructTreeRoot");
    const tree = await root();
    if (tree.entries.size === 0) return;
    this.rootNumber = tree.number;
    const parents = await entriesOfTree(draft, await draft.dictAt(tree, "ParentTree"), "Nums");
    const names = await entriesOfTree(draft, await draft.dictAt(tree, "IDTree"), "Names");
    for (const entry of parents) await this.addParents(entry);
    const changeCount = draft.changes.size;
    this.trustsParentTree = this.isListedForLost.length === 0 && this.listed.length > MAX_ALWAYS_READ;
    await this.pruner.pruneBelow(tree, "K", TOP);
    const wasHasty = this.trustsParentTree && draft.changes.size > changeCount;
    if (wasHasty || (this.hasSparedPiece && this.tiesToPages)) {
      this.trustsParentTree = false;
      await (this.pruner = new Pruner(draft, this)).pruneBelow(await root(), "K", TOP);
    }
    // Some programs take a page's tags out of the tree, and leave them in its two indexes.
    const indexed = this.listed.concat(names.map(({ value }) => numberOf(value)));
    await forEachInTurn(draft.doc.job, indexed.length, (at) =>
      indexed[at] === 0 || this.hasMet(indexed[at]) ? undefined : this.pruneStray(indexed[at]),
    );
    if (draft.changes.size === changeCount) return;
    await this.pruneIndex(await draft.dictAt(await root(), "ParentTree"), "Nums", parents);
    await this.pruneIndex(await draft.dictAt(await root(), "IDTree"), "Names", names);
    for (const number of this.crossReferring)
      await pruneList(draft, await draft.dict(`${number} 0 R`), "Ref");
  }

  hasMet(number: number): boolean {
    return this.pruner.hasMet(number);
  }

  /** For a tag that the tree does not list, but a bookmark or link leads to. With no tree, no viewer can use it. */
  async pruneStray(number: number): Promise<void> {
    if (this.rootNumber === undefined) return this.draft.drop(number);
    // It may lie below one that was not read.
    const context = this.trustsParentTree ? { ...TOP, isOnLivePage: true } : TOP;
    await this.pruner.pruneStray(`${number} 0 R`, "P", context, this.rootNumber);
  }

  isKnownToStay(number: number): boolean {
    return this.trustsParentTree && this.firstPieces[number] !== undefined;
  }

  contextOf({ number, entries }: FoundDict, outer: Context): Context {
    const page = entries.get("Pg");
    const element = entries.has("S") ? number : outer.element;
    if (page) return { element, isOnLivePage: this.live.pages.has(numberOf(page)), isOwnPage: true };
    return entries.has("S") ? { element, isOnLivePage: outer.isOnLivePage, isOwnPage: false } : outer;
  }

  fateOf({ text, entries }: FoundDict, context: Context, kids: Fate): Fate {
    if (!isDictText(text))
      return text[0] >= "0" && text[0] <= "9" ? this.fateOfPiece(text, context) : "either";
    const object = entries.get("Obj") ?? entries.get("Stm");
    if (object) return isDictText(object) || this.isShown(numberOf(object)) ? "stays" : "goes";
    const piece = entries.get("MCID");
    if (piece && !entries.has("K")) return this.fateOfPiece(piece, context);
    if (kids !== "either" || !context.isOwnPage) return kids;
    return context.isOnLivePage ? "stays" : "goes";
  }

  staleKeyOf({ number, entries }: FoundDict): string | undefined {
    if (entries.has("Ref")) this.crossReferring.push(number);
    return entries.has("Pg") && !this.live.pages.has(numberOf(entries.get("Pg"))) ? "Pg" : undefined;
  }

  /** A tag may name an old copy of its page, or none, so the parent tree is asked too. */
  private fateOfPiece(written: string, { element, isOnLivePage, isOwnPage }: Context): Fate {
    const piece = Number(written);
    if (piece >= (this.firstPieces[element] ?? Infinity) && piece <= this.lastPieces[element]) return "stays";
    if (isOwnPage || isOnLivePage === false) {
      this.tiesToPages ||= isOnLivePage === true;
      return isOnLivePage ? "stays" : "goes";
    }
    const isLost = this.isListedForLost[element] === true;
    if (isOnLivePage) return isLost && this.firstPieces.length > 0 ? "goes" : "stays";
    if (isLost || this.tiesToPages) return "goes";
    this.hasSparedPiece = true;
    return "stays";
  }

  private async addParents({ key, value }: TreeEntry): Promise<void> {
    const { firstPieces, lastPieces, isListedForLost, listed } = this;
    const { job } = this.draft.doc;
    const { text } = await this.draft.find(value);
    if (text[0] !== "[") return void listed.push(numberOf(value));
    const isLive = this.live.tagKeys.has(Number(key));
    const items = await valuesIn(text, job);
    await forEachInTurn(job, items.length, (piece) => {
      const element = numberOf(items[piece]);
      if (element === 0 || this.draft.doc.generationOf(element) === undefined) return;
      const first = firstPieces[element];
      if (first === undefined && !isListedForLost[element]) listed.push(element);
      if (!isLive) return void (isListedForLost[element] = true);
      firstPieces[element] = Math.min(first ?? piece, piece);
      this.tiesToPages = true;
      lastPieces[element] = first === undefined ? piece : Math.max(lastPieces[element], piece);
    });
  }

  /** The index is written anew as one node, so that no node's limits are wrong. */
  private async pruneIndex(root: FoundDict, listKey: string, entries: readonly TreeEntry[]): Promise<void> {
    const { draft } = this;
    const isDropped = (item: string): boolean => draft.isDropped(numberOf(item));
    const kept: TreeEntry[] = [];
    for (const entry of entries) {
      if (draft.doc.job.isDue()) await draft.doc.job.checkpoint();
      const { text } = await draft.find(entry.value);
      const items = text[0] === "[" ? await valuesIn(text, draft.doc.job) : [entry.value];
      const isGone = items.some(isDropped) && items.every((item) => item === "null" || isDropped(item));
      if (!isGone) kept.push(entry);
    }
    if (kept.length < entries.length) await draft.change(root, new Map([[listKey, treeListText(kept)]]));
  }
}
