import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Notice, ScreenFrame, ScrollArea, Text } from "@/components/ui";
import { Spacing } from "@/constants/layout";
import { MINUTE_MS } from "@/domain/calendar";
import { getLastSlipAt, getMinutesSinceQuit, listMilestones, listRestartedMilestones } from "@/domain/milestones";
import { useAppData, useClock } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { formatDuration } from "@/i18n/format";
import { MilestoneRow } from "./MilestoneRow";
import { useStyles as useRowStyles } from "./MilestoneRow.styles";
import { useScrollAnchor } from "./useScrollAnchor";

const styles = StyleSheet.create({
  content: { padding: Spacing.lg, paddingTop: Spacing.sm },
  introduction: { gap: Spacing.md, marginBottom: Spacing.md },
});

export function RecoveryScreen(): ReactNode {
  const rowStyles = useRowStyles();
  const periods = useAppData((data) => data.history.periods);
  const checks = useAppData((data) => data.milestoneChecks);
  const minutesSinceQuit = useClock((nowMs) => getMinutesSinceQuit(periods, nowMs));
  const milestones = listMilestones(minutesSinceQuit, checks);
  const isQuitting = useAppData((data) => data.summary.mode === "quit");
  const lastSlipAt = useAppData((data) => getLastSlipAt(data.summary));
  const minuteStartMs = useClock((nowMs) => nowMs - (nowMs % MINUTE_MS));
  const restarted = listRestartedMilestones(lastSlipAt, minuteStartMs);
  const reachedCount = milestones.filter(({ status }) => status !== "locked").length;
  const anchorIndex = Math.min(reachedCount, milestones.length - 1);
  const { scrollRef, anchorRef } = useScrollAnchor([anchorIndex, restarted.length].join());

  return (
    <ScreenFrame
      placement="tab"
      title={t("recovery.title")}
      headerAction={
        isQuitting && (
          <Text variant="label">{t("recovery.reached", { count: reachedCount, total: milestones.length })}</Text>
        )
      }
    >
      <ScrollArea ref={scrollRef} contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <Text color="onSurfaceVariant">{t("recovery.intro")}</Text>
          {!isQuitting && <Notice icon="flag" message={t("recovery.inactive")} />}
        </View>
        {milestones.map(({ milestone, status, remainingMs }, index) => (
          <Fragment key={milestone.key}>
            {index === anchorIndex && restarted.length > 0 && (
              <View style={rowStyles.row}>
                <Notice message={t("recovery.afterCigarette")} />
              </View>
            )}
            <MilestoneRow
              ref={index === anchorIndex && isQuitting ? anchorRef : undefined}
              milestone={milestone}
              status={status}
              remainingTime={remainingMs === null ? null : formatDuration(remainingMs)}
              isNext={index === reachedCount && remainingMs !== null}
              isRestarted={restarted.includes(milestone)}
            />
          </Fragment>
        ))}
        <Text variant="caption">{t("recovery.footnote")}</Text>
      </ScrollArea>
    </ScreenFrame>
  );
}
