import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, RingProgress, Row, Text, Touchable } from "@/components/ui";
import { Spacing } from "@/constants/layout";
import { HOUR_MS, MINUTE_MS } from "@/domain/calendar";
import { t } from "@/i18n";
import type { Milestone } from "@/types/content";
import { useNextMilestone } from "../useNextMilestone";

const RING_SIZE = 84;

// The negative margin keeps the touch target from adding to the hero's height.
const styles = StyleSheet.create({ link: { paddingVertical: Spacing.md, marginVertical: -Spacing.md } });

function formatShortOffset({ offsetMinutes, offsetLabel }: Milestone): string {
  return offsetMinutes * MINUTE_MS < HOUR_MS ? `${offsetMinutes} ${t("home.units.minutes")}` : offsetLabel;
}

export function MilestoneRing(): ReactNode {
  const next = useNextMilestone();
  return (
    <RingProgress
      onHero
      size={RING_SIZE}
      percent={next?.percent ?? 100}
      label={
        next ? t("home.milestone.progress", { offset: next.milestone.offsetLabel }) : t("home.milestone.allReached")
      }
    >
      <Icon name={next ? "heartPulse" : "trophy"} color="onHero" />
      {next && (
        <Text variant="dialLabel" color="onHero">
          {formatShortOffset(next.milestone)}
        </Text>
      )}
    </RingProgress>
  );
}

export function MilestoneLink(): ReactNode {
  const next = useNextMilestone();
  return (
    <Touchable style={styles.link} testID="next-milestone" onPress={() => router.navigate("/recovery")}>
      <Row gap="xs">
        <Text variant="detail" color="onHeroVariant">
          {next
            ? t("home.milestone.link", { duration: next.remainingTime, title: next.milestone.title })
            : t("home.milestone.allReached")}
        </Text>
        <Icon name="chevronRight" size={16} color="onHeroVariant" />
      </Row>
    </Touchable>
  );
}
