import { type PDFDict, PDFNull, PDFObject, PDFRef } from "pdf-lib";

import { latin1 } from "../../bytes/fields";
import { subSource } from "../../bytes/sources";
import type { Job } from "../../job";
import { Refusal } from "../../outcomes";
import type { Source } from "../../ports";
import { dictOf, PdfStream, type PdfValue, type StoredObject, type StreamContent } from "../objects";
import { after, type Later } from "../unparsed/later";
import { Copies } from "./copies";
import { DictReader } from "./dictReader";
import { FileReader } from "./fileReader";
import { ObjectStore } from "./objectStore";
import { formatValue } from "./syntax/format";
import { parseValue } from "./syntax/parse";
import { readXref, type Xref } from "./xref";

const HEAD_BYTES = 8192 + 64;
/** The version, and the comment of a few bytes above 127 that marks a file as binary (ISO 32000-1, 7.5.2). */
const HEADER = /%PDF-(\d(?:\.\d)?)\s*(?:%.?[\x80-\xff]{3}.{0,12}[\r\n]\s*)?/;
const MAX_HOPS = 8;
/** No object in use has this generation, so a dangling reference in the file never finds an added object. */
const ADDED_GENERATION = 65535;

/** A PDF that stays in its file. Objects are read and parsed each time that they are asked for. */
export class PdfDocument extends DictReader {
  readonly trailer: PDFDict;
  readonly copies: Copies = new Copies(this);
  readonly store: ObjectStore;
  readonly version: string;
  readonly usesObjectStreams: boolean;
  readonly fileBytes: number;
  catalog = dictOf({});
  private readonly xref: Xref;
  private readonly reader: FileReader;
  private readonly header: RegExpExecArray;
  private readonly added: (PDFObject | StreamContent)[] = [];

  private constructor(reader: FileReader, xref: Xref, header: RegExpExecArray, fileBytes: number) {
    super(reader.job);
    this.xref = xref;
    this.trailer = xref.trailer;
    this.store = new ObjectStore(reader, xref.entries, this);
    this.version = header[1];
    this.usesObjectStreams = xref.usesStreams;
    this.fileBytes = fileBytes;
    this.reader = reader;
    this.header = header;
  }

  /** Refuses an encrypted or cut-off file, and one whose cross-reference sections cannot be read. */
  static async open(file: Source, job: Job): Promise<PdfDocument> {
    const header = HEADER.exec(latin1(await file.read(0, HEAD_BYTES)));
    if (!header) throw new Refusal("unknownType");
    // Offsets count from the header, whatever was put before it.
    const reader = new FileReader(subSource(file, header.index, file.size), job);
    return new PdfDocument(reader, await readXref(reader), header, file.size).withCatalog();
  }

  /** The document as it was before its last appended revision, if it has one. */
  async openEarlierRevision(): Promise<PdfDocument | null> {
    const { reader, header, fileBytes } = this;
    const offset = await this.number(this.trailer, "Prev");
    return offset
      ? new PdfDocument(reader, await readXref(reader, offset), header, fileBytes).withCatalog()
      : null;
  }

  /** Whether the file holds anything beyond the objects read so far: old revisions, unused objects, comments. */
  get hasUnreadData(): boolean {
    return (
      this.store.hasPassedOverData ||
      this.header[0].length + this.store.bytesRead + this.xref.span < this.fileBytes
    );
  }

  /** Undefined for a free object. A reference with any other generation means null (ISO 32000-1, 7.3.10). */
  generationOf(number: number): number | undefined {
    if (!this.isAdded(number)) return this.xref.entries.generationOf(number);
    return this.added[number - this.xref.entries.size] && ADDED_GENERATION;
  }

  refTo(number: number): PDFRef {
    return PDFRef.of(number, this.generationOf(number));
  }

  /** A checkpoint too. Most objects are already in memory, and come without a promise. */
  read(number: number): Later<StoredObject | undefined> {
    return this.job.isDue() ? this.job.checkpoint().then(() => this.fetch(number)) : this.fetch(number);
  }

  override resolve(object: PDFObject | undefined, hops = 0): Later<PdfValue | undefined> {
    if (!(object instanceof PDFRef)) return object === PDFNull ? undefined : object;
    if (hops === MAX_HOPS || this.generationOf(object.objectNumber) !== object.generationNumber)
      return undefined;
    return after(this.read(object.objectNumber), (stored) => {
      if (stored?.stream) return new PdfStream(object, stored.stream);
      return stored && after(parseValue(stored.text, this.job), (value) => this.resolve(value, hops + 1));
    });
  }

  /** A new indirect object, which is written only if something refers to it. */
  add(value: PDFObject | StreamContent): PDFRef {
    return PDFRef.of(this.xref.entries.size + this.added.push(value) - 1, ADDED_GENERATION);
  }

  isAdded(number: number): boolean {
    return number >= this.xref.entries.size;
  }

  private fetch(number: number): Later<StoredObject | undefined> {
    const added = this.isAdded(number) && this.added[number - this.xref.entries.size];
    if (!added) return this.store.read(number);
    return added instanceof PDFObject
      ? { text: formatValue(added) }
      : { text: formatValue(added.dict), stream: added };
  }

  private async withCatalog(): Promise<PdfDocument> {
    const catalog = await this.dict(this.trailer, "Root");
    if (!catalog) throw new Refusal("brokenXref", "no catalog");
    this.catalog = catalog;
    return this;
  }
}
