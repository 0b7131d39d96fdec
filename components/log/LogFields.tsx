import { memo, useMemo, type ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { CopingPlanOffer } from "@/components/cravings/CopingPlanOffer";
import { WaitTimeNotice } from "@/components/cravings/WaitTimeNotice";
import { Column, ErrorMessage, Row, Text } from "@/components/ui";
import { Stepper, TextField } from "@/components/ui/form";
import { Limits } from "@/constants/limits";
import { MINUTE_MS, toInstant } from "@/domain/calendar";
import { parseNote, parseQuantity } from "@/domain/inputs";
import type { LogFormValues } from "@/domain/logLink";
import { previewLog, type EditedLog } from "@/domain/logPreview";
import { parseLog } from "@/domain/logs";
import { tryParse } from "@/hooks/describeError";
import { useAppContext, useClock, useToday } from "@/hooks/useAppState";
import { useParsedField } from "@/hooks/useParsedField";
import { t } from "@/i18n";
import { requireData } from "@/store/appContext";
import { LogEffectNotice } from "./LogEffectNotice";
import { LogTimeField } from "./LogTimeField";
import { TriggerChips } from "./TriggerChips";

interface LogFieldsProps {
  edited?: EditedLog;
  /** The craving that led to this entry. */
  cravingId?: string;
}

function QuantityField(): ReactNode {
  const { value, onChange, error } = useParsedField<LogFormValues, "quantity">("quantity", parseQuantity);
  return (
    <Column gap="sm">
      <Row spread wrap>
        <Text variant="label">{t("log.quantity")}</Text>
        <Row>
          <Stepper
            label={t("log.quantity")}
            testID="log-quantity"
            value={value}
            onChange={onChange}
            max={Limits.maxCigarettesPerDay}
            isInvalid={error !== null}
          />
        </Row>
      </Row>
      <ErrorMessage message={error} />
    </Column>
  );
}

/** Reads the history without subscribing to it, so that the notice stays while the sheet closes after the save. */
function StreakNotice({ edited }: LogFieldsProps): ReactNode {
  const { store } = useAppContext();
  const [dateTime, quantity, isEstimate] = useWatch<LogFormValues, ["dateTime", "quantity", "isEstimate"]>({
    name: ["dateTime", "quantity", "isEstimate"],
  });
  const minuteEnd = useClock((nowMs) => toInstant(nowMs - (nowMs % MINUTE_MS) + MINUTE_MS - 1));
  const effect = useMemo(() => {
    const { history, summary } = requireData(store.getState());
    const input = { dateTime, quantity, isEstimate, trigger: null, note: "" };
    const log = tryParse(() => parseLog(input, history.prices, minuteEnd, edited?.log)).value;
    return log && previewLog(history, summary, minuteEnd, log, edited);
  }, [store, dateTime, quantity, isEstimate, minuteEnd, edited]);
  return <LogEffectNotice effect={effect} />;
}

export const LogFields = memo(function LogFields({ edited, cravingId }: LogFieldsProps): ReactNode {
  const today = useToday();
  const { field: trigger } = useController<LogFormValues, "trigger">({ name: "trigger" });
  const isEstimate = useWatch<LogFormValues, "isEstimate">({ name: "isEstimate" });
  return (
    <>
      {cravingId && <WaitTimeNotice cravingId={cravingId} />}
      {/* A sheet grows upward, so a notice above the stepper does not move it. */}
      <StreakNotice key={today} edited={edited} />
      <QuantityField />
      <LogTimeField existing={edited?.log} />
      {!isEstimate && <TriggerChips label={t("log.trigger")} value={trigger.value} onChange={trigger.onChange} />}
      <TextField<LogFormValues> name="note" label={t("log.note")} parse={parseNote} multiline />
      {cravingId && <CopingPlanOffer trigger={trigger.value} />}
    </>
  );
});
