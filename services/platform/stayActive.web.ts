import type { StayActive } from "./types";

/** Null where the browser refuses, as in a hidden tab or on a low battery. */
const holdScreen = (): Promise<WakeLockSentinel | null> =>
  navigator.wakeLock.request("screen").catch(() => null);

export const stayActive: StayActive = async (work) => {
  const locks = [holdScreen()];
  // Hiding the tab releases the lock.
  const holdAgain = (): void => void locks.push(holdScreen());
  document.addEventListener("visibilitychange", holdAgain);
  try {
    return await work();
  } finally {
    document.removeEventListener("visibilitychange", holdAgain);
    for (const lock of locks) void lock.then((held) => held?.release());
  }
};
