import type { ComponentType, ReactNode } from "react";
import { HeroCard } from "@/components/ui";
import type { HeroLayout } from "@/domain/homeHero";
import { ContemplateSummary } from "./ContemplateSummary";
import { QuickLogControls } from "./QuickLogControls";
import { QuitControls } from "./QuitControls";
import { CountdownSummary } from "./QuitCountdown";
import { ClockSummary, SlipSummary, StreakSummary } from "./QuitSummaries";
import { OverTargetSummary, ReduceSummary } from "./ReduceSummary";
import { useHeroLayout } from "./useHeroLayout";

const LAYOUT_COMPONENTS: Record<HeroLayout, [Summary: ComponentType, Controls: ComponentType]> = {
  reduce: [ReduceSummary, QuickLogControls],
  overTarget: [OverTargetSummary, QuickLogControls],
  contemplate: [ContemplateSummary, QuickLogControls],
  countdown: [CountdownSummary, QuickLogControls],
  slip: [SlipSummary, QuitControls],
  clock: [ClockSummary, QuitControls],
  streak: [StreakSummary, QuitControls],
};

/** Each part selects its own figures, so that a write or a clock tick renders only the parts that it changes. */
export function HomeHero(): ReactNode {
  const layout = useHeroLayout();
  const [Summary, Controls] = LAYOUT_COMPONENTS[layout];
  return (
    <HeroCard testID={`hero-${layout}`}>
      <Summary />
      <Controls />
    </HeroCard>
  );
}
