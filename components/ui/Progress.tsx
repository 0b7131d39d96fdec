import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { CircularProgress } from "react-native-circular-progress";
import { Radius, Spacing } from "@/constants/layout";
import { createStylesHook, useTheme } from "@/hooks/useTheme";

interface ProgressProps {
  /** From 0 to 100. */
  percent: number;
  label: string;
}

const useStyles = createStylesHook((colors) => ({
  track: { height: Spacing.sm, borderRadius: Radius.pill, backgroundColor: colors.outline, overflow: "hidden" },
  fill: { height: "100%", borderRadius: Radius.pill, backgroundColor: colors.primary },
}));

function getAccessibilityProps({ percent, label }: ProgressProps): ViewProps {
  return {
    accessible: true,
    role: "progressbar",
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": 100,
    "aria-valuenow": Math.floor(percent),
  };
}

export function LinearProgress(props: ProgressProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.track} {...getAccessibilityProps(props)}>
      <View style={[styles.fill, { width: `${props.percent}%` }]} />
    </View>
  );
}

export function RingProgress({
  size,
  children,
  ...props
}: ProgressProps & { size: number; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View {...getAccessibilityProps(props)}>
      <CircularProgress
        size={size}
        width={size / 10}
        fill={props.percent}
        rotation={0}
        lineCap="round"
        tintColor={colors.primary}
        backgroundColor={colors.outline}
      >
        {() => <>{children}</>}
      </CircularProgress>
    </View>
  );
}
