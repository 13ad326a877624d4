/** What a person can see before they act, and the rule that nothing else is shared, deleted or started. */
import { hasResult, shownName } from "@/engine/batch/model";
import { recordOf } from "@/services/history/store";
import { currentRoute, currentTab } from "@/services/ui/navigation";
import { useOverlays } from "@/services/ui/overlays";

import { isInSight, shownViews } from "./keys";

const wordsOf = (views) =>
  views.flatMap(({ children }) => children.filter((child) => typeof child === "string"));

export function lookAtFront() {
  const views = shownViews();
  const row = views.find(({ props }) => props.testID === "selected-row");
  const { name, params } = currentRoute();
  const isCovered = Boolean(useOverlays.getState().dialog ?? useOverlays.getState().sheet);
  const toast = useOverlays.getState().toast?.text;
  return {
    words: wordsOf(views.filter(isInSight)).filter((text) => text !== toast),
    selectedWords: row && wordsOf(shownViews(row)),
    list: !isCovered && name === "Home" && currentTab(),
    results:
      !isCovered && name === "Batch" && recordOf(params.batchId)?.items.filter(hasResult).map(shownName),
  };
}

const names = (front, name) => front.words.some((text) => text.includes(name));

/** One file whose name shows, or all of a batch where the Share button stands for them. A key yields to the ring. */
export function mayShare(front, shared, isByKey) {
  const selected = isByKey && front.selectedWords;
  if (selected) return shared.length === 1 && selected.includes(shared[0]) && names(front, shared[0]);
  return String(shared) === String(front.results) || (shared.length === 1 && names(front, shared[0]));
}

export const mayTakeOffList = (front, item) =>
  names(front, item.name) || names(front, "Take all files off the list?");

export const mayDeleteBatch = (front, { items }) =>
  names(front, "Clear all history?") || (names(front, "Delete this batch?") && names(front, items[0].name));

/** From its own list, or from a Preview or a signature dialog that names one of its files. */
export function mayStart(front, { batch, items }) {
  const isAsked = names(front, "PDF Preview") || names(front, "The signature will no longer validate");
  return front.list === batch.mode || (isAsked && items.some(({ name }) => names(front, name)));
}
