import { memo, type ReactNode } from "react";
import type { ColorToken } from "@/constants/colors";
import { useTheme } from "@/hooks/useTheme";
import { ICONS, type IconName } from "./icons";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

const FIXED_SIZE = { flexShrink: 0 };

/** Decorative: the text beside an icon, or its button's label, carries the meaning. */
export const Icon = memo(function Icon({ name, size = 20, color = "onSurface" }: IconProps): ReactNode {
  const Glyph = ICONS[name];
  return <Glyph size={size} color={useTheme().colors[color]} style={FIXED_SIZE} aria-hidden />;
});
