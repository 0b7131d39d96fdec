import type { ReactNode } from "react";
import { ErrorMessage } from "../ErrorMessage";
import { Column } from "../Flex";
import { Text } from "../Text";

interface FieldProps {
  label: string;
  hint?: string | null;
  error?: string | null;
  children: ReactNode;
}

export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="label">{label}</Text>
      {children}
      {error ? <ErrorMessage message={error} /> : hint ? <Text variant="caption">{hint}</Text> : null}
    </Column>
  );
}
