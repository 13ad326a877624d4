import { type PDFObject, PDFRef } from "pdf-lib";

import { Refusal } from "../../outcomes";
import { MAX_HELD_BYTES, maxDecodedBytes } from "../limits";
import { numberIn, type PdfValue, type StoredObject } from "../objects";
import { after, type Later } from "../unparsed/later";
import type { DictReader } from "./dictReader";
import type { FileReader, ObjectInFile } from "./fileReader";
import { ObjectStream } from "./objectStreams";
import { RecentObjects } from "./recentObjects";
import type { XrefEntries } from "./xref/entries";

/** Fetches unparsed objects by number, and keeps account of which parts of the file it has had to read. */
export class ObjectStore {
  /** The bytes of all the objects read so far, each counted once. */
  bytesRead = 0;
  private hadComments = false;
  private packedUnread = 0;
  private readonly wasRead: Uint8Array;
  private readonly reader: FileReader;
  private readonly entries: XrefEntries;
  private readonly dicts: DictReader;
  private readonly recent = new RecentObjects();
  /** Oldest first. */
  private readonly unpacked = new Map<number, ObjectStream>();
  private heldBytes = 0;
  private unpackedBytes = 0;
  /** Objects that wait for their /Length or their object stream. One met again needs itself. */
  private readonly waiting = new Set<number>();

  constructor(reader: FileReader, entries: XrefEntries, dicts: DictReader) {
    this.reader = reader;
    this.entries = entries;
    this.dicts = dicts;
    this.wasRead = new Uint8Array(entries.size);
  }

  /** Whether the objects read so far had comments, or share object streams with objects that were not read. */
  get hasPassedOverData(): boolean {
    return this.hadComments || this.packedUnread > 0;
  }

  read(number: number): Later<StoredObject | undefined> {
    const recent = this.recent.get(number);
    if (recent) return recent;
    const entry = this.entries.find(number);
    if (!entry) return undefined;
    if (entry.container === undefined) {
      const reading = this.reader.objectAt(entry.offset, (length) => this.lengthOf(number, length));
      return after(reading, (object) => this.accept(object, number, entry.generation));
    }
    const container = this.unpacked.get(entry.container) ?? this.unpack(entry.container);
    const reading = after(container, (packed) => packed.read(number, this.reader.job));
    return after(reading, (object) => {
      if (this.markRead(number, object.hadComments)) this.packedUnread--;
      return this.recent.add(number, object);
    });
  }

  /**
   * A stale entry for an object that nothing uses does no harm. One that leads to an object which the table does not
   * list is refused: that one may be in use, and viewers that rebuild the table would find it.
   */
  async checkUnreadEntries(): Promise<void> {
    const { reader, entries, wasRead } = this;
    for (let number = wasRead.indexOf(0); number >= 0; number = wasRead.indexOf(0, number + 1)) {
      if (reader.job.isDue()) await reader.job.checkpoint();
      const entry = entries.find(number);
      const found = entry && entry.container === undefined && (await reader.objectNumberAt(entry.offset));
      if (found && !entries.find(found))
        throw new Refusal("brokenXref", `object ${found} has a wrong number`);
    }
  }

  private accept(object: ObjectInFile, number: number, generation: number): StoredObject {
    if (object.number !== number || object.generation !== generation) {
      throw new Refusal("brokenXref", `object ${number} is not at its offset`);
    }
    if (this.markRead(number, object.hadComments)) this.bytesRead += object.span;
    return this.recent.add(number, object);
  }

  private markRead(number: number, hadComments: boolean): boolean {
    if (this.wasRead[number]) return false;
    this.wasRead[number] = 1;
    if (hadComments) this.hadComments = true;
    return true;
  }

  private lengthOf(number: number, length: PDFObject | undefined): Later<number | undefined> {
    if (!(length instanceof PDFRef)) return numberIn(length);
    // A length that leads to further streams is no length, and the stream is measured instead.
    if (this.waiting.has(number) || this.waiting.size > 4) return undefined;
    const stopWaiting = (): void => void this.waiting.delete(number);
    this.waiting.add(number);
    let value: Later<PdfValue | undefined>;
    try {
      value = this.dicts.resolve(length);
    } finally {
      if (!(value instanceof Promise)) stopWaiting();
    }
    return value instanceof Promise ? value.finally(stopWaiting).then(numberIn) : numberIn(value);
  }

  private async unpack(number: number): Promise<ObjectStream> {
    const isFirstTime = !this.wasRead[number];
    const stream = this.entries.find(number)?.container === undefined && (await this.read(number))?.stream;
    if (!stream || this.waiting.has(-number)) throw new Refusal("brokenXref", "not an object stream");
    this.waiting.add(-number);
    const container = await ObjectStream.unpack(this.dicts, stream).finally(() =>
      this.waiting.delete(-number),
    );
    if (isFirstTime) this.packedUnread += container.objectCount;

    this.unpackedBytes += container.bytes.length;
    if (this.unpackedBytes > maxDecodedBytes(this.reader.source.size)) {
      throw new Refusal("tooComplex", "object streams unpack past their limit");
    }
    this.heldBytes += container.bytes.length;
    for (const [oldest, { bytes }] of this.unpacked) {
      if (this.heldBytes <= MAX_HELD_BYTES) break;
      this.unpacked.delete(oldest);
      this.heldBytes -= bytes.length;
    }
    this.unpacked.set(number, container);
    return container;
  }
}
