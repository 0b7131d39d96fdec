import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui";
import { EraseDialog } from "./EraseDialog";

export function EraseRow(): ReactNode {
  const { t } = useTranslation();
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
