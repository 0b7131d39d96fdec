import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { describeError } from "@/hooks/describeError";
import { openTab } from "@/hooks/navigation";
import { useAppContext } from "@/hooks/useAppState";
import { showToast } from "@/store/overlayActions";
import { redeemWidgetToken, type WidgetCommand } from "@/store/widgetLinkActions";

interface WidgetLinkGateProps {
  command: WidgetCommand;
  token?: string;
  /** The sheet that asks first. It shows unless `token` was valid and the write succeeded. */
  children: ReactNode;
}

export function WidgetLinkGate({ command, token, children }: WidgetLinkGateProps): ReactNode {
  const { t } = useTranslation();
  const context = useAppContext();
  const [showsSheet, setShowsSheet] = useState(!token);

  useEffect(() => {
    if (!token) return;
    redeemWidgetToken(context, command, token).then(
      (result) => {
        if (result !== "written") return setShowsSheet(true);
        showToast(context, t(command === "log" ? "log.loggedFromWidget" : "day.marked"));
        openTab("/");
      },
      (error: unknown) => {
        showToast(context, describeError(error), "error");
        setShowsSheet(true);
      }
    );
  }, [context, command, token, t]);

  return showsSheet && children;
}
