import { useState, type ReactNode } from "react";
import { Button, ErrorMessage, PromptCard, Row } from "@/components/ui";
import { t } from "@/i18n";
import { describeDateRange } from "./dayLabels";
import { RelapseDialog } from "./RelapseDialog";
import { useDayAnswer, type QuestionProps } from "./useDayAnswer";

/** Asks whether `dates`, one unconfirmed run of a quit period, were smoke-free. */
export function QuitQuestion({ dates, testID }: QuestionProps): ReactNode {
  const answer = useDayAnswer(dates);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <PromptCard
      title={t("dayQuestion.quit.title", { count: dates.length })}
      body={t("dayQuestion.quit.body", { dates: describeDateRange(dates[0], dates[dates.length - 1]) })}
      testID={testID}
    >
      <Row wrap>
        <Button grow variant="outlined" label={t("dayQuestion.quit.relapse")} onPress={() => setIsDialogOpen(true)} />
        <Button
          grow
          variant="outlined"
          label={t("dayQuestion.quit.smokeFree")}
          onPress={() => answer.run({ type: "smokeFree" })}
        />
      </Row>
      <ErrorMessage message={answer.error} />
      {isDialogOpen && <RelapseDialog dates={dates} onCancel={() => setIsDialogOpen(false)} />}
    </PromptCard>
  );
}
