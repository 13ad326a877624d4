import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { type Colour, TYPE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

interface Props extends TextProps {
  readonly type?: keyof typeof TYPE;
  readonly colour?: Colour;
  readonly centred?: boolean;
}

export function AppText({ type = "body", colour = "text", centred, style, ...text }: Props): ReactNode {
  const color = usePalette()[colour];
  return (
    <Text
      {...text}
      style={[TYPE[type], { color, flexShrink: 1 }, centred && { textAlign: "center" }, style]}
    />
  );
}
