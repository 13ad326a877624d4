import { latin1 } from "../bytes/fields";
import { memorySource, subSource } from "../bytes/sources";
import type { MetadataReport } from "../format";
import type { Job } from "../job";
import { classifyExif } from "../metadata/exif";
import { classifyGainMapXmp } from "../metadata/gainMapXmp";
import { cleanProfile } from "../metadata/icc";
import { classifyPhotoshop } from "../metadata/iptc";
import { classifyUnknown } from "../metadata/padding";
import { classifyXmp } from "../metadata/xmp";
import type { CleanPlan, Stripped } from "./clean";
import { exifBlockOf } from "./header";
import { JFIF_DENSITY_BYTES } from "./jfif";
import { isCoding, type Layout, payloadOf, type Segment } from "./segments";

/** Reports what the plan leaves out: in the main picture, in the pictures after it, and around them. */
export async function classifyPlan(plan: CleanPlan, report: MetadataReport, job: Job): Promise<void> {
  const { main, gainMap, extras } = plan;
  const { source, end } = main.picture;
  await classifySegments(main, extras.length > 0, report, job);
  let at = end ?? source.size;
  for (const { picture, role, start, end: extraEnd } of extras) {
    await classifyUnknown(subSource(source, at, start - at), report, job);
    if (role !== "gainMap") report.categories.add(role === "preview" ? "thumbnail" : "xmp");
    await classifySegments(
      role === "gainMap" && gainMap ? gainMap : { picture, kept: [] },
      true,
      report,
      job,
    );
    at = extraEnd;
  }
  await classifyUnknown(subSource(source, at, source.size), report, job);
}

async function classifySegments(
  stripped: Stripped,
  isIndexExplained: boolean,
  report: MetadataReport,
  job: Job,
): Promise<void> {
  const { profile } = stripped.picture.header;
  if (profile && cleanProfile(profile) !== profile) report.categories.add("device");
  for (const segment of stripped.picture.segments) {
    if (isCoding(segment) || (segment.kind === "mpf" && isIndexExplained)) continue;
    if (segment.kind === "profile" && profile) continue;
    const stays = stripped.kept.find((each) => each.original === segment)?.payload;
    await classifySegment(stripped.picture, segment, stays, report, job);
    await job.checkpoint();
  }
}

/** `stays` is the payload that is kept in the segment's place, if any. */
export async function classifySegment(
  picture: Layout,
  segment: Segment,
  stays: Uint8Array | undefined,
  report: MetadataReport,
  job: Job,
): Promise<void> {
  const payload = (): Promise<Uint8Array> => payloadOf(picture, segment);
  switch (segment.kind) {
    case "exif":
      return classifyExif(await exifBlockOf(picture, segment), report);
    case "photoshop":
      return classifyPhotoshop(await payload(), report);
    case "xmp":
    case "extendedXmp":
      return stays
        ? classifyGainMapXmp(await payload(), report)
        : classifyXmp(memorySource(await payload()), report, job);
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
      return classifyUnknown(subSource(picture.source, start, segment.payloadEnd - start), report, job);
    }
  }
}
