import type { PDFPageProxy } from "pdfjs-dist";
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";

import type { PdfPageProps } from "@/services/platform/types";
import { drawPage, openPage } from "@/services/platform/web/pdfPage";

/** While the zoom moves, the last drawing is stretched. */
const REDRAW_DELAY_MS = 80;

export function PdfPage({
  path,
  width,
  height,
  viewport,
  label,
  onLoad,
  onError,
}: PdfPageProps): ReactElement {
  const sheet = useRef<HTMLDivElement>(null);
  const [opened, setOpened] = useState<{ page: PDFPageProxy; closed: AbortSignal } | null>(null);
  const size = opened?.page.getViewport({ scale: 1 }) ?? { width, height };
  const scale = (viewport.zoom * width) / size.width;

  const show = useEffectEvent((page: PDFPageProxy, closed: AbortSignal) => {
    if (closed.aborted) return;
    const points = page.getViewport({ scale: 1 });
    setOpened({ page, closed });
    onLoad(points.height / points.width);
  });
  const fail = useEffectEvent((signal: AbortSignal) => {
    if (!signal.aborted) onError();
  });

  useEffect(() => {
    const closing = new AbortController();
    openPage(path, closing.signal).then(
      (page) => show(page, closing.signal),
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

  const drawn = { width: size.width * scale, height: size.height * scale };
  const place = { left: width / 2 - viewport.x * drawn.width, top: height / 2 - viewport.y * drawn.height };
  return (
    <div
      role="img"
      aria-label={label}
      style={{ position: "absolute", inset: 0, overflow: "clip", cursor: "grab" }}
    >
      <div ref={sheet} style={{ position: "absolute", ...drawn, ...place }} />
    </div>
  );
}
