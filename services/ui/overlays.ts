import { AccessibilityInfo, AppState } from "react-native";
import { create } from "zustand";

import type { FileItem } from "@/engine/batch/model";

export const TOAST_MS = 3500;
/** A system sheet is up by then, so a later press can only have reached the app because the sheet has gone. */
const SHEET_OPENING_MS = 2000;

export interface Question {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly isDestructive?: boolean;
}

export interface OpenDialog extends Question {
  answer(confirmed: boolean): void;
  /** A third answer, beside Cancel and the confirmation. */
  readonly alternative?: { readonly label: string; choose(): void };
}

export interface ToastMessage {
  readonly text: string;
  readonly kind: "plain" | "success";
}

interface Overlays {
  readonly dialog: OpenDialog | null;
  /** The file whose metadata the bottom sheet shows. */
  readonly sheet: FileItem | null;
  readonly toast: ToastMessage | null;
  readonly announcement: string;
  /** A picker, share sheet or permission prompt, while one covers the app. */
  readonly systemSheet: { readonly openedAtMs: number; end(): void } | null;
}

export const useOverlays = create<Overlays>(() => ({
  dialog: null,
  sheet: null,
  toast: null,
  announcement: "",
  systemSheet: null,
}));

export type Answer = "declined" | "confirmed" | "alternative";

/** Drawn by the app, since shortcuts cannot see the system's alert on Android. A second question is declined. */
export function ask(question: Question, alternativeLabel?: string): Promise<Answer> {
  return new Promise((resolve) => {
    if (useOverlays.getState().dialog) return resolve("declined");
    const close = (answer: Answer): void => {
      useOverlays.setState({ dialog: null });
      resolve(answer);
    };
    const dialog: OpenDialog = {
      ...question,
      answer: (confirmed) => close(confirmed ? "confirmed" : "declined"),
      alternative: alternativeLabel
        ? { label: alternativeLabel, choose: () => close("alternative") }
        : undefined,
    };
    useOverlays.setState({ dialog });
  });
}

export async function confirm(question: Question): Promise<boolean> {
  return (await ask(question)) === "confirmed";
}

export function showSheet(sheet: FileItem | null): void {
  useOverlays.setState({ sheet });
}

/** Declines the dialog, or else closes the sheet. False when neither is open. */
export function closeTopOverlay(): boolean {
  const { dialog, sheet } = useOverlays.getState();
  if (dialog) dialog.answer(false);
  else if (sheet) showSheet(null);
  return dialog !== null || sheet !== null;
}

export function announce(announcement: string): void {
  AccessibilityInfo.announceForAccessibility(announcement);
  useOverlays.setState({ announcement });
}

let toastTimer: ReturnType<typeof setTimeout> | undefined;

export function showToast(text: string, kind: ToastMessage["kind"] = "plain"): void {
  AccessibilityInfo.announceForAccessibility(text);
  useOverlays.setState({ toast: { text, kind } });
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => useOverlays.setState({ toast: null }), TOAST_MS);
}

/**
 * Runs work that puts a system sheet over the app, unless one is just opening. A fault shows `failure`. Some sheets
 * never answer, so this also ends when the app comes back to the front or another sheet is asked for. The work goes
 * on regardless, and its late answer counts.
 */
export function withSystemSheet(failure: string, work: () => Promise<void>): Promise<void> {
  return new Promise((resolve) => {
    const previous = useOverlays.getState().systemSheet;
    if (previous && Math.abs(Date.now() - previous.openedAtMs) < SHEET_OPENING_MS) return resolve();
    previous?.end();
    const returns = AppState.addEventListener("change", (state) => state === "active" && end());
    const end = (): void => {
      returns.remove();
      if (useOverlays.getState().systemSheet?.end === end) useOverlays.setState({ systemSheet: null });
      resolve();
    };
    useOverlays.setState({ systemSheet: { openedAtMs: Date.now(), end } });
    void work()
      .catch(() => showToast(failure))
      .then(end);
  });
}
