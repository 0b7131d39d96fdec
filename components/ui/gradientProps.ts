import type { ViewProps } from "react-native";

export interface GradientProps extends ViewProps {
  colors: [start: string, end: string];
  direction: "bottom" | "bottom right";
}
