import { hasText, latin1Bytes, uintBytes } from "../bytes/fields";
import { concat } from "../bytes/sinks";

/** ITU T.81, table B.1. */
export const MARKER = {
  baseline: 0xc0,
  extended: 0xc1,
  progressive: 0xc2,
  huffmanTables: 0xc4,
  firstRestart: 0xd0,
  lastRestart: 0xd7,
  start: 0xd8,
  end: 0xd9,
  scan: 0xda,
  quantTables: 0xdb,
  lineCount: 0xdc,
  restartInterval: 0xdd,
} as const;

export const START_BYTES = Uint8Array.of(0xff, MARKER.start);
export const END_BYTES = Uint8Array.of(0xff, MARKER.end);

const FRAME_MARKERS = [0xc0, 0xc1, 0xc2, 0xc3, 0xc9, 0xca, 0xcb];
/** Huffman, arithmetic and quantisation tables, the number of lines and the restart interval. */
const TABLE_MARKERS = [0xc4, 0xcc, 0xdb, 0xdc, 0xdd];
/** Hierarchical frames and JPEG-LS. */
const FOREIGN_MARKERS = [0xc5, 0xc6, 0xc7, 0xcd, 0xce, 0xcf, 0xde, 0xdf, 0xf7];

/** Application segments, by their marker and the text that they start with. */
const APPLICATIONS = {
  jfif: [0xe0, "JFIF\0"],
  jfifThumbnail: [0xe0, "JFXX\0"],
  exif: [0xe1, "Exif\0"],
  xmp: [0xe1, "http://ns.adobe.com/xap/1.0/\0"],
  extendedXmp: [0xe1, "http://ns.adobe.com/xmp/extension/\0"],
  profile: [0xe2, "ICC_PROFILE\0"],
  mpf: [0xe2, "MPF\0"],
  isoGainMap: [0xe2, "urn:iso:std:iso:ts:21496:-1\0"],
  photoshop: [0xed, "Photoshop 3.0\0"],
  adobe: [0xee, "Adobe"],
} as const;
export const LONGEST_SIGNATURE = 40;

export type Application = keyof typeof APPLICATIONS;
/** "other" is a comment, an unknown segment, or stray bytes between two segments. */
export type SegmentKind = Application | "frame" | "table" | "scan" | "foreign" | "other";

const APPLICATION_NAMES = Object.keys(APPLICATIONS) as Application[];

export function kindOf(marker: number, bodyStart: Uint8Array): SegmentKind {
  if (marker === MARKER.scan) return "scan";
  if (TABLE_MARKERS.includes(marker)) return "table";
  if (FRAME_MARKERS.includes(marker)) return "frame";
  if (FOREIGN_MARKERS.includes(marker)) return "foreign";
  const matches = (name: Application): boolean =>
    APPLICATIONS[name][0] === marker && hasText(bodyStart, APPLICATIONS[name][1]);
  return APPLICATION_NAMES.find(matches) ?? "other";
}

export function signatureLength(kind: SegmentKind): number {
  return kind in APPLICATIONS ? APPLICATIONS[kind as Application][1].length : 0;
}

export function segmentBytes(marker: number, ...parts: readonly Uint8Array[]): Uint8Array {
  const body = concat(parts);
  return concat([Uint8Array.of(0xff, marker), uintBytes(body.length + 2, 2), body]);
}

/** A whole segment around a payload, which is the body without its signature. */
export function applicationBytes(kind: Application, payload: Uint8Array): Uint8Array {
  const [marker, signature] = APPLICATIONS[kind];
  return segmentBytes(marker, latin1Bytes(signature), payload);
}
