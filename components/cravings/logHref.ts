import type { Href } from "expo-router";
import type { CravingEvent } from "@/types/model";

interface LogTarget {
  /** The entry to edit, or null for a new one. */
  logId: string | null;
  /** Dates a new entry at the craving's time instead of the present. */
  isLate: boolean;
}

/** Returns the Log sheet's address for a craving that was answered Yes. */
export function buildLogHref({ id, at, trigger }: CravingEvent, { logId, isLate }: LogTarget): Href {
  const target = logId ? { id: logId } : isLate && { at };
  return { pathname: "/log", params: { craving: id, ...target, ...(trigger && { trigger }) } };
}
