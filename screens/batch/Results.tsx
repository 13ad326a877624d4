import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { Button } from "@/components/base/Button";
import { DownloadIcon, Share2Icon, TrashIcon } from "@/components/base/icons";
import { ListWithPanel } from "@/components/base/ListWithPanel";
import { Page } from "@/components/base/Page";
import { hasResult, isLeftOut, isUnfinished, shownName } from "@/engine/batch/model";
import { useCommands } from "@/hooks/useCommands";
import { useIsShort } from "@/hooks/useIsShort";
import { useSelectedRowId } from "@/hooks/useSelectedRowId";
import { previewResult } from "@/services/batch/openPreview";
import { requestDone } from "@/services/batch/removing";
import { imageResults, saveImagesToPhotos, share, useSending } from "@/services/batch/sending";
import { requestDeleteBatch } from "@/services/history/deleting";
import type { BatchRecord } from "@/services/history/records";
import { sayWhyNot } from "@/services/keyboard/offers";

import { Outcome, type ResultsProps } from "./Outcome";
import { openerOf, ResultFile } from "./ResultFile";

export function Results(props: ResultsProps): ReactNode {
  const { t } = useTranslation();
  const { batch, items, isFromHistory } = props;
  const isShort = useIsShort();
  // Those left out come first, so that their reasons are seen without scrolling.
  const rows = useMemo(
    () => [...items.filter(isLeftOut), ...items.filter((item) => !isLeftOut(item))],
    [items],
  );
  const selectedId = useSelectedRowId();
  // Shortcuts act on the selected row, and with no selection on all.
  const chosen = items.filter(hasResult).filter(({ id }) => id === (selectedId ?? id));
  const pdf = batch.mode === "compress" ? chosen.find(({ kind }) => kind === "pdf") : undefined;
  const noPreview =
    batch.mode === "clean" ? "previewIsForCompress" : selectedId ? "rowHasNoPreview" : "noPdf";
  useCommands({
    preview: pdf ? () => previewResult(pdf) : noPreview,
    share: chosen.length > 0 ? () => share(chosen) : selectedId ? "rowHasNoResult" : "noResults",
  });
  const actions = (
    <View style={styles.bar}>
      {!isShort && <SaveButton {...props} style={styles.wide} />}
      <ShareAndLeave {...props} />
    </View>
  );
  const panel = <Outcome {...props}>{isShort && <SaveButton {...props} />}</Outcome>;
  return (
    <Page title={t(isFromHistory ? "history.details" : "results.title")} actions={actions}>
      <ListWithPanel
        rows={rows}
        idOf={(item) => item.id}
        nameOf={shownName}
        renderRow={(item) => <ResultFile batch={batch} item={item} showsShortcut={item === pdf} />}
        openerOf={openerOf}
        onRemove={() => sayWhyNot("resultsGoWithBatch")}
        panel={panel}
        panelPlace="header"
      />
    </Page>
  );
}

function SaveButton({ batch, items, style }: BatchRecord & { readonly style?: ViewStyle }): ReactNode {
  const { t } = useTranslation();
  const isSaving = useSending(({ saving }) => saving !== null);
  const images = imageResults(items);
  if (images.length === 0) return null;
  return (
    <Button
      look="outline"
      icon={DownloadIcon}
      label={t(images.every((image) => image.savedToPhotos) ? "results.saveAgain" : "results.save")}
      disabled={isSaving}
      onPress={() => saveImagesToPhotos(batch.id)}
      style={style}
    />
  );
}

function ShareAndLeave({ isFromHistory, ...record }: ResultsProps): ReactNode {
  const { t } = useTranslation();
  const { items } = record;
  const results = items.filter(hasResult);
  const selectedId = useSelectedRowId();
  return (
    <View style={[styles.pair, styles.wide]}>
      {results.length > 0 && (
        <Button
          // While files are unfinished, the main action is to continue.
          look={items.some(isUnfinished) ? "outline" : "main"}
          icon={Share2Icon}
          label={t(results.length > 1 ? "results.shareAll" : "results.share")}
          command={selectedId === undefined ? "share" : undefined}
          onPress={() => share(results)}
          style={styles.share}
        />
      )}
      {isFromHistory ? (
        <Button
          look="outline"
          icon={TrashIcon}
          label={t("common.delete")}
          onPress={() => requestDeleteBatch(record)}
          style={styles.leave}
        />
      ) : (
        <Button
          look="outline"
          label={t("common.done")}
          onPress={() => requestDone(record)}
          style={styles.leave}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  pair: { flexDirection: "row", gap: 8 },
  wide: { flexBasis: 280, flexGrow: 1, flexShrink: 1 },
  share: { flexGrow: 1, flexShrink: 1 },
  leave: { flexGrow: 1 },
});
