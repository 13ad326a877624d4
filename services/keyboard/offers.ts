import { create } from "zustand";

import { t } from "../ui/i18n";
import { showToast } from "../ui/overlays";

/** Why a key does nothing; each has a message under `shortcuts.blocked`. */
export type Blocker =
  | "dialogOpen"
  | "sheetOpen"
  | "systemSheetOpen"
  | "batchRunning"
  | "stillChecking"
  | "nothingQueued"
  | "startIsForLists"
  | "noPdf"
  | "rowHasNoPreview"
  | "previewIsOpen"
  | "previewIsForCompress"
  | "noResults"
  | "rowHasNoResult"
  | "rowDoesNotOpen"
  | "resultsGoWithBatch"
  | "nothingToRemove"
  | "nothingToClose";

export function sayWhyNot(blocker: Blocker): void {
  showToast(t(`shortcuts.blocked.${blocker}`));
}

/** What a command would do now, or why it cannot. */
export type Offer = Blocker | (() => unknown);

/** The commands that act on what a screen shows. Each runs what the screen's button runs. */
export type ScreenOffers = Readonly<Partial<Record<"start" | "preview" | "share", Offer>>>;

/** By the key of each screen's route. */
export const useOffers = create<Readonly<Record<string, ScreenOffers>>>(() => ({}));

export function putOffers(routeKey: string, offers: ScreenOffers): void {
  useOffers.setState({ [routeKey]: offers });
}

export function withdrawOffers(routeKey: string): void {
  useOffers.setState(({ [routeKey]: _, ...others }) => others, true);
}
