import type { BadgeProps } from "@/components/ui";
import { t } from "@/i18n";
import { formatDate } from "@/i18n/format";
import type { DayRecord, DayStatus } from "@/types/history";
import type { LocalDate } from "@/types/model";

export type StatusKey = DayStatus | "overTarget" | "unconfirmed";

const STATUS_APPEARANCE: Record<StatusKey, Required<Omit<BadgeProps, "label">>> = {
  smokeFree: { icon: "check", tone: "primary" },
  onTarget: { icon: "target", tone: "primary" },
  shielded: { icon: "shieldCheck", tone: "info" },
  slip: { icon: "cigarette", tone: "warning" },
  overTarget: { icon: "trendingUp", tone: "warning" },
  quitDay: { icon: "flag", tone: "primary" },
  unconfirmed: { icon: "circleHelp", tone: "neutral" },
  logged: { icon: "notebookPen", tone: "neutral" },
  untracked: { icon: "minus", tone: "neutral" },
  pending: { icon: "clock", tone: "neutral" },
};

export function getStatusKey({ status, period, isUnconfirmed }: DayRecord): StatusKey {
  if (isUnconfirmed) return "unconfirmed";
  return status === "slip" && period?.mode === "reduce" ? "overTarget" : status;
}

export function getStatusBadge(statusKey: StatusKey): Required<BadgeProps> {
  return { ...STATUS_APPEARANCE[statusKey], label: t(`day.status.${statusKey}`) };
}

export function describeDayCount({ count, target }: DayRecord): string {
  return target === null ? t("common.cigarettes", { count }) : t("day.countOfTarget", { count, target });
}

export function describeDateRange(firstDate: LocalDate, lastDate: LocalDate): string {
  if (firstDate === lastDate) return formatDate(firstDate, "short");
  return t("day.dateRange", {
    firstDate: formatDate(firstDate, "short"),
    lastDate: formatDate(lastDate, "short"),
  });
}
