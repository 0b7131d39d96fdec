import { useCallback, useState, type ReactNode } from "react";
import { ErrorLogRow } from "@/components/failure/ErrorLogRow";
import { SosScreen } from "@/components/sos/SosScreen";
import { Button, Card, Dialog, EmptyState, Screen } from "@/components/ui";
import type { DatabaseOpenFailure } from "@/db/database";
import { useAction } from "@/hooks/useAction";
import { useBackAction } from "@/hooks/useBackAction";
import { t } from "@/i18n";
import { loadApp, replaceCorruptDatabase } from "@/store/lifecycleActions";

function QuarantineButton(): ReactNode {
  const replace = useAction(replaceCorruptDatabase);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="secondary" label={t("startup.setAside")} onPress={() => setIsConfirming(true)} />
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
    </>
  );
}

/** Explains why the database did not open. No navigator is mounted, so it renders SOS itself. */
export function StartupFailureScreen({ failure }: { failure: DatabaseOpenFailure }): ReactNode {
  const retry = useAction(loadApp);
  const [isSosOpen, setIsSosOpen] = useState(false);
  const closeSos = useCallback(() => setIsSosOpen(false), []);
  useBackAction(isSosOpen ? closeSos : null);

  if (isSosOpen) return <SosScreen onClose={closeSos} />;

  const footer = (
    <Button variant="sos" icon="lifeBuoy" label={t("sos.title")} testID="sos-open" onPress={() => setIsSosOpen(true)} />
  );
  return (
    <Screen title={t("common.appName")} footer={footer}>
      <EmptyState
        icon="circleAlert"
        tone="warning"
        title={t(`startup.${failure}.title`)}
        body={t(`startup.${failure}.body`)}
      >
        <Button label={t("common.retry")} onPress={retry.run} />
        {failure === "corrupt" && <QuarantineButton />}
      </EmptyState>
      <Card list>
        <ErrorLogRow />
      </Card>
    </Screen>
  );
}
