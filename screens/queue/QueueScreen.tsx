import { type ReactNode, useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListWithPanel } from "@/components/base/ListWithPanel";
import { Page } from "@/components/base/Page";
import type { RowListHandle } from "@/components/base/RowList";
import { ScrollArea } from "@/components/base/ScrollArea";
import { Summary } from "@/components/base/Summary";
import { ListHeading } from "@/components/files/ListHeading";
import { TAB_ICONS } from "@/components/navigation/TabBar";
import type { Mode } from "@/engine/batch/model";
import { useCommands } from "@/hooks/useCommands";
import { useIsShort } from "@/hooks/useIsShort";
import { useSelectedRowId } from "@/hooks/useSelectedRowId";
import { previewQueued } from "@/services/batch/openPreview";
import { pdfToPreview, type QueueRow, useQueues } from "@/services/batch/queue";
import { removeFromList, requestClearList } from "@/services/batch/removing";
import { requestStart, startBlocker } from "@/services/batch/requestStart";
import { useRuns } from "@/services/batch/runs";
import type { Blocker } from "@/services/keyboard/offers";

import { AddButtons, AddTiles } from "./AddFiles";
import { Banners } from "./Banners";
import { CleanPanel, CompressPanel } from "./Panels";
import { openerOf, QueuedFile } from "./QueuedFile";
import { StartBar } from "./StartBar";

export const CompressScreen = (): ReactNode => <QueueScreen mode="compress" />;
export const CleanScreen = (): ReactNode => <QueueScreen mode="clean" />;

const idOf = ({ item }: QueueRow): string => item.id;

function previewBlocker(mode: Mode, rows: readonly QueueRow[], selectedId: string | undefined): Blocker {
  if (mode === "clean") return "previewIsForCompress";
  if (rows.some((row) => row.checking && idOf(row) === (selectedId ?? idOf(row)))) return "stillChecking";
  return selectedId ? "rowHasNoPreview" : "noPdf";
}

function QueueScreen({ mode }: { readonly mode: Mode }): ReactNode {
  const { t } = useTranslation();
  const rows = useQueues((queues) => queues[mode]);
  const isRunning = useRuns((runs) => runs.active !== null);
  const list = useRef<RowListHandle>(null);
  const selectedId = useSelectedRowId();
  const pdfId = mode === "compress" ? pdfToPreview(rows, selectedId) : null;
  const blocker = startBlocker(rows, isRunning);
  useCommands({
    start: blocker ?? (() => requestStart(mode)),
    preview: pdfId ? () => previewQueued(pdfId) : previewBlocker(mode, rows, selectedId),
  });
  const renderRow = useCallback(
    (row: QueueRow) => <QueuedFile mode={mode} row={row} showsShortcut={idOf(row) === pdfId} />,
    [mode, pdfId],
  );
  const Add = useIsShort() ? AddButtons : AddTiles;
  const heading = { title: t(`tabs.${mode}`), subtitle: t(`queue.${mode}.subtitle`) };

  if (rows.length === 0) {
    return (
      <Page {...heading} actions={<Add disabled={isRunning} />}>
        <ScrollArea>
          <Banners mode={mode} />
          <Summary
            isEmptyState
            icon={TAB_ICONS[mode]}
            tone={mode === "clean" ? "metadata" : "brand"}
            title={t("queue.emptyTitle")}
            hint={t(`queue.${mode}.emptyHint`)}
          />
        </ScrollArea>
      </Page>
    );
  }

  const start = (
    <StartBar mode={mode} disabled={blocker !== null} onChangeSettings={() => list.current?.showFooter()} />
  );
  return (
    <Page {...heading} actions={start}>
      <ListWithPanel
        ref={list}
        rows={rows}
        idOf={idOf}
        nameOf={({ item }) => item.name}
        renderRow={renderRow}
        openerOf={(row) => openerOf(mode, row)}
        onRemove={({ item }) => removeFromList(mode, item)}
        header={
          <View style={styles.header}>
            <Banners mode={mode} />
            <AddButtons disabled={isRunning} />
            {rows.length > 1 && (
              <ListHeading
                text={t("common.files", { count: rows.length })}
                clearLabel={t("queue.clear")}
                onClear={() => requestClearList(mode)}
              />
            )}
          </View>
        }
        panel={mode === "clean" ? <CleanPanel /> : <CompressPanel />}
        panelPlace="footer"
      />
    </Page>
  );
}

const styles = StyleSheet.create({ header: { gap: 10 } });
