import { PDFDict, type PDFRef } from "pdf-lib";

import { memorySource } from "../../bytes/sources";
import type { Category, MetadataReport } from "../../format";
import { classifyXmp } from "../../metadata/xmp";
import { unlessRefused } from "../../outcomes";
import { nameOf, PdfStream, type PdfValue } from "../objects";
import type { PdfDocument } from "../read/document";
import { unpack } from "../read/filters";
import { formatValue } from "../read/syntax/format";
import type { Examined } from "./attachments";
import { firstThatHolds, privateKeysLike } from "./keys";
import { isStandardKey } from "./kinds";
import type { Leftovers } from "./leftovers";
import { stripPictures } from "./pictures";
import { isBlank, isUntypedXml, isXmp } from "./recognise";
import { Remarks } from "./remarks";

/** Older revisions mostly repeat what the nearest ones say. */
const MAX_EARLIER_REVISIONS = 8;
const INFO_KEYS = ["Author", "Producer", "Creator", "CreationDate", "ModDate"];
const STRUCTURAL_TRAILER_KEYS =
  /^\/(?:Root|Info|Size|Prev|XRefStm|Type|W|Index|Length|Filter|DecodeParms|DL)$/;

/** Sorts the values that Clean removes into categories. */
export class Findings {
  readonly report: MetadataReport;
  readonly remarks: Remarks;
  private readonly doc: PdfDocument;
  private readonly sortedXmp = new Set<PDFRef>();

  constructor(doc: PdfDocument, report: MetadataReport) {
    this.doc = doc;
    this.report = report;
    this.remarks = new Remarks(doc, report);
  }

  /** `categories` is undefined for a key of no known meaning. */
  async onRemoved(key: string, value: PdfValue, categories?: readonly Category[]): Promise<void> {
    if (isBlank(value) || (!categories && saysNothing(key, value))) return;
    this.add(categories ?? ["xmp"]);
    if (value instanceof PdfStream && (isXmp(value) || (await isUntypedXml(value, this.doc))))
      await this.classifyPacket(value);
    if (value instanceof PDFDict && INFO_KEYS.some((name) => value.has(nameOf(name)))) {
      await this.classifyInfo(value);
    }
  }

  add(categories: Iterable<Category>): void {
    for (const category of categories) this.report.categories.add(category);
  }

  /** After a walk. A picture that nothing draws may have metadata of its own. */
  async classifyLeftovers({ wereMet, unlisted }: Leftovers): Promise<void> {
    const { doc, report } = this;
    if (!wereMet) return;
    this.add(["xmp"]);
    const classify = async (number: number): Promise<void> => {
      const stream = await doc.resolve(doc.refTo(number));
      if (stream instanceof PdfStream) await stripPictures(doc, stream, "", { keepsProfile: false, report });
    };
    for (const number of unlisted) await unlessRefused(classify(number));
  }

  addAttachment(number: number, examined: Examined): void {
    this.add(examined.found.categories);
    this.remarks.noteAttachment(number, examined);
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
      const rule = await firstThatHolds(
        privateKeysLike(key).filter(({ owners }) => !owners),
        value,
        true,
        this.doc,
      );
      this.add(rule?.categories ?? ["xmp"]);
    }
  }

  async classifyPacket(stream: PdfStream): Promise<void> {
    this.add(["xmp"]);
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
