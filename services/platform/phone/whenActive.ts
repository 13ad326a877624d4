import { AppState } from "react-native";

/** Calls `check` now, and whenever the app comes to the front. Returns its stop function. */
export function whenActive(check: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") check();
  });
  check();
  return () => subscription.remove();
}
