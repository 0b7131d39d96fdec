import { createContext, use } from "react";
import { useStore } from "zustand";
import { requireData, type AppContext, type AppData, type AppState } from "@/store/appContext";
import type { LocalDate } from "@/types/model";

export const StoreContext = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  const context = use(StoreContext);
  if (!context) throw new Error("useAppContext requires a StoreContext provider");
  return context;
}

type SelectorStores = Pick<AppContext, "store" | "clockStore">;

/** Replaces the stores that the selector hooks read. Actions always use those of the `AppContext`. */
export const SelectorStoresContext = createContext<SelectorStores | null>(null);

export function useSelectorStores(): SelectorStores {
  const context = useAppContext();
  return use(SelectorStoresContext) ?? context;
}

export function useAppState<Selected>(selector: (state: AppState) => Selected): Selected {
  return useStore(useSelectorStores().store, selector);
}

/** React runs every mounted selector on each store update. The returned one runs `selector` only for new arguments. */
export function memoizeSelector<Arguments extends unknown[], Selected>(
  selector: (...args: Arguments) => Selected
): (...args: Arguments) => Selected {
  let last: { args: Arguments; selected: Selected } | undefined;
  return (...args) => {
    if (!last?.args.every((argument, index) => argument === args[index])) last = { args, selected: selector(...args) };
    return last.selected;
  };
}

/** For screens that exist only after onboarding. */
export function useAppData<Selected>(selector: (data: AppData) => Selected): Selected {
  const selectValue = memoizeSelector(selector);
  return useAppState((state) => selectValue(requireData(state)));
}

/** Renders again only when the selected primitive changes. */
export function useClock<Selected extends string | number | boolean | null>(
  selector: (nowMs: number) => Selected
): Selected {
  const selectValue = memoizeSelector(selector);
  return useStore(useSelectorStores().clockStore, ({ nowMs }) => selectValue(nowMs));
}

export function useToday(): LocalDate {
  return useAppData((data) => data.summary.today.date);
}

export function useCurrency(): string {
  return useAppData((data) => data.profile.currency);
}
