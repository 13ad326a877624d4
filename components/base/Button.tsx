import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { Colour } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { KeyHint } from "../keyboard/KeyHint";
import { AppText } from "./AppText";
import { Control, type ControlProps } from "./Control";
import { Glyph } from "./Glyph";
import type { Icon } from "./icons";

const LOOKS = {
  main: { fill: "brand", ink: "onBrand", edge: "brand" },
  danger: { fill: "danger", ink: "onColour", edge: "danger" },
  outline: { fill: "card", ink: "text", edge: "border" },
  link: { fill: "transparent", ink: "brand", edge: "transparent" },
  dangerLink: { fill: "transparent", ink: "error", edge: "transparent" },
} as const satisfies Record<string, Record<string, Colour>>;

interface ButtonProps extends ControlProps {
  readonly look?: keyof typeof LOOKS;
  readonly icon?: Icon;
}

/** A screen's main button has the focus when it opens. */
export function Button({ look = "main", icon, style, ...control }: ButtonProps): ReactNode {
  const palette = usePalette();
  const { fill, ink, edge } = LOOKS[look];
  const isFilled = fill !== "transparent";
  const colours = { backgroundColor: palette[fill], borderColor: palette[edge] };
  return (
    <Control
      isDefault={look === "main"}
      {...control}
      style={[styles.button, isFilled && styles.filled, colours, style]}
    >
      {icon && <Glyph icon={icon} colour={look === "outline" ? "brand" : ink} size={isFilled ? 20 : 18} />}
      <AppText type={fill === edge && isFilled ? "button" : "label"} colour={ink} centred>
        {control.label}
      </AppText>
      <KeyHint command={control.command} />
    </Control>
  );
}

interface IconButtonProps extends ControlProps {
  readonly icon: Icon;
  readonly colour?: Colour;
}

export function IconButton({ icon, colour = "supporting", ...control }: IconButtonProps): ReactNode {
  return (
    <Control {...control} style={[styles.centred, control.style]}>
      <KeyHint command={control.command} />
      <Glyph icon={icon} colour={colour} size={22} />
    </Control>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 8,
  },
  filled: { borderWidth: 1, minHeight: 50, paddingHorizontal: 14, paddingVertical: 8 },
  centred: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 8 },
});
