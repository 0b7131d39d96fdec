import type { ReactNode } from "react";
import { Button, Notice } from "@/components/ui";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { canMarkDay } from "@/domain/dayMarks";
import { goBack, leaveLinkRoute } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useAppContext, useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { setDayMark } from "@/store/dayActions";

export function SmokeFreeSheet(): ReactNode {
  const context = useAppContext();
  const today = useAppData((data) => data.summary.today);
  const mark = useAction(setDayMark, { repeat: "once" });
  const isDone = mark.status === "succeeded";
  const reason = !canMarkDay(today)
    ? t("errors.dayHasLogs")
    : today.isMarked && mark.status === "idle"
      ? t("smokeFree.alreadyMarked")
      : null;
  return (
    <Sheet
      title={t("smokeFree.title")}
      subtitle={t("smokeFree.subtitle")}
      error={mark.error}
      isDone={isDone}
      onClosed={isDone ? () => leaveLinkRoute(context) : goBack}
      actions={
        <Button
          grow
          label={t("smokeFree.confirm")}
          testID="dialog-confirm"
          disabled={reason !== null}
          onPress={() => mark.run(true)}
        />
      }
    >
      {reason && <Notice message={reason} />}
    </Sheet>
  );
}
