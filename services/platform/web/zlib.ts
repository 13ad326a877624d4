import { Inflate, Zlib as Deflate, type ZlibOptions } from "fflate";

import { concat } from "@/engine/bytes/sinks";
import type { Inflater, Zlib, ZlibStream } from "@/engine/ports";

/** One byte can inflate to 1,032, and fflate cannot stop inside a push. */
const INFLATE_STEP_BYTES = 1024;

/** Above this, fflate's searches take several times as long for a hundredth of the size. */
const MAX_LEVEL = 5;

const CRC_TABLE = new Int32Array(256).map((_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
  return crc;
});

/** Output that fflate has made and the caller has not yet taken. */
class Backlog {
  bytes: Uint8Array = new Uint8Array(0);

  readonly add = (piece: Uint8Array): void => {
    this.bytes = concat([this.bytes, piece]);
  };

  take(maxBytes: number): Uint8Array {
    const taken = this.bytes.subarray(0, maxBytes);
    this.bytes = this.bytes.subarray(maxBytes);
    return taken;
  }
}

/** fflate has no public sign of the end. This is the test that its own `Gunzip` makes. */
function isPastLastBlock(stream: Inflate): boolean {
  const { f: isInLastBlock, l: openCodes } = stream["s"];
  return !!isInLastBlock && !openCodes;
}

function inflater(): Inflater {
  const backlog = new Backlog();
  const stream = new Inflate(backlog.add);
  let unread = new Uint8Array(0);
  return {
    push(input, _isLast, maxBytes) {
      if (input.length > 0) unread = new Uint8Array(input);
      const stepBytes = Math.min(maxBytes, INFLATE_STEP_BYTES);
      while (unread.length > 0 && backlog.bytes.length < maxBytes && !isPastLastBlock(stream)) {
        stream.push(unread.subarray(0, stepBytes));
        unread = unread.subarray(stepBytes);
      }
      return backlog.take(maxBytes);
    },
    hasEnded: () => isPastLastBlock(stream),
    release: () => undefined,
  };
}

function deflater(level: number): ZlibStream {
  const backlog = new Backlog();
  const stream = new Deflate({ level: Math.min(level, MAX_LEVEL) } as ZlibOptions, backlog.add);
  let isFinished = false;
  return {
    push(input, isLast, maxBytes) {
      if (!isFinished && (isLast || input.length > 0)) stream.push(input, isLast);
      isFinished = isLast;
      return backlog.take(maxBytes);
    },
    release: () => undefined,
  };
}

function crc32(bytes: Uint8Array): number {
  let crc = -1;
  for (let i = 0, end = bytes.length; i < end; i++) crc = CRC_TABLE[(crc ^ bytes[i]) & 255] ^ (crc >>> 8);
  return ~crc >>> 0;
}

/** A browser's own compression streams are asynchronous and have no levels, and its JIT makes fflate quick enough. */
export const zlib: Zlib = { inflater, deflater, crc32 };
