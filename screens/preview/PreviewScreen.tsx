import { type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/base/AppText";
import { Button } from "@/components/base/Button";
import { Card } from "@/components/base/Card";
import { Choices } from "@/components/base/Choices";
import { CheckIcon } from "@/components/base/icons";
import { Notice } from "@/components/base/Notice";
import { Page } from "@/components/base/Page";
import { ScrollArea } from "@/components/base/ScrollArea";
import { type FileItem, hasResult } from "@/engine/batch/model";
import type { Job } from "@/engine/job";
import { estimateSize } from "@/engine/pdf/preview";
import { PROFILE_IDS, PROFILES, type Step } from "@/engine/profiles";
import { useJobResult } from "@/hooks/useJobResult";
import { useLeaveWhen } from "@/hooks/useLeaveWhen";
import { useQueues } from "@/services/batch/queue";
import { useHistory } from "@/services/history/store";
import { useSettings } from "@/services/settings";
import { formatSize } from "@/services/ui/formatting";
import { goBack, type ScreenProps } from "@/services/ui/navigation";

import { PagePane } from "./PagePane";
import { PageSelector } from "./PageSelector";
import { ZoomSlider } from "./ZoomSlider";

export function PreviewScreen({ route }: ScreenProps<"Preview">): ReactNode {
  const { fileId, batchId = "" } = route.params;
  const queued = useQueues(({ compress }) => compress.find((row) => row.item.id === fileId)?.item);
  const finished = useHistory(({ records }) => records[batchId]?.items.find(({ id }) => id === fileId));
  const item = queued ?? finished;
  useLeaveWhen(item === undefined);
  return item && <Preview item={item} />;
}

function Preview({ item }: { readonly item: FileItem }): ReactNode {
  const { t } = useTranslation();
  const [profile, setProfile] = useState(useSettings.getState().defaultProfile);
  const [page, setPage] = useState(1);
  const [zoom, setZoom] = useState(1);
  const result = hasResult(item) ? item : null;
  const adoptProfile = (): void => {
    useSettings.setState({ defaultProfile: profile });
    goBack();
  };
  const view = { page, zoom };
  return (
    <Page
      title={t("preview.title")}
      actions={!result && <Button icon={CheckIcon} label={t("preview.useProfile")} onPress={adoptProfile} />}
    >
      <ScrollArea isFullWidth>
        <View style={styles.panes}>
          {/* A past batch has kept only its result. */}
          {item.workingCopyUri !== "" && (
            <PagePane side={t("preview.original")} path={item.workingCopyUri} step={null} {...view} />
          )}
          <PagePane
            side={t("preview.compressed")}
            path={result?.outUri ?? item.workingCopyUri}
            step={result ? null : PROFILES[profile]}
            {...view}
          />
        </View>
        <Card style={styles.controls}>
          <View style={styles.column}>
            <PageSelector page={page} pageCount={item.pageCount ?? 1} onChange={setPage} />
            <ZoomSlider zoom={zoom} onChange={setZoom} />
          </View>
          <View style={styles.column}>
            {!result && (
              <Choices
                inRow
                label={t("controls.quality")}
                choices={PROFILE_IDS.map((id) => ({ value: id, title: t(`profiles.${id}`) }))}
                chosen={profile}
                onChoose={setProfile}
              />
            )}
            <AppText type="label" aria-live="polite">
              {result ? (
                t("preview.resultSize", {
                  size: formatSize(result.outBytes),
                  original: formatSize(item.inBytes),
                })
              ) : (
                <Estimate item={item} step={PROFILES[profile]} />
              )}
            </AppText>
            <Notice text={t("controls.readabilityWarning")} />
          </View>
        </Card>
      </ScrollArea>
    </Page>
  );
}

function Estimate({ item, step }: { readonly item: FileItem; readonly step: Step }): string {
  const { t } = useTranslation();
  const path = item.workingCopyUri;
  const bytes = useJobResult(
    useCallback(async (job: Job) => estimateSize(await job.open(path), step, job), [path, step]),
  );
  if (bytes === undefined) return t("preview.estimating");
  if (bytes === null) return t("preview.noEstimate");
  return t("preview.estimate", { size: formatSize(bytes), original: formatSize(item.inBytes) });
}

const styles = StyleSheet.create({
  panes: { flexGrow: 1, minHeight: 240, flexDirection: "row", gap: 8 },
  controls: { flexDirection: "row", flexWrap: "wrap", padding: 12, columnGap: 32 },
  column: { flexBasis: 280, flexGrow: 1, flexShrink: 1, gap: 8 },
});
