import type { PDFRef } from "pdf-lib";

import { memorySource } from "../../bytes/sources";
import { stepAt } from "../../profiles";
import { isUndrawnPicture } from "../content/undrawn";
import { type Placements, Recoder } from "../images/recoder";
import type { PdfDocument } from "../read/document";
import { filtersOf, isImageCodec } from "../read/filters";
import { writeCompressed } from "../writeCompressed";
import { Repacker } from "../write/repack";
import { chooseSample, distance, type Traits, traitsOf } from "./sample";

type Listener = (fraction: number) => void;

const NO_DATA = memorySource(new Uint8Array(0));

/** How large a document comes out at each step, named by its dpi. What is recoded to find out serves the result too. */
export class Sizes {
  private readonly doc: PdfDocument;
  private readonly placements: Placements;
  private readonly recoders = new Map<number, Recoder>();
  private readonly repacker: Repacker;
  private readonly repackSavings = new Map<PDFRef, number>();
  private basis?: Promise<{ otherBytes: number; images: Traits[]; sample: PDFRef[] }>;

  constructor(doc: PdfDocument, placements: Placements) {
    this.doc = doc;
    this.placements = placements;
    this.repacker = new Repacker(doc);
  }

  get hasImages(): boolean {
    return this.placements.size > 0;
  }

  at(dpi: number): Recoder {
    const recoder = this.recoders.get(dpi) ?? new Recoder(this.doc, this.placements, stepAt(dpi));
    this.recoders.set(dpi, recoder);
    return recoder;
  }

  /** Recodes the sample. Each other image is taken to shrink as the nearest one that has been recoded. */
  async estimate(dpi: number, onProgress?: Listener): Promise<number> {
    const { otherBytes, images, sample } = await this.measureBasis();
    const recoder = this.at(dpi);
    await recoder.run({ refs: sample, onProgress });
    const known = images.filter(({ ref }) => sample.includes(ref));
    let bytes = otherBytes + recoder.bytes - (await this.savedByRepacking(recoder));
    for (const image of images.filter(({ ref }) => !recoder.outcomes.has(ref))) {
      await this.doc.job.checkpoint();
      const near = known.reduce((best, each) =>
        distance(image, each) < distance(image, best) ? each : best,
      );
      const share = (recoder.bytesOf(near.ref) ?? 0) / near.weight;
      bytes += Math.min(image.bytes, image.weight * (near.kind === image.kind ? share : 1));
    }
    return bytes;
  }

  /** Recodes every image. Once the total is sure to pass `maxBytes` it stops, and estimates the rest. */
  async measure(dpi: number, maxBytes: number, onProgress: Listener): Promise<number> {
    const { otherBytes } = await this.measureBasis();
    await this.at(dpi).run({ maxBytes: maxBytes - otherBytes, onProgress });
    const bytes = await this.estimate(dpi);
    return this.at(dpi).isComplete ? bytes : Math.max(bytes, maxBytes + 1);
  }

  /** The writer still deflates an image that keeps its samples, if that was done badly or not at all. */
  private async savedByRepacking({ outcomes }: Recoder): Promise<number> {
    let saved = 0;
    for (const [ref, { stream }] of this.placements) {
      if (typeof outcomes.get(ref) !== "string") continue;
      if (!this.repackSavings.has(ref)) {
        const repacked = await this.repacker.repack(stream);
        this.repackSavings.set(ref, stream.data.size - (repacked ?? stream).data.size);
        await repacked?.release?.();
      }
      saved += this.repackSavings.get(ref) ?? 0;
    }
    return saved;
  }

  private measureBasis(): NonNullable<Sizes["basis"]> {
    return (this.basis ??= (async () => {
      const otherBytes = await this.measureOtherBytes();
      const images = await traitsOf(this.doc, this.placements);
      return { otherBytes, images, sample: await chooseSample(images, otherBytes, this.doc) };
    })());
  }

  /** Writes the file without its images' data. */
  private async measureOtherBytes(): Promise<number> {
    const { doc, placements } = this;
    let keptBytes = 0;
    const path = await writeCompressed(doc, async (stream) => {
      if (await isUndrawnPicture(doc, stream)) return "omit";
      if (!placements.has(stream.ref)) {
        const codec = (await filtersOf(doc, stream))[0];
        // Only a JPEG, or a picture inside another filter, gets smaller on the way.
        if (!codec || !isImageCodec(codec) || codec.name === "DCTDecode") return null;
        keptBytes += stream.data.size;
      }
      return { dict: stream.dict, data: NO_DATA };
    });
    const { size } = await doc.job.open(path);
    await doc.job.discard(path);
    return size + keptBytes;
  }
}
