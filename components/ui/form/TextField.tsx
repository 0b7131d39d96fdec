import { use, type ReactNode } from "react";
import type { FieldPathByValue, FieldValues } from "react-hook-form";
import type { TextInputProps } from "react-native";
import { TypeScale } from "@/constants/typeScale";
import { useParsedField } from "@/hooks/useParsedField";
import { useTheme } from "@/hooks/useTheme";
import { TextInputContext } from "../sheet/sheetContext";
import { Field } from "./Field";
import { useStyles } from "./Field.styles";

interface TextFieldProps<Values extends FieldValues> extends TextInputProps {
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string | null;
  /** Throws for invalid text. */
  parse?: (text: string, values: Values) => unknown;
}

/** A text input bound to the surrounding `FormProvider`. */
export function TextField<Values extends FieldValues>({
  name,
  label,
  hint,
  parse = String,
  ...props
}: TextFieldProps<Values>): ReactNode {
  const { Input } = use(TextInputContext);
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const { value, onChange, onBlur, error } = useParsedField<Values, typeof name>(name, parse);
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        aria-label={label}
        aria-invalid={error !== null}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        autoComplete="off"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={TypeScale.body.maxScale}
        placeholderTextColor={colors.onSurfaceVariant}
        style={[styles.box, styles.text, props.multiline && styles.multiline, error !== null && styles.invalid]}
        {...props}
      />
    </Field>
  );
}
