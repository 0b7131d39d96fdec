import { useState, type ReactNode } from "react";
import { Platform } from "react-native";
import { Button, Card, ErrorMessage, ListRow, Notice, Row, SwitchIndicator } from "@/components/ui";
import { Field, TemporalInput } from "@/components/ui/form";
import { useAction } from "@/hooks/useAction";
import { useAppData, useAppState } from "@/hooks/useAppState";
import { t } from "@/i18n";
import {
  areNotificationsBlocked,
  openNotificationSettings,
  requestNotificationAccess,
} from "@/store/notificationAccess";
import { savePreferences } from "@/store/preferenceActions";

const isWeb = Platform.OS === "web";

function ReminderTimeField(): ReactNode {
  const storedTime = useAppData((data) => data.profile.reminderTime);
  const save = useAction(savePreferences, { repeat: "queue" });
  const [unsavedTime, setUnsavedTime] = useState<string | null>(null);
  const changeTime = async (reminderTime: string): Promise<void> => {
    setUnsavedTime(reminderTime);
    if (await save.run({ reminderTime })) setUnsavedTime((time) => (time === reminderTime ? null : time));
  };
  return (
    <Field label={t("settings.reminderTime")} hint={isWeb ? t("settings.webReminderHint") : null} error={save.error}>
      <Row>
        <TemporalInput
          mode="time"
          label={t("settings.reminderTime")}
          value={unsavedTime ?? storedTime}
          onChange={changeTime}
        />
      </Row>
    </Field>
  );
}

export function ReminderCard(): ReactNode {
  const isOn = useAppData((data) => data.profile.remindersOn);
  const isBlocked = useAppState(areNotificationsBlocked);
  const needsPermission = useAppState((state) => state.notificationAccess?.permission === "undetermined");
  const save = useAction(savePreferences);
  const requestAccess = useAction(requestNotificationAccess);
  const openSettings = useAction(openNotificationSettings, { fallbackError: "linkFailed" });
  return (
    <Card gap="sm">
      <ListRow
        role="switch"
        aria-checked={isOn}
        title={t("settings.dailyReminder")}
        detail={t("settings.dailyReminderHint")}
        trailing={<SwitchIndicator isOn={isOn} label={t(isOn ? "settings.on" : "settings.off")} />}
        onPress={() => save.run({ remindersOn: !isOn })}
      />
      {isOn && <ReminderTimeField />}
      {needsPermission && (
        <Button variant="tonal" label={t("settings.enableNotifications.request")} onPress={requestAccess.run} />
      )}
      {isBlocked && (
        <Notice icon="bellOff" tone="warning" message={t(`settings.enableNotifications.${isWeb ? "web" : "native"}`)} />
      )}
      {isBlocked && !isWeb && (
        <Button variant="tonal" label={t("settings.enableNotifications.action")} onPress={openSettings.run} />
      )}
      <ErrorMessage message={save.error ?? openSettings.error} />
    </Card>
  );
}
