import type { Draft, FoundDict } from "../../unparsed/draft";
import { arrayText, dictText, isDictText, numberOf } from "../../unparsed/entries";
import { after, forEachInTurn, type Later } from "../../unparsed/later";

/** What lies deeper stays. */
const MAX_DEPTH = 200;

/** "either" is for what tells nothing by itself, such as an empty table cell: it follows the node above it. */
export type Fate = "stays" | "goes" | "either";

/** How one kind of tree is judged. `Context` is what a node inherits. */
export interface Judge<Context> {
  readonly kidsKey: string;
  contextOf(node: FoundDict, outer: Context): Context;
  /** Also for an item that is no dictionary. `kids` is "stays" if any kid does, or else "goes" if any does. */
  fateOf(node: FoundDict, context: Context, kids: Fate): Fate;
  /** For a node that need not be read. */
  isKnownToStay?(number: number): boolean;
  /** For a node that is kept: a key that has lost its meaning. */
  staleKeyOf?(node: FoundDict): string | undefined;
}

interface Pruned {
  readonly fate: Fate;
  /** What the node above it is to list. */
  readonly written: string;
}

interface PrunedKids {
  readonly fate: Fate;
  /** The new list; undefined where it has not changed. */
  readonly list?: string;
}

const NO_KIDS: PrunedKids = { fate: "either" };

/** Takes out of a tree the nodes that go, and each node that holds nothing else. */
export class Pruner<Context> {
  /** By object number. A map would take several times the memory. */
  private readonly fates: (Fate | undefined)[] = [];
  /** Objects that go if a node above them does. */
  private readonly followers: number[] = [];
  private readonly draft: Draft;
  private readonly judge: Judge<Context>;

  constructor(draft: Draft, judge: Judge<Context>) {
    this.draft = draft;
    this.judge = judge;
  }

  hasMet(number: number): boolean {
    return this.knownFateOf(number) !== undefined;
  }

  /** The root stays even with nothing in it. */
  async pruneBelow(root: FoundDict, key: string, context: Context): Promise<void> {
    const { list } = await this.pruneKids(root, key, context, 0);
    if (list) await this.draft.change(root, new Map(root.entries).set(key, list));
  }

  /** For a branch that the root does not list, but that one of its nodes leads up to. */
  async pruneStray(written: string, parentKey: string, context: Context, rootNumber = 0): Promise<void> {
    const path = new Set([rootNumber]);
    let top: string | undefined;
    for (let next: string | undefined = written; next && path.size < MAX_DEPTH;) {
      const number = numberOf(next);
      if (number === 0 || path.has(number) || this.hasMet(number)) break;
      path.add(number);
      top = next;
      next = (await this.draft.dict(next)).entries.get(parentKey);
    }
    if (top) await this.prune(top, 0, context, 0);
    // The node above may not list it either.
    if (top !== written) await this.prune(written, 0, context, 0);
  }

  private knownFateOf(number: number): Fate | undefined {
    return this.fates[number] ?? (this.judge.isKnownToStay?.(number) ? "stays" : undefined);
  }

  private prune(written: string, holder: number, outer: Context, depth: number): Later<Pruned> {
    const { judge, fates } = this;
    const known = depth > MAX_DEPTH ? "stays" : this.knownFateOf(numberOf(written));
    if (known) return { fate: known, written };
    return after(this.draft.dict(written, holder), (node) => {
      if (!isDictText(node.text)) return { fate: judge.fateOf(node, outer, "either"), written };
      const number = numberOf(written);
      // Set first, so that a loop ends here.
      if (number > 0) fates[number] = "either";
      const followerCount = this.followers.length;
      const context = judge.contextOf(node, outer);
      return after(this.pruneKids(node, judge.kidsKey, context, depth), (kids) => {
        const fate = judge.fateOf(node, context, kids.fate);
        if (number > 0) this.followers.push(node.number);
        if (number > 0) fates[number] = fate;
        if (fate !== "either") this.settleFollowers(followerCount, fate);
        const mended = fate === "goes" ? undefined : this.mended(node, kids);
        if (mended && number > 0) this.draft.changes.set(node.number, mended);
        return { fate, written: mended && number === 0 ? mended : written };
      });
    });
  }

  /** Undefined where it is as it was. */
  private mended(node: FoundDict, { list }: PrunedKids): string | undefined {
    const staleKey = this.judge.staleKeyOf?.(node);
    if (!list && !staleKey) return undefined;
    const entries = new Map(node.entries);
    if (list) entries.set(this.judge.kidsKey, list);
    if (staleKey) entries.delete(staleKey);
    return dictText(entries);
  }

  private settleFollowers(from: number, fate: Fate): void {
    const settled = this.followers.splice(from);
    if (fate === "goes") for (const number of settled) this.draft.drop(number);
  }

  private pruneKids(node: FoundDict, key: string, context: Context, depth: number): Later<PrunedKids> {
    if (!node.entries.has(key)) return NO_KIDS;
    return after(this.draft.listAt(node, key), ({ number, items }) => {
      const kept: string[] = [];
      let fate: Fate = "either";
      let haveChanged = false;
      const pruneOne = (index: number): Later<void> =>
        after(this.prune(items[index], number, context, depth + 1), (kid) => {
          if (kid.fate !== "goes") kept.push(kid.written);
          if (kid.fate !== "either" && fate !== "stays") fate = kid.fate;
          haveChanged ||= kid.fate === "goes" || kid.written !== items[index];
        });
      const pruning = forEachInTurn(this.draft.doc.job, items.length, pruneOne);
      return after(pruning, () => ({ fate, list: haveChanged ? arrayText(kept) : undefined }));
    });
  }
}

/** Takes the references to what has gone out of a list. */
export async function pruneList(draft: Draft, owner: FoundDict, key: string): Promise<void> {
  const { items } = await draft.listAt(owner, key);
  const kept = items.filter((item) => !draft.isDropped(numberOf(item)));
  if (kept.length < items.length) await draft.change(owner, new Map(owner.entries).set(key, arrayText(kept)));
}
