import { toMinorUnits } from "@/domain/money";
import { i18n } from "@/i18n";
import { formatMoney, formatNumber } from "@/i18n/format";
import type { SmokingHabit } from "@/types/model";

export function describeHabit({ baselinePerDay, packPrice, perPack }: SmokingHabit, currency: string): string {
  const price = formatMoney(toMinorUnits(packPrice, currency), currency);
  return i18n.t("profile.habit", { baseline: formatNumber(baselinePerDay), price, perPack });
}
