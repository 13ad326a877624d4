import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import type { ViewProps } from "react-native";

import { GRADIENTS } from "@/constants/theme";

interface Props extends Pick<ViewProps, "style" | "children"> {
  readonly name: keyof typeof GRADIENTS;
}

export function Gradient({ name, ...view }: Props): ReactNode {
  return <LinearGradient colors={GRADIENTS[name]} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} {...view} />;
}
