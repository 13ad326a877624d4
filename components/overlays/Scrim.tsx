import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";

import { usePalette } from "@/hooks/usePalette";
import { closeTopOverlay } from "@/services/ui/overlays";
import { guardTap } from "@/services/ui/tapGuard";

/** For fingers only: keys and screen readers have the overlay's own buttons. */
export function Scrim(): ReactNode {
  const backgroundColor = usePalette().scrim;
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={guardTap(closeTopOverlay)}
      style={[StyleSheet.absoluteFill, { backgroundColor }]}
    />
  );
}
