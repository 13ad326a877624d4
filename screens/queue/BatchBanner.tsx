import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/base/AppText";
import { Button } from "@/components/base/Button";
import { Card } from "@/components/base/Card";
import type { Mode } from "@/engine/batch/model";
import { useRuns } from "@/services/batch/runs";
import { openScreen } from "@/services/ui/navigation";

/** The way back to a batch that the person left while it ran. */
export const BatchBanner = memo(function BatchBanner({ mode }: { readonly mode: Mode }): ReactNode {
  const { t } = useTranslation();
  const runningId = useRuns(({ active }) => active?.batchId);
  const openId = useRuns(({ openBatchIds }) => openBatchIds[mode]);
  const batchId = runningId ?? openId;
  if (!batchId) return null;
  return (
    <Card style={styles.banner}>
      <AppText type="label">{t(runningId ? "queue.running" : "queue.finished")}</AppText>
      <Button look="link" label={t("queue.view")} onPress={() => openScreen("Batch", { batchId })} />
    </Card>
  );
});

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingVertical: 4,
    paddingRight: 8,
  },
});
