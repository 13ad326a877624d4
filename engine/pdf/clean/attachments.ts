import { detectKind, type FileKind } from "../../batch/kinds";
import { hasText } from "../../bytes/fields";
import { MemorySink } from "../../bytes/sinks";
import { memorySource, subSource } from "../../bytes/sources";
import type { Format, MetadataReport } from "../../format";
import { heif } from "../../heif";
import type { Job, OpenFile } from "../../job";
import { jpeg } from "../../jpeg";
import { unlessRefused } from "../../outcomes";
import { png } from "../../png";
import type { Source } from "../../ports";
import { inspect } from "../inspect";
import { maxDecodedBytes } from "../limits";
import { dictOf, nameOf, type PdfStream } from "../objects";
import type { PdfDocument } from "../read/document";
import { unpackInto } from "../read/filters";
import type { Replacement } from "../write/walk";
import { withData } from "./streams";

/** An attachment, and an attachment of that. */
const MAX_DEPTH = 2;
/** Enough stored bytes to give a file's first few, under any filter. */
const HEAD_BYTES = 2048;

/** Where a PDF stands among those that it is attached to. */
export interface Nesting {
  readonly depth: number;
  /** What the attachments of all levels may still unpack to, since each level could multiply a bomb. */
  readonly budget: { bytes: number };
}

export function outermost(fileBytes: number): Nesting {
  return { depth: 0, budget: { bytes: maxDecodedBytes(fileBytes) } };
}

export interface PdfCleaner {
  findMetadata(file: Source, job: Job, nesting: Nesting): Promise<MetadataReport>;
  clean(file: Source, job: Job, nesting: Nesting): Promise<string>;
}

type Cleaner = Pick<Format, "findMetadata" | "clean">;
type Wants = (found: MetadataReport) => boolean;

interface Cleaned {
  readonly found: MetadataReport;
  /** Null where the attachment holds nothing that is to go. */
  readonly path: string | null;
}

const hasMetadata: Wants = ({ categories }) => categories.size > 0;

/** Cleans a PDF's attached pictures and PDFs as it would clean them alone. Any other attachment stays as it is. */
export class Attachments {
  private readonly doc: PdfDocument;
  private readonly nesting: Nesting;
  private readonly cleaners: Record<FileKind, Cleaner>;

  constructor(doc: PdfDocument, nesting: Nesting, pdf: PdfCleaner) {
    this.doc = doc;
    this.nesting = nesting;
    const inner = { ...nesting, depth: nesting.depth + 1 };
    this.cleaners = {
      jpeg,
      png,
      heic: heif,
      heif,
      pdf: {
        findMetadata: (file, job) => pdf.findMetadata(file, job, inner),
        clean: (file, job) => pdf.clean(file, job, inner),
      },
    };
  }

  /** Null for one that stays as it is. Only cleaning it can tell, so that is done here too. */
  async findMetadata(stream: PdfStream): Promise<MetadataReport | null> {
    const cleaned = await unlessRefused(this.cleanCopy(stream, hasMetadata));
    if (cleaned?.path) await this.doc.job.discard(cleaned.path);
    return cleaned?.found ?? null;
  }

  async clean(stream: PdfStream, wants = hasMetadata): Promise<Replacement | null> {
    const { job } = this.doc;
    const path = (await unlessRefused(this.cleanCopy(stream, wants)))?.path;
    if (!path) return null;
    const file = await job.open(path);
    const packed = await withData(this.doc, stream, file);
    // Its checksum is the original's.
    packed.dict.set(nameOf("Params"), dictOf({ Size: file.size }));
    const release = async (): Promise<void> => {
      await packed.release?.();
      await job.discard(path);
    };
    return { ...packed, release };
  }

  private async cleanCopy(stream: PdfStream, wants: Wants): Promise<Cleaned | null> {
    const { job } = this.doc;
    const kind = this.nesting.depth < MAX_DEPTH && (await this.kindOf(stream));
    if (!kind) return null;
    const { progress } = job;
    const file = await this.unpacked(stream);
    try {
      // Nobody was asked about breaking this signature.
      if (kind === "pdf" && (await inspect(file, job)).isSigned) return null;
      const found = await this.cleaners[kind].findMetadata(file, job);
      return { found, path: wants(found) ? await this.cleaners[kind].clean(file, job) : null };
    } finally {
      job.progress = progress;
      await job.discard(file.path);
    }
  }

  private async kindOf({ dict, data }: PdfStream): Promise<FileKind | null> {
    const sink = new MemorySink();
    await unlessRefused(unpackInto(sink, this.doc, { dict, data: subSource(data, 0, HEAD_BYTES) }, Infinity));
    const head = sink.bytes();
    const kind = await detectKind(memorySource(head));
    // A mail or an archive can hold a PDF near its start, and would lose all else.
    return kind !== "pdf" || hasText(head, "%PDF-") ? kind : null;
  }

  private async unpacked(stream: PdfStream): Promise<OpenFile> {
    const { doc, nesting } = this;
    const path = await doc.job.write("bin", async (sink) => {
      await unpackInto(sink, doc, stream, nesting.budget.bytes).finally(
        () => (nesting.budget.bytes -= sink.size),
      );
    });
    return doc.job.open(path);
  }
}
