import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorMessage, ListRow } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { shareErrorLog } from "@/store/errorLogActions";

export function ErrorLogRow(): ReactNode {
  const { t } = useTranslation();
  const share = useAction(shareErrorLog, { fallbackError: "exportFailed" });
  return (
    <>
      <ListRow
        icon="circleAlert"
        title={t("failure.log.share")}
        detail={t("failure.log.hint")}
        onPress={() => share.run()}
      />
      <ErrorMessage message={share.error} />
    </>
  );
}
