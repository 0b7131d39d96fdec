import type { BadgeProps } from "@/components/ui";
import { getDayTarget } from "@/domain/dayStatus";
import { i18n } from "@/i18n";
import type { DayRecord, DayStatus } from "@/types/history";

export type StatusKey = DayStatus | "overTarget";

const STATUS_APPEARANCE: Record<StatusKey, Required<Omit<BadgeProps, "label">>> = {
  smokeFree: { icon: "check", tone: "primary" },
  onTarget: { icon: "target", tone: "primary" },
  shielded: { icon: "shieldCheck", tone: "info" },
  slip: { icon: "cigarette", tone: "warning" },
  overTarget: { icon: "trendingUp", tone: "warning" },
  logged: { icon: "notebookPen", tone: "neutral" },
  untracked: { icon: "minus", tone: "neutral" },
  pending: { icon: "clock", tone: "neutral" },
};

export function getStatusKey({ status, period }: DayRecord): StatusKey {
  return status === "slip" && period?.mode === "reduce" ? "overTarget" : status;
}

export function getStatusBadge(statusKey: StatusKey): Required<BadgeProps> {
  return { ...STATUS_APPEARANCE[statusKey], label: i18n.t(`day.status.${statusKey}`) };
}

export function describeDayCount(day: DayRecord): string {
  const { count } = day;
  const target = getDayTarget(day);
  return target === null ? i18n.t("common.cigarettes", { count }) : i18n.t("day.countOfTarget", { count, target });
}
