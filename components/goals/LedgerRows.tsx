import { memo, type ReactNode } from "react";
import { Column, Icon, Row, Text } from "@/components/ui";
import { Spacing } from "@/constants/layout";
import type { LedgerEntry, LedgerMonth } from "@/domain/ledger";
import { useAppData, useCurrency } from "@/hooks/useAppState";
import { createStylesHook } from "@/hooks/useTheme";
import { formatDate, formatDatePart, formatMoneyChange } from "@/i18n/format";
import { describeEntry } from "./ledgerLabels";

const useStyles = createStylesHook((colors) => ({
  month: { paddingTop: Spacing.xl, paddingBottom: Spacing.sm },
  entry: { paddingVertical: Spacing.md, borderTopWidth: 1, borderColor: colors.outline },
}));

export const LedgerMonthRow = memo(function LedgerMonthRow({ month }: { month: LedgerMonth }): ReactNode {
  return (
    <Row spread wrap testID="ledger-month" style={useStyles().month}>
      <Text variant="title" headingLevel={2}>
        {formatDatePart(month.month, "month")}
      </Text>
      <Text variant="title">{formatMoneyChange(month.total, useCurrency())}</Text>
    </Row>
  );
});

export const LedgerEntryRow = memo(function LedgerEntryRow({ entry }: { entry: LedgerEntry }): ReactNode {
  const { summary, goalFunding } = useAppData((data) => data);
  const { icon, title, details, hasAmount } = describeEntry(entry, goalFunding.allocations, summary);
  const date = formatDate(entry.day.date, "short");
  return (
    <Row accessible gap="md" testID="ledger-row" style={useStyles().entry}>
      <Icon name={icon} color={icon === "check" ? "primary" : hasAmount ? "onSurfaceVariant" : "info"} />
      <Column gap="none" fill>
        <Row spread wrap gap="xs">
          <Text variant="strong">{title}</Text>
          {hasAmount && (
            <Text
              variant="strong"
              color={entry.amount < 0 ? "warning" : entry.day.isUnconfirmed ? "onSurfaceVariant" : "primary"}
            >
              {formatMoneyChange(entry.amount, summary.currency)}
            </Text>
          )}
        </Row>
        <Text variant="caption">{[date, ...details].join(" · ")}</Text>
      </Column>
    </Row>
  );
});
