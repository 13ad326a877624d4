import { uintBytes } from "../../bytes/fields";
import { concat } from "../../bytes/sinks";
import type { Job } from "../../job";
import { Refusal } from "../../outcomes";
import type { Source } from "../../ports";
import { TAG } from "../exifTags";
import { MAX_IFD_ENTRIES, MAX_IN_PLACE_PARTS, SLICE_BYTES } from "../limits";
import { type Field, Tiff, TYPE_BYTES } from "../tiff";
import { partOf, type Range } from "./blanking";

const BIG_TIFF = 43;
const MAX_LIST_BYTES = 4 * SLICE_BYTES;

export type DirectoryKind = "picture" | "exif" | "gps" | "interop";

const POINTERS: Record<number, DirectoryKind | undefined> = {
  [TAG.subIfds]: "picture",
  [TAG.exifIfd]: "exif",
  [TAG.gpsIfd]: "gps",
  [TAG.interopIfd]: "interop",
};

export interface Row extends Field {
  readonly bytes: Uint8Array;
}

/** Its range is that of its table. */
export interface Directory extends Range {
  readonly kind: DirectoryKind;
  readonly rows: readonly Row[];
  /** The offset of the next one, as it is written. */
  readonly link: Uint8Array;
}

/** Reads a TIFF file's directories piece by piece, since a scan or a raw file is too large to hold. */
export class TiffFile {
  /** The number after the byte order. */
  readonly version: number;
  readonly headerBytes: number;
  private readonly file: Source;
  private readonly tiff: Tiff;
  private readonly wordBytes: number;
  private readonly countBytes: number;

  constructor(file: Source, head: Uint8Array) {
    this.file = file;
    this.tiff = new Tiff(head);
    this.version = this.tiff.uint(head, 2, 2);
    [this.wordBytes, this.countBytes] = this.version === BIG_TIFF ? [8, 8] : [4, 2];
    this.headerBytes = 2 * this.wordBytes;
  }

  /** Every page, and all that they point to. */
  async directories(job: Job): Promise<Directory[]> {
    const { tiff, wordBytes } = this;
    // A map takes each offset once, and its loop goes on to those that are added.
    const kinds = new Map<number, DirectoryKind>([[tiff.uint(tiff.bytes, wordBytes, wordBytes), "picture"]]);
    const directories: Directory[] = [];
    let rowCount = 0;
    for (const [offset, kind] of kinds) {
      if (rowCount + kinds.size > MAX_IN_PLACE_PARTS) throw new Refusal("tooComplex", "too many entries");
      await job.checkpoint();
      const directory = offset >= this.headerBytes ? await this.directoryAt(offset, kind) : null;
      if (!directory) continue;
      directories.push(directory);
      rowCount += directory.rows.length;
      if (kind === "picture") kinds.set(tiff.uint(directory.link, 0, wordBytes), kind);
      for (const row of directory.rows) {
        const target = POINTERS[row.tag];
        if (target) for (const at of await this.numbers(row, job)) kinds.set(at, target);
      }
    }
    return directories;
  }

  async numbers(field: Field | undefined, job: Job): Promise<number[]> {
    if (!field) return [];
    if (field.end - field.start > MAX_LIST_BYTES) throw new Refusal("tooComplex", "too many strips");
    const bytes = await partOf(this.file, field).read(0, MAX_LIST_BYTES);
    const size = TYPE_BYTES[field.type] ?? 1;
    const numbers: number[] = [];
    for (let at = 0; at + size <= bytes.length; at += size) {
      numbers.push(this.tiff.uint(bytes, at, size));
      if (at % 4096 === 0) await job.checkpoint();
    }
    return numbers;
  }

  /** A directory's table with only these rows. */
  tableOf({ link }: Directory, rows: readonly Row[]): Uint8Array {
    const count = uintBytes(rows.length, this.countBytes);
    return concat([
      this.tiff.isLittleEndian ? count.reverse() : count,
      ...rows.map((row) => row.bytes),
      link,
    ]);
  }

  /** Null where a stale offset leads to something else, which must not be written over. */
  private async directoryAt(start: number, kind: DirectoryKind): Promise<Directory | null> {
    const { file, tiff, wordBytes, countBytes } = this;
    const rowBytes = 4 + 2 * wordBytes;
    const count = start < file.size ? tiff.uint(await file.read(start, countBytes), 0, countBytes) : NaN;
    if (!(count <= MAX_IFD_ENTRIES)) return null;
    const table = await file.read(start + countBytes, count * rowBytes + wordBytes);
    const rows: Row[] = [];
    for (let at = 0; rows.length < count && at + rowBytes <= table.length; at += rowBytes) {
      const bytes = table.subarray(at, at + rowBytes);
      rows.push({ ...tiff.fieldOf(bytes, start + countBytes + at), bytes });
    }
    if (2 * rows.filter(({ type }) => type > 0 && type < TYPE_BYTES.length).length < rows.length) return null;
    const link = table.subarray(count * rowBytes);
    return { kind, start, end: start + countBytes + table.length, rows, link };
  }
}
