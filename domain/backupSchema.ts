import * as v from "valibot";
import { Limits } from "@/constants/limits";
import type { Backup } from "@/types/backup";
import {
  CRAVING_TOOLS,
  DEFAULT_REMINDER_TIME,
  MODES,
  PURCHASE_STATES,
  THEME_PREFERENCES,
  TRIGGERS,
} from "@/types/model";
import { isInstant, isLocalDate, isTimeOfDay, normalizeInstantText, toInstant, toLocalHour } from "./calendar";
import { isWithinLength } from "./inputs";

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
const trigger = v.picklist(TRIGGERS);
const note = createTextSchema(0, Limits.maxNoteLength);
const intensity = createOptionalSchema(createIntegerSchema(1, Limits.maxIntensity));

const profile = v.object({
  id,
  currency: v.pipe(v.string(), v.toUpperCase(), v.regex(/^[A-Z]{3}$/)),
  theme: v.picklist(THEME_PREFERENCES),
  remindersOn: v.boolean(),
  reminderTime: v.optional(v.pipe(v.string(), v.check(isTimeOfDay)), DEFAULT_REMINDER_TIME),
  quitReason: createOptionalSchema(note),
  createdAt: instant,
});

const trackingPeriod = v.object({
  id,
  mode: v.picklist(MODES),
  startAt: instant,
  startDate: localDate,
  endDate: createOptionalSchema(localDate),
});

const profileRevision = v.object({
  effectiveDate: localDate,
  baselinePerDay: createRangeSchema(0, Limits.maxCigarettesPerDay),
  perPack: createIntegerSchema(1, Limits.maxPerPack),
  packPrice: createRangeSchema(Number.MIN_VALUE, Limits.maxHighDenominationPackPrice),
  dailyTarget: createOptionalSchema(createIntegerSchema(0, Limits.maxCigarettesPerDay)),
});

const cigaretteLog = v.pipe(
  v.object({
    id,
    at: instant,
    localDate,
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
  breathingDone: v.boolean(),
  walkDone: v.boolean(),
  reflection: v.nullish(createTextSchema(0, Limits.maxReflectionLength), ""),
  completedDate: createOptionalSchema(localDate),
});

const cravingEvent = v.pipe(
  v.object({
    id,
    at: instant,
    localHour: createOptionalSchema(createIntegerSchema(0, 23)),
    toolUsed: v.picklist([...CRAVING_TOOLS, "none"]),
    smoked: createOptionalSchema(v.boolean()),
    trigger: createOptionalSchema(trigger),
    intensityBefore: intensity,
    intensityAfter: intensity,
    endedAt: createOptionalSchema(instant),
  }),
  v.transform((event) => ({ ...event, localHour: event.localHour ?? toLocalHour(event.at) }))
);

const savingsGoal = v.pipe(
  v.object({
    id,
    name: createTextSchema(1, Limits.maxGoalNameLength),
    target: createRangeSchema(Number.MIN_VALUE, Limits.maxGoalTarget),
    createdAt: instant,
    reachedAt: createOptionalSchema(instant),
    purchasedAt: createOptionalSchema(instant),
    celebratedAt: v.nullish(instant),
    sortOrder: createIntegerSchema(-(2 ** 30), 2 ** 30),
  }),
  // A missing `celebratedAt` means that a reached goal was already celebrated; null means that it was not.
  v.transform((goal) => ({
    ...goal,
    celebratedAt: goal.celebratedAt === undefined ? goal.reachedAt : goal.celebratedAt,
  }))
);

export const backupSchema: v.GenericSchema<unknown, Backup> = v.object({
  profile,
  trackingPeriods: v.pipe(v.array(trackingPeriod), v.nonEmpty()),
  profileRevisions: v.pipe(v.array(profileRevision), v.nonEmpty()),
  cigaretteLogs: v.array(cigaretteLog),
  dayMarks: v.array(v.object({ date: localDate })),
  shieldAttempts: v.array(shieldAttempt),
  savingsGoals: v.array(savingsGoal),
  cravingEvents: v.optional(v.array(cravingEvent), []),
  milestoneChecks: v.optional(v.array(v.object({ key: id, checkedAt: instant })), []),
  copingPlans: v.optional(v.array(v.object({ trigger, text: note })), []),
  tipStates: v.optional(v.array(v.object({ tipId: id, shown: v.boolean(), helpful: v.boolean() })), []),
  tipPurchases: v.optional(v.array(v.object({ productId: id, at: instant, state: v.picklist(PURCHASE_STATES) })), []),
});
