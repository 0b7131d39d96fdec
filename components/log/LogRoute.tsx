import type { ReactNode } from "react";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { getParam, type LogParams } from "@/domain/logLink";
import { goBack } from "@/hooks/navigation";
import { useQuery } from "@/hooks/useQuery";
import { t } from "@/i18n";
import { loadEditedLog } from "@/store/dayQueries";
import { LogSheet } from "./LogSheet";
import { WidgetLinkGate } from "./WidgetLinkGate";

function EditLogSheet({ logId, params }: { logId: string; params: LogParams }): ReactNode {
  const { status, value: edited } = useQuery(loadEditedLog, { argument: logId });
  if (status === "loading") return null;
  if (edited) return <LogSheet params={params} edited={edited} />;
  return (
    <Sheet
      title={t("log.editTitle")}
      error={t(status === "failed" ? "errors.readFailed" : "errors.recordMissing")}
      onClosed={goBack}
    />
  );
}

export function LogRoute({ params }: { params: LogParams }): ReactNode {
  const logId = getParam(params, "id");
  if (logId) return <EditLogSheet key={logId} logId={logId} params={params} />;
  return (
    <WidgetLinkGate command="log" token={getParam(params, "token")}>
      <LogSheet params={params} />
    </WidgetLinkGate>
  );
}
