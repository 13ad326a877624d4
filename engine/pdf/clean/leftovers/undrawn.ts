import { unlessRefused } from "../../../outcomes";
import { maxLookUps } from "../../content/limits";
import { mentionsIn } from "../../content/mentions";
import { readersOf } from "../../content/reader";
import { doubt } from "../../doubt";
import type { Draft, Found, FoundDict } from "../../unparsed/draft";
import { isDictText, numberOf, plainName, withoutEscapes } from "../../unparsed/entries";
import { namedIn } from "../../unparsed/trees";
import { holdsContent } from "./holdsContent";
import type { LivePage, LivePages } from "./pages";
import { CATEGORIES, type Listed, ResourceLists, type Scope } from "./resourceLists";
import { standInFor } from "./standIn";

/**
 * Takes out of the lists of resources what no content names. A name counts wherever it stands, so in doubt a resource
 * stays. Only entries go: an object that something else refers to is still written.
 */
export class Undrawn {
  /** The streams that are drawn, by number. */
  readonly drawn = new Set<number>();
  /** The streams whose entries have gone. */
  readonly unlisted = new Set<number>();
  private readonly draft: Draft;
  private readonly live: LivePages;
  private readonly lists: ResourceLists;
  private readonly ancestors = new Set<number>();
  private readonly usedFonts: string[] = [];
  private nameCount = 0;

  constructor(draft: Draft, live: LivePages) {
    this.draft = draft;
    this.live = live;
    this.lists = new ResourceLists(draft);
  }

  async addPage({ page, streams, annotations }: LivePage): Promise<void> {
    const { draft, lists } = this;
    const scope = await lists.scopeOf(page);
    await this.read(streams, scope);
    for (
      let node = page, parent;
      (parent = numberOf(node.entries.get("Parent"))) && !this.ancestors.has(parent);
    ) {
      this.ancestors.add(parent);
      await lists.scopeOf((node = await draft.dictAt(node, "Parent")));
    }
    // A viewer that draws a field or a comment anew may take the font from the page.
    if (annotations.length > 0) this.keepFonts(scope);
    for (const annotation of annotations) await this.addAnnotation(annotation);
    await this.followUses();
  }

  /** After every page. Refuses where what is drawn cannot be told. */
  async prune(catalog: FoundDict): Promise<void> {
    const { draft, lists } = this;
    this.keepFonts(await lists.scopeOf(await draft.dictAt(catalog, "AcroForm"), "DR"));
    for (const { value } of await namedIn(draft, catalog, "AP")) await this.addAppearance(value);
    await this.followUses();
    // Glyphs are many, and seldom draw a resource, so they are read only if something is about to go.
    for (let changes = await this.findChanges(); changes.length > 0; changes = await this.findChanges()) {
      if (this.usedFonts.length === 0) {
        for (const change of changes) await change();
        return;
      }
      for (let font; (font = this.usedFonts.pop());) await this.addGlyphs(await draft.dict(font));
    }
  }

  private async findChanges(): Promise<(() => Promise<void>)[]> {
    const { draft, lists } = this;
    const changes: (() => Promise<void>)[] = [];
    for (const list of lists.all()) {
      if (draft.doc.job.isDue()) await draft.doc.job.checkpoint();
      const gone: Listed[] = [];
      for (const entry of lists.unusedIn(list)) if (await holdsContent(draft, entry)) gone.push(entry);
      if (gone.length === 0) continue;
      changes.push(async () => {
        const entries = new Map(list.dict.entries);
        let standIn: string | undefined;
        for (const entry of gone) {
          this.unlisted.add(numberOf(entry.value));
          if (!standIn && (standIn = await standInFor(draft, entry))) entries.set(entry.key, standIn);
          else entries.delete(entry.key);
        }
        for (const number of list.holders) await draft.change({ number, text: list.dict.text }, entries);
      });
    }
    return changes;
  }

  private keepFonts(scope: Scope): void {
    this.lists.useAll(scope.Font);
  }

