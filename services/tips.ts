import { tipStore } from "./platform/tipStore";
import type { TipProduct } from "./platform/types";
import { createStoredState } from "./storedState";
import { hapticOutcome } from "./ui/haptics";
import { t } from "./ui/i18n";
import { showToast } from "./ui/overlays";

const STORE_TIMEOUT_MS = 10_000;

interface Tip {
  readonly productId: string;
  readonly purchasedAt: string;
}

/** A record only: no code reads it to unlock anything. */
export const useTips = createStoredState<{ readonly tips: readonly Tip[] }>("tips", ({ tips }) => ({
  tips: Array.isArray(tips) ? tips : [],
}));

/** None when the store is unreachable or too slow. The payment sheet itself has no time limit. */
export function loadTipProducts(): Promise<TipProduct[]> {
  return new Promise((resolve) => {
    if (!tipStore) return resolve([]);
    const timer = setTimeout(() => resolve([]), STORE_TIMEOUT_MS);
    tipStore
      .getProducts()
      .then(resolve, () => resolve([]))
      .finally(() => clearTimeout(timer));
  });
}

export async function leaveTip(productId: string): Promise<void> {
  const outcome = await tipStore?.purchase(productId).catch(() => "failed");
  if (outcome === "purchased") recordTip(productId);
  if (outcome === "pending") showToast(t("tips.pending"));
}

export function recordTip(productId: string): void {
  useTips.setState(({ tips }) => ({ tips: [...tips, { productId, purchasedAt: new Date().toISOString() }] }));
  showToast(t("tips.thanks"), "success");
  hapticOutcome(true);
}
