import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { DurationMs } from "@/constants/layout";
import { useAppContext } from "@/hooks/useAppState";
import { useOverlay, useRetainScreen } from "@/hooks/useOverlay";
import { t } from "@/i18n";
import { hideActionToast } from "@/store/overlayActions";
import { Button } from "../Button";
import { DiscardDialog } from "../Dialog";
import { ErrorMessage } from "../ErrorMessage";
import { Column, Row } from "../Flex";
import { Text } from "../Text";
import { SheetHost } from "./SheetHost";
import { SheetPanel } from "./SheetPanel";

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Unmounted while another screen or sheet covers this one, so the caller holds the form's state. */
  children?: ReactNode;
  /** Buttons that stay visible below the content. */
  actions?: ReactNode;
  /** A `Dialog` that is open above the sheet. */
  dialog?: ReactNode;
  hasCancelButton?: boolean;
  error?: string | null;
  /** Makes every dismissal ask first, and keeps the sheet open when a link arrives. */
  hasUnsavedText?: boolean;
  /** Closes the sheet without asking. */
  isDone?: boolean;
  /**
   * Called once the sheet is off screen. The caller then unmounts it. A covered sheet defers the call until it is in
   * front again, so going back from here removes the sheet's own route and no other.
   */
  onClosed(): void;
}

export function Sheet({
  title,
  subtitle,
  children,
  actions,
  dialog,
  hasCancelButton = true,
  error,
  hasUnsavedText = false,
  isDone = false,
  onClosed,
}: SheetProps): ReactNode {
  const context = useAppContext();
  const [phase, setPhase] = useState<"open" | "confirmingDiscard" | "closing" | "closed">("open");
  const isClosing = isDone || phase === "closing" || phase === "closed";

  const dismissSheet = (nextPhase: "closing" | "closed"): void => {
    if (!isClosing) setPhase(hasUnsavedText ? "confirmingDiscard" : nextPhase);
  };
  const requestClose = (): void => dismissSheet("closing");

  const isInFront = useOverlay("sheet", requestClose);
  useRetainScreen(hasUnsavedText && !isClosing);
  if (isClosing && !isInFront && phase !== "closed") setPhase("closed");

  // The user has moved on from the last Undo, whose toast would cover the top of a tall sheet.
  useEffect(() => hideActionToast(context), [context]);

  const handleClosed = useEffectEvent(onClosed);
  useEffect(() => {
    if (!isClosing || !isInFront) return;
    // The library reports no close for a sheet that had not finished opening, so this does not wait for `onClose`.
    const timeout = setTimeout(handleClosed, phase === "closed" ? 0 : DurationMs.sheet);
    return () => clearTimeout(timeout);
  }, [isClosing, isInFront, phase]);

  const footer = (
    <>
      <ErrorMessage message={error} />
      <Row wrap>
        {hasCancelButton && <Button grow variant="secondary" label={t("common.cancel")} onPress={requestClose} />}
        {actions}
      </Row>
    </>
  );

  const openDialog =
    phase === "confirmingDiscard" ? (
      <DiscardDialog onConfirm={() => setPhase("closing")} onCancel={() => setPhase("open")} />
    ) : (
      dialog
    );

  return (
    <>
      {isInFront && phase !== "closed" && (
        <SheetHost title={title} isCovered={Boolean(openDialog)} onRequestClose={requestClose}>
          <SheetPanel
            footer={footer}
            isClosing={isClosing}
            reopensAfterSwipe={hasUnsavedText}
            onScrimPress={requestClose}
            onSwipeAway={() => dismissSheet("closed")}
          >
            <Column gap="none">
              <Text variant="heading" headingLevel={1}>
                {title}
              </Text>
              {subtitle && <Text variant="caption">{subtitle}</Text>}
            </Column>
            {children}
          </SheetPanel>
        </SheetHost>
      )}
      {openDialog}
    </>
  );
}
