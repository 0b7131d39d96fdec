import type { CigaretteLog, CravingEvent, Instant, LocalDate, ShieldAttempt } from "@/types/model";
import { MINUTE_MS } from "./calendar";
import { findShieldAttempt } from "./shield";

export type TimelineItem = { at: Instant } & (
  | { kind: "log"; record: CigaretteLog }
  | { kind: "craving"; record: CravingEvent }
  | { kind: "reflection"; record: ShieldAttempt }
);

/** Returns the attempt for `slipDate` if it holds a reflection or a draft. */
export function findReflectionAttempt(attempts: ShieldAttempt[], slipDate: LocalDate): ShieldAttempt | undefined {
  const attempt = findShieldAttempt(attempts, slipDate);
  return attempt?.reflection || attempt?.reflectionDraft ? attempt : undefined;
}

/** Orders one date's records by time. Within one minute, a craving precedes the entry to which it led. */
export function buildTimeline(logs: CigaretteLog[], cravings: CravingEvent[], attempt?: ShieldAttempt): TimelineItem[] {
  const items: TimelineItem[] = [
    ...cravings.map((record) => ({ kind: "craving" as const, at: record.at, record })),
    ...logs.map((record) => ({ kind: "log" as const, at: record.at, record })),
  ];
  if (attempt) items.push({ kind: "reflection", at: attempt.startedAt, record: attempt });
  const getMinute = ({ at }: TimelineItem): number => Math.floor(Date.parse(at) / MINUTE_MS);
  return items.sort((first, second) => getMinute(first) - getMinute(second));
}
