import { createContext, useContext, useLayoutEffect } from "react";

import { offerScreenKeys, type ScreenKeys } from "@/services/keyboard/moves";

import { useLatest } from "./useLatest";

/** False for whatever a screen, sheet or dialog covers: keys must not reach it. */
export const Reachable = createContext(true);

export function useScreenKeys(keys: ScreenKeys): void {
  const isReachable = useContext(Reachable);
  const latest = useLatest(keys);
  useLayoutEffect(() => (isReachable ? offerScreenKeys(latest) : undefined), [isReachable, latest]);
}
