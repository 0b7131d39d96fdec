import type { ReactNode } from "react";
import { Card, Column, Icon, QueryView, Row, Section, Text, type IconName } from "@/components/ui";
import { TOOL_ICONS } from "@/components/sos/toolIcons";
import type { CravingPatterns } from "@/domain/cravingStats";
import { useCravingQuery } from "@/hooks/useCravingQueries";
import { t } from "@/i18n";
import { formatNumber } from "@/i18n/format";
import { loadCravingPatterns } from "@/store/cravingQueries";

interface PatternRowProps {
  icon: IconName;
  value: string;
  basis?: string;
  testID: string;
}

function PatternRow({ icon, value, basis, testID }: PatternRowProps): ReactNode {
  return (
    <Row gap="md" alignTop testID={testID}>
      <Icon name={icon} color="primary" />
      <Column gap="none" fill>
        <Text variant="strong">{value}</Text>
        {basis && <Text variant="caption">{basis}</Text>}
      </Column>
    </Row>
  );
}

function PatternList({ eventCount, firstCheck, intensity, tools, mostFrequentDayParts }: CravingPatterns): ReactNode {
  if (!firstCheck && !intensity && !mostFrequentDayParts && tools.length === 0) {
    return <Text variant="caption">{t("cravings.patterns.missing")}</Text>;
  }
  return (
    <Section title={t("cravings.patterns.title")}>
      <Card gap="lg">
        {firstCheck && (
          <PatternRow
            icon="trendingDown"
            value={t("cravings.firstCheck.value", firstCheck)}
            basis={t("cravings.firstCheck.basis")}
            testID="craving-first-check"
          />
        )}
        {intensity && (
          <PatternRow
            icon="gauge"
            value={t("cravings.intensity.value", {
              before: formatNumber(intensity.meanBefore, 1),
              after: formatNumber(intensity.meanAfter, 1),
            })}
            basis={t("cravings.intensity.basis", { count: intensity.sampleCount })}
            testID="craving-intensity"
          />
        )}
        {mostFrequentDayParts && (
          <PatternRow
            icon="clock"
            value={t("cravings.dayPart.value", {
              dayParts: mostFrequentDayParts.dayParts
                .map((dayPart) => t(`cravings.dayPart.names.${dayPart}`))
                .join(t("cravings.dayPart.separator")),
            })}
            basis={t(`cravings.dayPart.${mostFrequentDayParts.dayParts.length > 1 ? "basisTied" : "basis"}`, {
              count: mostFrequentDayParts.sampleCount,
              eventCount,
            })}
            testID="craving-hardestTime"
          />
        )}
        {tools.length > 0 && (
          <Column gap="lg" testID="craving-tools">
            {tools.map(({ tool, ...counts }) => (
              <PatternRow
                key={tool}
                icon={TOOL_ICONS[tool]}
                value={t(`sos.tools.${tool}`)}
                basis={t("cravings.toolOutcome", counts)}
                testID={`craving-tool-${tool}`}
              />
            ))}
          </Column>
        )}
      </Card>
      <Text variant="caption">{t("cravings.patterns.caveat")}</Text>
    </Section>
  );
}

export function CravingPatternsCard(): ReactNode {
  return (
    <QueryView query={useCravingQuery(loadCravingPatterns)}>{(patterns) => <PatternList {...patterns} />}</QueryView>
  );
}
