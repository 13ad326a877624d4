/** The whole app on its phone adapters, over the stand-ins in ./phone. Import this before any of the app's code. */
import { newPhone } from "./phone";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { setImmediate } from "node:timers/promises";

import { App } from "@/App";
import { useQueues } from "@/services/batch/queue";
import { useRuns } from "@/services/batch/runs";
import { useHistory } from "@/services/history/store";
import { useFocus } from "@/services/keyboard/focus";
import { useKeyboard } from "@/services/keyboard/state";
import { device } from "@/services/platform/device";
import { host } from "@/services/platform/host";
import { useOverlays } from "@/services/ui/overlays";

export { screen };

let rendered;

// The engine and the stores work on between a test's steps, as they do on a phone.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

afterEach(() => {
  rendered = undefined;
  jest.restoreAllMocks();
});

export const until = (check) => waitFor(check, { timeout: 20_000, interval: 10 });
export const sees = (text) => until(() => screen.getAllByText(text));
export const button = (name) => screen.getByRole("button", { name });
export const tap = async (name) => fireEvent.press(await until(() => button(name)));
export const openTab = (name) => fireEvent.press(screen.getByRole("tab", { name }));
export const settle = () => act(() => setImmediate());

/** Ends the app as the system does, with no warning, and starts it on what it had stored. */
export async function relaunch() {
  await rendered?.unmount();
  for (const store of [useHistory, useFocus, useKeyboard, useOverlays, useQueues, useRuns]) {
    store.setState(store.getInitialState(), true);
  }
  useKeyboard.setState({ isTablet: device.isTablet() });
  rendered = await render(<App />);
  await until(() => screen.getAllByRole("tab"));
  await settle();
}

/** `prepare` runs on the new phone before the first launch. */
export async function install(options = {}, prepare = undefined) {
  await rendered?.unmount();
  rendered = undefined;
  const phone = newPhone(options);
  await AsyncStorage.clear();
  await prepare?.(phone);
  await relaunch();
  return phone;
}

export function filesAreChecked() {
  const rows = () => [...useQueues.getState().compress, ...useQueues.getState().clean];
  return until(() =>
    expect(!useOverlays.getState().systemSheet && !rows().some((row) => row.checking)).toBe(true),
  );
}

export async function addFiles(phone, files, source = "Files") {
  phone.willPick(await Promise.all(files));
  await tap(source);
  await filesAreChecked();
}

export const batchEnds = () => until(() => expect(useRuns.getState().active).toBeNull());

export async function runBatchOf(phone, files, start = "Start") {
  await addFiles(phone, files);
  await tap(start);
  await batchEnds();
  await settle();
}

/** Makes the nth call of a method wait until the returned `release` is called. */
export function holdCall(object, method, nth = 1) {
  const real = object[method].bind(object);
  let open;
  const gate = new Promise((resolve) => (open = resolve));
  let count = 0;
  const spy = jest.spyOn(object, method).mockImplementation(async (...args) => {
    if (++count === nth) await gate;
    return real(...args);
  });
  return {
    isReached: () => count >= nth,
    reached: () => until(() => expect(count).toBeGreaterThanOrEqual(nth)),
    release: () => act(async () => open()),
    forget: () => spy.mockRestore(),
  };
}

/** The app's files outside its results. */
export function leftovers(phone) {
  return phone.appFiles().filter((path) => !path.includes("/results/"));
}

export { host };
