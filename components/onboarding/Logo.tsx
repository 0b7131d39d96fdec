import type { ReactNode } from "react";
import { Path, Rect, Svg } from "@/components/ui/svg";
import { Palettes } from "@/constants/colors";
import { LogoPaths } from "@/constants/logoPaths";

/** Drawn inline, because a browser would fetch an image file only when it is shown, possibly offline. */
export function Logo(): ReactNode {
  const { primary, onPrimary } = Palettes.light;
  return (
    <Svg aria-hidden width={88} height={88} viewBox="-18 -19 136 136">
      <Rect x={-18} y={-19} width={136} height={136} rx={32} fill={primary} />
      <Path d={LogoPaths.flame} fill={onPrimary} />
      <Path d={LogoPaths.veins} fill="none" stroke={primary} strokeWidth={4.5} strokeLinecap="round" />
    </Svg>
  );
}
