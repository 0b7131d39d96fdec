import type { ReactNode } from "react";
import { ChipGroup, type IconName } from "@/components/ui";
import { Field } from "@/components/ui/form/Field";
import { t } from "@/i18n";
import { TRIGGERS, type Trigger } from "@/types/model";

export const TRIGGER_ICONS: Record<Trigger, IconName> = {
  stress: "zap",
  boredom: "hourglass",
  social: "users",
  coffee: "coffee",
  alcohol: "wine",
  afterMeal: "utensils",
  other: "ellipsis",
};

interface TriggerChipsProps {
  label: string;
  value: Trigger | null;
  /** Receives null when the selected chip is tapped again. */
  onChange(trigger: Trigger | null): void;
}

export function TriggerChips({ label, value, onChange }: TriggerChipsProps): ReactNode {
  return (
    <Field label={label}>
      <ChipGroup
        label={label}
        options={TRIGGERS.map((trigger) => ({
          value: trigger,
          label: t(`triggers.${trigger}`),
          icon: TRIGGER_ICONS[trigger],
        }))}
        value={value}
        onSelect={(trigger) => onChange(trigger === value ? null : trigger)}
      />
    </Field>
  );
}
