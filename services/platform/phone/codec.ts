import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { Platform } from "react-native";

import { hasText } from "@/engine/bytes/fields";
import type { RawCodec } from "@/engine/codec";
import type { Resizes } from "@/engine/codec/averaging";
import type { Conversion } from "@/engine/ports";
import { IosSupport } from "@/modules/phone-support";

import { namingFullDisk } from "./faults";
import { openUri } from "./files";
import { discardUri, placeFor, sandboxUri } from "./sandbox";

const OUTPUTS = {
  jpeg: { saveFormat: SaveFormat.JPEG, ending: "\xff\xd9" },
  png: { saveFormat: SaveFormat.PNG, ending: "IEND\xae\x42\x60\x82" },
};

/** Gives the URI of a new file in the manipulator's cache folder. It keeps no cache by input path. */
async function manipulate(
  { input, maxWidth, maxHeight, quality }: Conversion,
  format: SaveFormat,
  resizes?: Resizes,
): Promise<string> {
  // Bounds given here shrink while decoding.
  const context = ImageManipulator.manipulate(sandboxUri(input), { maxWidth, maxHeight });
  try {
    if (resizes) {
      const decoded = await context.renderAsync();
      const size = { width: decoded.width, height: decoded.height };
      decoded.release();
      for (const step of resizes(size)) context.resize(step);
    }
    const image = await context.renderAsync();
    const saved = await image.saveAsync({ format, compress: quality }).finally(() => image.release());
    return saved.uri;
  } finally {
    context.release();
  }
}

async function endsWith(uri: string, ending: string): Promise<boolean> {
  const file = openUri(uri);
  try {
    return hasText(await file.read(Math.max(0, file.size - ending.length), ending.length), ending);
  } finally {
    await file.close();
  }
}

async function convert(conversion: Conversion, output: string, resizes?: Resizes): Promise<void> {
  const { input, format, maxWidth, maxHeight, quality } = conversion;
  let savedUri: string | undefined;
  try {
    const target = placeFor(sandboxUri(output));
    if (format === "heic") {
      await IosSupport.encodeHeic(sandboxUri(input), target.uri, maxWidth, maxHeight, quality);
      return;
    }
    savedUri = await manipulate(conversion, OUTPUTS[format].saveFormat, resizes);
    // On Android a failed write is not reported: the file just stops.
    if (!(await endsWith(savedUri, OUTPUTS[format].ending))) throw new Error("The codec's file is cut off");
    await new File(savedUri).move(target, { overwrite: true });
  } catch (error) {
    throw namingFullDisk(error);
  } finally {
    if (savedUri) discardUri(savedUri);
  }
}

export const codec: RawCodec = {
  get skipsPixels() {
    return Platform.OS === "android";
  },
  get writesHeic() {
    return Platform.OS === "ios" && IosSupport.writesHeic;
  },
  convert,
};
