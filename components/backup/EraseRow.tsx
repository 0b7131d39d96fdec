import { useState, type ReactNode } from "react";
import { ListRow } from "@/components/ui";
import { t } from "@/i18n";
import { EraseDialog } from "./EraseDialog";

export function EraseRow(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="trash"
        tone="error"
        title={t("backup.erase")}
        detail={t("backup.eraseHint")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <EraseDialog onCancel={() => setIsConfirming(false)} />}
    </>
  );
}
