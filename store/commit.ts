import type { SqlExecutor } from "@/db/database";
import { selectLastEnteredLog } from "@/db/logQueries";
import { saveUserData } from "@/db/userData";
import { getNow, toLocalDate } from "@/domain/calendar";
import type { Instant, LocalDate } from "@/types/model";
import type { UserData } from "@/types/userData";
import { getDatabase, requireData, tickClock, type AppContext, type AppData } from "./appContext";
import { applyPatch, deriveFigures, reconcileFacts } from "./derive";

export interface WriteScope {
  transaction: SqlExecutor;
  /** The data before the change, with figures for `today`. */
  data: AppData;
  /** The moment of the tap, not of the write. */
  now: Instant;
  today: LocalDate;
}

export type Patch = Partial<UserData>;

/** Runs `task` in a transaction, and publishes its result only after the commit. */
export function commitData<Data extends AppData | null>(
  context: AppContext,
  task: (transaction: SqlExecutor) => Promise<Data>
): Promise<Data> {
  return context.enqueueWrite(async () => {
    const data = await getDatabase(context).runTransaction(task);
    tickClock(context);
    context.store.setState({ data });
    return data;
  });
}

/** Stores the patch that `createPatch` returns. If anything throws, neither database nor state changes. */
export function commitPatch(
  context: AppContext,
  createPatch: (scope: WriteScope) => Patch | Promise<Patch>
): Promise<AppData> {
  const now = getNow();
  const today = toLocalDate(now);
  return commitData(context, async (transaction) => {
    const stored = requireData(context.store.getState());
    const isNewDate = stored.device.lastOpenedDate !== today;
    const undoableLog = isNewDate ? await selectLastEnteredLog(transaction, today) : stored.undoableLog;
    const data = reconcileFacts(deriveFigures({ ...stored, undoableLog }, today, stored), now);
    const next = reconcileFacts(applyPatch(data, await createPatch({ transaction, data, now, today })), now);
    await saveUserData(transaction, stored, next);
    return next;
  });
}
