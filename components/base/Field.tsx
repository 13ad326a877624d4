import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import { Keyboard, StyleSheet, TextInput, type TextInputInstance, type TextInputProps } from "react-native";

import { RADIUS, TOUCH_TARGET, TYPE } from "@/constants/theme";
import { useFocusable } from "@/hooks/useFocusable";
import { usePalette } from "@/hooks/usePalette";
import { leaveField, revealFocus, useFocus } from "@/services/keyboard/focus";

interface Props extends TextInputProps {
  readonly label: string;
  readonly isInvalid?: boolean;
  /** Escape puts back the text that it had when it got the focus. */
  readonly revertsOnEscape?: boolean;
  /** On Return, and when the focus leaves. */
  readonly onFinish?: () => void;
}

export function Field({ label, isInvalid, revertsOnEscape, onFinish, style, ...input }: Props): ReactNode {
  const palette = usePalette();
  const textAtFocus = useRef("");
  const { ref, control, ring, isFocused, onFocus } = useFocusable<TextInputInstance>({
    name: label,
    kind: "field",
    onPress: onFinish,
    onFocus: () => (textAtFocus.current = input.value ?? ""),
    keys: { revert: () => revertsOnEscape && input.onChangeText?.(textAtFocus.current) },
  });
  useEffect(() => {
    if (!isFocused) return undefined;
    // Typing can change the warning under it.
    revealFocus();
    const subscription = Keyboard.addListener("keyboardDidShow", revealFocus);
    return () => subscription.remove();
  }, [isFocused, input.value]);
  const finish = useEffectEvent(() => onFinish?.());
  useEffect(() => {
    if (!isFocused) finish();
  }, [isFocused]);

  const borderColor = palette[isInvalid ? "error" : isFocused ? "brand" : "fieldBorder"];
  return (
    <TextInput
      ref={ref}
      aria-label={label}
      placeholderTextColor={palette.supporting}
      returnKeyType="done"
      autoComplete="off"
      autoCorrect={false}
      onFocus={onFocus}
      onBlur={() => useFocus.getState().focused === control && leaveField()}
      {...input}
      style={[
        styles.field,
        { color: palette.text, backgroundColor: palette.inset, borderColor },
        style,
        ring,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    fontFamily: TYPE.row.fontFamily,
    fontSize: TYPE.row.fontSize,
    minHeight: TOUCH_TARGET,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
});
