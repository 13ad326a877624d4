import { MemorySink } from "../../bytes/sinks";
import { memorySource } from "../../bytes/sources";
import { deflateInto } from "../../bytes/zlib";
import { unlessRefused } from "../../outcomes";
import type { Sink } from "../../ports";
import { dictOf, nameOf, type StreamContent } from "../objects";
import type { PdfDocument } from "../read/document";
import { type Filter, filtersOf, isImageCodec, unpackInto, withFilters } from "../read/filters";
import type { Replacement } from "./walk";

const FLATE: Filter = { name: "FlateDecode", parms: undefined };
/** What naming a filter adds to a dictionary. */
const FILTER_ENTRY_BYTES = 20;
const SHORTEST_BYTES = 64;
const SHORTEST_DEFLATED_BYTES = 512;
/** Longer streams go through a scratch file. */
const LONGEST_HELD_BYTES = 1024 * 1024;
/** Many producers mark sound deflate as "fastest". Once this much has been redone, it goes on only if it pays. */
const TRIAL_BYTES = 32 * 1024;
const MIN_GAIN = 0.06;
const DYNAMIC_BLOCK = 2;

/** Deflates streams that are stored raw, in ASCII, LZW or run lengths, or weakly deflated. Nothing is lost. */
export class Repacker {
  private readonly doc: PdfDocument;
  private redoneBytes = 0;
  private savedBytes = 0;

  constructor(doc: PdfDocument) {
    this.doc = doc;
  }

  /** Null where the stream is best left as it is. */
  async repack(stream: StreamContent): Promise<Replacement | null> {
    if (stream.data.size < SHORTEST_BYTES || stream.dict.has(nameOf("F"))) return null;
    const filters = await filtersOf(this.doc, stream);
    const strongAt = filters.findIndex((filter) => filter.name === FLATE.name || isImageCodec(filter));
    if (strongAt < 0) return this.replaceWeakFilters(stream, filters);
    if (strongAt > 0) return this.convert(stream, filters.slice(0, strongAt), filters.slice(strongAt), false);
    if (filters.length > 1 || isImageCodec(filters[0]) || !(await this.isWorthRedoing(stream))) return null;

    // The predictor stays on, so only the deflating is redone.
    const redone = await this.convert(stream, [FLATE], filters, true);
    this.redoneBytes += stream.data.size;
    this.savedBytes += stream.data.size - (redone ?? stream).data.size;
    return redone;
  }

  /** Puts deflate back around a picture that had it: it can halve the JPEG of a blank page. */
  async deflatePicture(stream: StreamContent): Promise<Replacement | null> {
    return this.convert(stream, [], [FLATE, ...(await filtersOf(this.doc, stream))], true);
  }

  /** A predictor after LZW stays on, and now follows deflate. */
  private async replaceWeakFilters(stream: StreamContent, filters: Filter[]): Promise<Replacement | null> {
    const last = filters[filters.length - 1];
    if (last?.name !== "LZWDecode" || !last.parms) return this.convert(stream, filters, [FLATE], true);
    const lzwAlone = { ...last, parms: dictOf({ EarlyChange: last.parms.get(nameOf("EarlyChange")) }) };
    return this.convert(stream, [...filters.slice(0, -1), lzwAlone], [{ ...FLATE, parms: last.parms }], true);
  }

  /** Takes off the filters `removed`, perhaps deflates, and names the filters `left`. Null unless that is smaller. */
  private async convert(
    stream: StreamContent,
    removed: readonly Filter[],
    left: readonly Filter[],
    deflates: boolean,
  ): Promise<Replacement | null> {
    const { doc } = this;
    const source = { dict: withFilters(stream.dict, removed), data: stream.data };
    const decode = (sink: Sink): Promise<void> => unpackInto(sink, doc, source, Infinity);
    const fill = deflates ? (sink: Sink): Promise<void> => deflateInto(sink, 6, doc.job, decode) : decode;
    const result = await unlessRefused(this.collect(stream.data.size, fill));
    if (result && result.data.size + FILTER_ENTRY_BYTES < stream.data.size) {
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
    if (bytes > LONGEST_HELD_BYTES) {
      const path = await job.write("bin", fill);
      return { data: await job.open(path), release: () => job.discard(path) };
    }
    const sink = new MemorySink();
    await fill(sink);
    return { data: memorySource(sink.bytes()) };
  }

  /** By the header's level (RFC 1950, 2.2), and whether the first block has codes of its own (RFC 1951, 3.2.3). */
  private async isWorthRedoing({ dict, data }: StreamContent): Promise<boolean> {
    if (data.size < SHORTEST_DEFLATED_BYTES) return false;
    const [, flags, blockStart] = await data.read(0, 3);
    const isWeak =
      ((blockStart >> 1) & 3) !== DYNAMIC_BLOCK || (flags >> 6 < 2 && !dict.has(nameOf("Width")));
    return isWeak && (this.redoneBytes < TRIAL_BYTES || this.savedBytes > this.redoneBytes * MIN_GAIN);
  }
}
