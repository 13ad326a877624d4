import { useRuns } from "../batch/runs";
import { currentRoute, currentTab, type Route, type Tab } from "../ui/navigation";
import { useOverlays } from "../ui/overlays";
import { isTyping } from "./focus";
import { type ScreenOffers, useOffers } from "./offers";
import { useKeyboard } from "./state";

/** All that decides whether a command is available, and what it acts on. */
export interface Situation {
  readonly tab: Tab;
  readonly screen: Route["name"];
  readonly offers: ScreenOffers;
  readonly hasSelectedRow: boolean;
  readonly overlay: "dialog" | "sheet" | null;
  readonly systemSheetOpen: boolean;
  readonly isTyping: boolean;
  readonly isBatchRunning: boolean;
  /** Results that have come up since the last key other than ⌘. */
  readonly showsEndedBatch: boolean;
}

export function currentSituation(): Situation {
  const route = currentRoute();
  const { dialog, sheet, systemSheet } = useOverlays.getState();
  const { selection, endedBatchId } = useKeyboard.getState();
  return {
    tab: currentTab(),
    screen: route.name,
    offers: useOffers.getState()[route.key] ?? {},
    hasSelectedRow: selection[route.key] !== undefined,
    overlay: dialog ? "dialog" : sheet && "sheet",
    systemSheetOpen: systemSheet !== null,
    isTyping: isTyping(),
    isBatchRunning: useRuns.getState().active !== null,
    showsEndedBatch: route.name === "Batch" && route.params.batchId === endedBatchId,
  };
}
