import type { ReactNode } from "react";
import { Pressable, StyleSheet, type ViewProps } from "react-native";

import { RADIUS, TOUCH_TARGET } from "@/constants/theme";
import { useFocusable } from "@/hooks/useFocusable";
import type { CommandId } from "@/services/keyboard/commands";
import type { Keys } from "@/services/keyboard/keys";
import { usesKeys } from "@/services/keyboard/state";
import { guardTap } from "@/services/ui/tapGuard";

import { useShownChord, useSpokenShortcut } from "../keyboard/KeyHint";

export interface ControlProps {
  readonly label: string;
  /** The row that it acts on, which only a screen reader needs to be told. */
  readonly subject?: string;
  readonly onPress: () => unknown;
  readonly disabled?: boolean;
  /** The shortcut that does the same. */
  readonly command?: CommandId;
  /** Has the focus when its screen opens. */
  readonly isDefault?: boolean;
  /** Meant to be tapped several times in a row, so a double tap counts twice. */
  readonly repeats?: boolean;
  readonly keys?: Keys;
  readonly style?: ViewProps["style"];
}

type Props = ControlProps & Pick<ViewProps, "role" | "aria-checked" | "aria-selected" | "children">;

/** Everything that can be pressed: it has a role, a label, a thumb's size, pressed feedback and a focus ring. */
export function Control(props: Props): ReactNode {
  const { label, subject, onPress, disabled, command, isDefault, repeats, keys, style, ...view } = props;
  // Voice control goes by the words that show, so the name holds them all.
  const words = [label, useShownChord(command)].filter(Boolean).join(" ");
  const { ref, ring, onFocus } = useFocusable({ name: label, onPress, disabled, isDefault, keys });
  const tap = (): void => {
    if (usesKeys()) onFocus();
    onPress();
  };
  return (
    <Pressable
      ref={ref}
      role="button"
      aria-label={subject ? `${words}: ${subject}` : words}
      disabled={disabled}
      onPress={repeats ? tap : guardTap(tap)}
      onFocus={onFocus}
      {...useSpokenShortcut(command)}
      {...view}
      style={({ pressed }) => [
        styles.control,
        style,
        ring,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  control: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, borderRadius: RADIUS.control },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
