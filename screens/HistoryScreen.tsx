import type { TFunction } from "i18next";
import { memo, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { IconButton } from "@/components/base/Button";
import { Card } from "@/components/base/Card";
import { Control } from "@/components/base/Control";
import { TrashIcon } from "@/components/base/icons";
import { Page } from "@/components/base/Page";
import { RowHeading } from "@/components/base/RowHeading";
import { RowList } from "@/components/base/RowList";
import { ScrollArea } from "@/components/base/ScrollArea";
import { Summary } from "@/components/base/Summary";
import { ListHeading } from "@/components/files/ListHeading";
import { TAB_ICONS } from "@/components/navigation/TabBar";
import { READING_WIDTH } from "@/constants/theme";
import { hasResult, isUnfinished } from "@/engine/batch/model";
import { requestClearHistory, requestDeleteBatch } from "@/services/history/deleting";
import { type BatchRecord, isFinished } from "@/services/history/records";
import { allRecords, newestFirst, recordOf, useHistory } from "@/services/history/store";
import { sayWhyNot } from "@/services/keyboard/offers";
import {
  formatBatch,
  formatDate,
  formatNames,
  formatSettings,
  formatSize,
  joinFacts,
} from "@/services/ui/formatting";
import { openScreen } from "@/services/ui/navigation";

/** The rows are ids, so that a running batch redraws only its own. */
const recordAt = (batchId: string): BatchRecord => recordOf(batchId) as BatchRecord;
const idOf = (batchId: string): string => batchId;
const renderRow = (batchId: string): ReactNode => <BatchRow batchId={batchId} />;

function openDetails(batchId: string): void {
  openScreen("Batch", { batchId, isFromHistory: true });
}

function remove(batchId: string): void {
  const record = recordAt(batchId);
  if (isFinished(record)) void requestDeleteBatch(record);
  else sayWhyNot("batchRunning");
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const ids = useHistory(useShallow(({ records }) => Object.keys(records)));
  const hasUnreadable = useHistory(({ unreadableIds }) => unreadableIds.length > 0);
  const hasFinished = useHistory((history) => allRecords(history).some(isFinished));
  const rows = useMemo(() => [...ids].sort((a, b) => newestFirst(recordAt(a), recordAt(b))), [ids]);
  const header = (
    <ListHeading
      text={t("history.batches", { count: rows.length })}
      clearLabel={t("history.clearAll")}
      disabled={!hasFinished && !hasUnreadable}
      onClear={requestClearHistory}
    />
  );
  return (
    <Page title={t("tabs.history")} subtitle={t("history.subtitle")}>
      {rows.length === 0 && !hasUnreadable ? (
        <ScrollArea>
          <Summary
            isEmptyState
            icon={TAB_ICONS.history}
            tone="neutral"
            title={t("history.emptyTitle")}
            hint={t("history.emptyHint")}
          />
        </ScrollArea>
      ) : (
        <View style={styles.column}>
          <RowList
            rows={rows}
            idOf={idOf}
            nameOf={(batchId) => formatBatch(recordAt(batchId))}
            renderRow={renderRow}
            openerOf={(batchId) => () => openDetails(batchId)}
            onRemove={remove}
            header={header}
          />
        </View>
      )}
    </Page>
  );
}

function formatOutcome(record: BatchRecord, t: TFunction): string {
  const { batch, items } = record;
  if (!isFinished(record)) return t("processing.title");
  const done = items.filter(hasResult).length;
  const waiting = items.filter(isUnfinished).length;
  return joinFacts([
    t(done < items.length ? "history.someFiles" : "common.files", { done, count: items.length }),
    batch.state === "cancelled" && t("statuses.cancelled"),
    items.some(({ reason }) => reason === "interrupted") && t("history.interrupted"),
    waiting > 0 && t("results.unfinished", { count: waiting }),
    t("history.saved", { size: formatSize(Math.max(0, batch.totalInBytes - batch.totalOutBytes)) }),
  ]);
}

const BatchRow = memo(function BatchRow({ batchId }: { readonly batchId: string }): ReactNode {
  const { t } = useTranslation();
  const record = useHistory(({ records }) => records[batchId]);
  if (!record) return null;
  const { batch, items } = record;
  const names = formatNames(items);
  const started = joinFacts([formatDate(batch.createdAt), formatSettings(batch)]);
  const outcome = joinFacts([t(`tabs.${batch.mode}`), formatOutcome(record, t)]);
  return (
    <Card style={styles.row}>
      <Control
        label={`${names}, ${started}, ${outcome}`}
        onPress={() => openDetails(batchId)}
        style={styles.details}
      >
        <RowHeading
          icon={TAB_ICONS[batch.mode]}
          tone={batch.mode === "clean" ? "metadata" : "brand"}
          title={names}
          facts={[started, outcome]}
        />
      </Control>
      {isFinished(record) && (
        <IconButton
          icon={TrashIcon}
          label={t("history.deleteBatch")}
          subject={joinFacts([names, started])}
          onPress={() => remove(batchId)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: READING_WIDTH, alignSelf: "center" },
  row: { flexDirection: "row", alignItems: "center", padding: 0, paddingRight: 8, gap: 0 },
  details: { flex: 1, flexDirection: "row", padding: 12 },
});
