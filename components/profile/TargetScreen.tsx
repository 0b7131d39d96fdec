import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { parseDailyTarget, type PeriodPlanInput } from "@/domain/inputs";
import { getLatestTarget } from "@/domain/revisions";
import { useAppData } from "@/hooks/useAppState";
import { PeriodPlanFields } from "./PeriodPlanFields";
import { ProfileChangeScreen } from "./ProfileChangeScreen";

export function TargetScreen(): ReactNode {
  const { t } = useTranslation();
  const target = useAppData((data) => getLatestTarget(data.history.revisions));
  const form = useForm<PeriodPlanInput>({
    mode: "all",
    defaultValues: { mode: "reduce", quitDateTime: null, dailyTarget: String(target ?? "") },
  });
  return (
    <ProfileChangeScreen
      title={t("fields.dailyTarget")}
      form={form}
      buildChange={(values) => ({ type: "target", dailyTarget: parseDailyTarget(values.dailyTarget) })}
    >
      <PeriodPlanFields />
    </ProfileChangeScreen>
  );
}
