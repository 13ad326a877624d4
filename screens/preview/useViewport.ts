import { useState } from "react";

import type { Viewport } from "@/services/platform/types";

import { type Offset, onPage, panned, type Shapes, sharesInView, TOP_OF_PAGE, zoomed } from "./viewport";

const MIDDLE: Offset = { x: 0, y: 0 };

/** The one view that both panes share. Offsets are in shares of a pane. */
export interface SharedView {
  readonly viewport: Viewport;
  readonly shapes: Shapes;
  readonly overflows: { readonly across: boolean; readonly down: boolean };
  measure(shapes: Partial<Shapes>): void;
  pan(by: Offset): void;
  zoom(to: (zoom: number) => number, focus?: Offset): void;
}

export function useViewport(): SharedView {
  // Unclamped, so that the top of the page stays the top whatever shapes are measured later.
  const [wanted, setWanted] = useState(TOP_OF_PAGE);
  const [shapes, setShapes] = useState<Shapes>({ width: 0, height: 0, aspect: Math.SQRT2 });
  const inView = sharesInView(wanted.zoom, shapes);
  return {
    viewport: onPage(wanted, shapes),
    shapes,
    overflows: { across: inView.x < 1, down: inView.y < 1 },
    measure: (measured) => setShapes((known) => ({ ...known, ...measured })),
    pan: (by) => setWanted((last) => panned(last, by, shapes)),
    zoom: (to, focus = MIDDLE) => setWanted((last) => zoomed(last, to(last.zoom), focus, shapes)),
  };
}
