import type { TipStore, WatchLatePurchases } from "./types";

/** A browser has no app store. */
export const tipStore: TipStore | null = null;

export const watchLatePurchases: WatchLatePurchases = () => () => undefined;
