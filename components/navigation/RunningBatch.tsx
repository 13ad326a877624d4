import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { GUTTER, READING_WIDTH } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { useRuns } from "@/services/batch/runs";
import { useHistory } from "@/services/history/store";
import { joinFacts } from "@/services/ui/formatting";
import { goHome, openScreen } from "@/services/ui/navigation";

import { AppText } from "../base/AppText";
import { Button } from "../base/Button";

/** Shows a running batch on every screen but its own, and leads back to it. */
export function RunningBatch({ shownBatchId }: { readonly shownBatchId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = usePalette().brandTint;
  const batchId = useRuns(({ active }) => active?.batchId);
  const record = useHistory(({ records }) => (batchId && batchId !== shownBatchId ? records[batchId] : null));
  if (!record) return null;

  const { batch, items } = record;
  const total = items.length;
  const waiting = items.filter(({ status }) => status === "queued").length;
  const progress = t("processing.progress", { current: Math.max(1, total - waiting), total });
  const view = (): void => {
    goHome(batch.mode);
    openScreen("Batch", { batchId: batch.id });
  };
  return (
    <View style={{ backgroundColor }}>
      <View style={styles.line}>
        <AppText type="label" colour="onBrandTint">
          {joinFacts([t("queue.running"), progress])}
        </AppText>
        <Button look="link" label={t("queue.view")} onPress={view} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    width: "100%",
    maxWidth: READING_WIDTH,
    alignSelf: "center",
    paddingHorizontal: GUTTER,
  },
});
