import type { PDFRef } from "pdf-lib";

import type { Step } from "../../profiles";
import { pairedMaskOf } from "../images/image";
import { type Placements, Recoder } from "../images/recoder";
import type { PdfStream } from "../objects";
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

  /** A better plain JPEG sets the guard a higher bar. A page that fails it keeps the sharp print of a lower step. */
  keepSharpPrint(recoder: Recoder): void {
    const { pdfImageDpi, printDpi } = recoder.step;
    if (printDpi === null) return;
    const isLower = ({ step }: Recoder): boolean =>
      step.pdfImageDpi <= pdfImageDpi && (step.printDpi ?? Infinity) <= printDpi;
    const lower = [...this.recoders.values()].filter(isLower);
    for (const ref of recoder.outcomes.keys()) {
      const sharp = !recoder.layersOf(ref) && lower.find((each) => each.layersOf(ref));
      if (sharp) recoder.adopt(ref, sharp);
    }
  }

  /** Takes over what a higher step has made, for as long as there is room. Gives the bytes that this adds. */
  async raise(recoder: Recoder, step: Step, roomBytes: number): Promise<number> {
    const higher = this.at(step);
    let addedBytes = 0;
    for (const ref of higher.outcomes.keys()) {
      await this.doc.job.checkpoint();
      const cost = (await this.writtenBytes(higher, ref)) - (await this.writtenBytes(recoder, ref));
      if (addedBytes + cost > roomBytes) continue;
      recoder.adopt(ref, higher);
      addedBytes += cost;
    }
    return addedBytes;
  }

  /** Frees the scratch files of every step. */
  async forget(): Promise<void> {
    for (const recoder of this.recoders.values()) await recoder.discard();
    this.recoders.clear();
  }

  /** What an image that was tried will take, with a mask that shrinks only together with it. */
  async writtenBytes({ outcomes }: Recoder, ref: PDFRef): Promise<number> {
    const [outcome, stream] = [outcomes.get(ref), this.placements.get(ref)?.stream];
    if (!stream) return 0;
    if (typeof outcome === "object" && outcome.freedBytes) return outcome.bytes;
    const mask = await pairedMaskOf(this.doc, stream);
    const ownBytes = typeof outcome === "object" ? outcome.bytes : await this.keptBytes(stream);
    return ownBytes + (mask ? await this.keptBytes(mask.stream) : 0);
  }

  /** The writer still deflates an image that stays, if that was done badly or not at all. */
  private async keptBytes(stream: PdfStream): Promise<number> {
    const known = this.repackedBytes.get(stream.ref);
    if (known !== undefined) return known;
    const repacked = await this.repacker.repack(stream);
    const { size } = (repacked ?? stream).data;
    await repacked?.release?.();
    this.repackedBytes.set(stream.ref, size);
    return size;
  }
}

function keyOf({ pdfImageDpi, printDpi }: Step): string {
  return `${pdfImageDpi}/${printDpi}`;
}
