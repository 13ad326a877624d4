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
import { isUntypedPacket, isXmp } from "./recognise";
import { stripStream, withData } from "./streams";

/** What pages, fonts, images, forms and profiles are known by. Looking into each of those would be slow. */
const PART_KEY = /^(?:Contents|FontFile|ToUnicode)/;
const PART_ENTRIES = ["Width", "Height", "BBox", "N"];
/** No file that holds a location is smaller, and most glyphs are. */
const MIN_FILE_BYTES = 128;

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
    const isAttached =
      stream.dict.get(nameOf("Type")) === nameOf("EmbeddedFile") || key === "F" || key === "UF";
    const isPacket =
      isXmp(stream) ||
      stream.ref === doc.catalog.get(nameOf("Metadata")) ||
      (!isAttached && mayBeFile(stream, key) && (await isUntypedPacket(stream, doc)));
    const packet = isPacket ? await this.stripPacket(stream) : null;
    if (packet) return packet;
    return mayBeFile(stream, key)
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

/** An attachment need not say that it is one. */
function mayBeFile({ dict, data }: PdfStream, key: string): boolean {
  if (dict.get(nameOf("Type")) === nameOf("EmbeddedFile")) return true;
  return (
    data.size >= MIN_FILE_BYTES &&
    !PART_KEY.test(key) &&
    !PART_ENTRIES.some((entry) => dict.has(nameOf(entry)))
  );
}
