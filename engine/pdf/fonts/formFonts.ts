import { PDFDict, PDFHexString, PDFRef, PDFString } from "pdf-lib";

import { appearancesOf } from "../content/appearances";
import { perDocument } from "../content/perDocument";
import { Reach } from "../content/reach";
import { resourcesOf } from "../content/resources";
import { nameOf } from "../objects";
import type { PdfDocument } from "../read/document";
import { REGULAR } from "../read/syntax/scan";
import { embeddedFont } from "./embedded";

const NAME = new RegExp(`/${REGULAR}*`, "g");
const MAX_STYLE_BYTES = 4096;

/** With the fields of the document's form added. */
export const formFontsOf = perDocument(async (doc) => {
  const fonts = new FormFonts(doc);
  await fonts.addFields();
  return fonts;
});

/** The font programs that a form field or a text comment can type with. They must keep every glyph and rule. */
export class FormFonts {
  readonly programs = new Set<PDFRef>();
  private readonly doc: PdfDocument;
  private readonly reach: Reach;
  /** Of fonts that the default styles name. */
  private readonly names = new Set<string>();
  private hasFormsOwn = false;

  constructor(doc: PdfDocument) {
    this.doc = doc;
    this.reach = new Reach(doc, async ({ font }) => {
      await this.addFont(font);
      return false;
    });
  }

  async addFields(): Promise<void> {
    const { doc } = this;
    const fields = new Set(await doc.list(await doc.dict(doc.catalog, "AcroForm"), "Fields"));
    for (const object of fields) {
      const field = await doc.resolve(object);
      if (!(field instanceof PDFDict)) continue;
      await this.addField(field);
      for (const kid of await doc.list(field, "Kids")) if (kid instanceof PDFRef) fields.add(kid);
    }
  }

  /** A viewer may look among the page's fonts for one that a style names. */
  async addAnnotation(annotation: PDFDict, page: PDFDict): Promise<void> {
    const { doc } = this;
    const kind = await doc.name(annotation, "Subtype");
    if (kind !== "Widget" && kind !== "FreeText" && !annotation.has(nameOf("DA"))) return;
    await this.addField(annotation);
    const listed = (await resourcesOf(doc).scopeOf(page))?.Font;
    for (const name of this.names) {
      const object = listed?.get(nameOf(name));
      if (object) await this.addFont((await resourcesOf(doc).at("Font", object)).font);
    }
  }

  private async addFont(font: PDFDict | undefined): Promise<void> {
    for (const program of font ? (await embeddedFont(this.doc, font)).programs : [])
      this.programs.add(program);
  }

  private async addField(field: PDFDict): Promise<void> {
    const { doc } = this;
    await doc.job.checkpoint();
    if (!this.hasFormsOwn) await this.addDefaults(await doc.dict(doc.catalog, "AcroForm"));
    this.hasFormsOwn = true;
    await this.addDefaults(field);
    // Nothing is typed into a signature's stamp.
    if ((await doc.name(field, "FT")) === "Sig") return;
    for (const { form } of await appearancesOf(doc, field)) {
      await this.reach.mayPass((await resourcesOf(doc).scopeOf(form.dict)) ?? {});
    }
  }

  private async addDefaults(owner: PDFDict | undefined): Promise<void> {
    const { doc } = this;
    await this.reach.mayPass((await resourcesOf(doc).scopeOf(owner, "DR")) ?? {});
    const style = await doc.get(owner, "DA");
    if (!(style instanceof PDFString || style instanceof PDFHexString)) return;
    if (style.sizeInBytes() > MAX_STYLE_BYTES) return;
    for (const name of style.decodeText().match(NAME) ?? []) this.names.add(name.slice(1));
  }
}
