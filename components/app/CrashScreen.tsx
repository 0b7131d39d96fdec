import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ExportRow } from "@/components/backup/ExportRow";
import { Button, Card, EmptyState, Screen } from "@/components/ui";
import { useAppState } from "@/hooks/useAppState";
import { AppColumn } from "./AppColumn";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const hasData = useAppState((state) => state.data !== null);
  return (
    <AppColumn>
      <Screen title={t("common.appName")}>
        <EmptyState icon="circleAlert" tone="warning" title={t("startup.crash.title")} body={t("startup.crash.body")}>
          <Button label={t("common.retry")} onPress={retry} />
        </EmptyState>
        {hasData && (
          <Card list>
            <ExportRow />
          </Card>
        )}
      </Screen>
    </AppColumn>
  );
}
