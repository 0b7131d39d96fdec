import type { ReactNode } from "react";
import { View } from "react-native";
import type { ChoiceProps } from "./choice";
import { useStyles } from "./Choice.styles";
import { Column } from "./Flex";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import { Text } from "./Text";

export function RadioList<Value>({ label, options, value, onSelect }: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      <Text variant="label">{label}</Text>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <View key={option.label} style={[styles.card, isSelected && styles.selected]}>
            <ListRow
              role="radio"
              aria-checked={isSelected}
              icon={option.icon}
              tone={isSelected ? "solid" : "primary"}
              title={option.label}
              detail={option.detail}
              trailing={isSelected && <Icon name="circleCheck" color="primary" />}
              onPress={() => onSelect(option.value)}
            />
          </View>
        );
      })}
    </Column>
  );
}
