/**
 * Stand-ins for the native side of a phone, written from each library's source. Import this before any of the
 * app's code, and call `newPhone` in each test. They show that the app handles those behaviours, not that a
 * phone has them.
 */
import * as fs from "node:fs";
import { dirname, join } from "node:path";

import { appFiles, DOCUMENTS, formatDisk, leaveRoom, removeDisk } from "./disk";
import { nativeFileSystem } from "./fileSystem";
import { documentPicker, imagePicker, shareIn, shareIntent } from "./incoming";
import { approveLate, hardwareKeyboard, keepAwake, phoneSupport, press, tipStore } from "./modules";
import { mediaLibrary, nativeShare, sharing } from "./outgoing";
import { PdfViewer } from "./pdfViewer";
import { imageManipulator } from "./pictures";
import { turnAt } from "./scheduler";
import { onSharedThread } from "./sharedThread";
import { events, resetState, state, subscribe } from "./state";
import { zlibStreams } from "./zlib";

const STAND_INS = {
  [join(dirname(require.resolve("expo-file-system")), "ExpoFileSystem")]: nativeFileSystem,
  "expo-document-picker": documentPicker,
  "expo-image-manipulator": imageManipulator,
  "expo-image-picker": imagePicker,
  "expo-keep-awake": keepAwake,
  "expo-media-library": mediaLibrary,
  "expo-share-intent": shareIntent,
  "expo-sharing": sharing,
  "react-native-pdf": PdfViewer,
  "react-native-share": nativeShare,
  "@/modules/hardware-keyboard": hardwareKeyboard,
  "@/modules/phone-support": phoneSupport,
  "@/modules/tip-store": tipStore,
  "@/modules/zlib-streams": zlibStreams,
};
for (const [name, standIn] of Object.entries(STAND_INS)) jest.doMock(name, () => standIn);
afterAll(removeDisk);
globalThis.requestIdleCallback = (callback) => void turnAt("idle").then(callback);

function showScreen() {
  const [width, height] = state.isTablet ? [820, 1180] : [390, 844];
  const size = { width, height, scale: 2, fontScale: 1 };
  jest.requireActual("react-native").Dimensions.set({ window: size, screen: size });
}

function adaptReactNative() {
  const { AppState, Linking, Platform } = jest.requireActual("react-native");
  const follow = (field) => ({ configurable: true, get: () => state[field] });
  Object.defineProperties(Platform, {
    OS: follow("platform"),
    Version: follow("version"),
    isPad: follow("isTablet"),
  });
  AppState.addEventListener = (name, listener) => subscribe(`appState.${name}`, listener);
  Linking.addEventListener = (name, listener) => subscribe(`linking.${name}`, listener);
  Linking.getInitialURL = async () => state.initialUrl;
  Linking.openSettings = async () => void state.settingsOpenedCount++;
  showScreen();
}

const actions = {
  /** The next picker, of either kind, returns these `{ name, bytes, isUnavailable }` files. */
  willPick: (files) => void state.picks.push(files),
  /** Stalls what comes from the cloud. Gives the function that lets it arrive. */
  stallCloud() {
    let arrive;
    state.cloud = new Promise((resolve) => (arrive = resolve));
    return arrive;
  },
  /** As a library does that works on Expo's shared thread. Gives the function that frees it. */
  blockSharedThread() {
    let free;
    void onSharedThread(undefined, new Promise((resolve) => (free = resolve)));
    return free;
  },
  shareIn,
  press,
  approveLate,
  /** "active", "inactive" or "background". */
  setAppState: (appState) => void events.emit("appState.change", appState),
  /** The native side of a change of display size on Android: a new window, while JavaScript lives on. */
  recreateActivity() {
    actions.setAppState("background");
    state.screenStaysOn = false;
    actions.setAppState("active");
  },
  /** As a foldable does when it opens or closes. */
  setTablet(isTablet) {
    state.isTablet = isTablet;
    showScreen();
  },
  leaveRoom,
  appFiles,
  readSandbox: (path) => fs.readFileSync(join(DOCUMENTS, "sandbox", path)),
  originalsAreIntact: () =>
    state.originals.every(({ path, bytes }) => fs.existsSync(path) && fs.readFileSync(path).equals(bytes)),
  /** Forgets the app's modules and listeners and keeps the disk. Require the app's code again afterwards. */
  relaunch() {
    events.removeAllListeners();
    jest.resetModules();
    adaptReactNative();
  },
};

/** A phone with the app freshly installed. `options` and the result's fields are those of state.ts. */
export function newPhone(options = {}) {
  resetState(options);
  formatDisk();
  adaptReactNative();
  return Object.assign(state, actions);
}
