import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/base/AppText";
import { Button } from "@/components/base/Button";
import {
  CheckIcon,
  DownloadIcon,
  RotateCwIcon,
  Share2Icon,
  TrashIcon,
  TriangleAlertIcon,
} from "@/components/base/icons";
import { ListWithPanel } from "@/components/base/ListWithPanel";
import { Notice } from "@/components/base/Notice";
import { Page } from "@/components/base/Page";
import { Summary } from "@/components/base/Summary";
import { hasResult } from "@/engine/batch/model";
import { canRetry } from "@/engine/batch/workingCopy";
import { useSelectedRowId } from "@/hooks/useSelectedRowId";
import { retryFailed, useRuns } from "@/services/batch/runs";
import { imageResults, saveImagesToPhotos, share } from "@/services/batch/sending";
import { requestDeleteBatch } from "@/services/history/deleting";
import type { BatchRecord } from "@/services/history/records";
import { formatDate, formatSaving, formatSizeChange, joinFacts } from "@/services/ui/formatting";
import { goBack } from "@/services/ui/navigation";

import { openerOf, ResultFile } from "./ResultFile";

interface Props extends BatchRecord {
  readonly isFromHistory: boolean;
}

export function Results(props: Props): ReactNode {
  const { t } = useTranslation();
  const { batch, items, isFromHistory } = props;
  return (
    <Page title={t(isFromHistory ? "history.details" : "results.title")} actions={<Actions {...props} />}>
      <ListWithPanel
        rows={items}
        idOf={(item) => item.id}
        nameOf={(item) => item.name}
        renderRow={(item) => <ResultFile batch={batch} item={item} />}
        onOpen={(item) => openerOf(item)?.()}
        panel={<Outcome {...props} />}
        panelPlace="header"
      />
    </Page>
  );
}

function Outcome({ batch, items, isFromHistory }: Props): ReactNode {
  const { t } = useTranslation();
  const isRunning = useRuns((runs) => runs.active !== null);
  const count = items.filter(hasResult).length;
  const unfinished = items.filter((item) => item.reason !== null).length;
  const allWentWell = items.every((item) => item.status === "done");
  const { totalInBytes, totalOutBytes, profile } = batch;
  return (
    <>
      <Summary
        icon={allWentWell ? CheckIcon : TriangleAlertIcon}
        tone={allWentWell ? "success" : "warning"}
        title={count > 0 ? t("results.ready", { count }) : t("results.none")}
        hint={joinFacts([isFromHistory && formatDate(batch.createdAt), profile && t(`profiles.${profile}`)])}
      >
        {count > 0 && (
          <AppText type="label" colour="success" centred>
            {joinFacts([
              formatSizeChange(totalInBytes, totalOutBytes),
              formatSaving(totalInBytes, totalOutBytes),
            ])}
          </AppText>
        )}
      </Summary>
      {batch.state === "cancelled" && <Notice text={t("results.cancelled")} />}
      {count > 0 && unfinished > 0 && (
        <Notice tone="warning" text={t("results.unfinished", { count: unfinished })} />
      )}
      {count > 0 && batch.mode === "clean" && <Notice text={t("metadata.nameStays")} />}
      {items.some(canRetry) && (
        <Button
          look="outline"
          icon={RotateCwIcon}
          label={t("common.retry")}
          disabled={isRunning}
          onPress={() => retryFailed(batch.id)}
        />
      )}
    </>
  );
}

function Actions({ batch, items, isFromHistory }: Props): ReactNode {
  const { t } = useTranslation();
  const results = items.filter(hasResult);
  const images = imageResults(items);
  const selectedId = useSelectedRowId();
  const areSaved = images.every((image) => image.savedToPhotos);
  return (
    <View style={styles.actions}>
      {images.length > 0 && (
        <Button
          look="outline"
          icon={areSaved ? CheckIcon : DownloadIcon}
          label={t(areSaved ? "results.inPhotos" : "results.save")}
          disabled={areSaved}
          onPress={() => saveImagesToPhotos(batch.id)}
          style={styles.wide}
        />
      )}
      <View style={[styles.actions, styles.wide]}>
        {results.length > 0 && (
          <Button
            icon={Share2Icon}
            label={t(results.length > 1 ? "results.shareAll" : "results.share")}
            command={results.some(({ id }) => id === selectedId) ? undefined : "share"}
            onPress={() => share(results)}
            style={styles.half}
          />
        )}
        {isFromHistory ? (
          <Button
            look="outline"
            icon={TrashIcon}
            label={t("common.delete")}
            onPress={() => requestDeleteBatch(batch.id)}
            style={styles.half}
          />
        ) : (
          <Button look="outline" label={t("common.done")} onPress={goBack} style={styles.half} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  wide: { flexBasis: 280, flexGrow: 1, flexShrink: 1 },
  half: { flexGrow: 1, flexShrink: 1 },
});
