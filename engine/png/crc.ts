import { latin1Bytes, readUint } from "../bytes/fields";
import { subSource } from "../bytes/sources";
import type { Job } from "../job";
import type { Source } from "../ports";
import { type Chunk, CRC_BYTES } from "./chunks";

const STEP_BYTES = 128 * 1024;

/** Table n gives the CRC of a byte followed by n zeros, so that four bytes go at a time. */
const TABLES = [0, 1, 2, 3].map((zeroCount) =>
  new Int32Array(256).map((_, byte) => {
    let crc = byte;
    for (let bit = 0; bit < 8 * (zeroCount + 1); bit++) crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
    return crc;
  }),
);

/** PNG clause 5.5. `before` is the CRC of the bytes ahead of these. */
function crc32(bytes: Uint8Array, before = 0): number {
  const [last, third, second, first] = TABLES;
  const size = bytes.length;
  const words = new Int32Array(new Uint8Array(bytes).buffer, 0, size >> 2);
  let crc = ~before;
  for (let i = 0, end = size >> 2; i < end; i++) {
    crc ^= words[i];
    crc = first[crc & 255] ^ second[(crc >> 8) & 255] ^ third[(crc >> 16) & 255] ^ last[crc >>> 24];
  }
  for (let i = size & ~3; i < size; i++) crc = last[(crc ^ bytes[i]) & 255] ^ (crc >>> 8);
  return ~crc >>> 0;
}

export async function chunkCrc(type: string, data: Source, job: Job): Promise<number> {
  let crc = crc32(latin1Bytes(type));
  for (let at = 0; at < data.size; at += STEP_BYTES) {
    crc = crc32(await data.read(at, STEP_BYTES), crc);
    if (job.isDue()) await job.checkpoint();
  }
  return crc;
}

export async function hasRightCrc(file: Source, { type, start, size }: Chunk, job: Job): Promise<boolean> {
  const crc = await chunkCrc(type, subSource(file, start, size), job);
  return crc === readUint(await file.read(start + size, CRC_BYTES), 0, CRC_BYTES);
}
