import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PanResponder, StyleSheet } from "react-native";
import {
  Card,
  Column,
  ErrorMessage,
  IconButton,
  ScreenFrame,
  ScreenScroll,
  SegmentedControl,
  type IconName,
} from "@/components/ui";
import { Spacing } from "@/constants/layout";
import { BREATH_CYCLE_SECONDS } from "@/domain/breathing";
import { goBack } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useAppContext } from "@/hooks/useAppState";
import { useHasActiveTimer } from "@/hooks/useDelayProgress";
import { openEpisode, recordToolUse } from "@/store/cravingActions";
import { setFollowUpOpen } from "@/store/overlayActions";
import { CRAVING_TOOLS, type CravingTool } from "@/types/model";
import { BreathingGuide } from "./BreathingGuide";
import { DelayPanel } from "./DelayPanel";
import { SosActions } from "./SosActions";
import { SupportCards } from "./SupportCards";
import { TimerCues } from "./TimerCues";
import { TimerStrip } from "./TimerStrip";
import { TipPanel } from "./TipPanel";

const TOOL_ICONS: Record<CravingTool, IconName> = { breathe: "wind", delay: "timer", tip: "lightbulb" };
const SWIPE_DISTANCE = 60;

const swipeDownToClose = PanResponder.create({
  onStartShouldSetPanResponder: () => true,
  onPanResponderTerminationRequest: () => false,
  onPanResponderRelease: (_event, { dy }) => dy > SWIPE_DISTANCE && goBack(),
});

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: Spacing.lg, paddingTop: Spacing.sm, paddingBottom: Spacing.xs },
});

export function SosScreen(): ReactNode {
  const { t } = useTranslation();
  const context = useAppContext();
  const { run: openCraving, error: openError } = useAction(openEpisode, { tracksPending: false });
  const recordTool = useAction(recordToolUse, { repeat: "queue" });
  const hasTimer = useHasActiveTimer();
  const [tool, setTool] = useState<CravingTool>(hasTimer ? "delay" : "breathe");

  // Asking on unmount covers the close button, swipes, and the back action of every platform.
  useEffect(() => {
    setFollowUpOpen(context, false);
    void openCraving();
    return () => setFollowUpOpen(context, true);
  }, [context, openCraving]);

  const selectTool = (nextTool: CravingTool): void => {
    setTool(nextTool);
    if (nextTool === "tip") void recordTool.run(nextTool);
  };
  const showDelay = (): void => setTool("delay");

  return (
    <ScreenFrame
      title={t("sos.title")}
      headerAction={<IconButton round icon="x" label={t("common.close")} testID="sos-close" onPress={goBack} />}
      headerGestures={swipeDownToClose.panHandlers}
      footer={<SosActions onTimerStart={showDelay} />}
    >
      <TimerCues onEnd={showDelay} />
      <Column gap="sm" style={styles.toolbar}>
        <SegmentedControl
          asTabs
          label={t("sos.toolsLabel")}
          options={CRAVING_TOOLS.map((value) => ({
            value,
            label: t(`sos.tools.${value}`),
            icon: TOOL_ICONS[value],
            testID: `sos-tab-${value}`,
          }))}
          value={tool}
          onSelect={selectTool}
        />
        {tool !== "delay" && <TimerStrip />}
      </Column>
      <ScreenScroll key={tool}>
        {tool === "breathe" && (
          <Card>
            <BreathingGuide targetSeconds={BREATH_CYCLE_SECONDS} onTargetReached={() => recordTool.run("breathe")} />
          </Card>
        )}
        {tool === "delay" && <DelayPanel />}
        {tool === "tip" && <TipPanel />}
        <ErrorMessage message={openError ?? recordTool.error} />
        <SupportCards />
      </ScreenScroll>
    </ScreenFrame>
  );
}
