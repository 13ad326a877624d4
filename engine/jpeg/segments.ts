import { readUint } from "../bytes/fields";
import { subSource } from "../bytes/sources";
import type { Job } from "../job";
import { type Reason, Refusal } from "../outcomes";
import type { Source } from "../ports";
import { MAX_SCANS, MAX_SEGMENTS } from "./limits";
import { kindOf, LONGEST_SIGNATURE, MARKER, type SegmentKind, signatureLength } from "./markers";

const FIRST_STEP_BYTES = 64;
const LONGEST_STEP_BYTES = 128 * 1024;
const LOWEST_MARKER = 0xc0;

export interface Segment {
  readonly kind: SegmentKind;
  /** Zero for stray bytes. */
  readonly marker: number;
  readonly start: number;
  /** After the marker, the length and any signature. */
  readonly payloadStart: number;
  readonly payloadEnd: number;
  /** A scan's coded data runs from `payloadEnd` to here. */
  readonly end: number;
}

/** Where the parts of one picture lie in its source. */
export interface Layout {
  readonly source: Source;
  readonly segments: readonly Segment[];
  /** Just past the end marker; null when the source ends before it, or only headers were read. */
  readonly end: number | null;
}

export function isCoding({ kind }: Pick<Segment, "kind">): boolean {
  return kind === "frame" || kind === "table" || kind === "scan";
}

export function payloadOf({ source }: Layout, segment: Segment): Promise<Uint8Array> {
  return source.read(segment.payloadStart, segment.payloadEnd - segment.payloadStart);
}

export function sourceOf({ source }: Layout, segment: Segment): Source {
  return subSource(source, segment.start, segment.end - segment.start);
}

/** The segments of a kind ahead of the first scan. Readers ignore application segments after it. */
export function headerSegments({ segments }: Layout, kind: SegmentKind): Segment[] {
  const firstScan = segments.findIndex((segment) => segment.kind === "scan");
  return segments.slice(0, firstScan < 0 ? undefined : firstScan).filter((segment) => segment.kind === kind);
}

/** A layout as far as it could be followed. */
export interface Walk extends Layout {
  /** What stopped it. A source that ends among the scans is no fault, but leaves the layout without an end. */
  readonly fault: Refusal | null;
}

export function layoutOf({ fault, ...layout }: Walk): Layout {
  if (fault) throw fault;
  return layout;
}

/** Up to the first scan's header. */
export async function readHeaderLayout(source: Source, job: Job): Promise<Layout> {
  return layoutOf(await walkSegments(source, "headers", job));
}

/** Walks a picture by its own lengths and markers, so an end marker inside a thumbnail does not end it. */
export async function walkSegments(source: Source, extent: "headers" | "whole", job: Job): Promise<Walk> {
  const segments: Segment[] = [];
  const stopAt = (reason: Reason, detail?: string): Walk => {
    return { source, segments, end: null, fault: new Refusal(reason, detail) };
  };
  let scanCount = 0;
  let at = 0;
  for (let count = 0; ; count++) {
    if (count > MAX_SEGMENTS || scanCount > MAX_SCANS) return stopAt("tooComplex", "too many segments");
    const start = await findMarker(source, at, job);
    if (start > at) {
      segments.push({ kind: "other", marker: 0, start: at, payloadStart: at, payloadEnd: start, end: start });
    }
    const head = await source.read(start, 4 + LONGEST_SIGNATURE);
    const marker = head[1];
    if (head.length < 2) break;
    if ((marker === MARKER.start) !== (count === 0)) return stopAt("damaged", "misplaced start marker");
    at = start + 2;
    if (marker === MARKER.start) continue;
    if (marker === MARKER.end) {
      return scanCount === 0 ? stopAt("damaged", "no scan") : { source, segments, end: at, fault: null };
    }

    const length = readUint(head, 2, 2);
    if (length < 2) return stopAt("damaged", "a segment is shorter than its length field");
    const kind = kindOf(marker, head.subarray(4, 2 + length));
    const [payloadStart, payloadEnd] = [start + 4 + signatureLength(kind), at + length];
    if (!(payloadEnd <= source.size)) {
      const end = source.size;
      if (!isCoding({ kind }) && payloadStart < end) {
        segments.push({ kind, marker, start, payloadStart, payloadEnd: end, end });
      }
      break;
    }
    if (kind === "foreign") return stopAt("unsupportedStructure", "a hierarchical or JPEG-LS picture");
    at = kind === "scan" && extent === "whole" ? await findMarker(source, payloadEnd, job) : payloadEnd;
    segments.push({ kind, marker, start, payloadStart, payloadEnd, end: at });
    if (kind === "scan") scanCount++;
    if (kind === "scan" && extent === "headers") break;
  }
  if (scanCount === 0) return stopAt(at === 0 ? "damaged" : "cutOff");
  return { source, segments, end: null, fault: null };
}

/** The offset of the next marker other than a restart, or the source's size. */
async function findMarker(source: Source, from: number, job: Job): Promise<number> {
  let step = FIRST_STEP_BYTES;
  for (let at = from; at < source.size; at += step, step = Math.min(step * 16, LONGEST_STEP_BYTES)) {
    if (job.isDue()) await job.checkpoint();
    const index = markerIndex(await source.read(at, step + 1));
    if (index >= 0) return at + index;
  }
  return source.size;
}

function markerIndex(bytes: Uint8Array): number {
  const { firstRestart, lastRestart } = MARKER;
  for (let at = bytes.indexOf(0xff); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
    const code = bytes[at + 1];
    if (code >= LOWEST_MARKER && code < 0xff && (code < firstRestart || code > lastRestart)) return at;
  }
  return -1;
}
