import * as v from "valibot";
import { Limits } from "@/constants/limits";
import type { Backup } from "@/types/backup";
import {
  CRAVING_TOOLS,
  DEFAULT_REMINDER_TIME,
  MARK_STATUSES,
  MODES,
  PURCHASE_STATES,
  THEME_PREFERENCES,
  TRIGGERS,
  type Instant,
} from "@/types/model";
import type { BackupVersion1 } from "./backupUpgrade";
import {
  isInstant,
  isLocalDate,
  isTimeOfDay,
  normalizeInstantText,
  toInstant,
  toLocalDate,
  toLocalHour,
} from "./calendar";
import { isWithinLength } from "./inputs";
import { SHIELD_BREATHING_SECONDS } from "./shield";

type NumberSchema = v.GenericSchema<number>;

function createRangeSchema(min: number, max: number): NumberSchema {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

function createIntegerSchema(min: number, max: number): NumberSchema {
  return v.pipe(createRangeSchema(min, max), v.integer());
}

function createTextSchema(minLength: number, maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check((text) => text.length >= minLength && isWithinLength(text, maxLength) && !text.includes("\0"))
  );
}

/** A missing key reads as null. */
function createOptionalSchema<Output>(schema: v.GenericSchema<unknown, Output>): v.NullishSchema<typeof schema, null> {
  return v.nullish(schema, null);
}

const id = createTextSchema(1, 200);
const localDate = v.pipe(v.string(), v.check(isLocalDate));
const instant = v.pipe(
  v.string(),
  v.transform(normalizeInstantText),
  v.check(isInstant),
  v.transform<string, string>(toInstant)
);
const timeOfDay = v.pipe(v.string(), v.check(isTimeOfDay));
const orderIndex = createIntegerSchema(-(2 ** 30), 2 ** 30);
const trigger = v.picklist(TRIGGERS);
const note = createTextSchema(0, Limits.maxNoteLength);
const intensity = createOptionalSchema(createIntegerSchema(1, Limits.maxIntensity));

const profile = v.object({
  id,
  currency: v.pipe(v.string(), v.toUpperCase(), v.regex(/^[A-Z]{3}$/)),
  theme: v.picklist(THEME_PREFERENCES),
  remindersOn: v.boolean(),
  reminderTime: v.optional(timeOfDay, DEFAULT_REMINDER_TIME),
  quitReason: createOptionalSchema(note),
  quitlineRegion: createOptionalSchema(v.pipe(v.string(), v.toUpperCase(), v.regex(/^[A-Z]{2}$/))),
  createdAt: instant,
});

const periodFields = {
  id,
  mode: v.picklist(MODES),
  startAt: instant,
  startDate: localDate,
  endDate: createOptionalSchema(localDate),
};

const priceFields = {
  effectiveDate: localDate,
  baselinePerDay: createRangeSchema(0, Limits.maxCigarettesPerDay),
  perPack: createIntegerSchema(1, Limits.maxPerPack),
  packPrice: createRangeSchema(Number.MIN_VALUE, Limits.maxHighDenominationPackPrice),
};

const targetFields = {
  effectiveDate: localDate,
  dailyTarget: createOptionalSchema(createIntegerSchema(0, Limits.maxCigarettesPerDay)),
};

const dayMark = v.pipe(
  v.object({
    date: localDate,
    status: v.nullish(v.picklist(MARK_STATUSES), "smokeFree"),
    enteredDate: createOptionalSchema(localDate),
  }),
  v.transform((mark) => ({ ...mark, enteredDate: mark.enteredDate ?? mark.date }))
);

const cigaretteLog = v.pipe(
  v.object({
    id,
    at: instant,
    localDate,
    quantity: v.nullish(createIntegerSchema(1, Limits.maxCigarettesPerDay), 1),
    isEstimate: v.nullish(v.boolean(), false),
    trigger: createOptionalSchema(trigger),
    note: createOptionalSchema(note),
    pricePerCig: createRangeSchema(0, Limits.maxGoalTarget),
    createdAt: createOptionalSchema(instant),
  }),
  v.transform((log) => ({ ...log, createdAt: log.createdAt ?? log.at }))
);

