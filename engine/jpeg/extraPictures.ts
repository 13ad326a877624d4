import { hasText, latin1 } from "../bytes/fields";
import { subSource } from "../bytes/sources";
import type { Job } from "../job";
import { gainMapXmp } from "../metadata/gainMapXmp";
import { endsFile, Refusal } from "../outcomes";
import { type Picture, readWholePicture } from "./header";
import { MAX_EXTRA_PICTURES } from "./limits";
import { listedPictures } from "./mpf";
import { headerSegments, payloadOf, type Segment } from "./segments";

const START_TEXT = "\xff\xd8\xff";
/** Some writers align each picture, or put a short header of their own before it. */
const MAX_GAP_BYTES = 4096;
/** A main picture's ISO 21496-1 segment holds two version numbers; a gain map's goes on to its parameters. */
export const ISO_VERSION_BYTES = 4;
const MAX_XMP_PACKETS = 4;

/** A preview, depth map, gain map or other picture that follows the main one. */
export interface ExtraPicture {
  readonly picture: Picture;
  readonly start: number;
  readonly end: number;
  readonly role: "gainMap" | "preview" | "other";
}

/** In file order. At most one is the gain map. */
export async function findExtraPictures(main: Picture, job: Job): Promise<ExtraPicture[]> {
  const { source } = main;
  const listed = await listedPictures(main);
  const extras: ExtraPicture[] = [];
  // A gain map that nothing points to is never drawn, and may show what an editor has since cropped away.
  let wantsGainMap =
    listed.length > 0 || headerSegments(main, "isoGainMap").length > 0 || !!(await findGainMapXmp(main));
  let at = main.end ?? source.size;
  for (let tries = 0; tries < MAX_EXTRA_PICTURES && at < source.size; tries++) {
    const gap = latin1(await source.read(at, MAX_GAP_BYTES)).indexOf(START_TEXT);
    const start =
      gap >= 0 ? at + gap : Math.min(...listed.map((each) => (each.start >= at ? each.start : Infinity)));
    if (start >= source.size) break;
    at = start + 1;
    const picture = await pictureAt(main, start, job);
    if (!picture) continue;
    at = start + picture.end;
    const entry = listed.find((each) => each.start === start);
    // One that is not listed must come first: after another picture, it is that picture's.
    const isGainMap: boolean =
      wantsGainMap && (!!entry || extras.length === 0) && (await describesGainMap(picture));
    if (isGainMap) wantsGainMap = false;
    extras.push({
      picture,
      start,
      end: at,
      role: isGainMap ? "gainMap" : entry?.isPreview ? "preview" : "other",
    });
  }
  return extras;
}

async function pictureAt(
  { source }: Picture,
  start: number,
  job: Job,
): Promise<(Picture & { readonly end: number }) | null> {
  if (!hasText(await source.read(start, START_TEXT.length), START_TEXT)) return null;
  try {
    return await readWholePicture(subSource(source, start, source.size), job);
  } catch (error) {
    if (error instanceof Refusal && !endsFile(error) && error.reason !== "tooComplex") return null;
    throw error;
  }
}

export interface GainMapPacket {
  readonly segment: Segment;
  readonly rebuilt: Uint8Array;
}

export async function findGainMapXmp(picture: Picture, gainMapBytes?: number): Promise<GainMapPacket | null> {
  for (const segment of headerSegments(picture, "xmp").slice(0, MAX_XMP_PACKETS)) {
    const rebuilt = gainMapXmp(await payloadOf(picture, segment), gainMapBytes);
    if (rebuilt) return { segment, rebuilt };
  }
  return null;
}

/** An HDR photo's main picture names the format too, but has no parameters and has an index of its own. */
async function describesGainMap(picture: Picture): Promise<boolean> {
  if ((await listedPictures(picture)).length > 0) return false;
  const [iso] = headerSegments(picture, "isoGainMap");
  if (iso && iso.payloadEnd - iso.payloadStart > ISO_VERSION_BYTES) return true;
  const xmp = await findGainMapXmp(picture);
  return !!xmp && /GainMapMax|HDRCapacityMax|HDRGainMap|hdrgainmap/.test(latin1(xmp.rebuilt));
}
