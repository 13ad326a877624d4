import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, TONES } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { AppText } from "./AppText";
import { Glyph } from "./Glyph";
import { InfoIcon, TriangleAlertIcon } from "./icons";

interface Props {
  readonly text: string;
  readonly tone?: "neutral" | "warning" | "error";
}

/** A note beside an icon. Warnings and errors stand on their tint. */
export function Notice({ text, tone = "neutral" }: Props): ReactNode {
  const { ink, fill } = TONES[tone];
  const backgroundColor = usePalette()[fill];
  const isPlain = tone === "neutral";
  return (
    <View style={[styles.line, !isPlain && [styles.tinted, { backgroundColor }]]}>
      <View style={styles.icon}>
        <Glyph icon={isPlain ? InfoIcon : TriangleAlertIcon} colour={ink} size={16} />
      </View>
      <AppText type="detail" colour={ink}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: 8 },
  tinted: { borderRadius: RADIUS.tile, paddingHorizontal: 10, paddingVertical: 8 },
  icon: { paddingTop: 1 },
});
