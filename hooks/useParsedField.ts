import {
  useController,
  type ControllerRenderProps,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from "react-hook-form";
import { tryParse } from "./describeError";

export type FieldParser<Values extends FieldValues, Name extends FieldPath<Values>> = (
  value: FieldPathValue<Values, Name>,
  values: Values
) => unknown;

/** Registers a field of the surrounding form. It is valid while `parse` does not throw. */
export function useParsedField<Values extends FieldValues, Name extends FieldPath<Values>>(
  name: Name,
  parse: FieldParser<Values, Name>,
  dependentNames?: FieldPath<Values>[]
): ControllerRenderProps<Values, Name> & { error: string | null } {
  const { field, fieldState } = useController<Values, Name>({
    name,
    rules: { deps: dependentNames, validate: (value, values) => tryParse(() => parse(value, values)).error ?? true },
  });
  const isPristine = field.value === "" && !fieldState.isTouched && !fieldState.isDirty;
  return { ...field, error: isPristine ? null : (fieldState.error?.message ?? null) };
}
