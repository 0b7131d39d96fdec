import type { ReactNode } from "react";
import { Notice } from "@/components/ui";
import { getWaitedMinutes } from "@/domain/cravingEvent";
import { useCravingQuery } from "@/hooks/useCravingQueries";
import { t } from "@/i18n";
import { loadCraving } from "@/store/cravingQueries";

/** Says how long the user waited during the craving with `cravingId`. Renders nothing below one minute. */
export function WaitTimeNotice({ cravingId }: { cravingId: string }): ReactNode {
  const event = useCravingQuery(loadCraving, cravingId).value?.event;
  const count = event ? getWaitedMinutes(event) : 0;
  return count > 0 && <Notice icon="timer" tone="primary" message={t("followUp.heldOff", { count })} />;
}
