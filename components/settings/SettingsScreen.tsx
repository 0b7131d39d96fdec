import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EraseRow } from "@/components/backup/EraseRow";
import { ExportRow } from "@/components/backup/ExportRow";
import { RestoreRow } from "@/components/backup/RestoreRow";
import { Card, ListRow, Screen, Section } from "@/components/ui";
import { PlanRows } from "./PlanRows";
import { ReminderCard } from "./ReminderCard";
import { ThemeCard } from "./ThemeCard";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen placement="tab" title={t("settings.title")}>
      <Section title={t("settings.plan")}>
        <PlanRows />
      </Section>
      <Section title={t("settings.appearance")}>
        <ThemeCard />
      </Section>
      <Section title={t("settings.reminders")}>
        <ReminderCard />
      </Section>
      <Section title={t("settings.data")}>
        <Card list>
          <ExportRow />
          <RestoreRow />
          <EraseRow />
        </Card>
      </Section>
      <Section title={t("settings.about")}>
        <Card list>
          <ListRow
            icon="info"
            title={t("help.title")}
            detail={t("settings.helpHint")}
            onPress={() => router.navigate("/help")}
          />
          <ListRow
            icon="heart"
            title={t("support.title")}
            detail={t("settings.supportHint")}
            onPress={() => router.navigate("/support")}
          />
        </Card>
      </Section>
    </Screen>
  );
}
