import { Appearance } from "react-native";
import { create } from "zustand";

import { type Palette, PALETTES } from "@/constants/theme";

/**
 * Not `useColorScheme`: in a browser that asks again in every render, and Chromium sends no event for a change that has
 * been asked about already, so the other components would stay as they were.
 */
const useIsDark = create<boolean>(() => Appearance.getColorScheme() === "dark");
Appearance.addChangeListener(({ colorScheme }) => useIsDark.setState(colorScheme === "dark"));

export function usePalette(): Palette {
  return PALETTES[useIsDark() ? "dark" : "light"];
}
