import type { Job } from "../job";
import { Refusal } from "../outcomes";
import type { Inflater, Sink, Source } from "../ports";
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

class BadData extends Error {}

/**
 * Inflates in slices. Bad or unfinished data is "damaged", after the sink has had what came before it; more output
 * than `maxBytes` is "tooComplex". The checksum, which real PDFs often lack, and all that follows it are ignored.
 */
export async function inflateInto(sink: Sink, source: Source, maxBytes: number, job: Job): Promise<void> {
  const [method, flags] = await source.read(0, HEADER_BYTES);
  const isZlib = source.size > HEADER_BYTES && (method & 15) === 8 && (method * 256 + flags) % 31 === 0;
  if (!isZlib || flags & 32) throw new Refusal("damaged", "no zlib header");

  let givenBytes = 0;
  const run = async (stream: Inflater, pieceBytes: number): Promise<void> => {
    let skippedBytes = givenBytes;
    for (let offset = HEADER_BYTES; offset < source.size; offset += READ_BYTES) {
      for (let input = await source.read(offset, READ_BYTES), isFull = true; isFull; input = NO_INPUT) {
        const wanted = skippedBytes > 0 ? Math.min(skippedBytes, PIECE_BYTES) : pieceBytes;
        const piece = inflatePiece(stream, input, wanted);
        isFull = piece.length === wanted;
        if (job.isDue()) await job.checkpoint();
        if (skippedBytes > 0) skippedBytes -= piece.length;
        else if ((givenBytes += piece.length) > maxBytes)
          throw new Refusal("tooComplex", "inflates past its limit");
        else if (piece.length > 0) await sink.write(piece);
      }
      if (stream.hasEnded()) return;
    }
    throw new Refusal("damaged", "a deflated stream has no end");
  };
  // Bad data costs the whole piece that it lies in, which viewers draw. So that piece is made again, in finer ones.
  for (const pieceBytes of [PIECE_BYTES, 256, 1]) {
    try {
      return await job.withZlib(
        (zlib) => zlib.inflater(),
        (stream) => run(stream, pieceBytes),
      );
    } catch (error) {
      if (!(error instanceof BadData)) throw error;
    }
  }
  throw new Refusal("damaged", "bad deflated data");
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
      const push = async (bytes: Uint8Array, isLast = false): Promise<void> => {
        for (let input = bytes, isFull = true; isFull; input = NO_INPUT) {
          const piece = stream.push(input, isLast, PIECE_BYTES);
          isFull = piece.length === PIECE_BYTES;
          if (piece.length > 0) await sink.write(piece);
        }
      };
      const steps = rowSink(level > QUICK_LEVEL ? SLOW_DEFLATE_STEP_BYTES : DEFLATE_STEP_BYTES, job, push);
      await fill(steps);
      await push(steps.rest(), true);
      await job.checkpoint();
    },
  );
}

export async function deflate(bytes: Uint8Array, level: DeflateLevel, job: Job): Promise<Uint8Array> {
  const sink = new MemorySink();
  await deflateInto(sink, level, job, (plain) => plain.write(bytes));
  return sink.bytes();
}

function inflatePiece(stream: Inflater, input: Uint8Array, maxBytes: number): Uint8Array {
  try {
    return stream.push(input, false, maxBytes);
  } catch {
    throw new BadData();
  }
}
