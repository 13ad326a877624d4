import { type RefObject, useContext, useLayoutEffect, useRef, useState } from "react";
import type { ViewInstance, ViewStyle } from "react-native";

import {
  type Direction,
  focus,
  type Focusable,
  registerFocusable,
  useFocus,
} from "@/services/keyboard/focus";
import { showsKeyHints, useKeyboard } from "@/services/keyboard/state";

import { useLatest } from "./useLatest";
import { usePalette } from "./usePalette";
import { Reveal } from "./useReveal";
import { Reachable } from "./useScreenKeys";

interface Options {
  readonly isField?: boolean;
  readonly disabled?: boolean;
  /** Takes the focus when it appears, as a dialog's safe choice does. */
  readonly isDefault?: boolean;
  readonly onPress?: () => void;
  readonly onAdjust?: (direction: Direction) => void;
}

interface FocusableView<Node> {
  readonly ref: RefObject<Node | null>;
  readonly ring: ViewStyle | undefined;
  readonly isFocused: boolean;
  onFocus(): void;
  onBlur(): void;
  reveal(): void;
}

export function useFocusRing(isShown: boolean): ViewStyle | undefined {
  const { brand } = usePalette();
  const usesKeys = useKeyboard(showsKeyHints);
  return isShown && usesKeys
    ? { outlineColor: brand, outlineWidth: 3, outlineOffset: 2, outlineStyle: "solid" }
    : undefined;
}

/** Puts a view in the Tab order while it is reachable and enabled. */
export function useFocusable<Node extends ViewInstance = ViewInstance>(
  options: Options,
): FocusableView<Node> {
  const { isField = false, disabled = false, isDefault = false } = options;
  const ref = useRef<Node>(null);
  const latest = useLatest({ ...options, revealNode: useContext(Reveal) });
  const [control] = useState((): Focusable => ({
    isField,
    node: () => ref.current,
    press: () => latest.current.onPress?.(),
    adjust(direction) {
      latest.current.onAdjust?.(direction);
      return latest.current.onAdjust !== undefined;
    },
    reveal: () => ref.current && latest.current.revealNode(ref.current),
  }));
  const isInOrder = useContext(Reachable) && !disabled;
  useLayoutEffect(() => {
    if (!isInOrder) return undefined;
    const unregister = registerFocusable(control);
    if (isDefault) focus(control);
    return unregister;
  }, [control, isInOrder, isDefault]);

  const isFocused = useFocus(({ focused }) => focused === control);
  return {
    ref,
    isFocused,
    ring: useFocusRing(isFocused),
    reveal: control.reveal,
    // A tap on a field, a click or a screen reader moves the focus too.
    onFocus: () => isInOrder && useFocus.setState({ focused: control }),
    onBlur: () => isField && useFocus.getState().focused === control && useFocus.setState({ focused: null }),
  };
}
