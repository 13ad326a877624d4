import { constants, crc32, createDeflate, createInflateRaw } from "node:zlib";

import type { Inflater, Zlib, ZlibStream } from "@/engine/ports";

type Range = [bytes: Uint8Array, start: number, length: number];

/** What Node's one-shot calls, such as `inflateSync`, drive. Its public streams wait on a thread pool for each piece. */
interface Binding {
  readonly _handle: {
    onerror(message: string): void;
    writeSync(flush: number, ...inputAndOutput: [...Range, ...Range]): void;
    close(): void;
  };
  /** The bytes of output and of input that the last call left over. */
  readonly _writeState: Uint32Array;
}

/** For the buffer that Node gives each stream, which is not used. */
const chunkSize = constants.Z_MIN_CHUNK;
let output = new Uint8Array(0);

function synchronous(stream: unknown): ZlibStream {
  const { _handle: handle, _writeState: leftOver } = stream as Binding;
  let unread: Uint8Array = new Uint8Array(0);
  let isReleased = false;
  let fault: string | undefined;
  handle.onerror = (message) => void (fault = message);
  return {
    push(input, isLast, maxBytes) {
      // Node would abort the process.
      if (isReleased) throw new Error("the stream was released");
      const source = input.length > 0 ? input : unread;
      if (output.length < maxBytes) output = new Uint8Array(maxBytes);
      const flush = isLast ? constants.Z_FINISH : constants.Z_NO_FLUSH;
      fault = undefined;
      handle.writeSync(flush, source, 0, source.length, output, 0, maxBytes);
      if (fault) throw new Error(fault);
      unread = new Uint8Array(source.subarray(source.length - leftOver[1]));
      return output.slice(0, maxBytes - leftOver[0]);
    },
    release() {
      isReleased = true;
      handle.close();
    },
  };
}

function inflater(): Inflater {
  const stream = synchronous(createInflateRaw({ chunkSize }));
  return {
    push: (input, _isLast, maxBytes) => stream.push(input, false, maxBytes),
    /** Node does not pass on zlib's status, but it refuses to finish a stream that has not ended. */
    hasEnded() {
      try {
        stream.push(new Uint8Array(0), true, 1);
        return true;
      } catch {
        return false;
      }
    },
    release: stream.release,
  };
}

export const nodeZlib: Zlib = {
  inflater,
  deflater: (level) => synchronous(createDeflate({ level, chunkSize })),
  crc32,
};
