import { type ReactNode, useLayoutEffect } from "react";
import { StyleSheet, View } from "react-native";

import { useFocusable, useFocusRing } from "@/hooks/useFocusable";
import { usePalette } from "@/hooks/usePalette";
import { focus, useFocus } from "@/services/keyboard/focus";
import type { Direction } from "@/services/keyboard/keys";
import { hapticSelection } from "@/services/ui/haptics";

import { AppText } from "./AppText";
import { Glyph } from "./Glyph";
import { CheckIcon } from "./icons";
import { Touchable } from "./Touchable";

const UNCHOSEN = { fill: "inset", edge: "inset", ink: "text" } as const;
const CHOSEN_CARD = { fill: "inset", edge: "brand", ink: "brand" } as const;
const CHOSEN_SEGMENT = { fill: "brand", edge: "brand", ink: "onBrand" } as const;

interface Choice<Value> {
  readonly value: Value;
  readonly title: string;
  readonly hint?: string;
}

interface Props<Value> {
  readonly label: string;
  readonly choices: readonly Choice<Value>[];
  readonly chosen: Value;
  readonly onChoose: (value: Value) => void;
  /** Side by side, as a segmented control. */
  readonly inRow?: boolean;
  /** The chosen one has the focus when the screen opens. */
  readonly isDefault?: boolean;
}

/** One stop in the Tab order. The ring is always on the chosen one, so the two cannot be mistaken for each other. */
export function Choices<Value>(props: Props<Value>): ReactNode {
  const { label, choices, chosen, onChoose, inRow, isDefault } = props;
  const palette = usePalette();
  const chooseNext = (direction: Direction): void => {
    const next = choices[choices.findIndex(({ value }) => value === chosen) + direction];
    if (next) onChoose(next.value);
  };
  const { ref, control, ring, onFocus, onTap } = useFocusable({
    name: label,
    isDefault,
    keys: { horizontal: chooseNext, vertical: inRow ? undefined : chooseNext },
  });
  useLayoutEffect(() => {
    const { focused, isChosen } = useFocus.getState();
    if (focused === control) focus(control, isChosen);
  }, [chosen, control]);

  const look = inRow ? CHOSEN_SEGMENT : CHOSEN_CARD;
  const noRing = useFocusRing(false);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, inRow && styles.row]}>
      {choices.map(({ value, title, hint }) => {
        const isChosen = value === chosen;
        const { fill, edge, ink } = isChosen ? look : UNCHOSEN;
        const colours = { backgroundColor: palette[fill], borderColor: palette[edge] };
        return (
          <Touchable
            key={String(value)}
            ref={isChosen ? ref : undefined}
            role="radio"
            aria-checked={isChosen}
            aria-label={hint ? `${title}, ${hint}` : title}
            onFocus={isChosen ? onFocus : undefined}
            onPress={() => {
              onTap();
              hapticSelection();
              onChoose(value);
            }}
            style={[styles.choice, inRow && styles.segment, colours, isChosen ? ring : noRing]}
          >
            <View style={styles.words}>
              <AppText type="label" colour={ink} centred={inRow}>
                {title}
              </AppText>
              {hint && (
                <AppText type="facts" colour="supporting">
                  {hint}
                </AppText>
              )}
            </View>
            {isChosen && !inRow && <Glyph icon={CheckIcon} colour="brand" />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  row: { flexDirection: "row", flexWrap: "wrap" },
  choice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    borderWidth: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  segment: { flexGrow: 1, paddingHorizontal: 6, paddingVertical: 6 },
  words: { flexGrow: 1, flexShrink: 1 },
});
