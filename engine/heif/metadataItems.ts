import { hasText, latin1Bytes, readUint, uintBytes } from "../bytes/fields";
import { concat } from "../bytes/sinks";
import { memorySource } from "../bytes/sources";
import type { MetadataReport } from "../format";
import type { Job } from "../job";
import { differs } from "../metadata/density";
import { buildExif, type Drawing, EXIF_PREFIX, readDrawing } from "../metadata/drawing";
import { classifyExif } from "../metadata/exif";
import { gainMapXmp, classifyGainMapXmp } from "../metadata/gainMapXmp";
import { classifyPhotoshop } from "../metadata/iptc";
import { classifyXmp } from "../metadata/xmp";
import type { Source } from "../ports";
import { LIMITS } from "./limits";
import { type Item, targetsOf } from "./model";
import { readItem } from "./parse";
import { auxiliaryTypeOf } from "./pictures";

export const XMP_CONTENT_TYPE = "application/rdf+xml";
const USUAL_TIFF_START = 4 + EXIF_PREFIX.length;

/** What a file's drawing depends on, and so what of its metadata has to stay. */
export interface Needs {
  readonly hasGainMap: boolean;
  readonly hasProfile: boolean;
}

/**
 * Reports an item that is not drawn. Gives the drawing values that it holds, as the bytes of a new item of its
 * type, or null when it holds none. `needs` is null for an item that describes nothing that stays.
 */
export async function classifyItem(
  file: Source,
  item: Item,
  needs: Needs | null,
  report: MetadataReport,
  job: Job,
): Promise<Uint8Array | null> {
  const isXmp = item.type === "mime" && item.contentType === XMP_CONTENT_TYPE;
  if (item.isOutOfReach || !(isXmp || item.type === "Exif" || item.type === "iptc")) {
    report.categories.add(isPreview(item) ? "thumbnail" : "xmp");
    return null;
  }
  const bytes = await readItem(file, item, LIMITS.metadataBytes);
  if (item.type === "Exif") return classifyExifItem(bytes, needs, report);
  const parameters = isXmp && needs?.hasGainMap ? gainMapXmp(bytes) : null;
  if (parameters) classifyGainMapXmp(bytes, report);
  else if (isXmp) await classifyXmp(memorySource(bytes), report, job);
  else classifyPhotoshop(bytes, report);
  return parameters;
}

function isPreview(item: Item): boolean {
  const isThumbnail = targetsOf(item, "thmb").length > 0 || auxiliaryTypeOf(item).includes("thumbnail");
  return isThumbnail || item.contentType.startsWith("image/");
}

/** The item starts with the offset of its TIFF header (ISO 23008-12, A.2.1), which some writers leave out. */
function tiffStartIn(bytes: Uint8Array): number | undefined {
  const isTiffAt = (at: number): boolean => hasText(bytes, "MM\0*", at) || hasText(bytes, "II*\0", at);
  return [4 + readUint(bytes, 0, 4), USUAL_TIFF_START, 4, EXIF_PREFIX.length, 0].find(isTiffAt);
}

export function exifItemBytes(drawing: Partial<Drawing>): Uint8Array | null {
  const tiff = buildExif(drawing);
  return tiff && concat([uintBytes(EXIF_PREFIX.length, 4), latin1Bytes(EXIF_PREFIX), tiff]);
}

function classifyExifItem(bytes: Uint8Array, needs: Needs | null, report: MetadataReport): Uint8Array | null {
  const start = tiffStartIn(bytes);
  if (start === undefined || start > USUAL_TIFF_START) report.categories.add("xmp");
  if (start === undefined) return null;
  const block = bytes.subarray(start);
  classifyExif(block, report);
  if (!needs) return null;

  const { orientation, density, isAdobeRgb, appleHdr } = readDrawing(block);
  return exifItemBytes({
    orientation,
    density: differs(density) ? density : null,
    isAdobeRgb: isAdobeRgb && !needs.hasProfile,
    appleHdr: needs.hasGainMap ? appleHdr : null,
  });
}

export function drawingIn(exifItem: Uint8Array): Drawing {
  return readDrawing(exifItem.subarray(tiffStartIn(exifItem) ?? exifItem.length));
}
