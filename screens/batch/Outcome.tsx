import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/base/AppText";
import { Button } from "@/components/base/Button";
import { CheckIcon, RotateCwIcon, TriangleAlertIcon } from "@/components/base/icons";
import { Notice } from "@/components/base/Notice";
import { Summary } from "@/components/base/Summary";
import { hasCopy, hasResult, isLeftOut, isUnfinished } from "@/engine/batch/model";
import { resume, useRuns } from "@/services/batch/runs";
import { tryAgain } from "@/services/batch/tryAgain";
import { hasUnreadParts } from "@/services/batch/unread";
import type { BatchRecord } from "@/services/history/records";
import {
  formatDate,
  formatFoundCategories,
  formatSaving,
  formatSettings,
  formatSizeChange,
  formatTarget,
  joinFacts,
} from "@/services/ui/formatting";

export interface ResultsProps extends BatchRecord {
  readonly isFromHistory: boolean;
}

/** The top of Results: what came of the batch, and what is still to do. */
export function Outcome({ children, ...props }: ResultsProps & { readonly children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { batch, items, isFromHistory } = props;
  const count = items.filter(hasResult).length;
  const leftOut = items.filter(isLeftOut).length;
  const missed = items.filter(({ status }) => status === "targetMissed");
  const unread = items.filter(hasResult).filter(hasUnreadParts).length;
  const allWentWell = unread === 0 && items.every(({ status }) => status === "done");
  const adjustable =
    batch.mode === "compress" ? [...missed, ...items.filter(isUnfinished)].filter(hasCopy) : [];
  return (
    <>
      <Summary
        icon={allWentWell ? CheckIcon : TriangleAlertIcon}
        tone={allWentWell ? "success" : "warning"}
        title={count > 0 ? t("results.ready", { count }) : t("results.none")}
        hint={joinFacts([isFromHistory && formatDate(batch.createdAt), formatSettings(batch)])}
      >
        {count > 0 && <Gain {...props} />}
      </Summary>
      {unread > 0 && <Notice tone="warning" text={t("unread.results", { count: unread })} />}
      <Unfinished {...props} />
      {batch.targetBytes !== null && missed.length > 0 && (
        <Notice
          tone="warning"
          text={t("results.aboveTarget", { count: missed.length, target: formatTarget(batch.targetBytes) })}
        />
      )}
      {leftOut > 0 && <Notice tone="warning" text={t("results.leftOut", { count: leftOut })} />}
      {batch.state === "cancelled" && <Notice text={t("results.cancelled")} />}
      {adjustable.length > 0 && (
        <Button
          look="outline"
          // A target is missed only at the lowest quality, which every profile reaches.
          label={t(adjustable.some(hasResult) ? "results.changeTarget" : "results.changeSettings")}
          onPress={() => tryAgain(batch, adjustable)}
        />
      )}
      {count > 0 && batch.mode === "clean" && <Notice text={t("metadata.nameStays")} />}
      {children}
    </>
  );
}

/** What Clean removed, or what Compress saved. */
function Gain({ batch, items }: BatchRecord): ReactNode {
  const { t } = useTranslation();
  const { mode, totalInBytes, totalOutBytes } = batch;
  const results = items.filter(hasResult);
  const list = formatFoundCategories(results);
  const isPartial = mode === "clean" && results.some(hasUnreadParts);
  const removed = list
    ? t(isPartial ? "unread.removedList" : "results.removed", { list })
    : t(isPartial ? "unread.noneFound" : "metadata.noneFound");
  const saved = joinFacts([
    formatSizeChange(totalInBytes, totalOutBytes),
    formatSaving(totalInBytes, totalOutBytes),
  ]);
  return (
    <AppText type="label" colour={isPartial ? "text" : "success"} centred>
      {mode === "clean" ? removed : saved}
    </AppText>
  );
}

function Unfinished({ batch, items }: BatchRecord): ReactNode {
  const { t } = useTranslation();
  const isRunning = useRuns((runs) => runs.active !== null);
  const count = items.filter(isUnfinished).length;
  if (count === 0) return null;
  return (
    <>
      <Notice tone="warning" text={t("results.waiting", { count })} />
      <Button
        icon={RotateCwIcon}
        label={batch.state === "cancelled" ? t("results.resume", { count }) : t("common.retry")}
        disabled={isRunning}
        onPress={() => resume(batch.id)}
      />
    </>
  );
}
