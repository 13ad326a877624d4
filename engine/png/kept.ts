import type { Job } from "../job";
import { buildExif, readDrawing } from "../metadata/drawing";
import { Refusal } from "../outcomes";
import { type Chunk, dataOf, leadingChunk, type Png } from "./chunks";
import { hasRightCrc } from "./crc";
import { channelsOf, GREY, GREY_ALPHA, type Header, INDEXED, RGB } from "./header";
import { MAX_SORTED_BYTES } from "./limits";
import { keptProfile } from "./keptProfile";

const FRAME_CONTROL_BYTES = 26;

/** A chunk that stays in a cleaned file. */
export interface KeptChunk extends Chunk {
  /** What is written in place of its own data. */
  readonly newData?: Uint8Array;
  /** Its profile told of one device or its owner. */
  readonly toldOfDevice?: boolean;
}

/** The size of each chunk that says how to draw a picture and may appear once (PNG clause 11). */
function settingSizes(header: Header): Record<string, number | undefined> {
  const isIndexed = header.colourType === INDEXED;
  const isGrey = header.colourType === GREY || header.colourType === GREY_ALPHA;
  const [sBIT, bKGD] = isIndexed ? [3, 1] : [channelsOf(header), isGrey ? 2 : 6];
  return { gAMA: 4, cHRM: 32, sRGB: 1, cICP: 4, mDCV: 24, mDCv: 24, cLLI: 8, cLLi: 8, pHYs: 9, sBIT, bKGD };
}

export function isAnimated(png: Png): boolean {
  return leadingChunk(png, "acTL")?.size === 8;
}

/** The allow-list, in file order. Viewers ignore a repeated or misshapen chunk, so it could only carry hidden data. */
export async function keptChunks(png: Png, job: Job): Promise<KeptChunk[]> {
  const sizes = settingSizes(png.header);
  const frameTypes = isAnimated(png) ? ["IDAT", "fcTL", "fdAT"] : ["IDAT"];
  const seen = new Set<string>();
  const kept: KeptChunk[] = [];
  for (const chunk of png.chunks) {
    const { type, size } = chunk;
    if (job.isDue()) await job.checkpoint();
    if (frameTypes.includes(type)) {
      if (type === "fcTL" && size !== FRAME_CONTROL_BYTES) throw new Refusal("damaged", "bad fcTL");
      kept.push(chunk);
    } else if (!seen.has(type)) {
      seen.add(type);
      if (type === "IEND") kept.push({ ...chunk, newData: new Uint8Array(0) });
      else if (type === "eXIf") kept.push(...(await orientationOnly(png, chunk)));
      else if (type === "iCCP") kept.push(...(await keptProfile(png, chunk, job)));
      else if (isPartOfPicture(png, chunk)) kept.push(chunk);
      else if (size === sizes[type] && (await hasRightCrc(png.file, chunk, job))) kept.push(chunk);
    }
  }
  return kept;
}

function isPartOfPicture(png: Png, { type, size }: Chunk): boolean {
  const { colourType } = png.header;
  if (type === "IHDR") return true;
  if (type === "acTL") return isAnimated(png);
  if (type === "PLTE") return colourType === INDEXED;
  if (type !== "tRNS") return false;
  if (colourType === INDEXED) return size <= 256;
  return (colourType === GREY || colourType === RGB) && size === 2 * channelsOf(png.header);
}

export async function orientationIn(png: Png, exif: Chunk | undefined): Promise<number> {
  return exif ? readDrawing(await dataOf(png, exif, MAX_SORTED_BYTES)).orientation : 1;
}

async function orientationOnly(png: Png, chunk: Chunk): Promise<KeptChunk[]> {
  const newData = buildExif({ orientation: await orientationIn(png, chunk) });
  return newData ? [{ ...chunk, newData }] : [];
}
