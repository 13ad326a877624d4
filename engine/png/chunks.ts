import { readUint } from "../bytes/fields";
import { joinedSource } from "../bytes/joinedSource";
import { subSource } from "../bytes/sources";
import type { Job } from "../job";
import { Refusal } from "../outcomes";
import type { Source } from "../ports";
import { type Header, HEADER_BYTES, INDEXED, parseHeader, SIGNATURE } from "./header";
import { MAX_CHUNKS } from "./limits";

export const HEAD_BYTES = 8;
export const CRC_BYTES = 4;
const MAX_PALETTE_BYTES = 3 * 256;
const CRITICAL_TYPES = ["IHDR", "PLTE", "IDAT", "IEND"];

export interface Chunk {
  readonly type: string;
  /** Where its data starts in the file. */
  readonly start: number;
  readonly size: number;
}

export interface Png {
  readonly file: Source;
  readonly header: Header;
  /** From IHDR to IEND. */
  readonly chunks: readonly Chunk[];
  /** Those ahead of the first IDAT: the only ones that say how to draw it. */
  readonly leading: readonly Chunk[];
  readonly hasTrailer: boolean;
}

interface Listing {
  /** The last may be cut off. */
  readonly chunks: readonly Chunk[];
  readonly end: number;
  /** What stopped it before IEND. */
  readonly fault: Refusal | null;
}

/** Lists the chunks (PNG clause 5.3) without reading their data. */
export async function listChunks(file: Source): Promise<Listing> {
  const chunks: Chunk[] = [];
  let end = SIGNATURE.length;
  for (let type = ""; type !== "IEND";) {
    if (chunks.length === MAX_CHUNKS)
      return { chunks, end, fault: new Refusal("tooComplex", "too many chunks") };
    const head = await file.read(end, HEAD_BYTES);
    if (head.length < HEAD_BYTES) return { chunks, end, fault: new Refusal("cutOff") };
    type = String.fromCharCode(head[4], head[5], head[6], head[7]);
    if (!/^[A-Za-z]{4}$/.test(type)) return { chunks, end, fault: new Refusal("damaged", "bad chunk type") };
    const size = readUint(head, 0, 4);
    chunks.push({ type, start: end + HEAD_BYTES, size });
    end += HEAD_BYTES + size + CRC_BYTES;
    if (end > file.size) return { chunks, end, fault: new Refusal("cutOff") };
  }
  return { chunks, end, fault: null };
}

export async function readPng(file: Source, job: Job): Promise<Png> {
  const { chunks, end, fault } = await listChunks(file);
  if (fault) throw fault;
  await job.checkpoint();
  // Such as CgBI, in the icons inside iPhone apps, whose pixels are coded another way.
  const unknown = chunks.find(({ type }) => type < "a" && !CRITICAL_TYPES.includes(type));
  if (unknown) throw new Refusal("unsupportedStructure", unknown.type);

  const firstCoded = chunks.findIndex(({ type }) => type === "IDAT");
  const [first] = chunks;
  if (first.type !== "IHDR" || first.size !== HEADER_BYTES || firstCoded < 0) throw new Refusal("damaged");
  const header = parseHeader(await file.read(first.start, first.size));
  const png = { file, header, chunks, leading: chunks.slice(0, firstCoded), hasTrailer: end < file.size };
  const paletteBytes = leadingChunk(png, "PLTE")?.size ?? 0;
  if (header.colourType === INDEXED && (paletteBytes < 3 || paletteBytes > MAX_PALETTE_BYTES)) {
    throw new Refusal("damaged", "bad palette");
  }
  return png;
}

export function leadingChunk(png: Png, type: string): Chunk | undefined {
  return png.leading.find((chunk) => chunk.type === type);
}

export function dataOf(
  { file }: Pick<Png, "file">,
  { start, size }: Chunk,
  maxBytes = size,
): Promise<Uint8Array> {
  return file.read(start, Math.min(size, maxBytes));
}

/** The data of all IDAT chunks as one zlib stream, to be read from start to end. */
export function codedPicture({ file, chunks }: Png): Source {
  const parts = chunks.filter(({ type }) => type === "IDAT");
  return joinedSource(parts.map(({ start, size }) => subSource(file, start, size)));
}
