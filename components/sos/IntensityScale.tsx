import type { ReactNode } from "react";
import { ChipGroup, Row, Text } from "@/components/ui";
import { Field } from "@/components/ui/form/Field";
import { Limits } from "@/constants/limits";
import { t } from "@/i18n";

const OPTIONS = Array.from({ length: Limits.maxIntensity }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

interface IntensityScaleProps {
  label: string;
  value: number | null;
  /** Receives null when the selected step is tapped again. */
  onChange(intensity: number | null): void;
}

export function IntensityScale({ label, value, onChange }: IntensityScaleProps): ReactNode {
  return (
    <Field label={label}>
      <ChipGroup
        equalWidth
        label={label}
        options={OPTIONS}
        value={value}
        onSelect={(step) => onChange(step === value ? null : step)}
      />
      <Row spread>
        <Text variant="caption">{t("sos.intensity.low")}</Text>
        <Text variant="caption">{t("sos.intensity.high")}</Text>
      </Row>
    </Field>
  );
}
