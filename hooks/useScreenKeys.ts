import { createContext, useContext, useLayoutEffect } from "react";

import { type Keys, type KeysRank, offerKeys } from "@/services/keyboard/keys";

import { useLatest } from "./useLatest";

/** False for whatever a screen, sheet or dialog covers: keys must not reach it. */
export const Reachable = createContext(true);

/** The keys that the focused control has no use for. */
export function useScreenKeys(keys: Keys, rank: KeysRank = "screen"): void {
  const isReachable = useContext(Reachable);
  const latest = useLatest(keys);
  useLayoutEffect(() => (isReachable ? offerKeys(latest, rank) : undefined), [isReachable, latest, rank]);
}
