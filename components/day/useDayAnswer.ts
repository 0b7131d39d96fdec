import { showUndoToast } from "@/hooks/showUndoToast";
import { useAction, type ActionState } from "@/hooks/useAction";
import { useAppContext } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { saveDayAnswer, undoDayAnswer, type DayAnswer } from "@/store/dayActions";
import type { LocalDate } from "@/types/model";

export interface QuestionProps {
  dates: LocalDate[];
  testID?: string;
}

interface DayAnswerAction extends ActionState {
  /** Resolves to whether `answer` was saved. */
  run(answer: DayAnswer): Promise<boolean>;
}

/** Saves an answer about the unconfirmed `dates`, and offers Undo in a toast. */
export function useDayAnswer(dates: LocalDate[]): DayAnswerAction {
  const context = useAppContext();
  const save = useAction(saveDayAnswer);
  const run = async (answer: DayAnswer): Promise<boolean> => {
    if (!(await save.run(dates, answer))) return false;
    const message = t(`dayQuestion.saved.${answer.type}`, { count: dates.length });
    showUndoToast(context, message, () => undoDayAnswer(context, dates));
    return true;
  };
  return { ...save, run };
}
