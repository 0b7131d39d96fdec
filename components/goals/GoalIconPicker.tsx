import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { Icon, Row, Touchable } from "@/components/ui";
import { Field } from "@/components/ui/form/Field";
import { Radius, Size } from "@/constants/layout";
import { getGoalIcon, GOAL_ICONS } from "@/domain/goalIcons";
import { createStylesHook } from "@/hooks/useTheme";
import { t } from "@/i18n";
import type { GoalInput } from "@/store/goalActions";

/** The icons wrap in groups of this size, so that the grid has eight full columns or four. */
const GROUP_SIZE = 4;
const ICON_GROUPS = Array.from({ length: GOAL_ICONS.length / GROUP_SIZE }, (_, index) =>
  GOAL_ICONS.slice(index * GROUP_SIZE, (index + 1) * GROUP_SIZE)
);

const useStyles = createStylesHook((colors) => ({
  grid: { backgroundColor: colors.surfaceVariant, borderRadius: Radius.control, padding: 2 },
  group: { flexGrow: 1, flexBasis: GROUP_SIZE * Size.touchTarget },
  option: { flex: 1, alignItems: "center", borderRadius: Radius.control - 2 },
  selected: { backgroundColor: colors.primary },
}));

/** Bound to the surrounding goal form. The selection follows the name until the user makes one. */
export function GoalIconPicker(): ReactNode {
  const styles = useStyles();
  const { field } = useController<GoalInput, "icon">({ name: "icon" });
  const selectedIcon = getGoalIcon({ name: useWatch<GoalInput, "name">({ name: "name" }), icon: field.value });
  return (
    <Field label={t("goals.form.icon")}>
      <Row wrap gap="none" role="radiogroup" aria-label={t("goals.form.icon")} style={styles.grid}>
        {ICON_GROUPS.map((icons) => (
          <Row key={icons[0]} gap="none" style={styles.group}>
            {icons.map((icon) => (
              <Touchable
                key={icon}
                role="radio"
                aria-checked={icon === selectedIcon}
                aria-label={t(`goals.icons.${icon}`)}
                style={[styles.option, icon === selectedIcon && styles.selected]}
                onPress={() => field.onChange(icon)}
              >
                <Icon name={icon} size={22} color={icon === selectedIcon ? "onPrimary" : "onSurfaceVariant"} />
              </Touchable>
            ))}
          </Row>
        ))}
      </Row>
    </Field>
  );
}
