import { Unzlib, Zlib, type ZlibOptions } from "fflate";

import type { Job } from "../job";
import { Refusal } from "../outcomes";
import type { Sink, Source } from "../ports";
import { MemorySink } from "./sinks";
import { memorySource } from "./sources";

const INFLATE_STEP_BYTES = 2048;
const DEFLATE_STEP_BYTES = 24 * 1024;

export type DeflateLevel = NonNullable<ZlibOptions["level"]>;

/** Inflates in slices. Bad data is "damaged"; more output than `maxBytes` is "tooComplex". */
export async function inflateInto(sink: Sink, source: Source, maxBytes: number, job: Job): Promise<void> {
  const ready: Uint8Array[] = [];
  const stream = new Unzlib((piece) => ready.push(piece));
  let total = 0;
  for (let offset = 0; offset < source.size; offset += INFLATE_STEP_BYTES) {
    const input = await source.read(offset, INFLATE_STEP_BYTES);
    try {
      stream.push(input, offset + INFLATE_STEP_BYTES >= source.size);
    } catch (error) {
      throw new Refusal("damaged", String(error));
    }
    for (const piece of ready.splice(0)) {
      total += piece.length;
      if (total > maxBytes) throw new Refusal("tooComplex", "inflates past its limit");
      await sink.write(piece);
    }
    await job.checkpoint();
  }
}

export async function inflate(source: Source, maxBytes: number, job: Job): Promise<Uint8Array> {
  const sink = new MemorySink();
  await inflateInto(sink, source, maxBytes, job);
  return sink.bytes();
}

/** Deflates in slices whatever `fill` writes. */
export async function deflateInto(
  sink: Sink,
  level: DeflateLevel,
  job: Job,
  fill: (plain: Sink) => Promise<void>,
): Promise<void> {
  const ready: Uint8Array[] = [];
  const stream = new Zlib({ level }, (piece) => ready.push(piece));
  const push = async (bytes: Uint8Array, isLast: boolean): Promise<void> => {
    stream.push(bytes, isLast);
    for (const piece of ready.splice(0)) await sink.write(piece);
    await job.checkpoint();
  };
  await fill({
    async write(bytes) {
      const source = memorySource(bytes);
      for (let at = 0; at < source.size; at += DEFLATE_STEP_BYTES) {
        await push(await source.read(at, DEFLATE_STEP_BYTES), false);
      }
    },
  });
  await push(new Uint8Array(0), true);
}

export async function deflate(bytes: Uint8Array, level: DeflateLevel, job: Job): Promise<Uint8Array> {
  const sink = new MemorySink();
  await deflateInto(sink, level, job, (plain) => plain.write(bytes));
  return sink.bytes();
}
