import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useState, type ReactNode } from "react";
import { AppProviders } from "@/components/app/AppProviders";
import { TapGuard } from "@/components/ui/press/TapGuard";
import type { Services } from "@/services/types";
import { startApp } from "@/store/lifecycleActions";

void preventAutoHideAsync();

const routes = require.context("./app");

/** `children` render beside the routes, inside the same providers. */
export function AppRoot({ services, children }: { services: Services; children?: ReactNode }): ReactNode {
  const [context] = useState(() => startApp(services));
  return (
    <AppProviders context={context}>
      <TapGuard>
        <ExpoRoot context={routes} />
        {children}
      </TapGuard>
    </AppProviders>
  );
}
