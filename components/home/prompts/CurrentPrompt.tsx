import { memo, type ReactNode } from "react";
import { UnconfirmedPrompt } from "@/components/day/UnconfirmedPrompt";
import { SetupCard } from "@/components/home/SetupCard";
import { ShieldDenialCard } from "@/components/shield/ShieldDenialCard";
import { ShieldOfferCard } from "@/components/shield/ShieldOfferCard";
import { ErrorMessage, PromptCard } from "@/components/ui";
import type { HomePrompt } from "@/domain/homePrompt";
import { useAction } from "@/hooks/useAction";
import { t } from "@/i18n";
import { dismissPrompts } from "@/store/preferenceActions";
import { AchievementCard } from "./AchievementCard";
import { PreparationCard } from "./PreparationCard";
import { ShieldExpiredCard, SlipRunCard } from "./SlipCards";
import { TargetOfferCard } from "./TargetOfferCard";
import { useCurrentPrompt } from "./useCurrentPrompt";

function DailyNote({ dayIndex }: { dayIndex: number }): ReactNode {
  return <PromptCard icon="sunrise" testID="daily-note" {...t("home.dailyNotes", { returnObjects: true })[dayIndex]} />;
}

function PromptContent({ prompt, onDismiss }: { prompt: HomePrompt; onDismiss(): void }): ReactNode {
  switch (prompt.type) {
    case "shieldOffer":
      return <ShieldOfferCard />;
    case "dayQuestion":
      return <UnconfirmedPrompt />;
    case "setup":
      return <SetupCard hasPriority />;
    case "slipRun":
      return <SlipRunCard onDismiss={onDismiss} />;
    case "shieldExpired":
      return <ShieldExpiredCard onDismiss={onDismiss} />;
    case "shieldDenial":
      return (
        <ShieldDenialCard date={prompt.date} denial={prompt.denial} testID="shield-denial" onDismiss={onDismiss} />
      );
    case "quitStart":
    case "streak":
    case "milestone":
      return <AchievementCard achievement={prompt} onDismiss={onDismiss} />;
    case "preparation":
      return <PreparationCard />;
    case "lowerTarget":
    case "quitInvitation":
      return <TargetOfferCard offer={prompt} />;
    case "dailyNote":
      return <DailyNote dayIndex={prompt.dayIndex} />;
  }
}

interface DismissiblePromptProps {
  prompt: HomePrompt;
  onDismissed(): void;
}

const DismissiblePrompt = memo(function DismissiblePrompt({ prompt, onDismissed }: DismissiblePromptProps): ReactNode {
  const dismiss = useAction(dismissPrompts);
  const dismissPrompt = async (): Promise<void> => {
    if ("key" in prompt && (await dismiss.run([prompt.key]))) onDismissed();
  };
  return (
    <>
      <PromptContent prompt={prompt} onDismiss={dismissPrompt} />
      <ErrorMessage message={dismiss.error} />
    </>
  );
});

export function CurrentPrompt(): ReactNode {
  const { prompt, unpinPrompt } = useCurrentPrompt();
  return prompt && <DismissiblePrompt prompt={prompt} onDismissed={unpinPrompt} />;
}
