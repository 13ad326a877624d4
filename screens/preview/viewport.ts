import type { Viewport } from "@/services/platform/types";

export const MIN_ZOOM = 0.5;
export const MAX_ZOOM = 5;
export const ZOOM_STEP = 0.5;
/** A line of print fills the pane. */
export const TOP_OF_PAGE: Viewport = { zoom: 1, x: 0.5, y: 0 };

/** A pane's size in points, and its page's height over its width. */
export interface Shapes {
  readonly width: number;
  readonly height: number;
  readonly aspect: number;
}

export interface Offset {
  readonly x: number;
  readonly y: number;
}

const within = (value: number, min: number, max: number): number => Math.max(min, Math.min(max, value));

/** Past the largest it starts again. */
export function nextWholeZoom(zoom: number): number {
  return zoom < MAX_ZOOM ? Math.floor(zoom) + 1 : TOP_OF_PAGE.zoom;
}

/** The share of the page's width and height that the pane has room for. */
export function sharesInView(zoom: number, { width, height, aspect }: Shapes): Offset {
  return { x: 1 / zoom, y: height / (zoom * width * aspect) };
}

/** Keeps the page's edges out of the pane, or the page in its middle where it is the smaller. */
export function onPage({ zoom, x, y }: Viewport, shapes: Shapes): Viewport {
  const inView = sharesInView(zoom, shapes);
  const held = (centre: number, share: number): number =>
    share < 1 ? within(centre, share / 2, 1 - share / 2) : 0.5;
  return { zoom, x: held(x, inView.x), y: held(y, inView.y) };
}

/** Moves the view over the page, by shares of the pane. */
export function panned(viewport: Viewport, by: Offset, shapes: Shapes): Viewport {
  const { zoom, x, y } = onPage(viewport, shapes);
  const inView = sharesInView(zoom, shapes);
  return { zoom, x: x + by.x * inView.x, y: y + by.y * inView.y };
}

/** What lies at `focus`, in shares of the pane from its middle, stays there. */
export function zoomed(viewport: Viewport, toZoom: number, focus: Offset, shapes: Shapes): Viewport {
  const zoom = within(toZoom, MIN_ZOOM, MAX_ZOOM);
  const shift = 1 - viewport.zoom / zoom;
  return { ...panned(viewport, { x: focus.x * shift, y: focus.y * shift }, shapes), zoom };
}
