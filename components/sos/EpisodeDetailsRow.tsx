import { useState, type ReactNode } from "react";
import { TRIGGER_ICONS, TriggerChips } from "@/components/log/TriggerChips";
import { Dialog, Icon, Row, Text, Touchable, type IconName } from "@/components/ui";
import { Radius, Spacing } from "@/constants/layout";
import { Limits } from "@/constants/limits";
import type { CravingDetails } from "@/domain/cravingEvent";
import { useAppContext } from "@/hooks/useAppState";
import { createStylesHook } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { setEpisodeDetails } from "@/store/episodeActions";
import type { EpisodeProps } from "./episodeProps";
import { IntensityScale } from "./IntensityScale";

const useStyles = createStylesHook((colors) => ({
  button: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.xs,
    paddingHorizontal: Spacing.sm,
    borderRadius: Radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  filled: { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer },
}));

interface DetailButtonProps {
  icon: IconName;
  placeholder: string;
  value: string | null;
  testID: string;
  onPress(): void;
}

function DetailButton({ icon, placeholder, value, ...props }: DetailButtonProps): ReactNode {
  const styles = useStyles();
  const color = value ? "primary" : "onSurfaceVariant";
  return (
    <Touchable style={[styles.button, value !== null && styles.filled]} {...props}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="label" color={color}>
        {value ?? placeholder}
      </Text>
    </Touchable>
  );
}

/** The optional trigger and strength. Each opens a dialog that closes on the first choice. */
export function EpisodeDetailsRow({ episode }: EpisodeProps): ReactNode {
  const context = useAppContext();
  const [openField, setOpenField] = useState<"trigger" | "intensity" | null>(null);
  const { trigger, intensityBefore: intensity } = episode.event;

  const selectDetails = (details: Partial<CravingDetails>): void => {
    setEpisodeDetails(context, details);
    setOpenField(null);
  };

  return (
    <Row wrap>
      <DetailButton
        icon={trigger ? TRIGGER_ICONS[trigger] : "tag"}
        placeholder={t("sos.details.trigger")}
        value={trigger && t(`triggers.${trigger}`)}
        testID="sos-trigger"
        onPress={() => setOpenField("trigger")}
      />
      <DetailButton
        icon="gauge"
        placeholder={t("sos.details.intensity")}
        value={intensity ? t("sos.details.intensityValue", { intensity, max: Limits.maxIntensity }) : null}
        testID="sos-intensity"
        onPress={() => setOpenField("intensity")}
      />
      {openField && (
        <Dialog
          title={t(`sos.details.${openField}`)}
          confirmLabel={t("sos.details.skip")}
          onConfirm={() => setOpenField(null)}
        >
          {openField === "trigger" ? (
            <TriggerChips
              label={t("sos.details.triggerLabel")}
              value={trigger}
              onChange={(nextTrigger) => selectDetails({ trigger: nextTrigger })}
            />
          ) : (
            <IntensityScale
              label={t("sos.details.intensityLabel")}
              value={intensity}
              onChange={(intensityBefore) => selectDetails({ intensityBefore })}
            />
          )}
        </Dialog>
      )}
    </Row>
  );
}
