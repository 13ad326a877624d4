import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { InfoIcon } from "@/components/base/icons";
import { Summary } from "@/components/base/Summary";
import { GUTTER } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

/** What a second browser tab shows until the first is closed. */
export function OpenElsewhere(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.page, { backgroundColor: usePalette().page }]}>
      <Summary
        isEmptyState
        icon={InfoIcon}
        tone="neutral"
        title={t("elsewhere.title")}
        hint={t("elsewhere.hint")}
      />
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, padding: GUTTER } });
