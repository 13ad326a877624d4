import { latin1Bytes, readUint } from "../bytes/fields";
import { concat } from "../bytes/sinks";
import { subSource } from "../bytes/sources";
import type { Job } from "../job";
import type { Source } from "../ports";
import { type Chunk, CRC_BYTES } from "./chunks";

const STEP_BYTES = 512 * 1024;

/** PNG clause 5.5. */
export async function chunkCrc(type: string, data: Source, job: Job): Promise<number> {
  // The odd bytes go first, so that every later piece has four bytes to take the seed.
  let at = data.size % STEP_BYTES;
  let crc = job.crc32(concat([latin1Bytes(type), await data.read(0, at)]));
  for (; at < data.size; at += STEP_BYTES) {
    // Java's CRC takes no seed. Mixing it into the first four bytes has the same effect.
    const piece = new Uint8Array(await data.read(at, STEP_BYTES));
    for (let i = 0; i < CRC_BYTES; i++) piece[i] ^= crc >>> (8 * i);
    crc = job.crc32(piece);
    if (job.isDue()) await job.checkpoint();
  }
  return crc;
}

export async function hasRightCrc(file: Source, { type, start, size }: Chunk, job: Job): Promise<boolean> {
  const crc = await chunkCrc(type, subSource(file, start, size), job);
  return crc === readUint(await file.read(start + size, CRC_BYTES), 0, CRC_BYTES);
}