  /** Every look: normal, hovered and pressed, in each of its states; a button's icons; a redaction's overlay. */
  private async addAnnotation(annotation: FoundDict): Promise<void> {
    const { draft } = this;
    const { entries } = annotation;
    if (entries.has("DR")) this.keepFonts(await this.lists.scopeOf(annotation, "DR"));
    const icons = (await draft.dictAt(annotation, "MK")).entries;
    const looks = [...(await draft.dictAt(annotation, "AP")).entries.values()];
    for (const written of [...looks, icons.get("I"), icons.get("RI"), icons.get("IX"), entries.get("RO")]) {
      if (!written) continue;
      const look = await draft.dict(written);
      for (const state of look.stream ? [written] : look.entries.values()) await this.addAppearance(state);
    }
  }

  private async addAppearance(written: string): Promise<void> {
    const form = await this.draft.dict(written);
    this.keepFonts(await this.lists.scopeOf(form));
    await this.addDrawing(form);
  }

  private async followUses(): Promise<void> {
    const { draft } = this;
    for (let entry; (entry = this.lists.toFollow.pop());) {
      const { category, value } = entry;
      if (category === "Font") this.usedFonts.push(value);
      if (category === "Font" || category === "Shading" || category === "Properties") continue;
      const resource = await draft.dict(value);
      if (resource.stream) await this.addDrawing(resource);
      // A shading pattern has a graphics state of its own.
      else await this.addState(category === "Pattern" ? await draft.dictAt(resource, "ExtGState") : resource);
    }
  }

  private async addState(state: FoundDict): Promise<void> {
    const { draft } = this;
    if (state.entries.has("Font"))
      this.usedFonts.push(...(await draft.listAt(state, "Font")).items.slice(0, 1));
    if (state.entries.has("SMask"))
      await this.addDrawing(await draft.dictAt(await draft.dictAt(state, "SMask"), "G"));
  }

  private async addDrawing(drawing: FoundDict): Promise<void> {
    const { draft } = this;
    const { number, stream, entries } = drawing;
    if (!stream || this.drawn.has(number)) return;
    this.drawn.add(number);
    const subtype = entries.get("Subtype");
    if (plainName(numberOf(subtype) ? (await draft.find(subtype)).text : subtype) === "/Image") {
      // Some producers list an image's masks beside it.
      for (const key of ["SMask", "Mask"]) this.drawn.add(numberOf(entries.get(key)));
      return;
    }
    if (entries.has("StructParents")) this.live.tagKeys.add(Number(entries.get("StructParents")));
    await this.read([drawing], await this.lists.scopeOf(drawing));
  }

  private async addGlyphs(font: FoundDict): Promise<void> {
    const { draft } = this;
    if (!font.entries.has("CharProcs")) return;
    const scope = await this.lists.scopeOf(font);
    for (const glyph of (await draft.dictAt(font, "CharProcs")).entries.values())
      await this.read([await draft.find(glyph)], scope);
    await this.followUses();
  }

  private async read(streams: readonly Found[], scope: Scope): Promise<void> {
    const { doc } = this.draft;
    for (const { number, stream } of streams) {
      if (!stream) continue;
      this.drawn.add(number);
      const names = (await unlessRefused(mentionsIn(doc, number, stream)))?.names;
      if (!names && !scope.XObject) throw doubt("content that cannot be read may draw anything");
      if (!names) for (const category of CATEGORIES) this.lists.useAll(scope[category]);
      if ((this.nameCount += names?.size ?? 0) > maxLookUps(doc.fileBytes)) throw doubt("too many names");
      let count = 0;
      for (const [name, isPlainlyDrawn] of names ?? []) {
        const mayBeText = !isPlainlyDrawn && scope.XObject?.entries.get(name)?.[0].isUsed === false;
        this.lists.mention(
          scope,
          name,
          mayBeText && !(await this.draws(streams, name)) ? "XObject" : undefined,
        );
        if (++count % 256 === 0) await doc.job.checkpoint();
      }
    }
  }

  /** Follows the operators, for a name that may stand only in a string or a comment. True in any doubt. */
  private async draws(streams: readonly Found[], name: string): Promise<boolean> {
    const { doc } = this.draft;
    const refs = streams.filter(({ text }) => isDictText(text)).map(({ number }) => doc.refTo(number));
    const content = await unlessRefused(readersOf(doc).pictures.read(refs));
    return (
      content?.uses.some((use) => use.category === "XObject" && withoutEscapes(use.name) === name) ?? true
    );
  }
}
