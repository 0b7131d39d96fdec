import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { Spacing } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { t } from "@/i18n";

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: Spacing.lg } });

export function Spinner(): ReactNode {
  return (
    <ActivityIndicator aria-label={t("common.loading")} color={useTheme().colors.primary} style={styles.spinner} />
  );
}
