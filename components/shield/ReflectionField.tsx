import type { ReactNode } from "react";
import { TextField } from "@/components/ui/form";
import { Limits } from "@/constants/limits";
import { parseReflection } from "@/domain/inputs";
import { t } from "@/i18n";

/** The `reflection` field of the surrounding form. */
export function ReflectionField(): ReactNode {
  return (
    <TextField
      name="reflection"
      label={t("shield.reflection.label")}
      hint={t("shield.reflection.hint")}
      parse={parseReflection}
      maxLength={Limits.maxReflectionLength}
      multiline
      numberOfLines={4}
    />
  );
}
