import { useState, type ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Notice, RadioList, Text } from "@/components/ui";
import { getNow } from "@/domain/calendar";
import { parsePeriodPlan, type PeriodPlanInput } from "@/domain/inputs";
import { getLatestPeriod } from "@/domain/periods";
import { useAppData } from "@/hooks/useAppState";
import { formatDate } from "@/i18n/format";
import { MODES } from "@/types/model";
import { MODE_ICONS } from "./modeIcons";
import { PeriodPlanFields } from "./PeriodPlanFields";
import { ProfileChangeScreen } from "./ProfileChangeScreen";

/** With `answersAbsence`, the earlier period ends at the first absent date. */
export function ModeScreen({
  initialMode,
  answersAbsence,
}: {
  initialMode?: string;
  answersAbsence: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const latestMode = useAppData((data) => getLatestPeriod(data.history.periods).mode);
  const absenceFirstDate = useAppData((data) => data.device.absenceFirstDate);
  const [relapseDate] = useState((answersAbsence && absenceFirstDate) || undefined);
  const form = useForm<PeriodPlanInput>({
    mode: "all",
    defaultValues: {
      mode: MODES.find((mode) => mode === initialMode) ?? latestMode,
      quitDateTime: null,
      dailyTarget: "",
    },
  });
  const { field } = useController({ control: form.control, name: "mode" });
  const isNewPeriod = relapseDate !== undefined || field.value !== latestMode;

  return (
    <ProfileChangeScreen
      title={t("settings.mode")}
      form={form}
      canSave={isNewPeriod}
      buildChange={(values) => ({ type: "newPeriod", plan: parsePeriodPlan(values, getNow()), relapseDate })}
    >
      {relapseDate && <Notice message={t("profile.absenceIntro", { date: formatDate(relapseDate) })} />}
      <RadioList
        label={t("onboarding.question")}
        value={field.value}
        onSelect={field.onChange}
        options={MODES.map((value) => ({
          value,
          icon: MODE_ICONS[value],
          label: t(`modes.${value}.title`),
          detail: t(`modes.${value}.body`),
        }))}
      />
      {isNewPeriod ? <PeriodPlanFields /> : <Text variant="caption">{t("profile.currentMode")}</Text>}
    </ProfileChangeScreen>
  );
}
