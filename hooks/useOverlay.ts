import { createContext, use, useEffect, useEffectEvent, useLayoutEffect, useState } from "react";
import { useStore } from "zustand";
import type { Overlay } from "@/store/appContext";
import { createOverlayId, registerOverlay, retainScreen } from "@/store/overlayActions";
import { useAppContext } from "./useAppState";

/** Whether the surrounding screen is the focused route. True outside every screen. */
export const ScreenFocusContext = createContext(true);

export function useIsScreenFocused(): boolean {
  return use(ScreenFocusContext);
}

function useHasOverlay(predicate: (overlay: Overlay) => boolean): boolean {
  return useStore(useAppContext().overlayStore, ({ overlays }) => overlays.some(predicate));
}

/**
 * Registers a sheet or a dialog, and returns whether to draw it. Nothing is drawn for a screen that is not focused,
 * and a sheet also waits while a newer sheet is open.
 */
export function useOverlay(kind: Overlay["kind"], onRequestClose: () => void): boolean {
  const context = useAppContext();
  const isFocused = useIsScreenFocused();
  const [id] = useState(createOverlayId);
  const requestClose = useEffectEvent(onRequestClose);

  useLayoutEffect(() => {
    if (isFocused) return registerOverlay(context, { id, kind, requestClose: () => requestClose() });
    if (kind === "dialog") requestClose();
  }, [context, id, kind, isFocused]);

  const isCovered = useHasOverlay((other) => kind === "sheet" && other.kind === "sheet" && other.id > id);
  return isFocused && !isCovered;
}

export function useIsSheetOpen(): boolean {
  return useHasOverlay(({ kind }) => kind === "sheet");
}

/** True while the surrounding screen is focused and no sheet or dialog is open. */
export function useIsScreenInFront(): boolean {
  const hasOverlay = useHasOverlay(() => true);
  return useIsScreenFocused() && !hasOverlay;
}

/** While `isRetained`, no widget link or notification closes the surrounding screen. It can still be covered. */
export function useRetainScreen(isRetained: boolean): void {
  const context = useAppContext();
  useEffect(() => (isRetained ? retainScreen(context) : undefined), [context, isRetained]);
}
