import type { ReactNode } from "react";
import { Notice } from "@/components/ui";
import { useAppState } from "@/hooks/useAppState";
import { t } from "@/i18n";

/** Renders nothing unless the last attempt to store the episode failed. */
export function SaveErrorNotice(): ReactNode {
  const hasSaveError = useAppState((state) => state.craving.hasSaveError);
  return hasSaveError && <Notice icon="circleAlert" tone="warning" message={t("sos.notSaved")} />;
}
