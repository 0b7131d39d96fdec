import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { LiveText } from "@/components/ui";
import { TypeScale } from "@/constants/typeScale";
import { getCompletedMinutes, getGuidanceStep } from "@/domain/cravingGuidance";
import { useAppContext, useClock } from "@/hooks/useAppState";
import { useWordingContext } from "@/hooks/useWordingContext";
import { t } from "@/i18n";
import type { EpisodeProps } from "./episodeProps";
import { formatMinutesInWords } from "./formatMinutesInWords";

// The spare half line limits how far a third line moves the content below.
const styles = StyleSheet.create({ frame: { minHeight: 2.5 * TypeScale.lead.lineHeight, justifyContent: "center" } });

export function GuidanceText({ episode }: EpisodeProps): ReactNode {
  const step = useStore(
    useAppContext().clockStore,
    useShallow(({ nowMs }) => getGuidanceStep(episode, nowMs))
  );
  const duration = formatMinutesInWords(useClock((nowMs) => getCompletedMinutes(episode, nowMs)));
  // With `context` in the options' type, i18next accepts only the keys that have a variant. It falls back at run time.
  const options = { context: useWordingContext(), duration } as { duration: string };

  const getText = (): string => {
    if (step.kind === "trigger") return t(`sos.guidance.triggers.${step.trigger}`);
    if (step.kind === "check") return t("sos.guidance.check", options);
    return t(`sos.guidance.scripts.${step.script}.step${step.index}`, options);
  };
  return (
    <View style={styles.frame}>
      <LiveText variant="lead" centered testID="delay-guidance">
        {getText()}
      </LiveText>
    </View>
  );
}
