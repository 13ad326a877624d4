import { detectKind, type FileKind } from "../../batch/kinds";
import { hasText } from "../../bytes/fields";
import { MemorySink } from "../../bytes/sinks";
import { copyInto, memorySource, subSource } from "../../bytes/sources";
import { emptyReport, type Format, type MetadataReport } from "../../format";
import { heif } from "../../heif";
import type { Job, OpenFile } from "../../job";
import { jpeg } from "../../jpeg";
import { blankInPlace, isBlankable } from "../../metadata/inPlace";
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

export interface Examined {
  /** What is removed from it. */
  readonly found: MetadataReport;
  /** False where it stays as it is, or holds something that could not be cleaned. */
  readonly isRead: boolean;
}

interface Cleaned extends Examined {
  /** Null where the attachment holds nothing that is to go. */
  readonly path: string | null;
}

const hasMetadata: Wants = ({ categories }) => categories.size > 0;

/** Cleans a PDF's attached pictures and PDFs as it would clean them alone, and blanks the metadata of the pictures that it cannot write anew. Any other attachment stays as it is. */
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

  /** Only cleaning it can tell whether it stays as it is, so that is done here too. */
  async findMetadata(stream: PdfStream): Promise<Examined> {
    const cleaned = await this.cleanCopy(stream, hasMetadata);
    if (cleaned.path) await this.doc.job.discard(cleaned.path);
    return cleaned;
  }

  async clean(
    stream: PdfStream,
    wants = hasMetadata,
  ): Promise<Examined & { replacement: Replacement | null }> {
    const { job } = this.doc;
    const { path, ...examined } = await this.cleanCopy(stream, wants);
    if (!path) return { ...examined, replacement: null };
    const file = await job.open(path);
    const packed = await withData(this.doc, stream, file);
    // Its checksum is the original's.
    packed.dict.set(nameOf("Params"), dictOf({ Size: file.size }));
    const release = async (): Promise<void> => {
      await packed.release?.();
      await job.discard(path);
    };
    return { ...examined, replacement: { ...packed, release } };
  }

  private async cleanCopy(stream: PdfStream, wants: Wants): Promise<Cleaned> {
    const { job } = this.doc;
    const unread = { found: emptyReport(), isRead: false, path: null };
    if (this.nesting.depth >= MAX_DEPTH) return unread;
    const head = await this.headOf(stream);
    const kind = await kindOf(head);
    const file = (kind || isBlankable(head)) && (await unlessRefused(this.unpacked(stream)));
    if (!file) return unread;
    const { progress } = job;
    try {
      const cleaned = kind && (await unlessRefused(this.cleanFile(file, kind, wants)));
      return cleaned ?? (await unlessRefused(this.blankFile(file, wants))) ?? unread;
    } finally {
      job.progress = progress;
      await job.discard(file.path);
    }
  }

  private async cleanFile(file: OpenFile, kind: FileKind, wants: Wants): Promise<Cleaned | null> {
    const { job } = this.doc;
    // Nobody was asked about breaking this signature.
    if (kind === "pdf" && (await inspect(file, job)).isSigned) return null;
    const found = await this.cleaners[kind].findMetadata(file, job);
    return { found, isRead: true, path: wants(found) ? await this.cleaners[kind].clean(file, job) : null };
  }

  private async blankFile(file: OpenFile, wants: Wants): Promise<Cleaned> {
    const { job } = this.doc;
    const { found, result, isPartial } = await blankInPlace(file, job);
    const path = wants(found) ? await job.write("bin", (sink) => copyInto(sink, result)) : null;
    return { found, isRead: !isPartial, path };
  }

  private async headOf({ dict, data }: PdfStream): Promise<Uint8Array> {
    const sink = new MemorySink();
    await unlessRefused(unpackInto(sink, this.doc, { dict, data: subSource(data, 0, HEAD_BYTES) }, Infinity));
    return sink.bytes();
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

async function kindOf(head: Uint8Array): Promise<FileKind | null> {
  const kind = await unlessRefused(detectKind(memorySource(head)));
  // A mail or an archive can hold a PDF near its start, and would lose all else.
  return kind !== "pdf" || hasText(head, "%PDF-") ? kind : null;
}
