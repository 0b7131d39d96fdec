import { createStore, type StoreApi } from "zustand/vanilla";
import { TIP_PRODUCT_IDS, type TipStore } from "@/services/types";
import { PURCHASE_STATES } from "@/types/model";

export const FAKE_TIP_RESULTS = [...PURCHASE_STATES, "unavailable"] as const;
const DISPLAY_PRICES = ["€1.99", "€4.99", "€9.99"];

export interface FakeTipStore extends TipStore {
  settings: StoreApi<{ result: (typeof FAKE_TIP_RESULTS)[number]; delayMs: number }>;
}

export function createFakeTipStore(): FakeTipStore {
  const settings: FakeTipStore["settings"] = createStore(() => ({ result: "done", delayMs: 600 }));
  return {
    settings,
    isAvailable: async () => settings.getState().result !== "unavailable",
    products: async () => TIP_PRODUCT_IDS.map((id, index) => ({ id, displayPrice: DISPLAY_PRICES[index] })),
    async buy() {
      const { result, delayMs } = settings.getState();
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      return result === "unavailable" ? "failed" : result;
    },
  };
}
