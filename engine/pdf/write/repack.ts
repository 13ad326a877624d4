import { MemorySink } from "../../bytes/sinks";
import { deflateInto, levelFor } from "../../bytes/zlib";
import { unlessRefused } from "../../outcomes";
import type { Sink } from "../../ports";
import { dictOf, nameOf, type StreamContent } from "../objects";
import type { PdfDocument } from "../read/document";
import { type Filter, filtersOf, isImageCodec, unpackInto, withFilters } from "../read/filters";
import type { Replacement } from "./walk";

const FLATE: Filter = { name: "FlateDecode", parms: undefined };
/** What naming a filter adds to a dictionary. */
const FILTER_ENTRY_BYTES = 20;
const MIN_BYTES = 64;
const MIN_DEFLATED_BYTES = 512;
/** Longer streams go through a scratch file. */
const MAX_HELD_RESULT_BYTES = 1024 * 1024;
/** About what page content and flat pictures unpack to, for each stored byte. */
const USUAL_EXPANSION = 8;
/** Deflating again costs time by the unpacked byte. A document may try this many, and each byte saved earns more. */
const TRIAL_BYTES = { weak: 8 * 1024 * 1024, sound: 1024 * 1024 };
const EARNED_PER_SAVED_BYTE = 100;
const DYNAMIC_BLOCK = 2;

interface Refiltering {
  /** The filters that are taken off, and those that the result names. */
  readonly removed: readonly Filter[];
  readonly left: readonly Filter[];
  readonly deflates: boolean;
  readonly maxPlainBytes?: number;
}

/** Deflates streams that are stored raw, in ASCII, LZW or run lengths, and deflates again where that pays. */
export class Repacker {
  private readonly doc: PdfDocument;
  /** Apart, so that sound streams, which seldom gain, cannot use up the turn of weak ones. */
  private readonly allowances = { ...TRIAL_BYTES };
  private deflatedBytes = 0;

  constructor(doc: PdfDocument) {
    this.doc = doc;
  }

  /** Null where the stream is best left as it is. */
  async repack(stream: StreamContent): Promise<Replacement | null> {
    if (stream.data.size < MIN_BYTES || stream.dict.has(nameOf("F"))) return null;
    const filters = await filtersOf(this.doc, stream);
    const strongAt = filters.findIndex((filter) => filter.name === FLATE.name || isImageCodec(filter));
    if (strongAt < 0) return this.replaceWeakFilters(stream, filters);
    if (strongAt > 0) {
      return this.convert(stream, {
        removed: filters.slice(0, strongAt),
        left: filters.slice(strongAt),
        deflates: false,
      });
    }
    return filters.length > 1 || isImageCodec(filters[0]) ? null : this.deflateAgain(stream, filters);
  }

  /** Puts deflate around whatever filters the stream has: it can halve even the JPEG of a blank page. */
  async deflate(stream: StreamContent): Promise<Replacement | null> {
    const left = [FLATE, ...(await filtersOf(this.doc, stream))];
    return this.convert(stream, { removed: [], left, deflates: true });
  }

  /** A predictor after LZW stays on, and now follows deflate. */
  private replaceWeakFilters(stream: StreamContent, filters: Filter[]): Promise<Replacement | null> {
    const last = filters[filters.length - 1];
    if (last?.name !== "LZWDecode" || !last.parms) {
      return this.convert(stream, { removed: filters, left: [FLATE], deflates: true });
    }
    const lzwAlone = { ...last, parms: dictOf({ EarlyChange: last.parms.get(nameOf("EarlyChange")) }) };
    const left = [{ ...FLATE, parms: last.parms }];
    return this.convert(stream, { removed: [...filters.slice(0, -1), lzwAlone], left, deflates: true });
  }

  /** The predictor stays on, so only the deflating is redone. */
  private async deflateAgain(stream: StreamContent, left: Filter[]): Promise<Replacement | null> {
    const { size } = stream.data;
    if (size < MIN_DEFLATED_BYTES) return null;
    const strength = strengthOf(await stream.data.read(0, 3));
    // A weak stream may not be deflated at all, and then gets its turn however long it is.
    const maxPlainBytes = this.allowances[strength] + (strength === "weak" ? size : 0);
    if (size >= maxPlainBytes) return null;
    const before = this.deflatedBytes;
    const redone = await this.convert(stream, { removed: [FLATE], left, deflates: true, maxPlainBytes });
    const savedBytes = size - (redone ?? stream).data.size;
    this.allowances[strength] +=
      savedBytes * EARNED_PER_SAVED_BYTE - Math.max(size, this.deflatedBytes - before);
    return redone;
  }

  /** Null unless the result is smaller. */
  private async convert(stream: StreamContent, conversion: Refiltering): Promise<Replacement | null> {
    const { doc } = this;
    const { removed, left, deflates, maxPlainBytes = Infinity } = conversion;
    const { size } = stream.data;
    const source = { dict: withFilters(stream.dict, removed), data: stream.data };
    const decode = (sink: Sink): Promise<void> => unpackInto(sink, doc, source, maxPlainBytes);
    const counted = (plain: Sink): Sink => ({
      write: (bytes) => {
        this.deflatedBytes += bytes.length;
        return plain.write(bytes);
      },
    });
    const level = levelFor(this.deflatedBytes + (removed.length > 0 ? USUAL_EXPANSION * size : size));
    const deflate = (sink: Sink): Promise<void> =>
      deflateInto(sink, level, doc.job, (plain) => decode(counted(plain)));
    const result = await unlessRefused(this.collect(size, deflates ? deflate : decode));
    if (result && result.data.size + FILTER_ENTRY_BYTES < size) {
      return { ...result, dict: withFilters(stream.dict, left) };
    }
    await result?.release?.();
    return null;
  }

  private async collect(
    bytes: number,
    fill: (sink: Sink) => Promise<void>,
  ): Promise<Omit<Replacement, "dict">> {
    const { job } = this.doc;
    if (bytes > MAX_HELD_RESULT_BYTES) {
      const path = await job.write("bin", fill);
      return { data: await job.open(path), release: () => job.discard(path) };
    }
    const sink = new MemorySink();
    await fill(sink);
    return { data: sink.source() };
  }
}

/** By the header's level (RFC 1950, 2.2), and whether the first block has codes of its own (RFC 1951, 3.2.3). */
function strengthOf([, flags, blockStart]: Uint8Array): keyof typeof TRIAL_BYTES {
  return flags >> 6 < 2 || ((blockStart >> 1) & 3) !== DYNAMIC_BLOCK ? "weak" : "sound";
}
