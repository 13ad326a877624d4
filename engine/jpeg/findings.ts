import { latin1 } from "../bytes/fields";
import { memorySource, subSource } from "../bytes/sources";
import type { MetadataReport } from "../format";
import type { Job } from "../job";
import { sortExif } from "../metadata/exif";
import { sortGainMapXmp } from "../metadata/gainMapXmp";
import { sortPhotoshop } from "../metadata/iptc";
import { SLICE_BYTES } from "../metadata/limits";
import { sortXmp } from "../metadata/xmp";
import type { Source } from "../ports";
import { type CleanPlan, isCoding, type Stripped } from "./clean";
import { exifBlockOf } from "./header";
import { JFIF_DENSITY_BYTES } from "./keep";
import { payloadOf, type Segment } from "./segments";

/** Reports what the plan leaves out: in the main picture, in the pictures after it, and around them. */
export async function sortPlan(plan: CleanPlan, report: MetadataReport, job: Job): Promise<void> {
  const { main, gainMap, extras } = plan;
  const { source, end } = main.picture;
  await sortSegments(main, extras.length > 0, report, job);
  let at = end ?? source.size;
  for (const { picture, role, start, end: extraEnd } of extras) {
    await sortUnknown(subSource(source, at, start - at), report, job);
    if (role !== "gainMap") report.categories.add(role === "preview" ? "thumbnail" : "xmp");
    await sortSegments(role === "gainMap" && gainMap ? gainMap : { picture, kept: [] }, true, report, job);
    at = extraEnd;
  }
  await sortUnknown(subSource(source, at, source.size), report, job);
}

async function sortSegments(
  stripped: Stripped,
  isIndexExplained: boolean,
  report: MetadataReport,
  job: Job,
): Promise<void> {
  for (const segment of stripped.picture.segments) {
    if (isCoding(segment) || (segment.kind === "mpf" && isIndexExplained)) continue;
    if (segment.kind === "profile" && stripped.picture.header.profile) continue;
    await sortSegment(stripped, segment, report, job);
    await job.checkpoint();
  }
}

async function sortSegment(
  { picture, kept }: Stripped,
  segment: Segment,
  report: MetadataReport,
  job: Job,
): Promise<void> {
  const stays = kept.find((each) => each.original === segment)?.payload;
  const payload = (): Promise<Uint8Array> => payloadOf(picture, segment);
  switch (segment.kind) {
    case "exif":
      return sortExif(await exifBlockOf(picture, segment), report);
    case "photoshop":
      return sortPhotoshop(await payload(), report);
    case "xmp":
    case "extendedXmp":
      return stays
        ? sortGainMapXmp(await payload(), report)
        : sortXmp(memorySource(await payload()), report, job);
    case "jfifThumbnail":
      return void report.categories.add("thumbnail");
    case "jfif": {
      const jfif = await payload();
      if (jfif[JFIF_DENSITY_BYTES] * jfif[JFIF_DENSITY_BYTES + 1] > 0) report.categories.add("thumbnail");
      else if (!/^(AMPF)?\0*$/.test(latin1(jfif, JFIF_DENSITY_BYTES + 2))) report.categories.add("xmp");
      return;
    }
    default: {
      const start = segment.payloadStart + (stays?.length ?? 0);
      return sortUnknown(subSource(picture.source, start, segment.payloadEnd - start), report, job);
    }
  }
}

/** Padding says nothing. */
async function sortUnknown(bytes: Source, report: MetadataReport, job: Job): Promise<void> {
  for (let at = 0; at < bytes.size && !report.categories.has("xmp"); at += SLICE_BYTES) {
    if (/[^\0\xff\r\n ]/.test(latin1(await bytes.read(at, SLICE_BYTES)))) report.categories.add("xmp");
    await job.checkpoint();
  }
}
