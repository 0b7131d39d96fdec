import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, PromptCard } from "@/components/ui";
import { getLatestPeriod } from "@/domain/periods";
import { useAppData } from "@/hooks/useAppState";

export function QuitInvitationCard(): ReactNode {
  const { t } = useTranslation();
  if (useAppData((data) => getLatestPeriod(data.history.periods).mode) !== "contemplate") return null;
  return (
    <PromptCard icon="flag" title={t("home.contemplate.title")} body={t("home.contemplate.body")}>
      <Button
        variant="tonal"
        label={t("home.contemplate.action")}
        onPress={() => router.navigate("/profile/mode?mode=quit")}
      />
    </PromptCard>
  );
}
