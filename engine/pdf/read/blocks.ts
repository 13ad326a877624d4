import type { Job } from "../../job";
import type { Source } from "../../ports";
import type { Later } from "../unparsed/later";

const BLOCK_BYTES = 30 * 1024;
/** Each block also holds the start of the next, so that a short object lies whole in one. */
const OVERLAP_BYTES = 2 * 1024;
const MAX_BLOCKS = 128;
const NO_BYTES = new Uint8Array(0);

/** Bytes of the file, from the offset `start` on. */
export interface Block {
  readonly start: number;
  readonly bytes: Uint8Array;
}

/** A file of which many small parts are kept in memory, since objects lie in any order. */
export class Blocks implements Source {
  readonly size: number;
  private readonly source: Source;
  private readonly job: Job;
  /** Oldest first. */
  private readonly kept = new Map<number, Block>();

  constructor(source: Source, job: Job) {
    this.size = source.size;
    this.source = source;
    this.job = job;
  }

  /** Holds at least 2 KiB from `offset` on, or all the rest. Use it at once: its memory serves a later block. */
  around(offset: number): Later<Block> {
    if (!(offset >= 0 && offset < this.size)) return { start: offset, bytes: NO_BYTES };
    const start = offset - (offset % BLOCK_BYTES);
    return this.kept.get(start) ?? this.load(start);
  }

  read(offset: number, length: number): Promise<Uint8Array> {
    const at = offset % BLOCK_BYTES;
    const bytes = this.kept.get(offset - at)?.bytes;
    const isAtHand = bytes && at + length <= bytes.length && !this.job.isDue();
    return isAtHand ? Promise.resolve(bytes.slice(at, at + length)) : this.source.read(offset, length);
  }

  private async load(start: number): Promise<Block> {
    if (this.job.isDue()) await this.job.checkpoint();
    const read = await this.source.read(start, BLOCK_BYTES + OVERLAP_BYTES);
    // The oldest block's memory is used again: left to the collector, dropped blocks pile up by tens of megabytes.
    const [oldest] = this.kept.size >= MAX_BLOCKS ? this.kept.values() : [];
    if (oldest) this.kept.delete(oldest.start);
    const bytes = oldest?.bytes.length === read.length ? oldest.bytes : new Uint8Array(read.length);
    bytes.set(read);
    const block = { start, bytes };
    this.kept.set(start, block);
    return block;
  }
}
