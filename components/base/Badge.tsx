import type { ReactNode } from "react";
import { View } from "react-native";

import { RADIUS, type Tone, TONES } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { AppText } from "./AppText";

export function Badge({ text, tone }: { readonly text: string; readonly tone: Tone }): ReactNode {
  const { ink, fill } = TONES[tone];
  const backgroundColor = usePalette()[fill];
  return (
    <View style={{ backgroundColor, borderRadius: RADIUS.badge, paddingHorizontal: 8, paddingVertical: 3 }}>
      <AppText type="badge" colour={ink}>
        {text}
      </AppText>
    </View>
  );
}
