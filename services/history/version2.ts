import type { Batch, FileItem } from "@/engine/batch/model";
import type { StepUsed } from "@/engine/profiles";

export interface ItemVersion2 extends Omit<FileItem, "step" | "bulk"> {
  readonly step: Omit<StepUsed, "holdsFor" | "pages"> | null;
}

export interface RecordVersion2 {
  readonly batch: Batch;
  readonly items: readonly ItemVersion2[];
  readonly isOpen: boolean;
}

/** Version 2 counted no pages and stored one dpi for a whole file, so all that is known is that some pictures have it. */
export function itemFromVersion2({ step, ...item }: ItemVersion2): FileItem {
  const isUnchanged = item.notes.some((note) => note === "pdfNoImages" || note === "pdfImagesSmall");
  return {
    ...item,
    bulk: null,
    step: step && { ...step, holdsFor: isUnchanged ? "none" : "some", pages: null },
  };
}
