import { PhoneSupport } from "@/modules/phone-support";

let pausing: Promise<void> | undefined;

/**
 * React Native's setImmediate is a microtask, which lets nothing through, and its timers stop while an Android app is
 * in the background. A native call's answer would overtake key events on iOS, so an idle callback first waits behind
 * all that is queued. The native call then leaves the thread to its timers. Jobs share a pause, or one would work
 * through the other's.
 */
export function pause(): Promise<void> {
  return (pausing ??= new Promise((resolve) => requestIdleCallback(resolve))
    .then(() => PhoneSupport.pause())
    .finally(() => (pausing = undefined)));
}
