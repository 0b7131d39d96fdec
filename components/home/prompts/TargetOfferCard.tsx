import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button, ErrorMessage, PromptCard, Row } from "@/components/ui";
import { TARGET_OFFER_KEY, type TargetOffer } from "@/domain/targetOffer";
import { useAction } from "@/hooks/useAction";
import { useAppContext } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { showToast } from "@/store/overlayActions";
import { dismissPrompts } from "@/store/preferenceActions";
import { changeProfile } from "@/store/profileActions";

export function TargetOfferCard({ offer }: { offer: TargetOffer }): ReactNode {
  const context = useAppContext();
  const save = useAction(changeProfile);
  const dismiss = useAction(dismissPrompts);

  const acceptOffer = async (): Promise<void> => {
    if (offer.type === "quitInvitation") return router.navigate("/profile/mode?mode=quit");
    if (await save.run({ type: "target", dailyTarget: offer.suggestedTarget })) {
      showToast(context, t("home.lowerTarget.saved", offer));
    }
  };
  const { title, body, accept } =
    offer.type === "lowerTarget"
      ? t("home.lowerTarget", { ...offer, returnObjects: true })
      : t("home.quitInvitation", { ...offer, returnObjects: true });
  return (
    <PromptCard
      icon={offer.type === "lowerTarget" ? "trendingDown" : "flag"}
      title={title}
      body={body}
      testID="target-offer"
    >
      <Row wrap>
        <Button grow variant="outlined" label={t("home.notNow")} onPress={() => dismiss.run([TARGET_OFFER_KEY])} />
        <Button grow label={accept} onPress={acceptOffer} />
      </Row>
      <ErrorMessage message={save.error ?? dismiss.error} />
    </PromptCard>
  );
}
