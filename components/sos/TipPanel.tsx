import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TRIGGER_ICONS } from "@/components/log/TriggerChips";
import { Badge, Button, Card, Column, ErrorMessage, IconButton, LiveText, Row, Text } from "@/components/ui";
import { TypeScale } from "@/constants/typeScale";
import { TIPS } from "@/content";
import { drawTip } from "@/domain/tips";
import { useAction } from "@/hooks/useAction";
import { useAppData } from "@/hooks/useAppState";
import { saveTipRotation, setTipHelpful } from "@/store/copingActions";
import type { Trigger } from "@/types/model";

/** Room for four lines, so that the buttons stay in place from one tip to the next. */
const TIP_TEXT_STYLE = { minHeight: 4 * TypeScale.title.lineHeight };

function TipCards({ trigger }: { trigger: Trigger | null }): ReactNode {
  const { t } = useTranslation();
  const tipStates = useAppData((data) => data.tipStates);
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

  const helpfulTips = TIPS.filter(({ id }) => tipStates.some((state) => state.tipId === id && state.helpful));
  const isHelpful = helpfulTips.includes(tip);
  const otherHelpfulTips = helpfulTips.filter((helpfulTip) => helpfulTip !== tip);
  return (
    <>
      <Card>
        <Row wrap>
          {tip.trigger ? (
            <Badge icon={TRIGGER_ICONS[tip.trigger]} label={t(`triggers.${tip.trigger}`)} />
          ) : (
            <Badge icon="lightbulb" label={t("sos.tip.general")} />
          )}
          {tip.isPlanning && <Badge icon="calendarDays" tone="neutral" label={t("sos.tip.planning")} />}
        </Row>
        <LiveText variant="title" testID="tip-text" style={TIP_TEXT_STYLE}>
          {tip.text}
        </LiveText>
        <Row wrap>
          <Button
            grow
            variant="tonal"
            icon={isHelpful ? "check" : "heart"}
            label={t(isHelpful ? "sos.tip.kept" : "sos.tip.helped")}
            onPress={() => setHelpful.run(tip.id, !isHelpful)}
          />
          <Button
            grow
            variant="secondary"
            icon="shuffle"
            label={t("sos.tip.another")}
            onPress={() => setDraw(drawTip(shownIds, trigger, Math.random()))}
          />
        </Row>
        <ErrorMessage message={setHelpful.error} />
      </Card>
      {otherHelpfulTips.length > 0 && (
        <Card>
          <Text variant="label" headingLevel={2}>
            {t("sos.tip.saved")}
          </Text>
          {otherHelpfulTips.map(({ id, text }) => (
            <Row key={id}>
              <Column fill>
                <Text>{text}</Text>
              </Column>
              <IconButton
                icon="x"
                variant="plain"
                label={t("sos.tip.remove")}
                onPress={() => setHelpful.run(id, false)}
              />
            </Row>
          ))}
        </Card>
      )}
    </>
  );
}

/** Choosing a trigger draws a tip for it at once. */
export function TipPanel(): ReactNode {
  const trigger = useAppData((data) => data.activeCraving?.trigger ?? null);
  return <TipCards key={trigger} trigger={trigger} />;
}
