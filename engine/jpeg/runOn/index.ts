import { hasText, latin1, readUint } from "../../bytes/fields";
import { subSource } from "../../bytes/sources";
import type { Job } from "../../job";
import { unlessRefused } from "../../outcomes";
import type { Source } from "../../ports";
import { isCoding, type Segment, type Walk, walkSegments } from "../segments";
import { findLastBlock, type LastBlock } from "./lastBlock";

/** Encoders flush up to a word of bits after the last block. */
const FLUSHED_BYTES = 8;
const TAIL_BYTES = 2048;
/** A name or a date. Coded data seldom spells so many letters and digits in a row. */
const WORD_BYTES = 12;
const IS_WORD_BYTE = new Uint8Array(256).map((_, byte) =>
  Number(/[\w :;.,="/<>-]/.test(String.fromCharCode(byte))),
);
/** Samsung's index: "SEFH", a version and a count, then a row a field. Its length and "SEFT" end the file. */
const SAMSUNG_ROW_BYTES = 12;
const MAX_SAMSUNG_INDEX_BYTES = 4096;

/**
 * Some writers end the last scan with no marker, and go straight on to a trailer. So where the markers leave doubt,
 * the picture ends with its last block. A picture that lacks blocks stays as its markers give it.
 */
export async function walkPicture(source: Source, job: Job): Promise<Walk> {
  const trailerStart = await samsungTrailerStart(source);
  const walk = { ...(await walkSegments(subSource(source, 0, trailerStart), "whole", job)), source };
  if (walk.fault?.reason === "tooComplex" || (await endsPlainly(walk))) return walk;
  const last = await unlessRefused(findLastBlock(walk, job));
  if (!last) return walk;

  const { scan, end } = last;
  const index = walk.segments.indexOf(scan);
  const fillsScan = scan.end - end <= FLUSHED_BYTES;
  if (fillsScan && walk.end !== null && !walk.segments.slice(index + 1).some(isCoding)) return walk;
  const isLastThing = fillsScan && scan.end === trailerStart;
  if (!isLastThing && !(await looksFinished(source, last))) return walk;
  return { source, segments: [...walk.segments.slice(0, index), { ...scan, end }], end, fault: null };
}

/** Whether only tables and scans lead from the first scan to an end marker, with no text just ahead of it. */
async function endsPlainly({ source, segments, end }: Walk): Promise<boolean> {
  const scans = segments.slice(segments.findIndex(({ kind }) => kind === "scan"));
  const last: Segment | undefined = scans[scans.length - 1];
  if (
    end === null ||
    last?.kind !== "scan" ||
    scans.some(({ kind }) => kind !== "scan" && kind !== "table")
  ) {
    return false;
  }
  const tailStart = Math.max(last.payloadEnd, last.end - TAIL_BYTES);
  return !hasWord(await source.read(tailStart, last.end - tailStart));
}

function hasWord(bytes: Uint8Array): boolean {
  // From the far end of each possible word, most bytes need no look.
  for (let end = WORD_BYTES, size = bytes.length; end <= size;) {
    let start = end;
    while (end - start < WORD_BYTES && IS_WORD_BYTE[bytes[start - 1]]) start--;
    if (end - start < WORD_BYTES) end = start + WORD_BYTES;
    else if (isWord(latin1(bytes, start, end++))) return true;
  }
  return false;
}

/** A flat area repeats a few bytes, and detail mixes cases and digits. */
function isWord(text: string): boolean {
  return new Set(text).size > 4 && /[a-z]{4}|[A-Z]{4}|\d{4}/.test(text);
}

/** What follows a cut can read as the missing blocks: text, or the zeros of a download that stopped. */
async function looksFinished(source: Source, { end, isPadded }: LastBlock): Promise<boolean> {
  const around = await source.read(end - WORD_BYTES, 2 * WORD_BYTES);
  const before = await source.read(Math.max(0, end - 3 * WORD_BYTES), 3 * WORD_BYTES);
  return isPadded && !hasWord(before) && around.some((byte) => byte !== around[0]);
}

/** The file's size where it has no such trailer, or an editor has left the index stale. */
async function samsungTrailerStart(source: Source): Promise<number> {
  const uint32At = (bytes: Uint8Array, at: number): number =>
    readUint(Uint8Array.from(bytes.subarray(at, at + 4)).reverse(), 0, 4);
  const footer = await source.read(Math.max(0, source.size - 8), 8);
  const indexBytes = uint32At(footer, 0);
  const indexStart = source.size - footer.length - indexBytes;
  if (!hasText(footer, "SEFT", 4) || indexBytes > MAX_SAMSUNG_INDEX_BYTES || indexStart < 0)
    return source.size;
  const index = await source.read(indexStart, indexBytes);
  let first = source.size;
  for (let row = SAMSUNG_ROW_BYTES; row + SAMSUNG_ROW_BYTES <= indexBytes; row += SAMSUNG_ROW_BYTES) {
    // A field starts with its type, as its row does.
    const start = indexStart - uint32At(index, row + 4);
    if (start > 0 && uint32At(await source.read(start, 4), 0) === uint32At(index, row)) {
      first = Math.min(first, start);
    }
  }
  return first;
}
