import { generateId } from "@/db/generateId";
import { parseDate } from "@/domain/inputs";
import { createShieldAttempt, findShieldAttempt, updateShieldAttempt, type ShieldProgress } from "@/domain/shield";
import type { LocalDate } from "@/types/model";
import type { AppContext, AppData } from "./appContext";
import { commitPatch } from "./commit";

/** Records progress on the shield for `slipDate`, and completes it once all activities are done. */
export function saveShieldProgress(
  context: AppContext,
  slipDate: LocalDate,
  progress: Partial<ShieldProgress>
): Promise<AppData> {
  return commitPatch(context, async ({ transaction, data: { history, summary }, now }) => {
    const existing = findShieldAttempt(history.shieldAttempts, parseDate(slipDate));
    const attempt = updateShieldAttempt(
      existing ?? createShieldAttempt(await generateId(transaction), slipDate, now),
      progress,
      summary
    );
    const shieldAttempts = existing
      ? history.shieldAttempts.map((other) => (other === existing ? attempt : other))
      : [...history.shieldAttempts, attempt];
    return { history: { ...history, shieldAttempts } };
  });
}
