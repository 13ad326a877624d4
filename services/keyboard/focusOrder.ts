import type { Keys } from "./keys";

/** The part of a host view that React Native and the browser share. */
export interface FocusNode {
  compareDocumentPosition(other: never): number;
  focus(options: { preventScroll: boolean }): void;
  blur(): void;
}

/** A screen, sheet or dialog. */
export interface Layer {
  readonly id: string;
  /** A sheet or dialog takes the focus also while no key is in use, for screen readers. */
  readonly isOverlay: boolean;
  /** The control that the person last put the focus on, and its neighbours then, nearest first. */
  place: { readonly control: Focusable; readonly neighbours: readonly Focusable[] } | null;
}

/** What a control says of itself. It can change with every render. */
export interface FocusTraits {
  /** Finds the control again when a change of layout has made it anew. */
  readonly name: string;
  /** A list is one stop in the Tab order, and its selected row wears the ring. */
  readonly kind?: "field" | "list" | "scrollArea";
  readonly disabled?: boolean;
  /** Has the focus when its layer opens. */
  readonly isDefault?: boolean;
  /** Meant to be pressed several times in a row. */
  readonly repeats?: boolean;
  readonly keys?: Keys;
  readonly onFocus?: () => void;
  /** Whether it shows now, or would after scrolling by a distance. */
  isInView(scrolledBy?: number): boolean;
  reveal(): void;
}

export interface Focusable {
  /** Null for the tab bar, which stays on every screen. */
  readonly layer: Layer | null;
  /** The list in whose selected row it stands. */
  readonly list: Focusable | null;
  traits(): FocusTraits;
  node(): FocusNode | null;
}

const DOCUMENT_POSITION_FOLLOWING = 4;

/** Every control that nothing covers, enabled or not. */
export const reachable = new Set<Focusable>();

export function canTakeFocus(control: Focusable): boolean {
  return reachable.has(control) && !control.traits().disabled;
}

/** A button keeps the focus while it is disabled, or a second Return would press its neighbour. */
export function canKeepFocus(control: Focusable): boolean {
  return canTakeFocus(control) || (reachable.has(control) && !control.traits().kind);
}

/** A view also precedes those inside it. */
export function precedes(node: FocusNode, other: FocusNode | null): boolean {
  return other !== null && (node.compareDocumentPosition(other as never) & DOCUMENT_POSITION_FOLLOWING) !== 0;
}

/** In the order of the view tree. */
export function controlsInOrder(): Focusable[] {
  const placed = [...reachable].flatMap((control) => {
    const node = control.node();
    return node ? [{ control, node }] : [];
  });
  placed.sort((a, b) => (precedes(a.node, b.node) ? -1 : 1));
  return placed.map(({ control }) => control);
}

/** Its own list, then buttons, then what would take over the arrow keys. Never a field, which would start typing. */
export function neighboursOf(control: Focusable): Focusable[] {
  const siblings = controlsInOrder().filter(({ layer }) => layer === control.layer);
  const own = siblings.indexOf(control);
  const rank = (other: Focusable): number => {
    if (other === control.list) return 0;
    const { kind, keys } = other.traits();
    // The offset puts the next control before the previous one.
    const distance = Math.abs(siblings.indexOf(other) - own - 0.25);
    return kind || keys?.horizontal || keys?.vertical ? siblings.length + distance : distance;
  };
  return siblings
    .filter((other) => other !== control && other.traits().kind !== "field")
    .sort((a, b) => rank(a) - rank(b));
}

export function enabledIn(layer: Layer | null): Focusable[] {
  return controlsInOrder().filter((control) => control.layer === layer && canTakeFocus(control));
}

/** Of two, the later one, which is the one pinned under the content. */
export function defaultOf(layer: Layer | null): Focusable | undefined {
  return enabledIn(layer).findLast((control) => control.traits().isDefault);
}

export function namedIn(layer: Layer, name: string): Focusable | undefined {
  return enabledIn(layer).find((control) => control.traits().name === name);
}

/** The control that the person left the focus on, or the one that was made in its stead. */
export function rememberedIn(layer: Layer): Focusable | undefined {
  const last = layer.place?.control;
  return !last || canKeepFocus(last) ? last : namedIn(layer, last.traits().name);
}

export function neighbourIn(layer: Layer): Focusable | undefined {
  return layer.place?.neighbours.find(canTakeFocus);
}

/** Where the focus starts. A screen with no controls has its tab. */
export function firstIn(layer: Layer): Focusable | undefined {
  const controls = enabledIn(layer);
  return (
    defaultOf(layer) ??
    controls.find((control) => control.traits().kind === "list") ??
    controls.find((control) => !control.traits().kind) ??
    defaultOf(null)
  );
}
