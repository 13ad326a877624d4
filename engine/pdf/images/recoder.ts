import type { PDFRef } from "pdf-lib";

import { copyInto, subSource } from "../../bytes/sources";
import { unlessRefused } from "../../outcomes";
import type { Step } from "../../profiles";
import type { PdfDocument } from "../read/document";
import { forEachPage } from "../read/pages";
import type { Replacement } from "../write/walk";
import { admit, mayRunAlongside, type Permit } from "./gate";
import { withMinorsMarked } from "./placement/minor";
import type { Placement } from "./placement/placement";
import { Survey } from "./placement/survey";
import { orReason, recodeImage } from "./recode";
import type { Recoded } from "./recode/recoded";

export type Placements = ReadonlyMap<PDFRef, Placement>;

export interface RecodeRun {
  /** By default, all the images. */
  readonly refs?: readonly PDFRef[];
  /** Stops early once the images done so far take more than this. */
  readonly maxBytes?: number;
  readonly onProgress?: (fraction: number) => void;
}

/** Recodes a document's images at one step into scratch files, each once however often it is asked for. */
export class Recoder {
  readonly step: Step;
  readonly placements: Placements;
  /** For each image that was tried, its new form or why it stays. */
  readonly outcomes = new Map<PDFRef, Recoded | string>();
  /** The pages that gave up their layers for a target. */
  readonly flattened = new Set<PDFRef>();
  /** What the images that were tried now take. */
  bytes = 0;
  private readonly doc: PdfDocument;
  private readonly isForShow: boolean;

  constructor(doc: PdfDocument, placements: Placements, step: Step, { isForShow = false } = {}) {
    this.doc = doc;
    this.placements = placements;
    this.step = step;
    this.isForShow = isForShow;
  }

  get isComplete(): boolean {
    return this.outcomes.size === this.placements.size;
  }

  get recoded(): Recoded[] {
    return [...this.outcomes.values()].filter((outcome) => typeof outcome !== "string");
  }

  /** Undefined for an image that is no layered page. */
  layersOf(ref: PDFRef): Recoded | undefined {
    const outcome = this.outcomes.get(ref);
    return typeof outcome === "object" && outcome.printDpi !== null ? outcome : undefined;
  }

  /** Undefined until the image has been tried. */
  bytesOf(ref: PDFRef): number | undefined {
    const outcome = this.outcomes.get(ref);
    if (typeof outcome === "string") return this.placements.get(ref)?.stream.data.size;
    return outcome?.bytes;
  }

  /** Two JPEGs are in hand at once, so that the codec works on one while the other is finished here. */
  async run({ refs, maxBytes = Infinity, onProgress }: RecodeRun = {}): Promise<void> {
    const wanted = refs && new Set(refs);
    const due = [...this.placements].filter(([ref]) => !this.outcomes.has(ref) && (wanted?.has(ref) ?? true));
    const total = due.reduce((sum, [, { stream }]) => sum + stream.data.size, 0);
    let done = 0;
    const inHand: Promise<void>[] = [];
    try {
      for (const [ref, placement] of due) {
        if (this.bytes > maxBytes) break;
        let reported = 0;
        const report = (fraction: number): void => {
          done += (fraction - reported) * placement.stream.data.size;
          reported = fraction;
          onProgress?.(done / total);
        };
        const permit = await orReason(admit(this.doc, placement, this.step));
        const work = this.recode(ref, permit, report);
        // Its failure is met below, in its turn.
        work.catch(() => undefined);
        inHand.push(work);
        const mayWait = typeof permit !== "string" && mayRunAlongside(permit);
        for (; inHand.length > (mayWait ? 1 : 0); inHand.shift()) await inHand[0];
      }
      await Promise.all(inHand);
    } finally {
      // Nothing may still be writing when the job sweeps its files.
      for (const work of inHand) await work.catch(() => undefined);
    }
  }

  /** Takes another step's form of an image in place of its own. */
  adopt(ref: PDFRef, other: Recoder): void {
    const outcome = other.outcomes.get(ref);
    if (outcome === undefined) return;
    this.bytes += (other.bytesOf(ref) ?? 0) - (this.bytesOf(ref) ?? 0);
    if (this.layersOf(ref) && !other.layersOf(ref)) this.flattened.add(ref);
    this.outcomes.set(ref, outcome);
  }

  /** Hands the new forms to the writer, which frees their scratch files. Null for an image that stays. */
  async handOver(): Promise<(ref: PDFRef) => Promise<Replacement | null>> {
    const { job } = this.doc;
    // Parts are written long after the image that has them. In one file, they need only one open handle.
    const starts = new Map<Recoded, number>();
    const pooled = this.recoded.filter(({ hasParts }) => hasParts);
    const pool =
      pooled.length > 0 &&
      (await job.open(
        await job.write("bin", async (sink) => {
          for (const page of pooled) {
            starts.set(page, sink.size);
            await copyInto(sink, await job.open(page.path));
            await job.discard(page.path);
          }
        }),
      ));
    return async (ref) => {
      const recoded = this.outcomes.get(ref);
      if (typeof recoded !== "object") return null;
      const start = starts.get(recoded);
      if (pool && start !== undefined) return recoded.streamOf(subSource(pool, start, recoded.bytes));
      return { ...recoded.streamOf(await job.open(recoded.path)), release: () => job.discard(recoded.path) };
    };
  }

  /** Frees the scratch files of a step that will not be written. */
  async discard(): Promise<void> {
    for (const { path } of this.recoded) {
      await this.doc.job.discard(path);
      await this.doc.job.checkpoint();
    }
  }

  private async recode(
    ref: PDFRef,
    permit: Permit | string,
    onProgress: (fraction: number) => void,
  ): Promise<void> {
    const isAdmitted = typeof permit !== "string";
    this.outcomes.set(
      ref,
      isAdmitted ? await recodeImage(permit, { isForShow: this.isForShow, onProgress }) : permit,
    );
    this.bytes += this.bytesOf(ref) ?? 0;
    if (isAdmitted && permit.scratchPath) await this.doc.job.discard(permit.scratchPath);
    onProgress(1);
  }
}

/** None where the pages are too tangled to follow: one missed use could be an image's largest. */
export async function findPlacements(doc: PdfDocument): Promise<Placements> {
  const survey = new Survey(doc);
  const pagesRead = await unlessRefused(forEachPage(doc, (page) => survey.addPage(page.dict)));
  return pagesRead === null ? new Map() : withMinorsMarked(survey.placements, doc.fileBytes);
}
