import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "@/components/ui/form";
import { Limits } from "@/constants/limits";
import { parseReflection } from "@/domain/inputs";

/** The `reflection` field of the surrounding form. */
export function ReflectionField(): ReactNode {
  const { t } = useTranslation();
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
