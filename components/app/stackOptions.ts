import type { NativeStackNavigationOptions } from "expo-router";
import type { NavigationState } from "expo-router/react-navigation";
import { Platform } from "react-native";

/** The routes that render a `Sheet`. A route that renders a `Screen` needs no registration. */
export const SHEET_ROUTES = ["log", "smokefree", "goal-form", "craving-form"];

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: "containedTransparentModal",
  animation: "none",
  contentStyle: { backgroundColor: "transparent" },
};

interface StackRoute {
  key: string;
  name: string;
}

function isSheetRoute({ name }: StackRoute): boolean {
  return SHEET_ROUTES.includes(name);
}

/** Modal presentations are the contained ones: iOS puts the others above the root view, over "Did you smoke?". */
export function getScreenOptions({
  route,
  navigation,
}: {
  route: StackRoute;
  navigation: { getState(): NavigationState };
}): NativeStackNavigationOptions {
  if (isSheetRoute(route)) return SHEET_OPTIONS;
  const { routes } = navigation.getState();
  const index = routes.findIndex(({ key }) => key === route.key);
  const isAboveSheet = routes.slice(0, index).some(isSheetRoute);
  // A browser keeps the screen beneath a sheet displayed, and so focusable, even when another screen covers both.
  const isHidden = Platform.OS === "web" && !routes.slice(index + 1).every(isSheetRoute);
  return {
    headerShown: false,
    presentation: isAboveSheet ? "containedModal" : "card",
    contentStyle: isHidden && { display: "none" },
  };
}

let lastSheetId = 0;

/**
 * Without an ID, the router reuses the top route if its name matches, and replaces its parameters. A new ID matches no
 * route, so a link with other `params` opens a second sheet and leaves the user's input in the first. The smoke-free
 * sheet has no input, so it is always reused.
 */
export function getSheetId(name: string, params: object, topRouteParams: object = {}): string | undefined {
  const isReusable = name === "smokefree" || JSON.stringify(params) === JSON.stringify(topRouteParams);
  return isReusable ? undefined : String(++lastSheetId);
}
