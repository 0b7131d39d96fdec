import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { TextField } from "@/components/ui/form";
import { getNow } from "@/domain/calendar";
import { parseApproach, parseDailyTarget, type ApproachInput } from "@/domain/inputs";
import { getTargetStartDate } from "@/domain/targets";
import { tryParse } from "@/hooks/describeError";
import { useAppState } from "@/hooks/useAppState";
import { t } from "@/i18n";
import type { Approach } from "@/types/model";
import { QuitDateField } from "./QuitDateField";

function parseApproachFields(values: ApproachInput): Approach {
  return parseApproach(values, getNow());
}

/** The one question that the form's `mode` needs: a quit date, a daily target or nothing. */
export function ApproachFields(): ReactNode {
  const [mode, targetText] = useWatch<ApproachInput, ["mode", "dailyTarget"]>({ name: ["mode", "dailyTarget"] });
  const target = tryParse(() => parseDailyTarget(targetText)).value;
  const hintKey = useAppState(({ data }) => {
    if (!data || target === null) return "fields.dailyTargetHint";
    const today = data.summary.today.date;
    return getTargetStartDate(data.history, target, today) === today
      ? "profile.targetStartsToday"
      : "profile.targetStartsTomorrow";
  });

  if (mode === "quit") return <QuitDateField label={t("fields.quitDate")} parse={parseApproachFields} />;
  if (mode === "contemplate") return null;
  return (
    <TextField<ApproachInput>
      name="dailyTarget"
      label={t("fields.dailyTarget")}
      hint={t(hintKey)}
      inputMode="numeric"
      parse={(_, values) => parseApproachFields(values)}
    />
  );
}
