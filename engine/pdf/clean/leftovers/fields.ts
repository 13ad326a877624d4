import type { Draft, FoundDict } from "../../unparsed/draft";
import { numberOf } from "../../unparsed/entries";
import type { LivePages } from "./pages";
import { type Fate, type Judge, pruneList, Pruner } from "./prune";

const MAX_LEVELS = 32;

interface Context {
  /** The field's full name, as written. */
  readonly name: string;
  /** Its buttons are told apart by their places in a list, so none may be taken out. */
  readonly countsKids: boolean;
}

const TOP: Context = { name: "", countsKids: false };

/** Takes out the widgets that are on no page, and the fields that have no other, with their values. */
export class Fields implements Judge<Context> {
  readonly kidsKey = "Kids";
  private readonly draft: Draft;
  private readonly live: LivePages;
  private readonly pruner: Pruner<Context>;
  /**
   * The fields above the pages' widgets, by number and by full name. Merging programs copy a widget and leave its field
   * listing the old one, and viewers then join the two by name.
   */
  private readonly needed = new Set<number | string>();
  private readonly parents = new Set<string>();

  constructor(draft: Draft, live: LivePages) {
    this.draft = draft;
    this.live = live;
    this.pruner = new Pruner(draft, this);
  }

  /** For each annotation on a page, before `prune`. */
  async addWidget(widget: FoundDict): Promise<void> {
    if (!widget.entries.has("FT") && !widget.entries.has("Parent")) return;
    const line = [widget];
    for (let parent; (parent = line[0].entries.get("Parent")) && line.length < MAX_LEVELS;)
      line.unshift(await this.draft.dict(parent));
    if (!line.some(({ entries }) => entries.has("FT"))) return;
    const parent = widget.entries.get("Parent");
    if (parent && numberOf(parent)) this.parents.add(parent);
    let name = "";
    for (const { number, entries } of line) this.needed.add(number).add((name += entries.get("T") ?? ""));
  }

  async prune(): Promise<void> {
    const { draft, pruner } = this;
    const form = async (): Promise<FoundDict> => draft.dictAt(await draft.catalog(), "AcroForm");
    await pruner.pruneBelow(await form(), "Fields", TOP);
    // An extract often has no list of fields, but its widgets still lead to those of the other pages.
    for (const parent of this.parents) await pruner.pruneStray(parent, "Parent", TOP);
    await pruneList(draft, await form(), "CO");
  }

  /** Whether this widget was judged to stay, though it may be on no page. */
  keeps(number: number): boolean {
    return this.pruner.hasMet(number) && !this.draft.isDropped(number);
  }

  contextOf({ entries }: FoundDict, outer: Context): Context {
    if (!entries.has("T")) return outer;
    const name = outer.name + entries.get("T");
    return { name, countsKids: entries.has("Opt") && this.needed.has(name) };
  }

  fateOf(node: FoundDict, { name, countsKids }: Context, kids: Fate): Fate {
    const { entries } = node;
    if (entries.size === 0) return "either";
    if (countsKids || this.needed.has(node.number) || (entries.has("T") && this.needed.has(name)))
      return "stays";
    if (!entries.has("Kids")) return this.live.isOffEveryPage(node) ? "goes" : "stays";
    // Some programs delete a page's widgets and leave the value.
    return kids === "either" && entries.has("V") && !this.live.annotations.has(node.number) ? "goes" : kids;
  }
}
