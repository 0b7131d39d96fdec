import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { Card, Row, Text } from "@/components/ui";
import { parseHabit } from "@/domain/inputs";
import { getBaselineCost } from "@/domain/money";
import { getYearlyCost } from "@/domain/smokingPattern";
import { tryParse } from "@/hooks/describeError";
import { t } from "@/i18n";
import { formatMoney } from "@/i18n/format";
import type { OnboardingInput } from "@/store/onboardingActions";

const FIELD_NAMES = ["baselinePerDay", "perPack", "packPrice", "currency"] as const;

/** The yearly cost of the habit in the surrounding form. Renders nothing while a field is invalid. */
export function YearlyCost(): ReactNode {
  const [baselinePerDay, perPack, packPrice, currency] = useWatch<OnboardingInput, typeof FIELD_NAMES>({
    name: FIELD_NAMES,
  });
  const habit = tryParse(() => parseHabit({ baselinePerDay, perPack, packPrice }, currency)).value;
  const yearlyCost = habit && getYearlyCost(getBaselineCost(habit), currency);
  if (!yearlyCost) return null;
  return (
    <Card tone="primary" aria-live="polite">
      <Row spread wrap>
        <Text variant="label" color="onSurface">
          {t("onboarding.yearlyCost")}
        </Text>
        <Text variant="heading" color="primary" testID="yearly-cost">
          {formatMoney(yearlyCost, currency)}
        </Text>
      </Row>
    </Card>
  );
}
