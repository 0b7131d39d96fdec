import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import { useAppState } from "@/hooks/useAppState";

/** Renders nothing unless the last attempt to store the episode failed. */
export function SaveErrorNotice(): ReactNode {
  const { t } = useTranslation();
  const hasSaveError = useAppState((state) => state.craving.hasSaveError);
  return hasSaveError && <Notice icon="circleAlert" tone="warning" message={t("sos.notSaved")} />;
}
