import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OwnWordsCard } from "@/components/cravings/OwnWordsCard";
import { RecordCard } from "@/components/cravings/RecordCard";
import { TriggerChips } from "@/components/log/TriggerChips";
import { BelowFold, Card, ErrorMessage } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useAppData } from "@/hooks/useAppState";
import { saveCravingDetails } from "@/store/cravingActions";
import { IntensityScale } from "./IntensityScale";

function IntensityCard(): ReactNode {
  const { t } = useTranslation();
  const intensity = useAppData((data) => data.activeCraving?.intensityBefore ?? null);
  const save = useAction(saveCravingDetails, { repeat: "queue" });
  return (
    <Card>
      <IntensityScale
        label={t("sos.intensity.before")}
        value={intensity}
        onChange={(intensityBefore) => save.run({ intensityBefore })}
      />
      <ErrorMessage message={save.error} />
    </Card>
  );
}

function TriggerCard(): ReactNode {
  const { t } = useTranslation();
  const trigger = useAppData((data) => data.activeCraving?.trigger ?? null);
  const save = useAction(saveCravingDetails, { repeat: "queue" });
  return (
    <>
      <Card>
        <TriggerChips label={t("sos.trigger")} value={trigger} onChange={(next) => save.run({ trigger: next })} />
        <ErrorMessage message={save.error} />
      </Card>
      <OwnWordsCard trigger={trigger} />
    </>
  );
}

/** The optional questions and the user's own evidence, below every tool. */
export const SupportCards = memo(function SupportCards(): ReactNode {
  return (
    <BelowFold>
      <IntensityCard />
      <RecordCard />
      <TriggerCard />
    </BelowFold>
  );
});
