import { File } from "expo-file-system";
import { Platform } from "react-native";

import type { Original } from "@/engine/ports";
import { AndroidSupport } from "@/modules/phone-support";

import { writing } from "./faults";
import { placeFor, sandboxUri } from "./sandbox";

interface IncomingFile {
  readonly uri: string;
  readonly name: string;
  /** Deletes our copy. Leave it out where `uri` may be the person's own file. */
  readonly release?: () => void;
}

/** From Android 10, the media provider blanks the position in what it serves, whichever way a photo arrives. */
const ANDROID_10 = 29;

async function copy(uri: string, path: string): Promise<void> {
  const place = (): File => placeFor(sandboxUri(path));
  // File.copy would wait for a cloud provider on the one thread that also serves the engine's writes.
  if (uri.startsWith("content:")) return writing(() => AndroidSupport.copyContent(uri, place().uri));
  const file = new File(uri);
  // iOS deletes a copy that did not fit, so only the size shows that the disk was the cause.
  const neededBytes = Platform.OS === "ios" ? file.size : 0;
  await writing(() => file.copy(place(), { overwrite: true }), neededBytes);
}

export function originalOf({ uri, name, release }: IncomingFile): Original {
  return {
    name,
    uri,
    locationMayBeHidden: Platform.OS === "android" && Platform.Version >= ANDROID_10,
    copyTo: (path) => copy(uri, path),
    release: async () => release?.(),
  };
}
