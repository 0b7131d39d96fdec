import { Limits } from "@/constants/limits";
import type { DayQuestion, DayRecord, Summary } from "@/types/history";
import type { DateRange, LocalDate } from "@/types/model";
import type { UserData } from "@/types/userData";
import { addDays } from "./calendar";
import { findDayRecord } from "./dayStatus";
import { RuleError } from "./errors";
import { parseDate } from "./inputs";
import { getRecentAverage } from "./lungScore";

const MIN_QUIT_RUN_DAYS = 7;

/** Returns `ranges` itself when it already contains `date`. */
export function addDateToRanges(ranges: DateRange[], date: LocalDate): DateRange[] {
  if (ranges.some(({ firstDate, lastDate }) => firstDate <= date && date <= lastDate)) return ranges;
  const earlier = ranges.filter(({ firstDate }) => firstDate < date);
  const later = ranges.slice(earlier.length);
  const extended = earlier.at(-1)?.lastDate === addDays(date, -1) ? earlier.pop() : undefined;
  return [...earlier, { firstDate: extended?.firstDate ?? date, lastDate: date }, ...later];
}

/**
 * Records that the app is open on `today`. A date before the latest opened one means that the clock is wrong now or
 * was then, so it is provisional: it counts only if the next opened date is another such date, and a later one.
 */
export function recordOpenedDate(data: UserData, today: LocalDate): UserData {
  const { history, device } = data;
  const rangesWithToday = addDateToRanges(history.openedRanges, today);
  const isProvisional = rangesWithToday !== history.openedRanges && rangesWithToday.at(-1)?.lastDate !== today;
  const previousDate = device.provisionalOpenedDate;
  if (!isProvisional) {
    return {
      ...data,
      history: rangesWithToday === history.openedRanges ? history : { ...history, openedRanges: rangesWithToday },
      device: previousDate === null ? device : { ...device, provisionalOpenedDate: null },
    };
  }
  if (previousDate === today) return data;
  return {
    ...data,
    history:
      previousDate !== null && previousDate < today
        ? { ...history, openedRanges: addDateToRanges(history.openedRanges, previousDate) }
        : history,
    device: { ...device, provisionalOpenedDate: today },
  };
}

function hasRecord(day: DayRecord): boolean {
  return day.count > 0 || day.isMarked || day.isExcluded;
}

function listQuitRuns(pastDays: DayRecord[], openedRanges: DateRange[]): DayRecord[][] {
  const runs: DayRecord[][] = [[]];
  let rangeIndex = 0;
  for (const day of pastDays) {
    const { date, period } = day;
    while (rangeIndex < openedRanges.length && openedRanges[rangeIndex].lastDate < date) rangeIndex++;
    const wasOpened = rangeIndex < openedRanges.length && openedRanges[rangeIndex].firstDate <= date;
    const run = runs[runs.length - 1];
    if (period?.mode === "quit" && !wasOpened && !hasRecord(day) && date > period.enteredDate) run.push(day);
    else if (run.length > 0) runs.push([]);
  }
  return runs.filter((run) => run.length >= MIN_QUIT_RUN_DAYS);
}

/** Sets `isUnconfirmed` in `days`, and returns the questions that would confirm those dates. */
export function flagUnconfirmedDays(days: DayRecord[], openedRanges: DateRange[]): DayQuestion[] {
  const pastDays = days.slice(0, -1);
  const createQuestion = (mode: DayQuestion["mode"], questionDays: DayRecord[]): DayQuestion => {
    for (const day of questionDays) day.isUnconfirmed = true;
    return { mode, dates: questionDays.map((day) => day.date) };
  };
  return [
    ...listQuitRuns(pastDays, openedRanges).map((run) => createQuestion("quit", run)),
    createQuestion(
      "reduce",
      pastDays.filter((day) => day.period?.mode === "reduce" && !hasRecord(day))
    ),
  ].filter(({ dates }) => dates.length > 0);
}

/** Returns the count with which to prefill the question about the reduce date `date`: the average, or else the target. */
export function getSuggestedEstimate({ days }: Summary, date: LocalDate): number {
  const day = findDayRecord(days, date) ?? days[days.length - 1];
  const count = getRecentAverage(days, days.length - 1, day.period) ?? day.target ?? day.price.baselinePerDay;
  return Math.min(Limits.maxCigarettesPerDay, Math.max(1, Math.round(count)));
}

/** Parses the date on which smoking began again, which lies in the run `dates`. */
export function parseRunRelapseDate(text: string, dates: LocalDate[]): LocalDate {
  const [firstDate, lastDate] = [dates[0], dates[dates.length - 1]];
  if (parseDate(text) < firstDate || text > lastDate)
    throw new RuleError("dateOutsideRun", { text, firstDate, lastDate });
  return text;
}
