import { toInstant } from "@/domain/calendar";
import { tryParse } from "@/hooks/describeError";
import { useClock } from "@/hooks/useAppState";
import type { Instant } from "@/types/model";

/** Returns the message of the error that `parse` throws, and runs it again on each clock tick. */
export function useLiveParseError(parse: (now: Instant) => unknown): string | null {
  return useClock((nowMs) => tryParse(() => parse(toInstant(nowMs))).error);
}
