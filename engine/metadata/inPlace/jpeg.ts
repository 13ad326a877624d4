import { concat } from "../../bytes/sinks";
import { memorySource, subSource } from "../../bytes/sources";
import { classifySegment } from "../../jpeg/findings";
import { exifBlockOf, readProfile } from "../../jpeg/header";
import { trimJfif } from "../../jpeg/jfif";
import { isCoding, type Layout, payloadOf, type Segment, walkSegments } from "../../jpeg/segments";
import type { Source } from "../../ports";
import { isPadding } from "../padding";
import { type Blanking, checkProfile, drawingBlock } from "./blanking";

/** A segment's marker and length. With zeros after them, readers skip it. */
const FRAMING_BYTES = 4;

/** For a JPEG that is cut off or damaged, or that lies at `offset` in a raw file. */
export async function blankJpeg(source: Source, blanking: Blanking, offset = 0): Promise<void> {
  const { job, found, patches } = blanking;
  const walk = await walkSegments(source, "whole", job);
  const trailer = subSource(source, walk.end ?? source.size, source.size);
  if ((walk.fault && walk.fault.reason !== "cutOff") || !(await isPadding(trailer, job))) {
    blanking.isPartial = true;
  }
  const profile = await readProfile(walk);
  if (profile) await checkProfile(memorySource(profile), blanking);

  let isPastHeaders = false;
  for (const segment of walk.segments) {
    const { kind, marker, start, payloadStart, end } = segment;
    isPastHeaders ||= kind === "scan";
    if (isCoding(segment) || kind === "adobe" || (kind === "profile" && profile)) continue;
    // In a damaged picture, these may be coded data.
    if (isPastHeaders || marker === 0) {
      blanking.isPartial = true;
      continue;
    }
    await classifySegment(walk, segment, undefined, found, job);
    const bytes = await keptPayload(walk, segment);
    const from = bytes.length > 0 ? payloadStart : start + FRAMING_BYTES;
    patches.push({ start: offset + from, end: offset + end, bytes });
    await job.checkpoint();
  }
}

async function keptPayload(layout: Layout, segment: Segment): Promise<Uint8Array> {
  if (segment.kind === "jfif") return trimJfif(await payloadOf(layout, segment), false);
  const block = segment.kind === "exif" ? await exifBlockOf(layout, segment) : new Uint8Array(0);
  const drawing = drawingBlock(block, block.length);
  return drawing.length > 0 ? concat([new Uint8Array(1), drawing]) : drawing;
}
