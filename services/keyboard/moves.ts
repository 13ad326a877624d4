import type { NamedKey } from "../platform/types";
import { escape } from "./dismissal";
import { moveFocus, revealFocus, useFocus } from "./focus";
import { type Direction, type Keys, offeredKeys } from "./keys";
import type { Situation } from "./situation";

export interface Move {
  readonly key: NamedKey;
  readonly shift?: true;
  readonly repeats?: true;
  /** The others yield to a focused text field. */
  readonly whileTyping?: true;
  run(now: Situation): void;
}

/** The focused control's use of a key, else that of the list around it, else the screen's. */
function handlerOf<Name extends keyof Keys>(name: Name): Keys[Name] {
  const { focused } = useFocus.getState();
  const candidates = [focused?.traits().keys, focused?.list?.traits().keys, ...offeredKeys()];
  return candidates.find((keys) => keys?.[name])?.[name];
}

/** Nothing acts on what a finger has scrolled away: the key only brings it back. */
function actOnFocus(name: "press" | "remove"): void {
  if (useFocus.getState().focused?.traits().isInView()) handlerOf(name)?.();
  else revealFocus();
}

function pair(name: "vertical" | "horizontal" | "page" | "edge", back: NamedKey, on: NamedKey): Move[] {
  const move = (key: NamedKey, direction: Direction): Move => ({
    key,
    repeats: true,
    run: () => handlerOf(name)?.(direction),
  });
  return [move(back, -1), move(on, 1)];
}

export const MOVES: readonly Move[] = [
  { key: "Escape", whileTyping: true, run: escape },
  { key: "Tab", repeats: true, whileTyping: true, run: () => moveFocus(1) },
  { key: "Tab", shift: true, repeats: true, whileTyping: true, run: () => moveFocus(-1) },
  { key: "Space", run: () => actOnFocus("press") },
  // Left to a text field, Return would take the focus out of it.
  { key: "Enter", whileTyping: true, run: () => actOnFocus("press") },
  { key: "Delete", run: () => actOnFocus("remove") },
  ...pair("vertical", "ArrowUp", "ArrowDown"),
  ...pair("horizontal", "ArrowLeft", "ArrowRight"),
  ...pair("page", "PageUp", "PageDown"),
  ...pair("edge", "Home", "End"),
];
