import { RuleError } from "@/domain/errors";
import { t } from "@/i18n";
import { formatNumber } from "@/i18n/format";
import { classifyError } from "@/services/errorCause";

export type FallbackError = "writeFailed" | "fileUnreadable" | "exportFailed" | "linkFailed";

function describeFailure(error: unknown, fallback: FallbackError): string {
  const cause = classifyError(error);
  return t("failure.message", {
    outcome: t(`failure.outcome.${fallback}`),
    advice: t(`failure.advice.${cause === "unknown" ? fallback : cause}`),
  });
}

/** Returns the user's message for `error`. `fallback` names the outcome of anything other than a `RuleError`. */
export function describeError(error: unknown, fallback: FallbackError = "writeFailed"): string {
  if (!(error instanceof RuleError)) return describeFailure(error, fallback);
  const values = Object.entries(error.values).map(([name, value]) => [
    name,
    typeof value === "number" ? formatNumber(value) : value,
  ]);
  return t(`errors.${error.code}`, { replace: Object.fromEntries(values), defaultValue: error.code });
}

export type ParseResult<Value> = { value: Value; error: null } | { value: null; error: string };

export function tryParse<Value>(parse: () => Value): ParseResult<Value> {
  try {
    return { value: parse(), error: null };
  } catch (error) {
    return { value: null, error: describeError(error) };
  }
}
