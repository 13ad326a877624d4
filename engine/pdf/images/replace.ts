import type { PDFRef } from "pdf-lib";

import type { Step } from "../../profiles";
import type { PdfDocument } from "../document";
import type { Replacement } from "../write";
import { recodeImage } from "./recode";
import type { Recoded } from "./recoded";
import type { Placement } from "./survey";

/** Recodes images into scratch files. `onDone` hears of each image's original size. */
export async function recodeImages(
  doc: PdfDocument,
  placements: ReadonlyMap<PDFRef, Placement>,
  step: Step,
  onDone?: (bytes: number) => void,
): Promise<Map<PDFRef, Recoded>> {
  const results = new Map<PDFRef, Recoded>();
  for (const [ref, placement] of placements) {
    const recoded = await recodeImage(doc, placement, step);
    if (recoded) results.set(ref, recoded);
    onDone?.(placement.stream.data.size);
  }
  return results;
}

/** Hands an image to the writer, which frees its scratch file. */
export async function replacementOf({ job }: PdfDocument, recoded?: Recoded): Promise<Replacement | null> {
  if (!recoded) return null;
  return { dict: recoded.dict, data: await job.open(recoded.path), release: () => job.discard(recoded.path) };
}
