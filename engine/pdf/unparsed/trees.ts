import type { Draft, FoundDict } from "./draft";
import { numberOf } from "./entries";

/** A key and its value as they are written, and the object that they stand in. */
export interface TreeEntry {
  readonly key: string;
  readonly value: string;
  readonly holder: number;
}

/** All of a name tree or number tree (ISO 32000-1, 7.9.6 and 7.9.7). Nodes in `seen` are passed over. */
export async function entriesOfTree(
  draft: Draft,
  root: FoundDict,
  listKey: "Names" | "Nums",
  seen = new Set<number>(),
): Promise<TreeEntry[]> {
  const entries: TreeEntry[] = [];
  // A stack, last kid first, keeps the entries in the tree's order.
  const waiting: string[] = [];
  for (let node = root; ; node = await draft.dict(waiting.pop())) {
    const { number: holder, items } = await draft.listAt(node, listKey);
    for (let at = 1; at < items.length; at += 2)
      entries.push({ key: items[at - 1], value: items[at], holder });
    for (const kid of [...(await draft.listAt(node, "Kids")).items].reverse()) {
      const number = numberOf(kid);
      if (number === 0 || !seen.has(number)) waiting.push(kid);
      seen.add(number);
    }
    if (waiting.length === 0) return entries;
  }
}

/** The entries of one of the catalog's name trees. */
export async function namedIn(draft: Draft, catalog: FoundDict, tree: string): Promise<TreeEntry[]> {
  return entriesOfTree(draft, await draft.dictAt(await draft.dictAt(catalog, "Names"), tree), "Names");
}

/** The list of a tree that is a single node. */
export function treeListText(entries: readonly Pick<TreeEntry, "key" | "value">[]): string {
  return `[${entries.map(({ key, value }) => `${key} ${value}`).join(" ")}]`;
}
