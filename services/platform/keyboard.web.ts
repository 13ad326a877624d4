import type { HardwareKeyboard, KeyBinding } from "./types";
import { matchBinding } from "./web/keyMatching";

let bindings: readonly KeyBinding[] = [];

export const keyboard: HardwareKeyboard = {
  setBindings(table) {
    bindings = table;
  },
  listen(onKey) {
    const onKeyDown = (event: KeyboardEvent): void => {
      const binding = matchBinding(bindings, event);
      if (!binding) return;
      // Also when the command is unavailable or held, or the page would reload, print or save.
      event.preventDefault();
      event.stopPropagation();
      if (!event.isComposing && (!event.repeat || binding.repeats)) onKey(binding.id, event.timeStamp);
    };
    window.addEventListener("keydown", onKeyDown, true);
    return () => window.removeEventListener("keydown", onKeyDown, true);
  },
};
