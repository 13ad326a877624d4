import { hasText, latin1 } from "../bytes/fields";
import { MemorySink } from "../bytes/sinks";
import { memorySource, subSource } from "../bytes/sources";
import { inflateInto } from "../bytes/zlib";
import type { Category, MetadataReport } from "../format";
import type { Job } from "../job";
import { classifyExif } from "../metadata/exif";
import { classifyPhotoshop } from "../metadata/iptc";
import { SLICE_BYTES } from "../metadata/limits";
import { classifyXmp } from "../metadata/xmp";
import { endsFile } from "../outcomes";
import type { Source } from "../ports";
import { type Chunk, dataOf, type Png } from "./chunks";

/** Room for the keyword, and for iTXt's language and translated keyword. */
const LEAD_BYTES = 512;
const XMP_KEYWORD = "XML:com.adobe.xmp";
/** How ImageMagick, GIMP and Exiv2 store a JPEG's blocks: a name, a length, then lines of hex. */
const RAW_PROFILE = /^Raw profile type (exif|app1|xmp|iptc|8bim)$/i;

/** The keywords of PNG clause 11.3.3.1, and the "exif:Make" kind that ImageMagick writes. The first match counts. */
const KEYWORDS: readonly (readonly [Category, RegExp])[] = [
  ["location", /(latitude|longitude|location|\bcity|\bcountry|\bGPS(Position|Coordinates)?)$/i],
  ["thumbnail", /thumbnail|preview/i],
  ["dates", /\bdate|(creation|modification|modify|create).?(time|date)|timestamp|MTime/i],
  ["author", /author|artist|copyright|owner|creator$/i],
  ["software", /software|creatortool/i],
  ["device", /^source$|\b(make|model|lens|camera|device)|serialnumber/i],
];

/** What is left of the limits on sorting one file. */
export interface Budget {
  bytes: number;
  blocks: number;
}

/** Sorts a tEXt, zTXt or iTXt chunk. It always gives a category. */
export async function classifyText(
  png: Pick<Png, "file">,
  chunk: Chunk,
  budget: Budget,
  report: MetadataReport,
  job: Job,
): Promise<void> {
  const lead = await dataOf(png, chunk, LEAD_BYTES);
  const keyword = latin1(lead, 0, Math.max(0, lead.indexOf(0)));
  const profileType = RAW_PROFILE.exec(keyword)?.[1].toLowerCase();
  if ((keyword !== XMP_KEYWORD && !profileType) || budget.blocks-- <= 0) {
    report.categories.add(KEYWORDS.find(([, pattern]) => pattern.test(keyword))?.[0] ?? "xmp");
    return;
  }
  const text = await textOf(png, chunk, lead, budget, job);
  if (!profileType) return classifyXmp(text, report, job);

  const block = await rawProfileIn(text, job);
  if (profileType === "xmp" || hasText(block, "http:")) await classifyXmp(memorySource(block), report, job);
  else if (profileType === "iptc" || profileType === "8bim") classifyPhotoshop(block, report);
  else classifyExif(block, report);
  report.categories.add("xmp");
}

async function textOf(
  png: Pick<Png, "file">,
  chunk: Chunk,
  lead: Uint8Array,
  budget: Budget,
  job: Job,
): Promise<Source> {
  let start = lead.indexOf(0) + 1;
  const isPacked = chunk.type === "zTXt" || (chunk.type === "iTXt" && lead[start] === 1);
  if (chunk.type === "zTXt") start++;
  if (chunk.type === "iTXt") start = lead.indexOf(0, lead.indexOf(0, start + 2) + 1) + 1;
  const stored = subSource(png.file, chunk.start + start, chunk.size - start);
  if (!isPacked) return stored;
  const text = new MemorySink();
  // Damaged or overlong text is sorted as far as it goes.
  await inflateInto(text, stored, budget.bytes, job).catch((error: unknown) => {
    if (endsFile(error)) throw error;
  });
  budget.bytes -= text.size;
  return memorySource(text.bytes());
}

async function rawProfileIn(text: Source, job: Job): Promise<Uint8Array> {
  const lines = latin1(await text.read(0, 2 * SLICE_BYTES));
  const hex = lines.replace(/^\n?[^\n]*\n *\d+/, "").replace(/\s/g, "");
  await job.checkpoint();
  const block = new Uint8Array(hex.length >> 1).map((_, at) => parseInt(hex.slice(2 * at, 2 * at + 2), 16));
  await job.checkpoint();
  return block;
}
