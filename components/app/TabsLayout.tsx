import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import { useNavigationState } from "expo-router/react-navigation";
import type { ReactElement, ReactNode } from "react";
import { Freeze } from "react-freeze";
import { useNotificationTaps } from "@/hooks/useNotificationTaps";
import { TabBar } from "./TabBar";

const SCREEN_OPTIONS = { headerShown: false };

/** Suspends an unselected tab, so that a write renders only the tab that is showing. */
function TabScene({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
  const isSelected = useNavigationState((state) => state.routes[state.index].key === routeKey);
  return <Freeze freeze={!isSelected}>{children}</Freeze>;
}

function renderScene({ route, children }: { route: { key: string }; children: ReactNode }): ReactElement {
  return <TabScene routeKey={route.key}>{children}</TabScene>;
}

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function TabsLayout(): ReactNode {
  useNotificationTaps();
  return <Tabs screenOptions={SCREEN_OPTIONS} screenLayout={renderScene} tabBar={renderTabBar} />;
}
