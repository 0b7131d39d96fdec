import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Column, Dialog, Text } from "@/components/ui";
import type { ActionState } from "@/hooks/useAction";
import { useAppData } from "@/hooks/useAppState";
import { formatMoney } from "@/i18n/format";
import type { Summary } from "@/types/history";

export type ChangedFigures = Pick<Summary, "streakDays" | "smokeFreeDays" | "saved" | "currency">;

interface ChangeDialogProps {
  after: ChangedFigures;
  action: ActionState;
  onConfirm(): void;
  onCancel(): void;
}

/** Shows the figures before and after a change. */
export function ChangeDialog({ after, ...props }: ChangeDialogProps): ReactNode {
  const { t } = useTranslation();
  const before = useAppData((data) => data.summary);
  const rows: [label: string, formatFigure: (figures: ChangedFigures) => string][] = [
    [t("profile.confirm.streak"), ({ streakDays }) => t("common.duration.days", { count: streakDays })],
    [t("home.saved"), ({ saved, currency }) => formatMoney(saved, currency)],
    [t("profile.confirm.smokeFreeDays"), ({ smokeFreeDays }) => String(smokeFreeDays)],
  ];
  if (props.action.status === "succeeded") return null;
  return (
    <Dialog title={t("profile.confirm.title")} confirmLabel={t("profile.confirm.action")} {...props}>
      {rows.map(([label, formatFigure]) => {
        const values = { before: formatFigure(before), after: formatFigure(after) };
        return (
          <Column key={label} gap="none">
            <Text variant="label">{label}</Text>
            <Text variant="strong">
              {t(`profile.confirm.${values.before === values.after ? "unchanged" : "change"}`, values)}
            </Text>
          </Column>
        );
      })}
    </Dialog>
  );
}
