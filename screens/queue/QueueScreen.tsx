import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/base/Button";
import { ShieldCheckIcon, ZapIcon } from "@/components/base/icons";
import { ListWithPanel } from "@/components/base/ListWithPanel";
import { Page } from "@/components/base/Page";
import { ScrollArea } from "@/components/base/ScrollArea";
import { Summary } from "@/components/base/Summary";
import { TAB_ICONS } from "@/components/navigation/TabBar";
import type { Mode } from "@/engine/batch/model";
import { type QueueRow, removeRow, useQueues } from "@/services/batch/queue";
import { requestStart, startBlocker } from "@/services/batch/requestStart";
import { useRuns } from "@/services/batch/runs";

import { AddButtons, AddTiles } from "./AddFiles";
import { BatchBanner } from "./BatchBanner";
import { CleanPanel, CompressPanel } from "./Panels";
import { openerOf, QueuedFile } from "./QueuedFile";

export const CompressScreen = (): ReactNode => <QueueScreen mode="compress" />;
export const CleanScreen = (): ReactNode => <QueueScreen mode="clean" />;

const idOf = ({ item }: QueueRow): string => item.id;

function QueueScreen({ mode }: { readonly mode: Mode }): ReactNode {
  const { t } = useTranslation();
  const rows = useQueues((queues) => queues[mode]);
  const isRunning = useRuns((runs) => runs.active !== null);
  const renderRow = useCallback((row: QueueRow) => <QueuedFile mode={mode} row={row} />, [mode]);
  const heading = { title: t(`tabs.${mode}`), subtitle: t(`queue.${mode}.subtitle`) };

  if (rows.length === 0) {
    return (
      <Page {...heading}>
        <ScrollArea>
          <BatchBanner mode={mode} />
          <Summary
            isEmptyState
            icon={TAB_ICONS[mode]}
            tone={mode === "clean" ? "metadata" : "brand"}
            title={t("queue.emptyTitle")}
            hint={t(`queue.${mode}.emptyHint`)}
          />
          <AddTiles disabled={isRunning} />
        </ScrollArea>
      </Page>
    );
  }

  const start = (
    <Button
      icon={mode === "clean" ? ShieldCheckIcon : ZapIcon}
      label={t(`queue.${mode}.start`)}
      command="start"
      disabled={startBlocker(rows, isRunning) !== null}
      onPress={() => requestStart(mode)}
    />
  );
  return (
    <Page {...heading} actions={start}>
      <ListWithPanel
        rows={rows}
        idOf={idOf}
        nameOf={({ item }) => item.name}
        renderRow={renderRow}
        onOpen={(row) => openerOf(mode, row)?.()}
        onRemove={({ item }) => removeRow(mode, item.id)}
        header={
          <View style={styles.header}>
            <BatchBanner mode={mode} />
            <AddButtons disabled={isRunning} />
          </View>
        }
        panel={mode === "clean" ? <CleanPanel /> : <CompressPanel />}
        panelPlace="footer"
      />
    </Page>
  );
}

const styles = StyleSheet.create({ header: { gap: 10 } });
