import { findNextMilestone, type NextMilestone } from "@/domain/homeHero";
import { useLiveData } from "@/hooks/useLiveData";
import { formatDuration } from "@/i18n/format";

type DisplayedMilestone = Omit<NextMilestone, "remainingMs"> & { remainingTime: string };

/** Selects the remaining time as text, so that a clock tick renders only when that text changes. */
export function useNextMilestone(): DisplayedMilestone | null {
  return useLiveData(({ history }, nowMs) => {
    const next = findNextMilestone(history.periods, nowMs);
    if (!next) return null;
    const { milestone, percent, remainingMs } = next;
    return { milestone, percent, remainingTime: formatDuration(remainingMs) };
  });
}
