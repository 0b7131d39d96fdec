import { addDays } from "@/domain/calendar";
import { toMinorUnits } from "@/domain/money";
import { t } from "@/i18n";
import { formatDate, formatMoney, formatNumber } from "@/i18n/format";
import type { PriceRevision, SmokingHabit } from "@/types/model";

export function describeHabit({ baselinePerDay, packPrice, perPack }: SmokingHabit, currency: string): string {
  const price = formatMoney(toMinorUnits(packPrice, currency), currency);
  return t("profile.habit", { baseline: formatNumber(baselinePerDay), price, perPack });
}

/** Names the dates that `price` covers. */
export function describePriceDates(prices: PriceRevision[], price: PriceRevision): string {
  const index = prices.indexOf(price);
  const next = prices.at(index + 1);
  const firstDate = formatDate(price.effectiveDate);
  if (!next) return index === 0 ? t("profile.prices.always") : t("profile.prices.from", { firstDate });
  const lastDate = formatDate(addDays(next.effectiveDate, -1));
  return t(`profile.prices.${index === 0 ? "until" : "between"}`, { firstDate, lastDate });
}
