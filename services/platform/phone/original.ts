import { File } from "expo-file-system";
import { Platform } from "react-native";

import type { Original } from "@/engine/ports";

import { writing } from "./faults";
import { placeFor, sandboxUri } from "./sandbox";

interface IncomingFile {
  readonly uri: string;
  readonly name: string;
  /** Deletes our copy. Leave it out where `uri` may be the person's own file. */
  readonly release?: () => void;
}

export function originalOf({ uri, name, release }: IncomingFile): Original {
  return {
    name,
    uri,
    // Android's media provider blanks the position in what it serves, whichever way a photo arrives.
    locationMayBeHidden: Platform.OS === "android",
    async copyTo(path) {
      const file = new File(uri);
      // iOS deletes a copy that did not fit, so only the size shows that the disk was the cause.
      const neededBytes = Platform.OS === "ios" ? file.size : 0;
      await writing(() => file.copy(placeFor(sandboxUri(path)), { overwrite: true }), neededBytes);
    },
    release: async () => release?.(),
  };
}
