import type { PDFDict } from "pdf-lib";

import { memorySource } from "../../bytes/sources";
import { withoutLocation } from "../../metadata/xmpLocation";
import { unlessRefused } from "../../outcomes";
import { nameOf, type PdfStream } from "../objects";
import type { PdfDocument } from "../read/document";
import { unpack } from "../read/filters";
import type { Replacement } from "../write/walk";
import { Attachments, outermost } from "./attachments";
import { clean, findMetadata } from "./index";
import { KeyRemover } from "./keyRemover";
import { isUntypedXml, isXmp } from "./recognise";
import { stripStream, withData } from "./streams";

/** The keys under which a file specification holds its data (ISO 32000-1, 7.11.3). */
const FILE_KEY = /^(?:F|UF|DOS|Mac|Unix)$/;

/** The part of cleaning that Compress does too: what is bulky, every location, and what profiles tell of a device. */
export class CompressCleaner {
  private readonly doc: PdfDocument;
  private readonly remover: KeyRemover;
  private readonly attachments: Attachments;

  constructor(doc: PdfDocument) {
    this.doc = doc;
    this.remover = new KeyRemover(doc, "compress");
    this.attachments = new Attachments(doc, outermost(doc.fileBytes), { clean, findMetadata });
  }

  /** The info dictionary and the file identifier stay. */
  trailer(): PDFDict {
    return this.remover.trailerOf(["Root", "Info", "ID"]);
  }

  editText(text: string, number: number): Promise<string> | string {
    return this.remover.editText(text, number);
  }

  editStreamDict(dict: PDFDict): Promise<void> {
    return this.remover.editStreamDict(dict);
  }

  /** Null where the stream's data holds nothing that is to go. */
  async strip(stream: PdfStream, key: string): Promise<Replacement | "omit" | null> {
    const { doc } = this;
    const isOwnMetadata = stream.ref === doc.catalog.get(nameOf("Metadata"));
    if (isXmp(stream) || (isOwnMetadata && (await isUntypedXml(stream, doc))))
      return this.stripPacket(stream);
    return isOwnMetadata || isAttachment(stream, key)
      ? this.attachments.clean(stream, (found) => found.categories.has("location"))
      : unlessRefused(stripStream(doc, stream, key, { keepsProfile: false }));
  }

  private async stripPacket(stream: PdfStream): Promise<Replacement | "omit" | null> {
    const { doc } = this;
    const packet = await unlessRefused(unpack(doc, stream));
    const edited = packet && (await withoutLocation(packet, doc.job));
    if (!edited) return "omit";
    return edited === packet ? null : withData(doc, stream, memorySource(edited));
  }
}

function isAttachment({ dict }: PdfStream, key: string): boolean {
  const isDrawn = dict.has(nameOf("Width")) || dict.has(nameOf("BBox"));
  return dict.get(nameOf("Type")) === nameOf("EmbeddedFile") || (FILE_KEY.test(key) && !isDrawn);
}
