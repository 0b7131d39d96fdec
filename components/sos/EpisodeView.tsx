import { useMemo, useRef, useState, type ReactNode } from "react";
import { PanResponder, StyleSheet, type ScrollView } from "react-native";
import { HistoryLink } from "@/components/cravings/HistoryLink";
import { Icon, IconButton, Row, ScreenFrame, ScreenScroll, SegmentedControl } from "@/components/ui";
import { Spacing } from "@/constants/layout";
import { useAppContext, useAppState } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { recordToolUse } from "@/store/episodeActions";
import { CRAVING_TOOLS, type CravingTool } from "@/types/model";
import { Countdown } from "./Countdown";
import { CravingCurve } from "./CravingCurve";
import { EpisodeDetailsRow } from "./EpisodeDetailsRow";
import type { EpisodeProps } from "./episodeProps";
import { HapticCues } from "./HapticCues";
import { HelpfulTipsCard } from "./HelpfulTipsCard";
import { MotivationCard } from "./MotivationCard";
import { NotificationNotice } from "./NotificationNotice";
import { SosActions } from "./SosActions";
import { TOOL_ICONS } from "./toolIcons";
import { ToolPanel } from "./ToolPanel";

const SWIPE_DISTANCE = 60;

const styles = StyleSheet.create({
  toolbar: { marginHorizontal: Spacing.lg, marginVertical: Spacing.xs },
  content: { gap: Spacing.sm },
});

export function EpisodeView({ episode, onClose }: EpisodeProps & { onClose(): void }): ReactNode {
  const context = useAppContext();
  const hasProfile = useAppState((state) => state.data !== null);
  const hasTimer = episode.timerEndsAt !== null;
  const [tool, setTool] = useState<CravingTool>(hasTimer ? "delay" : "breathe");
  const scrollView = useRef<ScrollView>(null);
  const swipeResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderTerminationRequest: () => false,
        onPanResponderRelease: (_event, { dy }) => dy > SWIPE_DISTANCE && onClose(),
      }),
    [onClose]
  );

  const selectTool = (nextTool: CravingTool): void => {
    setTool(nextTool);
    scrollView.current?.scrollTo({ y: 0, animated: false });
    if (nextTool === "tip") recordToolUse(context, nextTool);
  };

  const headerAction = (
    <Row gap="md">
      {hasTimer && tool !== "delay" && (
        <Row gap="xs">
          <Icon name="timer" size={18} color="primary" />
          <Countdown variant="subheading" />
        </Row>
      )}
      <IconButton round icon="x" label={t("common.close")} testID="sos-close" onPress={onClose} />
    </Row>
  );

  return (
    <ScreenFrame
      title={t("sos.title")}
      headerAction={headerAction}
      headerGestures={swipeResponder.panHandlers}
      footer={<SosActions episode={episode} onTimerStart={() => selectTool("delay")} onClose={onClose} />}
    >
      <HapticCues episode={episode} />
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
        style={styles.toolbar}
      />
      <ScreenScroll ref={scrollView} contentContainerStyle={styles.content}>
        <CravingCurve episode={episode} />
        <ToolPanel episode={episode} tool={tool} />
        {hasProfile && <MotivationCard trigger={episode.event.trigger} />}
        <EpisodeDetailsRow episode={episode} />
        {tool === "delay" && <NotificationNotice />}
        {tool === "tip" && hasProfile && <HelpfulTipsCard />}
        {hasProfile && <HistoryLink />}
      </ScreenScroll>
    </ScreenFrame>
  );
}
