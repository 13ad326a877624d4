import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from "expo-image-picker";
import { Platform } from "react-native";

import { KINDS } from "@/engine/batch/kinds";
import type { Original } from "@/engine/ports";
import { nameInPath } from "@/engine/sandbox";

import { discardPickerInbox, isPickerCopy } from "./phone/copies";
import { namingFullDisk } from "./phone/faults";
import { originalOf } from "./phone/original";
import { discardUri } from "./phone/sandbox";
import type { Pickers } from "./types";

function picked(uri: string, name?: string | null): Original {
  const release = isPickerCopy(uri) ? (): void => discardUri(uri) : undefined;
  return originalOf({ uri, name: name ?? nameInPath(uri), release });
}

export const pickers: Pickers = {
  async pickFiles() {
    try {
      const { assets } = await getDocumentAsync({
        type: Object.values(KINDS).map((kind) => kind.mimeType),
        multiple: true,
        // iOS may delete its own copy before a long import reaches it. Android would copy on the main thread.
        copyToCacheDirectory: Platform.OS === "ios",
      });
      return (assets ?? []).map(({ uri, name }) => picked(uri, name));
    } catch (error) {
      throw namingFullDisk(error);
    } finally {
      discardPickerInbox();
    }
  },

  async pickPhotos() {
    try {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ["images"],
        allowsMultipleSelection: true,
        orderedSelection: true,
        // Only with these three does the picker give the photo's own bytes.
        quality: 1,
        allowsEditing: false,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      });
      return (assets ?? []).map(({ uri, fileName }) => picked(uri, fileName));
    } catch (error) {
      throw namingFullDisk(error);
    }
  },
};
