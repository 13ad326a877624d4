import { categoryOfTag, isAmong, TAG, type TagList } from "../exifTags";
import type { DirectoryKind } from "./tiffFile";

/** Where a picture's data lies: the offsets and lengths of strips, of tiles, and of a whole JPEG. */
export const DATA_TAGS = [
  [0x0111, 0x0117],
  [0x0144, 0x0145],
  [0x0201, 0x0202],
] as const;
export const SUBFILE_TYPE_TAG = 0x00fe;
export const PHOTOMETRIC_TAG = 0x0106;
/** Panasonic's preview, a JPEG with an Exif block of its own. */
export const PREVIEW_TAG = 0x002e;

/** How to read and draw the samples (TIFF 6.0, appendix A; RFC 3949), and the pointers to more. */
const DRAWING_TAGS: TagList = [
  [0x00fe, 0x010a],
  [0x0111, 0x011c],
  [0x011e, 0x012d],
  [0x013d, 0x0150],
  [0x0152, 0x015b],
  [0x0190, 0x01b3],
  [0x0200, 0x0214],
  [0x80e3, 0x80e6],
  TAG.profile,
];
/** Names and descriptions, Windows' own, ratings, and the file that a DNG was made from. */
const TEXT_TAGS: TagList = [
  0x010d,
  0x010e,
  0x011d,
  [0x4746, 0x4749],
  [0x9c9b, 0x9c9f],
  0xea1c,
  0xc68b,
  0xc68c,
];
const BLOCK_TAGS: TagList = [TAG.xmp, TAG.iptc, TAG.photoshop, TAG.gpsIfd, TAG.userComment];
/** A sensor's colour pattern, a DNG's version, and the slices of a CR2. */
export const SENSOR_TAGS: TagList = [0x828d, 0x828e, 0xc612, 0xc640];
/** A colour filter array, and linear raw. */
export const SENSOR_PHOTOMETRICS = [32803, 34892];

/** "doubtful" stays, since the picture may need it, but may be private. */
export type Fate = "stays" | "goes" | "doubtful";

/** A raw file is developed by its camera's model, firmware and maker note. */
export function fateOf(tag: number, kind: DirectoryKind, isRaw: boolean): Fate {
  if (kind === "gps" || isAmong(BLOCK_TAGS, tag) || isAmong(TEXT_TAGS, tag)) return "goes";
  const category = categoryOfTag(tag);
  if (kind === "interop" || category === null) return "stays";
  if (kind === "picture" && isAmong(DRAWING_TAGS, tag)) return "stays";
  if (isRaw && (category === "device" || category === "software")) return "doubtful";
  return kind === "picture" && category === "xmp" ? "doubtful" : "goes";
}
