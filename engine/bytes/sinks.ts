import type { Sink, Source } from "../ports";
import { joinedSource } from "./joinedSource";
import { memorySource } from "./sources";

const BUFFER_BYTES = 256 * 1024;

/** What a write gives that had nothing to wait for. On Hermes, an async call costs as much as a row of a flat picture. */
export const WRITTEN = Promise.resolve();

/** The part of a job that slices time. */
interface Slicer {
  isDue(): boolean;
  checkpoint(): Promise<void>;
}

/** Gathers small writes, since each real write is a native call on a phone. */
export class BufferedSink implements Sink {
  size = 0;
  private readonly target: Sink;
  private readonly job: Slicer;
  /** Grows as needed: a PDF can make thousands of small files. */
  private buffer = new Uint8Array(0);
  private used = 0;

  constructor(target: Sink, job: Slicer) {
    this.target = target;
    this.job = job;
  }

  write(bytes: Uint8Array): Promise<void> {
    this.size += bytes.length;
    if (this.used + bytes.length >= BUFFER_BYTES || this.job.isDue()) return this.writeAfterWaiting(bytes);
    this.gather(bytes);
    return WRITTEN;
  }

  async flush(): Promise<void> {
    if (this.used > 0) await this.target.write(this.buffer.subarray(0, this.used));
    this.used = 0;
  }

  private async writeAfterWaiting(bytes: Uint8Array): Promise<void> {
    await this.job.checkpoint();
    if (this.used + bytes.length > BUFFER_BYTES) await this.flush();
    return bytes.length >= BUFFER_BYTES ? this.target.write(bytes) : this.gather(bytes);
  }

  private gather(bytes: Uint8Array): void {
    if (this.used + bytes.length > this.buffer.length) this.grow(this.used + bytes.length);
    this.buffer.set(bytes, this.used);
    this.used += bytes.length;
  }

  private grow(neededBytes: number): void {
    const larger = new Uint8Array(Math.min(BUFFER_BYTES, 4 * neededBytes));
    larger.set(this.buffer);
    this.buffer = larger;
  }
}

export class MemorySink implements Sink {
  size = 0;
  private readonly parts: Uint8Array[] = [];

  async write(bytes: Uint8Array): Promise<void> {
    // Not `slice`, which on a Node Buffer shares the memory.
    this.parts.push(new Uint8Array(bytes));
    this.size += bytes.length;
  }

  bytes(): Uint8Array {
    return this.parts.length === 1 ? this.parts[0] : concat(this.parts);
  }

  /** Unlike `bytes`, it makes no copy. */
  source(): Source {
    return this.parts.length === 1 ? memorySource(this.parts[0]) : joinedSource(this.parts.map(memorySource));
  }
}

export function concat(parts: readonly Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}
