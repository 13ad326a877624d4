import { join } from "node:path";

import type { Codec } from "@/engine/ports";

import { placeFor } from "./files";

/** sharp, held to what a phone's codec offers. */
export function nodeCodec(sandbox: string): Codec {
  return {
    writesHeic: false,
    async convert({ input, format, maxWidth, maxHeight, quality }, output) {
      const { default: sharp } = await import("sharp");
      sharp.cache(false);
      const picture = sharp(join(sandbox, input), { autoOrient: true, failOn: "error" }).resize(
        maxWidth,
        maxHeight,
        { fit: "inside", withoutEnlargement: true },
      );
      const encoded =
        format === "png"
          ? picture.png({ compressionLevel: 6 })
          : picture.jpeg({ quality: Math.round(quality * 100), optimiseCoding: false });
      await encoded.toFile(placeFor(sandbox, output));
    },
  };
}
