import { NativeTipStore } from "@/modules/tip-store";

import type { TipStore, WatchLatePurchases } from "./types";

/** Consumable products in both stores, cheapest first. */
const PRODUCT_IDS = ["tip.small", "tip.medium", "tip.large"];

export const tipStore: TipStore | null = {
  async getProducts() {
    const products = await NativeTipStore.getProducts(PRODUCT_IDS);
    // Offline, a store may answer with an empty list rather than an error.
    if (products.length === 0) throw new Error("The store offers no tips");
    return PRODUCT_IDS.flatMap((id) => products.filter(({ productId }) => productId === id));
  },

  purchase: (productId) => NativeTipStore.purchase(productId).catch(() => "failed" as const),
};

/** StoreKit can report one transaction both as unfinished and as an update. */
const reportedTransactions = new Set<string>();

export const watchLatePurchases: WatchLatePurchases = (onPurchase) => {
  const subscription = NativeTipStore.addListener("onLatePurchase", ({ productId, transactionId }) => {
    if (reportedTransactions.has(transactionId)) return;
    reportedTransactions.add(transactionId);
    onPurchase(productId);
  });
  return () => subscription.remove();
};
