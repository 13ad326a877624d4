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
import { allRecords, newestFirst, useHistory } from "@/services/history/store";
import { formatDate, formatSize, joinFacts } from "@/services/ui/formatting";
import { openScreen } from "@/services/ui/navigation";

function openDetails({ batch }: BatchRecord): void {
  openScreen("Batch", { batchId: batch.id, isFromHistory: true });
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const finished = useHistory(useShallow((history) => allRecords(history).filter(isFinished)));
  const hasUnreadable = useHistory(({ unreadableIds }) => unreadableIds.length > 0);
  const rows = useMemo(() => [...finished].sort(newestFirst), [finished]);
  const header = (
    <ListHeading
      text={t("history.batches", { count: finished.length })}
      clearLabel={t("history.clearAll")}
      onClear={requestClearHistory}
    />
  );
  return (
    <Page title={t("tabs.history")} subtitle={t("history.subtitle")}>
      {finished.length === 0 && !hasUnreadable ? (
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
            idOf={({ batch }) => batch.id}
            nameOf={({ batch }) => formatDate(batch.createdAt)}
            renderRow={(record) => <PastBatch record={record} />}
            openerOf={(record) => () => openDetails(record)}
            onRemove={({ batch }) => requestDeleteBatch(batch.id)}
            header={header}
          />
        </View>
      )}
    </Page>
  );
}

const PastBatch = memo(function PastBatch({ record }: { readonly record: BatchRecord }): ReactNode {
  const { t } = useTranslation();
  const { id, mode, state, createdAt, totalInBytes, totalOutBytes } = record.batch;
  const { items } = record;
  const done = items.filter(hasResult).length;
  const waiting = items.filter(isUnfinished).length;
  const date = formatDate(createdAt);
  const facts = joinFacts([
    t(`tabs.${mode}`),
    t(done < items.length ? "history.someFiles" : "common.files", { done, count: items.length }),
    state === "cancelled" && t("statuses.cancelled"),
    items.some(({ reason }) => reason === "interrupted") && t("history.interrupted"),
    waiting > 0 && t("results.unfinished", { count: waiting }),
    t("history.saved", { size: formatSize(Math.max(0, totalInBytes - totalOutBytes)) }),
  ]);
  return (
    <Card style={styles.row}>
      <Control label={`${date}, ${facts}`} onPress={() => openDetails(record)} style={styles.details}>
        <RowHeading
          icon={TAB_ICONS[mode]}
          tone={mode === "clean" ? "metadata" : "brand"}
          title={date}
          facts={facts}
        />
      </Control>
      <IconButton
        icon={TrashIcon}
        label={t("history.deleteBatch", { date })}
        onPress={() => requestDeleteBatch(id)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: READING_WIDTH, alignSelf: "center" },
  row: { flexDirection: "row", alignItems: "center", padding: 0, paddingRight: 8, gap: 0 },
  details: { flex: 1, flexDirection: "row", padding: 12 },
});
