import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { RADIUS, type Tone } from "@/constants/theme";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { GlyphTile } from "./Glyph";
import type { Icon } from "./icons";

interface Props {
  readonly icon: Icon;
  readonly tone: Tone;
  readonly title: string;
  readonly hint: string;
  /** The large form, for a screen with nothing else on it. */
  readonly isEmptyState?: boolean;
  readonly children?: ReactNode;
}

export function Summary({ icon, tone, title, hint, isEmptyState, children }: Props): ReactNode {
  return (
    <Card style={[styles.card, isEmptyState && styles.emptyState]}>
      <GlyphTile icon={icon} tone={tone} size={isEmptyState ? 88 : 56} />
      <AppText type={isEmptyState ? "title" : "heading"} role="heading" centred style={styles.title}>
        {title}
      </AppText>
      {hint !== "" && (
        <AppText type={isEmptyState ? "body" : "detail"} colour="supporting" centred style={styles.hint}>
          {hint}
        </AppText>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: 6 },
  emptyState: { flexGrow: 1, justifyContent: "center", borderRadius: RADIUS.sheet, padding: 28, gap: 10 },
  title: { marginTop: 6 },
  hint: { maxWidth: 420 },
});
