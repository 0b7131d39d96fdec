import type { AppContext, Toast } from "./appContext";

export function showToast({ store }: AppContext, message: string, tone: Toast["tone"] = "success"): void {
  store.setState({ toast: { message, tone } });
}

export function hideToast({ store }: AppContext): void {
  store.setState({ toast: null });
}

/** Shows or hides the "Did you smoke?" sheet. */
export function setFollowUpOpen({ store }: AppContext, isFollowUpOpen: boolean): void {
  store.setState({ isFollowUpOpen });
}
