import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { AppText } from "@/components/base/AppText";
import { Button } from "@/components/base/Button";
import { Card } from "@/components/base/Card";
import { LongName } from "@/components/base/LongName";
import { TOUCH_TARGET } from "@/constants/theme";
import type { Mode } from "@/engine/batch/model";
import { usePalette } from "@/hooks/usePalette";
import { useImports } from "@/services/batch/importing";
import { describeEnding } from "@/services/batch/runs";
import { type BatchRecord, isFinished } from "@/services/history/records";
import { openRecords, useHistory } from "@/services/history/store";
import { formatNames } from "@/services/ui/formatting";
import { openScreen } from "@/services/ui/navigation";

/** What goes on in a tab beside its list: batches that were left without Done, and photos that are on their way. */
export const Banners = memo(function Banners({ mode }: { readonly mode: Mode }): ReactNode {
  const { t } = useTranslation();
  const { brand } = usePalette();
  const records = useHistory(useShallow((history) => openRecords(mode, history).filter(isFinished)));
  const awaitsPhotos = useImports(({ awaitedPhotos }) => awaitedPhotos?.mode === mode);
  return (
    <>
      {records.map((record) => (
        <OpenBatch key={record.batch.id} record={record} isOneOfSeveral={records.length > 1} />
      ))}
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

interface OpenBatchProps {
  readonly record: BatchRecord;
  readonly isOneOfSeveral: boolean;
}

function OpenBatch({ record, isOneOfSeveral }: OpenBatchProps): ReactNode {
  const { t } = useTranslation();
  const names = isOneOfSeveral ? formatNames(record.items) : undefined;
  return (
    <Card style={styles.banner}>
      <View style={styles.words}>
        <AppText type="label">{describeEnding(record)}</AppText>
        {names && <LongName type="facts" name={names} />}
      </View>
      <Button
        look="link"
        label={t("queue.view")}
        subject={names}
        onPress={() => openScreen("Batch", { batchId: record.batch.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingTop: 4,
    paddingBottom: 4,
    paddingRight: 8,
  },
  words: { flex: 1, paddingVertical: 4 },
  spinner: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
