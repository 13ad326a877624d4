import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/base/Notice";
import type { Batch, FileItem, FinishedItem } from "@/engine/batch/model";
import { formatTargetMiss } from "@/services/ui/formatting";

/** Print in a picture that is narrower than this is hard to read. */
const MIN_READABLE_SIDE_PX = 600;

interface Props {
  readonly batch: Batch;
  readonly item: FinishedItem;
}

/** How far a result was shrunk, and what that cost. */
export function ShrinkingNotes({ batch, item }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {item.status === "targetMissed" && batch.targetBytes !== null && (
        <Notice
          tone="warning"
          text={t("shrinking.targetMissed", formatTargetMiss(batch.targetBytes, item.outBytes))}
        />
      )}
      <StepNote batch={batch} item={item} />
      {becameNarrow(item) && <Notice tone="warning" text={t("controls.readabilityWarning")} />}
    </>
  );
}

function becameNarrow({ widthPx, heightPx, outWidthPx, outHeightPx }: FileItem): boolean {
  const shortSide = Math.min(outWidthPx ?? Infinity, outHeightPx ?? Infinity);
  return shortSide < Math.min(MIN_READABLE_SIDE_PX, widthPx ?? 0, heightPx ?? 0);
}

function StepNote({ batch, item: { step, notes } }: Props): ReactNode {
  const { t } = useTranslation();
  // Where no picture was changed, the step made no difference.
  if (!step || !batch.profile || notes.includes("pdfNoImages") || notes.includes("pdfImagesSmall"))
    return null;
  const words = {
    profile: t(`profiles.${batch.profile}`),
    step: t(step.printDpi === null ? "shrinking.plainStep" : "shrinking.layeredStep", { ...step }),
  };
  return step.isBelowProfile ? (
    <Notice tone="warning" text={t("shrinking.belowProfile", words)} />
  ) : (
    <Notice text={t("shrinking.onProfile", words)} />
  );
}
