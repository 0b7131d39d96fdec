import type { ReactNode } from "react";
import { Column, Dialog, Text } from "@/components/ui";
import type { ChangeEffects } from "@/domain/changeEffects";
import type { ActionState } from "@/hooks/useAction";
import { t } from "@/i18n";
import { formatMoney } from "@/i18n/format";
import type { Summary } from "@/types/history";
import { describeEffects, describeRetainedTotals } from "./changeLabels";

export type ChangedFigures = Pick<Summary, "streakDays" | "smokeFreeDays" | "saved" | "spent" | "currency">;

interface ChangeDialogProps {
  before: ChangedFigures;
  after: ChangedFigures;
  effects?: ChangeEffects;
  action: ActionState;
  onConfirm(): void;
  onCancel(): void;
}

/** Shows the figures before and after a change, and whatever else it replaces or hides. */
export function ChangeDialog({ before, after, effects, ...props }: ChangeDialogProps): ReactNode {
  const rows: [label: string, formatFigure: (figures: ChangedFigures) => string][] = [
    [t("profile.confirm.streak"), ({ streakDays }) => t("common.duration.days", { count: streakDays })],
    [t("profile.confirm.saved"), ({ saved, currency }) => formatMoney(saved, currency)],
    [t("profile.confirm.spent"), ({ spent, currency }) => formatMoney(spent, currency)],
    [t("profile.confirm.smokeFreeDays"), ({ smokeFreeDays }) => String(smokeFreeDays)],
  ];
  if (props.action.status === "succeeded") return null;
  return (
    <Dialog
      title={(effects?.endsAttempt && describeRetainedTotals(after)) || t("profile.confirm.title")}
      confirmLabel={t("profile.confirm.action")}
      {...props}
    >
      {rows.map(([label, formatFigure]) => {
        const values = { before: formatFigure(before), after: formatFigure(after) };
        return (
          values.before !== values.after && (
            <Column key={label} gap="none">
              <Text variant="label">{label}</Text>
              <Text variant="strong">{t("profile.confirm.change", values)}</Text>
            </Column>
          )
        );
      })}
      {effects &&
        describeEffects(effects).map((sentence) => (
          <Text key={sentence} color="onSurfaceVariant">
            {sentence}
          </Text>
        ))}
    </Dialog>
  );
}
