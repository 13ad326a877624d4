import { LONGEST_MENTION_CHARS } from "../../content/mentions";
import { dictionariesOf } from "../../unparsed/dictionaries";
import type { Draft, FoundDict } from "../../unparsed/draft";
import { isDictText, numberOf, withoutEscapes } from "../../unparsed/entries";
import { forEachInTurn } from "../../unparsed/later";

/** Colour spaces are left alone: some apply without being named, and none holds content. */
export const CATEGORIES = ["XObject", "Pattern", "Shading", "ExtGState", "Font", "Properties"] as const;
export type Category = (typeof CATEGORIES)[number];

/** An entry in a list of resources. */
export interface Listed {
  readonly category: Category;
  /** Both as they are written. */
  readonly key: string;
  readonly value: string;
  isUsed: boolean;
}

export interface ResourceList {
  readonly dict: FoundDict;
  /** By the bytes of their names. */
  readonly entries: Map<string, Listed[]>;
  /** The objects that it is written in. Equal lists count as one. */
  readonly holders: Set<number>;
}

export type Scope = Partial<Record<Category, ResourceList>>;

const byCategory = <T>(make: () => T): Record<Category, T> =>
  Object.fromEntries(CATEGORIES.map((category) => [category, make()])) as Record<Category, T>;

/** Keeps account of which entries of which lists content names. */
export class ResourceLists {
  /** Entries that have been used, each object once, for the caller to follow. */
  readonly toFollow: Listed[] = [];
  private readonly draft: Draft;
  private readonly lists = byCategory(() => new Map<string, ResourceList>());
  private readonly scopes = new Map<string, Scope>();
  private readonly usedObjects = byCategory(() => new Set<number>());
  /** Names that content uses and its own resources lack. Viewers seek those in other lists, each in its own way. */
  private readonly borrowed = byCategory(() => new Set<string>());
  private readonly byName = byCategory(() => new Map<string, Listed[]>());

  constructor(draft: Draft) {
    this.draft = draft;
  }

  async scopeOf(owner: FoundDict, key = "Resources"): Promise<Scope> {
    const written = owner.entries.get(key);
    const known = written === undefined ? {} : this.scopes.get(written);
    if (known) return known;
    const resources = await this.draft.dictAt(owner, key);
    const scope: Scope = {};
    for (const category of CATEGORIES)
      if (resources.entries.has(category)) scope[category] = await this.listAt(resources, category);
    if (written && numberOf(written)) this.scopes.set(written, scope);
    return scope;
  }

  /** Content with these resources names something, of a category that is not known. */
  mention(scope: Scope, name: string, except?: Category): void {
    for (const category of CATEGORIES) {
      if (category === except) continue;
      const own = scope[category]?.entries.get(name);
      if (!own && this.borrowed[category].has(name)) continue;
      if (!own) this.borrowed[category].add(name);
      for (const entry of own ?? this.byName[category].get(name) ?? []) this.use(entry);
    }
  }

  useAll(list: ResourceList | undefined): void {
    for (const entries of list?.entries.values() ?? []) for (const entry of entries) this.use(entry);
  }

  /** An object that is drawn through any list may stay in all of them. */
  unusedIn({ entries }: ResourceList): Listed[] {
    const isUnused = ({ category, value, isUsed }: Listed): boolean =>
      !isUsed && !this.usedObjects[category].has(numberOf(value));
    return [...entries.values()].flat().filter(isUnused);
  }

  all(): ResourceList[] {
    return CATEGORIES.flatMap((category) => [...this.lists[category].values()]);
  }

  private use(entry: Listed): void {
    if (entry.isUsed) return;
    entry.isUsed = true;
    const number = numberOf(entry.value);
    const used = this.usedObjects[entry.category];
    if (used.has(number)) return;
    if (number > 0) used.add(number);
    this.toFollow.push(entry);
  }

  private async listAt(resources: FoundDict, category: Category): Promise<ResourceList | undefined> {
    const { draft } = this;
    const found = await draft.find(resources.entries.get(category), resources.number);
    if (!isDictText(found.text)) return undefined;
    const list =
      this.lists[category].get(found.text) ?? (await this.addList(await draft.opened(found), category));
    list.holders.add(found.number);
    return list;
  }

  private async addList(dict: FoundDict, category: Category): Promise<ResourceList> {
    const { doc } = this.draft;
    const list: ResourceList = { dict, entries: new Map(), holders: new Set() };
    this.lists[category].set(dict.text, list);
    const isInDoubt = (await dictionariesOf(doc).split(dict.text)).flaw === "strayToken";
    const written = [...dict.entries];
    await forEachInTurn(doc.job, written.length, (at) => {
      const [key, value] = written[at];
      const entry = { category, key, value, isUsed: false };
      const name = withoutEscapes(key);
      for (const index of [list.entries, this.byName[category]])
        if (!index.get(name)?.push(entry)) index.set(name, [entry]);
      if (isInDoubt || name.length > LONGEST_MENTION_CHARS || this.borrowed[category].has(name))
        this.use(entry);
    });
    return list;
  }
}
