import { hasText, readUint } from "../../bytes/fields";
import { joinedSource } from "../../bytes/joinedSource";
import { memorySource, subSource } from "../../bytes/sources";
import type { MetadataReport } from "../../format";
import { boxHeader, LONG_HEADER_BYTES, readBoxHeader } from "../../heif/boxes";
import type { Job } from "../../job";
import { sortExif } from "../../metadata/exif";
import { sortXmp } from "../../metadata/xmp";
import { Refusal } from "../../outcomes";
import type { Source } from "../../ports";
import { MAX_PICTURE_PARTS } from "../limits";

/** Beside the codestream (ISO 15444-1, annex I; ISO 15444-2, annex M). */
const DRAWING_BOXES = new Set(["jP  ", "ftyp", "rreq", "jp2h", "jpch", "jplh", "comp", "drep"]);
const CODESTREAM_START = 0xff4f;
const FIRST_TILE = 0xff90;
const COMMENT = 0xff64;
const EXIF_UUID = "JpgTiffExif->JP2";
const LONGEST_EXIF_BYTES = 256 * 1024;

/** Drops every box that does not draw the picture, and the comments in the codestream's main header. */
export async function stripJpeg2000(picture: Source, job: Job, report?: MetadataReport): Promise<Source> {
  if (readUint(await picture.read(0, 2), 0, 2) === CODESTREAM_START) return withoutComments(picture, report);
  const parts: Source[] = [];
  let hasCodestream = false;
  for (let at = 0, count = 0; at < picture.size; count++) {
    if (count > MAX_PICTURE_PARTS) throw new Refusal("tooComplex", "too many boxes");
    const header = readBoxHeader(await picture.read(at, LONG_HEADER_BYTES), 0, picture.size - at);
    if (!header) break;
    const body = subSource(picture, at + header.headerBytes, header.bodyBytes);
    const whole = subSource(picture, at, header.headerBytes + header.bodyBytes);
    if (header.type === "jp2c") {
      const codestream = await withoutComments(body, report);
      parts.push(
        ...(codestream === body ? [whole] : [memorySource(boxHeader("jp2c", codestream.size)), codestream]),
      );
      hasCodestream = true;
    } else if (DRAWING_BOXES.has(header.type)) parts.push(whole);
    else if (report) await sortBox(body, report, job);
    at += whole.size;
  }
  // Such as one in fragments, which is found by offsets that dropping a box would break.
  if (!hasCodestream) throw new Refusal("unsupportedStructure", "a JPEG 2000 picture has no codestream box");
  return joinedSource(parts);
}

async function withoutComments(codestream: Source, report?: MetadataReport): Promise<Source> {
  const parts: Source[] = [];
  let copiedUpTo = 0;
  for (let at = 2, count = 0; count < MAX_PICTURE_PARTS; count++) {
    const head = await codestream.read(at, 4);
    const marker = readUint(head, 0, 2);
    if (head.length < 4 || head[0] !== 0xff || marker === FIRST_TILE) break;
    const end = at + 2 + readUint(head, 2, 2);
    if (marker === COMMENT) {
      // Encoders name themselves here.
      report?.categories.add("software");
      parts.push(subSource(codestream, copiedUpTo, at - copiedUpTo));
      copiedUpTo = end;
    }
    at = end;
  }
  return parts.length > 0
    ? joinedSource([...parts, subSource(codestream, copiedUpTo, codestream.size)])
    : codestream;
}

async function sortBox(body: Source, report: MetadataReport, job: Job): Promise<void> {
  const isExif = hasText(await body.read(0, EXIF_UUID.length), EXIF_UUID);
  if (isExif) sortExif(await body.read(EXIF_UUID.length, LONGEST_EXIF_BYTES), report);
  else await sortXmp(body, report, job);
}
