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

export function useAppState<Selected>(selector: (state: AppState) => Selected): Selected {
  return useStore(useAppContext().store, selector);
}

/** For screens that exist only after onboarding. */
export function useAppData<Selected>(selector: (data: AppData) => Selected): Selected {
  return useAppState((state) => selector(requireData(state)));
}

/** Renders again only when the selected primitive changes. */
export function useClock<Selected extends string | number | boolean | null>(
  selector: (nowMs: number) => Selected
): Selected {
  return useStore(useAppContext().clockStore, ({ nowMs }) => selector(nowMs));
}

export function useToday(): LocalDate {
  return useAppData((data) => data.summary.today.date);
}

export function useCurrency(): string {
  return useAppData((data) => data.profile.currency);
}
