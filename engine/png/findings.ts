import { emptyReport, type MetadataReport } from "../format";
import type { Job } from "../job";
import { classifyExif } from "../metadata/exif";
import { type Chunk, dataOf, type Png } from "./chunks";
import { keptChunks } from "./kept";
import { MAX_SORTED_BLOCKS, MAX_SORTED_BYTES } from "./limits";
import { type Budget, classifyText } from "./text";

const TEXT_TYPES = ["tEXt", "zTXt", "iTXt"];
/** ImageMagick wrote "exIf" before the chunk was registered. */
const EXIF_TYPES = ["eXIf", "exIf"];

/** Sorts all that the allow-list leaves out. */
export async function findMetadata(png: Png, job: Job): Promise<MetadataReport> {
  const report = emptyReport();
  const budget = newBudget();
  const allowed = await keptChunks(png, job);
  let keptCount = 0;
  for (const chunk of png.chunks) {
    const { type } = chunk;
    const kept = allowed[keptCount].start === chunk.start ? allowed[keptCount++] : undefined;
    if (kept && type === "iCCP") report.notes.add("profileStays");
    if (kept && type === "eXIf") report.notes.add("orientationStays");

    if (kept?.toldOfDevice) report.categories.add("device");
    else if (!kept || (kept.newData && chunk.size > 0)) await classifyChunk(png, chunk, budget, report, job);
    if (job.isDue()) await job.checkpoint();
  }
  if (png.hasTrailer) report.categories.add("xmp");
  return report;
}

export function newBudget(): Budget {
  return { bytes: MAX_SORTED_BYTES, blocks: MAX_SORTED_BLOCKS };
}

/** Sorts a chunk that does not stay as it is. */
export async function classifyChunk(
  png: Pick<Png, "file">,
  chunk: Chunk,
  budget: Budget,
  report: MetadataReport,
  job: Job,
): Promise<void> {
  const { type } = chunk;
  if (EXIF_TYPES.includes(type) && budget.blocks-- > 0) {
    classifyExif(await dataOf(png, chunk, MAX_SORTED_BYTES), report);
  } else if (TEXT_TYPES.includes(type)) await classifyText(png, chunk, budget, report, job);
  else report.categories.add(type === "tIME" ? "dates" : "xmp");
}
