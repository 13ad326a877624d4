import { latin1 } from "../bytes/fields";
import type { MetadataReport } from "../format";
import type { Job } from "../job";
import type { Source } from "../ports";
import { SLICE_BYTES } from "./limits";

export async function isPadding(bytes: Source, job: Job): Promise<boolean> {
  for (let at = 0; at < bytes.size; at += SLICE_BYTES) {
    if (/[^\0\xff\r\n ]/.test(latin1(await bytes.read(at, SLICE_BYTES)))) return false;
    await job.checkpoint();
  }
  return true;
}

/** Padding says nothing. */
export async function classifyUnknown(bytes: Source, report: MetadataReport, job: Job): Promise<void> {
  if (!report.categories.has("xmp") && !(await isPadding(bytes, job))) report.categories.add("xmp");
}
