import type { ReactNode } from "react";
import { View } from "react-native";
import type { ActionState } from "@/hooks/useAction";
import { t } from "@/i18n";
import { Button } from "./Button";
import { ErrorMessage } from "./ErrorMessage";
import { Column, Row } from "./Flex";
import { ModalLayer } from "./ModalLayer";
import { useStyles } from "./Overlay.styles";
import { ScrollArea } from "./ScrollArea";
import { Text } from "./Text";

interface DialogProps {
  title: string;
  body?: string;
  children?: ReactNode;
  confirmLabel: string;
  onConfirm(): void;
  cancelLabel?: string;
  /** Also called when a link arrives. Omit it for a dialog that only informs; `onConfirm` then dismisses it. */
  onCancel?: () => void;
  isDestructive?: boolean;
  /** The action that `onConfirm` runs. The dialog cannot be dismissed while it is pending. */
  action?: ActionState;
}

/** Shown while it is mounted. */
export function Dialog({
  title,
  body,
  children,
  confirmLabel,
  onConfirm,
  cancelLabel,
  onCancel,
  isDestructive,
  action,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const isBusy = action?.status === "pending";
  const dismissDialog = (): void => {
    if (!isBusy) (onCancel ?? onConfirm)();
  };
  return (
    <ModalLayer label={title} onRequestClose={dismissDialog}>
      <View style={styles.scrim} />
      <View style={[styles.column, styles.dialogPosition]}>
        {/* The key takes the focus off the buttons of one step, so that a repeated key cannot answer the next. */}
        <View key={title} style={styles.dialog}>
          <ScrollArea contentContainerStyle={styles.dialogContent}>
            <Text variant="heading" headingLevel={2}>
              {title}
            </Text>
            {body && <Text color="onSurfaceVariant">{body}</Text>}
            {children}
          </ScrollArea>
          <Column gap="sm" style={styles.dialogFooter}>
            <ErrorMessage message={action?.error} />
            <Row wrap>
              {onCancel && (
                <Button
                  grow
                  variant="secondary"
                  label={cancelLabel ?? t("common.cancel")}
                  disabled={isBusy}
                  onPress={onCancel}
                  testID="dialog-cancel"
                />
              )}
              <Button
                grow
                variant={isDestructive ? "destructive" : "primary"}
                label={confirmLabel}
                disabled={isBusy}
                onPress={onConfirm}
                testID="dialog-confirm"
              />
            </Row>
          </Column>
        </View>
      </View>
    </ModalLayer>
  );
}

export function DiscardDialog(props: { onConfirm(): void; onCancel(): void }): ReactNode {
  const { title, body, confirm, cancel } = t("common.discard", { returnObjects: true });
  return <Dialog isDestructive title={title} body={body} confirmLabel={confirm} cancelLabel={cancel} {...props} />;
}
