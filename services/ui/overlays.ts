import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

import type { FileItem } from "@/engine/batch/model";

const TOAST_MS = 3500;

export interface Question {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly isDestructive?: boolean;
}

export interface OpenDialog extends Question {
  answer(confirmed: boolean): void;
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
  /** The work of a picker, share sheet or permission prompt, while one covers the app. */
  readonly systemSheet: Promise<void> | null;
}

export const useOverlays = create<Overlays>(() => ({
  dialog: null,
  sheet: null,
  toast: null,
  announcement: "",
  systemSheet: null,
}));

/** Drawn by the app, since shortcuts cannot see the system's alert on Android. A second question is declined. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    if (useOverlays.getState().dialog) return resolve(false);
    const answer = (confirmed: boolean): void => {
      useOverlays.setState({ dialog: null });
      resolve(confirmed);
    };
    useOverlays.setState({ dialog: { ...question, answer } });
  });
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

/** Runs work that puts a system sheet over the app, unless one is up already. A fault shows `failure`. */
export async function withSystemSheet(failure: string, work: () => Promise<void>): Promise<void> {
  if (useOverlays.getState().systemSheet) return;
  const systemSheet = work().catch(() => showToast(failure));
  useOverlays.setState({ systemSheet });
  await systemSheet;
  useOverlays.setState({ systemSheet: null });
}
