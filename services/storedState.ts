import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type StoreApi, type UseBoundStore } from "zustand";

import { t } from "./ui/i18n";
import { showToast } from "./ui/overlays";

/** Raise it only together with a tested migration: what people stored must open in every later release. */
export const FORMAT_VERSION = 1;

export type StoredState<State> = UseBoundStore<StoreApi<State>> & { load(): Promise<void> };

/** A store kept under one AsyncStorage key. `revive` turns whatever was stored, or nothing, into valid state. */
export function createStoredState<State extends object>(
  key: string,
  revive: (stored: Partial<State>) => State,
): StoredState<State> {
  const store = create<State>(() => revive({}));
  let isLoading = false;
  store.subscribe((state) => {
    if (isLoading) return;
    AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, ...state })).catch(() =>
      showToast(t("common.storageFailed")),
    );
  });
  const load = async (): Promise<void> => {
    const stored = await AsyncStorage.getItem(key)
      .then((text) => JSON.parse(text ?? "{}"))
      .catch(() => null);
    isLoading = true;
    store.setState(revive(stored ?? {}));
    isLoading = false;
  };
  return Object.assign(store, { load });
}
