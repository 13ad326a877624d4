import { create } from "zustand";

/** The part of a host view that React Native and the browser share. */
export interface FocusNode {
  compareDocumentPosition(other: never): number;
  focus(options: { preventScroll: boolean }): void;
  blur(): void;
}

export interface Focusable {
  readonly isField: boolean;
  node(): FocusNode | null;
  press(): void;
  /** Left and right arrows; false when the control has no use for them. */
  adjust(direction: Direction): boolean;
  /** Scrolls it into view. */
  reveal(): void;
}

export type Direction = 1 | -1;

const DOCUMENT_POSITION_FOLLOWING = 4;

/**
 * The app keeps the focus itself. iPadOS moves it between buttons only with Full Keyboard Access,
 * and this way the browser tests run the code that tablets run.
 */
export const useFocus = create<{ readonly focused: Focusable | null }>(() => ({ focused: null }));

const reachable = new Set<Focusable>();
/** Controls that had the focus when something covered them, and get it back afterwards. */
let interrupted = new WeakSet<Focusable>();

/** Puts a control in the Tab order until the returned function is called. */
export function registerFocusable(control: Focusable): () => void {
  reachable.add(control);
  if (interrupted.delete(control) && !useFocus.getState().focused) focus(control);
  return () => {
    reachable.delete(control);
    if (useFocus.getState().focused !== control) return;
    useFocus.setState({ focused: null });
    if (control.isField) control.node()?.blur();
    else interrupted.add(control);
  };
}

export function focus(control: Focusable): void {
  const previous = useFocus.getState().focused;
  useFocus.setState({ focused: control });
  if (previous?.isField) previous.node()?.blur();
  // A browser would otherwise scroll the whole page to a sheet that is still sliding in.
  control.node()?.focus({ preventScroll: true });
  control.reveal();
}

export function clearFocus(): void {
  const { focused } = useFocus.getState();
  interrupted = new WeakSet();
  useFocus.setState({ focused: null });
  focused?.node()?.blur();
}

/** In the order of the view tree, wrapping round at its ends. */
export function moveFocus(direction: Direction): void {
  const placed = [...reachable].flatMap((control) => {
    const node = control.node();
    return node ? [{ control, node }] : [];
  });
  placed.sort((a, b) =>
    a.node.compareDocumentPosition(b.node as never) & DOCUMENT_POSITION_FOLLOWING ? -1 : 1,
  );
  if (direction < 0) placed.reverse();
  const current = placed.findIndex(({ control }) => control === useFocus.getState().focused);
  if (placed.length > 0) focus(placed[(current + 1) % placed.length].control);
}

export function isTyping({ focused } = useFocus.getState()): boolean {
  return focused?.isField ?? false;
}
