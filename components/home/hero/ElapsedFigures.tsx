import { Fragment, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column, Row, Text } from "@/components/ui";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/domain/calendar";
import { splitDuration } from "@/domain/homeHero";
import { useAppData, useClock } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { formatNumber } from "@/i18n/format";
import type { Instant } from "@/types/model";

interface FigureProps {
  /** The default size follows its label on one line. The others go below it, and "display" counts seconds in the first hour. */
  variant?: "subheading" | "heading" | "figure" | "display";
}

interface ElapsedTimeProps extends FigureProps {
  since: Instant;
  /** Replaces the figure during the first minute. */
  zeroLabel?: string;
}

const styles = StyleSheet.create({ inline: { maxWidth: "100%" } });

function ElapsedTime({ since, variant = "subheading", zeroLabel }: ElapsedTimeProps): ReactNode {
  const includesSeconds = (durationMs: number): boolean => variant === "display" && durationMs < HOUR_MS;
  const elapsedMs = useClock((nowMs) => {
    const exactMs = Math.max(0, nowMs - Date.parse(since));
    return exactMs - (exactMs % (includesSeconds(exactMs) ? SECOND_MS : MINUTE_MS));
  });
  return (
    <Text variant={variant} color="onHero" testID="elapsed-time">
      {(elapsedMs === 0 && zeroLabel) ||
        splitDuration(elapsedMs, includesSeconds(elapsedMs)).map(({ unit, value }, index) => (
          <Fragment key={unit}>
            {index > 0 && " "}
            {formatNumber(value)}
            <Text variant={variant === "subheading" ? variant : "unit"} color="onHero">
              {`\u00a0${t(`home.units.${unit}`)}`}
            </Text>
          </Fragment>
        ))}
    </Text>
  );
}

function LabelledElapsedTime({ label, ...props }: ElapsedTimeProps & { label: string }): ReactNode {
  return props.variant ? (
    <Column gap="none">
      <Text variant="label" color="onHeroVariant">
        {label}
      </Text>
      <ElapsedTime {...props} />
    </Column>
  ) : (
    <Row gap="none" wrap style={styles.inline}>
      <Text color="onHeroVariant">{`${label} `}</Text>
      <ElapsedTime {...props} />
    </Row>
  );
}

export function SmokeFreeTime(props: FigureProps): ReactNode {
  const since = useAppData((data) => data.summary.smokeFreeSince);
  return since && <LabelledElapsedTime label={t("home.smokeFreeFor")} since={since} {...props} />;
}

/** After a whole date without a timed entry, the label names the last log, because more may have been smoked. */
export function SinceLastLog(props: FigureProps): ReactNode {
  const since = useAppData((data) => data.summary.lastSmokedAt);
  const isRecent = useAppData((data) => data.summary.days.slice(-2).some((day) => day.lastAt !== null));
  if (!since) {
    return (
      <Text variant="label" color="onHeroVariant">
        {t("home.sinceLast.none")}
      </Text>
    );
  }
  const label = props.variant ? t(`home.sinceLast.${isRecent ? "recent" : "earlier"}`) : t("home.sinceLast.short");
  return <LabelledElapsedTime label={label} since={since} zeroLabel={t("home.sinceLast.justNow")} {...props} />;
}
