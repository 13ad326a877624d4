import { cancelRun } from "../batch/runs";
import { device } from "../platform/device";
import { t } from "../ui/i18n";
import { goBack } from "../ui/navigation";
import { closeTopOverlay, showToast } from "../ui/overlays";
import { leaveField, useFocus } from "./focus";
import type { Offer } from "./offers";
import type { Situation } from "./situation";

function cancelAloud(): void {
  cancelRun();
  showToast(t("shortcuts.cancelled"));
}

function stopTyping(): void {
  useFocus.getState().focused?.traits().keys?.revert?.();
  leaveField();
}

/** What there is to close, topmost first. */
function closing({ overlay, isTyping, screen }: Situation): (() => unknown) | null {
  if (overlay) return closeTopOverlay;
  if (isTyping) return stopTyping;
  return screen === "Home" ? null : goBack;
}

export function cancelOffer(now: Situation): Offer {
  if (now.overlay) return closeTopOverlay;
  if (now.isBatchRunning) return cancelAloud;
  // A second or a late press was meant for the batch. Greyed instead, iPadOS could pass it on as Escape.
  if (now.showsEndedBatch) return () => showToast(t("shortcuts.alreadyEnded"));
  return closing(now) ?? "nothingToClose";
}

/** iPadOS can deliver ⌘. as Escape, so there Escape cancels a batch once nothing is left to close. */
export function escape(now: Situation): void {
  const close = closing(now);
  if (close) close();
  else if (now.isBatchRunning && device.mergesEscapeAndCancel) cancelAloud();
}
