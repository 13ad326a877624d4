import { type FileItem, hasResult } from "@/engine/batch/model";

import { useRuns } from "../batch/runs";
import { share } from "../batch/sending";
import { currentRoute, type Route } from "../ui/navigation";
import { useOverlays } from "../ui/overlays";
import { isTyping } from "./focus";
import { type ScreenOffers, useOffers } from "./offers";
import { useKeyboard } from "./state";

/** All that decides whether a command is available, and what it acts on. */
export interface Situation {
  readonly screen: Route["name"];
  /** Of the sheet, if one covers the screen. */
  readonly offers: ScreenOffers;
  readonly hasSelectedRow: boolean;
  readonly overlay: "dialog" | "sheet" | null;
  readonly systemSheetOpen: boolean;
  readonly isTyping: boolean;
  readonly isBatchRunning: boolean;
  /** Results that have come up since the last key other than ⌘. */
  readonly showsEndedBatch: boolean;
}

/** The metadata sheet names one file, and no shortcut takes another. */
function sheetOffers(item: FileItem): ScreenOffers {
  return {
    start: "sheetOpen",
    preview: "previewIsForCompress",
    share: hasResult(item) ? () => share([item]) : "noResults",
  };
}

export function currentSituation(): Situation {
  const route = currentRoute();
  const { dialog, sheet, systemSheet } = useOverlays.getState();
  const { selection, endedBatchId } = useKeyboard.getState();
  return {
    screen: route.name,
    offers: sheet ? sheetOffers(sheet) : (useOffers.getState()[route.key] ?? {}),
    hasSelectedRow: !sheet && selection[route.key] !== undefined,
    overlay: dialog ? "dialog" : sheet && "sheet",
    systemSheetOpen: systemSheet !== null,
    isTyping: isTyping(),
    isBatchRunning: useRuns.getState().active !== null,
    showsEndedBatch: route.name === "Batch" && route.params.batchId === endedBatchId,
  };
}
