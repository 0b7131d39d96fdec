import { router } from "expo-router";
import type { ReactNode } from "react";
import { Card, ListRow } from "@/components/ui";
import { getLatestPeriod } from "@/domain/periods";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";

export function QuitInvitationCard(): ReactNode {
  if (useAppData((data) => getLatestPeriod(data.history.periods).mode) !== "contemplate") return null;
  return (
    <Card list>
      <ListRow
        icon="flag"
        title={t("home.invitation.title")}
        detail={t("home.invitation.detail")}
        onPress={() => router.navigate("/profile/mode?mode=quit")}
      />
    </Card>
  );
}
