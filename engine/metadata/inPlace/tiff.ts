import { hasText } from "../../bytes/fields";
import type { Job } from "../../job";
import { Refusal } from "../../outcomes";
import type { Source } from "../../ports";
import { isBlank } from "../exif";
import { categoryOfGpsTag, categoryOfTag, isAmong, TAG } from "../exifTags";
import { classifyIptc, classifyPhotoshop } from "../iptc";
import { SLICE_BYTES } from "../limits";
import { isPadding } from "../padding";
import { classifyXmp } from "../xmp";
import { type Blanking, checkProfile, partOf, type Range, without } from "./blanking";
import { blankJpeg } from "./jpeg";
import { type Directory, type DirectoryKind, type Row, TiffFile } from "./tiffFile";
import {
  DATA_TAGS,
  fateOf,
  PHOTOMETRIC_TAG,
  PREVIEW_TAG,
  SENSOR_PHOTOMETRICS,
  SENSOR_TAGS,
  SUBFILE_TYPE_TAG,
} from "./tiffTags";

const HEAD_BYTES = 16;
const PLAIN_VERSIONS = [42, 43];
/** More than this beside the pictures of a file with a maker note, and the note may hold the sensor's data. */
const MAX_NOTE_BYTES = 8 * SLICE_BYTES;
/** Writers align values, and do not always clear the bytes between them. */
const ALIGNMENT_BYTES = 8;

const rowOf = ({ rows }: Directory, tag: number): Row | undefined => rows.find((row) => row.tag === tag);
const sizeOf = (ranges: readonly Range[]): number =>
  ranges.reduce((sum, { start, end }) => sum + end - start, 0);

/** Takes the private entries out of each directory's table, and writes zeros over their values. */
export async function blankTiff(file: Source, blanking: Blanking): Promise<void> {
  const { job, patches } = blanking;
  const tiff = new TiffFile(file, await file.read(0, HEAD_BYTES));
  const directories = await tiff.directories(job);
  if (directories.length === 0) throw new Refusal("damaged", "no directory");
  const pictures = directories.filter(({ kind }) => kind === "picture");
  const data = await dataRanges(tiff, pictures, file.size, job);
  const isRaw = await isRawFile(tiff, directories, file.size - sizeOf(data), job);
  const kept: Range[] = [{ start: 0, end: tiff.headerBytes }, ...data];
  const dropped: Range[] = [];
  for (const directory of directories) {
    const { kind, start, end } = directory;
    const staying: Row[] = [];
    for (const row of directory.rows) {
      const fate = fateOf(row.tag, kind, isRaw);
      if (fate === "goes") await classifyRow(partOf(file, row), row, kind, blanking);
      else staying.push(row);
      if (fate === "doubtful") blanking.isPartial = true;
      if (row.tag === TAG.profile) await checkProfile(partOf(file, row), blanking);
      if (row.start < start || row.start >= end) (fate === "goes" ? dropped : kept).push(row);
      if (job.isDue()) await job.checkpoint();
    }
    (kind === "gps" ? dropped : kept).push(directory);
    if (kind !== "gps" && staying.length < directory.rows.length) {
      patches.push({ start, end, bytes: tiff.tableOf(directory, staying) });
    }
  }
  // A false length or offset must not reach what the picture needs.
  const blanks = without(dropped, kept);
  for (const blank of blanks) patches.push(blank);
  await job.checkpoint();
  if (sizeOf(blanks) < sizeOf(without(dropped, []))) blanking.isPartial = true;
  await job.checkpoint();
  await checkUnlinked(file, [...kept, ...dropped], blanking);
  await blankPreviews(file, tiff, pictures, data, blanking);
}

/** For each list of strips or tiles, the range from its first byte to its last. */
async function dataRanges(
  tiff: TiffFile,
  pictures: readonly Directory[],
  fileBytes: number,
  job: Job,
): Promise<Range[]> {
  const ranges: Range[] = [];
  for (const picture of pictures) {
    for (const [offsetsTag, lengthsTag] of DATA_TAGS) {
      const offsets = await tiff.numbers(rowOf(picture, offsetsTag), job);
      const lengths = await tiff.numbers(rowOf(picture, lengthsTag), job);
      let [start, end] = [fileBytes, 0];
      offsets.forEach((offset, index) => {
        // A tile with no data has the offset zero.
        if (offset === 0) return;
        start = Math.min(start, offset);
        end = Math.max(end, offset + (lengths[index] || fileBytes));
      });
      if (start < end) ranges.push({ start, end: Math.min(end, fileBytes) });
    }
  }
  return ranges;
}

async function isRawFile(
  tiff: TiffFile,
  directories: readonly Directory[],
  otherBytes: number,
  job: Job,
): Promise<boolean> {
  for (const directory of directories) {
    const [photometric] = await tiff.numbers(rowOf(directory, PHOTOMETRIC_TAG), job);
    if (SENSOR_PHOTOMETRICS.includes(photometric)) return true;
    if (directory.rows.some(({ tag }) => isAmong(SENSOR_TAGS, tag))) return true;
    if (rowOf(directory, TAG.makerNote) && otherBytes > MAX_NOTE_BYTES) return true;
    if (job.isDue()) await job.checkpoint();
  }
  return !PLAIN_VERSIONS.includes(tiff.version);
}

async function classifyRow(
  body: Source,
  row: Row,
  kind: DirectoryKind,
  { found, job }: Blanking,
): Promise<void> {
  if (row.tag === TAG.xmp) return classifyXmp(body, found, job);
  const value = await body.read(0, SLICE_BYTES);
  if (row.tag === TAG.iptc) return classifyIptc(value, found);
  if (row.tag === TAG.photoshop) return classifyPhotoshop(value, found);
  const category = (kind === "gps" ? categoryOfGpsTag : categoryOfTag)(row.tag);
  if (category && !isBlank({ ...row, value })) found.categories.add(category);
}

/** They may be an old directory, or data that a reader finds in a way of its own, so they stay. */
async function checkUnlinked(file: Source, linked: readonly Range[], blanking: Blanking): Promise<void> {
  for (const gap of without([{ start: 0, end: file.size }], linked)) {
    if (gap.end - gap.start < ALIGNMENT_BYTES) continue;
    blanking.isPartial ||= !(await isPadding(partOf(file, gap), blanking.job));
  }
}

/** A preview stays, and where it is a JPEG it can hold the position once more. */
async function blankPreviews(
  file: Source,
  tiff: TiffFile,
  pictures: readonly Directory[],
  data: readonly Range[],
  blanking: Blanking,
): Promise<void> {
  const ranges = [...data];
  for (const picture of pictures) {
    const [subfileType] = await tiff.numbers(rowOf(picture, SUBFILE_TYPE_TAG), blanking.job);
    const isThumbnail = picture !== pictures[0] && !rowOf(picture, PHOTOMETRIC_TAG);
    if (subfileType % 2 === 1 || isThumbnail) blanking.isPartial = true;
    const preview = rowOf(picture, PREVIEW_TAG);
    if (preview) ranges.push(preview);
  }
  for (const range of ranges) {
    const head = await file.read(range.start, 4);
    // One that starts with an application segment. A picture's own strips start with tables.
    const hasSegments = hasText(head, "\xff\xd8\xff") && head[3] >= 0xe0;
    if (hasSegments) await blankJpeg(partOf(file, range), blanking, range.start);
  }
}
