import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, type IconName } from "@/components/ui";
import type { CravingPhase } from "@/domain/cravingTimer";

const PHASE_ICONS: Record<CravingPhase, IconName> = { rising: "trendingUp", peak: "mountain", easing: "trendingDown" };

export const PhaseBadge = memo(function PhaseBadge({ phase }: { phase: CravingPhase }): ReactNode {
  const { t } = useTranslation();
  return <Badge icon={PHASE_ICONS[phase]} label={t(`sos.delay.phase.${phase}`)} />;
});
