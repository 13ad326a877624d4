import { EventEmitter } from "node:events";
import { join } from "node:path";

import { freeBytes, OUTSIDE, put } from "./disk";
import { turnAt } from "./scheduler";

const fresh = () => ({
  platform: "ios",
  /** iOS's version, or Android's API level. */
  version: "26.0",
  isTablet: false,
  /** What each picker that is opened next will return; with none left, the person backs out. */
  picks: [],
  pickerCount: 0,
  /** What the person answers when asked: "granted" or "denied". */
  photoAccess: "granted",
  /** False for a permission prompt, or a share of several files, whose answer Android loses. */
  promptAnswers: true,
  shareSheetAnswers: true,
  permissionRequestCount: 0,
  settingsOpenedCount: 0,
  /** `{ name, bytes }` for each picture added to the library. */
  savedPhotos: [],
  /** One list of `{ name, bytes }` for each share sheet, as the receiving app reads them. */
  shares: [],
  /** What the HEIC encoder writes. Null is a phone without one, since nothing here encodes HEVC. */
  heicOutput: null,
  heicCalls: [],
  /** Decoded pictures that have not been released. */
  heldPictureCount: 0,
  /** The most that one call of the codec has held in bitmaps, on Android. */
  mostBitmapBytes: 0,
  /** `{ bytes, loadCount, viewport, isMounted }` for each PDF view that was ever made. */
  viewers: [],
  viewedPageSize: { width: 600, height: 900 },
  excludedFromBackup: [],
  keepAwakeTags: new Set(),
  screenStaysOn: false,
  hasBackgroundTask: false,
  bindings: [],
  /** "succeed", "cancel", "fail", "pend", "unreachable" or "slow" (never answers). */
  store: "succeed",
  /** The person's files, as `{ path, bytes }`. */
  originals: [],
  waitingIntent: null,
  /** The link that launched the app. */
  initialUrl: null,
  /** While this promise is pending, photos and Android's shared files are still coming from the cloud. */
  cloud: undefined,
  /** Settles when Expo's shared thread is free. */
  sharedThread: Promise.resolve(),
});

/** What the stand-ins read and record. Tests may set any of it. */
export const state = fresh();
export const events = new EventEmitter().setMaxListeners(0);

export function resetState(options) {
  Object.assign(state, fresh(), options.platform === "android" && { version: 36 }, options);
}

export const isAndroid = () => state.platform === "android";

export function subscribe(name, listener) {
  events.on(name, listener);
  return { remove: () => events.off(name, listener) };
}

/** An asynchronous native call answers in a later task, of the highest priority. */
export async function later(work = () => undefined) {
  await turnAt("immediate");
  return work();
}

/** Android names a full disk. iOS words it in the person's language. */
export function needRoom(bytes) {
  if (bytes <= freeBytes()) return;
  throw new Error(isAndroid() ? "write failed: ENOSPC (No space left on device)" : "Das Volume ist voll.");
}

/** Puts a file among the person's own. Gives the URI under which Android's providers serve it. */
export function ownFile(bytes) {
  const number = state.originals.length;
  state.originals.push({ path: put(join(OUTSIDE, String(number)), bytes), bytes });
  return `content://provider/document/file%3A${number}`;
}
