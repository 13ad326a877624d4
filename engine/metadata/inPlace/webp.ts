import { latin1, latin1Bytes, readUint } from "../../bytes/fields";
import type { Source } from "../../ports";
import { classifyExif } from "../exif";
import { MAX_IN_PLACE_PARTS, SLICE_BYTES } from "../limits";
import { classifyUnknown, isPadding } from "../padding";
import { classifyXmp } from "../xmp";
import { type Blanking, checkProfile, drawingBlock, partOf } from "./blanking";

/** RFC 9649, section 2. */
const FILE_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const PICTURE_CHUNKS = ["VP8 ", "VP8L", "VP8X", "ALPH", "ANIM", "ANMF"];
const FLAGS_AT = FILE_HEADER_BYTES + CHUNK_HEADER_BYTES;
const EXIF_FLAG = 0x08;
const XMP_FLAG = 0x04;
/** RIFF's name for a chunk that only fills space. */
const FILLER = latin1Bytes("JUNK");
const MAX_EXIF_BYTES = 16 * SLICE_BYTES;

export async function blankWebp(file: Source, blanking: Blanking): Promise<void> {
  const { job, found, patches } = blanking;
  let keepsExif = false;
  let at = FILE_HEADER_BYTES;
  for (let count = 0; count < MAX_IN_PLACE_PARTS; count++) {
    const header = await file.read(at, CHUNK_HEADER_BYTES);
    const name = latin1(header, 0, 4);
    if (header.length < CHUNK_HEADER_BYTES || !/^\w[\w ]{3}$/.test(name)) break;
    const size = readUint(Uint8Array.from(header.subarray(4)).reverse(), 0, 4);
    const range = { start: at + CHUNK_HEADER_BYTES, end: at + CHUNK_HEADER_BYTES + size };
    const body = partOf(file, range);
    if (name === "ICCP") await checkProfile(body, blanking);
    else if (!PICTURE_CHUNKS.includes(name)) {
      const exif = name === "EXIF" ? await body.read(0, MAX_EXIF_BYTES) : new Uint8Array(0);
      if (name === "EXIF") classifyExif(exif, found);
      else await (name === "XMP " ? classifyXmp : classifyUnknown)(body, found, job);
      const bytes = drawingBlock(exif, body.size);
      patches.push({ ...range, bytes });
      if (bytes.length > 0) keepsExif = true;
      else patches.push({ start: at, end: at + FILLER.length, bytes: FILLER });
    }
    at = range.end + (size % 2);
    if (job.isDue()) await job.checkpoint();
  }
  if (!(await isPadding(partOf(file, { start: at, end: file.size }), job))) blanking.isPartial = true;

  const first = await file.read(0, FLAGS_AT + 1);
  if (latin1(first, FILE_HEADER_BYTES, FILE_HEADER_BYTES + 4) !== "VP8X") return;
  const flags = first[FLAGS_AT] & ~XMP_FLAG & ~(keepsExif ? 0 : EXIF_FLAG);
  patches.push({ start: FLAGS_AT, end: FLAGS_AT + 1, bytes: Uint8Array.of(flags) });
}
