import type { PDFRef } from "pdf-lib";

import { FLOOR, type Step } from "../../profiles";
import { readImage } from "../images/image";
import type { Recoder } from "../images/recoder";
import { stageOf } from "../stages";
import { LOWEST_LEVEL, stepAt } from "./ladder";
import { layeredBytesAt } from "./layeredSize";
import { measureOtherBytes } from "./otherBytes";
import type { Plan, Scales } from "./plan";
import type { Recodings } from "./recodings";
import { chooseSample, distance, type Sample, traitsOf } from "./sample";

/** Shares of the progress that is left. */
const ESTIMATE_SHARE = 0.08;
const MEASURE_SHARE = 0.8;
/** How far a layered page's size at one step tells its size at another. */
const LAYERED_ERROR = 0.04;

/** How much of the images the sample may be. With a target it is tried at several steps, and layers are slow. */
export const SAMPLED_SHARE = { forEstimate: 1, forTarget: 0.15, forDraft: 0 };

export async function sizesOf(
  recodings: Recodings,
  sampledShare: number,
  otherBytes?: number,
): Promise<Sizes> {
  const { doc, placements } = recodings;
  const sample = await chooseSample(await traitsOf(doc, placements), sampledShare, doc);
  return new Sizes(recodings, sample, otherBytes ?? (await measureOtherBytes(doc, placements)));
}

/** Weighs a document's images at each level. */
export class Sizes implements Scales {
  otherBytes: number;
  private readonly recodings: Recodings;
  private readonly sample: Sample;
  /** The sample at the first step with layers that was asked for. It speaks for the layered pages at every other. */
  private trial?: Recoder;

  constructor(recodings: Recodings, sample: Sample, otherBytes: number) {
    this.recodings = recodings;
    this.sample = sample;
    this.otherBytes = otherBytes;
  }

  get margin(): number {
    return this.sample.expectedError + LAYERED_ERROR;
  }

  /** Whether the sample is every image, so that measuring takes no longer than estimating. */
  get isSampledWhole(): boolean {
    return this.sample.chosen.length === this.sample.images.length;
  }

  /** Whether the sample has shown a page with sharp print. */
  get hasLayers(): boolean {
    return this.sample.chosen.some(({ ref }) => this.trial?.layersOf(ref));
  }

  async estimate(level: number, progressShare = ESTIMATE_SHARE): Promise<number> {
    return this.totalFrom(await this.weighSample(stepAt(level), progressShare));
  }

  async measure(level: number, maxBytes: number): Promise<number> {
    const { recodings } = this;
    const recoder = recodings.at(stepAt(level));
    await recoder.run({ maxBytes, onProgress: stageOf(recodings.doc.job, MEASURE_SHARE) });
    recodings.keepSharpPrint(recoder);
    const known = recoder.isComplete ? new Map<PDFRef, number>() : await this.weighSample(recoder.step, 0);
    for (const ref of recoder.outcomes.keys()) known.set(ref, await recodings.writtenBytes(recoder, ref));
    const bytes = await this.totalFrom(known);
    return recoder.isComplete ? bytes : Math.max(bytes, maxBytes + 1);
  }

  async measureSmallest(): Promise<number> {
    const savings = await this.savingsOfPlainPages();
    return savings.reduce((bytes, [, saving]) => bytes - saving, await this.measure(LOWEST_LEVEL, Infinity));
  }

  /** As `measureSmallest`, from the sample. */
  async expectSmallest(): Promise<number> {
    if (this.isSampledWhole) return this.measureSmallest();
    const [layered, plain] = [
      await this.weighSample(stepAt(LOWEST_LEVEL), 0),
      await this.weighSample(FLOOR, 0),
    ];
    return this.totalFrom(
      new Map([...plain].map(([ref, bytes]) => [ref, Math.min(bytes, layered.get(ref) ?? bytes)])),
    );
  }

  /** Every image as the plan has it. The pages that save most are the first to become plain. */
  async recodeFor({ level, maxBytes, raisedTo }: Plan): Promise<{ recoder: Recoder; bytes: number }> {
    const recoder = this.recodings.at(stepAt(level));
    let bytes = await this.measure(level, Infinity);
    for (const [ref, saving] of bytes > maxBytes ? await this.savingsOfPlainPages() : []) {
      if (bytes <= maxBytes) break;
      recoder.adopt(ref, this.recodings.at(FLOOR));
      bytes -= saving;
    }
    // Of a few images, Preview has shown the very result.
    if (raisedTo && !this.isSampledWhole)
      bytes += await this.recodings.raise(recoder, stepAt(raisedTo), maxBytes - bytes);
    return { recoder, bytes };
  }

  /** For each page of the lowest level that is smaller without its layers, the largest saving first. */
  private async savingsOfPlainPages(): Promise<[PDFRef, number][]> {
    const { recodings } = this;
    const [layered, plain] = [recodings.at(stepAt(LOWEST_LEVEL)), recodings.at(FLOOR)];
    const refs = [...layered.outcomes.keys()].filter((ref) => layered.layersOf(ref));
    await plain.run({ refs, onProgress: stageOf(recodings.doc.job, MEASURE_SHARE) });
    return refs
      .map((ref): [PDFRef, number] => [ref, (layered.bytesOf(ref) ?? 0) - (plain.bytesOf(ref) ?? 0)])
      .filter(([, saving]) => saving > 0)
      .sort(([, one], [, other]) => other - one);
  }

  private async weighSample(step: Step, progressShare: number): Promise<Map<PDFRef, number>> {
    const { recodings } = this;
    const { doc, placements } = recodings;
    const trial = step.printDpi === null ? undefined : (this.trial ??= recodings.at(step));
    const recoder = trial === recodings.at(step) ? trial : recodings.at({ ...step, printDpi: null });
    const refs = this.sample.chosen.map(({ ref }) => ref);
    const layersOf = (ref: PDFRef): ReturnType<Recoder["layersOf"]> => trial?.layersOf(ref);
    await recoder.run({
      refs: refs.filter((ref) => !layersOf(ref)),
      onProgress: stageOf(doc.job, progressShare),
    });
    const known = new Map<PDFRef, number>();
    for (const ref of refs) {
      const [layered, placement] = [layersOf(ref), placements.get(ref)];
      if (layered && placement)
        known.set(ref, layeredBytesAt(step, await readImage(doc, placement), layered));
      else known.set(ref, await recodings.writtenBytes(recoder, ref));
    }
    return known;
  }

  /** Each image whose bytes are not known is taken to shrink as the nearest one of the sample. */
  private async totalFrom(known: ReadonlyMap<PDFRef, number>): Promise<number> {
    const { images, chosen } = this.sample;
    let bytes = 0;
    for (const image of images) {
      await this.recodings.doc.job.checkpoint();
      const own = known.get(image.ref);
      if (own !== undefined) {
        bytes += own;
        continue;
      }
      const near = chosen.reduce((best, each) =>
        distance(image, each) < distance(image, best) ? each : best,
      );
      const share = near.kind === image.kind ? (known.get(near.ref) ?? 0) / near.weight : 1;
      bytes += Math.min(image.bytes, image.weight * share);
    }
    return bytes;
  }
}
