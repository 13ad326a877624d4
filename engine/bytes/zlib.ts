import type { Job } from "../job";
import { Refusal } from "../outcomes";
import type { Sink, Source, ZlibStream } from "../ports";
import { rowSink } from "./rows";
import { MemorySink } from "./sinks";

const HEADER_BYTES = 2;
const READ_BYTES = 32 * 1024;
/** The most that one call gives, and so the most that a sink must handle between checkpoints. */
const PIECE_BYTES = 64 * 1024;
/** A call cannot be stopped, and on noise of a few values the highest level crawls at 0.4 MB/s. */
const DEFLATE_STEP_BYTES = 32 * 1024;
const SLOW_DEFLATE_STEP_BYTES = 8 * 1024;
const QUICK_LEVEL = 7;
const BEST_LEVEL = 9;
const MAX_BEST_LEVEL_BYTES = 3 * 1024 * 1024;
const NO_INPUT = new Uint8Array(0);

/** From 0, which only wraps the bytes, to 9. */
export type DeflateLevel = number;

/** The best level saves a few percent on text and flat pictures, but can take ten times as long. */
export function levelFor(plainBytes: number): DeflateLevel {
  return plainBytes <= MAX_BEST_LEVEL_BYTES ? BEST_LEVEL : QUICK_LEVEL;
}

/**
 * Inflates in slices. Bad or unfinished data is "damaged", after the sink has had the pieces before it; more output
 * than `maxBytes` is "tooComplex". The checksum, which real PDFs often lack, and all that follows it are ignored.
 */
export async function inflateInto(sink: Sink, source: Source, maxBytes: number, job: Job): Promise<void> {
  const first = await source.read(0, READ_BYTES);
  const [method, flags] = [first[0], first[1]];
  const isZlib = first.length > HEADER_BYTES && (method & 15) === 8 && (method * 256 + flags) % 31 === 0;
  if (!isZlib || flags & 32) throw new Refusal("damaged", "no zlib header");

  await job.withZlib(
    (zlib) => zlib.inflater(),
    async (stream) => {
      let total = 0;
      const next = (input: Uint8Array): Uint8Array => {
        const piece = inflatePiece(stream, input);
        if ((total += piece.length) > maxBytes) throw new Refusal("tooComplex", "inflates past its limit");
        return piece;
      };
      await drain(next, first.subarray(HEADER_BYTES), sink, job);
      for (let offset = READ_BYTES; !stream.hasEnded(); offset += READ_BYTES) {
        if (offset >= source.size) throw new Refusal("damaged", "a deflated stream has no end");
        await drain(next, await source.read(offset, READ_BYTES), sink, job);
      }
    },
  );
}

export async function inflate(source: Source, maxBytes: number, job: Job): Promise<Uint8Array> {
  const sink = new MemorySink();
  await inflateInto(sink, source, maxBytes, job);
  return sink.bytes();
}

/** Deflates in slices whatever `fill` writes; small writes are cheap. */
export function deflateInto(
  sink: Sink,
  level: DeflateLevel,
  job: Job,
  fill: (plain: Sink) => Promise<void>,
): Promise<void> {
  return job.withZlib(
    (zlib) => zlib.deflater(level),
    async (stream) => {
      const push = (bytes: Uint8Array, isLast = false): Promise<void> =>
        drain((input) => stream.push(input, isLast, PIECE_BYTES), bytes, sink, job);
      const steps = rowSink(level > QUICK_LEVEL ? SLOW_DEFLATE_STEP_BYTES : DEFLATE_STEP_BYTES, job, push);
      await fill(steps);
      await push(steps.rest(), true);
    },
  );
}

export async function deflate(bytes: Uint8Array, level: DeflateLevel, job: Job): Promise<Uint8Array> {
  const sink = new MemorySink();
  await deflateInto(sink, level, job, (plain) => plain.write(bytes));
  return sink.bytes();
}

function inflatePiece(stream: ZlibStream, input: Uint8Array): Uint8Array {
  try {
    return stream.push(input, false, PIECE_BYTES);
  } catch (error) {
    throw new Refusal("damaged", String(error));
  }
}

/** Passes on all the output that one input gives. */
async function drain(
  next: (input: Uint8Array) => Uint8Array,
  input: Uint8Array,
  sink: Sink,
  job: Job,
): Promise<void> {
  for (let piece = next(input); ; piece = next(NO_INPUT)) {
    if (job.isDue()) await job.checkpoint();
    if (piece.length > 0) await sink.write(piece);
    if (piece.length < PIECE_BYTES) return;
  }
}
