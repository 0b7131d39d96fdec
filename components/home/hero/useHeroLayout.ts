import { selectHeroLayout, type HeroLayout } from "@/domain/homeHero";
import { useLiveData } from "@/hooks/useLiveData";

export function useHeroLayout(): HeroLayout {
  return useLiveData(({ history, summary }, nowMs) => selectHeroLayout(history.periods, summary, nowMs));
}
