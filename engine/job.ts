import { BufferedSink } from "./bytes/sinks";
import { windowed } from "./bytes/sources";
import { CancelFlag } from "./cancelFlag";
import { inTurn } from "./codec/queue";
import { endsFile, Refusal } from "./outcomes";
import type { Closable, Conversion, Host, Sink, Source, Zlib, ZlibStream } from "./ports";
import { SCRATCH_FOLDER } from "./sandbox";

/** About one frame: long enough that pausing costs little, short enough that touches feel immediate. */
const SLICE_MS = 16;

export interface OpenFile extends Source {
  readonly path: string;
}

export interface ScratchSink extends Sink {
  /** Bytes written so far. */
  readonly size: number;
}

export interface JobOptions {
  readonly cancel?: CancelFlag;
  /** From 0 to 1. Called at most once a slice. */
  readonly onProgress?: (fraction: number) => void;
  /** Hears why a PDF's image stayed as it is. For developers; never shown or stored. */
  readonly onImageKept?: (reason: string, bytes: number) => void;
}

let scratchCount = 0;

const ignore = (): void => undefined;

/** One piece of work on one file. It slices time, and owns every handle and scratch file that the work makes. */
export class Job {
  readonly writesHeic: boolean;
  readonly onImageKept: JobOptions["onImageKept"];
  /** Set it freely, from 0 to 1: it is reported when the job next pauses. */
  progress = 0;
  private readonly host: Host;
  private readonly cancel: CancelFlag;
  private readonly onProgress: JobOptions["onProgress"];
  private readonly handles = new Map<Closable, string>();
  private readonly streams = new Set<ZlibStream>();
  private readonly scratch = new Set<string>();
  private readonly converting = new Map<string, Promise<void>>();
  /** Long past, so that the first checkpoint pauses: a run of quick jobs would otherwise never do so. */
  private sliceStart = 0;

  constructor(host: Host, options: JobOptions) {
    this.host = host;
    this.writesHeic = host.codec.writesHeic;
    this.onImageKept = options.onImageKept;
    this.cancel = options.cancel ?? new CancelFlag();
    this.onProgress = options.onProgress;
  }

  /** Lets a hot loop skip the cost of an await: `if (job.isDue()) await job.checkpoint()`. */
  isDue(): boolean {
    return this.cancel.isRaised || this.isSpent();
  }

  /** Pauses when the slice is spent, and throws on cancel. Reach one at least every 20 ms of interpreted work. */
  async checkpoint(): Promise<void> {
    this.cancel.check();
    if (!this.isSpent()) return;
    this.onProgress?.(this.progress);
    await this.cancel.race(this.pause());
    this.cancel.check();
  }

  /** Every read is a checkpoint. The file stays open until it is discarded or the job ends. */
  async open(path: string): Promise<OpenFile> {
    const handle = await this.host.files.open(path);
    this.handles.set(handle, path);
    const source = windowed(handle);
    // Not async: a PDF makes several reads for each stream, and each async layer costs time on Hermes.
    const read = (offset: number, length: number): Promise<Uint8Array> =>
      this.isDue() ? this.checkpoint().then(() => source.read(offset, length)) : source.read(offset, length);
    return { path, size: handle.size, read };
  }

  /** Has `fill` write a new scratch file, and gives its path. Small writes are cheap; each is a checkpoint. */
  async write(extension: string, fill: (sink: ScratchSink) => Promise<void>): Promise<string> {
    this.cancel.check();
    const path = this.newScratchPath(extension);
    const handle = await this.host.files.create(path);
    this.handles.set(handle, path);
    // On a phone a write can wait behind the codec, or another library's call.
    const sink = new BufferedSink({ write: (bytes) => this.cancel.race(handle.write(bytes)) }, this);
    try {
      await fill(sink);
      await sink.flush();
    } catch (error) {
      // The job may go on without this file, and one PDF can give up on thousands.
      await this.discard(path).catch(ignore);
      throw error;
    }
    this.handles.delete(handle);
    await handle.close();
    return path;
  }

  /**
   * Runs the codec into a new scratch file, after every call that was asked for earlier, by any job. Cancel abandons
   * the call, and its late file is deleted.
   */
  async convert(conversion: Conversion): Promise<string> {
    this.cancel.check();
    this.onProgress?.(this.progress);
    const path = this.newScratchPath(conversion.format);
    const call = inTurn(this.host.codec, async () => {
      this.cancel.check();
      await this.host.codec.convert(conversion, path);
    }).finally(() => this.converting.delete(path));
    this.converting.set(path, call);
    try {
      await this.cancel.race(call);
    } catch (error) {
      throw endsFile(error) ? error : new Refusal("codecFailed", String(error));
    }
    return path;
  }

  /** Lends a zlib stream to `work`, and frees it when that or the job ends. */
  async withZlib<Stream extends ZlibStream>(
    open: (zlib: Zlib) => Stream,
    work: (stream: Stream) => Promise<void>,
  ): Promise<void> {
    const stream = open(this.host.zlib);
    this.streams.add(stream);
    try {
      await work(stream);
    } finally {
      if (this.streams.delete(stream)) stream.release();
    }
  }

  crc32(bytes: Uint8Array): number {
    return this.host.zlib.crc32(bytes);
  }

  /** Frees a scratch file, and any handle on it, before the job ends. */
  async discard(path: string): Promise<void> {
    await this.closeHandles(path);
    if (!this.scratch.has(path)) return;
    await this.host.files.remove(path);
    this.scratch.delete(path);
  }

  /** Moves a file out of the job's care. */
  async publish(path: string, destination: string): Promise<void> {
    await this.closeHandles(path);
    await this.host.files.rename(path, destination);
    this.scratch.delete(path);
  }

  /** Never throws: what cannot be deleted now is swept at the next launch. */
  async end(): Promise<void> {
    const remove = (path: string): Promise<void> => this.host.files.remove(path).catch(ignore);
    // Only a long clean-up pauses, so that Cancel does not wait for a pause that it has just abandoned.
    if (this.cancel.isRaised) this.sliceStart = Date.now();
    for (const [path, call] of this.converting) void call.catch(ignore).then(() => remove(path));
    for (const stream of this.streams) stream.release();
    this.streams.clear();
    for (const handle of this.handles.keys()) await handle.close().catch(ignore);
    for (const path of this.scratch) {
      await remove(path);
      if (this.isSpent()) await this.pause().catch(ignore);
    }
  }

  private isSpent(): boolean {
    const elapsedMs = Date.now() - this.sliceStart;
    // Below zero, the clock was set back.
    return elapsedMs >= SLICE_MS || elapsedMs < 0;
  }

  private async pause(): Promise<void> {
    await this.host.pause();
    this.sliceStart = Date.now();
  }

  private async closeHandles(path: string): Promise<void> {
    for (const [handle, handlePath] of this.handles) {
      if (handlePath !== path) continue;
      this.handles.delete(handle);
      await handle.close();
    }
  }

  private newScratchPath(extension: string): string {
    const path = `${SCRATCH_FOLDER}/${++scratchCount}.${extension}`;
    this.scratch.add(path);
    return path;
  }
}

export async function withJob<T>(
  host: Host,
  options: JobOptions,
  work: (job: Job) => Promise<T>,
): Promise<T> {
  const job = new Job(host, options);
  try {
    return await work(job);
  } finally {
    await job.end();
  }
}
