/** The whole app on its phone adapters, over the stand-ins in ./phone. Import this before any of the app's code. */
import { newPhone } from "./phone";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { setImmediate } from "node:timers/promises";

import { App } from "@/App";
import { useImports } from "@/services/batch/importing";
import { useQueues } from "@/services/batch/queue";
import { useRuns } from "@/services/batch/runs";
import { useSending } from "@/services/batch/sending";
import { allRecords, useHistory } from "@/services/history/store";
import { useFocus } from "@/services/keyboard/focus";
import { useKeyboard } from "@/services/keyboard/state";
import { useLaunch } from "@/services/launch";
import { device } from "@/services/platform/device";
import { host } from "@/services/platform/host";
import { TOAST_MS, useOverlays } from "@/services/ui/overlays";
import { useTapGuard } from "@/services/ui/tapGuard";

import { killApp } from "./appProcess";

export { screen };

let rendered;

// A toast stays until the next one, or a busy machine could take it away before a test has looked.
const realSetTimeout = setTimeout;
globalThis.setTimeout = (callback, ms, ...args) =>
  ms === TOAST_MS ? undefined : realSetTimeout(callback, ms, ...args);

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

async function stop() {
  await killApp();
  await rendered?.unmount();
  rendered = undefined;
}

async function mount() {
  rendered = await render(<App />);
  await until(() => screen.getAllByRole("tab"));
  await settle();
}

async function start() {
  // The stores that are also on the device are loaded anew instead, since a change would be written there.
  for (const store of [
    useHistory,
    useFocus,
    useImports,
    useKeyboard,
    useLaunch,
    useOverlays,
    useRuns,
    useSending,
    useTapGuard,
  ]) {
    store.setState(store.getInitialState(), true);
  }
  useKeyboard.setState({ isTablet: device.isTablet() });
  await mount();
}

/** Ends the app as the system does, with no warning, and starts it on what it had stored. */
export async function relaunch() {
  await stop();
  await start();
}

/** As Android does: the screens are mounted anew, while the stores and any work live on. */
export async function remount(meanwhile = undefined) {
  await rendered.unmount();
  await meanwhile?.();
  await mount();
}

/** `prepare` runs on the new phone before the first launch. */
export async function install(options = {}, prepare = undefined) {
  await stop();
  const phone = newPhone(options);
  await AsyncStorage.clear();
  await prepare?.(phone);
  await start();
  return phone;
}

export const queuedNames = (mode = "compress") => useQueues.getState()[mode].map(({ item }) => item.name);
export const statuses = () => allRecords().map(({ items }) => items.map((item) => item.status));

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

/** Starts a batch of these files, and holds it at its nth call of a method. */
export async function startAndHold(phone, files, nth = 1, object = host.codec, method = "convert") {
  await addFiles(phone, files);
  const hold = holdCall(object, method, nth);
  await tap("Start");
  await hold.reached();
  return hold;
}

/** The app's files outside its results. */
export function leftovers(phone) {
  return phone.appFiles().filter((path) => !path.includes("/results/"));
}

export { host };
