import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Tone } from "@/constants/theme";

import { AppText } from "./AppText";
import { GlyphTile } from "./Glyph";
import type { Icon } from "./icons";
import { LongName } from "./LongName";

interface Props {
  readonly icon: Icon;
  readonly tone: Tone;
  readonly title: string;
  /** A line each. */
  readonly facts: readonly string[];
}

/** An icon tile beside a title and its facts: the start of every list row. */
export function RowHeading({ icon, tone, title, facts }: Props): ReactNode {
  return (
    <View style={styles.heading}>
      <GlyphTile icon={icon} tone={tone} />
      <View style={styles.words}>
        <LongName name={title} />
        {facts.filter(Boolean).map((line, index) => (
          <AppText key={index} type="facts" colour="supporting">
            {line}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10 },
  words: { flex: 1 },
});
