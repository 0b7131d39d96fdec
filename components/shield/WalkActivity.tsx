import type { ReactNode } from "react";
import { Button } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { t } from "@/i18n";
import { saveShieldProgress } from "@/store/shieldActions";
import { ActivityCard, type ActivityProps } from "./ActivityCard";

export function WalkActivity({ slipDate, progress: { walkDone } }: ActivityProps): ReactNode {
  const save = useAction(saveShieldProgress);
  return (
    <ActivityCard
      icon="footprints"
      title={t("shield.walk.title")}
      detail={t("shield.walk.body")}
      isDone={walkDone}
      error={save.error}
    >
      {!walkDone && (
        <Button
          variant="tonal"
          label={t("shield.walk.confirm")}
          onPress={() => save.run(slipDate, { walkDone: true })}
        />
      )}
    </ActivityCard>
  );
}
