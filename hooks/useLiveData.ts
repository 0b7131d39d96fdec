import { useCallback, useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";
import { SECOND_MS } from "@/domain/calendar";
import { requireData, type AppData } from "@/store/appContext";
import { memoizeSelector, useSelectorStores } from "./useAppState";

/**
 * Selects from the data and the clock together, after each write and once a second. Renders again only when the
 * selection changes shallowly.
 */
export function useLiveData<Selected>(selector: (data: AppData, nowMs: number) => Selected): Selected {
  const { store, clockStore } = useSelectorStores();
  const subscribeToStores = useCallback(
    (listener: () => void) => {
      const unsubscribers = [store.subscribe(listener), clockStore.subscribe(listener)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [store, clockStore]
  );
  const getNowMs = (): number => clockStore.getState().nowMs;
  const memoizedSelector = memoizeSelector((data: AppData, _nowSeconds: number) => selector(data, getNowMs()));
  const selectValue = useShallow((data: AppData) => memoizedSelector(data, Math.floor(getNowMs() / SECOND_MS)));
  return useSyncExternalStore(subscribeToStores, () => selectValue(requireData(store.getState())));
}
