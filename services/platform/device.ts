import { Dimensions, Platform } from "react-native";

import type { Device } from "./types";

/** Android's own line between phones and tablets. */
const TABLET_MIN_SIDE_DP = 600;

export const device: Device = {
  isTablet() {
    if (Platform.OS === "ios") return Platform.isPad;
    const { width, height } = Dimensions.get("screen");
    return Math.min(width, height) >= TABLET_MIN_SIDE_DP;
  },
  watch(onChange) {
    const subscription = Dimensions.addEventListener("change", () => onChange());
    return () => subscription.remove();
  },
  get commandKey() {
    return Platform.OS === "ios" ? "⌘" : "Ctrl";
  },
  get mergesEscapeAndCancel() {
    return Platform.OS === "ios";
  },
};
