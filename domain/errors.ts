export type RuleErrorCode =
  | "numberRequired"
  | "numberFormat"
  | "numberAmbiguous"
  | "numberNotInteger"
  | "numberTooPrecise"
  | "numberNotPositive"
  | "numberTooLarge"
  | "dateInvalid"
  | "timeInvalid"
  | "quitDateTooEarly"
  | "quitDateTooLate"
  | "quitDateBeforeRelapse"
  | "relapseDateOutOfRange"
  | "dateOutsideRun"
  | "logInFuture"
  | "logTooEarly"
  | "dayInFuture"
  | "dayHasLogs"
  | "textTooLong"
  | "reflectionTooShort"
  | "shieldUnavailable"
  | "goalNameRequired"
  | "goalLimit"
  | "goalNotReached"
  | "recordMissing"
  | "conversionOutOfRange"
  | "conversionTooSmall"
  | "exportTooLarge"
  | "backupTooLarge"
  | "backupEmpty"
  | "backupTruncated"
  | "backupNotJson"
  | "backupWrongFormat"
  | "backupNewerVersion"
  | "backupInvalidField"
  | "backupDuplicate"
  | "backupInconsistentPeriods";

/** Input that a rule refuses. `code` selects the user's message and `values` fills it in. */
export class RuleError extends Error {
  constructor(
    readonly code: RuleErrorCode,
    readonly values: Record<string, string | number> = {}
  ) {
    super(`${code} ${JSON.stringify(values)}`);
    this.name = "RuleError";
  }
}
