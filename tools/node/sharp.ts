import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { dirname, join } from "node:path";
import { promisify } from "node:util";

import type { Sharp, SharpOptions } from "sharp";

import { heifKindOf } from "@/engine/heif/brands";
import type { CodecFormat, Files } from "@/engine/ports";

const HEAD_BYTES = 1024;

/** Searched for, since this file runs both from its own folder and from a bundle's. */
function toolRunner(folder: string = __dirname): string {
  const runner = join(folder, "tools/run.mjs");
  return existsSync(runner) || dirname(folder) === folder ? runner : toolRunner(dirname(folder));
}

/** sharp reads no HEVC, and libheif needs WebAssembly, which an interpreted process lacks. */
async function decodeHeif(path: string): Promise<Buffer> {
  const words = [toolRunner(), "decode-heif", path];
  const run = promisify(execFile)(process.execPath, words, { encoding: "buffer", maxBuffer: Infinity });
  return (await run).stdout;
}

/** A picture in the sandbox, in a form that sharp reads. */
export async function readableFile(files: Files, sandbox: string, input: string): Promise<string | Buffer> {
  const source = await files.open(input);
  const isHeif = heifKindOf(await source.read(0, HEAD_BYTES).finally(source.close)) !== null;
  const path = join(sandbox, input);
  return isHeif ? decodeHeif(path) : path;
}

/** Upright and in sRGB. */
export function openPicture(file: string | Uint8Array, raw?: SharpOptions["raw"]): Sharp {
  // Loaded at the first use, since Clean never needs it. Jest cannot run `import()`.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const sharp: typeof import("sharp").default = require("sharp");
  sharp.cache(false);
  const options = { autoOrient: true, failOn: "error", limitInputPixels: false, unlimited: true } as const;
  return sharp(file, { ...options, raw }).toColourspace("srgb");
}

/** A JPEG is baseline and 4:2:0, as from a phone. */
export function encode(
  picture: Sharp,
  format: CodecFormat,
  jpeg: { readonly quality: number; readonly optimiseCoding: boolean },
): Promise<Buffer> {
  if (format === "png") return picture.png({ compressionLevel: 6 }).toBuffer();
  return picture.jpeg({ ...jpeg, chromaSubsampling: "4:2:0" }).toBuffer();
}
