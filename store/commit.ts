import type { SqlExecutor } from "@/db/database";
import { selectLastEnteredLog } from "@/db/logQueries";
import { saveUserData } from "@/db/userData";
import { getNow, toLocalDate } from "@/domain/calendar";
import type { Instant, LocalDate } from "@/types/model";
import type { UserData } from "@/types/userData";
import { getDatabase, requireData, tickClock, type AppContext, type AppData } from "./appContext";
import { computeAppData } from "./derive";

export interface WriteScope {
  transaction: SqlExecutor;
  /** The data before the change, with its derived state as of `now`. */
  data: AppData;
  /** The moment of the tap, not of the write. */
  now: Instant;
  today: LocalDate;
}

export type Patch = Partial<UserData>;
export type PatchFactory = (scope: WriteScope) => Patch | Promise<Patch>;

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

export interface PatchResult {
  before: AppData;
  after: AppData;
}

async function applyPatch(
  transaction: SqlExecutor,
  stored: AppData,
  now: Instant,
  createPatch: PatchFactory
): Promise<PatchResult> {
  const today = toLocalDate(now);
  const isUndoCurrent = stored.undoableLog
    ? stored.undoableLog.localDate === today
    : !stored.history.dayTotals.has(today);
  const undoableLog = isUndoCurrent ? stored.undoableLog : await selectLastEnteredLog(transaction, today);
  const before = computeAppData({ ...stored, undoableLog }, now, stored);
  const patch = await createPatch({ transaction, data: before, now, today });
  return { before, after: computeAppData({ ...before, ...patch }, now, before) };
}

/** Stores the patch that `createPatch` returns. If anything throws, neither database nor state changes. */
export function commitPatch(context: AppContext, createPatch: PatchFactory): Promise<AppData> {
  const now = getNow();
  return commitData(context, async (transaction) => {
    const stored = requireData(context.store.getState());
    const { after } = await applyPatch(transaction, stored, now, createPatch);
    await saveUserData(transaction, stored, after);
    return after;
  });
}

/** Computes what `commitPatch` would store at `now`, and rolls back the statements that `createPatch` ran. */
export function previewPatch(context: AppContext, createPatch: PatchFactory, now = getNow()): Promise<PatchResult> {
  return context.enqueueWrite(() =>
    getDatabase(context).runTransaction(async (transaction) => {
      await transaction.executeScript("SAVEPOINT preview");
      const result = await applyPatch(transaction, requireData(context.store.getState()), now, createPatch);
      await transaction.executeScript("ROLLBACK TO preview");
      return result;
    })
  );
}
