import type { Job, OpenFile } from "../job";
import { unlessRefused } from "../outcomes";
import { FORMATS } from "./formats";
import type { FileKind } from "./kinds";

/**
 * The result for a file that Compress could not make smaller, or null where the original's bytes will do. They never
 * do if they hold a location: then a few more bytes are accepted, and a picture that cannot be cleaned is refused.
 */
export async function strippedCopy(
  kind: FileKind,
  original: OpenFile,
  compressed: OpenFile | null,
  job: Job,
): Promise<OpenFile | null> {
  const format = FORMATS[kind];
  const { categories } = await format.findMetadata(original, job);
  const hasLocation = categories.has("location");
  // Compress takes a PDF's location out by itself. Cleaning would take its title and author too.
  if (kind === "pdf") return hasLocation ? compressed : null;
  if (categories.size === 0) return null;
  const cleaning = format.clean(original, job);
  const path = await (hasLocation ? cleaning : unlessRefused(cleaning));
  const cleaned = path === null ? null : await job.open(path);
  return cleaned && (hasLocation || cleaned.size <= original.size) ? cleaned : null;
}
