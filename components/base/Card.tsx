import { type ReactNode, useRef } from "react";
import { View, type ViewInstance, type ViewProps, type ViewStyle } from "react-native";

import { RADIUS } from "@/constants/theme";
import { NearestCard } from "@/hooks/useFocusable";
import { usePalette } from "@/hooks/usePalette";

export function useCardStyle(): ViewStyle {
  const { card, border } = usePalette();
  return { backgroundColor: card, borderColor: border, borderWidth: 1, borderRadius: RADIUS.card };
}

export function Card({ style, ...view }: ViewProps): ReactNode {
  const ref = useRef<ViewInstance>(null);
  return (
    <NearestCard value={ref}>
      <View ref={ref} {...view} style={[useCardStyle(), { padding: 16, gap: 10 }, style]} />
    </NearestCard>
  );
}
