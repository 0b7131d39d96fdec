import { useEffect, useState, type ReactNode } from "react";
import { describeError } from "@/hooks/describeError";
import { leaveLinkRoute } from "@/hooks/navigation";
import { showUndoToast } from "@/hooks/showUndoToast";
import { useAppContext } from "@/hooks/useAppState";
import { useIsScreenFocused } from "@/hooks/useOverlay";
import { t } from "@/i18n";
import { requireData, type AppContext } from "@/store/appContext";
import { deleteLog } from "@/store/logActions";
import { showToast } from "@/store/overlayActions";
import { redeemWidgetToken, type WidgetCommand } from "@/store/widgetLinkActions";

interface WidgetLinkGateProps {
  command: WidgetCommand;
  token?: string;
  /** The sheet that asks first. It shows unless `token` was valid and the write succeeded. */
  children: ReactNode;
}

/** A log's toast carries its own Undo, because the user may return to a screen other than Home. */
function showResultToast(context: AppContext, command: WidgetCommand): void {
  const { undoableLog } = requireData(context.store.getState());
  if (command === "smokeFree") showToast(context, t("day.marked"));
  else if (undoableLog) showUndoToast(context, t("log.loggedFromWidget"), () => deleteLog(context, undoableLog.id));
}

export function WidgetLinkGate({ command, token, children }: WidgetLinkGateProps): ReactNode {
  const context = useAppContext();
  const isFocused = useIsScreenFocused();
  const [status, setStatus] = useState<"redeeming" | "written" | "asking">(token ? "redeeming" : "asking");

  useEffect(() => {
    if (!token) return;
    redeemWidgetToken(context, command, token).then(
      (result) => {
        if (result !== "written") return setStatus("asking");
        showResultToast(context, command);
        setStatus("written");
      },
      (error: unknown) => {
        context.services.logger.logError("redeemWidgetToken", error);
        showToast(context, describeError(error), "error");
        setStatus("asking");
      }
    );
  }, [context, command, token]);

  useEffect(() => {
    if (status === "written" && isFocused) leaveLinkRoute(context);
  }, [context, status, isFocused]);

  return status === "asking" && children;
}
