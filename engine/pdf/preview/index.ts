import type { Job, OpenFile } from "../../job";
import { unlessRefused } from "../../outcomes";
import type { Step } from "../../profiles";
import { withMinorsMarked } from "../images/placement/minor";
import { Survey } from "../images/placement/survey";
import { Recoder } from "../images/recoder";
import { PdfDocument } from "../read/document";
import { pageAt } from "../read/pages";
import { writePage } from "./onePage";

export { type Forecast, forecast } from "./forecast";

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
  // Which pictures are too small to matter depends on all the pages. Where there are others, none is spared.
  const isWhole = (await doc.number(await doc.dict(doc.catalog, "Pages"), "Count")) === 1;
  const placements = isWhole ? withMinorsMarked(survey.placements, doc.fileBytes) : survey.placements;
  const recoder = isSurveyed ? new Recoder(doc, placements, step, { isForShow: true }) : null;
  await recoder?.run();
  const replacementOf = await recoder?.handOver();
  return writePage(doc, pageNumber - 1, async ({ ref }) => (await replacementOf?.(ref)) ?? null);
}
