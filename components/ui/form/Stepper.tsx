import { use, type ReactNode } from "react";
import { TypeScale } from "@/constants/typeScale";
import { parseDecimal } from "@/domain/numberParser";
import { tryParse } from "@/hooks/describeError";
import { useTheme } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { IconButton } from "../Button";
import { Row } from "../Flex";
import { TextInputContext } from "../sheet/sheetContext";
import { useStyles } from "./Field.styles";

interface StepperProps {
  label: string;
  /** The typed text, which the caller validates. */
  value: string;
  onChange(value: string): void;
  /** The buttons step from 1 through `max`. */
  max: number;
  isInvalid: boolean;
  /** Uses the surface color, for a tinted card. */
  outlined?: boolean;
  testID?: string;
}

/** A text input for a count, between a minus and a plus button. */
export function Stepper({ label, value, onChange, max, isInvalid, outlined, testID }: StepperProps): ReactNode {
  const { Input } = use(TextInputContext);
  const { scheme } = useTheme();
  const styles = useStyles();
  const count = tryParse(() => parseDecimal(value, 0)).value ?? 0;
  const addToCount = (step: number): void => onChange(String(Math.min(max, count + step)));
  return (
    <Row gap="none" style={[styles.box, styles.stepper, outlined && styles.outlined, isInvalid && styles.invalid]}>
      <IconButton
        repeatable
        variant="plain"
        icon="minus"
        label={t("controls.decrement")}
        disabled={count <= 1}
        onPress={() => addToCount(-1)}
      />
      <Input
        aria-label={label}
        aria-invalid={isInvalid}
        testID={testID}
        value={value}
        onChangeText={onChange}
        inputMode="numeric"
        enterKeyHint="done"
        autoComplete="off"
        selectTextOnFocus
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={TypeScale.columnValue.maxScale}
        style={[styles.text, styles.stepperInput]}
      />
      <IconButton
        repeatable
        variant="plain"
        icon="plus"
        label={t("controls.increment")}
        disabled={count >= max}
        onPress={() => addToCount(1)}
      />
    </Row>
  );
}
