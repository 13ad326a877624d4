import { MemorySink } from "../../bytes/sinks";
import { Refusal, unlessRefused } from "../../outcomes";
import { doubt } from "../doubt";
import { PdfStream } from "../objects";
import type { PdfDocument } from "../read/document";
import { decodeInto } from "../read/filters";
import { MAX_CONTENT_BYTES, maxScannedBytes } from "./limits";
import { perDocument } from "./perDocument";
import type { DrawnContent } from "./resources";
import { type Content, type Purpose, scanContent } from "./scanner";

const BETWEEN_STREAMS = Uint8Array.of(10);
/** Uses and strings. With more than this, all that was remembered is forgotten. */
const MAX_REMEMBERED = 100_000;

export const readersOf = perDocument((doc): Record<Purpose, Reader> => ({
  pictures: new Reader(doc, "pictures"),
  text: new Reader(doc, "text"),
}));

/** Decodes and scans content, and remembers the result for the next page or walk that meets it. */
export class Reader {
  private readonly doc: PdfDocument;
  private readonly purpose: Purpose;
  private readonly known = new Map<string, Content | null>();
  private remembered = 0;
  private scannedBytes = 0;

  constructor(doc: PdfDocument, purpose: Purpose) {
    this.doc = doc;
    this.purpose = purpose;
  }

  /** Null where it cannot be read. Refuses once the file's content has cost too much. */
  async read(streams: DrawnContent["streams"]): Promise<Content | null> {
    const key = streams.join();
    const known = this.known.get(key);
    if (known !== undefined) return known;
    const bytes = await this.decode(streams);
    const content = bytes && (await unlessRefused(scanContent(bytes, this.purpose, this.doc.job)));
    const size = content ? sizeOf(content) : 0;
    if ((this.remembered += size) > MAX_REMEMBERED) {
      this.known.clear();
      this.remembered = size;
    }
    this.known.set(key, content);
    return content;
  }

  private async decode(streams: DrawnContent["streams"]): Promise<Uint8Array | null> {
    const { doc } = this;
    if (this.scannedBytes > maxScannedBytes(doc.fileBytes)) throw new Refusal("tooComplex", "content");
    const sink = new MemorySink();
    const join = async (): Promise<Uint8Array> => {
      for (const item of streams) {
        const stream = await doc.resolve(item);
        if (!(stream instanceof PdfStream)) continue;
        const maxBytes = Math.min(MAX_CONTENT_BYTES - sink.size, maxScannedBytes(stream.data.size));
        if (await decodeInto(sink, doc, stream, maxBytes)) throw doubt("a filter");
        await sink.write(BETWEEN_STREAMS);
      }
      return sink.bytes();
    };
    const bytes = await unlessRefused(join());
    this.scannedBytes += sink.size;
    return bytes;
  }
}

function sizeOf({ uses, strings }: Content): number {
  return [...strings.values()].reduce((sum, shown) => sum + shown.size, uses.length + 1);
}
