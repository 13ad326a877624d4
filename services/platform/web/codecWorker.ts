import type { Libheif } from "@/engine/codec/heif/libheif";
import { heifToPng } from "@/engine/codec/heif/toPng";
import { fitted } from "@/engine/codec/size";
import { heifKindOf } from "@/engine/heif/brands";
import type { Conversion } from "@/engine/ports";

import { zlib } from "./zlib";

declare function require(name: "libheif-js/wasm-bundle"): Libheif;

export interface WorkerRequest {
  readonly conversion: Conversion;
  readonly file: Blob;
}

export type CodecReply = { picture: Blob; isReusable: boolean } | { error: string };

async function convert({ conversion, file }: WorkerRequest): Promise<CodecReply> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  const isHeif = heifKindOf(bytes) !== null;
  const readable = isHeif ? await heifToPng(bytes, require("libheif-js/wasm-bundle"), zlib) : bytes;
  const picture = await redraw(new Blob([readable]), conversion);
  // Only ending the worker frees libheif's memory.
  return { picture, isReusable: !isHeif };
}

/** Decoding turns the picture upright, and drawing converts it to sRGB. */
async function redraw(file: Blob, { format, quality, ...bounds }: Conversion): Promise<Blob> {
  const picture = await createImageBitmap(file);
  try {
    const { width, height } = fitted(picture, bounds);
    const canvas = new OffscreenCanvas(width, height);
    // This keeps the canvas off the GPU, whose textures are smaller than a large scan.
    const context = canvas.getContext("2d", { willReadFrequently: true });
    if (!context) throw new Error("The canvas has no context");
    context.imageSmoothingQuality = "high";
    context.drawImage(picture, 0, 0, width, height);
    return await canvas.convertToBlob({ type: `image/${format}`, quality });
  } finally {
    picture.close();
  }
}

self.onmessage = async ({ data }: MessageEvent<WorkerRequest>) => {
  self.postMessage(await convert(data).catch((error: unknown) => ({ error: String(error) })));
};
