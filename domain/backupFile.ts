import * as v from "valibot";
import { Limits } from "@/constants/limits";
import type { Backup, BackupCollection } from "@/types/backup";
import type { Instant, TrackingPeriod } from "@/types/model";
import { backupSchema, backupVersion1Schema } from "./backupSchema";
import { upgradeBackup } from "./backupUpgrade";
import { RuleError } from "./errors";

const BACKUP_FORMAT = "unlit-backup";
const BACKUP_VERSION = 2;

/** No serialized entry is shorter. */
export const MIN_LOG_BYTE_COUNT = 180;

const UNIQUE_FIELDS: { [Name in BackupCollection]?: (keyof Backup[Name][number])[] } = {
  trackingPeriods: ["id", "sequence"],
  priceRevisions: ["effectiveDate"],
  targetRevisions: ["effectiveDate"],
  openedRanges: ["firstDate"],
  cigaretteLogs: ["id"],
  dayMarks: ["date"],
  shieldAttempts: ["id", "slipDate"],
  savingsGoals: ["id"],
  cravingEvents: ["id"],
  milestoneChecks: ["key"],
  copingPlans: ["trigger"],
  tipStates: ["tipId"],
  promptDismissals: ["key"],
};

function parseJson(text: string): unknown {
  if (text.trim() === "") throw new RuleError("backupEmpty", { length: text.length });
  try {
    return JSON.parse(text);
  } catch {
    throw new RuleError(text.trimStart().startsWith("{") ? "backupTruncated" : "backupNotJson", {
      length: text.length,
    });
  }
}

function readVersion(json: unknown): number {
  if (!v.is(v.looseObject({ format: v.literal(BACKUP_FORMAT) }), json)) {
    throw new RuleError("backupWrongFormat", { expectedFormat: BACKUP_FORMAT });
  }
  const { version } = json;
  if (typeof version === "number" && version > BACKUP_VERSION) throw new RuleError("backupNewerVersion", { version });
  if (version !== 1 && version !== BACKUP_VERSION) throw new RuleError("backupInvalidField", { path: "version" });
  return version;
}

function parseFields<Output>(schema: v.GenericSchema<unknown, Output>, json: unknown): Output {
  const result = v.safeParse(schema, json, { abortEarly: true });
  if (!result.success) throw new RuleError("backupInvalidField", { path: v.getDotPath(result.issues[0]) ?? "" });
  return result.output;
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

/** A period may be empty only when a later one follows it. */
function checkPeriods(periods: TrackingPeriod[]): void {
  const lastSequence = periods.reduce((last, { sequence }) => Math.max(last, sequence), -Infinity);
  for (const { sequence, startDate, endDate } of periods) {
    if (endDate !== null && (endDate < startDate || (endDate === startDate && sequence === lastSequence))) {
      throw new RuleError("backupInconsistentPeriods", { startDate, endDate });
    }
  }
}

export function checkBackupSize(byteCount: number, code: "backupTooLarge" | "exportTooLarge"): void {
  if (byteCount > Limits.maxBackupMegabytes * 1024 * 1024)
    throw new RuleError(code, { byteCount, max: Limits.maxBackupMegabytes });
}

/** Validates a whole backup file of any released version. Throws a `RuleError` that names the first fault. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  const isCurrent = readVersion(json) === BACKUP_VERSION;
  const backup = isCurrent ? parseFields(backupSchema, json) : upgradeBackup(parseFields(backupVersion1Schema, json));
  const goalCount = backup.savingsGoals.filter((goal) => goal.deletedAt === null).length;
  if (goalCount > Limits.maxGoalCount) throw new RuleError("goalLimit", { goalCount, max: Limits.maxGoalCount });
  checkUniqueFields(backup);
  checkPeriods(backup.trackingPeriods);
  return backup;
}

export function serializeBackup(backup: Backup, exportedAt: Instant): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, ...backup });
}
