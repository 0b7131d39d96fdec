import type { CSSProperties, ReactNode } from "react";
import { View } from "react-native";
import { Size } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { useStyles } from "./Field.styles";
import type { TemporalInputProps } from "./temporalInputProps";

const INPUT_STYLE: CSSProperties = {
  flexGrow: 1,
  minWidth: 0,
  minHeight: Size.touchTarget,
  padding: 0,
  border: 0,
  background: "none",
  font: 'min(1rem, 24px) -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};

export function TemporalInput({ mode, label, value, onChange }: TemporalInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.box, styles.picker]}>
      <input
        type={mode}
        aria-label={label}
        value={value}
        onChange={({ target }) => onChange(target.value)}
        style={{ ...INPUT_STYLE, color: colors.onSurface, colorScheme: scheme }}
      />
    </View>
  );
}
