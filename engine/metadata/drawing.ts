import { hasText, latin1Bytes, uintBytes } from "../bytes/fields";
import { concat } from "../bytes/sinks";
import { TAG } from "./exifTags";
import { entryOf, ifdBytes, type NewEntry, Tiff, TIFF_HEADER, TYPE } from "./tiff";

export const EXIF_PREFIX = "Exif\0\0";
const APPLE_HEADER = "Apple iOS\0\0\x01MM";
/** HDR headroom and HDR gain. Apple's older gain maps are scaled by these two alone. */
const APPLE_HDR_TAGS = [0x21, 0x30];
const UNCALIBRATED = 0xffff;
/** Not in the standard, but written by some cameras. */
const ADOBE_RGB = 2;

/** The values of an Exif block that change how its picture is drawn. */
export interface Drawing {
  /** From 1 to 8. */
  readonly orientation: number;
  /** Cameras mark Adobe RGB this way and embed no profile (DCF 2.0, the option file). */
  readonly isAdobeRgb: boolean;
  /** An Apple maker note that holds nothing but the HDR values. */
  readonly appleHdr: Uint8Array | null;
}

/** Takes a block with or without its "Exif" prefix. */
export function openExif(block: Uint8Array): Tiff {
  return new Tiff(hasText(block, "Exif\0") ? block.subarray(EXIF_PREFIX.length) : block);
}

export function readDrawing(block: Uint8Array): Drawing {
  const tiff = openExif(block);
  // Viewers ignore a block with a bad header, so a valid one made from it would turn the picture.
  const isValid = hasText(tiff.bytes, "II*\0") || hasText(tiff.bytes, "MM\0*");
  const main = isValid ? tiff.firstIfd() : tiff.ifdAt(0);
  const exif = tiff.subIfd(main, TAG.exifIfd);
  const orientation = tiff.number(entryOf(main, TAG.orientation));
  const colourSpace = tiff.number(entryOf(exif, TAG.colourSpace));
  const interop = entryOf(tiff.subIfd(exif, TAG.interopIfd), TAG.interopIndex);
  const makerNote = entryOf(exif, TAG.makerNote);
  return {
    orientation: orientation >= 1 && orientation <= 8 ? orientation : 1,
    isAdobeRgb:
      colourSpace === ADOBE_RGB ||
      (colourSpace === UNCALIBRATED && !!interop && hasText(interop.value, "R03")),
    appleHdr: makerNote ? appleHdrNote(makerNote.value) : null,
  };
}

export function appleHdrNote(makerNote: Uint8Array): Uint8Array | null {
  if (!hasText(makerNote, "Apple iOS\0")) return null;
  const tiff = new Tiff(makerNote, APPLE_HEADER.length - 2);
  const ifd = tiff.ifdAt(APPLE_HEADER.length);
  const entries = APPLE_HDR_TAGS.flatMap((tag): NewEntry[] => {
    const entry = entryOf(ifd, tag);
    const isRational = entry?.type === TYPE.rational || entry?.type === TYPE.signedRational;
    if (!isRational || entry.value.length !== 8) return [];
    return [{ ...entry, value: concat([0, 4].map((at) => uintBytes(tiff.uint(entry.value, at, 4), 4))) }];
  });
  if (entries.length === 0) return null;
  return concat([latin1Bytes(APPLE_HEADER), ifdBytes(entries, APPLE_HEADER.length)]);
}

/** A TIFF block, with no "Exif" prefix, that holds only the given values. Null when none needs saying. */
export function buildExif({ orientation = 1, isAdobeRgb, appleHdr }: Partial<Drawing>): Uint8Array | null {
  const exif: NewEntry[] = [];
  if (appleHdr) exif.push({ tag: TAG.makerNote, type: TYPE.undefined, value: appleHdr });
  if (isAdobeRgb) {
    const interop = [{ tag: TAG.interopIndex, type: TYPE.ascii, value: latin1Bytes("R03\0") }];
    exif.push(
      { tag: TAG.colourSpace, type: TYPE.short, value: uintBytes(UNCALIBRATED, 2) },
      { tag: TAG.interopIfd, type: TYPE.long, value: interop },
      { tag: TAG.gamma, type: TYPE.rational, value: concat([uintBytes(22, 4), uintBytes(10, 4)]) },
    );
  }
  const main: NewEntry[] = [];
  if (orientation !== 1)
    main.push({ tag: TAG.orientation, type: TYPE.short, value: uintBytes(orientation, 2) });
  if (exif.length > 0) main.push({ tag: TAG.exifIfd, type: TYPE.long, value: exif });
  return main.length > 0 ? concat([TIFF_HEADER, ifdBytes(main, TIFF_HEADER.length)]) : null;
}

/** Orientations 5 to 8 swap width and height. */
export function isSideways(orientation: number): boolean {
  return orientation >= 5;
}
