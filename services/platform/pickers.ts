import { getDocumentAsync } from "expo-document-picker";
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import { Platform } from "react-native";

import { KINDS } from "@/engine/batch/kinds";
import type { Original } from "@/engine/ports";

import { t } from "../ui/i18n";
import { discardPickerInbox, holdPickerCopy, tidyingAfter } from "./phone/copies";
import { namingFullDisk } from "./phone/faults";
import { originalOf } from "./phone/original";
import type { Pickers } from "./types";

/** Android's picker hides a photo's name behind its row number, or its UUID in the cloud. */
const NUMBERED_NAME = /^(\d+|[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}[^.]*)(\.\w+)?$/i;

let unnamedCount = 0;

function picked(uri: string, name: string): Original {
  return originalOf({ uri, name, release: holdPickerCopy(uri) });
}

function photoName(name?: string | null): string {
  const isOwn = name && !(Platform.OS === "android" && NUMBERED_NAME.test(name));
  return isOwn ? name : t("queue.photoName", { number: ++unnamedCount });
}

/** A photo that could not be loaded comes with no URI (see patches/), and fails as a row of its own. */
function pickedPhoto({ uri, fileName }: ImagePickerAsset): Original {
  const name = photoName(fileName);
  if (uri) return picked(uri, name);
  const fault = namingFullDisk(new Error("The picker could not load the photo"));
  return { name, uri, copyTo: () => Promise.reject(fault), release: async () => undefined };
}

async function picking(pick: () => Promise<Original[]>): Promise<Original[]> {
  return tidyingAfter(() => pick().catch((error: unknown) => Promise.reject(namingFullDisk(error))));
}

export const pickers: Pickers = {
  pickFiles: () =>
    picking(async () => {
      const { assets } = await getDocumentAsync({
        type: Object.values(KINDS).map((kind) => kind.mimeType),
        multiple: true,
        // iOS may delete its own copy before a long import reaches it. Android would copy on the main thread.
        copyToCacheDirectory: Platform.OS === "ios",
      });
      return (assets ?? []).map(({ uri, name }) => picked(uri, name));
    }).finally(discardPickerInbox),

  pickPhotos: () =>
    picking(async () => {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ["images"],
        allowsMultipleSelection: true,
        orderedSelection: true,
        // Only with these three does the picker give the photo's own bytes.
        quality: 1,
        allowsEditing: false,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      });
      return (assets ?? []).map(pickedPhoto);
    }),
};
