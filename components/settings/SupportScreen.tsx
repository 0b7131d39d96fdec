import { useEffect, useRef, useState, type ReactNode } from "react";
import { Button, EmptyState, Notice, QueryView, Screen, Spinner } from "@/components/ui";
import { goBack } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useAppContext } from "@/hooks/useAppState";
import { useIsScreenFocused } from "@/hooks/useOverlay";
import { useQuery } from "@/hooks/useQuery";
import { t } from "@/i18n";
import type { TipProductId } from "@/services/types";
import { showToast } from "@/store/overlayActions";
import { buyTip, loadTipCatalog, type TipCatalog, type TipResult } from "@/store/supportActions";

function TipTiers({ isAvailable, products }: TipCatalog): ReactNode {
  const context = useAppContext();
  const purchase = useAction(buyTip);
  const [result, setResult] = useState<TipResult>();
  const isBuying = purchase.status === "pending";
  const isFocused = useIsScreenFocused();
  const isVisibleRef = useRef(false);

  useEffect(() => {
    isVisibleRef.current = isFocused;
    return () => {
      isVisibleRef.current = false;
    };
  }, [isFocused]);

  /** A purchase can end after the user has left this screen. */
  const showResult = (tipResult: TipResult): void => {
    setResult(tipResult);
    if (tipResult === "failed" || !isVisibleRef.current) {
      showToast(context, t(`support.${tipResult}`), ["done", "pending"].includes(tipResult) ? "success" : "error");
    }
  };

  const buyTier = (productId: TipProductId): void => {
    setResult(undefined);
    void purchase.run(productId, showResult);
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
      {(result === "pending" || result === "timedOut") && <Notice icon="clock" message={t(`support.${result}`)} />}
    </>
  );
}

export function SupportScreen(): ReactNode {
  return (
    <Screen title={t("support.title")} onBack={goBack}>
      <EmptyState icon="heart" title={t("support.thanks")} body={t("support.intro")}>
        <QueryView query={useQuery(loadTipCatalog)}>{(catalog) => <TipTiers {...catalog} />}</QueryView>
      </EmptyState>
    </Screen>
  );
}
