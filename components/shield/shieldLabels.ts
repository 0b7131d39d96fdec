import { getShieldDeadline } from "@/domain/shield";
import { t } from "@/i18n";
import { formatDate } from "@/i18n/format";
import type { ShieldDenial } from "@/types/history";
import type { LocalDate } from "@/types/model";

export function describeShieldDenial(denial: ShieldDenial): string {
  return t(`shield.denial.${denial}`);
}

export function describeShieldDeadline(slipDate: LocalDate, today: LocalDate): string {
  const deadline = getShieldDeadline(slipDate);
  return t(`shield.deadline.${deadline === today ? "today" : "tomorrow"}`, {
    date: formatDate(deadline, "short"),
  });
}
