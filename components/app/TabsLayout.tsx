import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement, ReactNode } from "react";
import { CelebrationHost } from "@/components/goals/CelebrationHost";
import { useExternalNavigation } from "@/hooks/useExternalNavigation";
import { TabBar } from "./TabBar";
import { TabScene } from "./TabScene";

const SCREEN_OPTIONS = { headerShown: false };

function renderScene({ route, children }: { route: { key: string }; children: ReactNode }): ReactElement {
  return <TabScene routeKey={route.key}>{children}</TabScene>;
}

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function TabsLayout(): ReactNode {
  useExternalNavigation();
  return (
    <>
      <Tabs screenOptions={SCREEN_OPTIONS} screenLayout={renderScene} tabBar={renderTabBar} />
      <CelebrationHost />
    </>
  );
}
