import { createStore, type StoreApi } from "zustand/vanilla";
import { TIP_PRODUCT_IDS, type TipStore } from "@/services/types";
import { PURCHASE_STATES } from "@/types/model";

export const FAKE_TIP_RESULTS = [...PURCHASE_STATES, "unavailable", "delayed", "unresponsive"] as const;
/** How long a "delayed" purchase takes to succeed. */
const LONG_DELAY_MS = 20_000;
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
      if (result === "unresponsive") return new Promise(() => undefined);
      await new Promise((resolve) => setTimeout(resolve, result === "delayed" ? LONG_DELAY_MS : delayMs));
      if (result === "delayed") return "done";
      return result === "unavailable" ? "failed" : result;
    },
  };
}
