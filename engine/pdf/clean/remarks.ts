import { type PDFDict, PDFRef } from "pdf-lib";

import type { MetadataReport } from "../../format";
import { unlessRefused } from "../../outcomes";
import type { PdfDocument } from "../read/document";
import { forEachPage, type Page } from "../read/pages";
import { parseValue } from "../read/syntax/parse";
import { dictText, type EntryTexts, plainName } from "../unparsed/entries";
import type { Examined } from "./attachments";
import type { Kind } from "./kinds";
import { shortFileName } from "./paths";
import { isText } from "./recognise";

const COMMENT_SUBTYPE =
  /^\/(?:Text|FreeText|Line|Square|Circle|Poly\w+|Highlight|Underline|Squiggly|StrikeOut|Stamp|Caret|Ink|Sound|Redact)$/;
/** Programs round the two boxes in different ways. */
const CROP_TOLERANCE_PT = 2;
/** Control characters, and marks that would reorder the text around a name. */
const UNSHOWN = /[\0-\x1f\u202a-\u202e\u2066-\u2069]/g;
const MAX_NAMED = 10;
const LONGEST_NAME_CHARS = 80;
const LONGEST_READ_NAME_CHARS = 8192;

/** Notes what stays on purpose and may still tell something: comments, attached files and what is cropped away. */
export class Remarks {
  private readonly doc: PdfDocument;
  private readonly report: MetadataReport;
  /** By the number of the object that holds the file. */
  private readonly fileNames = new Map<number, string>();
  private mayBeCropped = false;

  constructor(doc: PdfDocument, report: MetadataReport) {
    this.doc = doc;
    this.report = report;
  }

  onKept(kind: Kind, entries: EntryTexts): Promise<void> | void {
    if (entries.has("CropBox")) this.mayBeCropped ||= entries.get("CropBox") !== entries.get("MediaBox");
    else if (entries.has("EF") && kind.has("file")) return this.rememberName(entries);
    else if (entries.has("Rect") && COMMENT_SUBTYPE.test(plainName(entries.get("Subtype"))))
      this.report.notes.add("commentsStay");
  }

  isAttached(number: number): boolean {
    return this.fileNames.has(number);
  }

  /** Names an attachment that could not be read whole, and those that it holds itself. */
  noteAttachment(number: number, { found, isRead }: Examined): void {
    if (!isRead) this.noteNames([this.fileNames.get(number) ?? ""]);
    if (found.notes.has("attachmentsStay")) this.noteNames(found.keptAttachments);
  }

  private noteNames(names: Iterable<string>): void {
    const { notes, keptAttachments } = this.report;
    notes.add("attachmentsStay");
    for (const name of names) if (name && keptAttachments.size < MAX_NAMED) keptAttachments.add(name);
  }

  async noteCroppedPages(): Promise<void> {
    const note = async (page: Page): Promise<void> => {
      if (await this.isCropped(page)) this.report.notes.add("croppedPartsStay");
    };
    if (this.mayBeCropped) await unlessRefused(forEachPage(this.doc, note));
  }

  private async isCropped({ dict }: Page): Promise<boolean> {
    const [crop, media] = [await this.doc.numbers(dict, "CropBox"), await this.doc.numbers(dict, "MediaBox")];
    if (!crop || !media) return false;
    // Any two opposite corners give a box.
    return [0, 1].some((axis) => {
      const [inner, outer] = [crop, media].map((box) => [box[axis], box[axis + 2]]);
      const margins = [Math.min(...inner) - Math.min(...outer), Math.max(...outer) - Math.max(...inner)];
      return Math.max(...margins) > CROP_TOLERANCE_PT;
    });
  }

  private async rememberName(entries: EntryTexts): Promise<void> {
    const { doc } = this;
    const file = (await parseValue(dictText(entries), doc.job)) as PDFDict;
    const written = (await doc.get(file, "UF")) ?? (await doc.get(file, "F"));
    const isNamed = isText(written) && written.asString().length <= LONGEST_READ_NAME_CHARS;
    const name = isNamed ? shortFileName(written.decodeText()).replace(UNSHOWN, " ") : "";
    for (const data of (await doc.dict(file, "EF"))?.values() ?? []) {
      if (data instanceof PDFRef) this.fileNames.set(data.objectNumber, name.slice(-LONGEST_NAME_CHARS));
    }
  }
}
