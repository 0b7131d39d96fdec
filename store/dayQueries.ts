/** Reads for the screens about single days. */
import { selectLogsByDates } from "@/db/logQueries";
import { addDays } from "@/domain/calendar";
import { findDayRecord } from "@/domain/dayStatus";
import type { EditedLog } from "@/domain/logPreview";
import type { Summary } from "@/types/history";
import type { CigaretteLog, LocalDate, Trigger } from "@/types/model";
import { getDatabase, requireData, type AppContext } from "./appContext";
import { previewDayAnswer } from "./dayActions";
import { loadLog, loadLogsByDate } from "./queries";

export function loadLogsByDates(context: AppContext, dates: LocalDate[]): Promise<CigaretteLog[]> {
  return selectLogsByDates(getDatabase(context), dates);
}

export function loadRelapseSummary(
  context: AppContext,
  { dates, relapseDate }: { dates: LocalDate[]; relapseDate: LocalDate }
): Promise<Summary> {
  return previewDayAnswer(context, dates, { type: "relapse", relapseDate });
}

export async function loadEditedLog(context: AppContext, logId: string): Promise<EditedLog | null> {
  const log = await loadLog(context, logId);
  return log && { log, dateLogs: await loadLogsByDate(context, log.localDate) };
}

/** Returns the last trigger that was given for the slip that began on `slipDate`. */
export async function loadSlipTrigger(context: AppContext, slipDate: LocalDate): Promise<Trigger | null> {
  const { days } = requireData(context.store.getState()).summary;
  const dates = [slipDate, addDays(slipDate, 1)].filter((date) => findDayRecord(days, date)?.slipDate === slipDate);
  return (await loadLogsByDates(context, dates)).flatMap(({ trigger }) => trigger ?? []).at(-1) ?? null;
}
