import { type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/base/AppText";
import { PdfPage } from "@/components/files/PdfPage";
import { RADIUS } from "@/constants/theme";
import type { Job } from "@/engine/job";
import { extractPage } from "@/engine/pdf/preview";
import type { Step } from "@/engine/profiles";
import { useJobResult } from "@/hooks/useJobResult";
import { usePalette } from "@/hooks/usePalette";

interface Props {
  readonly side: string;
  readonly path: string;
  /** Null shows the page as it is. */
  readonly step: Step | null;
  readonly page: number;
  readonly zoom: number;
}

export function PagePane({ side, path, step, page, zoom }: Props): ReactNode {
  const { t } = useTranslation();
  const { viewer, onColour } = usePalette();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [undrawablePath, setUndrawablePath] = useState<string>();
  const pagePath = useJobResult(
    useCallback(async (job: Job) => extractPage(await job.open(path), page, step, job), [path, page, step]),
  );

  let content: ReactNode = <ActivityIndicator aria-label={t("preview.loading")} color={onColour} />;
  if (pagePath === null || (pagePath && pagePath === undrawablePath)) {
    content = (
      <AppText type="detail" colour="onColour" centred>
        {t("preview.failed")}
      </AppText>
    );
  } else if (pagePath && size.width > 0) {
    const label = t("preview.pane", { side, page });
    content = (
      <PdfPage
        path={pagePath}
        {...size}
        zoom={zoom}
        label={label}
        onError={() => setUndrawablePath(pagePath)}
      />
    );
  }
  return (
    <View style={styles.pane}>
      <AppText type="label" centred>
        {side}
      </AppText>
      <View
        onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
        style={[styles.frame, { backgroundColor: viewer }]}
      >
        <View style={[StyleSheet.absoluteFill, styles.centre]}>{content}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: 6 },
  frame: { flex: 1, borderRadius: RADIUS.control, overflow: "hidden" },
  centre: { alignItems: "center", justifyContent: "center" },
});
