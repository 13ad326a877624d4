import type { GestureResponderEvent } from "react-native";
import { create } from "zustand";

/** How far the second tap of a double tap strays from the first. */
export const TAP_GUARD_RADIUS = 30;

/** Where a tap has just acted. `TapShield` covers that spot, and lifts the guard. */
export const useTapGuard = create<{ readonly point: { readonly x: number; readonly y: number } | null }>(
  () => ({ point: null }),
);

/** Makes a double tap act once, whatever the first tap brings under the finger. */
export function guardTap(onPress: () => unknown): (event?: GestureResponderEvent) => void {
  return (event) => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // A key or a screen reader presses at no place.
    if (x && y) {
      const { point } = useTapGuard.getState();
      // While JavaScript is busy, a second tap can land before the shield is drawn.
      if (point && Math.max(Math.abs(x - point.x), Math.abs(y - point.y)) <= TAP_GUARD_RADIUS) return;
      useTapGuard.setState({ point: { x, y } });
    }
    onPress();
  };
}
