import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { dirname, join } from "node:path";
import { promisify } from "node:util";

import type Sharp from "sharp";

import { heifKindOf } from "@/engine/heif/brands";
import type { Codec } from "@/engine/ports";

import { nodeFiles } from "./files";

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

/** sharp, held to what a phone's codec offers. */
export function nodeCodec(sandbox: string): Codec {
  const files = nodeFiles(sandbox);
  return {
    writesHeic: false,
    async convert({ input, format, maxWidth, maxHeight, quality }, output) {
      const source = await files.open(input);
      const isHeif = heifKindOf(await source.read(0, HEAD_BYTES).finally(source.close)) !== null;
      const path = join(sandbox, input);
      const decoded = isHeif ? await decodeHeif(path) : path;
      // Loaded at the first use, since Clean never needs it. Jest cannot run `import()`.
      // eslint-disable-next-line @typescript-eslint/no-require-imports
      const sharp: typeof Sharp = require("sharp");
      sharp.cache(false);
      const picture = sharp(decoded, {
        autoOrient: true,
        failOn: "error",
        limitInputPixels: false,
        unlimited: true,
      })
        .resize(maxWidth, maxHeight, { fit: "inside", withoutEnlargement: true })
        .toColourspace("srgb");
      const encoded =
        format === "png"
          ? picture.png({ compressionLevel: 6 })
          : picture.jpeg({
              quality: Math.round(quality * 100),
              chromaSubsampling: "4:2:0",
              optimiseCoding: false,
            });
      const bytes = await encoded.toBuffer();
      // Through the file port, which tells a full disk from other faults.
      const sink = await files.create(output);
      await sink.write(bytes).finally(sink.close);
    },
  };
}
