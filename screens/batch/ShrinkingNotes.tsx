import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/base/Notice";
import type { Batch, FileItem, FinishedItem } from "@/engine/batch/model";
import { formatSize, formatTargetMiss } from "@/services/ui/formatting";

/** Print in a picture that is narrower than this is hard to read. */
const MIN_READABLE_SIDE_PX = 600;

interface Props {
  readonly batch: Batch;
  readonly item: FinishedItem;
}

/** How far a result was shrunk, and what that cost. */
export function ShrinkingNotes({ batch, item }: Props): ReactNode {
  const { t } = useTranslation();
  const { targetBytes } = batch;
  const { bulk, outBytes } = item;
  const miss = targetBytes !== null && outBytes > targetBytes && formatTargetMiss(targetBytes, outBytes);
  return (
    <>
      {miss && (
        <Notice
          tone="warning"
          text={t(item.kind === "pdf" ? "shrinking.targetMissed" : "shrinking.targetIsForPdfs", miss)}
        />
      )}
      {bulk && <Notice text={t(`shrinking.bulk.${bulk.cause}`, { size: formatSize(bulk.bytes) })} />}
      <StepNote batch={batch} item={item} />
      {becameNarrow(item) && <Notice tone="warning" text={t("controls.readabilityWarning")} />}
    </>
  );
}

function becameNarrow({ widthPx, heightPx, outWidthPx, outHeightPx }: FileItem): boolean {
  const shortSide = Math.min(outWidthPx ?? Infinity, outHeightPx ?? Infinity);
  return shortSide < Math.min(MIN_READABLE_SIDE_PX, widthPx ?? 0, heightPx ?? 0);
}

function StepNote({ batch, item: { step } }: Props): ReactNode {
  const { t } = useTranslation();
  if (!step || !batch.profile || step.holdsFor === "none") return null;
  const { dpi, printDpi, holdsFor, pages } = step;
  const sharp = pages
    ? t("shrinking.sharpPages", { count: pages.sharp, printDpi })
    : t("shrinking.someSharp");
  const sentences = [printDpi !== null && sharp, t(`shrinking.dpiOf.${holdsFor}`, { dpi })];
  const words = { profile: t(`profiles.${batch.profile}`), step: sentences.filter(Boolean).join(" ") };
  return (
    <>
      {step.isBelowProfile ? (
        <Notice tone="warning" text={t("shrinking.belowProfile", words)} />
      ) : (
        <Notice text={t("shrinking.onProfile", words)} />
      )}
      {pages && pages.plain > 0 && (
        <Notice tone="warning" text={t("shrinking.plainPages", { count: pages.plain })} />
      )}
    </>
  );
}
