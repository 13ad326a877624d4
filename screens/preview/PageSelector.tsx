import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/base/AppText";
import { IconButton } from "@/components/base/Button";
import { Field } from "@/components/base/Field";
import { ChevronLeftIcon, ChevronRightIcon } from "@/components/base/icons";
import { useScreenKeys } from "@/hooks/useScreenKeys";

const FIELD_WIDTH = 68;

interface Props {
  readonly page: number;
  readonly pageCount: number;
  /** Whether ← and → turn the page. */
  readonly takesArrows: boolean;
  readonly onChange: (page: number) => void;
}

export function PageSelector({ page, pageCount, takesArrows, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  // Held only while the field holds something that is no page of this file.
  const [invalidText, setInvalidText] = useState<string | null>(null);
  const turn = (by: number): void => {
    setInvalidText(null);
    onChange(Math.max(1, Math.min(pageCount, page + by)));
  };
  const type = (text: string): void => {
    const typed = Number(text);
    const isPage = Number.isInteger(typed) && typed >= 1 && typed <= pageCount;
    setInvalidText(isPage ? null : text);
    if (isPage) onChange(typed);
  };
  const finishTyping = (): void => {
    if (invalidText !== null) turn(Number(invalidText) > pageCount ? pageCount : 0);
  };
  useScreenKeys({
    horizontal: takesArrows ? turn : undefined,
    page: turn,
    edge: (end) => turn(end * pageCount),
  });
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeftIcon}
        colour="brand"
        label={t("preview.previousPage")}
        disabled={page <= 1}
        repeats
        onPress={() => turn(-1)}
      />
      <View style={styles.middle}>
        <AppText type="label">{t("preview.page")}</AppText>
        <Field
          label={t("preview.page")}
          inputMode="numeric"
          selectTextOnFocus
          revertsOnEscape
          value={invalidText ?? String(page)}
          onChangeText={type}
          onFinish={finishTyping}
          isInvalid={Boolean(invalidText)}
          style={[styles.field, { width: FIELD_WIDTH * fontScale }]}
        />
        <AppText type="label">{t("preview.pageCount", { count: pageCount })}</AppText>
      </View>
      <IconButton
        icon={ChevronRightIcon}
        colour="brand"
        label={t("preview.nextPage")}
        disabled={page >= pageCount}
        repeats
        onPress={() => turn(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  middle: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
  },
  field: { paddingHorizontal: 4, textAlign: "center" },
});
