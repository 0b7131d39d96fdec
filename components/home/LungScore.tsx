import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Dialog, RingProgress, Text, Touchable } from "@/components/ui";
import { Spacing } from "@/constants/layout";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";

const RING_SIZE = 52;

// The caption precedes the ring in reading order, and is drawn below it.
const styles = StyleSheet.create({
  button: { flexDirection: "column-reverse", alignItems: "center", gap: Spacing.xs },
});

export function LungScore({ score }: { score: number }): ReactNode {
  const isReducing = useAppData((data) => data.summary.mode === "reduce");
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Touchable style={styles.button} onPress={() => setIsDialogOpen(true)}>
        <Text variant="columnLabel" color="onSurfaceVariant" centered>
          {t("home.lung.caption")}
        </Text>
        <RingProgress size={RING_SIZE} percent={score} label={t("home.lung.value", { score })}>
          <Text variant="columnValue" testID="lung-score">
            {score}
          </Text>
        </RingProgress>
      </Touchable>
      {isDialogOpen && (
        <Dialog
          title={t("home.lung.title")}
          body={t(`home.lung.explanation.${isReducing ? "reduce" : "quit"}`)}
          confirmLabel={t("common.close")}
          onConfirm={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
