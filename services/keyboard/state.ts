import { create } from "zustand";

import { device } from "../platform/device";

interface KeyboardState {
  readonly isTablet: boolean;
  /** Hints and focus rings appear only once a hardware key has been pressed. */
  readonly keyWasPressed: boolean;
  /** The selected row of each screen, by its route's key. */
  readonly selection: Readonly<Partial<Record<string, string>>>;
}

export const useKeyboard = create<KeyboardState>(() => ({
  isTablet: device.isTablet(),
  keyWasPressed: false,
  selection: {},
}));

export function showsKeyHints({ isTablet, keyWasPressed }: KeyboardState): boolean {
  return isTablet && keyWasPressed;
}

export function selectRow(routeKey: string, rowId: string | undefined): void {
  useKeyboard.setState(({ selection }) => ({ selection: { ...selection, [routeKey]: rowId } }));
}
