import { PDFDict, type PDFRef } from "pdf-lib";

import { memorySource } from "../../bytes/sources";
import type { Category, MetadataReport } from "../../format";
import { classifyXmp } from "../../metadata/xmp";
import { unlessRefused } from "../../outcomes";
import { PdfStream, type PdfValue } from "../objects";
import type { PdfDocument } from "../read/document";
import { unpack } from "../read/filters";
import { formatValue } from "../read/syntax/format";
import type { EntryTexts } from "./entries";
import type { RemovalListener } from "./keyRemover";
import { firstThatHolds, privateKeysLike } from "./keys";
import { isStandardKey, type Kind } from "./kinds";
import { stripPictures } from "./pictures";
import { isBlank, isUntypedXml, isXmp } from "./recognise";
import { Remarks } from "./remarks";

/** Older revisions mostly repeat what the nearest ones say. */
const MAX_EARLIER_REVISIONS = 8;
const INFO_KEYS = /\/(?:Author|Producer|Creator|CreationDate|ModDate)\b/;
const STRUCTURAL_TRAILER_KEYS =
  /^\/(?:Root|Info|Size|Prev|XRefStm|Type|W|Index|Length|Filter|DecodeParms|DL)$/;

/** Sorts the values that Clean removes into categories. */
export class Findings implements RemovalListener {
  readonly report: MetadataReport;
  readonly remarks: Remarks;
  private readonly doc: PdfDocument;
  private readonly sortedXmp = new Set<PDFRef>();

  constructor(doc: PdfDocument, report: MetadataReport) {
    this.doc = doc;
    this.report = report;
    this.remarks = new Remarks(doc, report);
  }

  async onRemoved(key: string, value: PdfValue, categories?: readonly Category[]): Promise<void> {
    if (isBlank(value) || (!categories && saysNothing(key, value))) return;
    this.add(categories ?? ["xmp"]);
    if (value instanceof PdfStream && (isXmp(value) || (await isUntypedXml(value, this.doc))))
      await this.classifyPacket(value);
    if (value instanceof PDFDict && value.keys().some((key) => INFO_KEYS.test(key.asString()))) {
      await this.classifyInfo(value);
    }
  }

  onChanged(categories: readonly Category[]): void {
    this.add(categories);
  }

  onKept(kind: Kind, entries: EntryTexts): Promise<void> | void {
    return this.remarks.onKept(kind, entries);
  }

  /** A packet, or a picture that nothing draws. */
  async classifyOmitted(stream: PdfStream): Promise<void> {
    this.add(["xmp"]);
    if (isXmp(stream)) await this.classifyPacket(stream);
    else
      await unlessRefused(stripPictures(this.doc, stream, "", { keepsProfile: false, report: this.report }));
  }

  /** `found` is null for one that stays as it is. */
  addAttachment(number: number, found: MetadataReport | null): void {
    if (!found) return this.remarks.noteAttachment(number);
    this.add(found.categories);
    if (found.notes.has("attachmentsStay")) this.remarks.noteNames(found.keptAttachments);
  }

  /** The info dictionary, the file identifier and whatever else a program has put in the trailer. */
  async classifyTrailer(): Promise<void> {
    const { doc } = this;
    await this.classifyInfo(await doc.dict(doc.trailer, "Info"));
    if (doc.trailer.keys().some((key) => !STRUCTURAL_TRAILER_KEYS.test(key.asString()))) {
      this.report.categories.add("xmp");
    }
  }

  /** An editor that "removes" the author by appending a revision leaves it here. */
  async classifyEarlierRevisions(): Promise<void> {
    let revision: PdfDocument | null = this.doc;
    for (let count = 0; count < MAX_EARLIER_REVISIONS; count++) {
      revision = await unlessRefused<PdfDocument | null>(revision.openEarlierRevision());
      if (!revision) return;
      await unlessRefused(new Findings(revision, this.report).classifyDocumentLevel());
    }
  }

  private add(categories: Iterable<Category>): void {
    for (const category of categories) this.report.categories.add(category);
  }

  private async classifyDocumentLevel(): Promise<void> {
    await this.classifyTrailer();
    const xmp = await this.doc.stream(this.doc.catalog, "Metadata");
    if (xmp) await this.classifyPacket(xmp);
  }

  private async classifyInfo(info: PDFDict | undefined): Promise<void> {
    for (const [name, object] of info?.entries() ?? []) {
      const value = await this.doc.resolve(object);
      if (!value || isBlank(value)) continue;
      const key = name.asString().slice(1);
      const rule = await firstThatHolds(privateKeysLike(key), null, value, this.doc);
      this.add(rule?.categories ?? ["xmp"]);
    }
  }

  private async classifyPacket(stream: PdfStream): Promise<void> {
    if (this.sortedXmp.has(stream.ref)) return;
    this.sortedXmp.add(stream.ref);
    const packet = await unlessRefused(unpack(this.doc, stream));
    if (packet) await classifyXmp(memorySource(packet), this.report, this.doc.job);
  }
}

/** A switch, a count, something empty, or a standard key that has strayed into the wrong dictionary with no text in it. */
function saysNothing(key: string, value: PdfValue): boolean {
  if (value instanceof PdfStream) return false;
  const text = formatValue(value);
  return /^(?:true|false|\d{1,4}|\[\]|<<>>)$/.test(text) || (isStandardKey(key) && !/[(<]| R\b/.test(text));
}
