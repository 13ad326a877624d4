import { useWindowDimensions } from "react-native";

import { WIDE_LAYOUT } from "@/constants/theme";

/** By the window, so that a tablet in a narrow split gets the phone's layout. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT;
}
