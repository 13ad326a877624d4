import { latin1, readUint } from "../bytes/fields";
import { concat } from "../bytes/sinks";
import type { Density } from "../metadata/density";
import { buildExif, type Drawing } from "../metadata/drawing";
import { cleanProfile } from "../metadata/icc";
import { findGainMapXmp, ISO_VERSION_BYTES } from "./extraPictures";
import { ADOBE_PAYLOAD_BYTES, adobeSegment, type Picture } from "./header";
import { jfifPayload, trimJfif } from "./jfif";
import { type Application, applicationBytes } from "./markers";
import { headerSegments, payloadOf, type Segment } from "./segments";

const ADOBE_SCAN_BYTES = 5;
const MAX_ADOBE_SCANS = 5;
/** All that a segment holds (ICC.1, annex B.4). */
const PROFILE_CHUNK_BYTES = 65_519;
const ISO_MULTICHANNEL = 0x80;

/** What stays beside the coded picture. JFIF and Adobe segments always do: they say how to read the channels. */
export interface Keeping {
  readonly profile: boolean;
  readonly drawing: Partial<Drawing>;
  /** In place of the picture's own, for one that was coded again. */
  readonly density?: Density | null;
  /** For a gain map, "self"; for a picture that has one, its size once cleaned. */
  readonly gainMap?: "self" | number;
}

/** An application segment of the result, and the original that it stands for. */
export interface KeptSegment {
  readonly kind: Application;
  readonly payload: Uint8Array;
  readonly original?: Segment;
}

export const keptBytes = ({ kind, payload }: KeptSegment): Uint8Array => applicationBytes(kind, payload);

/** The allow-list. */
export async function keptSegments(picture: Picture, keeping: Keeping): Promise<KeptSegment[]> {
  const kept: KeptSegment[] = [];
  const keep = async (
    original: Segment | undefined,
    trim: (payload: Uint8Array) => Uint8Array,
  ): Promise<void> => {
    if (!original) return;
    kept.push({
      kind: original.kind as Application,
      payload: trim(await payloadOf(picture, original)),
      original,
    });
  };
  const { gainMap, density, drawing } = keeping;
  const [jfif] = headerSegments(picture, "jfif");
  // A JFIF segment would make readers take inks or RGB for YCbCr, so their density goes in Exif.
  const mayHaveJfif = !!jfif || ["ycc", "grey"].includes(picture.header.colourModel);
  if (density && mayHaveJfif) kept.push({ kind: "jfif", payload: jfifPayload(density) });
  else await keep(jfif, (payload) => trimJfif(payload, typeof gainMap === "number"));
  const exif = buildExif(density ? { ...drawing, density: mayHaveJfif ? null : density } : drawing);
  if (exif) kept.push({ kind: "exif", payload: concat([new Uint8Array(1), exif]) });
  if (gainMap) {
    const xmp = await findGainMapXmp(picture, gainMap === "self" ? undefined : gainMap);
    if (xmp) kept.push({ kind: "xmp", payload: xmp.rebuilt, original: xmp.segment });
  }
  const { profile } = picture.header;
  if (keeping.profile && profile) kept.push(...profileChunks(cleanProfile(profile)));
  if (gainMap) await keep(headerSegments(picture, "isoGainMap")[0], trimIsoGainMap);
  await keep(adobeSegment(picture), trimAdobe);
  return kept;
}

/** Each starts with its number and the count of chunks. */
function profileChunks(profile: Uint8Array): KeptSegment[] {
  const count = Math.ceil(profile.length / PROFILE_CHUNK_BYTES);
  return Array.from({ length: count }, (_, index) => {
    const chunk = profile.subarray(index * PROFILE_CHUNK_BYTES, (index + 1) * PROFILE_CHUNK_BYTES);
    return { kind: "profile", payload: concat([Uint8Array.of(index + 1, count), chunk]) };
  });
}

/** Some writers pad the segment with zeros, and Photoshop goes on to list a progressive picture's scans. */
function trimAdobe(payload: Uint8Array): Uint8Array {
  const tail = payload.subarray(ADOBE_PAYLOAD_BYTES);
  const scanCount = tail[3];
  const listBytes = 1 + ADOBE_SCAN_BYTES * scanCount;
  const isScanList =
    scanCount <= MAX_ADOBE_SCANS &&
    tail.length === 3 + listBytes &&
    tail[0] === 3 &&
    readUint(tail, 1, 2) === listBytes;
  return isScanList || /^\0*$/.test(latin1(tail)) ? payload : payload.subarray(0, ADOBE_PAYLOAD_BYTES);
}

/** Versions, flags, two headrooms, then five fractions for each channel (ISO 21496-1, annex C.2). */
function trimIsoGainMap(payload: Uint8Array): Uint8Array {
  const channels = payload[ISO_VERSION_BYTES] & ISO_MULTICHANNEL ? 3 : 1;
  return payload.subarray(0, ISO_VERSION_BYTES + 1 + 8 * (2 + 5 * channels));
}
