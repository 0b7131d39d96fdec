import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Text } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { saveShieldProgress } from "@/store/shieldActions";
import { ActivityCard, type ActivityProps } from "./ActivityCard";

export function WalkActivity({ slipDate, progress }: ActivityProps): ReactNode {
  const { t } = useTranslation();
  const save = useAction(saveShieldProgress);
  return (
    <ActivityCard title={t("shield.walk.title")} isDone={progress.walkDone} error={save.error}>
      <Text color="onSurfaceVariant">{t("shield.walk.body")}</Text>
      <Button
        variant="tonal"
        icon="footprints"
        label={t("shield.walk.confirm")}
        onPress={() => save.run(slipDate, { walkDone: true })}
      />
    </ActivityCard>
  );
}
