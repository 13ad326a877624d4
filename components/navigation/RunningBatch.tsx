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
  const total = useRuns(({ fileCount }) => fileCount);
  const current = useRuns(({ endedCount }) => Math.min(endedCount + 1, total));
  const batch = useHistory(({ records }) => records[batchId ?? ""]?.batch);
  if (!batch || batch.id === shownBatchId) return null;

  const view = (): void => {
    goHome(batch.mode);
    openScreen("Batch", { batchId: batch.id });
  };
  return (
    <View style={{ backgroundColor }}>
      <View style={styles.line}>
        <AppText type="label" colour="onBrandTint">
          {joinFacts([t("queue.running"), t("processing.progress", { current, total })])}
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
