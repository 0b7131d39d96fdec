import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { Circle, Polygon, Polyline, Rect, Svg } from "./svg";

/** Both coordinates run from 0 to 1, with y upward. */
export type ChartPoint = [x: number, y: number];

interface TrendChartProps {
  /** The text equivalent. */
  label: string;
  /** Drawn as a solid line over a filled area, ending in a marker. Not empty. */
  past: ChartPoint[];
  /** Drawn as a dotted line. */
  future: ChartPoint[];
  /** An x range to highlight. */
  band?: [start: number, end: number];
  /** Draws a line at y = 1, and a ring where `future` ends. */
  hasTarget?: boolean;
  /** In units of which the width has 320. */
  height?: number;
}

const WIDTH = 320;
const DEFAULT_HEIGHT = 116;
const PADDING = 10;

const scaleX = (x: number): number => PADDING + x * (WIDTH - 2 * PADDING);

export function TrendChart({
  label,
  past,
  future,
  band,
  hasTarget,
  height = DEFAULT_HEIGHT,
}: TrendChartProps): ReactNode {
  const { colors } = useTheme();
  const scaleY = (y: number): number => height - PADDING - y * (height - 2 * PADDING);
  const formatPoints = (points: ChartPoint[]): string =>
    points.map(([x, y]) => `${scaleX(x).toFixed(1)},${scaleY(y).toFixed(1)}`).join(" ");
  const [markerX, markerY] = past[past.length - 1];
  const end = future.at(-1);
  return (
    <View accessible role="img" aria-label={label} style={{ aspectRatio: WIDTH / height }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${height}`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {band && (
          <Rect
            x={scaleX(band[0])}
            width={scaleX(band[1]) - scaleX(band[0])}
            height={scaleY(0)}
            rx={8}
            fill={colors.warningContainer}
          />
        )}
        {(hasTarget ? [0, 1] : [0]).map((y) => (
          <Polyline
            key={y}
            points={formatPoints([
              [0, y],
              [1, y],
            ])}
            stroke={colors.outline}
          />
        ))}
        <Polygon
          points={formatPoints([[past[0][0], 0], ...past, [markerX, 0]])}
          fill={colors.primary}
          fillOpacity={0.2}
        />
        {end && (
          <Polyline
            points={formatPoints(future)}
            stroke={colors.onSurfaceVariant}
            strokeWidth={2}
            strokeDasharray="1 6"
          />
        )}
        <Polyline points={formatPoints(past)} stroke={colors.primary} strokeWidth={3} />
        {end && hasTarget && (
          <Circle
            cx={scaleX(end[0])}
            cy={scaleY(end[1])}
            r={5}
            fill={colors.surface}
            stroke={colors.primary}
            strokeWidth={2}
          />
        )}
        <Circle
          cx={scaleX(markerX)}
          cy={scaleY(markerY)}
          r={8}
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}
