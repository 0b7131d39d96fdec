import type { ReactNode } from "react";
import type { Query } from "@/hooks/useQuery";
import { t } from "@/i18n";
import { Button } from "./Button";
import { ErrorMessage } from "./ErrorMessage";
import { Column } from "./Flex";
import { Spinner } from "./Spinner";

/** Renders a query's loading and error states, and `children` once it has loaded. */
export function QueryView<Value>({
  query,
  children,
}: {
  query: Query<Value>;
  children(value: Value): ReactNode;
}): ReactNode {
  if (query.status === "loaded") return children(query.value);
  if (query.status === "loading") return <Spinner />;
  return (
    <Column>
      <ErrorMessage message={t("errors.readFailed")} />
      <Button variant="secondary" label={t("common.retry")} onPress={query.retry} />
    </Column>
  );
}
