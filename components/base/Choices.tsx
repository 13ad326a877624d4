import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/hooks/usePalette";
import { stepFocus } from "@/services/keyboard/focus";
import type { Direction } from "@/services/keyboard/keys";
import { hapticSelection } from "@/services/ui/haptics";

import { AppText } from "./AppText";
import { Control } from "./Control";
import { Glyph } from "./Glyph";
import { CheckIcon } from "./icons";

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

export function Choices<Value>(props: Props<Value>): ReactNode {
  const { label, choices, chosen, onChoose, inRow, isDefault } = props;
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, inRow && styles.row]}>
      {choices.map(({ value, title, hint }, index) => {
        const isChosen = value === chosen;
        const colours = {
          backgroundColor: palette.inset,
          borderColor: palette[isChosen ? "brand" : "inset"],
        };
        const chooseNext = (direction: Direction): void => {
          const next = choices[index + direction];
          if (!next) return;
          stepFocus(direction);
          onChoose(next.value);
        };
        return (
          <Control
            key={String(value)}
            role="radio"
            aria-checked={isChosen}
            label={hint ? `${title}, ${hint}` : title}
            isDefault={isDefault && isChosen}
            repeats
            keys={{ horizontal: chooseNext, vertical: inRow ? undefined : chooseNext }}
            onPress={() => {
              hapticSelection();
              onChoose(value);
            }}
            style={[styles.choice, inRow && styles.segment, colours]}
          >
            <View style={styles.words}>
              <AppText type="label" colour={isChosen ? "brand" : "text"} centred={inRow}>
                {title}
              </AppText>
              {hint && (
                <AppText type="facts" colour="supporting">
                  {hint}
                </AppText>
              )}
            </View>
            {isChosen && !inRow && <Glyph icon={CheckIcon} colour="brand" />}
          </Control>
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
