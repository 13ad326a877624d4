import type { PDFPageProxy } from "pdfjs-dist";
import {
  type PointerEvent,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from "react";

import type { PdfPageProps } from "@/services/platform/types";
import { drawPage, openPage } from "@/services/platform/web/pdfPage";

/** While the zoom moves, the last drawing is stretched. */
const REDRAW_DELAY_MS = 80;

/** Touch scrolls by itself; a mouse drags. */
function pan(event: PointerEvent<HTMLDivElement>): void {
  if (event.pointerType !== "mouse" || event.buttons !== 1) return;
  event.currentTarget.setPointerCapture(event.pointerId);
  event.currentTarget.scrollBy(-event.movementX, -event.movementY);
}

export function PdfPage({ path, width, height, zoom, label, onError }: PdfPageProps): ReactElement {
  const frame = useRef<HTMLDivElement>(null);
  const sheet = useRef<HTMLDivElement>(null);
  /** The point of the page in the middle of the frame, as shares of its sides. */
  const centre = useRef({ x: 0.5, y: 0.5 });
  const [opened, setOpened] = useState<{ page: PDFPageProxy; closed: AbortSignal } | null>(null);
  const size = opened?.page.getViewport({ scale: 1 }) ?? { width, height };
  const scale = zoom * Math.min(width / size.width, height / size.height);

  const fail = useEffectEvent((signal: AbortSignal) => {
    if (!signal.aborted) onError();
  });

  useEffect(() => {
    const closing = new AbortController();
    openPage(path, closing.signal).then(
      (page) => closing.signal.aborted || setOpened({ page, closed: closing.signal }),
      () => fail(closing.signal),
    );
    return () => closing.abort();
  }, [path]);

  useEffect(() => {
    if (!opened || !(scale > 0)) return;
    const stopping = new AbortController();
    const signal = AbortSignal.any([stopping.signal, opened.closed]);
    const draw = (): Promise<void> =>
      drawPage(opened.page, scale, signal).then(
        (canvas) => sheet.current?.replaceChildren(canvas),
        () => fail(signal),
      );
    const timer = setTimeout(draw, sheet.current?.firstChild ? REDRAW_DELAY_MS : 0);
    return () => {
      clearTimeout(timer);
      stopping.abort();
    };
  }, [opened, scale]);

  useLayoutEffect(() => {
    const { x, y } = centre.current;
    const view = frame.current;
    view?.scrollTo(x * view.scrollWidth - width / 2, y * view.scrollHeight - height / 2);
  }, [scale, width, height]);

  return (
    <div
      ref={frame}
      role="img"
      aria-label={label}
      tabIndex={zoom > 1 ? 0 : undefined}
      onPointerMove={pan}
      onScroll={({ currentTarget: view }) => {
        centre.current = {
          x: (view.scrollLeft + width / 2) / view.scrollWidth,
          y: (view.scrollTop + height / 2) / view.scrollHeight,
        };
      }}
      style={{
        width,
        height,
        display: "flex",
        overflow: zoom > 1 ? "auto" : "hidden",
        scrollbarWidth: "none",
        cursor: zoom > 1 ? "grab" : undefined,
      }}
    >
      <div
        ref={sheet}
        style={{ flex: "none", margin: "auto", width: size.width * scale, height: size.height * scale }}
      />
    </div>
  );
}
