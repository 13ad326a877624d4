import { Directory, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { discardUri, entriesOf, uriIn } from "./sandbox";

/** Where libraries, and our share staging, leave copies in the cache. */
const STAGING_FOLDER = "SharedResults";
const PICKER_FOLDERS = ["DocumentPicker", "ImagePicker"];
const CODEC_FOLDER = "ImageManipulator";

function inCache(folder: string): string {
  return `${uriIn(Paths.cache.uri, folder)}/`;
}

export function stagingUri(): string {
  return inCache(STAGING_FOLDER);
}

/** Whether a picker made this file for us. Anything else may be the person's own. */
export function isPickerCopy(uri: string): boolean {
  return PICKER_FOLDERS.some((folder) => uri.startsWith(inCache(folder)));
}

/** The system's document picker on iOS leaves a copy of its own in "tmp/<bundle id>-Inbox". */
export function discardPickerInbox(): void {
  if (Platform.OS !== "ios") return;
  const temporary = new Directory(Paths.document.uri.replace(/Documents\/$/, "tmp/"));
  for (const inbox of entriesOf(temporary)) {
    if (!(inbox instanceof Directory && inbox.name.endsWith("-Inbox"))) continue;
    for (const copy of inbox.list()) discardUri(copy.uri);
  }
}

export function discardCachedCopies(): void {
  for (const folder of [...PICKER_FOLDERS, CODEC_FOLDER, STAGING_FOLDER]) discardUri(inCache(folder));
}
