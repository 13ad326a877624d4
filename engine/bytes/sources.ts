import type { Sink, Source } from "../ports";

const WINDOW_BYTES = 64 * 1024;
const COPY_BYTES = 1024 * 1024;

export function memorySource(bytes: Uint8Array): Source {
  return { size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
}

/** A part of a source, as a source of its own. */
export function subSource(source: Source, start: number, length: number): Source {
  const size = Math.max(0, Math.min(length, source.size - start));
  return {
    size,
    read: (offset, wanted) => source.read(start + offset, Math.max(0, Math.min(wanted, size - offset))),
  };
}

/** Serves small reads from one read-ahead window, since each real read is a native call on a phone. */
export function windowed(source: Source): Source {
  let start = 0;
  let window: Uint8Array = new Uint8Array(0);
  const refill = async (offset: number, length: number): Promise<Uint8Array> => {
    window = await source.read(offset, Math.min(WINDOW_BYTES, source.size - offset));
    start = offset;
    return window.subarray(0, length);
  };
  return {
    size: source.size,
    read(offset, wanted) {
      const length = Math.min(wanted, source.size - offset);
      if (!(offset >= 0 && length > 0)) return Promise.resolve(new Uint8Array(0));
      if (offset >= start && offset + length <= start + window.length)
        return Promise.resolve(window.subarray(offset - start, offset - start + length));
      return length >= WINDOW_BYTES ? source.read(offset, length) : refill(offset, length);
    },
  };
}

/** Streams a whole source into a sink without holding it. */
export async function copyInto(sink: Sink, source: Source): Promise<void> {
  for (let offset = 0; offset < source.size; offset += COPY_BYTES) {
    await sink.write(await source.read(offset, COPY_BYTES));
  }
}
