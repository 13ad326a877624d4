import { type FinishedItem, hasResult } from "@/engine/batch/model";

import { pdfToPreview, useQueues } from "../batch/queue";
import { type StartBlocker, startBlocker } from "../batch/requestStart";
import { useRuns } from "../batch/runs";
import { isFinished } from "../history/records";
import { recordOf } from "../history/store";
import { currentRoute, currentTab, isMode, type Route, type Tab } from "../ui/navigation";
import { useOverlays } from "../ui/overlays";
import { isTyping } from "./focus";
import { useKeyboard } from "./state";

/** All that decides whether a command is available, and what it acts on. */
export interface Situation {
  readonly tab: Tab;
  readonly screen: Route["name"];
  readonly overlay: "dialog" | "sheet" | null;
  readonly systemSheetOpen: boolean;
  readonly isTyping: boolean;
  readonly batch: "running" | "cancelling" | null;
  readonly startBlocker: StartBlocker | null;
  readonly pdfToPreview: string | null;
  /** The selected result on screen, else all of them. */
  readonly resultsToShare: readonly FinishedItem[];
}

export function currentSituation(): Situation {
  const tab = currentTab();
  const route = currentRoute();
  const { dialog, sheet, systemSheet } = useOverlays.getState();
  const { active } = useRuns.getState();
  const queues = useQueues.getState();
  const selectedId =
    route.name === "Preview" ? route.params.fileId : useKeyboard.getState().selection[route.key];

  const record = route.name === "Batch" ? recordOf(route.params.batchId) : undefined;
  const results = record && isFinished(record) ? record.items.filter(hasResult) : [];
  const selectedResults = results.filter(({ id }) => id === selectedId);
  return {
    tab,
    screen: route.name,
    overlay: dialog ? "dialog" : sheet && "sheet",
    systemSheetOpen: systemSheet !== null,
    isTyping: isTyping(),
    batch: active && (active.cancel.isRaised ? "cancelling" : "running"),
    startBlocker: startBlocker(isMode(tab) ? queues[tab] : [], active !== null),
    pdfToPreview: pdfToPreview(queues.compress, selectedId),
    resultsToShare: selectedResults.length > 0 ? selectedResults : results,
  };
}
