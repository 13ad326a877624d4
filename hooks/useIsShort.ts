import { useWindowDimensions } from "react-native";

/** Below this window height, a second row of pinned buttons would crowd out the content. */
const ROOMY_HEIGHT = 640;

export function useIsShort(): boolean {
  return useWindowDimensions().height < ROOMY_HEIGHT;
}
