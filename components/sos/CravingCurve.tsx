import type { ReactNode } from "react";
import { Badge, Column, Row, Text, type IconName } from "@/components/ui";
import { TrendChart, type ChartPoint } from "@/components/ui/TrendChart";
import { getElapsedSeconds } from "@/domain/cravingEpisode";
import {
  getCravingPhase,
  getCurveHeight,
  getCurvePosition,
  PEAK_END_SECONDS,
  PEAK_START_SECONDS,
  type CravingPhase,
} from "@/domain/cravingGuidance";
import { useClock } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { formatCountdown } from "@/i18n/format";
import type { EpisodeProps } from "./episodeProps";

const CHART_HEIGHT = 60;
const SEGMENT_COUNT = 60;
const CURVE = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => toCurvePoint(index / SEGMENT_COUNT));
const PEAK_BAND: [number, number] = [getCurvePosition(PEAK_START_SECONDS), getCurvePosition(PEAK_END_SECONDS)];
const PHASE_ICONS: Record<CravingPhase, IconName> = { rising: "trendingUp", peak: "mountain", easing: "trendingDown" };

function toCurvePoint(position: number): ChartPoint {
  return [position, getCurveHeight(position)];
}

function ElapsedTime({ episode }: EpisodeProps): ReactNode {
  return (
    <Text variant="subheading" role="timer" testID="craving-elapsed">
      {formatCountdown(useClock((nowMs) => getElapsedSeconds(episode, nowMs)))}
    </Text>
  );
}

function CurveChart({ episode }: EpisodeProps): ReactNode {
  const position = useClock((nowMs) => getCurvePosition(getElapsedSeconds(episode, nowMs)));
  return (
    <TrendChart
      label={t("sos.curve.label")}
      height={CHART_HEIGHT}
      past={[...CURVE.filter(([x]) => x < position), toCurvePoint(position)]}
      future={CURVE}
      band={PEAK_BAND}
    />
  );
}

/** The phase, the episode's clock, the position on the curve and the rule of thumb. */
export function CravingCurve({ episode }: EpisodeProps): ReactNode {
  const phase = useClock((nowMs) => getCravingPhase(getElapsedSeconds(episode, nowMs)));
  return (
    <Column gap="none">
      <Row spread wrap>
        <Badge icon={PHASE_ICONS[phase]} label={t(`sos.curve.phase.${phase}`)} testID="craving-phase" />
        <Row gap="xs">
          <ElapsedTime episode={episode} />
          <Text variant="caption">{t("sos.curve.elapsed")}</Text>
        </Row>
      </Row>
      <CurveChart episode={episode} />
      <Text variant="caption" centered>
        {t("sos.curve.ruleOfThumb")}
      </Text>
    </Column>
  );
}
