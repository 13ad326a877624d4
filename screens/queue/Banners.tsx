import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { AppText } from "@/components/base/AppText";
import { Button } from "@/components/base/Button";
import { Card } from "@/components/base/Card";
import { TOUCH_TARGET } from "@/constants/theme";
import type { Mode } from "@/engine/batch/model";
import { usePalette } from "@/hooks/usePalette";
import { useImports } from "@/services/batch/importing";
import { describeEnding } from "@/services/batch/runs";
import { isFinished } from "@/services/history/records";
import { openRecords, useHistory } from "@/services/history/store";
import { openScreen } from "@/services/ui/navigation";

/** What goes on in a tab beside its list: a batch that was left without Done, and photos that are on their way. */
export const Banners = memo(function Banners({ mode }: { readonly mode: Mode }): ReactNode {
  const { t } = useTranslation();
  const { brand } = usePalette();
  const record = useHistory((history) => openRecords(mode, history).find(isFinished));
  const awaitsPhotos = useImports(({ awaitedPhotos }) => awaitedPhotos?.mode === mode);
  return (
    <>
      {record && (
        <Card style={styles.banner}>
          <AppText type="label">{describeEnding(record)}</AppText>
          <Button
            look="link"
            label={t("queue.view")}
            onPress={() => openScreen("Batch", { batchId: record.batch.id })}
          />
        </Card>
      )}
      {awaitsPhotos && (
        <Card style={styles.banner}>
          <AppText type="label" aria-live="polite">
            {t("queue.loadingPhotos")}
          </AppText>
          <ActivityIndicator aria-hidden color={brand} style={styles.spinner} />
        </Card>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingTop: 4,
    paddingBottom: 4,
    paddingRight: 8,
  },
  spinner: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
