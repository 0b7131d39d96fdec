import type { AppContext, Overlay, Toast } from "./appContext";

let lastOverlayId = 0;

export function createOverlayId(): number {
  return ++lastOverlayId;
}

/** Returns the function that removes `overlay` again. */
export function registerOverlay({ overlayStore }: AppContext, overlay: Overlay): () => void {
  overlayStore.setState(({ overlays }) => ({ overlays: [...overlays, overlay] }));
  return () => overlayStore.setState(({ overlays }) => ({ overlays: overlays.filter((other) => other !== overlay) }));
}

export function closeDialogs({ overlayStore }: AppContext): void {
  for (const overlay of overlayStore.getState().overlays) if (overlay.kind === "dialog") overlay.requestClose();
}

/** Returns the function that releases the screen again. */
export function retainScreen({ overlayStore }: AppContext): () => void {
  const addToCount = (change: number): void =>
    overlayStore.setState(({ retainedScreenCount }) => ({ retainedScreenCount: retainedScreenCount + change }));
  addToCount(1);
  return () => addToCount(-1);
}

export function hasRetainedScreen({ overlayStore }: AppContext): boolean {
  return overlayStore.getState().retainedScreenCount > 0;
}

export function showToast(
  { store }: AppContext,
  message: string,
  tone: Toast["tone"] = "success",
  action?: Toast["action"]
): void {
  store.setState({ toast: { message, tone, action } });
}

export function hideToast({ store }: AppContext): void {
  store.setState({ toast: null });
}

export function hideActionToast(context: AppContext): void {
  if (context.store.getState().toast?.action) hideToast(context);
}

/** Shows or hides the "Did you smoke?" sheet. */
export function setFollowUpOpen({ store }: AppContext, isFollowUpOpen: boolean): void {
  if (store.getState().isFollowUpOpen !== isFollowUpOpen) store.setState({ isFollowUpOpen });
}
