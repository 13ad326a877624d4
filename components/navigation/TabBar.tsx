import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { READING_WIDTH } from "@/constants/theme";
import { useIsShort } from "@/hooks/useIsShort";
import { useIsWide } from "@/hooks/useIsWide";
import { usePalette } from "@/hooks/usePalette";
import { goHome, type Route, switchTab, type Tab, TABS } from "@/services/ui/navigation";

import { AppText } from "../base/AppText";
import { Control } from "../base/Control";
import { Glyph } from "../base/Glyph";
import { Gradient } from "../base/Gradient";
import { ClockIcon, EllipsisIcon, type Icon, ShieldCheckIcon, ShrinkIcon } from "../base/icons";
import { KeyHint } from "../keyboard/KeyHint";
import { RunningBatch } from "./RunningBatch";

export const TAB_ICONS: Record<Tab, Icon> = {
  compress: ShrinkIcon,
  clean: ShieldCheckIcon,
  history: ClockIcon,
  more: EllipsisIcon,
};

export function TabBar({ state, insets }: BottomTabBarProps): ReactNode {
  const { card, border } = usePalette();
  const stack = state.routes[state.index].state?.routes as readonly Route[] | undefined;
  const shown = stack?.[stack.length - 1];
  // Two pages need all the height that a short window has.
  const makesWay = useIsShort() && shown?.name === "Preview";
  return (
    <>
      <RunningBatch shownBatchId={shown?.name === "Batch" ? shown.params.batchId : undefined} />
      {makesWay ? (
        <View style={{ backgroundColor: card, height: insets.bottom }} />
      ) : (
        <View
          style={[
            styles.bar,
            { backgroundColor: card, borderColor: border, paddingBottom: Math.max(insets.bottom, 8) },
          ]}
        >
          <View role="tablist" style={styles.tabs}>
            {TABS.map((tab, index) => (
              <TabButton key={tab} tab={tab} isActive={index === state.index} />
            ))}
          </View>
        </View>
      )}
    </>
  );
}

const TabButton = memo(function TabButton({
  tab,
  isActive,
}: {
  readonly tab: Tab;
  readonly isActive: boolean;
}): ReactNode {
  const label = useTranslation().t(`tabs.${tab}`);
  const isWide = useIsWide();
  return (
    <Control
      role="tab"
      aria-selected={isActive}
      label={label}
      command={tab}
      isDefault={isActive}
      onPress={() => (isActive ? goHome(tab) : switchTab(tab))}
      style={styles.tab}
    >
      <View style={styles.pill}>
        {isActive && <Gradient name="pill" style={StyleSheet.absoluteFill} />}
        <Glyph
          icon={TAB_ICONS[tab]}
          colour={isActive ? "onColour" : "supporting"}
          size={22}
          strokeWidth={isActive ? 2.6 : 1.8}
        />
      </View>
      <View style={[styles.caption, isWide && styles.captionInLine]}>
        {/* Four labels share one line, so they grow less than other text, as in the system's tab bars. */}
        <AppText type="badge" colour={isActive ? "brand" : "supporting"} maxFontSizeMultiplier={1.2} centred>
          {label}
        </AppText>
        <KeyHint command={tab} />
      </View>
    </Control>
  );
});

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: 8 },
  tabs: { flexDirection: "row", width: "100%", maxWidth: READING_WIDTH, alignSelf: "center" },
  tab: { flex: 1, alignItems: "center", gap: 4 },
  pill: {
    width: 60,
    height: 32,
    borderRadius: 16,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
  },
  caption: { alignItems: "center", columnGap: 6, rowGap: 2 },
  captionInLine: { flexDirection: "row" },
});
