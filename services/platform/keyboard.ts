import { Platform } from "react-native";

import { NativeKeyboard } from "@/modules/hardware-keyboard";

import type { HardwareKeyboard, KeyBinding } from "./types";

/** Before version 26 iPadOS repeats every held key and reports no release. Its first repeat comes after 400 ms. */
const HELD_MS = 500;
const FIRST_IPADOS_WITHOUT_REPEATS = 26;

interface Press {
  readonly binding: KeyBinding;
  readonly timeMs: number;
}

let table: readonly KeyBinding[] = [];

/** A held ⌘. can arrive by turns as itself and as Escape. */
function physicalKeyOf({ key }: KeyBinding): string {
  return key === "." ? "Escape" : key;
}

function isUnwantedRepeat(earlier: Press, { binding, timeMs }: Press): boolean {
  const repeatsEveryKey =
    Platform.OS === "ios" && parseInt(Platform.Version, 10) < FIRST_IPADOS_WITHOUT_REPEATS;
  const isHeld =
    physicalKeyOf(earlier.binding) === physicalKeyOf(binding) && timeMs - earlier.timeMs < HELD_MS;
  return repeatsEveryKey && isHeld && !binding.repeats;
}

export const keyboard: HardwareKeyboard = {
  setBindings(bindings) {
    // iPadOS rebuilds its whole menu bar for each table.
    if (JSON.stringify(bindings) === JSON.stringify(table)) return;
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
      if (!(earlier && isUnwantedRepeat(earlier, last))) onKey(id);
    });
    return () => subscription.remove();
  },
};
