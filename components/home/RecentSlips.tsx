import { router } from "expo-router";
import { useDeferredValue, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ShieldCard } from "@/components/shield/ShieldCard";
import { Button, Column, ErrorMessage, PromptCard } from "@/components/ui";
import { findSlipRunStart } from "@/domain/checkIns";
import { useAction } from "@/hooks/useAction";
import { useAppData } from "@/hooks/useAppState";
import { dismissSlipRun } from "@/store/preferenceActions";

function SlipRunCard(): ReactNode {
  const { t } = useTranslation();
  const dismiss = useAction(dismissSlipRun);
  return (
    <PromptCard icon="compass" title={t("home.slipRun.title")} body={t("home.slipRun.body")}>
      <Button
        variant="tonal"
        label={t("home.slipRun.newDate")}
        onPress={() => router.navigate("/profile/quit-date?intent=newAttempt")}
      />
      <Button
        variant="tonal"
        label={t("home.slipRun.reduce")}
        onPress={() => router.navigate("/profile/mode?mode=reduce")}
      />
      <Button variant="plain" label={t("home.slipRun.dismiss")} onPress={dismiss.run} />
      <ErrorMessage message={dismiss.error} />
    </PromptCard>
  );
}

/** The open shield offers, or why the latest slip has none, and the prompt after a run of slips. */
export function RecentSlips(): ReactNode {
  // The Log sheet still covers a new offer, so the offer mounts after the new count is painted.
  const summary = useDeferredValue(useAppData((data) => data.summary));
  const dismissedRunDate = useAppData((data) => data.device.dismissedSlipRunDate);
  const slips = summary.days.slice(-2).filter((day) => day.status === "slip");
  const offers = slips.filter((day) => !day.shieldDenial);
  const latestSlip = slips.at(-1);
  const runStartDate = findSlipRunStart(summary);
  const hasNewQuitDate = summary.today.period?.endDate !== null;
  return (
    <>
      {offers.length > 0 ? (
        <Column testID="shield-offer">
          {offers.map((day) => (
            <ShieldCard key={day.date} day={day} />
          ))}
        </Column>
      ) : (
        latestSlip && summary.streakDays === 0 && <ShieldCard day={latestSlip} />
      )}
      {runStartDate && runStartDate !== dismissedRunDate && !hasNewQuitDate && <SlipRunCard />}
    </>
  );
}
