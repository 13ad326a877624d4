import { device } from "../platform/device";
import type { NamedKey } from "../platform/types";
import { dismissal } from "./commands";
import { type Direction, moveFocus, useFocus } from "./focus";
import type { Situation } from "./situation";

/** What the plain keys do on the screen, sheet or dialog in front. */
export interface ScreenKeys {
  vertical?(direction: Direction): void;
  horizontal?(direction: Direction): void;
  open?(): void;
  remove?(): void;
}

const offers = new Set<{ readonly current: ScreenKeys }>();

/** Offers keys until the returned function is called. */
export function offerScreenKeys(keys: { readonly current: ScreenKeys }): () => void {
  offers.add(keys);
  return () => offers.delete(keys);
}

function screenKeys(): ScreenKeys {
  return Object.assign({}, ...[...offers].map((offer) => offer.current));
}

export interface Move {
  readonly key: NamedKey;
  readonly shift?: true;
  readonly repeats?: true;
  /** The others yield to a focused text field. */
  readonly whileTyping?: true;
  run(now: Situation): void;
}

function pressFocusedOr(otherwise?: () => void): void {
  const { focused } = useFocus.getState();
  if (focused) focused.press();
  else otherwise?.();
}

function sideways(direction: Direction): void {
  if (!useFocus.getState().focused?.adjust(direction)) screenKeys().horizontal?.(direction);
}

/** iPadOS can deliver ⌘. as Escape, so there Escape cancels a batch too. */
function escape(now: Situation): void {
  dismissal(now, device.mergesEscapeAndCancel)?.();
}

export const MOVES: readonly Move[] = [
  { key: "Escape", whileTyping: true, run: escape },
  { key: "Tab", repeats: true, whileTyping: true, run: () => moveFocus(1) },
  { key: "Tab", shift: true, repeats: true, whileTyping: true, run: () => moveFocus(-1) },
  { key: "Space", run: () => pressFocusedOr() },
  { key: "Enter", run: () => pressFocusedOr(screenKeys().open) },
  { key: "Delete", run: () => screenKeys().remove?.() },
  { key: "ArrowUp", repeats: true, run: () => screenKeys().vertical?.(-1) },
  { key: "ArrowDown", repeats: true, run: () => screenKeys().vertical?.(1) },
  { key: "ArrowLeft", repeats: true, run: () => sideways(-1) },
  { key: "ArrowRight", repeats: true, run: () => sideways(1) },
];
