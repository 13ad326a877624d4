import { copyInto, memorySource } from "../bytes/sources";
import type { Job } from "../job";
import { differs } from "../metadata/density";
import type { Drawing } from "../metadata/drawing";
import type { Sink, Source } from "../ports";
import { type ExtraPicture, findExtraPictures } from "./extraPictures";
import type { Header, Picture } from "./header";
import { type Keeping, type KeptSegment, keptBytes, keptSegments } from "./keep";
import { applicationBytes, END_BYTES, START_BYTES } from "./markers";
import { mpfPayload } from "./mpf";
import { headerSegments, isCoding, sourceOf } from "./segments";

/** A picture and what stays of its application segments. */
export interface Stripped {
  readonly picture: Picture;
  readonly kept: readonly KeptSegment[];
  /** Tables and scans to write in place of the picture's own. */
  readonly coding?: readonly Uint8Array[];
}

/** One plan serves both cleaning and findings, so the two cannot disagree. */
export interface CleanPlan {
  readonly main: Stripped;
  readonly gainMap: Stripped | null;
  readonly extras: readonly ExtraPicture[];
}

export async function strip(picture: Picture, keeping: Keeping): Promise<Stripped> {
  return { picture, kept: await keptSegments(picture, keeping) };
}

/** The orientation, and the density and Adobe RGB hint where nothing else tells the same. */
export function drawingToKeep({ drawing, profile, components, jfifDensity }: Header): Partial<Drawing> {
  return {
    orientation: drawing.orientation,
    density: differs(drawing.density, jfifDensity) ? drawing.density : null,
    isAdobeRgb: drawing.isAdobeRgb && !profile && components.length === 3,
  };
}

export async function planClean(picture: Picture, job: Job): Promise<CleanPlan> {
  const extras = await findExtraPictures(picture, job);
  const drawing = drawingToKeep(picture.header);
  const map = extras.find((extra) => extra.role === "gainMap")?.picture;
  if (!map) return { main: await strip(picture, { profile: true, drawing }), gainMap: null, extras };

  const gainMap = await strip(map, { profile: true, drawing: drawingToKeep(map.header), gainMap: "self" });
  const { appleHdr } = picture.header.drawing;
  const gainMapBytes = sizeOfStripped(gainMap);
  const main = await strip(picture, {
    profile: true,
    drawing: { ...drawing, appleHdr },
    gainMap: gainMapBytes,
  });
  return { main: withIndex(main, gainMapBytes), gainMap, extras };
}

function withIndex(main: Stripped, gainMapBytes: number): Stripped {
  const blank = mpfPayload(0, 0, 0);
  const segmentBytes = applicationBytes("mpf", blank).length;
  const segmentStart = main.kept.reduce((sum, kept) => sum + keptBytes(kept).length, START_BYTES.length);
  const payloadStart = segmentStart + segmentBytes - blank.length;
  const payload = mpfPayload(sizeOfStripped(main) + segmentBytes, gainMapBytes, payloadStart);
  const [original] = headerSegments(main.picture, "mpf");
  return { ...main, kept: [...main.kept, { kind: "mpf", payload, original }] };
}

/** The pieces of the result in order. */
export function partsOf({ picture, kept, coding }: Stripped): Source[] {
  return [
    ...[START_BYTES, ...kept.map(keptBytes)].map(memorySource),
    ...(coding?.map(memorySource) ??
      picture.segments.filter(isCoding).map((segment) => sourceOf(picture, segment))),
    memorySource(END_BYTES),
  ];
}

function sizeOf(parts: readonly Source[]): number {
  return parts.reduce((sum, part) => sum + part.size, 0);
}

export function sizeOfStripped(stripped: Stripped): number {
  return sizeOf(partsOf(stripped));
}

export async function writeStripped(sink: Sink, stripped: Stripped): Promise<void> {
  for (const part of partsOf(stripped)) await copyInto(sink, part);
}
