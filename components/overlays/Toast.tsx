import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import { RADIUS } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { useOverlays } from "@/services/ui/overlays";

import { AppText } from "../base/AppText";
import { Glyph } from "../base/Glyph";
import { CircleCheckIcon } from "../base/icons";

export function Toast(): ReactNode {
  const toast = useOverlays((overlays) => overlays.toast);
  const backgroundColor = usePalette().toast;
  return (
    <View role="status" style={styles.area}>
      {toast && (
        <Animated.View
          key={toast.text}
          entering={FadeInDown.duration(200)}
          style={[styles.toast, { backgroundColor }]}
        >
          {toast.kind === "success" && (
            <View testID="checkmark">
              <Glyph icon={CircleCheckIcon} colour="onToast" />
            </View>
          )}
          <AppText type="label" colour="onToast">
            {toast.text}
          </AppText>
        </Animated.View>
      )}
    </View>
  );
}

/** A browser has no call that announces text, so it is put in a live region that takes no room. */
export function Announcer(): ReactNode {
  const announcement = useOverlays((overlays) => overlays.announcement);
  if (Platform.OS !== "web") return null;
  return (
    <View role="log" aria-live="polite" style={styles.unseen}>
      <AppText>{announcement}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: "absolute", left: 0, right: 0, bottom: 210, alignItems: "center", pointerEvents: "none" },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    maxWidth: "86%",
    borderRadius: RADIUS.sheet,
    paddingHorizontal: 20,
    paddingVertical: 12,
  },
  unseen: { position: "absolute", width: 1, height: 1, overflow: "hidden", opacity: 0 },
});
