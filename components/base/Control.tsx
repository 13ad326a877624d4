import type { ReactNode } from "react";
import type { ViewProps } from "react-native";

import { useFocusable } from "@/hooks/useFocusable";
import type { CommandId } from "@/services/keyboard/commands";
import { guardTap } from "@/services/ui/tapGuard";

import { useShownChord, useSpokenShortcut } from "../keyboard/KeyHint";
import { Touchable } from "./Touchable";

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
  /** Meant to be pressed several times in a row, so a double tap or Return counts twice. */
  readonly repeats?: boolean;
  readonly style?: ViewProps["style"];
}

type Props = ControlProps & Pick<ViewProps, "role" | "aria-selected" | "children">;

/** Anything that acts as a button: it has a role, a label and a focus ring. */
export function Control(props: Props): ReactNode {
  const { label, subject, onPress, disabled, command, isDefault, repeats, style, ...view } = props;
  // Voice control goes by the words that show, so the name holds them all.
  const words = [label, useShownChord(command)].filter(Boolean).join(" ");
  const { ref, ring, onFocus, onTap } = useFocusable({ name: label, onPress, disabled, isDefault, repeats });
  const tap = (): void => {
    onTap();
    onPress();
  };
  return (
    <Touchable
      ref={ref}
      role="button"
      aria-label={subject ? `${words}: ${subject}` : words}
      disabled={disabled}
      onPress={repeats ? tap : guardTap(tap)}
      onFocus={onFocus}
      {...useSpokenShortcut(command)}
      {...view}
      style={[style, ring]}
    />
  );
}
