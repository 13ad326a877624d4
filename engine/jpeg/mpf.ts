import { latin1Bytes, uintBytes } from "../bytes/fields";
import { concat } from "../bytes/sinks";
import { entryOf, ifdBytes, Tiff, TIFF_HEADER, TYPE } from "../metadata/tiff";
import { MAX_EXTRA_PICTURES } from "./limits";
import { headerSegments, type Layout, payloadOf } from "./segments";

/** The multi-picture format: CIPA DC-007, section 5.2.3. */
const MPF_TAG = { version: 0xb000, count: 0xb001, entries: 0xb002 } as const;
const ENTRY_BYTES = 16;
const PRIMARY_TYPE = 0x030000;
const PREVIEW_CLASS = 0x01;

export interface ListedPicture {
  readonly start: number;
  readonly isPreview: boolean;
}

/** The pictures after the main one, as its index lists them. Editors often leave the offsets stale. */
export async function listedPictures(layout: Layout): Promise<ListedPicture[]> {
  const [segment] = headerSegments(layout, "mpf");
  if (!segment) return [];
  const tiff = new Tiff(await payloadOf(layout, segment));
  const entries = entryOf(tiff.firstIfd(), MPF_TAG.entries)?.value ?? new Uint8Array(0);
  const listed: ListedPicture[] = [];
  const end = Math.min(entries.length, ENTRY_BYTES * (1 + MAX_EXTRA_PICTURES));
  for (let at = ENTRY_BYTES; at + ENTRY_BYTES <= end; at += ENTRY_BYTES) {
    const isPreview = ((tiff.uint(entries, at, 4) >> 16) & 0xff) === PREVIEW_CLASS;
    listed.push({ start: segment.payloadStart + tiff.uint(entries, at + 8, 4), isPreview });
  }
  return listed;
}

/** The index of a main picture and the gain map right after it. Its length does not depend on its arguments. */
export function mpfPayload(mainBytes: number, gainMapBytes: number, payloadStart: number): Uint8Array {
  const fields = [PRIMARY_TYPE, mainBytes, 0, 0, 0, gainMapBytes, mainBytes - payloadStart, 0];
  const entries = [
    { tag: MPF_TAG.version, type: TYPE.undefined, value: latin1Bytes("0100") },
    { tag: MPF_TAG.count, type: TYPE.long, value: uintBytes(2, 4) },
    { tag: MPF_TAG.entries, type: TYPE.undefined, value: concat(fields.map((field) => uintBytes(field, 4))) },
  ];
  return concat([TIFF_HEADER, ifdBytes(entries, TIFF_HEADER.length)]);
}
