import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/base/AppText";
import { LongName } from "@/components/base/LongName";
import { Page } from "@/components/base/Page";
import { ScrollArea } from "@/components/base/ScrollArea";
import { type FileItem, type FinishedItem, hasResult, shownName } from "@/engine/batch/model";
import { parseTargetMb } from "@/engine/profiles";
import { useCommands } from "@/hooks/useCommands";
import { useLeaveWhen } from "@/hooks/useLeaveWhen";
import { useQueues } from "@/services/batch/queue";
import { requestStart, startBlocker } from "@/services/batch/requestStart";
import { useRuns } from "@/services/batch/runs";
import { share } from "@/services/batch/sending";
import { useHistory } from "@/services/history/store";
import { useSettings } from "@/services/settings";
import { formatSize } from "@/services/ui/formatting";
import type { ScreenProps } from "@/services/ui/navigation";

import { Comparison } from "./Comparison";
import { ExpectedSize } from "./ExpectedSize";
import { ProfileBar } from "./ProfileBar";
import { useForecast } from "./useForecast";

export function PreviewScreen({ route }: ScreenProps<"Preview">): ReactNode {
  const { fileId, batchId = "" } = route.params;
  const queued = useQueues(({ compress }) => compress.find((row) => row.item.id === fileId)?.item);
  const finished = useHistory(({ records }) => records[batchId]?.items.find(({ id }) => id === fileId));
  const item = queued ?? finished;
  useLeaveWhen(item === undefined);
  if (item && hasResult(item)) return <ResultPreview item={item} />;
  return item?.workingCopyUri ? <QueuedPreview item={item} path={item.workingCopyUri} /> : null;
}

/** What Start will make of a file, with the target that is typed. */
function QueuedPreview({ item, path }: { readonly item: FileItem; readonly path: string }): ReactNode {
  const { t } = useTranslation();
  const [profileId, setProfileId] = useState(useSettings.getState().defaultProfile);
  const typedTarget = useQueues(({ targetText }) => parseTargetMb(targetText));
  const targetBytes = typedTarget ?? null;
  const { step, ...expected } = useForecast(path, profileId, targetBytes);

  const isRunning = useRuns(({ active }) => active !== null);
  const blocker = useQueues(({ compress }) => startBlocker(compress, isRunning));
  useCommands({ preview: "previewIsOpen", start: blocker ?? (() => requestStart("compress", profileId)) });

  const sides = [
    { title: t("preview.original"), path, step: null },
    { title: t("preview.compressed"), path, step },
  ];
  return (
    <Page title={t("preview.title")} actions={<ProfileBar profileId={profileId} onChoose={setProfileId} />}>
      <ScrollArea isFullWidth>
        <Heading name={item.name}>
          <ExpectedSize
            {...expected}
            inBytes={item.inBytes}
            profileId={profileId}
            targetBytes={targetBytes}
          />
          {typedTarget === undefined && (
            <AppText type="detail" colour="error">
              {t("controls.targetIgnored")}
            </AppText>
          )}
        </Heading>
        <Comparison sides={sides} pageCount={item.pageCount ?? 1} />
      </ScrollArea>
    </Page>
  );
}

function ResultPreview({ item }: { readonly item: FinishedItem }): ReactNode {
  const { t } = useTranslation();
  useCommands({ preview: "previewIsOpen", share: () => share([item]) });
  const compressed = { title: t("preview.compressed"), path: item.outUri, step: null };
  // A past batch has kept only its result.
  const sides = item.workingCopyUri
    ? [{ title: t("preview.original"), path: item.workingCopyUri, step: null }, compressed]
    : [compressed];
  return (
    <Page title={t("preview.title")}>
      <ScrollArea isFullWidth>
        <Heading name={shownName(item)}>
          <AppText type="detail">
            {t("preview.resultSize", { size: formatSize(item.outBytes), original: formatSize(item.inBytes) })}
          </AppText>
        </Heading>
        <Comparison sides={sides} pageCount={item.pageCount ?? 1} />
      </ScrollArea>
    </Page>
  );
}

function Heading({ name, children }: { readonly name: string; readonly children: ReactNode }): ReactNode {
  return (
    <View style={styles.heading}>
      <LongName name={name} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: 2 } });
