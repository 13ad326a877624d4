import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { usePalette } from "@/hooks/usePalette";

export function ProgressBar({
  fraction,
  label,
}: {
  readonly fraction: number;
  readonly label: string;
}): ReactNode {
  const { inset, brand } = usePalette();
  const filled = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(fraction, { duration: 200 }) }],
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.track, { backgroundColor: inset }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: brand }, filled]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, overflow: "hidden", alignSelf: "stretch" },
  fill: { flex: 1, transformOrigin: "left" },
});
