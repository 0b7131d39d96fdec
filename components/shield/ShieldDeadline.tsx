import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon, Row, Text } from "@/components/ui";
import { getShieldDeadline } from "@/domain/shield";
import { useToday } from "@/hooks/useAppState";
import { formatDate } from "@/i18n/format";
import type { LocalDate } from "@/types/model";

export function ShieldDeadline({ slipDate }: { slipDate: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const deadline = getShieldDeadline(slipDate);
  const lastDay = deadline === useToday() ? "today" : "tomorrow";
  return (
    <Row>
      <Icon name="clock" size={16} color="info" />
      <Text variant="label" color="info">
        {t(`shield.deadline.${lastDay}`, { date: formatDate(deadline, "short") })}
      </Text>
    </Row>
  );
}
