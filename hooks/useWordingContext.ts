import { useAppState } from "./useAppState";

/** The i18next context that selects the `_reduce` wording for a user who has a profile and has not quit. */
export function useWordingContext(): "reduce" | undefined {
  return useAppState(({ data }) => (data && data.summary.mode !== "quit" ? "reduce" : undefined));
}
