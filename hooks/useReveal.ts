import { createContext, type RefObject, useCallback, useRef } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent, ViewInstance } from "react-native";

import { useLatest } from "./useLatest";

const MARGIN = 16;

type Measurable = Pick<ViewInstance, "getBoundingClientRect">;

/** Scrolls a control of the nearest scrolling area into view. */
export const Reveal = createContext<(node: Measurable) => void>(() => undefined);

interface Revealer {
  /** For the view that clips the scrolling content. */
  readonly frame: RefObject<ViewInstance | null>;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  scrollBy(distance: number): void;
  reveal(node: Measurable): void;
}

export function useReveal(scrollTo: (offset: number) => void): Revealer {
  const frame = useRef<ViewInstance>(null);
  const scroll = useRef({ offset: 0, end: Infinity });
  const latestScrollTo = useLatest(scrollTo);
  const scrollBy = useCallback(
    (distance: number) => {
      const { offset, end } = scroll.current;
      latestScrollTo.current(Math.max(0, Math.min(end, offset + distance)));
    },
    [latestScrollTo],
  );
  const reveal = useCallback(
    (node: Measurable) => {
      const visible = frame.current?.getBoundingClientRect();
      if (!visible) return;
      const { top, bottom } = node.getBoundingClientRect();
      scroll.current.end = Infinity;
      if (top < visible.top) scrollBy(top - visible.top - MARGIN);
      else if (bottom > visible.bottom) scrollBy(bottom - visible.bottom + MARGIN);
    },
    [scrollBy],
  );
  const onScroll: Revealer["onScroll"] = ({
    nativeEvent: { contentOffset, contentSize, layoutMeasurement },
  }) => {
    scroll.current = { offset: contentOffset.y, end: contentSize.height - layoutMeasurement.height };
  };
  return { frame, onScroll, scrollBy, reveal };
}
