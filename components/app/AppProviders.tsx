import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactNode } from "react";
import { Appearance, Platform, useColorScheme } from "react-native";
import { Palettes } from "@/constants/colors";
import { useAppLifecycle } from "@/hooks/useAppLifecycle";
import { StoreContext, useAppState } from "@/hooks/useAppState";
import { ReducedMotionContext, useSystemReducedMotion } from "@/hooks/useReducedMotion";
import { ColorSchemeContext } from "@/hooks/useTheme";
import { useToastLifecycle } from "@/hooks/useToastLifecycle";
import type { AppContext } from "@/store/appContext";

function ColorSchemeProvider({ children }: { children: ReactNode }): ReactNode {
  const preference = useAppState((state) => state.data?.profile.theme ?? "system");
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = preference === "system" ? systemScheme : preference;

  useEffect(() => {
    // System pickers and share sheets follow this setting. react-native-web does not implement it.
    if (Platform.OS !== "web") Appearance.setColorScheme(preference === "system" ? "unspecified" : preference);
  }, [preference]);
  useEffect(() => void setBackgroundColorAsync(Palettes[scheme].background), [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {children}
    </ColorSchemeContext>
  );
}

function LifecycleObserver(): ReactNode {
  useAppLifecycle();
  useToastLifecycle();
  return null;
}

export function AppProviders({ context, children }: { context: AppContext; children: ReactNode }): ReactNode {
  return (
    <StoreContext value={context}>
      <LifecycleObserver />

      <ReducedMotionContext value={useSystemReducedMotion()}>
        <ColorSchemeProvider>{children}</ColorSchemeProvider>
      </ReducedMotionContext>
    </StoreContext>
  );
}
