import { createContext, useState } from "react";
import type { ViewInstance } from "react-native";

import { keepFocusInView, revealFocus } from "@/services/keyboard/focus";
import type { Direction } from "@/services/keyboard/keys";

const MARGIN = 16;
const ARROW_DISTANCE = 80;
/** Of the visible height, so that the last lines stay in sight. */
const PAGE_SHARE = 0.85;
/** Positions are rounded to the screen's pixels. */
const SLACK = 1;

interface Span {
  readonly top: number;
  readonly bottom: number;
}

export interface Measurable {
  getBoundingClientRect(): Span;
}

/** The part of a scroll view that React Native and the browser share. */
export interface ScrollNode extends Pick<
  ViewInstance,
  "getBoundingClientRect" | "scrollTop" | "scrollHeight"
> {
  scrollTo(options: { y: number; animated: boolean }): void;
}

export interface Scroller {
  shows(node: Measurable | null | undefined, scrolledBy?: number): boolean;
  /** Scrolls a view into sight, with as much of its surroundings as fits. */
  reveal(node: Measurable | null | undefined, surroundings?: Measurable | null): void;
  /** The keys that scroll it. */
  readonly keys: Record<"vertical" | "page" | "edge", (direction: Direction) => void>;
  /** Keeps the focus in sight, unless a finger has scrolled away from it. */
  onContentChange(): void;
}

export const NearestScroller = createContext<Scroller | null>(null);

/** The least scrolling that brings a span inside another. Its top wins where it is too tall. */
function distanceToShow(span: Span, visible: Span): number {
  return Math.min(span.top - visible.top, Math.max(0, span.bottom - visible.bottom));
}

function createScroller(scrollNode: () => ScrollNode | null | undefined): Scroller {
  /** Where the app last left it. Anywhere else, a finger has scrolled, and is not to be fought. */
  let restingOffset = 0;

  function scrollBy(distanceIn: (visible: DOMRect) => number, before?: (distance: number) => void): void {
    const node = scrollNode();
    if (!node) return;
    const visible = node.getBoundingClientRect();
    const offset = node.scrollTop;
    restingOffset = Math.max(0, Math.min(node.scrollHeight - visible.height, offset + distanceIn(visible)));
    before?.(restingOffset - offset);
    if (restingOffset !== offset) node.scrollTo({ y: restingOffset, animated: false });
  }

  return {
    shows(node, scrolledBy = 0) {
      const visible = scrollNode()?.getBoundingClientRect();
      if (!node || !visible) return false;
      const { top, bottom } = node.getBoundingClientRect();
      const neededBottom = Math.min(bottom, top + visible.height / 2);
      return top - scrolledBy >= visible.top - SLACK && neededBottom - scrolledBy <= visible.bottom + SLACK;
    },
    reveal(node, surroundings) {
      if (!node) return;
      scrollBy((frame) => {
        const own = node.getBoundingClientRect();
        const around = surroundings?.getBoundingClientRect() ?? own;
        const visible = { top: frame.top + MARGIN, bottom: frame.bottom - MARGIN };
        // What follows a control, its warning or error, counts for more than the title above it.
        const fitting = Math.max(around.top, around.bottom - (visible.bottom - visible.top));
        return distanceToShow({ top: Math.min(own.top, fitting), bottom: around.bottom }, visible);
      });
    },
    keys: {
      vertical: (direction) => scrollBy(() => direction * ARROW_DISTANCE, keepFocusInView),
      page: (direction) => scrollBy(({ height }) => direction * height * PAGE_SHARE, keepFocusInView),
      edge: (direction) => scrollBy(() => direction * Infinity, keepFocusInView),
    },
    onContentChange() {
      if (Math.abs((scrollNode()?.scrollTop ?? 0) - restingOffset) <= SLACK) revealFocus();
    },
  };
}

/** `scrollNode` is taken once, so it must read a ref. */
export function useScroller(scrollNode: () => ScrollNode | null | undefined): Scroller {
  return useState(() => createScroller(scrollNode))[0];
}
