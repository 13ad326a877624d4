import type { ComponentProps, ReactNode } from "react";
import { Pressable, StyleSheet, type ViewProps } from "react-native";

import { RADIUS, TOUCH_TARGET } from "@/constants/theme";

type Props = Omit<ComponentProps<typeof Pressable>, "style"> & Pick<ViewProps, "style">;

/** Has a thumb's size, and dims while it is pressed or disabled. */
export function Touchable({ style, ...pressable }: Props): ReactNode {
  return (
    <Pressable
      {...pressable}
      style={({ pressed }) => [
        styles.touchable,
        style,
        pressed && styles.pressed,
        pressable.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  touchable: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, borderRadius: RADIUS.control },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
