import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { AppText } from "@/components/base/AppText";
import { Button } from "@/components/base/Button";
import { Card } from "@/components/base/Card";
import { ListWithPanel } from "@/components/base/ListWithPanel";
import { Page } from "@/components/base/Page";
import { ProgressBar } from "@/components/base/ProgressBar";
import { FileCard } from "@/components/files/FileCard";
import type { FileItem } from "@/engine/batch/model";
import { useCommands } from "@/hooks/useCommands";
import { usePalette } from "@/hooks/usePalette";
import { cancelRun, useRuns } from "@/services/batch/runs";
import type { BatchRecord } from "@/services/history/records";
import { sayWhyNot } from "@/services/keyboard/offers";
import { formatResultFacts } from "@/services/ui/formatting";

const idOf = (item: FileItem): string => item.id;

export function Processing({ batch, items }: BatchRecord): ReactNode {
  const { t } = useTranslation();
  const isCancelling = batch.state === "cancelling";
  useCommands({ start: "batchRunning", preview: "batchRunning", share: "batchRunning" });
  const renderRow = useCallback(
    (item: FileItem) => <FileCard item={item} facts={formatResultFacts(batch.mode, item)} />,
    [batch.mode],
  );
  const cancel = (
    <Button
      look="danger"
      label={t(isCancelling ? "processing.cancelling" : "common.cancel")}
      command="cancel"
      disabled={isCancelling}
      onPress={cancelRun}
    />
  );
  return (
    <Page title={t("processing.title")} actions={cancel}>
      <ListWithPanel
        rows={items}
        idOf={idOf}
        nameOf={(item) => item.name}
        renderRow={renderRow}
        onRemove={() => sayWhyNot("batchRunning")}
        panel={<OverallProgress />}
        panelPlace="header"
      />
    </Page>
  );
}

function OverallProgress(): ReactNode {
  const { t } = useTranslation();
  const { fileCount: total, endedCount: ended, fileProgress } = useRuns();
  return (
    <Card style={styles.card}>
      <ActivityIndicator aria-hidden size="large" color={usePalette().brand} />
      <AppText type="heading" aria-live="polite">
        {t("processing.progress", { current: Math.min(ended + 1, total), total })}
      </AppText>
      <ProgressBar fraction={(ended + fileProgress) / total} label={t("processing.progressLabel")} />
      <AppText type="detail" colour="supporting" centred>
        {t("processing.hint")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: "center", padding: 24, gap: 12 } });
