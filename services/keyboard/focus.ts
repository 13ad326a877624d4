import { create } from "zustand";

import { currentRoute } from "../ui/navigation";
import {
  canKeepFocus,
  canTakeFocus,
  controlsInOrder,
  defaultOf,
  enabledIn,
  firstIn,
  type Focusable,
  type FocusNode,
  type Layer,
  namedIn,
  neighbourIn,
  neighboursOf,
  precedes,
  reachable,
  rememberedIn,
} from "./focusOrder";
import type { Direction } from "./keys";
import { selectRow, usesKeys } from "./state";

interface Focus {
  readonly focused: Focusable | null;
  /** False where the app has placed it, which it may then do again when a better place appears. */
  readonly isChosen: boolean;
}

/**
 * The app keeps the focus itself. iPadOS moves it between buttons only with Full Keyboard Access,
 * and this way the browser tests run the code that tablets run.
 */
export const useFocus = create<Focus>(() => ({ focused: null, isChosen: false }));

let front: Layer | null = null;
let isSettling = false;
/** Until its screen has been drawn. */
let wanted: { readonly layerId: string; readonly name: string } | null = null;

export function isTyping(): boolean {
  return useFocus.getState().focused?.traits().kind === "field";
}

/** Moves only the app's focus, as when the platform's has moved already. */
export function markFocus(control: Focusable | null, isChosen = true): void {
  const previous = useFocus.getState().focused;
  useFocus.setState({ focused: control, isChosen });
  if (previous !== control && previous?.traits().kind === "field") previous.node()?.blur();
  if (!control) return;
  if (isChosen && control.layer) control.layer.place = { control, neighbours: neighboursOf(control) };
  if (front && !control.list && control.traits().kind !== "list") selectRow(front.id, undefined);
  control.traits().onFocus?.();
}

function givePlatformFocus(): void {
  // A browser would otherwise scroll the whole page to a sheet that is still sliding in.
  useFocus.getState().focused?.node()?.focus({ preventScroll: true });
}

export function revealFocus(): void {
  if (usesKeys() || isTyping()) useFocus.getState().focused?.traits().reveal();
}

export function focus(control: Focusable, isChosen = true): void {
  markFocus(control, isChosen);
  givePlatformFocus();
  revealFocus();
}

/** Sees to it that something has the focus. */
function settle(): void {
  if (!front) return;
  if (wanted?.layerId === front.id) {
    const control = namedIn(front, wanted.name);
    wanted = null;
    if (control) return focus(control);
  }
  const { focused, isChosen } = useFocus.getState();
  if (focused && canKeepFocus(focused) && (isChosen || focused.traits().disabled)) return;
  const isNeeded = usesKeys() || front.isOverlay;
  const near = rememberedIn(front) ?? (isNeeded ? neighbourIn(front) : undefined);
  const next = near ?? (isNeeded ? firstIn(front) : undefined);
  // A list that is only empty gets the focus back. A control that has gone is forgotten.
  const gone = front.place && !reachable.has(front.place.control) ? front.place.control : null;
  if (gone) front.place = null;
  if (!next || (next === focused && !gone)) return;
  // A row's button also goes when a finger scrolls the row away, and that must not be undone.
  if (next === gone?.list) markFocus(next);
  else focus(next, gone !== null && next === near);
}

/** Waits for the end of the commit, in which other controls may come and go. */
export function settleFocusSoon(): void {
  if (isSettling) return;
  isSettling = true;
  void Promise.resolve().then(() => {
    isSettling = false;
    settle();
  });
}

/** Gives the focus to a control of the current screen, which may only just have been navigated to. */
export function focusNamed(name: string): void {
  wanted = { layerId: currentRoute().key, name };
  settleFocusSoon();
}

/** After a key. A click may have left the browser's own focus, and its ring, elsewhere. */
export function showFocus(): void {
  settle();
  givePlatformFocus();
}

/** Puts a control in the Tab order until the returned function is called. */
export function registerFocusable(control: Focusable): () => void {
  reachable.add(control);
  settleFocusSoon();
  return () => {
    reachable.delete(control);
    if (useFocus.getState().focused !== control) return;
    markFocus(null);
    settleFocusSoon();
  };
}

/** Takes the focus off the tab bar, and back to where it was in the layer in front. */
export function returnFocus(): void {
  if (useFocus.getState().focused?.layer === null) markFocus(null);
  settleFocusSoon();
}

/** Makes a layer the one in front until the returned function is called. */
export function enterLayer(layer: Layer): () => void {
  front = layer;
  returnFocus();
  return () => {
    if (front === layer) front = null;
    // Going back to it must not bring up the on-screen keyboard.
    if (!usesKeys() && layer.place?.control.traits().kind === "field") layer.place = null;
  };
}

/** Hands the focus to a neighbour, or drops it while no key is in use. */
export function leaveField(): void {
  const layer = useFocus.getState().focused?.layer;
  if (!layer) return;
  const next = usesKeys() ? (neighbourIn(layer) ?? firstIn(layer)) : undefined;
  layer.place = null;
  markFocus(next ?? null);
}

/** Gives whether the layer in front has a default control, which then has the focus. */
export function focusDefault(): boolean {
  const control = front && defaultOf(front);
  if (control) focus(control);
  return Boolean(control);
}

/** The first control inside a view, or after it. */
export function focusFrom(node: FocusNode): void {
  const control = enabledIn(front).find((candidate) => precedes(node, candidate.node()));
  if (control) focus(control);
}

function focusedIndexIn(controls: readonly Focusable[]): number {
  return controls.findIndex((control) => control === useFocus.getState().focused);
}

/** Tab: through the layer and the tab bar, wrapping round. */
export function moveFocus(direction: Direction): void {
  const { focused } = useFocus.getState();
  const controls = controlsInOrder().filter((control) => control === focused || canTakeFocus(control));
  const from = focusedIndexIn(controls);
  if (from >= 0) focus(controls[(from + direction + controls.length) % controls.length]);
}

/** Some controls on or back, within the layer and stopping at its ends. */
export function stepFocus(count: number): void {
  const controls = enabledIn(front).filter((control) => control.traits().kind !== "scrollArea");
  const next = controls[Math.max(0, Math.min(controls.length - 1, focusedIndexIn(controls) + count))];
  if (next) focus(next);
}

/** Before a key scrolls: if that would hide the focus, it goes to the nearest control that will show. */
export function keepFocusInView(scrolledBy: number): void {
  const { focused } = useFocus.getState();
  const willShow = (control: Focusable): boolean =>
    canTakeFocus(control) && control.traits().isInView(scrolledBy);
  if (!focused || focused.traits().isInView(scrolledBy)) return;
  markFocus(neighboursOf(focused).find(willShow) ?? defaultOf(null) ?? focused);
}
