import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice } from "@/components/ui";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { goBack, openTab } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useAppData } from "@/hooks/useAppState";
import { setDayMark } from "@/store/logActions";

export function SmokeFreeSheet(): ReactNode {
  const { t } = useTranslation();
  const { hasSmoked, isMarked } = useAppData((data) => data.summary.today);
  const mark = useAction(setDayMark, { repeat: "once" });
  const isDone = mark.status === "succeeded";
  const reason = hasSmoked
    ? t("errors.dayHasLogs")
    : isMarked && mark.status === "idle"
      ? t("smokeFree.alreadyMarked")
      : null;
  return (
    <Sheet
      title={t("smokeFree.title")}
      subtitle={t("smokeFree.subtitle")}
      error={mark.error}
      isDone={isDone}
      onClosed={isDone ? () => openTab("/") : goBack}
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
