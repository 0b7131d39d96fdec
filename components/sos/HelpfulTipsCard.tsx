import type { ReactNode } from "react";
import { Card, Column, ErrorMessage, IconButton, Row, Text } from "@/components/ui";
import { TIPS } from "@/content";
import { getTipText, isTipHelpful } from "@/domain/tips";
import { useAction } from "@/hooks/useAction";
import { useAppData } from "@/hooks/useAppState";
import { useWordingContext } from "@/hooks/useWordingContext";
import { t } from "@/i18n";
import { setTipHelpful } from "@/store/copingActions";

/** The tips that the user marked as helpful. Renders nothing without one. */
export function HelpfulTipsCard(): ReactNode {
  const wordingContext = useWordingContext();
  const tipStates = useAppData((data) => data.tipStates);
  const setHelpful = useAction(setTipHelpful);
  const tips = TIPS.filter((tip) => isTipHelpful(tip, tipStates));
  if (tips.length === 0) return null;
  return (
    <Card>
      <Text variant="label" headingLevel={2}>
        {t("sos.tip.saved")}
      </Text>
      {tips.map((tip) => (
        <Row key={tip.id}>
          <Column fill>
            <Text>{getTipText(tip, wordingContext)}</Text>
          </Column>
          <IconButton
            icon="x"
            variant="plain"
            label={t("sos.tip.remove")}
            onPress={() => setHelpful.run(tip.id, false)}
          />
        </Row>
      ))}
      <ErrorMessage message={setHelpful.error} />
    </Card>
  );
}
