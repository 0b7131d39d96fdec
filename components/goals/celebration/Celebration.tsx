import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { ModalLayer } from "@/components/ui/ModalLayer";
import { useStyles as useOverlayStyles } from "@/components/ui/Overlay.styles";
import type { GoalProgress } from "@/domain/goalFunding";
import { t } from "@/i18n";
import { useStyles } from "./Celebration.styles";
import { NextGoalStep } from "./NextGoalStep";
import { ReachedStep } from "./ReachedStep";

/** A full-screen layer with two steps: the reached `goals`, then the next goal. */
export function Celebration({ goals, onClose }: { goals: GoalProgress[]; onClose(): void }): ReactNode {
  const [isAnswered, setIsAnswered] = useState(false);
  return (
    <ModalLayer label={t("celebration.title", { count: goals.length })} onRequestClose={onClose}>
      <View testID="celebration" style={useStyles().backdrop}>
        <View style={useOverlayStyles().column}>
          {isAnswered || goals.every(({ status }) => status === "purchased") ? (
            <NextGoalStep goals={goals} onUndone={() => setIsAnswered(false)} onClose={onClose} />
          ) : (
            <ReachedStep goals={goals} onAnswered={() => setIsAnswered(true)} onClose={onClose} />
          )}
        </View>
      </View>
    </ModalLayer>
  );
}
