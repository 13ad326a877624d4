import type { PDFDict, PDFRef } from "pdf-lib";

import { Reach } from "../content/reach";
import { resourcesOf, type Scope } from "../content/resources";
import type { Content } from "../content/scanner";
import { ContentWalk, type LookUp, type Visitor } from "../content/walk";
import { doubt } from "../doubt";
import type { PdfDocument } from "../read/document";
import { Codes } from "./codes";
import { effortOn } from "./effort";
import { type EmbeddedFont, embeddedFont } from "./embedded";
import { type FormFonts, formFontsOf } from "./formFonts";

export interface ShownFont extends EmbeddedFont {
  readonly codes: Codes;
}

/** What the document shows in each of its fonts. Every string in content counts, whatever it is an operand of. */
export class ShownText implements Visitor {
  readonly purpose = "text";
  private readonly doc: PdfDocument;
  private readonly formFonts: FormFonts;
  private readonly reach: Reach;
  private readonly fonts = new WeakMap<PDFDict, ShownFont>();
  private readonly byProgram = new Map<PDFRef, ShownFont[]>();
  /** Shown in a font that was set outside their own stream, or cannot be found. They count for every font. */
  private readonly strays = { simple: new Codes(1), composite: new Codes(2) };

  private constructor(doc: PdfDocument, formFonts: FormFonts) {
    this.doc = doc;
    this.formFonts = formFonts;
    this.reach = new Reach(doc, async ({ font }) => {
      if (font) await this.shownFont(font);
      return false;
    });
  }

  /** Refuses unless all of the content can be read, since any of it could show text in any font. */
  static async read(doc: PdfDocument): Promise<ShownText> {
    const text = new ShownText(doc, await formFontsOf(doc));
    // If the form has no fields, nothing types with its fonts.
    await text.wants((await resourcesOf(doc).scopeOf(await doc.dict(doc.catalog, "AcroForm"), "DR")) ?? {});
    const walk = new ContentWalk(doc, text);
    await walk.addDocument();
    if (walk.hasMissedAName) throw doubt("content draws something that is not listed");
    return text;
  }

  /** None for a program that no content has within its reach. */
  fontsWith(program: PDFRef): readonly ShownFont[] {
    return this.byProgram.get(program) ?? [];
  }

  codesOf({ codes, descendant }: ShownFont): Set<number> {
    return new Set([...codes.values, ...this.strays[descendant ? "composite" : "simple"].values]);
  }

  async wants(scope: Scope): Promise<boolean> {
    await this.reach.mayPass(scope);
    return true;
  }

  onAnnotation(annotation: PDFDict, page: PDFDict): Promise<void> {
    return this.formFonts.addAnnotation(annotation, page);
  }

  async onContent(content: Content | null, lookUp: LookUp): Promise<void> {
    if (!content) throw doubt("content cannot be read");
    if (content.strings.size === 0) return;
    const setByStates = new Set<PDFDict>();
    for (const { category, name } of content.uses) {
      if (category !== "ExtGState") continue;
      for (const { font } of await lookUp(category, name)) if (font) setByStates.add(font);
    }
    for (const [name, strings] of content.strings) {
      await this.doc.job.checkpoint();
      const named = name === null ? [] : await lookUp("Font", name);
      const isFound = named.some(({ font, drawing }) => font ?? drawing);
      const targets = isFound ? [] : Object.values(this.strays);
      for (const font of [...named.map((resource) => resource.font), ...setByStates]) {
        const shown = font && (await this.shownFont(font));
        if (shown?.programs.length) targets.push(shown.codes);
      }
      for (const codes of targets) await codes.add(strings, effortOn(this.doc));
    }
  }

  private async shownFont(font: PDFDict): Promise<ShownFont> {
    const known = this.fonts.get(font);
    if (known) return known;
    const embedded = await embeddedFont(this.doc, font);
    const shown = { ...embedded, codes: new Codes(embedded.descendant ? 2 : 1) };
    this.fonts.set(font, shown);
    for (const program of shown.programs) {
      const sharers = this.byProgram.get(program) ?? [];
      sharers.push(shown);
      this.byProgram.set(program, sharers);
    }
    return shown;
  }
}
