import { type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { AppText } from "@/components/base/AppText";
import { PdfPage } from "@/components/files/PdfPage";
import type { Job } from "@/engine/job";
import { extractPage } from "@/engine/pdf/preview";
import type { Step } from "@/engine/profiles";
import { useJobResult } from "@/hooks/useJobResult";
import { usePalette } from "@/hooks/usePalette";

import type { SharedView } from "./useViewport";

export interface Side {
  readonly title: string;
  readonly path: string;
  /** Null shows the page as it is. Undefined while it is being worked out. */
  readonly step: Step | null | undefined;
}

interface Props {
  readonly side: Side;
  readonly page: number;
  readonly view: SharedView;
}

export function ExtractedPage({ side: { title, path, step }, page, view }: Props): ReactNode {
  const { t } = useTranslation();
  const { onColour } = usePalette();
  const [undrawablePath, setUndrawablePath] = useState<string>();
  const { result: pagePath } = useJobResult(
    useCallback(
      async (job: Job) =>
        step === undefined ? undefined : extractPage(await job.open(path), page, step, job),
      [path, page, step],
    ),
  );
  const { width, height } = view.shapes;
  if (pagePath === null || (pagePath && pagePath === undrawablePath)) {
    return (
      <AppText type="detail" colour="onColour" centred>
        {t("preview.failed")}
      </AppText>
    );
  }
  if (!pagePath || width === 0)
    return <ActivityIndicator aria-label={t("preview.loading")} color={onColour} />;
  return (
    <PdfPage
      key={pagePath}
      path={pagePath}
      width={width}
      height={height}
      viewport={view.viewport}
      label={t("preview.pane", { side: title, page })}
      onLoad={(aspect) => view.measure({ aspect })}
      onError={() => setUndrawablePath(pagePath)}
    />
  );
}
