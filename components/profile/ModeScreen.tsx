import { useState, type ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { PromptCard, RadioList, Text } from "@/components/ui";
import { FormScreen } from "@/components/ui/form";
import { toLocalDate } from "@/domain/calendar";
import { parseApproach, toDateTimeInput, type ApproachInput } from "@/domain/inputs";
import { findResumableQuitAt, getLatestPeriod } from "@/domain/periods";
import { getLoggedAverage } from "@/domain/smokingPattern";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { formatDate, formatNumber } from "@/i18n/format";
import { MODES } from "@/types/model";
import { ApproachFields } from "./ApproachFields";
import { describeRetainedTotals } from "./changeLabels";
import { MODE_ICONS } from "./modeIcons";
import { useProfileChange } from "./useProfileChange";

/** With `followsRelapse`, the screen asks what comes next, and stopping again starts a new attempt. */
export function ModeScreen({
  initialMode,
  followsRelapse,
}: {
  initialMode?: string;
  followsRelapse: boolean;
}): ReactNode {
  const { history, summary } = useAppData((data) => data);
  const { mode: latestMode, startDate } = getLatestPeriod(history.periods);
  const [resumableQuitAt] = useState(() => findResumableQuitAt(history.storedPeriods, summary.today.date));
  const form = useForm<ApproachInput>({
    mode: "all",
    defaultValues: {
      mode: MODES.find((mode) => mode === initialMode) ?? latestMode,
      quitDateTime: resumableQuitAt === null ? null : toDateTimeInput(resumableQuitAt),
      dailyTarget: "",
    },
  });
  const { field } = useController({ control: form.control, name: "mode" });
  const { action, requestChange, dialog } = useProfileChange();
  const [usesAverage, setUsesAverage] = useState(false);

  // Only a clock that ran ahead starts a period other than a quit attempt after today.
  const isMisdated = latestMode !== "quit" && startDate > summary.today.date;
  const isNewPeriod = followsRelapse || isMisdated || field.value !== latestMode;
  const { baselinePerDay } = summary.today.price;
  const average =
    (latestMode === "contemplate" && field.value !== latestMode && getLoggedAverage(summary)) || baselinePerDay;
  const saveApproach = (values: ApproachInput): void =>
    requestChange((now) => ({
      type: "newPeriod",
      approach: parseApproach(values, now),
      baselinePerDay: usesAverage ? average : undefined,
    }));

  return (
    <FormScreen
      title={t(followsRelapse ? "profile.nextTitle" : "profile.modeTitle")}
      form={form}
      action={action}
      canSave={isNewPeriod}
      onSave={saveApproach}
    >
      {followsRelapse && (
        <PromptCard
          icon="heart"
          tone="primary"
          title={describeRetainedTotals(summary) ?? t("profile.relapseTitle")}
          body={t("profile.relapseBody")}
        />
      )}
      <RadioList
        label={t(followsRelapse ? "profile.nextQuestion" : "profile.modeQuestion")}
        value={field.value}
        onSelect={field.onChange}
        options={MODES.map((value) => ({
          value,
          icon: MODE_ICONS[value],
          label: t(`modes.${value}.title`),
          detail: t(`modes.${value}.body`),
        }))}
      />
      {isNewPeriod ? <ApproachFields /> : <Text variant="caption">{t("profile.currentMode")}</Text>}
      {resumableQuitAt && field.value === "quit" && (
        <Text variant="caption">{t("profile.resumeHint", { date: formatDate(toLocalDate(resumableQuitAt)) })}</Text>
      )}
      {average !== baselinePerDay && (
        <RadioList
          label={t("profile.baseline.question")}
          value={usesAverage}
          onSelect={setUsesAverage}
          options={[
            {
              value: true,
              label: t("profile.baseline.perDay", { amount: formatNumber(average) }),
              detail: t("profile.baseline.logged"),
            },
            {
              value: false,
              label: t("profile.baseline.perDay", { amount: formatNumber(baselinePerDay) }),
              detail: t("profile.baseline.entered"),
            },
          ]}
        />
      )}
      {dialog}
    </FormScreen>
  );
}
