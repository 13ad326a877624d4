import { PDFDict, type PDFRef } from "pdf-lib";

import { memorySource } from "../../bytes/sources";
import type { Category, MetadataReport } from "../../format";
import { classifyXmp } from "../../metadata/xmp";
import { unlessRefused } from "../../outcomes";
import { PdfStream, type PdfValue } from "../objects";
import type { PdfDocument } from "../read/document";
import { unpack } from "../read/filters";
import { firstThatHolds, PRIVATE_KEYS } from "./keys";
import { isBlank, isUntypedXml, isXmp } from "./recognise";

/** Older revisions mostly repeat what the nearest ones say. */
const MAX_EARLIER_REVISIONS = 8;
const INFO_KEYS = /\/(?:Author|Producer|Creator|CreationDate|ModDate)\b/;
const STRUCTURAL_TRAILER_KEYS =
  /^\/(?:Root|Info|Size|Prev|XRefStm|Type|W|Index|Length|Filter|DecodeParms|DL)$/;

/** Sorts the values that Clean removes into categories. */
export class Findings {
  readonly report: MetadataReport;
  private readonly doc: PdfDocument;
  private readonly sortedXmp = new Set<PDFRef>();

  constructor(doc: PdfDocument, report: MetadataReport) {
    this.doc = doc;
    this.report = report;
  }

  async classifyRemoved(value: PdfValue, categories: readonly Category[]): Promise<void> {
    if (isBlank(value)) return;
    for (const category of categories) this.report.categories.add(category);
    if (value instanceof PdfStream && (isXmp(value) || (await isUntypedXml(value, this.doc))))
      await this.classifyPacket(value);
    if (value instanceof PDFDict && value.keys().some((key) => INFO_KEYS.test(key.asString()))) {
      await this.classifyInfo(value);
    }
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
        PRIVATE_KEYS.filter((each) => each.key.test(key)),
        "other",
        value,
        this.doc,
      );
      for (const category of rule?.categories ?? ["xmp" as const]) this.report.categories.add(category);
    }
  }

  private async classifyPacket(stream: PdfStream): Promise<void> {
    if (this.sortedXmp.has(stream.ref)) return;
    this.sortedXmp.add(stream.ref);
    const packet = await unlessRefused(unpack(this.doc, stream));
    if (packet) await classifyXmp(memorySource(packet), this.report, this.doc.job);
  }
}
