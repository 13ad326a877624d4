import { create } from "zustand";

import { device } from "../platform/device";

interface KeyboardState {
  readonly isTablet: boolean;
  /** Hints and focus rings appear only once a hardware key has been pressed. */
  readonly keyWasPressed: boolean;
  /** The row that holds the focus on each screen, by its route's key. */
  readonly selection: Readonly<Partial<Record<string, string>>>;
  /** The batch that ended last, until a key other than ⌘. is pressed. */
  readonly endedBatchId: string | null;
}

export const useKeyboard = create<KeyboardState>(() => ({
  isTablet: device.isTablet(),
  keyWasPressed: false,
  selection: {},
  endedBatchId: null,
}));

export function usesKeys({ isTablet, keyWasPressed } = useKeyboard.getState()): boolean {
  return isTablet && keyWasPressed;
}

export function selectRow(routeKey: string, rowId: string | undefined): void {
  const { selection } = useKeyboard.getState();
  if (selection[routeKey] !== rowId) useKeyboard.setState({ selection: { ...selection, [routeKey]: rowId } });
}
