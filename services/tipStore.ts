import { TIP_PRODUCT_IDS, type TipStore } from "./types";

/** The app links no billing library, so its store reports itself unavailable. */
export const unavailableTipStore: TipStore = {
  isAvailable: async () => false,
  products: async () => TIP_PRODUCT_IDS.map((id) => ({ id, displayPrice: null })),
  buy: async () => "failed",
};
