import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import type { GradientProps } from "./gradientProps";

/** In a browser, expo-linear-gradient measures itself and renders again each time its screen is shown or covered. */
export function Gradient({ colors, direction, style, ...props }: GradientProps): ReactNode {
  const fill = { backgroundImage: `linear-gradient(to ${direction}, ${colors.join()})` } as ViewStyle;
  return <View style={[style, fill]} {...props} />;
}
