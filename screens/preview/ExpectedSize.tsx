import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/base/AppText";
import { ProgressBar } from "@/components/base/ProgressBar";
import type { Forecast } from "@/engine/pdf/preview";
import type { JobState } from "@/hooks/useJobResult";
import { formatSize } from "@/services/ui/formatting";

interface Props extends JobState<Forecast> {
  readonly inBytes: number;
  readonly targetBytes: number | null;
}

export function ExpectedSize({ result, progress, inBytes, targetBytes }: Props): ReactNode {
  const { t } = useTranslation();
  const size = result
    ? t("preview.estimate", { size: formatSize(result.bytes), original: formatSize(inBytes) })
    : t(result === null ? "preview.noEstimate" : "preview.estimating");
  return (
    <View aria-live="polite" style={styles.lines}>
      <AppText type="detail">{size}</AppText>
      {targetBytes !== null && result === undefined && (
        <View style={styles.progress}>
          <ProgressBar fraction={progress} label={size} />
        </View>
      )}
      {targetBytes !== null && result && (
        <AppText type="detail" colour={result.fitsTarget ? "success" : "warning"}>
          {t(result.fitsTarget ? "preview.fits" : "preview.misses", { target: formatSize(targetBytes) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2 },
  // As tall as the line that replaces it, so that the panes do not jump.
  progress: { paddingVertical: 5 },
});
