import { generateId } from "@/db/generateId";
import { RuleError } from "@/domain/errors";
import { parseReflectionDraft } from "@/domain/inputs";
import {
  countCompletedActivities,
  EMPTY_SHIELD_PROGRESS,
  findShieldAttempt,
  SHIELD_ACTIVITY_COUNT,
  type ShieldProgress,
} from "@/domain/shield";
import type { LocalDate, ShieldAttempt } from "@/types/model";
import type { AppContext, AppData } from "./appContext";
import { commitPatch } from "./commit";

/** Records progress on the shield for `slipDate`, and completes it once all activities are done. */
export function saveShieldProgress(
  context: AppContext,
  slipDate: LocalDate,
  progress: Partial<ShieldProgress>
): Promise<AppData> {
  return commitPatch(context, async ({ transaction, data: { history, summary }, now, today }) => {
    if (!summary.shieldableDates.includes(slipDate)) throw new RuleError("shieldUnavailable");
    const existing = findShieldAttempt(history.shieldAttempts, slipDate);
    const merged = { ...EMPTY_SHIELD_PROGRESS, startedAt: now, ...existing, ...progress };
    const attempt: ShieldAttempt = {
      ...merged,
      slipDate,
      reflection: parseReflectionDraft(merged.reflection),
      completedDate: countCompletedActivities(merged) === SHIELD_ACTIVITY_COUNT ? today : null,
      id: existing?.id ?? (await generateId(transaction)),
    };
    const shieldAttempts = [...history.shieldAttempts.filter((other) => other !== existing), attempt];
    return { history: { ...history, shieldAttempts } };
  });
}
