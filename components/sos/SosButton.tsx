import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { useDelayProgress, useHasActiveTimer } from "@/hooks/useDelayProgress";
import { formatCountdown } from "@/i18n/format";

/** Opens SOS, and leads back to the Delay timer while one is active. */
export function SosButton(): ReactNode {
  const { t } = useTranslation();
  const hasTimer = useHasActiveTimer();
  const remainingSeconds = useDelayProgress()?.remainingSeconds;
  const timerLabel = remainingSeconds
    ? t("sos.resume", { time: formatCountdown(remainingSeconds) })
    : t("sos.resumeEnded");
  return (
    <Button
      variant="sos"
      icon={hasTimer ? "timer" : "lifeBuoy"}
      label={hasTimer ? timerLabel : t("sos.title")}
      testID="sos-open"
      onPress={() => router.navigate("/sos")}
    />
  );
}
