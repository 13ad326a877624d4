import { PDFRef } from "pdf-lib";

import type { CompressSettings } from "../../format";
import type { Job, OpenFile } from "../../job";
import { unlessRefused } from "../../outcomes";
import type { Step, StepUsed } from "../../profiles";
import { Survey } from "../images/placement/survey";
import { recodeImages, replacementOf } from "../images/replace";
import { PdfDocument } from "../read/document";
import { pageAt } from "../read/pages";
import { writePage } from "../write";
import { estimateResult } from "./estimate";

/** Gives the scratch path of a PDF of one page, counted from 1. With no step, its images stay as they are. */
export async function extractPage(
  file: OpenFile,
  pageNumber: number,
  step: Step | null,
  job: Job,
): Promise<string> {
  const doc = await PdfDocument.open(file, job);
  const { dict } = await pageAt(doc, pageNumber - 1);
  const survey = new Survey(doc, { readsAll: true });
  if ((await unlessRefused(survey.addPage(dict))) === null) return writePage(doc, pageNumber - 1);

  const recoded = step && (await recodeImages(doc, survey.placements, { step, isForShow: true }));
  // Pages often share one list of resources, which would bring every other page's pictures along.
  const listed = (await doc.dict(await doc.dict(dict, "Resources"), "XObject"))?.values() ?? [];
  const unused = new Set(listed.filter((object) => object instanceof PDFRef && !survey.drawn.has(object)));
  for (const ref of survey.drawn) unused.delete(await doc.copies.firstOf(ref));
  return writePage(doc, pageNumber - 1, async ({ ref }) =>
    unused.has(ref) ? "omit" : replacementOf(doc, recoded?.get(ref)),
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
  const bytes = await estimateSize(file, profile, job);
  const used = { dpi: profile.pdfImageDpi, printDpi: null, isBelowProfile: false };
  return { step: profile, used, bytes, fitsTarget: targetBytes === null ? null : bytes <= targetBytes };
}

/** In bytes, and never above the original's. */
export async function estimateSize(file: OpenFile, step: Step, job: Job): Promise<number> {
  const bytes = await estimateResult(await PdfDocument.open(file, job), step);
  return Math.min(file.size, Math.round(bytes));
}
