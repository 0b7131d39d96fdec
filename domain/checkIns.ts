import type { Summary } from "@/types/history";
import type { LocalDate } from "@/types/model";
import { countDaysBetween } from "./calendar";
import { isSavingPeriod } from "./periods";

const QUIT_ABSENCE_DAYS = 7;
const REDUCE_ABSENCE_DAYS = 3;
const SLIP_RUN_DAYS = 3;

export interface Absence {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

/** Returns the credited dates between `lastOpenedDate` and today, if there are enough to ask about. */
export function detectAbsence({ days }: Summary, lastOpenedDate: LocalDate): Absence | null {
  const firstIndex = Math.max(0, countDaysBetween(days[0].date, lastOpenedDate) + 1);
  const absentDays = days.slice(firstIndex, -1).filter((day) => isSavingPeriod(day.period));
  const reduceDayCount = absentDays.filter((day) => day.period?.mode === "reduce").length;
  if (absentDays.length < QUIT_ABSENCE_DAYS && reduceDayCount < REDUCE_ABSENCE_DAYS) return null;
  return { firstDate: absentDays[0].date, lastDate: absentDays[absentDays.length - 1].date };
}

/** Returns the first date of a run of 3 or more slip days in the current quit period that ends today or yesterday. */
export function findSlipRunStart({ days, today, mode }: Summary): LocalDate | null {
  if (mode !== "quit") return null;
  const endIndex = today.status === "slip" ? days.length : days.length - 1;
  let startIndex = endIndex;
  while (days[startIndex - 1]?.status === "slip" && days[startIndex - 1].period === today.period) startIndex--;
  return endIndex - startIndex >= SLIP_RUN_DAYS ? days[startIndex].date : null;
}
