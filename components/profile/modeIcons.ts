import type { IconName } from "@/components/ui";
import type { Mode } from "@/types/model";

export const MODE_ICONS: Record<Mode, IconName> = {
  quit: "cigaretteOff",
  reduce: "trendingDown",
  contemplate: "compass",
};
