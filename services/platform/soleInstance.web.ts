import type { BecomeSoleInstance } from "./soleInstance";

const LOCK = "storage";
/** After a reload, the old page's lock lasts a moment longer. */
const GRACE_MS = 500;

/** Tabs share one storage, and each would take the other's files for leftovers. The lock is held until the tab closes. */
export const becomeSoleInstance: BecomeSoleInstance = (onWaiting) =>
  new Promise((resolve) => {
    const timer = setTimeout(onWaiting, GRACE_MS);
    void navigator.locks.request(LOCK, () => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => undefined);
    });
  });
