import { Stack, useNavigationContainerRef } from "expo-router";
import type { Route } from "expo-router/react-navigation";
import type { ReactNode } from "react";
import { useAppState } from "@/hooks/useAppState";
import { getScreenOptions, getSheetId, SHEET_ROUTES } from "./stackOptions";
import { renderStack, renderStackScene } from "./StackScene";

/**
 * The stack only ever changes at its top. iOS presents a sheet and every route above it as modal view controllers,
 * which react-native-screens can neither reorder nor remove from the middle.
 */
export function RootStack(): ReactNode {
  const hasProfile = useAppState((state) => state.data !== null);
  const navigation = useNavigationContainerRef();
  return (
    <Stack screenOptions={getScreenOptions} layout={renderStack} screenLayout={renderStackScene}>
      <Stack.Protected guard={hasProfile}>
        <Stack.Screen name="(tabs)" dangerouslySingular />
        <Stack.Screen name="sos" />
        {SHEET_ROUTES.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            dangerouslySingular={(_name, params) =>
              getSheetId(name, params, (navigation.getCurrentRoute() as Route<string> | undefined)?.params)
            }
          />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={!hasProfile}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}
