import type { ReactNode } from "react";
import { Icon } from "../Icon";
import type { IconName } from "../icons";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { useStyles } from "./Field.styles";

interface PickerButtonProps {
  label: string;
  valueText: string;
  icon: IconName;
  onPress(): void;
}

/** Looks like an input and opens a picker. */
export function PickerButton({ label, valueText, icon, onPress }: PickerButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={`${label}: ${valueText}`} onPress={onPress} style={[styles.box, styles.picker]}>
      <Text>{valueText}</Text>
      <Icon name={icon} />
    </Touchable>
  );
}
