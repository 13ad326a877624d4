import { Directory, File, Paths } from "expo-file-system";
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

/** By name, since each is a UUID. */
const copiesInUse = new Set<string>();
let openPickerCount = 0;

/** Keeps a picker's copy until the returned function deletes it. Any other file may be the person's own. */
export function holdPickerCopy(uri: string): (() => void) | undefined {
  if (!PICKER_FOLDERS.some((folder) => uri.startsWith(inCache(folder)))) return undefined;
  const { name } = new File(uri);
  copiesInUse.add(name);
  return () => {
    copiesInUse.delete(name);
    discardUri(uri);
  };
}

/** Runs a picker, and then deletes the copies that it made but did not hand over, as it does when one fails. */
export async function tidyingAfter<T>(pick: () => Promise<T>): Promise<T> {
  openPickerCount++;
  try {
    return await pick();
  } finally {
    // Photos may still be loading from the cloud while another picker comes and goes.
    if (--openPickerCount === 0) discardUnusedPickerCopies();
  }
}

function discardUnusedPickerCopies(): void {
  const copies = PICKER_FOLDERS.flatMap((folder) => entriesOf(new Directory(inCache(folder))));
  for (const { name, uri } of copies) if (!copiesInUse.has(name)) discardUri(uri);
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
