import type { ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";
import { Card, Column, Row, Text } from "@/components/ui";
import { Spacing } from "@/constants/layout";
import { toTimeOfDay } from "@/domain/calendar";
import { isBeforeQuitTime } from "@/domain/homeHero";
import { getAccruedSavings } from "@/domain/savings";
import { useAppData } from "@/hooks/useAppState";
import { useLiveData } from "@/hooks/useLiveData";
import { createStylesHook } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { formatMoney, formatMoneyChange, formatNumber, formatTime } from "@/i18n/format";
import { LungScore } from "./LungScore";

/** The mean width of a character of Saved at the largest text size. */
const FIGURE_CHARACTER_WIDTH = 19;
/** The width of the row on a 320-point screen. */
const NARROWEST_ROW_WIDTH = 270;

const useStyles = createStylesHook((colors) => ({
  card: { paddingHorizontal: Spacing.sm, paddingVertical: Spacing.sm },
  // The background shows through the gap as a divider, also when the two panes stack.
  panes: { alignItems: "stretch", gap: 1, backgroundColor: colors.outline },
  pane: {
    flexGrow: 1,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: Spacing.sm,
    paddingVertical: Spacing.xs,
    backgroundColor: colors.surface,
  },
  moneyPane: { flexBasis: "68%" },
  lungPane: { flexBasis: "30%" },
}));

/** What is about to join Saved: the amount accrued so far in quit mode, and today's balance in reduce mode. */
function PendingSavings(): ReactNode {
  const { mode, amount, nextCreditAt, currency, isWaiting } = useLiveData(({ history, summary }, nowMs) => ({
    mode: summary.mode,
    amount: summary.mode === "quit" ? getAccruedSavings(summary, nowMs) : summary.pending,
    nextCreditAt: summary.nextCreditAt,
    currency: summary.currency,
    isWaiting: summary.mode !== "reduce" && isBeforeQuitTime(history.periods, nowMs),
  }));
  if (amount === 0) return isWaiting && <Text variant="caption">{t("home.savings.startsLater")}</Text>;

  const time = toTimeOfDay(nextCreditAt) === "00:00" ? t("home.savings.midnight") : formatTime(nextCreditAt);
  return (
    <Text variant="captionStrong" color={amount > 0 ? "primary" : "warning"} testID="money-pending">
      {t(mode === "quit" ? "home.savings.accrued" : "home.savings.pending", {
        amount: formatMoneyChange(amount, currency),
        time,
      })}
    </Text>
  );
}

function SavedFigures(): ReactNode {
  const { mode, saved, periodSaved, unconfirmedSaved, currency } = useAppData(
    useShallow(({ summary: { mode, saved, periodSaved, unconfirmedSaved, currency } }) => ({
      mode,
      saved,
      periodSaved,
      unconfirmedSaved,
      currency,
    }))
  );
  return (
    <>
      <Text variant="caption">{t("home.savings.saved")}</Text>
      <Text variant="figure" testID="money-saved">
        {formatMoney(saved, currency)}
      </Text>
      <PendingSavings />
      {unconfirmedSaved > 0 && (
        <Text variant="caption">
          {t("home.savings.unconfirmed", { amount: formatMoney(unconfirmedSaved, currency) })}
        </Text>
      )}
      {(mode === "quit" || mode === "reduce") && periodSaved > 0 && periodSaved !== saved && (
        <Text variant="caption">
          {t(`home.savings.period.${mode}`, { amount: formatMoney(periodSaved, currency) })}
        </Text>
      )}
    </>
  );
}

function SpentFigures(): ReactNode {
  const spent = useAppData(({ summary }) => formatMoney(summary.spent, summary.currency));
  const notSmokedCount = useAppData((data) => data.summary.cigarettesNotSmoked);
  return (
    <Text variant="caption">
      <Text variant="caption" testID="money-spent">
        {spent}
      </Text>{" "}
      {t("home.savings.spent")}
      {notSmokedCount > 0 && ` · ${t("home.savings.notSmoked", { amount: formatNumber(notSmokedCount) })}`}
    </Text>
  );
}

/** Takes the whole row when Saved would not fit on one line beside the lung score. */
function MoneyPane(): ReactNode {
  const styles = useStyles();
  const characterCount = useAppData(({ summary }) => formatMoney(summary.saved, summary.currency).length);
  const minWidth = Math.min(characterCount * FIGURE_CHARACTER_WIDTH + Spacing.lg, NARROWEST_ROW_WIDTH);
  return (
    <Column gap="none" style={[styles.pane, styles.moneyPane, { minWidth }]}>
      <SavedFigures />
      <SpentFigures />
    </Column>
  );
}

export function SavingsCard(): ReactNode {
  const styles = useStyles();
  const lungScore = useAppData((data) => data.summary.lungScore);
  return (
    <Card style={styles.card}>
      <Row wrap style={styles.panes}>
        <MoneyPane />
        {lungScore !== null && (
          <Column style={[styles.pane, styles.lungPane]}>
            <LungScore score={lungScore} />
          </Column>
        )}
      </Row>
    </Card>
  );
}
