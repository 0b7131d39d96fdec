import { useState, type ReactNode } from "react";
import { BREATH_CYCLE_SECONDS } from "@/domain/breathing";
import { isCheckDue } from "@/domain/cravingEpisode";
import { useAppContext, useClock } from "@/hooks/useAppState";
import { useIsScreenFocused } from "@/hooks/useOverlay";
import { recordToolUse } from "@/store/episodeActions";
import type { CravingTool } from "@/types/model";
import { BreathingGuide } from "./BreathingGuide";
import { DelayPanel } from "./DelayPanel";
import type { EpisodeProps } from "./episodeProps";
import { GuidanceText } from "./GuidanceText";
import { KeepAwake } from "./KeepAwake";
import { TipPanel } from "./TipPanel";

/** The content of the selected tab. It keeps the breathing time while another tab is selected. */
export function ToolPanel({ episode, tool }: EpisodeProps & { tool: CravingTool }): ReactNode {
  const context = useAppContext();
  const [breathingSeconds, setBreathingSeconds] = useState(0);
  const isFocused = useIsScreenFocused();
  const isGuiding = useClock((nowMs) => isFocused && !isCheckDue(episode, nowMs));
  const { trigger } = episode.event;

  // The key draws a tip for a trigger as soon as it is chosen.
  if (tool === "tip") return <TipPanel key={trigger} trigger={trigger} />;
  return (
    <>
      {isGuiding && <KeepAwake />}
      <GuidanceText episode={episode} />
      {tool === "delay" ? (
        <DelayPanel episode={episode} />
      ) : (
        <BreathingGuide
          initialSeconds={breathingSeconds}
          onProgress={setBreathingSeconds}
          targetSeconds={BREATH_CYCLE_SECONDS}
          onTargetReached={() => recordToolUse(context, "breathe")}
        />
      )}
    </>
  );
}
