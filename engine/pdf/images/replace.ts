import type { PDFRef } from "pdf-lib";

import type { PdfDocument } from "../read/document";
import type { Replacement } from "../write";
import type { Placement } from "./placement/survey";
import { recodeImage } from "./recode";
import type { Recoded, Task } from "./recode/recoded";

/**
 * Recodes images into scratch files. The codec works on one while the one before is being finished here.
 * `onDone` hears of each image's original size.
 */
export async function recodeImages(
  doc: PdfDocument,
  placements: ReadonlyMap<PDFRef, Placement>,
  task: Task,
  onDone?: (bytes: number) => void,
): Promise<Map<PDFRef, Recoded>> {
  const results = new Map<PDFRef, Recoded>();
  let previous: Promise<void> | undefined;
  let current: Promise<void> | undefined;
  try {
    for (const [ref, placement] of placements) {
      const codecIsFree = new Promise<void>((resolve, reject) => {
        current = recodeImage(doc, placement, { ...task, onCodecFree: resolve }).then((recoded) => {
          if (recoded) results.set(ref, recoded);
          onDone?.(placement.stream.data.size);
        });
        current.then(resolve, reject);
      });
      await Promise.all([previous, codecIsFree]);
      previous = current;
    }
    await previous;
  } finally {
    // Nothing may still be writing when the job sweeps its files.
    for (const work of [previous, current]) await work?.catch(() => undefined);
  }
  return results;
}

/** Hands an image to the writer, which frees its scratch file. */
export async function replacementOf({ job }: PdfDocument, recoded?: Recoded): Promise<Replacement | null> {
  if (!recoded) return null;
  return { dict: recoded.dict, data: await job.open(recoded.path), release: () => job.discard(recoded.path) };
}
