import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button, Card, EmptyState, Screen } from "@/components/ui";
import { findDayRecord } from "@/domain/dayStatus";
import { findReflectionAttempt } from "@/domain/dayTimeline";
import { goBack } from "@/hooks/navigation";
import { useAppData } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { CompletedShield } from "./CompletedShield";
import { OpenShield } from "./OpenShield";
import { ReflectionRow } from "./ReflectionRow";
import { describeShieldDenial } from "./shieldLabels";

/** The shield of the slip to which `date` belongs. `date` is an unchecked link parameter. */
export function ShieldScreen({ date }: { date: string }): ReactNode {
  const { days, shieldableDates } = useAppData((data) => data.summary);
  const day = findDayRecord(days, date);
  const slipDate = day?.slipDate ?? date;
  const attempt = useAppData(({ history }) => findReflectionAttempt(history.shieldAttempts, slipDate));
  if (shieldableDates.includes(slipDate)) return <OpenShield key={slipDate} slipDate={slipDate} />;

  const [nextSlipDate] = shieldableDates;
  const footer = nextSlipDate ? (
    <Button label={t("shield.next")} onPress={() => router.replace(`/shield/${nextSlipDate}`)} />
  ) : (
    <Button label={t("common.done")} onPress={goBack} />
  );
  return (
    <Screen title={t("shield.title")} onBack={goBack} footer={footer}>
      {day?.status === "shielded" ? (
        <CompletedShield slipDate={slipDate} />
      ) : (
        <EmptyState
          icon="shield"
          tone="neutral"
          title={t("shield.unavailable")}
          body={day?.shieldDenial ? describeShieldDenial(day.shieldDenial) : t("shield.notNeeded")}
        />
      )}
      {attempt && (
        <Card list>
          <ReflectionRow attempt={attempt} />
        </Card>
      )}
    </Screen>
  );
}
