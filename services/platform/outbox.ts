import { File } from "expo-file-system";
import { Asset, getPermissionsAsync, requestPermissionsAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { Linking, Platform } from "react-native";
import NativeShare from "react-native-share";

import { nameInPath } from "@/engine/sandbox";

import { stagingUri } from "./phone/copies";
import { writing } from "./phone/faults";
import { discardUri, placeFor, sandboxUri, uriIn } from "./phone/sandbox";
import { untilClosed } from "./phone/whenActive";
import type { Outbox, OutgoingFile } from "./types";

/** From Android 11 an app adds pictures without any permission. */
const ANDROID_11 = 30;

/** react-native-share can serve only the cache on Android. A new folder keeps earlier receivers out. */
async function stage(files: readonly OutgoingFile[]): Promise<string[]> {
  const folder = Date.now();
  const uris: string[] = [];
  for (const [index, { path }] of files.entries()) {
    const uri = uriIn(stagingUri(), `${folder}/${index}/${nameInPath(path)}`);
    await writing(() => new File(sandboxUri(path)).copy(placeFor(uri), { overwrite: true }));
    uris.push(uri);
  }
  return uris;
}

export const outbox: Outbox = {
  async share(files) {
    const isAndroid = Platform.OS === "android";
    if (files.length === 1) {
      // Given a type, iOS would rename "a.jpg" to "a.jpg.jpeg".
      await shareAsync(sandboxUri(files[0].path), isAndroid ? { mimeType: files[0].mimeType } : {});
    } else if (files.length > 1) {
      const urls = isAndroid ? await stage(files) : files.map(({ path }) => sandboxUri(path));
      // It never answers when the receiving app ends with a result code of its own.
      await untilClosed(NativeShare.open({ urls, failOnCancel: false }));
    }
  },

  clearStaging: async () => discardUri(stagingUri()),

  async mayWritePhotos() {
    if (Platform.OS === "android" && Platform.Version >= ANDROID_11) return true;
    const writeOnly = true;
    const isGranted = async (): Promise<boolean> => (await getPermissionsAsync(writeOnly, [])).granted;
    // A prompt's answer is lost when the activity is recreated behind it, and so are those of all later ones.
    if (!(await isGranted())) await untilClosed(requestPermissionsAsync(writeOnly, []));
    return isGranted();
  },

  async saveToPhotos({ path }) {
    await writing(() => Asset.create(sandboxUri(path)));
  },

  openSettings: () => Linking.openSettings(),
};
