import { AppState, Platform } from "react-native";

function onReturn(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => subscription.remove();
}

/** Calls `check` now, and whenever the app comes to the front. Returns its stop function. */
export function whenActive(check: () => void): () => void {
  const stop = onReturn(check);
  check();
  return stop;
}

/** On Android a system sheet's answer can be lost, but the app coming back to the front tells that it has closed. */
export async function untilClosed(answer: Promise<unknown>): Promise<void> {
  let stop: (() => void) | undefined;
  const returned = new Promise<void>((resolve) => {
    if (Platform.OS === "android") stop = onReturn(resolve);
  });
  await Promise.race([answer, returned]).finally(stop);
}
