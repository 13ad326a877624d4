import { PDFNumber } from "pdf-lib";

import { latin1, readUint, uintBytes } from "../../bytes/fields";
import { concat, MemorySink } from "../../bytes/sinks";
import { memorySource, subSource } from "../../bytes/sources";
import { unlessRefused } from "../../outcomes";
import { nameOf, type StreamContent } from "../objects";
import type { PdfDocument } from "../read/document";
import { unpack, unpackInto, withFilters } from "../read/filters";

/**
 * Layout rules, screen bitmaps and device metrics. A PDF places each glyph itself and draws its outline, so a viewer
 * reads none of them (ISO 32000-1, 9.9).
 */
const UNREAD = /^(?:GPOS|GSUB|GDEF|BASE|JSTF|MATH|kern|kerx|morx|DSIG|VDMX|hdmx|LTSH|PCLT|EBDT|EBLC|EBSC)$/;
const HEADER_BYTES = 12;
const RECORD_BYTES = 16;
/** Enough stored bytes to hold a font's directory. */
const HEAD_BYTES = 1536;
const SHORTEST_BYTES = 8 * 1024;
/** What stays must be deflated anew, which is the slow part. */
const MAX_KEPT = 0.88;

interface Table {
  readonly tag: string;
  readonly tagAndChecksum: Uint8Array;
  readonly offset: number;
  readonly length: number;
}

/** An embedded TrueType font without the tables that no viewer reads, and without a filter. Null to leave it. */
export async function trimFont(doc: PdfDocument, stream: StreamContent): Promise<StreamContent | null> {
  // Text typed into a form is laid out by the font's own rules.
  if (stream.data.size < SHORTEST_BYTES || doc.catalog.has(nameOf("AcroForm"))) return null;
  const head = new MemorySink();
  const start = { dict: stream.dict, data: subSource(stream.data, 0, HEAD_BYTES) };
  await unlessRefused(unpackInto(head, doc, start, Infinity));
  const tables = tablesIn(head.bytes().subarray(0, HEAD_BYTES));
  const has = (wanted: string): boolean => tables.some(({ tag }) => tag === wanted);
  // PDFium finds the upright forms for vertical writing in GSUB.
  const kept = tables.filter(({ tag }) => !UNREAD.test(tag) || (tag === "GSUB" && has("vhea")));
  if (!has("glyf") || bytesOf(kept) > bytesOf(tables) * MAX_KEPT) return null;

  const whole = await unlessRefused(unpack(doc, stream));
  if (
    !whole ||
    bytesOf(kept) > whole.length ||
    kept.some(({ offset, length }) => offset + length > whole.length)
  ) {
    return null;
  }
  const font = fontOf(whole, kept);
  const dict = withFilters(stream.dict, []);
  dict.set(nameOf("Length1"), PDFNumber.of(font.length));
  return { dict, data: memorySource(font) };
}

/** None for a font collection, or anything else that is not one TrueType font. */
function tablesIn(head: Uint8Array): Table[] {
  const count = readUint(head, 4, 2);
  const isTrueType = ["\0\x01\0\0", "true"].includes(latin1(head, 0, 4));
  if (!isTrueType || !(HEADER_BYTES + count * RECORD_BYTES <= head.length)) return [];
  return Array.from({ length: count }, (_, index) => {
    const record = head.subarray(HEADER_BYTES + index * RECORD_BYTES);
    const [offset, length] = [readUint(record, 8, 4), readUint(record, 12, 4)];
    return { tag: latin1(record, 0, 4), tagAndChecksum: record.subarray(0, 8), offset, length };
  });
}

function bytesOf(tables: readonly Table[]): number {
  return tables.reduce((sum, { length }) => sum + length, 0);
}

function fontOf(whole: Uint8Array, tables: readonly Table[]): Uint8Array {
  const power = Math.floor(Math.log2(tables.length));
  const searchRange = RECORD_BYTES << power;
  const counts = [tables.length, searchRange, power, tables.length * RECORD_BYTES - searchRange];
  const directory = [whole.subarray(0, 4), ...counts.map((count) => uintBytes(count, 2))];
  const bodies: Uint8Array[] = [];
  let at = HEADER_BYTES + tables.length * RECORD_BYTES;
  for (const { tagAndChecksum, offset, length } of tables) {
    const padding = new Uint8Array(-length & 3);
    directory.push(tagAndChecksum, uintBytes(at, 4), uintBytes(length, 4));
    bodies.push(whole.subarray(offset, offset + length), padding);
    at += length + padding.length;
  }
  return concat([...directory, ...bodies]);
}
