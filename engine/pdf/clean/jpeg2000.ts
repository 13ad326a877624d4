import { hasText, latin1, readUint } from "../../bytes/fields";
import { joinedSource } from "../../bytes/joinedSource";
import { memorySource, subSource } from "../../bytes/sources";
import type { MetadataReport } from "../../format";
import { box, LONG_HEADER_BYTES, readBoxHeader } from "../../heif/boxes";
import type { Job } from "../../job";
import { classifyExif } from "../../metadata/exif";
import { cleanProfile } from "../../metadata/icc";
import { classifyXmp } from "../../metadata/xmp";
import { Refusal } from "../../outcomes";
import type { Source } from "../../ports";
import { MAX_HELD_BYTES, MAX_PICTURE_PARTS } from "../limits";

/** Beside the header and the codestream (ISO 15444-1, annex I; ISO 15444-2, annex M). */
const DRAWING_BOXES = new Set(["jP  ", "ftyp", "rreq", "jpch", "jplh", "comp", "drep"]);
const CODESTREAM_START = 0xff4f;
const FIRST_TILE = 0xff90;
const COMMENT = 0xff64;
/** The marker, the length and the kind of text. */
const COMMENT_HEAD_BYTES = 6;
/** The method, the precedence and the approximation come before a profile. */
const COLOUR_FIELDS_BYTES = 3;
const SPACE_BYTE = 0x20;
const EXIF_UUID = "JpgTiffExif->JP2";
const LONGEST_EXIF_BYTES = 256 * 1024;

/**
 * Drops every box that does not draw the picture, and blanks the comments in the codestream's main header.
 * Gives the same source where there is nothing to change.
 */
export async function stripJpeg2000(picture: Source, job: Job, report?: MetadataReport): Promise<Source> {
  if (readUint(await picture.read(0, 2), 0, 2) === CODESTREAM_START)
    return withBlankComments(picture, report);
  const parts: Source[] = [];
  let hasCodestream = false;
  let hasChanged = false;
  for (let at = 0, count = 0; at < picture.size; count++) {
    if (count > MAX_PICTURE_PARTS) throw new Refusal("tooComplex", "too many boxes");
    const header = readBoxHeader(await picture.read(at, LONG_HEADER_BYTES), 0, picture.size - at);
    if (!header) break;
    const head = subSource(picture, at, header.headerBytes);
    const body = subSource(picture, at + header.headerBytes, header.bodyBytes);
    if (header.type === "jp2c") {
      const codestream = await withBlankComments(body, report);
      parts.push(head, codestream);
      hasCodestream = true;
      hasChanged ||= codestream !== body;
    } else if (header.type === "jp2h") {
      const cleaned = await withCleanProfiles(body, report);
      parts.push(...(cleaned ? [memorySource(cleaned)] : [head, body]));
      hasChanged ||= cleaned !== null;
    } else if (DRAWING_BOXES.has(header.type)) parts.push(head, body);
    else if (report) await classifyBox(body, report, job);
    at += head.size + body.size;
  }
  // Such as one in fragments, which is found by offsets that dropping a box would break.
  if (!hasCodestream) throw new Refusal("unsupportedStructure", "a JPEG 2000 picture has no codestream box");
  const bare = joinedSource(parts);
  return hasChanged || bare.size < picture.size ? bare : picture;
}

/** The header box anew, or null where no colour profile in it changes. */
async function withCleanProfiles(body: Source, report?: MetadataReport): Promise<Uint8Array | null> {
  const bytes = await body.read(0, MAX_HELD_BYTES);
  const boxes: Uint8Array[] = [];
  let hasChanged = false;
  for (let at = 0; at < bytes.length;) {
    if (boxes.length > MAX_PICTURE_PARTS) throw new Refusal("tooComplex", "too many boxes");
    const header = readBoxHeader(bytes, at, bytes.length - at);
    if (!header) break;
    const start = at + header.headerBytes;
    const end = start + header.bodyBytes;
    const profile = bytes.subarray(start + COLOUR_FIELDS_BYTES, end);
    const cleaned = header.type === "colr" ? cleanProfile(profile) : profile;
    const fields = bytes.subarray(start, start + COLOUR_FIELDS_BYTES);
    boxes.push(cleaned === profile ? bytes.subarray(at, end) : box("colr", [fields, cleaned]));
    hasChanged ||= cleaned !== profile;
    at = end;
  }
  if (hasChanged) report?.categories.add("device");
  return hasChanged ? box("jp2h", boxes) : null;
}

/** A comment keeps its length, so that nothing in the codestream moves. */
async function withBlankComments(codestream: Source, report?: MetadataReport): Promise<Source> {
  const parts: Source[] = [];
  let copiedUpTo = 0;
  for (let at = 2, count = 0; ; count++) {
    if (count > MAX_PICTURE_PARTS) throw new Refusal("tooComplex", "too many header segments");
    const head = await codestream.read(at, 4);
    const marker = readUint(head, 0, 2);
    if (head.length < 4 || head[0] !== 0xff || marker === FIRST_TILE) break;
    const textStart = at + COMMENT_HEAD_BYTES;
    at += 2 + readUint(head, 2, 2);
    const text = marker === COMMENT ? await codestream.read(textStart, Math.max(0, at - textStart)) : null;
    if (!text || !/[^ ]/.test(latin1(text))) continue;
    // Encoders name themselves here.
    report?.categories.add("software");
    const blank = memorySource(new Uint8Array(text.length).fill(SPACE_BYTE));
    parts.push(subSource(codestream, copiedUpTo, textStart - copiedUpTo), blank);
    copiedUpTo = at;
  }
  return parts.length > 0
    ? joinedSource([...parts, subSource(codestream, copiedUpTo, codestream.size)])
    : codestream;
}

async function classifyBox(body: Source, report: MetadataReport, job: Job): Promise<void> {
  const isExif = hasText(await body.read(0, EXIF_UUID.length), EXIF_UUID);
  if (isExif) classifyExif(await body.read(EXIF_UUID.length, LONGEST_EXIF_BYTES), report);
  else await classifyXmp(body, report, job);
}
