import { Stack, type NativeStackNavigationOptions } from "expo-router";
import type { ReactNode } from "react";
import { useAppState } from "@/hooks/useAppState";

const SCREEN_OPTIONS: NativeStackNavigationOptions = { headerShown: false };
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: "transparentModal",
  animation: "none",
  contentStyle: { backgroundColor: "transparent" },
};

/** A route that is missing from these lists would be reachable without a profile. */
const SHEET_ROUTES = ["log", "smokefree", "goal-form"];
const SCREEN_ROUTES = [
  "sos",
  "cravings",
  "plan",
  "day/[date]",
  "shield/[date]",
  "goal/[id]",
  "savings",
  "profile/mode",
  "profile/quit-date",
  "profile/target",
  "profile/habit",
  "profile/currency",
  "help",
  "support",
];

export function RootStack(): ReactNode {
  const hasProfile = useAppState((state) => state.data !== null);
  return (
    <Stack screenOptions={SCREEN_OPTIONS}>
      <Stack.Protected guard={hasProfile}>
        <Stack.Screen name="(tabs)" dangerouslySingular />
        {SCREEN_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} dangerouslySingular />
        ))}
        {SHEET_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={SHEET_OPTIONS} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={!hasProfile}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}
