import type { CompressSettings } from "../../format";
import type { Job, OpenFile } from "../../job";
import { unlessRefused } from "../../outcomes";
import type { Step, StepUsed } from "../../profiles";
import { undrawnOnPage } from "../content/undrawn";
import { Survey } from "../images/placement/survey";
import { findPlacements, Recoder, stepUsedBy } from "../images/recoder";
import { PdfDocument } from "../read/document";
import { pageAt } from "../read/pages";
import { firstLowerStep, stagesOf } from "../target";
import { Sizes } from "../target/sizes";
import { writePage } from "./onePage";

/** Gives the scratch path of a PDF of one page, counted from 1. With no step, its images stay as they are. */
export async function extractPage(
  file: OpenFile,
  pageNumber: number,
  step: Step | null,
  job: Job,
): Promise<string> {
  const doc = await PdfDocument.open(file, job);
  const { dict } = await pageAt(doc, pageNumber - 1);
  const survey = new Survey(doc);
  const isSurveyed = step !== null && (await unlessRefused(survey.addPage(dict))) !== null;
  const recoder = isSurveyed ? new Recoder(doc, survey.placements, step, { isForShow: true }) : null;
  await recoder?.run();
  const replacementOf = await recoder?.handOver();
  // Pages often share one list of resources, which would bring every other page's pictures along.
  const undrawn = await undrawnOnPage(doc, dict);
  return writePage(doc, pageNumber - 1, async ({ ref }) =>
    undrawn.has(ref) ? "omit" : ((await replacementOf?.(ref)) ?? null),
  );
}

/** What Start is expected to make of a file. */
export interface Forecast {
  /** To be given to `extractPage`. */
  readonly step: Step;
  readonly used: StepUsed;
  /** Never above the original's. */
  readonly bytes: number;
  /** Null without a target. */
  readonly fitsTarget: boolean | null;
}

export async function forecast(file: OpenFile, settings: CompressSettings, job: Job): Promise<Forecast> {
  const { profile, targetBytes } = settings;
  const doc = await PdfDocument.open(file, job);
  const sizes = new Sizes(doc, await findPlacements(doc));
  const stage = stagesOf(job);
  const dpi = profile.pdfImageDpi;
  const atProfile = { dpi, bytes: await sizes.estimate(dpi, stage(targetBytes === null ? 1 : 0.3)) };
  const goesLower =
    targetBytes !== null && sizes.hasImages && Math.min(file.size, atProfile.bytes) > targetBytes;
  const point = goesLower ? await firstLowerStep(sizes, profile, targetBytes, stage) : atProfile;
  const recoder = sizes.at(point.dpi);
  const bytes = Math.min(file.size, Math.round(point.bytes));
  const fitsTarget = targetBytes === null ? null : bytes <= targetBytes;
  return { step: recoder.step, used: stepUsedBy(recoder, profile), bytes, fitsTarget };
}
