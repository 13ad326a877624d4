import type { NamedKey } from "../platform/types";
import { escape } from "./dismissal";
import { moveFocus, useFocus } from "./focus";
import type { Focusable } from "./focusOrder";
import { type Direction, type Keys, offeredKeys } from "./keys";
import { sayWhyNot } from "./offers";
import type { Situation } from "./situation";

export interface Move {
  readonly key: NamedKey | "+" | "=" | "-";
  readonly shift?: true;
  readonly repeats?: true;
  /** The others yield to a focused text field. */
  readonly whileTyping?: true;
  /** `isRepeat`: the key is held, or was pressed a moment ago. */
  run(now: Situation, isRepeat: boolean): void;
}

/** The focused control's use of a key, else that of the list around it, else the screen's. */
function handlerOf<Name extends keyof Keys>(name: Name): Keys[Name] {
  const { focused } = useFocus.getState();
  const candidates = [focused?.traits().keys, focused?.list?.traits().keys, ...offeredKeys()];
  return candidates.find((keys) => keys?.[name])?.[name];
}

/** Nothing acts on what a finger has scrolled away: the key only brings it back. */
export function actInView(control: Focusable | null, act: () => unknown): void {
  if (control?.traits().isInView()) act();
  else control?.traits().reveal();
}

let lastPressed: Focusable | null = null;

/** Like a double tap, a double press acts once, wherever its first half has taken the focus. */
function press(_now: Situation, isRepeat: boolean): void {
  const { focused } = useFocus.getState();
  if (isRepeat && !(focused === lastPressed && focused?.traits().repeats)) return;
  lastPressed = focused;
  actInView(focused, () => handlerOf("press")?.());
}

function remove(): void {
  const handler = handlerOf("remove");
  const { focused } = useFocus.getState();
  if (handler) actInView(focused?.list ?? focused, handler);
  else sayWhyNot("nothingToRemove");
}

type Directed = "vertical" | "horizontal" | "page" | "edge" | "zoom";

function directed(name: Directed, back: Move["key"], ...on: Move["key"][]): Move[] {
  const move = (key: Move["key"], direction: Direction): Move => ({
    key,
    repeats: true,
    run: (_now, isRepeat) => handlerOf(name)?.(direction, isRepeat),
  });
  return [move(back, -1), ...on.map((key) => move(key, 1))];
}

export const MOVES: readonly Move[] = [
  { key: "Escape", whileTyping: true, run: escape },
  { key: "Tab", repeats: true, whileTyping: true, run: () => moveFocus(1) },
  { key: "Tab", shift: true, repeats: true, whileTyping: true, run: () => moveFocus(-1) },
  { key: "Space", run: press },
  // Left to a text field, Return would take the focus out of it.
  { key: "Enter", whileTyping: true, run: press },
  { key: "Delete", run: remove },
  ...directed("vertical", "ArrowUp", "ArrowDown"),
  ...directed("horizontal", "ArrowLeft", "ArrowRight"),
  ...directed("page", "PageUp", "PageDown"),
  ...directed("edge", "Home", "End"),
  // On a US keyboard, = is + without Shift.
  ...directed("zoom", "-", "+", "="),
];
