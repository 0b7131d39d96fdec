import { router } from "expo-router";

/** Closes every screen above the tabs and selects one tab. */
export function openTab(route: "/" | "/goals"): void {
  if (router.canDismiss()) router.dismissTo(route);
  else router.navigate(route);
}

/** Falls back to Home for a screen that was opened with nothing beneath it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
