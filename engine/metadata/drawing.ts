import { hasText, latin1Bytes, uintBytes } from "../bytes/fields";
import { concat } from "../bytes/sinks";
import { type Density, densityOf } from "./density";
import { TAG } from "./exifTags";
import { entryOf, type Ifd, ifdBytes, type NewEntry, Tiff, TIFF_HEADER, TYPE } from "./tiff";

export const EXIF_PREFIX = "Exif\0\0";
const APPLE_HEADER = "Apple iOS\0\0\x01MM";
/** HDR headroom and HDR gain. Apple's older gain maps are scaled by these two alone. */
const APPLE_HDR_TAGS = [0x21, 0x30];
const UNCALIBRATED = 0xffff;
/** Not in the standard, but written by some cameras. */
const ADOBE_RGB = 2;
const UNITS = [undefined, undefined, "inch", "cm"] as const;
const INCH = UNITS.indexOf("inch");

/** The values of an Exif block that change how its picture is drawn. */
export interface Drawing {
  /** From 1 to 8. */
  readonly orientation: number;
  readonly density: Density | null;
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
    density: readDensity(tiff, main),
    isAdobeRgb:
      colourSpace === ADOBE_RGB ||
      (colourSpace === UNCALIBRATED && !!interop && hasText(interop.value, "R03")),
    appleHdr: makerNote ? appleHdrNote(makerNote.value) : null,
  };
}

function readDensity(tiff: Tiff, main: Ifd): Density | null {
  const [across, down] = [TAG.xResolution, TAG.yResolution].map((tag) => {
    const entry = entryOf(main, tag);
    const isFraction = entry?.type === TYPE.rational || entry?.type === TYPE.signedRational;
    return tiff.number(entry) / (isFraction ? tiff.uint(entry.value, 4, 4) : 1);
  });
  return densityOf([across, down || across], UNITS[tiff.number(entryOf(main, TAG.resolutionUnit)) || INCH]);
}

/** To two decimal places, and over 1 where it is whole, since some portals read only the numerator. */
function fractionBytes(value: number): Uint8Array {
  const hundredths = Math.round(100 * value);
  const parts = hundredths % 100 === 0 ? [hundredths / 100, 1] : [hundredths, 100];
  return concat(parts.map((part) => uintBytes(part, 4)));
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
export function buildExif({
  orientation = 1,
  density,
  isAdobeRgb,
  appleHdr,
}: Partial<Drawing>): Uint8Array | null {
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
  if (density) {
    main.push(
      { tag: TAG.xResolution, type: TYPE.rational, value: fractionBytes(density[0]) },
      { tag: TAG.yResolution, type: TYPE.rational, value: fractionBytes(density[1]) },
      { tag: TAG.resolutionUnit, type: TYPE.short, value: uintBytes(INCH, 2) },
    );
  }
  if (exif.length > 0) main.push({ tag: TAG.exifIfd, type: TYPE.long, value: exif });
  return main.length > 0 ? concat([TIFF_HEADER, ifdBytes(main, TIFF_HEADER.length)]) : null;
}

/** Orientations 5 to 8 swap width and height. */
export function isSideways(orientation: number): boolean {
  return orientation >= 5;
}
