import { router } from "expo-router";
import type { ReactNode } from "react";
import { ErrorLogRow } from "@/components/failure/ErrorLogRow";
import { Card, ListRow, Screen, Section } from "@/components/ui";
import { t } from "@/i18n";
import { DataSection } from "./DataSection";
import { ProfileRows } from "./ProfileRows";
import { ReminderCard } from "./ReminderCard";
import { ThemeCard } from "./ThemeCard";

export function SettingsScreen(): ReactNode {
  return (
    <Screen placement="tab" title={t("settings.title")}>
      <Section title={t("settings.profile")}>
        <ProfileRows />
      </Section>
      <Section title={t("settings.appearance")}>
        <ThemeCard />
      </Section>
      <Section title={t("settings.reminders")}>
        <ReminderCard />
      </Section>
      <DataSection />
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
          <ErrorLogRow />
        </Card>
      </Section>
    </Screen>
  );
}
