import type { DayRecord, Summary } from "@/types/history";
import type { LocalDate, ShieldAttempt } from "@/types/model";
import { HOUR_MS } from "./calendar";
import { findDayRecord } from "./dayStatus";

const MAX_SLIP_GAP_MS = 6 * HOUR_MS;
const SLIP_RUN_DAYS = 3;

/** True when `day` ends a night that began on `previous`. */
function continuesSlip(day: DayRecord, previous: DayRecord | undefined): boolean {
  if (day.period?.mode !== "quit" || previous?.period !== day.period || previous.slipDate !== previous.date)
    return false;
  return (
    day.lastAt !== null &&
    previous.lastAt !== null &&
    Date.parse(day.lastAt) - Date.parse(previous.lastAt) <= MAX_SLIP_GAP_MS
  );
}

/**
 * Sets `slipDate` on each slip in `days`, and the status "shielded" where a completed attempt covers it.
 * Returns one completion date per shielded slip.
 */
export function applyShields(days: DayRecord[], attempts: ShieldAttempt[]): LocalDate[] {
  const slipDays: DayRecord[] = [];
  days.forEach((day, index) => {
    if (day.status !== "slip") return;
    day.slipDate = continuesSlip(day, days[index - 1]) ? days[index - 1].date : day.date;
    slipDays.push(day);
  });
  const completedDatesBySlip = new Map<LocalDate | null, LocalDate>();
  for (const { slipDate, completedDate } of attempts) {
    const firstDate = findDayRecord(days, slipDate)?.slipDate;
    if (firstDate && completedDate && !completedDatesBySlip.has(firstDate))
      completedDatesBySlip.set(firstDate, completedDate);
  }
  for (const day of slipDays) if (completedDatesBySlip.has(day.slipDate)) day.status = "shielded";
  return [...completedDatesBySlip.values()];
}

/** Returns the first date of a run of 3 or more slip days in the current quit period that ends today or yesterday. */
export function findSlipRunStart({ days, today, mode }: Summary): LocalDate | null {
  if (mode !== "quit") return null;
  const endIndex = today.status === "slip" ? days.length : days.length - 1;
  let startIndex = endIndex;
  while (days[startIndex - 1]?.status === "slip" && days[startIndex - 1].period === today.period) startIndex--;
  return endIndex - startIndex >= SLIP_RUN_DAYS ? days[startIndex].date : null;
}
