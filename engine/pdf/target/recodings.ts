import type { PDFRef } from "pdf-lib";

import type { Step } from "../../profiles";
import { type Placements, Recoder } from "../images/recoder";
import type { PdfDocument } from "../read/document";
import { Repacker } from "../write/repack";

/** A document's images at each step that is tried. What is recoded to learn a size serves the result too. */
export class Recodings {
  readonly doc: PdfDocument;
  readonly placements: Placements;
  private readonly recoders = new Map<string, Recoder>();
  private readonly repacker: Repacker;
  private readonly repackedBytes = new Map<PDFRef, number>();

  constructor(doc: PdfDocument, placements: Placements) {
    this.doc = doc;
    this.placements = placements;
    this.repacker = new Repacker(doc);
  }

  at(step: Step): Recoder {
    const recoder = this.recoders.get(keyOf(step)) ?? new Recoder(this.doc, this.placements, step);
    this.recoders.set(keyOf(step), recoder);
    return recoder;
  }

  /** Frees the scratch files of every step. */
  async forget(): Promise<void> {
    for (const recoder of this.recoders.values()) await recoder.discard();
    this.recoders.clear();
  }

  /** What an image that was tried will take. The writer still deflates one that stays, if that was done badly. */
  async writtenBytes(recoder: Recoder, ref: PDFRef): Promise<number> {
    const stream = this.placements.get(ref)?.stream;
    if (!stream || typeof recoder.outcomes.get(ref) !== "string") return recoder.bytesOf(ref) ?? 0;
    if (!this.repackedBytes.has(ref)) {
      const repacked = await this.repacker.repack(stream);
      this.repackedBytes.set(ref, (repacked ?? stream).data.size);
      await repacked?.release?.();
    }
    return this.repackedBytes.get(ref) ?? 0;
  }
}

function keyOf({ pdfImageDpi, printDpi }: Step): string {
  return `${pdfImageDpi}/${printDpi}`;
}
