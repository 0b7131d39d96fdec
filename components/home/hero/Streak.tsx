import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Badge, Row, Text } from "@/components/ui";
import { isSavingPeriod } from "@/domain/periods";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";

const styles = StyleSheet.create({
  figure: { alignItems: "baseline", maxWidth: "100%" },
  badges: { maxWidth: "100%" },
});

function ShieldedBadge(): ReactNode {
  const count = useAppData((data) => data.summary.shieldedDaysInStreak);
  return count > 0 && <Badge tone="hero" icon="shieldCheck" label={t("home.shieldedDays", { count })} />;
}

/** The longest streak and the total of smoke-free days. Renders nothing unless one exceeds the current streak. */
export function StreakRecord(): ReactNode {
  const text = useAppData(({ summary: { streakDays, longestStreakDays, smokeFreeDays } }) => {
    if (Math.max(longestStreakDays, smokeFreeDays) <= streakDays) return null;
    const longestStreak = t("home.longestStreak", { count: longestStreakDays });
    return smokeFreeDays > 0
      ? `${longestStreak} · ${t("home.smokeFreeDays", { count: smokeFreeDays })}`
      : longestStreak;
  });
  return (
    text && (
      <Text variant="caption" color="onHeroVariant">
        {text}
      </Text>
    )
  );
}

export function StreakFigure(): ReactNode {
  const streakDays = useAppData((data) => data.summary.streakDays);
  return (
    <>
      <Row gap="none" wrap style={styles.figure}>
        <Text variant="hero" color="onHero" testID="streak-days">
          {streakDays}
        </Text>
        <Text variant="lead"> </Text>
        <Text variant="lead" color="onHero">
          {t("home.streak")}
        </Text>
      </Row>
      <ShieldedBadge />
    </>
  );
}

/** The compact form of `StreakFigure`. Outside a quit or reduce period, a streak of 0 is not shown. */
export function StreakBadges(): ReactNode {
  const streakDays = useAppData((data) => data.summary.streakDays);
  const showsZero = useAppData((data) => isSavingPeriod(data.summary.today.period));
  if (streakDays === 0 && !showsZero) return null;
  const label = (
    <>
      <Text variant="badge" color="onHero" testID="streak-days">
        {streakDays}
      </Text>{" "}
      {t("home.streak")}
    </>
  );
  return (
    <Row gap="xs" wrap style={styles.badges}>
      <Badge tone="hero" icon="leaf" label={label} />
      <ShieldedBadge />
    </Row>
  );
}
