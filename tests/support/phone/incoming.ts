import { randomUUID } from "node:crypto";
import * as fs from "node:fs";
import { extname, join } from "node:path";

import { APP_GROUP, CACHE, freeBytes, put, TEMPORARY, uriOf } from "./disk";
import { withLocationBlanked } from "./redaction";
import { events, isAndroid, later, needRoom, ownFile, state, subscribe } from "./state";

const hidesLocation = () => isAndroid() && state.version >= 29;

function copyTo(path, bytes) {
  needRoom(bytes.length);
  return uriOf(put(path, bytes));
}

/** A pick may be a promise, which keeps the picker open until it settles. */
async function openPicker(assetOf, loading = undefined) {
  state.pickerCount++;
  const files = await later(() => state.picks.shift());
  // As patched, on Android: not on the shared thread.
  await loading;
  return files?.length ? { canceled: false, assets: files.map(assetOf) } : { canceled: true, assets: null };
}

export const documentPicker = {
  getDocumentAsync: ({ copyToCacheDirectory = true }) =>
    openPicker(({ name, bytes }) => {
      const contentUri = ownFile(bytes);
      const uri = isAndroid() ? contentUri : copyTo(join(TEMPORARY, "org.example.app-Inbox", name), bytes);
      const cached = join(CACHE, "DocumentPicker", randomUUID() + extname(name));
      return { name, uri: copyToCacheDirectory ? copyTo(cached, bytes) : uri };
    }),
};

export const imagePicker = {
  UIImagePickerPreferredAssetRepresentationMode: { Current: "current" },
  launchImageLibraryAsync: ({ quality, allowsEditing, preferredAssetRepresentationMode }) =>
    openPicker(({ name, bytes, isUnavailable }) => {
      if (quality !== 1 || allowsEditing || preferredAssetRepresentationMode !== "current") {
        throw new Error("With these options the picker re-encodes the photo");
      }
      ownFile(bytes);
      // Android gives the copy of a HEIC this extension too.
      const extension = isAndroid() ? ".jpeg" : extname(name);
      const copy = join(CACHE, "ImagePicker", randomUUID() + extension);
      if (isUnavailable || bytes.length > freeBytes()) {
        // As patched: it goes on to the next photo, and leaves what it had written of this one.
        put(copy, bytes.subarray(0, Math.min(freeBytes(), bytes.length / 2)));
        return { fileName: isAndroid() ? null : name, uri: "" };
      }
      return { fileName: name, uri: copyTo(copy, hidesLocation() ? withLocationBlanked(bytes) : bytes) };
    }, state.cloud),
};

/** Android's module as patched: it keeps the last intent until it is asked. */
export const shareIntent = {
  ShareIntentModule: {
    addListener: (name, listener) => subscribe(`shareIntent.${name}`, listener),
    getShareIntent: () =>
      later(() => {
        const files = state.waitingIntent;
        state.waitingIntent = null;
        if (files) events.emit("shareIntent.onChange", { value: { files, type: "file" } });
      }),
  },
};

let shareTimeMs = Date.now();

function openApp(outcome) {
  const url = `app://dataUrl=key#${outcome}`;
  if (!events.emit("linking.url", { url })) state.initialUrl = url;
}

/** The iOS share extension as patched. */
function runExtension(files, isKilledMidway) {
  if (files.length === 0 || files.some(({ isUnavailable }) => isUnavailable)) return openApp("failed");
  const share = join(APP_GROUP, "Library/Caches/SharedFiles", String(++shareTimeMs));
  files.forEach(({ name, bytes }, position) => {
    ownFile(bytes);
    put(join(`${share}.partial`, String(position), name), bytes);
  });
  if (isKilledMidway) return;
  fs.renameSync(`${share}.partial`, share);
  openApp("file");
}

/** Another app shares `{ name, bytes, isUnavailable }` files with this one, which may or may not be running. */
export function shareIn(files, { isKilledMidway = false, comesToFront = true } = {}) {
  if (!isAndroid()) runExtension(files, isKilledMidway);
  else state.waitingIntent = files.map(({ name, bytes }) => ({ contentUri: ownFile(bytes), fileName: name }));
  if (comesToFront) events.emit("appState.change", "active");
}
