import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button, PromptCard, Row } from "@/components/ui";
import { t } from "@/i18n";

interface DismissibleProps {
  onDismiss(): void;
}

export function SlipRunCard({ onDismiss }: DismissibleProps): ReactNode {
  return (
    <PromptCard icon="compass" title={t("home.slipRun.title")} body={t("home.slipRun.body")} testID="slip-run">
      <Row wrap>
        <Button
          grow
          variant="outlined"
          label={t("home.slipRun.newDate")}
          onPress={() => router.navigate("/profile/quit-date?intent=newAttempt")}
        />
        <Button
          grow
          variant="outlined"
          label={t("home.slipRun.reduce")}
          onPress={() => router.navigate("/profile/mode?mode=reduce")}
        />
      </Row>
      <Button variant="plain" label={t("home.slipRun.dismiss")} onPress={onDismiss} />
    </PromptCard>
  );
}

export function ShieldExpiredCard({ onDismiss }: DismissibleProps): ReactNode {
  return (
    <PromptCard
      icon="sprout"
      title={t("home.shieldExpired.title")}
      body={t("home.shieldExpired.body")}
      testID="shield-expired"
      onDismiss={onDismiss}
    />
  );
}
