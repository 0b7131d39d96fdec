import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { Spacing } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: Spacing.lg } });

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  return (
    <ActivityIndicator aria-label={t("common.loading")} color={useTheme().colors.primary} style={styles.spinner} />
  );
}
