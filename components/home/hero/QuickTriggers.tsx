import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { Column, ErrorMessage, LiveText, Row, Text, Touchable } from "@/components/ui";
import { Radius, Spacing } from "@/constants/layout";
import { useAction } from "@/hooks/useAction";
import { useAppData } from "@/hooks/useAppState";
import { createStylesHook } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { saveLog } from "@/store/logActions";
import { TRIGGERS } from "@/types/model";

/** In a shorter window, the chips would push a new shield offer out of view. */
const MIN_HEIGHT_WITH_SHIELD_OFFER = 780;

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexGrow: 1,
    minWidth: "22%",
    paddingHorizontal: Spacing.sm,
    borderRadius: Radius.pill,
    backgroundColor: colors.heroContainer,
  },
}));

/** Sets the trigger of the entry with `logId` in one tap. Renders nothing once that entry is not today's latest. */
export function QuickTriggers({ logId }: { logId: string }): ReactNode {
  const styles = useStyles();
  const log = useAppData((data) => data.undoableLog);
  const save = useAction(saveLog);
  const isShortWindow = useWindowDimensions().height < MIN_HEIGHT_WITH_SHIELD_OFFER;
  const hasOpenedOffer = useAppData(
    ({ summary: { today, shieldableDates } }) =>
      today.count - 1 === today.target && shieldableDates.includes(today.date)
  );
  if (log?.id !== logId || (hasOpenedOffer && isShortWindow)) return null;
  return (
    <Column gap="sm" testID="log-quick-triggers">
      <LiveText variant="label" color="onHeroVariant">
        {log.trigger
          ? t("home.quickLog.saved", { trigger: t(`triggers.${log.trigger}`) })
          : t("home.quickLog.question")}
      </LiveText>
      {!log.trigger && (
        <Row gap="xs" wrap>
          {TRIGGERS.map((trigger) => (
            <Touchable
              key={trigger}
              style={styles.chip}
              onPress={() => save.run({ dateTime: null, trigger, note: log.note ?? "" }, logId)}
            >
              <Text variant="label" color="onHero" centered>
                {t(`triggers.${trigger}`)}
              </Text>
            </Touchable>
          ))}
        </Row>
      )}
      <ErrorMessage onHero message={save.error} />
    </Column>
  );
}
