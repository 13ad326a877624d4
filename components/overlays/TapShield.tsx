import { type ReactNode, useEffect } from "react";
import { View } from "react-native";

import { TAP_GUARD_RADIUS, useTapGuard } from "@/services/ui/tapGuard";

/** A slow double tap leaves 350 ms between its taps, and the second one takes time too. */
const SHIELD_MS = 450;

/** Unseen. It takes the second tap of a double tap, also where a text field would have had it. */
export function TapShield(): ReactNode {
  const point = useTapGuard((guard) => guard.point);
  useEffect(() => {
    if (!point) return undefined;
    const timer = setTimeout(() => useTapGuard.setState({ point: null }), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [point]);
  if (!point) return null;
  const side = 2 * TAP_GUARD_RADIUS;
  const place = { left: point.x - TAP_GUARD_RADIUS, top: point.y - TAP_GUARD_RADIUS };
  return (
    <View
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={{ position: "absolute", width: side, height: side, ...place }}
    />
  );
}
