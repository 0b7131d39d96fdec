import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Column, Dialog, Icon, RingProgress, Row, Text, Touchable } from "@/components/ui";
import { getQuitAt } from "@/domain/periods";
import { useAppData } from "@/hooks/useAppState";

export function LungScore(): ReactNode {
  const { t } = useTranslation();
  const score = useAppData((data) => data.summary.lungScore);
  const isReducing = useAppData((data) => data.summary.mode === "reduce");
  const hasQuitDate = useAppData((data) => getQuitAt(data.history.periods) !== null);
  const [isExplaining, setIsExplaining] = useState(false);

  if (score === null) {
    return (
      <>
        <Text variant="label">{t("home.lung.title")}</Text>
        <Text variant="caption">{t(hasQuitDate ? "home.lung.startsOnQuitDate" : "home.lung.startsLater")}</Text>
      </>
    );
  }
  return (
    <>
      <Touchable aria-label={t("home.lung.value", { score })} onPress={() => setIsExplaining(true)}>
        <Row>
          <RingProgress size={54} percent={score} label={t("home.lung.title")}>
            <Text variant="columnValue" testID="lung-score">
              {score}
            </Text>
          </RingProgress>
          <Column gap="none">
            <Text variant="label">{t("home.lung.title")}</Text>
            <Row gap="xs">
              <Text variant="caption">{t("home.lung.estimate")}</Text>
              <Icon name="info" size={14} color="onSurfaceVariant" />
            </Row>
          </Column>
        </Row>
      </Touchable>
      {isExplaining && (
        <Dialog
          title={t("home.lung.title")}
          body={t(`home.lung.explanation.${isReducing ? "reduce" : "quit"}`)}
          confirmLabel={t("common.close")}
          onConfirm={() => setIsExplaining(false)}
        />
      )}
    </>
  );
}
