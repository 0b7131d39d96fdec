import { useEffect, useState, type ReactNode } from "react";
import { TRIGGER_ICONS } from "@/components/log/TriggerChips";
import { Badge, Button, ErrorMessage, HeroCard, LiveText, Row } from "@/components/ui";
import { TypeScale } from "@/constants/typeScale";
import { drawTip, getTipText, isTipHelpful } from "@/domain/tips";
import { useAction } from "@/hooks/useAction";
import { useAppState } from "@/hooks/useAppState";
import { useWordingContext } from "@/hooks/useWordingContext";
import { t } from "@/i18n";
import { saveTipRotation, setTipHelpful } from "@/store/copingActions";
import type { Trigger } from "@/types/model";

/** Room for four lines, so that the buttons stay in place from one tip to the next. */
const TIP_TEXT_STYLE = { minHeight: 4 * TypeScale.lead.lineHeight };

export function TipPanel({ trigger }: { trigger: Trigger | null }): ReactNode {
  const storedTipStates = useAppState((state) => state.data?.tipStates);
  const tipStates = storedTipStates ?? [];
  const wordingContext = useWordingContext();
  const { run: saveRotation } = useAction(saveTipRotation, { repeat: "queue" });
  const setHelpful = useAction(setTipHelpful);
  // The rotation is local state, so that tips keep working when storage does not.
  const [{ tip, shownIds }, setDraw] = useState(() =>
    drawTip(
      tipStates.filter((state) => state.shown).map((state) => state.tipId),
      trigger,
      Math.random()
    )
  );
  useEffect(() => void saveRotation(shownIds), [saveRotation, shownIds]);

  const isHelpful = isTipHelpful(tip, tipStates);
  return (
    <>
      <HeroCard>
        <Row wrap>
          {tip.trigger ? (
            <Badge tone="hero" icon={TRIGGER_ICONS[tip.trigger]} label={t(`triggers.${tip.trigger}`)} />
          ) : (
            <Badge tone="hero" icon="lightbulb" label={t("sos.tip.general")} />
          )}
          {tip.isPlanning && <Badge icon="calendarDays" tone="hero" label={t("sos.tip.planning")} />}
        </Row>
        <LiveText variant="lead" color="onHero" testID="tip-text" style={TIP_TEXT_STYLE}>
          {getTipText(tip, wordingContext)}
        </LiveText>
        <Row wrap>
          {storedTipStates && (
            <Button
              grow
              variant="heroTonal"
              icon={isHelpful ? "check" : "heart"}
              label={t(isHelpful ? "sos.tip.kept" : "sos.tip.helped")}
              onPress={() => setHelpful.run(tip.id, !isHelpful)}
            />
          )}
          <Button
            grow
            repeatable
            variant="hero"
            icon="shuffle"
            label={t("sos.tip.another")}
            onPress={() => setDraw(drawTip(shownIds, trigger, Math.random()))}
          />
        </Row>
      </HeroCard>
      <ErrorMessage message={setHelpful.error} />
    </>
  );
}
