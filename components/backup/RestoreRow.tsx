import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { ErrorMessage, ListRow } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { t } from "@/i18n";
import { pickBackup } from "@/store/backupActions";
import type { Backup } from "@/types/backup";
import { RestoreDialog } from "./RestoreDialog";

/** `onErrorLayout` is called once an error message has taken its space below the row. */
export function RestoreRow({ onErrorLayout }: { onErrorLayout?: () => void }): ReactNode {
  // Not every browser reports a cancelled picker, so a pending pick must not block the next one.
  const pick = useAction(pickBackup, { repeat: "queue", fallbackError: "fileUnreadable" });
  const [isReading, setIsReading] = useState(false);
  const [backup, setBackup] = useState<Backup | null>(null);

  const chooseFile = async (): Promise<void> => {
    const result = await pick.run(() => setIsReading(true));
    setIsReading(false);
    setBackup(result?.value ?? null);
  };

  return (
    <>
      <ListRow
        icon="download"
        title={t("backup.restore")}
        detail={t(isReading ? "backup.reading" : "backup.restoreHint")}
        testID="backup-restore"
        onPress={chooseFile}
      />
      {pick.error && (
        <View onLayout={onErrorLayout}>
          <ErrorMessage message={`${pick.error} ${t("backup.unchanged")}`} testID="backup-error" />
        </View>
      )}
      {backup && <RestoreDialog backup={backup} onClose={() => setBackup(null)} />}
    </>
  );
}
