import { useNavigation } from "expo-router";
import { CommonActions } from "expo-router/react-navigation";
import type { ReactNode } from "react";
import { Button } from "@/components/ui";
import { isEpisodeExpired } from "@/domain/cravingEpisode";
import { useAppState, useClock } from "@/hooks/useAppState";
import { useRemainingSeconds } from "@/hooks/useDelayProgress";
import { t } from "@/i18n";
import { formatCountdown } from "@/i18n/format";

/** Opens SOS, and shows the Delay timer until its episode expires. */
export function SosButton({ testID = "sos-open" }: { testID?: string }): ReactNode {
  // `router.navigate` would first render the navigation container and parse the path.
  const navigation = useNavigation();
  const timedEpisode = useAppState(({ craving }) => (craving.episode?.timerEndsAt ? craving.episode : null));
  const hasTimer = useClock((nowMs) => timedEpisode !== null && !isEpisodeExpired(timedEpisode, nowMs));
  const remainingSeconds = useRemainingSeconds();
  const timerLabel = remainingSeconds
    ? t("sos.resume", { time: formatCountdown(remainingSeconds) })
    : t("sos.resumeEnded");
  return (
    <Button
      variant="sos"
      icon={hasTimer ? "timer" : "lifeBuoy"}
      label={hasTimer ? timerLabel : t("sos.title")}
      testID={testID}
      onPress={() => navigation.dispatch(CommonActions.navigate("sos"))}
    />
  );
}
