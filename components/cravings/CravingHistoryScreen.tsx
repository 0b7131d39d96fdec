import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, EmptyState, LinearProgress, QueryView, Row, Screen, Text } from "@/components/ui";
import { MIN_SAMPLE_COUNT, type CravingRecord } from "@/domain/cravingRecord";
import { goBack } from "@/hooks/navigation";
import { useQuery } from "@/hooks/useQuery";
import { formatMinutesAndSeconds, formatNumber } from "@/i18n/format";
import { loadCravingRecord } from "@/store/queries";

interface FigureCardProps {
  name: "overall" | "duration" | "intensity" | "hardestTime";
  /** Null until enough events support the figure. */
  figure: { value: string; basis: string } | null;
}

function FigureCard({ name, figure }: FigureCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card gap="xs" testID={`craving-${name}`}>
      <Text variant="label" headingLevel={2}>
        {t(`cravings.${name}.title`)}
      </Text>
      {figure && <Text variant="heading">{figure.value}</Text>}
      <Text variant="caption">{figure?.basis ?? t(`cravings.${name}.missing`)}</Text>
    </Card>
  );
}

function ToolResults({ tools }: Pick<CravingRecord, "tools">): ReactNode {
  const { t } = useTranslation();
  return (
    <Card testID="craving-tools">
      <Text variant="label" headingLevel={2}>
        {t("cravings.tools.title")}
      </Text>
      {tools.length === 0 && <Text variant="caption">{t("cravings.tools.missing")}</Text>}
      {tools.map(({ tool, resistedCount, answeredCount }) => (
        <Column key={tool} gap="xs">
          <Row spread wrap>
            <Text variant="strong">{t(`sos.tools.${tool}`)}</Text>
            <Text variant="caption">{t("cravings.tools.value", { resistedCount, answeredCount })}</Text>
          </Row>
          <LinearProgress label={t(`sos.tools.${tool}`)} percent={(100 * resistedCount) / answeredCount} />
        </Column>
      ))}
    </Card>
  );
}

function RecordFigures({ record }: { record: CravingRecord }): ReactNode {
  const { t } = useTranslation();
  const { eventCount, overall, duration, intensity, tools, hardestTime } = record;
  if (eventCount < MIN_SAMPLE_COUNT) {
    return (
      <EmptyState icon="award" title={t("cravings.emptyTitle")} body={t("cravings.emptyBody", { count: eventCount })} />
    );
  }
  return (
    <>
      <FigureCard
        name="overall"
        figure={
          overall && {
            value: t("cravings.outcome", { ...overall }),
            basis: t("cravings.overall.basis", { count: overall.answeredCount }),
          }
        }
      />
      <FigureCard
        name="duration"
        figure={
          duration && {
            value: formatMinutesAndSeconds(duration.medianSeconds),
            basis: t("cravings.duration.basis", { count: duration.sampleCount }),
          }
        }
      />
      <FigureCard
        name="intensity"
        figure={
          intensity && {
            value: t("cravings.intensity.value", {
              before: formatNumber(intensity.meanBefore, 1),
              after: formatNumber(intensity.meanAfter, 1),
            }),
            basis: t("cravings.intensity.basis", { count: intensity.sampleCount }),
          }
        }
      />
      <ToolResults tools={tools} />
      <FigureCard
        name="hardestTime"
        figure={
          hardestTime && {
            value: hardestTime.dayParts.map((part) => t(`cravings.dayParts.${part}`)).join("\n"),
            basis: t(`cravings.hardestTime.${hardestTime.dayParts.length > 1 ? "basisTied" : "basis"}`, {
              count: hardestTime.count,
              eventCount,
            }),
          }
        }
      />
      <Text variant="caption">{t("cravings.caveat")}</Text>
    </>
  );
}

export function CravingHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("cravings.title")} onBack={goBack}>
      <QueryView query={useQuery(loadCravingRecord)}>{(record) => <RecordFigures record={record} />}</QueryView>
    </Screen>
  );
}
