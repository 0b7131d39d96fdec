import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ErrorMessage, PromptCard } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useAppData } from "@/hooks/useAppState";
import { formatDate } from "@/i18n/format";
import { confirmAbsence } from "@/store/profileActions";

export function AbsenceCard(): ReactNode {
  const { t } = useTranslation();
  const { absenceFirstDate, absenceLastDate } = useAppData((data) => data.device);
  const isReducing = useAppData((data) => data.summary.mode === "reduce");
  const confirm = useAction(confirmAbsence);
  if (!absenceFirstDate || !absenceLastDate) return null;

  const dates = { firstDate: formatDate(absenceFirstDate), lastDate: formatDate(absenceLastDate) };
  return (
    <PromptCard
      icon="calendarDays"
      tone="info"
      title={t("home.absence.title")}
      body={t(`home.absence.${isReducing ? "reduce" : "quit"}`, dates)}
    >
      <Button label={t("home.absence.confirm")} onPress={confirm.run} />
      <Button
        variant="secondary"
        label={t("home.absence.deny")}
        onPress={() => router.navigate("/profile/mode?reason=absence")}
      />
      <ErrorMessage message={confirm.error} />
    </PromptCard>
  );
}
