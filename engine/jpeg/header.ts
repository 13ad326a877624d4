import { concat } from "../bytes/sinks";
import type { Job } from "../job";
import type { Density } from "../metadata/density";
import { type Drawing, readDrawing } from "../metadata/drawing";
import { isProfile } from "../metadata/icc";
import { Refusal } from "../outcomes";
import type { Source } from "../ports";
import { checkCodingSegments } from "./codingSegments";
import { type Frame, readFrame } from "./frame";
import { readJfifDensity } from "./jfif";
import { MAX_PROFILE_CHUNKS } from "./limits";
import { MARKER } from "./markers";
import { BLOCK_SIZE, estimateQuality, readQuantTables } from "./quantisation";
import { walkPicture } from "./runOn";
import { headerSegments, type Layout, layoutOf, payloadOf, readHeaderLayout, type Segment } from "./segments";

/** Version, two flag words and the transform (Adobe technical note 5116, section 18). */
export const ADOBE_PAYLOAD_BYTES = 7;

export type ColourModel = "grey" | "ycc" | "rgb" | "cmyk" | "ycck" | "unknown";

export interface Header extends Frame {
  /** As libjpeg decides it. */
  readonly colourModel: ColourModel;
  readonly adobeTransform: number | null;
  readonly profile: Uint8Array | null;
  readonly drawing: Drawing;
  readonly jfifDensity: Density | null;
  /** From 0 to 1, on libjpeg's scale. */
  readonly quality: number;
}

export interface Picture extends Layout {
  readonly header: Header;
}

/** Reads no further than the first scan. */
export async function readHeader(source: Source, job: Job): Promise<Header> {
  return headerOf(await readHeaderLayout(source, job), job);
}

/** Takes a picture that is cut off inside its scans, as PDF viewers do. */
export async function readPicture(source: Source, job: Job): Promise<Picture> {
  const layout = layoutOf(await walkPicture(source, job));
  return { ...layout, header: await headerOf(layout, job) };
}

export async function readWholePicture(
  source: Source,
  job: Job,
): Promise<Picture & { readonly end: number }> {
  const { end, ...picture } = await readPicture(source, job);
  if (end === null || isStarved(picture)) throw new Refusal("cutOff");
  return { ...picture, end };
}

/** Huffman coding takes at least a bit for each block. With less, an end marker was put on a stump. */
function isStarved({ header, segments }: Omit<Picture, "end">): boolean {
  const codedBytes = segments.reduce((sum, { payloadEnd, end }) => sum + end - payloadEnd, 0);
  return header.coding !== "other" && 8 * codedBytes < (header.width * header.height) / BLOCK_SIZE;
}

/** The last one counts, as in libjpeg. */
export function adobeSegment(layout: Layout): Segment | undefined {
  return headerSegments(layout, "adobe")
    .filter((segment) => segment.payloadEnd - segment.payloadStart >= ADOBE_PAYLOAD_BYTES)
    .pop();
}

async function headerOf(layout: Layout, job: Job): Promise<Header> {
  const [frameSegment] = headerSegments(layout, "frame");
  if (!frameSegment || layout.segments.some((each) => each.kind === "frame" && each !== frameSegment)) {
    throw new Refusal("damaged", "not exactly one frame");
  }
  await checkCodingSegments(layout, job);
  const frame = readFrame(frameSegment.marker, await payloadOf(layout, frameSegment));
  const tables: (Uint16Array | undefined)[] = [];
  for (const segment of headerSegments(layout, "table")) {
    if (segment.marker === MARKER.quantTables) readQuantTables(await payloadOf(layout, segment), tables);
    await job.checkpoint();
  }
  const steps = tables[frame.components[0].quantTable];
  const adobe = adobeSegment(layout);
  const adobeTransform = adobe ? (await payloadOf(layout, adobe))[ADOBE_PAYLOAD_BYTES - 1] : null;
  const [exif] = headerSegments(layout, "exif");
  const [jfif] = headerSegments(layout, "jfif");
  return {
    ...frame,
    colourModel: colourModelOf(frame, !!jfif, adobeTransform),
    adobeTransform,
    profile: await readProfile(layout),
    drawing: readDrawing(exif ? await exifBlockOf(layout, exif) : new Uint8Array(0)),
    jfifDensity: jfif ? readJfifDensity(await payloadOf(layout, jfif)) : null,
    quality: steps ? estimateQuality(steps) : 1,
  };
}

/** The signature is followed by one byte of padding, which is not always zero. */
export async function exifBlockOf(layout: Layout, segment: Segment): Promise<Uint8Array> {
  return (await payloadOf(layout, segment)).subarray(1);
}

function colourModelOf({ components }: Frame, hasJfif: boolean, adobeTransform: number | null): ColourModel {
  if (components.length === 1) return "grey";
  if (components.length === 4) return adobeTransform ? "ycck" : "cmyk";
  if (components.length !== 3) return "unknown";
  if (hasJfif) return "ycc";
  if (adobeTransform !== null) return adobeTransform === 0 ? "rgb" : "ycc";
  return String.fromCharCode(...components.map((component) => component.id)) === "RGB" ? "rgb" : "ycc";
}

/** Each chunk starts with its number and the count of chunks. */
export async function readProfile(layout: Layout): Promise<Uint8Array | null> {
  const chunks: Uint8Array[] = [];
  const segments = headerSegments(layout, "profile");
  if (segments.length > MAX_PROFILE_CHUNKS) throw new Refusal("tooComplex", "too many profile chunks");
  for (const segment of segments) {
    const payload = await payloadOf(layout, segment);
    if (payload.length > 0) chunks[payload[0]] ??= payload.subarray(2);
  }
  const profile = concat(chunks.filter(Boolean));
  return isProfile(profile) ? profile : null;
}
