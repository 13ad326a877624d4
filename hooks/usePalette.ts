import { useColorScheme } from "react-native";

import { type Palette, PALETTES } from "@/constants/theme";

export function usePalette(): Palette {
  return PALETTES[useColorScheme() === "dark" ? "dark" : "light"];
}
