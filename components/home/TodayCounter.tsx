import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Column, ErrorMessage, IconButton, Row, Text } from "@/components/ui";
import { getDayTarget } from "@/domain/dayStatus";
import { getLatestTarget } from "@/domain/revisions";
import { useAction } from "@/hooks/useAction";
import { useAppContext, useAppData } from "@/hooks/useAppState";
import { formatDate, formatTime } from "@/i18n/format";
import { undoLastLog } from "@/store/logActions";
import { showToast } from "@/store/overlayActions";

function TodayCount(): ReactNode {
  const { t } = useTranslation();
  const today = useAppData((data) => data.summary.today);
  const nextTarget = useAppData((data) => getLatestTarget(data.history.revisions));
  const target = getDayTarget(today);
  const mode = today.period?.mode;
  return (
    <>
      <Text variant="strong">
        <Text variant={mode === "quit" ? "strong" : "heading"} testID="today-count">
          {today.count}
        </Text>{" "}
        {target === null ? t("home.todayCount", { count: today.count }) : t("home.todayOfTarget", { target })}
      </Text>
      {mode === "reduce" && nextTarget !== null && nextTarget !== target && (
        <Text variant="caption">{t("home.targetTomorrow", { target: nextTarget })}</Text>
      )}
    </>
  );
}

function UndoButton({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const canUndo = useAppData((data) => data.undoableLog !== null);
  return <IconButton icon="undo" label={t("home.undo")} testID="log-undo" disabled={!canUndo} onPress={onPress} />;
}

export function TodayCounter(): ReactNode {
  const { t } = useTranslation();
  const context = useAppContext();
  const mode = useAppData((data) => data.summary.mode);
  const undo = useAction(undoLastLog);

  const undoLog = async (): Promise<void> => {
    const log = (await undo.run())?.value;
    if (log) showToast(context, t("home.undone", { date: formatDate(log.localDate), time: formatTime(log.at) }));
  };

  return (
    <>
      <Row>
        <Column gap="none" fill>
          <TodayCount />
        </Column>
        <UndoButton onPress={undoLog} />
        <IconButton
          icon="plus"
          variant={mode === "quit" ? "secondary" : "primary"}
          label={t("log.title")}
          testID="log-open"
          onPress={() => router.navigate("/log")}
        />
      </Row>
      <ErrorMessage message={undo.error} />
    </>
  );
}
