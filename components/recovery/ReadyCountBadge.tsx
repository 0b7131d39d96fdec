import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui";
import { Radius, Spacing } from "@/constants/layout";
import { getMinutesSinceQuit, listMilestones } from "@/domain/milestones";
import { useLiveData } from "@/hooks/useLiveData";
import { createStylesHook } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { formatNumber } from "@/i18n/format";

const useStyles = createStylesHook((colors) => ({
  badge: {
    position: "absolute",
    top: Spacing.xs / 2,
    left: "50%",
    marginLeft: Spacing.sm,
    minWidth: 20,
    alignItems: "center",
    paddingHorizontal: Spacing.xs,
    borderRadius: Radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));

/** The number of Ready milestones, positioned over the icon of the tab button that contains it. */
export function ReadyCountBadge(): ReactNode {
  const styles = useStyles();
  const count = useLiveData(({ history, milestoneChecks }, nowMs) => {
    const milestones = listMilestones(getMinutesSinceQuit(history.periods, nowMs), milestoneChecks);
    return milestones.filter(({ status }) => status === "ready").length;
  });
  if (count === 0) return null;
  return (
    <View role="img" aria-label={t("home.readyMilestones", { count })} style={styles.badge}>
      <Text variant="columnLabel" color="onPrimary" testID="ready-count">
        {formatNumber(count)}
      </Text>
    </View>
  );
}
