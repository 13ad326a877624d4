import { ShareIntentModule } from "expo-share-intent";
import { Linking, Platform } from "react-native";

import { nameInPath } from "@/engine/sandbox";

import { t } from "../ui/i18n";
import { showToast } from "../ui/overlays";
import { takeWaitingShares } from "./phone/iosShares";
import { originalOf } from "./phone/original";
import { whenActive } from "./phone/whenActive";
import type { WatchSharedFiles } from "./types";

/** What the module sends on Android (see patches/). Its hook is not used, since that drops `contentUri`. */
interface AndroidShare {
  readonly files?: readonly { readonly contentUri: string; readonly fileName: string | null }[];
}

/** The share extension has no translations, so it leaves the telling to the app. */
function reportFailure(link?: string | null): void {
  if (link?.endsWith("#failed")) showToast(t("queue.shareFailed"));
}

const watchOnIos: WatchSharedFiles = (receive) => {
  const check = (): void => {
    const originals = takeWaitingShares();
    if (originals.length > 0) receive(originals);
  };
  // Beside the sending app on an iPad, only the extension's link tells that files have come.
  const links = Linking.addEventListener("url", ({ url }) => {
    reportFailure(url);
    check();
  });
  void Linking.getInitialURL().then(reportFailure);
  const stop = whenActive(check);
  return () => {
    links.remove();
    stop();
  };
};

const watchOnAndroid: WatchSharedFiles = (receive) => {
  const shares = ShareIntentModule?.addListener("onChange", ({ value }) => {
    const { files = [] } = value as AndroidShare;
    // These are the sender's own files: there is no copy to release.
    const originals = files.map(({ contentUri: uri, fileName }) =>
      originalOf({ uri, name: fileName ?? nameInPath(uri) }),
    );
    if (originals.length > 0) receive(originals);
  });
  const stop = whenActive(() => void ShareIntentModule?.getShareIntent(""));
  return () => {
    shares?.remove();
    stop();
  };
};

export const watchSharedFiles: WatchSharedFiles = (receive) =>
  Platform.OS === "ios" ? watchOnIos(receive) : watchOnAndroid(receive);
