import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LogEffectNotice } from "@/components/log/LogEffectNotice";
import { Button, ErrorMessage, PromptCard, Row } from "@/components/ui";
import { Stepper } from "@/components/ui/form/Stepper";
import { Limits } from "@/constants/limits";
import { countDaysBetween, getNow } from "@/domain/calendar";
import { parseDailyTarget } from "@/domain/inputs";
import { previewEstimates } from "@/domain/logPreview";
import { getSuggestedEstimate } from "@/domain/unconfirmedDays";
import { tryParse } from "@/hooks/describeError";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { formatDate, formatDatePart } from "@/i18n/format";
import type { LocalDate } from "@/types/model";
import { useDayAnswer, type QuestionProps } from "./useDayAnswer";

// Save fills its line when a narrow window wraps the row.
const styles = StyleSheet.create({ save: { flexGrow: 1 } });

function describeQuestion(dates: LocalDate[], today: LocalDate): { title: string; body: string } {
  const [firstDate, lastDate] = [dates[0], dates[dates.length - 1]];
  if (dates.length > 1) {
    return {
      title: t("dayQuestion.reduce.titleForDates", { count: dates.length }),
      body: t("dayQuestion.reduce.bodyForDates", {
        firstDate: formatDate(firstDate, "short"),
        lastDate: formatDate(lastDate, "short"),
      }),
    };
  }
  const daysAgo = countDaysBetween(firstDate, today);
  const date = daysAgo < 7 ? formatDatePart(firstDate, "weekdayName") : formatDate(firstDate);
  const title = daysAgo === 1 ? t("dayQuestion.reduce.titleForYesterday") : t("dayQuestion.reduce.title", { date });
  return { title, body: t("dayQuestion.reduce.body") };
}

/** Asks how many cigarettes were smoked on each of the unconfirmed `dates` of reduce periods. */
export function ReduceQuestion({ dates, testID }: QuestionProps): ReactNode {
  const history = useAppData((data) => data.history);
  const summary = useAppData((data) => data.summary);
  const answer = useDayAnswer(dates);
  const [quantity, setQuantity] = useState(() => String(getSuggestedEstimate(summary, dates[dates.length - 1])));
  const { value: count, error } = tryParse(() => parseDailyTarget(quantity));
  const effect = useMemo(
    () => (count ? previewEstimates(history, summary, getNow(), dates, count) : null),
    [history, summary, dates, count]
  );
  return (
    <PromptCard {...describeQuestion(dates, summary.today.date)} testID={testID}>
      <Row wrap>
        <Button
          variant="outlined"
          label={t("dayQuestion.reduce.none")}
          onPress={() => answer.run({ type: "smokeFree" })}
        />
        <Stepper
          outlined
          label={t("dayQuestion.reduce.quantity", { count: dates.length })}
          value={quantity}
          onChange={setQuantity}
          max={Limits.maxCigarettesPerDay}
          isInvalid={error !== null}
        />
        <View style={styles.save}>
          <Button
            label={t("common.save")}
            disabled={error !== null}
            onPress={() => answer.run(count === 0 ? { type: "smokeFree" } : { type: "estimate", quantity })}
          />
        </View>
      </Row>
      <LogEffectNotice effect={effect} />
      <ErrorMessage message={error ?? answer.error} />
    </PromptCard>
  );
}
