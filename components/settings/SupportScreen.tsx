import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, ErrorMessage, Notice, QueryView, Screen, Spinner } from "@/components/ui";
import { goBack } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useAppContext } from "@/hooks/useAppState";
import { useQuery } from "@/hooks/useQuery";
import type { TipProductId } from "@/services/types";
import { showToast } from "@/store/overlayActions";
import { buyTip, loadTipCatalog, type TipCatalog } from "@/store/supportActions";
import type { PurchaseState } from "@/types/model";

function TipTiers({ isAvailable, products }: TipCatalog): ReactNode {
  const { t } = useTranslation();
  const context = useAppContext();
  const buy = useAction(buyTip);
  const [result, setResult] = useState<PurchaseState>();
  const isBuying = buy.status === "pending";

  const buyTier = async (productId: TipProductId): Promise<void> => {
    setResult(undefined);
    const state = (await buy.run(productId))?.value;
    setResult(state);
    if (state === "failed") showToast(context, t("support.failed"), "error");
  };

  return (
    <>
      {products.map(({ id, displayPrice }) => (
        <Button
          key={id}
          variant="tonal"
          label={[t(`support.tiers.${id}`), displayPrice].filter(Boolean).join(" · ")}
          disabled={!isAvailable || isBuying}
          onPress={() => buyTier(id)}
        />
      ))}
      {!isAvailable && <Notice message={t("support.unavailable")} />}
      {isBuying && <Spinner />}
      {result === "done" && <Notice icon="heart" tone="primary" message={t("support.done")} />}
      {result === "pending" && <Notice icon="clock" message={t("support.pending")} />}
      <ErrorMessage message={buy.error} />
    </>
  );
}

export function SupportScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("support.title")} onBack={goBack}>
      <EmptyState icon="heart" title={t("support.thanks")} body={t("support.intro")}>
        <QueryView query={useQuery(loadTipCatalog)}>{(catalog) => <TipTiers {...catalog} />}</QueryView>
      </EmptyState>
    </Screen>
  );
}
