import { createContext, type RefObject, useContext, useLayoutEffect, useRef, useState } from "react";
import type { ViewInstance, ViewStyle } from "react-native";

import { markFocus, registerFocusable, settleFocusSoon, useFocus } from "@/services/keyboard/focus";
import type { Focusable, FocusTraits, Layer } from "@/services/keyboard/focusOrder";
import { useKeyboard, usesKeys } from "@/services/keyboard/state";

import { useLatest } from "./useLatest";
import { usePalette } from "./usePalette";
import { Reachable } from "./useScreenKeys";
import { NearestScroller } from "./useScroller";

export const NearestLayer = createContext<Layer | null>(null);
export const NearestList = createContext<Focusable | null>(null);
/** Puts the focus on the list row around a control. */
export const NearestRow = createContext<(() => void) | null>(null);
/** Scrolled into view together with a control inside it, so that its title and warning show too. */
export const NearestCard = createContext<RefObject<ViewInstance | null> | null>(null);

interface Options extends Partial<FocusTraits> {
  readonly name: string;
  /** Return and Space. */
  readonly onPress?: () => void;
}

interface FocusableView<Node> {
  readonly ref: RefObject<Node | null>;
  readonly control: Focusable;
  readonly ring: ViewStyle | undefined;
  readonly isFocused: boolean;
  /** A click or a screen reader moves the focus too. */
  onFocus(): void;
  /** While keys are in use, a tap takes the focus: to the control, or to its row. */
  onTap(): void;
}

export function useFocusRing(isShown: boolean): ViewStyle | undefined {
  const { brand } = usePalette();
  if (!useKeyboard(usesKeys)) return undefined;
  // A ring of no width keeps a browser from drawing a second one of its own.
  return { outlineColor: brand, outlineWidth: isShown ? 3 : 0, outlineOffset: 2, outlineStyle: "solid" };
}

/** Puts a view in the Tab order while it is reachable and enabled. */
export function useFocusable<Node extends ViewInstance = ViewInstance>(
  options: Options,
): FocusableView<Node> {
  const { onPress, keys, disabled, isDefault } = options;
  const ref = useRef<Node>(null);
  const scroller = useContext(NearestScroller);
  const card = useContext(NearestCard);
  const traits = useLatest<FocusTraits>({
    isInView: (scrolledBy) => scroller?.shows(ref.current, scrolledBy) ?? true,
    reveal: () => scroller?.reveal(ref.current, card?.current),
    ...options,
    keys: { press: disabled ? undefined : onPress, ...keys },
  });
  const layer = useContext(NearestLayer);
  const list = useContext(NearestList);
  const [control] = useState((): Focusable => ({
    layer,
    list,
    traits: () => traits.current,
    node: () => ref.current,
  }));
  const isReachable = useContext(Reachable);
  useLayoutEffect(() => (isReachable ? registerFocusable(control) : undefined), [control, isReachable]);
  useLayoutEffect(settleFocusSoon, [disabled, isDefault]);

  const isFocused = useFocus(({ focused }) => focused === control);
  const focusRow = useContext(NearestRow);
  const onFocus = (): void => {
    if (isReachable && !disabled && useFocus.getState().focused !== control) markFocus(control);
  };
  const onTap = (): void => {
    if (usesKeys()) (focusRow ?? onFocus)();
  };
  return { ref, control, isFocused, ring: useFocusRing(isFocused), onFocus, onTap };
}
