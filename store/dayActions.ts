import { generateId } from "@/db/generateId";
import { deleteLogsByDates } from "@/db/logQueries";
import { repositories } from "@/db/repositories";
import { canMarkDay, removeMarks, setMarks } from "@/domain/dayMarks";
import { findDayRecord, getDayRecord } from "@/domain/dayStatus";
import { RuleError } from "@/domain/errors";
import { parsePastDate } from "@/domain/inputs";
import { parseLog } from "@/domain/logs";
import { parseRunRelapseDate } from "@/domain/unconfirmedDays";
import type { Summary } from "@/types/history";
import type { LocalDate } from "@/types/model";
import type { AppContext, AppData } from "./appContext";
import { commitPatch, previewPatch, type Patch, type WriteScope } from "./commit";
import { reloadLogData } from "./logActions";

export type DayAnswer =
  | { type: "smokeFree" }
  | { type: "estimate"; quantity: string }
  /** The dates before `relapseDate` were smoke-free, and the others become untracked. */
  | { type: "relapse"; relapseDate: string };

export function writeDayMark(
  { data: { history, summary }, today }: WriteScope,
  isMarked: boolean,
  date = today
): Patch {
  if (!isMarked) return { history: { ...history, marks: removeMarks(history.marks, [date]) } };
  const day = getDayRecord(history, summary, parsePastDate(date, today));
  if (!canMarkDay(day)) throw new RuleError("dayHasLogs", { date, cigaretteCount: day.count });
  return { history: { ...history, marks: setMarks(history.marks, [date], "smokeFree", today) } };
}

/** `date` defaults to the date of the tap. */
export function setDayMark(context: AppContext, isMarked: boolean, date?: LocalDate): Promise<AppData> {
  return commitPatch(context, (scope) => writeDayMark(scope, isMarked, date));
}

/** Skips each of `askedDates` that is no longer unconfirmed, so that a repeated answer adds nothing. */
async function writeDayAnswer(scope: WriteScope, askedDates: LocalDate[], answer: DayAnswer): Promise<Patch> {
  const { transaction, data, now, today } = scope;
  const { history, summary } = data;
  const dates = askedDates.filter((date) => findDayRecord(summary.days, date)?.isUnconfirmed);
  if (answer.type === "estimate") {
    const idPrefix = await generateId(transaction);
    const estimates = dates.map((date, index) => {
      const input = {
        dateTime: { date, time: "00:00" },
        trigger: null,
        note: "",
        quantity: answer.quantity,
        isEstimate: true,
      };
      return { ...parseLog(input, history.prices, now), id: `${idPrefix}-${index}` };
    });
    await repositories.cigaretteLogs.insertRows(transaction, estimates);
    return reloadLogData(scope, history, dates);
  }
  const relapseDate = answer.type === "relapse" ? parseRunRelapseDate(answer.relapseDate, askedDates) : today;
  const marks = setMarks(history.marks, dates, "smokeFree", today);
  return {
    history: {
      ...history,
      marks: setMarks(
        marks,
        dates.filter((date) => date >= relapseDate),
        "untracked",
        today
      ),
    },
  };
}

export function saveDayAnswer(context: AppContext, dates: LocalDate[], answer: DayAnswer): Promise<AppData> {
  return commitPatch(context, (scope) => writeDayAnswer(scope, dates, answer));
}

export async function previewDayAnswer(context: AppContext, dates: LocalDate[], answer: DayAnswer): Promise<Summary> {
  return (await previewPatch(context, (scope) => writeDayAnswer(scope, dates, answer))).after.summary;
}

/** Reverses `saveDayAnswer`: removes the marks and estimates of `dates`. */
export function undoDayAnswer(context: AppContext, dates: LocalDate[]): Promise<AppData> {
  return commitPatch(context, async (scope) => {
    const { history } = scope.data;
    await deleteLogsByDates(scope.transaction, dates, "estimates");
    return reloadLogData(scope, { ...history, marks: removeMarks(history.marks, dates) }, dates);
  });
}
