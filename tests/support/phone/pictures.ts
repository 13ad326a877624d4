import { randomUUID } from "node:crypto";
import * as fs from "node:fs";
import { join } from "node:path";

import { chosenPhoneModel, PHONE_MODELS, resized } from "@/tools/node/phoneModels";

import { CACHE, freeBytes, put, uriOf } from "./disk";
import { pathOf } from "./fileSystem";
import { onSharedThread } from "./sharedThread";
import { isAndroid, later, needRoom, state } from "./state";

function held(object) {
  state.heldPictureCount++;
  return { ...object, release: () => void state.heldPictureCount-- };
}

const model = () => chosenPhoneModel() ?? PHONE_MODELS[state.platform];

async function save(pixels, { format, compress }) {
  const path = join(CACHE, "ImageManipulator", `${randomUUID()}.${format}`);
  const bytes = await model().encode(pixels, format, compress);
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
      const sizes = [];
      let pixels;
      async function render() {
        pixels ??= await model().decode(input, bounds);
        const image = (pixels = sizes.splice(0).reduce(resized, pixels));
        state.mostBitmapBytes = Math.max(state.mostBitmapBytes, image.bitmapBytes);
        return held({
          width: image.width,
          height: image.height,
          saveAsync: (options) => onSharedThread(() => save(image, options)),
        });
      }
      function resize({ width, height }) {
        sizes.push({ width: Math.trunc(width), height: Math.trunc(height) });
      }
      return held({ resize, renderAsync: () => onSharedThread(render) });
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
