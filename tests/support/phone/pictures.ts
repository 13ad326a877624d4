import { randomUUID } from "node:crypto";
import * as fs from "node:fs";
import { join } from "node:path";

import sharp from "sharp";

import { CACHE, freeBytes, put, uriOf } from "./disk";
import { pathOf } from "./fileSystem";
import { isAndroid, later, needRoom, state } from "./state";

function held(object) {
  state.heldPictureCount++;
  return { ...object, release: () => void state.heldPictureCount-- };
}

async function save(input, { maxWidth, maxHeight }, { format, compress }) {
  const path = join(CACHE, "ImageManipulator", `${randomUUID()}.${format}`);
  const bytes = await sharp(input, { autoOrient: true })
    .resize(maxWidth, maxHeight, { fit: "inside", withoutEnlargement: true })
    .toFormat(format, format === "jpeg" ? { quality: Math.trunc(compress * 100), optimiseCoding: false } : {})
    .toBuffer();
  // Android's Bitmap.compress reports a failed write in a result that the library ignores.
  if (!isAndroid()) needRoom(bytes.length);
  return { uri: uriOf(put(path, bytes.subarray(0, freeBytes()))) };
}

/** It cannot decode HEIC, like Android 8. */
export const imageManipulator = {
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
  ImageManipulator: {
    manipulate(uri, bounds) {
      const input = fs.readFileSync(pathOf(uri));
      const image = () => held({ saveAsync: (options) => save(input, bounds, options) });
      return held({ renderAsync: () => later(image) });
    },
  },
};

export function encodeHeic(input, output, maxWidth, maxHeight, quality) {
  return later(() => {
    state.heicCalls.push({ input: fs.readFileSync(pathOf(input)), maxWidth, maxHeight, quality });
    needRoom(state.heicOutput.length);
    fs.writeFileSync(pathOf(output), state.heicOutput);
  });
}
