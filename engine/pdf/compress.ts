import type { PDFRef } from "pdf-lib";

import type { Compressed, CompressSettings } from "../format";
import type { Job, OpenFile } from "../job";
import { type CompressNote, unlessRefused } from "../outcomes";
import { type Step, stepsToTry } from "../profiles";
import { isImage, mayShrink } from "./images/image";
import { type Placement, Survey } from "./images/placement/survey";
import type { Recoded } from "./images/recode/recoded";
import { recodeImages, replacementOf } from "./images/replace";
import { PdfDocument } from "./read/document";
import { forEachPage } from "./read/pages";
import { type StreamHook, writeCompressed } from "./write";

type Placements = ReadonlyMap<PDFRef, Placement>;

interface StepResult {
  readonly path: string;
  readonly bytes: number;
  readonly step: Step;
  readonly notes: readonly CompressNote[];
}

/** Recoding a byte of an image takes about this many times as long as writing any other byte. */
const IMAGE_EFFORT = 8;

/** Every try starts from the original. The first that fits the target wins, or else the smallest. */
export async function compress(file: OpenFile, settings: CompressSettings, job: Job): Promise<Compressed> {
  const { profile, targetBytes } = settings;
  const doc = await PdfDocument.open(file, job);
  const steps = stepsToTry(profile.id, targetBytes !== null);
  let placements: Promise<Placements> | undefined;
  const findOnce = (): Promise<Placements> => (placements ??= findPlacements(doc));
  const tryStep = (index: number): Promise<StepResult> =>
    attempt(doc, steps[index], findOnce, (fraction) => {
      job.progress = Math.max(job.progress, (index + fraction) / steps.length);
    });

  let best = await tryStep(0);
  const fits = (): boolean => Math.min(best.bytes, file.size) <= (targetBytes ?? Infinity);
  for (let index = 1; index < steps.length && !fits() && (await placements)?.size; index++) {
    const next = await tryStep(index);
    const isBetter = next.bytes < best.bytes;
    await job.discard((isBetter ? best : next).path);
    if (isBetter) best = next;
  }
  const step = { dpi: best.step.pdfImageDpi, printDpi: null, isBelowProfile: best.step !== steps[0] };
  return { path: best.path, step, notes: best.notes };
}

/** None where the pages are too tangled to follow: one missed use could be an image's largest. */
async function findPlacements(doc: PdfDocument): Promise<Placements> {
  const survey = new Survey(doc);
  const pagesRead = await unlessRefused(forEachPage(doc, (page) => survey.addPage(page.dict)));
  return pagesRead === null ? new Map() : survey.placements;
}

/** The pages are surveyed only once the writer meets an image that may shrink, so text alone costs nothing extra. */
async function attempt(
  doc: PdfDocument,
  step: Step,
  findOnce: () => Promise<Placements>,
  onProgress: (fraction: number) => void,
): Promise<StepResult> {
  let [written, imageBytes, recodedBytes] = [0, 0, 0];
  const report = (): void =>
    onProgress(
      (written * doc.fileBytes + IMAGE_EFFORT * recodedBytes) / (doc.fileBytes + IMAGE_EFFORT * imageBytes),
    );
  const recodeAll = async (): Promise<Map<PDFRef, Recoded>> => {
    const placements = await findOnce();
    for (const { stream } of placements.values()) imageBytes += stream.data.size;
    return recodeImages(doc, placements, { step }, (bytes) => {
      recodedBytes += bytes;
      report();
    });
  };

  let hasImages = false;
  let recoded: Map<PDFRef, Recoded> | undefined;
  const hook: StreamHook = async (stream) => {
    if (!(await isImage(doc, stream))) return null;
    hasImages = true;
    if (!recoded && (await mayShrink(doc, stream))) recoded = await recodeAll();
    return replacementOf(doc, recoded?.get(stream.ref));
  };
  const path = await writeCompressed(doc, hook, (fraction) => {
    written = fraction;
    report();
  });

  const usedStep = [...(recoded?.values() ?? [])].some((image) => !image.isLossless);
  const notes: CompressNote[] = usedStep ? [] : [hasImages ? "pdfImagesSmall" : "pdfNoImages"];
  return { path, bytes: (await doc.job.open(path)).size, step, notes };
}
