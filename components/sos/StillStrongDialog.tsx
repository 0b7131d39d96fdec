import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QuitlineList } from "@/components/help/QuitlineList";
import { Column, Dialog, ListRow, Text } from "@/components/ui";

export function StillStrongDialog({ onStartRound, onClose }: { onStartRound(): void; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t("sos.delay.stillStrongTitle")}
      body={t("sos.delay.stillStrongBody")}
      confirmLabel={t("sos.delay.anotherRound")}
      cancelLabel={t("common.back")}
      onConfirm={onStartRound}
      onCancel={onClose}
    >
      <Column gap="xs">
        <ListRow
          icon="footprints"
          title={t("sos.delay.walk")}
          detail={t("sos.delay.walkBody")}
          onPress={onStartRound}
        />
        <QuitlineList />
        <Text variant="caption">{t("sos.delay.otherHelp")}</Text>
      </Column>
    </Dialog>
  );
}
