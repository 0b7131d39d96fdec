import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Dialog, ListRow } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { eraseAllData } from "@/store/backupActions";

export function EraseRow(): ReactNode {
  const { t } = useTranslation();
  const erase = useAction(eraseAllData, { repeat: "once" });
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
      {isConfirming && (
        <Dialog
          isDestructive
          title={t("backup.eraseTitle")}
          body={t("backup.eraseBody")}
          confirmLabel={t("backup.eraseConfirm")}
          action={erase}
          onConfirm={erase.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
