import type { ReactNode } from "react";
import { Button, Column, ErrorMessage, HeroCard, Icon, LinearProgress, Row, Screen, Text } from "@/components/ui";
import { countCompletedActivities, getShieldProgress, SHIELD_ACTIVITY_COUNT } from "@/domain/shield";
import { goBack } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useAppData } from "@/hooks/useAppState";
import { useRetainScreen } from "@/hooks/useOverlay";
import { t } from "@/i18n";
import { saveShieldProgress } from "@/store/shieldActions";
import type { LocalDate } from "@/types/model";
import { BreathingActivity } from "./BreathingActivity";
import { ReflectionActivity } from "./ReflectionActivity";
import { describeShieldDeadline } from "./shieldLabels";
import { WalkActivity } from "./WalkActivity";

/** Completes a shield whose last activity was done while its offer was closed. */
function CompleteButton({ slipDate }: { slipDate: LocalDate }): ReactNode {
  const save = useAction(saveShieldProgress);
  return (
    <>
      <ErrorMessage message={save.error} />
      <Button label={t("shield.offer.start")} onPress={() => save.run(slipDate, {})} />
    </>
  );
}

export function OpenShield({ slipDate }: { slipDate: LocalDate }): ReactNode {
  const { streakDays, shieldableDates, today } = useAppData((data) => data.summary);
  const progress = useAppData((data) => getShieldProgress(data.history.shieldAttempts, slipDate));
  useRetainScreen(true);
  const doneCount = countCompletedActivities(progress);
  const progressLabel = t("shield.progress", { doneCount });
  const [firstSlipDate] = shieldableDates;
  return (
    <Screen
      title={t("shield.title")}
      onBack={goBack}
      footer={doneCount === SHIELD_ACTIVITY_COUNT && <CompleteButton slipDate={slipDate} />}
    >
      <HeroCard>
        <Column gap="xs">
          <Text variant="heading" color="onHero" headingLevel={2}>
            {t("shield.heading", { streakDays })}
          </Text>
          {shieldableDates.length > 1 && (
            <Text variant="detail" color="onHeroVariant">
              {t(slipDate === firstSlipDate ? "shield.firstOfTwo" : "shield.secondOfTwo")}
            </Text>
          )}
          <Row>
            <Icon name="clock" size={16} color="onHeroVariant" />
            <Text variant="detail" color="onHeroVariant">
              {describeShieldDeadline(firstSlipDate, today.date)}
            </Text>
          </Row>
        </Column>
        <Column gap="sm">
          <LinearProgress onHero percent={(100 * doneCount) / SHIELD_ACTIVITY_COUNT} label={progressLabel} />
          <Text variant="label" color="onHero">
            {progressLabel}
          </Text>
        </Column>
      </HeroCard>
      <BreathingActivity slipDate={slipDate} progress={progress} />
      <WalkActivity slipDate={slipDate} progress={progress} />
      <ReflectionActivity slipDate={slipDate} progress={progress} />
    </Screen>
  );
}
