import type { ReactNode } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";

import { RADIUS } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

export function useCardStyle(): ViewStyle {
  const { card, border } = usePalette();
  return { backgroundColor: card, borderColor: border, borderWidth: 1, borderRadius: RADIUS.card };
}

export function Card({ style, ...view }: ViewProps): ReactNode {
  return <View {...view} style={[useCardStyle(), { padding: 16, gap: 10 }, style]} />;
}
