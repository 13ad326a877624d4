import { useRoute } from "@react-navigation/native";
import { useLayoutEffect } from "react";

import { putOffers, type ScreenOffers, withdrawOffers } from "@/services/keyboard/offers";

/** What ⌘R, ⌘P and ⌘S do while this screen is in front. Call it once for each screen. */
export function useCommands(offers: ScreenOffers): void {
  const routeKey = useRoute().key;
  useLayoutEffect(() => putOffers(routeKey, offers));
  useLayoutEffect(() => () => withdrawOffers(routeKey), [routeKey]);
}
