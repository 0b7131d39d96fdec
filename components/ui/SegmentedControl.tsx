import type { ReactNode } from "react";
import type { ViewStyle } from "react-native";
import type { ChoiceProps } from "./choice";
import { useStyles } from "./Choice.styles";
import { Row } from "./Flex";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** With `asTabs`, the segments switch views instead of setting a value. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onSelect,
  asTabs,
  style,
}: ChoiceProps<Value> & { asTabs?: boolean; style?: ViewStyle }): ReactNode {
  const styles = useStyles();
  return (
    <Row
      role={asTabs ? "tablist" : "radiogroup"}
      aria-label={label}
      gap="xs"
      wrap
      style={[styles.surface, styles.segments, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "onPrimary" : "onSurface";
        return (
          <Touchable
            key={option.label}
            testID={option.testID}
            {...(asTabs ? { role: "tab", "aria-selected": isSelected } : { role: "radio", "aria-checked": isSelected })}
            onPress={() => onSelect(option.value)}
            style={[styles.option, styles.segment, isSelected && styles.selectedSegment]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <Text variant="label" color={color}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
