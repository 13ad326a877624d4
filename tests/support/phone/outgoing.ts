import * as fs from "node:fs";
import { basename } from "node:path";

import { CACHE } from "./disk";
import { pathOf } from "./fileSystem";
import { isAndroid, later, needRoom, state } from "./state";

const ANDROID_11 = 30;
const IOS_EXTENSIONS = { "image/jpeg": ".jpeg", "image/png": ".png", "application/pdf": ".pdf" };

const NEVER = new Promise(() => undefined);

const received = (uri) => ({ name: basename(pathOf(uri)), bytes: fs.readFileSync(pathOf(uri)) });

export const sharing = {
  shareAsync: (uri, { mimeType } = {}) =>
    later(() => {
      const file = received(uri);
      // iOS adds the declared type's preferred extension to any other.
      const extension = isAndroid() ? "" : (IOS_EXTENSIONS[mimeType] ?? "");
      state.shares.push([
        { ...file, name: file.name.endsWith(extension) ? file.name : file.name + extension },
      ]);
    }),
};

/** The person closes the sheet without choosing, which the library treats as an error unless told otherwise. */
export const nativeShare = {
  open: ({ urls, failOnCancel = true }) =>
    later(() => {
      const served = urls.filter((uri) => !isAndroid() || pathOf(uri).startsWith(CACHE));
      state.shares.push(served.map(received));
      if (!state.shareSheetAnswers) return NEVER;
      if (failOnCancel) throw new Error("User did not share");
      return { success: false, dismissedAction: true };
    }),
};

const permission = () => ({ granted: state.permissionRequestCount > 0 && state.photoAccess === "granted" });

export const mediaLibrary = {
  getPermissionsAsync: () => later(permission),
  requestPermissionsAsync: (writeOnly) =>
    later(() => {
      if (!writeOnly) throw new Error("The app declares no permission to read the library");
      state.permissionRequestCount++;
      return state.promptAnswers ? permission() : NEVER;
    }),
  Asset: {
    create: (uri) =>
      later(() => {
        const needsAccess = !isAndroid() || state.version < ANDROID_11;
        if (needsAccess && state.photoAccess !== "granted") throw new Error("Missing write permission");
        // MimeTypeMap.getFileExtensionFromUrl gives up on any other name, and the file is then no picture.
        if (isAndroid() && !/^[\w.()%-]+$/.test(basename(uri))) throw new Error("No media type");
        const photo = received(uri);
        needRoom(photo.bytes.length);
        state.savedPhotos.push(photo);
      }),
  },
};
