import { router } from "expo-router";
import { useMemo, useState, type ReactNode } from "react";
import { describeRetainedTotals } from "@/components/profile/changeLabels";
import { Dialog, Row } from "@/components/ui";
import { Field, TemporalInput } from "@/components/ui/form";
import { isRunCurrent } from "@/domain/quitAttempts";
import { parseRunRelapseDate } from "@/domain/unconfirmedDays";
import { tryParse } from "@/hooks/describeError";
import { useAppData } from "@/hooks/useAppState";
import { useQuery } from "@/hooks/useQuery";
import { t } from "@/i18n";
import { formatDate } from "@/i18n/format";
import { loadRelapseSummary } from "@/store/dayQueries";
import type { LocalDate } from "@/types/model";
import { useDayAnswer } from "./useDayAnswer";

/** Asks on which of `dates` smoking began again. Its title gives the totals that remain with that answer. */
export function RelapseDialog({ dates, onCancel }: { dates: LocalDate[]; onCancel(): void }): ReactNode {
  const answer = useDayAnswer(dates);
  const isCurrent = useAppData(({ summary }) => isRunCurrent(summary, dates));
  const [dateText, setDateText] = useState(dates[0]);
  const { value: relapseDate, error } = tryParse(() => parseRunRelapseDate(dateText, dates));
  const argument = useMemo(() => ({ dates, relapseDate: relapseDate ?? dates[0] }), [dates, relapseDate]);
  const preview = useQuery(loadRelapseSummary, { argument });
  if (preview.status === "loading") return null;

  const saveRelapse = async (): Promise<void> => {
    const isSaved = relapseDate !== null && (await answer.run({ type: "relapse", relapseDate }));
    if (isSaved && isCurrent) router.navigate("/profile/mode?reason=relapse");
  };
  return (
    <Dialog
      title={(preview.value && describeRetainedTotals(preview.value)) ?? t("dayQuestion.relapse.title")}
      body={t("dayQuestion.relapse.body")}
      confirmLabel={t("common.save")}
      action={answer}
      onConfirm={saveRelapse}
      onCancel={onCancel}
    >
      <Field
        label={t("dayQuestion.relapse.date")}
        hint={t("dayQuestion.relapse.hint", { lastDate: formatDate(dates[dates.length - 1]) })}
        error={error}
      >
        <Row>
          <TemporalInput mode="date" label={t("dayQuestion.relapse.date")} value={dateText} onChange={setDateText} />
        </Row>
      </Field>
    </Dialog>
  );
}