const shieldAttempt = v.object({
  id,
  slipDate: localDate,
  startedAt: instant,
  breathingSeconds: v.nullish(createIntegerSchema(0, SHIELD_BREATHING_SECONDS), 0),
  breathingDone: v.boolean(),
  walkDone: v.boolean(),
  reflection: v.nullish(createTextSchema(0, Limits.maxReflectionLength), ""),
  reflectionDraft: createOptionalSchema(createTextSchema(0, Limits.maxReflectionLength)),
  completedDate: createOptionalSchema(localDate),
});

const cravingEvent = v.pipe(
  v.object({
    id,
    at: instant,
    localDate: createOptionalSchema(localDate),
    localHour: createOptionalSchema(createIntegerSchema(0, 23)),
    toolUsed: v.picklist([...CRAVING_TOOLS, "none"]),
    smoked: createOptionalSchema(v.boolean()),
    trigger: createOptionalSchema(trigger),
    intensityBefore: intensity,
    intensityAfter: intensity,
    endedAt: createOptionalSchema(instant),
    waitedSeconds: v.nullish(createIntegerSchema(0, 2 ** 30), 0),
    wasStillStrong: createOptionalSchema(v.boolean()),
    logId: createOptionalSchema(id),
  }),
  v.transform((event) => ({
    ...event,
    localDate: event.localDate ?? toLocalDate(event.at),
    localHour: event.localHour ?? toLocalHour(event.at),
  }))
);

const savingsGoal = v.pipe(
  v.object({
    id,
    name: createTextSchema(1, Limits.maxGoalNameLength),
    target: createRangeSchema(Number.MIN_VALUE, Limits.maxGoalTarget),
    icon: createOptionalSchema(id),
    createdAt: instant,
    changedAt: createOptionalSchema(instant),
    reachedAt: createOptionalSchema(instant),
    purchasedAt: createOptionalSchema(instant),
    celebratedAt: v.nullish(instant),
    deletedAt: createOptionalSchema(instant),
    sortOrder: orderIndex,
  }),
  // A missing `celebratedAt` means that a reached goal was already celebrated; null means that it was not.
  v.transform((goal) => ({
    ...goal,
    celebratedAt: goal.celebratedAt === undefined ? goal.reachedAt : goal.celebratedAt,
  }))
);

const sharedFields = {
  profile,
  cigaretteLogs: v.array(cigaretteLog),
  dayMarks: v.array(dayMark),
  shieldAttempts: v.array(shieldAttempt),
  savingsGoals: v.array(savingsGoal),
  cravingEvents: v.optional(v.array(cravingEvent), []),
  milestoneChecks: v.optional(v.array(v.object({ key: id, checkedAt: instant })), []),
  copingPlans: v.optional(v.array(v.object({ trigger, text: note })), []),
  tipStates: v.optional(v.array(v.object({ tipId: id, shown: v.boolean(), helpful: v.boolean() })), []),
  tipPurchases: v.optional(v.array(v.object({ productId: id, at: instant, state: v.picklist(PURCHASE_STATES) })), []),
  promptDismissals: v.optional(v.array(v.object({ key: createTextSchema(1, 500), date: localDate })), []),
};

export const backupSchema: v.GenericSchema<unknown, Backup & { exportedAt: Instant }> = v.object({
  ...sharedFields,
  exportedAt: instant,
  trackingPeriods: v.pipe(
    v.array(
      v.object({
        ...periodFields,
        sequence: orderIndex,
        enteredDate: localDate,
        creditTime: createOptionalSchema(timeOfDay),
      })
    ),
    v.nonEmpty()
  ),
  priceRevisions: v.pipe(
    v.array(v.object({ ...priceFields, effectiveAt: createOptionalSchema(instant) })),
    v.nonEmpty()
  ),
  targetRevisions: v.array(v.object(targetFields)),
  openedRanges: v.array(v.object({ firstDate: localDate, lastDate: localDate })),
});

export const backupVersion1Schema: v.GenericSchema<unknown, BackupVersion1> = v.object({
  ...sharedFields,
  trackingPeriods: v.pipe(v.array(v.object(periodFields)), v.nonEmpty()),
  profileRevisions: v.pipe(v.array(v.object({ ...priceFields, ...targetFields })), v.nonEmpty()),
});
