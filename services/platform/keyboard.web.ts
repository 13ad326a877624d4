import type { HardwareKeyboard, KeyBinding } from "./types";
import { matchBinding } from "./web/keyMatching";

let bindings: readonly KeyBinding[] = [];

/** A click can leave the browser's focus on a view that is not the app's focus, and a key would then ring both. */
const noBrowserRing = Object.assign(document.createElement("style"), {
  textContent: ":focus-visible { outline: none }",
});

export const keyboard: HardwareKeyboard = {
  setBindings(table) {
    bindings = table;
    if (table.length === 0) noBrowserRing.remove();
  },
  listen(onKey) {
    const onKeyDown = (event: KeyboardEvent): void => {
      const binding = matchBinding(bindings, event);
      if (!binding) return;
      // Also when the command is unavailable or held, or the page would reload, print or save.
      event.preventDefault();
      event.stopPropagation();
      if (!noBrowserRing.isConnected) document.head.append(noBrowserRing);
      if (!event.isComposing && (!event.repeat || binding.repeats)) onKey(binding.id, event.timeStamp);
    };
    window.addEventListener("keydown", onKeyDown, true);
    return () => window.removeEventListener("keydown", onKeyDown, true);
  },
};
