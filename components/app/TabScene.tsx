import { useIsFocused } from "expo-router";
import { useNavigationState } from "expo-router/react-navigation";
import { useLayoutEffect, useMemo, useState, type ReactNode } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";
import { SelectorStoresContext, useAppContext } from "@/hooks/useAppState";
import { ScreenFocusContext } from "@/hooks/useOverlay";

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // In a browser the navigator only stacks the tabs, so a covered one would still be painted and take keyboard focus.
  unselected: (Platform.OS === "web" ? { visibility: "hidden" } : {}) as ViewStyle,
});

/** Returns a copy of `source` that follows it only while `isLive`, and catches up before the next paint. */
function useStoreReplica<State>(source: StoreApi<State>, isLive: boolean): StoreApi<State> {
  const [replica] = useState(() => createStore(() => source.getState()));
  useLayoutEffect(() => {
    if (!isLive) return;
    const copyState = (): void => replica.setState(source.getState(), true);
    copyState();
    return source.subscribe(copyState);
  }, [source, replica, isLive]);
  return replica;
}

/** Withholds writes and clock ticks from a tab until it is selected. React contexts, such as the theme, still reach it. */
export function TabScene({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
  const context = useAppContext();
  const isSelected = useNavigationState((state) => state.routes[state.index].key === routeKey);
  const store = useStoreReplica(context.store, isSelected);
  const clockStore = useStoreReplica(context.clockStore, isSelected);
  const stores = useMemo(() => ({ store, clockStore }), [store, clockStore]);
  return (
    <SelectorStoresContext value={stores}>
      <ScreenFocusContext value={useIsFocused()}>
        <View style={[styles.scene, !isSelected && styles.unselected]}>{children}</View>
      </ScreenFocusContext>
    </SelectorStoresContext>
  );
}
