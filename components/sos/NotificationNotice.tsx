import type { ReactNode } from "react";
import { Button, Notice } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useAppState } from "@/hooks/useAppState";
import { useTimerStatus } from "@/hooks/useDelayProgress";
import { t } from "@/i18n";
import { areNotificationsBlocked, openExactAlarmSettings } from "@/store/notificationAccess";

/** While the timer runs, says if its notification is blocked or may be late. */
export function NotificationNotice(): ReactNode {
  const isBlocked = useAppState(areNotificationsBlocked);
  const lacksExactAlarms = useAppState(
    ({ notificationAccess }) => notificationAccess?.permission === "granted" && notificationAccess.lacksExactAlarms
  );
  const openSettings = useAction(openExactAlarmSettings, { fallbackError: "linkFailed" });
  if (useTimerStatus() !== "running") return null;
  if (isBlocked) return <Notice icon="bellOff" tone="neutral" message={t("sos.delay.notificationsOff")} />;
  if (!lacksExactAlarms) return null;
  return (
    <>
      <Notice icon="clock" message={openSettings.error ?? t("sos.delay.exactAlarm")} />
      <Button variant="tonal" label={t("sos.delay.exactAlarmAction")} onPress={openSettings.run} />
    </>
  );
}
