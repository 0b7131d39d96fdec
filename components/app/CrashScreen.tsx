import type { ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { ExportRow } from "@/components/backup/ExportRow";
import { ErrorLogRow } from "@/components/failure/ErrorLogRow";
import { Button, Card, EmptyState, Screen } from "@/components/ui";
import { useAppContext, useAppState } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { AppColumn } from "./AppColumn";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const hasData = useAppState((state) => state.data !== null);
  const { logger } = useAppContext().services;
  useEffect(() => logger.logError("render", error), [logger, error]);
  return (
    <AppColumn>
      <Screen title={t("common.appName")}>
        <EmptyState icon="circleAlert" tone="warning" title={t("startup.crash.title")} body={t("startup.crash.body")}>
          <Button label={t("common.retry")} onPress={retry} />
        </EmptyState>
        <Card list>
          {hasData && <ExportRow />}
          <ErrorLogRow />
        </Card>
      </Screen>
    </AppColumn>
  );
}
