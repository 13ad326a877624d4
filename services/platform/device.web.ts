import type { Device } from "./types";

const TABLET_SHORT_SIDE = 600;

export const device: Device = {
  isTablet: () => Math.min(screen.width, screen.height) >= TABLET_SHORT_SIDE,
  watch(onChange) {
    window.addEventListener("resize", onChange);
    return () => window.removeEventListener("resize", onChange);
  },
  commandKey: /Mac|iPad|iPhone/.test(navigator.userAgent) ? "⌘" : "Ctrl",
  mergesEscapeAndCancel: false,
};
