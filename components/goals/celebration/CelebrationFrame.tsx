import type { ReactNode } from "react";
import { SosButton } from "@/components/sos/SosButton";
import { IconButton, ScreenFrame, ScrollArea } from "@/components/ui";
import { t } from "@/i18n";
import { useStyles } from "./Celebration.styles";

interface CelebrationFrameProps {
  title: string;
  /** Buttons above the SOS button. */
  actions: ReactNode;
  onClose(): void;
  children: ReactNode;
}

export function CelebrationFrame({ title, actions, onClose, children }: CelebrationFrameProps): ReactNode {
  return (
    <ScreenFrame
      placement="modal"
      title={title}
      headerAction={
        <IconButton round icon="x" label={t("celebration.dismiss")} testID="celebration-close" onPress={onClose} />
      }
      footer={
        <>
          {actions}
          <SosButton testID="celebration-sos" />
        </>
      }
    >
      <ScrollArea contentContainerStyle={useStyles().content}>{children}</ScrollArea>
    </ScreenFrame>
  );
}
