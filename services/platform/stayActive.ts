import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";

import { IosSupport } from "@/modules/phone-support";

import { whenActive } from "./phone/whenActive";
import type { StayActive } from "./types";

const TAG = "work";

let workCount = 0;
let stopHolding: (() => void) | undefined;

/** The work goes on without: Android refuses when the app has no window. */
function ignoreRefusal(): void {}

function hold(): void {
  // Android sets the flag only for the first tag, so a recreated activity would not get it.
  deactivateKeepAwake(TAG).catch(ignoreRefusal);
  activateKeepAwakeAsync(TAG).catch(ignoreRefusal);
  if (Platform.OS === "ios") IosSupport.beginBackgroundTask().catch(ignoreRefusal);
}

function letGo(): void {
  stopHolding?.();
  deactivateKeepAwake(TAG).catch(ignoreRefusal);
  if (Platform.OS === "ios") IosSupport.endBackgroundTask().catch(ignoreRefusal);
}

export const stayActive: StayActive = async (work) => {
  // Asked for again on each return, since time in the background runs out.
  if (workCount++ === 0) stopHolding = whenActive(hold);
  try {
    return await work();
  } finally {
    if (--workCount === 0) letGo();
  }
};
