import { Inflate, Zlib, type ZlibOptions, zlibSync } from "fflate";

import type { Job } from "../job";
import { Refusal } from "../outcomes";
import type { Sink, Source } from "../ports";
import { uintBytes } from "./fields";
import { rowSink } from "./rows";
import { MemorySink } from "./sinks";

const HEADER_BYTES = 2;
const READ_BYTES = 32 * 1024;
/** One byte can inflate to 1,032, and fflate cannot stop inside a push. */
const INFLATE_STEP_BYTES = 512;
/** Longer than any block that gives nothing until it is whole. Past this, the stream has ended. */
const MAX_SILENT_BYTES = 66 * 1024;
/** Each push ends a block, and each block repeats its code tables, so smaller steps cost size. */
const DEFLATE_STEP_BYTES = 16 * 1024;
const STORED_BLOCK_BYTES = 0xffff;
const ADLER_MODULUS = 65521;
/** Keeps both sums below 2^31. */
const ADLER_RUN_BYTES = 3800;

/** Keep pixels to 5 or below: on noise, the longer searches above it make one step outlast a slice. */
export type DeflateLevel = NonNullable<ZlibOptions["level"]>;

/**
 * Inflates in slices. Bad or unfinished data is "damaged", after the sink has had what came before it; more output
 * than `maxBytes` is "tooComplex". The checksum, which real PDFs often lack, and all that follows it are ignored.
 */
export async function inflateInto(sink: Sink, source: Source, maxBytes: number, job: Job): Promise<void> {
  const [method, flags] = await source.read(0, HEADER_BYTES);
  const isZlib = source.size > HEADER_BYTES && (method & 15) === 8 && (method * 256 + flags) % 31 === 0;
  if (!isZlib || flags & 32) throw new Refusal("damaged", "no zlib header");

  let piece: Uint8Array = new Uint8Array(0);
  const stream = new Inflate((inflated) => (piece = inflated));
  let total = 0;
  let silentBytes = 0;
  for (let offset = HEADER_BYTES; offset < source.size; offset += READ_BYTES) {
    const input = await source.read(offset, READ_BYTES);
    for (let at = 0, end = input.length; at < end; at += INFLATE_STEP_BYTES) {
      const isLast = offset + at + INFLATE_STEP_BYTES >= source.size || silentBytes > MAX_SILENT_BYTES;
      try {
        stream.push(input.subarray(at, at + INFLATE_STEP_BYTES), isLast);
      } catch (error) {
        throw new Refusal("damaged", String(error));
      }
      total += piece.length;
      if (total > maxBytes) throw new Refusal("tooComplex", "inflates past its limit");
      silentBytes = piece.length > 0 ? 0 : silentBytes + INFLATE_STEP_BYTES;
      if (job.isDue()) await job.checkpoint();
      if (piece.length > 0) await sink.write(piece);
      if (isLast) return;
    }
  }
}

export async function inflate(source: Source, maxBytes: number, job: Job): Promise<Uint8Array> {
  const sink = new MemorySink();
  await inflateInto(sink, source, maxBytes, job);
  return sink.bytes();
}

/** Deflates in slices whatever `fill` writes; small writes are cheap. Level 0 only wraps it, several times as fast. */
export async function deflateInto(
  sink: Sink,
  level: DeflateLevel,
  job: Job,
  fill: (plain: Sink) => Promise<void>,
): Promise<void> {
  if (level === 0) return storeInto(sink, job, fill);
  const ready: Uint8Array[] = [];
  let stream: Zlib | undefined;
  const push = async (bytes: Uint8Array, isLast = false): Promise<void> => {
    const isFirst = !stream;
    // A stream sets up 2 MB of tables, which costs more than deflating a short input.
    if (isFirst && isLast) return sink.write(zlibSync(bytes, { level }));
    stream ??= new Zlib({ level }, (piece) => ready.push(piece));
    stream.push(bytes, isLast);
    // Until its first flush, fflate gathers 96 kB and then deflates them all in one push.
    if (isFirst) stream.flush();
    for (const piece of ready.splice(0)) await sink.write(piece);
  };
  const steps = rowSink(DEFLATE_STEP_BYTES, job, push);
  await fill(steps);
  await push(steps.rest(), true);
  await job.checkpoint();
}

export async function deflate(bytes: Uint8Array, level: DeflateLevel, job: Job): Promise<Uint8Array> {
  const sink = new MemorySink();
  await deflateInto(sink, level, job, (plain) => plain.write(bytes));
  return sink.bytes();
}

/** Stored blocks (RFC 1951, 3.2.4). fflate's level 0 copies them a byte at a time. */
async function storeInto(sink: Sink, job: Job, fill: (plain: Sink) => Promise<void>): Promise<void> {
  let checksum = 1;
  const writeBlock = async (bytes: Uint8Array, isLast = false): Promise<void> => {
    const size = bytes.length;
    checksum = adler32(bytes, checksum);
    await sink.write(Uint8Array.of(isLast ? 1 : 0, size, size >> 8, ~size, ~size >> 8));
    await sink.write(bytes);
  };
  await sink.write(Uint8Array.of(0x78, 0x01));
  const blocks = rowSink(STORED_BLOCK_BYTES, job, writeBlock);
  await fill(blocks);
  await writeBlock(blocks.rest(), true);
  await sink.write(uintBytes(checksum, 4));
}

function adler32(bytes: Uint8Array, before: number): number {
  let low = before & 0xffff;
  let high = before >>> 16;
  for (let i = 0, end = bytes.length; i < end;) {
    for (const runEnd = Math.min(end, i + ADLER_RUN_BYTES); i < runEnd; i++) high += low += bytes[i];
    low %= ADLER_MODULUS;
    high %= ADLER_MODULUS;
  }
  return high * 0x10000 + low;
}
