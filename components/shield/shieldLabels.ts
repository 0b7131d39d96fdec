import { getShieldDeadline } from "@/domain/shield";
import { i18n } from "@/i18n";
import { formatDate } from "@/i18n/format";
import type { ShieldDenial } from "@/types/history";
import type { LocalDate } from "@/types/model";

export function describeShieldDenial(denial: ShieldDenial): string {
  return i18n.t(`shield.denial.${denial}`);
}

export function describeShieldDeadline(slipDate: LocalDate, today: LocalDate): string {
  const deadline = getShieldDeadline(slipDate);
  return i18n.t(`shield.deadline.${deadline === today ? "today" : "tomorrow"}`, {
    date: formatDate(deadline, "short"),
  });
}
