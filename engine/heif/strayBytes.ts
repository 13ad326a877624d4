import { hasText, latin1 } from "../bytes/fields";
import { subSource } from "../bytes/sources";
import type { MetadataReport } from "../format";
import type { Job } from "../job";
import { classifyXmp } from "../metadata/xmp";
import type { Source } from "../ports";
import { isBlank, type Span } from "./boxes";
import { LIMITS } from "./limits";
import type { Heif } from "./model";

const SCAN_BYTES = 64 * 1024;
/** XMP Specification, part 3, 1.2.7.1. */
const XMP_UUID = "\xbe\x7a\xcf\xcb\x97\xa9\x42\xe8\x9c\x71\x99\x94\x91\xe3\xaf\xac";
/** Where QuickTime, 3GPP and Apple put a recording's position. */
const TRACK_LOCATION = /\xa9xyz|\0\0[^]{2}loci|location\.ISO6709/;

/** Reports what no item holds: vendors' boxes, motion video, trailers, and what editors leave in the stores. */
export async function classifyStrayBytes(
  file: Source,
  heif: Heif,
  report: MetadataReport,
  job: Job,
): Promise<void> {
  for (const { type, start, length } of heif.regions) {
    const isXmp = type === "xml " || (type === "uuid" && hasText(await file.read(start, 16), XMP_UUID));
    if (isXmp) await classifyXmp(subSource(file, start, Math.min(length, LIMITS.metadataBytes)), report, job);
    if (type === "moov") await classifyTracks(subSource(file, start, length), report);
  }
  if (report.categories.has("xmp")) return;

  await job.checkpoint();
  const extents = [...heif.items.values()].flatMap((item) => item.extents);
  // An etyp box only lists more brands.
  const regions = heif.regions.filter(({ type }) => type !== "etyp");
  for (const { start, length } of uncovered(regions, extents)) {
    for (let at = 0; at < length; at += SCAN_BYTES) {
      if (isBlank(await file.read(start + at, Math.min(SCAN_BYTES, length - at)))) continue;
      report.categories.add("xmp");
      return;
    }
  }
}

async function classifyTracks(moov: Source, report: MetadataReport): Promise<void> {
  for (let at = 0; at < Math.min(moov.size, LIMITS.metadataBytes); at += SCAN_BYTES / 2) {
    if (TRACK_LOCATION.test(latin1(await moov.read(at, SCAN_BYTES)))) report.categories.add("location");
  }
}

/** The parts of `regions`, which never overlap each other, that lie in none of `covers`. */
function uncovered(regions: Span[], covers: Span[]): Span[] {
  const byStart = (a: Span, b: Span): number => a.start - b.start;
  const gaps: Span[] = [];
  let next = 0;
  let coveredTo = 0;
  covers.sort(byStart);
  for (const region of regions.sort(byStart)) {
    const end = region.start + region.length;
    coveredTo = Math.max(coveredTo, region.start);
    for (; next < covers.length && covers[next].start < end; next++) {
      const { start, length } = covers[next];
      if (start > coveredTo) gaps.push({ start: coveredTo, length: start - coveredTo });
      coveredTo = Math.max(coveredTo, start + length);
    }
    if (end > coveredTo) gaps.push({ start: coveredTo, length: end - coveredTo });
  }
  return gaps;
}
