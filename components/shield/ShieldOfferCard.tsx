import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button, PromptCard } from "@/components/ui";
import { countCompletedActivities, getShieldProgress } from "@/domain/shield";
import { useAppData, useToday } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { describeShieldDeadline } from "./shieldLabels";

/** One card for every open offer. It leads to the one with the earliest deadline. */
export function ShieldOfferCard({ testID = "shield-offer" }: { testID?: string }): ReactNode {
  const today = useToday();
  const [slipDate, nextSlipDate] = useAppData((data) => data.summary.shieldableDates);
  const doneCount = useAppData(({ history }) =>
    countCompletedActivities(getShieldProgress(history.shieldAttempts, slipDate))
  );
  if (!slipDate) return null;
  const deadline = describeShieldDeadline(slipDate, today);
  return (
    <PromptCard
      icon="shield"
      title={t("shield.offer.title")}
      body={t(nextSlipDate ? "shield.offer.bodyForTwo" : "shield.offer.body", { deadline })}
      testID={testID}
    >
      <Button
        label={doneCount > 0 ? t("shield.offer.resume", { doneCount }) : t("shield.offer.start")}
        onPress={() => router.navigate(`/shield/${slipDate}`)}
      />
    </PromptCard>
  );
}
