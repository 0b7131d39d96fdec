import { router } from "expo-router";
import type { TabRoute } from "@/domain/links";
import type { AppContext } from "@/store/appContext";
import { hasRetainedScreen } from "@/store/overlayActions";

/** Closes every screen above the tabs and selects one tab. */
export function openTab(route: TabRoute): void {
  // `dismissTo` does nothing while the tabs are in front. `canDismiss` cannot tell: it is false after a cold-start link.
  router.dismissTo(route);
  router.navigate(route);
}

/** For navigation that the user did not start on the front screen. */
export function openTabUnlessRetained(context: AppContext, route: TabRoute): void {
  if (!hasRetainedScreen(context)) openTab(route);
}

/** Falls back to Home for a screen that was opened with nothing beneath it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Leaves the route of a widget link after its write: back to a retained screen if there is one, or else to Home. */
export function leaveLinkRoute(context: AppContext): void {
  if (hasRetainedScreen(context)) goBack();
  else openTab("/");
}
