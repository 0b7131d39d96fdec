import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { getNow, isLocalDate, toTimeOfDay } from "@/domain/calendar";
import { goBack } from "@/hooks/navigation";
import { useToday } from "@/hooks/useAppState";
import { useQuery } from "@/hooks/useQuery";
import { loadLog } from "@/store/queries";
import { TRIGGERS } from "@/types/model";
import { LogSheet } from "./LogSheet";
import { WidgetLinkGate } from "./WidgetLinkGate";

/** Link parameters. Any app can send them, so each is checked before use. */
export type LogParams = { id?: string; date?: string; trigger?: string; token?: string };

function EditLogSheet({ logId }: { logId: string }): ReactNode {
  const { t } = useTranslation();
  const { status, value: log } = useQuery(loadLog, { argument: logId });
  if (status === "loading") return null;
  if (log)
    return <LogSheet existing={log} defaultValues={{ dateTime: null, trigger: log.trigger, note: log.note ?? "" }} />;
  return (
    <Sheet
      title={t("log.editTitle")}
      error={t(status === "failed" ? "errors.readFailed" : "errors.recordMissing")}
      onClosed={goBack}
    />
  );
}

export function LogRoute({ params: { id, date, trigger, token } }: { params: LogParams }): ReactNode {
  const today = useToday();
  if (id) return <EditLogSheet key={id} logId={String(id)} />;

  const isEarlierDate = typeof date === "string" && isLocalDate(date) && date < today;
  const dateTime = isEarlierDate ? { date, time: toTimeOfDay(getNow()) } : null;
  return (
    <WidgetLinkGate command="log" token={token}>
      <LogSheet defaultValues={{ dateTime, trigger: TRIGGERS.find((value) => value === trigger) ?? null, note: "" }} />
    </WidgetLinkGate>
  );
}
