import { createElement, memo, type ElementType, type ReactNode } from "react";
import type { ColorToken } from "@/constants/colors";
import { useTheme } from "@/hooks/useTheme";
import { ICONS, type IconName } from "./icons";
import { Circle, Line, Path, Rect, Svg } from "./svg";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

const SHAPES_BY_TAG: Record<string, ElementType> = { circle: Circle, line: Line, path: Path, rect: Rect };
const FIXED_SIZE = { flexShrink: 0 };

/** Decorative: the text beside an icon, or its button's label, carries the meaning. */
export const Icon = memo(function Icon({ name, size = 20, color = "onSurface" }: IconProps): ReactNode {
  const { colors } = useTheme();
  // The shapes inherit these attributes, so each is parsed once per icon. `color` is for those filled with currentColor.
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      color={colors[color]}
      fill="none"
      stroke={colors[color]}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
      style={FIXED_SIZE}
    >
      {ICONS[name].node.map(([tag, attributes]) => createElement(SHAPES_BY_TAG[tag], attributes))}
    </Svg>
  );
});
