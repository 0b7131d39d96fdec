import type { IconName } from "@/components/ui";
import type { CravingTool } from "@/types/model";

export const TOOL_ICONS: Record<CravingTool, IconName> = { breathe: "wind", delay: "timer", tip: "lightbulb" };
