import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type StoreApi, type UseBoundStore } from "zustand";

import { t } from "./ui/i18n";
import { showToast } from "./ui/overlays";

/** Raise it only together with a tested migration: what people stored must open in every later release. */
export const FORMAT_VERSION = 3;

export type StoredState<State> = UseBoundStore<StoreApi<State>> & {
  /** False when what was stored could not be read. */
  load(): Promise<boolean>;
  /** Settles once every change so far has been written, or with false when that has failed. */
  written(): Promise<boolean>;
};

/**
 * A store kept under one AsyncStorage key. `revive` turns what `encode` stored, or nothing, into valid state, and may
 * throw where it cannot.
 */
export function createStoredState<State extends object, Stored = State>(
  key: string,
  revive: (stored: Partial<Stored & { readonly version: number }>) => State,
  encode: (state: State) => State | Stored = (state) => state,
): StoredState<State> {
  const store = create<State>(() => revive({}));
  let writing = Promise.resolve(true);
  let needsNoWrite = false;
  // Changes that come while a write is out share the next one, since a long import makes hundreds.
  store.subscribe(() => {
    if (needsNoWrite) return;
    needsNoWrite = true;
    writing = writing
      .then(async () => {
        needsNoWrite = false;
        await AsyncStorage.setItem(
          key,
          JSON.stringify({ version: FORMAT_VERSION, ...encode(store.getState()) }),
        );
        return true;
      })
      .catch(() => {
        showToast(t("common.storageFailed"));
        return false;
      });
  });
  const load = async (): Promise<boolean> => {
    const state = await AsyncStorage.getItem(key)
      .then((text) => revive(JSON.parse(text ?? "{}")))
      .catch(() => null);
    needsNoWrite = true;
    store.setState(state ?? revive({}));
    needsNoWrite = false;
    writing = Promise.resolve(true);
    return state !== null;
  };
  return Object.assign(store, { load, written: () => writing });
}
