import * as v from "valibot";
import { Limits } from "@/constants/limits";
import type { Backup, BackupCollection } from "@/types/backup";
import type { TrackingPeriod } from "@/types/model";
import { backupSchema } from "./backupSchema";
import { countDaysBetween } from "./calendar";
import { RuleError } from "./errors";

const BACKUP_FORMAT = "unlit-backup";
const BACKUP_VERSION = 1;

const UNIQUE_FIELDS: { [Name in BackupCollection]?: (keyof Backup[Name][number])[] } = {
  trackingPeriods: ["id"],
  profileRevisions: ["effectiveDate"],
  cigaretteLogs: ["id"],
  dayMarks: ["date"],
  shieldAttempts: ["id", "slipDate"],
  savingsGoals: ["id"],
  cravingEvents: ["id"],
  milestoneChecks: ["key"],
  copingPlans: ["trigger"],
  tipStates: ["tipId"],
};

function parseJson(text: string): unknown {
  if (text.trim() === "") throw new RuleError("backupEmpty");
  try {
    return JSON.parse(text);
  } catch {
    throw new RuleError(text.trimStart().startsWith("{") ? "backupTruncated" : "backupNotJson");
  }
}

function checkHeader(json: unknown): void {
  if (!v.is(v.looseObject({ format: v.literal(BACKUP_FORMAT) }), json)) throw new RuleError("backupWrongFormat");
  if (typeof json.version === "number" && json.version > BACKUP_VERSION) throw new RuleError("backupNewerVersion");
  if (json.version !== BACKUP_VERSION) throw new RuleError("backupInvalidField", { path: "version" });
}

function checkUniqueFields(backup: Backup): void {
  for (const [collection, fields] of Object.entries(UNIQUE_FIELDS)) {
    for (const field of fields) {
      const seenValues = new Set<unknown>();
      backup[collection as BackupCollection].forEach((row, index) => {
        seenValues.add(Reflect.get(row, field));
        if (seenValues.size <= index)
          throw new RuleError("backupDuplicate", { path: `${collection}.${index}.${field}` });
      });
    }
  }
}

function checkPeriods(periods: TrackingPeriod[]): void {
  const ordered = [...periods].sort((first, second) => countDaysBetween(second.startDate, first.startDate));
  ordered.forEach(({ startDate, endDate }, index) => {
    const next: TrackingPeriod | undefined = ordered[index + 1];
    const overlapsNext = next !== undefined && (endDate === null || endDate > next.startDate);
    if (overlapsNext || (endDate !== null && endDate <= startDate)) {
      throw new RuleError("backupInconsistentPeriods", { startDate });
    }
  });
}

export function checkBackupSize(byteCount: number): void {
  if (byteCount > Limits.maxBackupMegabytes * 1024 * 1024) {
    throw new RuleError("backupTooLarge", { max: Limits.maxBackupMegabytes });
  }
}

/** Validates a whole backup file. Throws a `RuleError` that names the first fault. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  checkHeader(json);
  const result = v.safeParse(backupSchema, json, { abortEarly: true });
  if (!result.success) throw new RuleError("backupInvalidField", { path: v.getDotPath(result.issues[0]) ?? "" });

  const backup = result.output;
  if (backup.savingsGoals.length > Limits.maxGoalCount) throw new RuleError("goalLimit", { max: Limits.maxGoalCount });
  checkUniqueFields(backup);
  checkPeriods(backup.trackingPeriods);
  return backup;
}

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup });
}
