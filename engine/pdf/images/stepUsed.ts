import { PROFILES, type Step, type StepUsed } from "../../profiles";
import { hasInlineImage } from "../content/inlineImages";
import type { PdfDocument } from "../read/document";
import type { Recoded } from "./recode/recoded";
import type { Recoder } from "./recoder";

/** `pictureCount` is of all the pictures that the result holds, also those that the recoder never saw. */
export async function stepUsedBy(
  doc: PdfDocument,
  recoder: Recoder | undefined,
  profile: Step,
  pictureCount: number,
): Promise<StepUsed> {
  const lossy = (recoder?.recoded ?? []).filter((each): each is Recoded & { dpi: number } =>
    Number.isFinite(each.dpi),
  );
  if (!recoder || lossy.length === 0) {
    return { dpi: profile.pdfImageDpi, holdsFor: "none", printDpi: null, pages: null, isBelowProfile: false };
  }
  // A wrapped photo's dpi is not the step's, so the largest picture speaks for the file.
  const usual = lossy.some(({ keepsEdges }) => !keepsEdges)
    ? lossy.filter(({ keepsEdges }) => !keepsEdges)
    : lossy;
  const { dpi } = usual.reduce((most, each) => (each.bytes > most.bytes ? each : most));
  const printDpis = lossy.flatMap(({ printDpi }) => printDpi ?? []);
  return {
    dpi,
    holdsFor:
      lossy.filter((each) => each.dpi <= dpi).length >= pictureCount && !(await hasInlineImage(doc))
        ? "all"
        : "some",
    printDpi: printDpis.length > 0 ? printDpis.reduce((least, each) => Math.min(least, each)) : null,
    pages: { sharp: printDpis.length, plain: countPlainPages(recoder) },
    isBelowProfile: recoder.step.pdfImageDpi < profile.pdfImageDpi,
  };
}

/** Pages that are one picture, which went below Balanced without sharp print. */
function countPlainPages({ step, outcomes, placements, flattened }: Recoder): number {
  if (step.pdfImageDpi >= PROFILES.balanced.pdfImageDpi) return 0;
  const plain = [...outcomes].filter(([ref, outcome]) => {
    const isBlurred =
      typeof outcome === "object" && outcome.dpi !== null && outcome.printDpi === null && !outcome.keepsEdges;
    return isBlurred && (flattened.has(ref) || Boolean(placements.get(ref)?.solePage));
  });
  return plain.length;
}
