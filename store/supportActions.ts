import { repositories } from "@/db/repositories";
import { getNow, SECOND_MS } from "@/domain/calendar";
import type { TipProduct, TipProductId } from "@/services/types";
import type { PurchaseState } from "@/types/model";
import { getDatabase, type AppContext } from "./appContext";

const CATALOG_TIMEOUT_MS = 10 * SECOND_MS;
const PURCHASE_TIMEOUT_MS = 30 * SECOND_MS;

export interface TipCatalog {
  isAvailable: boolean;
  products: TipProduct[];
}

export type TipResult = PurchaseState | "timedOut";

function raceWithTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value | "timedOut"> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => resolve("timedOut"), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}

export async function loadTipCatalog({ services: { tipStore } }: AppContext): Promise<TipCatalog> {
  const result = await raceWithTimeout(Promise.all([tipStore.isAvailable(), tipStore.products()]), CATALOG_TIMEOUT_MS);
  if (result === "timedOut") throw new Error(`tipStore did not return its catalog in ${CATALOG_TIMEOUT_MS} ms`);
  const [isAvailable, products] = result;
  return { isAvailable, products };
}

/**
 * Passes the store's answer to `onResult`, even when its record cannot be written. A late answer follows a call
 * with "timedOut", because the payment may still succeed.
 */
export async function buyTip(
  context: AppContext,
  productId: TipProductId,
  onResult: (result: TipResult) => void
): Promise<void> {
  const { logger, tipStore } = context.services;
  const purchase = tipStore.buy(productId).catch((error: unknown): PurchaseState => {
    logger.logError("buyTip", error);
    return "failed";
  });
  purchase
    .then((state) => {
      onResult(state);
      return repositories.tipPurchases.insertRows(getDatabase(context), [{ productId, at: getNow(), state }]);
    })
    .catch((error: unknown) => logger.logError("saveTipPurchase", error));
  if ((await raceWithTimeout(purchase, PURCHASE_TIMEOUT_MS)) === "timedOut") onResult("timedOut");
}
