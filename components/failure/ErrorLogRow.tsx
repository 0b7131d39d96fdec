import type { ReactNode } from "react";
import { ErrorMessage, ListRow } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { t } from "@/i18n";
import { shareErrorLog } from "@/store/errorLogActions";

export function ErrorLogRow(): ReactNode {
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
