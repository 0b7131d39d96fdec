import { useCallback, useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";
import { requireData, type AppData } from "@/store/appContext";
import { memoizeSelector, useSelectorStores } from "./useAppState";

/** Selects from the data and the clock together. Renders again only when the selection changes shallowly. */
export function useLiveData<Selected>(selector: (data: AppData, nowMs: number) => Selected): Selected {
  const { store, clockStore } = useSelectorStores();
  const subscribeToStores = useCallback(
    (listener: () => void) => {
      const unsubscribers = [store.subscribe(listener), clockStore.subscribe(listener)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [store, clockStore]
  );
  const memoizedSelector = memoizeSelector(selector);
  const selectValue = useShallow((data: AppData) => memoizedSelector(data, clockStore.getState().nowMs));
  return useSyncExternalStore(subscribeToStores, () => selectValue(requireData(store.getState())));
}
