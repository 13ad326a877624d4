import type { PDFDict } from "pdf-lib";

import { memorySource } from "../../bytes/sources";
import { emptyReport } from "../../format";
import { withoutLocation } from "../../metadata/xmpLocation";
import { unlessRefused } from "../../outcomes";
import { perDocument } from "../content/perDocument";
import { nameOf, type PdfStream } from "../objects";
import type { PdfDocument } from "../read/document";
import { unpack } from "../read/filters";
import { formatStreamDict } from "../read/syntax/format";
import { after, type Later } from "../unparsed/later";
import type { Replacement } from "../write/walk";
import { Attachments, outermost } from "./attachments";
import { CompressRules } from "./compressRules";
import { Editor } from "./editor";
import { clean, findMetadata } from "./index";
import { type Leftovers, leftoversOf } from "./leftovers";
import { Places } from "./places";
import { isUntypedPacket, isXmp } from "./recognise";
import { Remarks } from "./remarks";
import { stripStream, withData } from "./streams";

/** What pages, fonts, images, forms and profiles are known by. Looking into each of those would be slow. */
const PART_KEY = /^(?:Contents|FontFile|ToUnicode)/;
const PART_ENTRIES = ["Width", "Height", "BBox", "N"];
/** No file that holds a location is smaller, and most glyphs are. */
const MIN_FILE_BYTES = 128;

const reportOn = perDocument(() => emptyReport());

export interface CleaningOutcome {
  /** The names of attachments that could not be read whole, and may still hold a location. Null where there is none. */
  readonly keptAttachments: readonly string[] | null;
  /** The original holds something that the person took out, so it will not do as the result. */
  readonly hadLeftovers: boolean;
}

/** For a document that has been written. */
export async function cleaningOutcomeOf(doc: PdfDocument): Promise<CleaningOutcome> {
  const { notes, keptAttachments } = reportOn(doc);
  return {
    keptAttachments: notes.has("attachmentsStay") ? [...keptAttachments] : null,
    hadLeftovers: (await leftoversOf(doc)).wereMet,
  };
}

/**
 * The part of cleaning that Compress does too: what the person took out, what is bulky, every location, and what
 * profiles tell of a device.
 */
export class CompressCleaner {
  private readonly doc: PdfDocument;
  private readonly leftovers: Leftovers;
  private readonly remarks: Remarks;
  private readonly rules: CompressRules;
  private readonly editor: Editor;
  private readonly attachments: Attachments;

  constructor(doc: PdfDocument, leftovers: Leftovers) {
    this.doc = doc;
    this.leftovers = leftovers;
    this.remarks = new Remarks(doc, reportOn(doc));
    this.rules = new CompressRules(doc, this.remarks);
    this.editor = new Editor(doc, this.rules, new Places());
    this.attachments = new Attachments(doc, outermost(doc.fileBytes), { clean, findMetadata });
  }

  /** The info dictionary and the file identifier stay. */
  trailer(): PDFDict {
    return this.editor.trailerWith(["Info", "ID"]);
  }

  /** Ahead of any other edit, since it may give a text of its own. */
  withoutLeftovers(text: string, number: number): Later<string> {
    return this.leftovers.takeFrom(text, number);
  }

  editText(text: string, number: number): Later<string> {
    return this.rules.mayConcern(text) ? this.editor.editObject(text, number) : text;
  }

  /** `dict` is that of the stream's replacement, if it has one. */
  editStreamDict(stream: PdfStream, dict = stream.dict): Later<void> {
    return after(this.leftovers.takeFromStream(stream), () => {
      const text = formatStreamDict(dict);
      if (this.rules.mayConcern(text)) return this.editor.editStreamDict(dict, stream.ref.objectNumber, text);
    });
  }

  /** Null where the stream's data holds nothing that is to go. */
  async strip(stream: PdfStream, firstKey: string): Promise<Replacement | "omit" | null> {
    const { doc } = this;
    const key = this.leftovers.keyOf(stream, firstKey);
    const number = stream.ref.objectNumber;
    const isNamed =
      stream.dict.get(nameOf("Type")) === nameOf("EmbeddedFile") || this.remarks.isAttached(number);
    const isAttached = isNamed || key === "F" || key === "UF";
    const isPacket =
      isXmp(stream) ||
      stream.ref === doc.catalog.get(nameOf("Metadata")) ||
      (!isAttached && mayBeFile(stream, key) && (await isUntypedPacket(stream, doc)));
    const packet = isPacket ? await this.stripPacket(stream) : null;
    if (packet) return packet;
    if (!isNamed && !mayBeFile(stream, key)) {
      const stripping = stripStream(doc, stream, key, { keepsProfile: false });
      return stripping instanceof Promise ? unlessRefused(stripping) : stripping;
    }
    const cleaned = await this.attachments.clean(stream, (found) => found.categories.has("location"));
    if (isNamed) this.remarks.noteAttachment(number, cleaned);
    return cleaned.replacement;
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
  return (
    data.size >= MIN_FILE_BYTES &&
    !PART_KEY.test(key) &&
    !PART_ENTRIES.some((entry) => dict.has(nameOf(entry)))
  );
}
