import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import type { GradientProps } from "./gradientProps";

const START_POINT = { x: 0, y: 0 };
const END_POINTS = { bottom: { x: 0, y: 1 }, "bottom right": { x: 1, y: 1 } };

export function Gradient({ direction, ...props }: GradientProps): ReactNode {
  return <LinearGradient start={START_POINT} end={END_POINTS[direction]} {...props} />;
}
