import { router, useIsFocused } from "expo-router";
import type { NavigationState } from "expo-router/react-navigation";
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { goBack } from "@/hooks/navigation";
import { useAppState } from "@/hooks/useAppState";
import { ScreenFocusContext } from "@/hooks/useOverlay";

const ROUTES_WITHOUT_PROFILE = ["onboarding", "+not-found"];

const TopSosKeyContext = createContext<string | undefined>(undefined);

interface StackSceneProps {
  route: { key: string; name: string };
  children: ReactNode;
}

/** Opening SOS while it is covered adds a second route. The covered one then renders nothing, and Back skips it. */
function SosScene({ route, children }: StackSceneProps): ReactNode {
  const isFocused = useIsFocused();
  const [isSuperseded, setIsSuperseded] = useState(false);
  if (use(TopSosKeyContext) !== route.key && !isSuperseded) setIsSuperseded(true);
  useEffect(() => {
    if (isSuperseded && isFocused) goBack();
  }, [isSuperseded, isFocused]);
  return !isSuperseded && children;
}

function StackScene({ route, children }: StackSceneProps): ReactNode {
  const isAllowed = useAppState((state) => state.data !== null || ROUTES_WITHOUT_PROFILE.includes(route.name));
  useEffect(() => {
    if (!isAllowed) router.dismissTo("/onboarding");
  }, [isAllowed]);
  const screen = route.name === "sos" ? <SosScene route={route}>{children}</SosScene> : children;
  return <ScreenFocusContext value={useIsFocused()}>{isAllowed && screen}</ScreenFocusContext>;
}

export function renderStack({ state, children }: { state: NavigationState; children: ReactNode }): ReactElement {
  const topSosKey = state.routes.filter(({ name }) => name === "sos").at(-1)?.key;
  return <TopSosKeyContext value={topSosKey}>{children}</TopSosKeyContext>;
}

export function renderStackScene({ route, children }: StackSceneProps): ReactElement {
  return <StackScene route={route}>{children}</StackScene>;
}
