import { type ReactNode, useEffect } from "react";
import { Keyboard, StyleSheet, TextInput, type TextInputInstance, type TextInputProps } from "react-native";

import { RADIUS, TOUCH_TARGET, TYPE } from "@/constants/theme";
import { useFocusable } from "@/hooks/useFocusable";
import { usePalette } from "@/hooks/usePalette";

interface Props extends TextInputProps {
  readonly label: string;
  readonly isInvalid?: boolean;
}

export function Field({ label, isInvalid, style, ...input }: Props): ReactNode {
  const palette = usePalette();
  const { ref, ring, isFocused, onFocus, onBlur, reveal } = useFocusable<TextInputInstance>({
    isField: true,
  });
  useEffect(() => {
    if (!isFocused) return undefined;
    const subscription = Keyboard.addListener("keyboardDidShow", reveal);
    return () => subscription.remove();
  }, [isFocused, reveal]);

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
      onBlur={onBlur}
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
