import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/base/AppText";
import { ProgressBar } from "@/components/base/ProgressBar";
import type { Forecast } from "@/engine/pdf/preview";
import type { ProfileId } from "@/engine/profiles";
import type { JobState } from "@/hooks/useJobResult";
import { formatSize, formatTarget, formatTargetMiss } from "@/services/ui/formatting";

interface Props extends JobState<Forecast> {
  readonly inBytes: number;
  readonly profileId: ProfileId;
  readonly targetBytes: number | null;
}

export function ExpectedSize({ result, progress, inBytes, profileId, targetBytes }: Props): ReactNode {
  const { t } = useTranslation();
  const hasTarget = targetBytes !== null;
  if (!result) {
    const text = t(result === null ? "preview.noEstimate" : "preview.estimating");
    return (
      <View aria-live="polite" style={styles.lines}>
        <AppText type="detail">{text}</AppText>
        {hasTarget && result === undefined && (
          <View style={styles.progress}>
            <ProgressBar fraction={progress} label={text} />
          </View>
        )}
      </View>
    );
  }
  const { bytes, fitsTarget, isBelowProfile, costsSharpPrint } = result;
  const size = hasTarget && !fitsTarget ? formatTargetMiss(targetBytes, bytes).size : formatSize(bytes);
  const verdict = !fitsTarget ? "misses" : isBelowProfile ? "fitsBelowProfile" : "fits";
  return (
    <View aria-live="polite" style={styles.lines}>
      <AppText type="detail">{t("preview.estimate", { size, original: formatSize(inBytes) })}</AppText>
      {hasTarget && (
        <AppText type="detail" colour={fitsTarget ? "success" : "warning"}>
          {t(`preview.${verdict}`, {
            target: formatTarget(targetBytes),
            profile: t(`profiles.${profileId}`),
          })}
        </AppText>
      )}
      {costsSharpPrint && (
        <AppText type="detail" colour="warning">
          {t("preview.costsSharpPrint")}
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
