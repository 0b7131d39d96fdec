import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button, EmptyState, Screen } from "@/components/ui";
import { useAppState } from "@/hooks/useAppState";
import { t } from "@/i18n";

export function NotFoundScreen(): ReactNode {
  const hasProfile = useAppState((state) => state.data !== null);
  return (
    <Screen title={t("common.appName")}>
      <EmptyState icon="compass" title={t("common.notFound.title")} body={t("common.notFound.body")}>
        <Button
          label={t("common.notFound.action")}
          onPress={() => router.dismissTo(hasProfile ? "/" : "/onboarding")}
        />
      </EmptyState>
    </Screen>
  );
}
