import { repositories } from "@/db/repositories";
import { getNow } from "@/domain/calendar";
import type { TipProduct, TipProductId } from "@/services/types";
import type { PurchaseState } from "@/types/model";
import { getDatabase, type AppContext } from "./appContext";

export interface TipCatalog {
  isAvailable: boolean;
  products: TipProduct[];
}

export async function loadTipCatalog({ services: { tipStore } }: AppContext): Promise<TipCatalog> {
  const [isAvailable, products] = await Promise.all([tipStore.isAvailable(), tipStore.products()]);
  return { isAvailable, products };
}

export async function buyTip(context: AppContext, productId: TipProductId): Promise<PurchaseState> {
  const state = await context.services.tipStore.buy(productId).catch((): PurchaseState => "failed");
  await repositories.tipPurchases.insertRows(getDatabase(context), [{ productId, at: getNow(), state }]);
  return state;
}
