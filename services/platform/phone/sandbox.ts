import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { IosSupport } from "@/modules/phone-support";

let rootUri: string | undefined;

/** Looked up at each launch, since iOS moves an app's folders when it is updated. */
function prepareRoot(): string {
  const root = new Directory(Paths.document, "sandbox");
  makeFolder(root);
  if (Platform.OS === "ios") IosSupport.excludeFromBackup(root.uri);
  return root.uri;
}

/**
 * Escapes more than expo-file-system does. Android refuses a URI with "[" or "^" in it,
 * and finds no media type for a name with "'" or "!".
 */
function escapeName(name: string): string {
  return encodeURIComponent(name).replace(/[!'*~]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);
}

/** `folderUri` ends in a slash, as that of every Directory does. */
export function uriIn(folderUri: string, path: string): string {
  return folderUri + path.split("/").map(escapeName).join("/");
}

export function sandboxUri(path: string): string {
  rootUri ??= prepareRoot();
  return uriIn(rootUri, path);
}

function makeFolder(folder: Directory): void {
  folder.create({ intermediates: true, idempotent: true });
}

/** A file that is about to be written, with its folders made. */
export function placeFor(uri: string): File {
  makeFolder(new Directory(uri.slice(0, uri.lastIndexOf("/"))));
  return new File(uri);
}

export function entriesOf(folder: Directory): (Directory | File)[] {
  return folder.exists ? folder.list() : [];
}

/** Takes a file or a whole folder; a missing one is no fault. */
export function removeUri(uri: string): void {
  const folder = new Directory(uri);
  const entry = folder.exists ? folder : new File(uri.replace(/\/$/, ""));
  if (entry.exists) entry.delete();
}

/** For clean-up that must not fail the work around it. The next launch tries again. */
export function discardUri(uri: string): void {
  try {
    removeUri(uri);
  } catch (error) {
    console.warn("A temporary copy could not be deleted", error);
  }
}
