import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Column, Row, Text } from "@/components/ui";
import { TrendChart, type ChartPoint } from "@/components/ui/TrendChart";
import {
  CRAVING_PHASES,
  DELAY_SECONDS,
  getCurveHeight,
  getCurvePosition,
  PEAK_START_SECONDS,
  type CravingPhase,
} from "@/domain/cravingTimer";
import { formatCountdown } from "@/i18n/format";

const SEGMENT_COUNT = 60;
const CURVE = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => toCurvePoint(index / SEGMENT_COUNT));
const PEAK_BAND: [number, number] = [getCurvePosition(PEAK_START_SECONDS), getCurvePosition(DELAY_SECONDS)];
const PHASE_BOUNDS = [0, ...PEAK_BAND, 1];

function toCurvePoint(position: number): ChartPoint {
  return [position, getCurveHeight(position)];
}

const PhaseAxis = memo(function PhaseAxis({ currentPhase }: { currentPhase?: CravingPhase }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="none" alignTop>
      {CRAVING_PHASES.map((phase, index) => (
        <Column key={phase} gap="none" centered style={{ flex: PHASE_BOUNDS[index + 1] - PHASE_BOUNDS[index] }}>
          <Text variant="columnLabel" color={phase === currentPhase ? "primary" : "onSurface"}>
            {t(`sos.delay.axis.${phase}.title`)}
          </Text>
          <Text variant="columnLabel" color="onSurfaceVariant">
            {t(`sos.delay.axis.${phase}.range`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
});

export function CravingCurve({ elapsedSeconds, phase }: { elapsedSeconds: number; phase?: CravingPhase }): ReactNode {
  const { t } = useTranslation();
  const position = getCurvePosition(elapsedSeconds);
  return (
    <Column gap="none">
      <TrendChart
        label={t("sos.delay.curve", { time: formatCountdown(elapsedSeconds) })}
        past={[...CURVE.filter(([x]) => x < position), toCurvePoint(position)]}
        future={CURVE}
        band={PEAK_BAND}
      />
      <PhaseAxis currentPhase={phase} />
    </Column>
  );
}
