import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { AppProviders } from "@/components/app/AppProviders";
import type { Services } from "@/services/types";
import { startApp } from "@/store/lifecycleActions";

void preventAutoHideAsync();

const routes = require.context("./app");
const FILL = { flex: 1 };

/** `children` render beside the routes, inside the same providers. */
export function AppRoot({ services, children }: { services: Services; children?: ReactNode }): ReactNode {
  const [context] = useState(() => startApp(services));
  return (
    <AppProviders context={context}>
      <View style={FILL}>
        <ExpoRoot context={routes} />
        {children}
      </View>
    </AppProviders>
  );
}
