import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Dialog, EmptyState, Screen } from "@/components/ui";
import type { DatabaseOpenFailure } from "@/db/database";
import { useAction } from "@/hooks/useAction";
import { loadApp, replaceCorruptDatabase } from "@/store/lifecycleActions";

export function StartupFailureScreen({ failure }: { failure: DatabaseOpenFailure }): ReactNode {
  const { t } = useTranslation();
  const retry = useAction(loadApp);
  const replace = useAction(replaceCorruptDatabase);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen title={t("common.appName")}>
      <EmptyState
        icon="circleAlert"
        tone="warning"
        title={t(`startup.${failure}.title`)}
        body={t(`startup.${failure}.body`)}
      >
        <Button label={t("common.retry")} onPress={retry.run} />
        {failure === "corrupt" && (
          <Button variant="secondary" label={t("startup.setAside")} onPress={() => setIsConfirming(true)} />
        )}
      </EmptyState>
      {isConfirming && (
        <Dialog
          title={t("startup.setAsideTitle")}
          body={t("startup.setAsideBody")}
          confirmLabel={t("startup.setAsideConfirm")}
          action={replace}
          onConfirm={replace.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
