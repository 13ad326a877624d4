import type { Batch } from "@/engine/batch/model";

import type { ItemVersion2, RecordVersion2 } from "./version2";

/** The resolution that each step had when version 1 stored it by name. */
const STEP_DPI = { high: 200, balanced: 150, small: 100, floor: 72 };

interface ItemVersion1 extends Omit<
  ItemVersion2,
  "workingCopyUri" | "outWidthPx" | "outHeightPx" | "step" | "keptAttachments"
> {
  /** Empty for none. */
  readonly workingCopyUri: string;
  readonly step: keyof typeof STEP_DPI | null;
}

interface RecordVersion1 {
  readonly batch: Omit<Batch, "signedConfirmed">;
  readonly items: readonly ItemVersion1[];
}

export function fromVersion1(stored: RecordVersion1): RecordVersion2 {
  const items = stored.items.map(({ step, workingCopyUri, ...item }) => ({
    ...item,
    workingCopyUri: workingCopyUri || null,
    outWidthPx: null,
    outHeightPx: null,
    keptAttachments: [],
    step: step && { dpi: STEP_DPI[step], printDpi: null, isBelowProfile: step !== stored.batch.profile },
  }));
  // A batch with a signed PDF could only be started by confirming.
  const signedConfirmed = items.some((item) => item.isSigned);
  return {
    batch: { ...stored.batch, signedConfirmed },
    items,
    isOpen: items.some((item) => item.workingCopyUri !== null),
  };
}
