import type { ReactNode } from "react";
import { QuitlineList } from "@/components/help/QuitlineList";
import { Column, Dialog, ListRow, Text } from "@/components/ui";
import { getCompletedMinutes } from "@/domain/cravingGuidance";
import { useClock } from "@/hooks/useAppState";
import { t } from "@/i18n";
import type { EpisodeProps } from "./episodeProps";
import { formatMinutesInWords } from "./formatMinutesInWords";

interface NextRoundDialogProps extends EpisodeProps {
  onStartRound(isWalking: boolean): void;
  onClose(): void;
}

/** The options after "Still strong". */
export function NextRoundDialog({ episode, onStartRound, onClose }: NextRoundDialogProps): ReactNode {
  const duration = formatMinutesInWords(useClock((nowMs) => getCompletedMinutes(episode, nowMs)));
  return (
    <Dialog
      title={t("sos.nextRound.title")}
      body={t("sos.nextRound.body", { duration })}
      confirmLabel={t("sos.nextRound.start")}
      cancelLabel={t("common.back")}
      onConfirm={() => onStartRound(false)}
      onCancel={onClose}
    >
      <Column gap="xs">
        <ListRow
          icon="footprints"
          title={t("sos.nextRound.walk")}
          detail={t("sos.nextRound.walkBody")}
          onPress={() => onStartRound(true)}
        />
        <QuitlineList />
        <Text variant="caption">{t("sos.nextRound.otherHelp")}</Text>
      </Column>
    </Dialog>
  );
}
