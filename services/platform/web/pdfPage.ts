import type * as PdfJs from "pdfjs-dist";

import { readBlob } from "./files";
import { libraryFile, scriptUrl } from "./libraries";

interface Renderer {
  readonly pdfJs: typeof PdfJs;
  readonly worker: PdfJs.PDFWorker;
}

/** Serves fonts and wasm decoders. */
class FileFactory {
  fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return libraryFile(filename);
  }
}

class CMapFactory {
  async fetch({ name }: { name: string }): Promise<{ cMapData: Uint8Array; isCompressed: boolean }> {
    return { cMapData: await libraryFile(`${name}.bcmap`), isCompressed: true };
  }
}

let renderer: Renderer | undefined;

async function loadRenderer(): Promise<Renderer> {
  const [mainUrl, workerUrl] = [await scriptUrl("pdf.min.mjs"), await scriptUrl("pdf.worker.min.mjs")];
  const pdfJs: typeof PdfJs = await import(/* @metro-ignore */ mainUrl);
  pdfJs.GlobalWorkerOptions.workerSrc = workerUrl;
  return (renderer ??= { pdfJs, worker: pdfJs.PDFWorker.create({ verbosity: pdfJs.VerbosityLevel.ERRORS }) });
}

/** The first page of a PDF in the sandbox. It stays open until the signal aborts. */
export async function openPage(path: string, signal: AbortSignal): Promise<PdfJs.PDFPageProxy> {
  const data = await (await readBlob(path)).arrayBuffer();
  const { pdfJs, worker } = renderer ?? (await loadRenderer());
  signal.throwIfAborted();
  const loading = pdfJs.getDocument({
    data,
    worker,
    isEvalSupported: false,
    useWorkerFetch: false,
    useSystemFonts: false,
    CMapReaderFactory: CMapFactory,
    StandardFontDataFactory: FileFactory,
    WasmFactory: FileFactory,
    verbosity: pdfJs.VerbosityLevel.ERRORS,
  });
  signal.addEventListener("abort", () => void loading.destroy());
  return (await loading.promise).getPage(1);
}

/** Enough for a tablet's pane at full zoom. */
const MAX_CANVAS_PIXELS = 2 ** 26;

/** Draws on a new canvas, with one pixel for each of the screen's at `scale` CSS pixels a point. */
export async function drawPage(
  page: PdfJs.PDFPageProxy,
  scale: number,
  signal: AbortSignal,
): Promise<HTMLCanvasElement> {
  const { width, height } = page.getViewport({ scale: 1 });
  const largestScale = Math.sqrt(MAX_CANVAS_PIXELS / (width * height));
  const viewport = page.getViewport({ scale: Math.min(scale * devicePixelRatio, largestScale) });
  const canvas = document.createElement("canvas");
  canvas.width = Math.max(1, Math.round(viewport.width));
  canvas.height = Math.max(1, Math.round(viewport.height));
  canvas.style.cssText = "display: block; width: 100%; height: 100%";
  const rendering = page.render({ canvas, viewport });
  signal.addEventListener("abort", () => rendering.cancel());
  await rendering.promise;
  return canvas;
}
