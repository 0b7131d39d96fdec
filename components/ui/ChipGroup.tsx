import type { ReactNode } from "react";
import type { ChoiceProps } from "./choice";
import { useStyles } from "./Choice.styles";
import { Row } from "./Flex";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** With `equalWidth`, the options share one row as a scale. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onSelect,
  equalWidth,
}: ChoiceProps<Value> & { equalWidth?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} wrap={!equalWidth}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const icon = isSelected ? "check" : option.icon;
        const color = isSelected ? "primary" : "onSurface";
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[
              styles.option,
              styles.surface,
              equalWidth ? styles.cell : styles.chip,
              isSelected && styles.selected,
            ]}
          >
            {icon && <Icon name={icon} size={16} color={color} />}
            <Text variant="label" color={color}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
