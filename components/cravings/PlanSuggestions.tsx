import type { ReactNode } from "react";
import { Column, Icon, Text, Touchable } from "@/components/ui";
import { Radius, Spacing } from "@/constants/layout";
import { createStylesHook } from "@/hooks/useTheme";
import { t } from "@/i18n";
import type { Trigger } from "@/types/model";

const useStyles = createStylesHook((colors) => ({
  suggestion: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: Spacing.sm,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.sm,
    borderRadius: Radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));

/** The bundled coping plans for `trigger`, each as a button. */
export function PlanSuggestions({ trigger, onSelect }: { trigger: Trigger; onSelect(text: string): void }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {t(`plan.suggestions.${trigger}`, { returnObjects: true }).map((text) => (
        <Touchable key={text} style={styles.suggestion} testID="plan-suggestion" onPress={() => onSelect(text)}>
          <Icon name="plus" size={16} color="primary" />
          <Text variant="label" color="onSurface">
            {text}
          </Text>
        </Touchable>
      ))}
    </Column>
  );
}
