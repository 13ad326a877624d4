import { hasText, latin1 } from "../bytes/fields";
import type { Category, MetadataReport } from "../format";
import { appleHdrNote, openExif } from "./drawing";
import { categoryOfGpsTag, categoryOfTag, TAG } from "./exifTags";
import { classifyIptc, classifyPhotoshop } from "./iptc";
import { SLICE_BYTES } from "./limits";
import { type Entry, entryOf, type Ifd, type Tiff, TIFF_HEADER, TYPE } from "./tiff";
import { classifyXmpSlice } from "./xmp";

const CANON_OWNER_TAG = 0x0009;
/** Degrees, minutes and seconds, each a fraction. */
const LATITUDE_BYTES = 24;
const COMMENT_ENCODING_BYTES = 8;
/** Enough of a value to tell that it is not blank. */
const SAMPLE_BYTES = 64;

/** Takes a block with or without its "Exif" prefix. One made by `buildExif` has no category. */
export function classifyExif(block: Uint8Array, report: MetadataReport): void {
  const tiff = openExif(block);
  const main = tiff.firstIfd();
  const exif = tiff.subIfd(main, TAG.exifIfd);
  const gps = tiff.subIfd(main, TAG.gpsIfd);
  const preview = tiff.ifdAt(main.nextOffset);
  const found = new Set<Category>();
  const add = (entry: Entry, category: Category | null): void => {
    if (category && !found.has(category) && !isBlank(entry)) found.add(category);
  };
  for (const entry of gps.entries) add(entry, categoryOfGpsTag(entry.tag));
  const latitude = entryOf(gps, TAG.latitude)?.value;
  if (latitude?.length === LATITUDE_BYTES && latitude.every((byte) => byte === 0))
    report.hasBlankPosition = true;
  for (const entry of [...main.entries, ...exif.entries, ...preview.entries]) {
    if (entry.tag !== TAG.makerNote || !isOnlyAppleHdr(entry.value)) add(entry, categoryOfTag(entry.tag));
  }
  const owner = canonOwner(tiff, main, exif);
  if (owner) add(owner, "author");
  const ifds = [main, exif, gps, preview, tiff.subIfd(exif, TAG.interopIfd)];
  if (found.size === 0 && hasUnlinkedBytes(tiff, ifds)) found.add("xmp");
  for (const category of found) report.categories.add(category);

  const nested = (ifd: Ifd, tag: number): Uint8Array | undefined =>
    entryOf(ifd, tag)?.value.subarray(0, SLICE_BYTES);
  const [xmp, iptc, photoshop] = [TAG.xmp, TAG.iptc, TAG.photoshop].map((tag) => nested(main, tag));
  if (xmp) classifyXmpSlice(xmp, report);
  if (iptc) classifyIptc(iptc, report);
  if (photoshop) classifyPhotoshop(photoshop, report);
  const makerNote = nested(exif, TAG.makerNote);
  if (makerNote && latin1(makerNote).includes("\xff\xd8\xff\xdb")) report.categories.add("thumbnail");
}

/** Canon's maker note is a plain directory, and the only place where many of its cameras name their owner. */
function canonOwner(tiff: Tiff, main: Ifd, exif: Ifd): Entry | undefined {
  const make = entryOf(main, TAG.make)?.value;
  const makerNote = entryOf(exif, TAG.makerNote)?.value;
  if (!make || !makerNote || !hasText(make, "Canon")) return undefined;
  return entryOf(tiff.ifdAt(makerNote.byteOffset - tiff.bytes.byteOffset), CANON_OWNER_TAG);
}

/** Cameras fill unused fields with spaces or zeros, and write 0/0 or 0/1 for a position with no fix. */
export function isBlank({ tag, type, value }: Entry): boolean {
  if (tag === TAG.makerNote) return value.length === 0;
  const start = tag === TAG.userComment ? COMMENT_ENCODING_BYTES : 0;
  const sample = value.subarray(start, start + SAMPLE_BYTES);
  if (type === TYPE.rational || type === TYPE.signedRational) {
    return sample.every((byte, at) => byte === 0 || at % 8 >= 4);
  }
  return (type === TYPE.ascii || start > 0 ? /^[\0 :]*$/ : /^\0*$/).test(latin1(sample));
}

function isOnlyAppleHdr(makerNote: Uint8Array): boolean {
  return makerNote.length <= SAMPLE_BYTES && appleHdrNote(makerNote)?.length === makerNote.length;
}

/** Editors often unlink entries and leave their values in the block. */
function hasUnlinkedBytes({ bytes }: Tiff, ifds: readonly Ifd[]): boolean {
  if (bytes.length > SLICE_BYTES) return true;
  const unlinked = new Uint8Array(bytes).fill(0, 0, TIFF_HEADER.length);
  for (const part of ifds.flatMap((ifd) => [ifd.table, ...ifd.entries.map((entry) => entry.value)])) {
    const start = part.byteOffset - bytes.byteOffset;
    unlinked.fill(0, start, start + part.length);
  }
  return /[^\0]/.test(latin1(unlinked));
}
