import { Platform } from "react-native";

import { NativeKeyboard } from "@/modules/hardware-keyboard";

import type { HardwareKeyboard, KeyBinding } from "./types";

/** iPadOS can deliver one press of ⌘. both as itself and as Escape. */
const ECHO_MS = 150;
/** Before version 26 it repeats every held key and reports no release. Its first repeat comes after 400 ms. */
const HELD_MS = 500;
const FIRST_IPADOS_WITHOUT_REPEATS = 26;

interface Press {
  readonly binding: KeyBinding;
  readonly timeMs: number;
}

let table: readonly KeyBinding[] = [];

function isCancelKey({ key, command }: KeyBinding): boolean {
  return key === "Escape" || (key === "." && command);
}

function isSamePressOnIpad(earlier: Press, { binding, timeMs }: Press): boolean {
  const areBothCancel = isCancelKey(earlier.binding) && isCancelKey(binding);
  if (binding.repeats || !(areBothCancel || earlier.binding.id === binding.id)) return false;
  const gapMs = timeMs - earlier.timeMs;
  if (parseInt(String(Platform.Version), 10) < FIRST_IPADOS_WITHOUT_REPEATS) return gapMs < HELD_MS;
  return areBothCancel && gapMs < ECHO_MS;
}

export const keyboard: HardwareKeyboard = {
  setBindings(bindings) {
    table = bindings;
    void NativeKeyboard.setBindings(bindings);
  },

  listen(onKey) {
    let last: Press | undefined;
    const subscription = NativeKeyboard.addListener("onKey", ({ id, timeMs }) => {
      // A key can be on its way while the table changes.
      const binding = table.find((row) => row.id === id);
      if (!binding) return;
      const earlier = last;
      last = { binding, timeMs };
      if (!(Platform.OS === "ios" && earlier && isSamePressOnIpad(earlier, last))) onKey(id, timeMs);
    });
    return () => subscription.remove();
  },
};
