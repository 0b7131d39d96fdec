import { showUndoToast } from "@/hooks/showUndoToast";
import { t } from "@/i18n";
import type { AppContext } from "@/store/appContext";
import { restoreLog } from "@/store/logActions";
import type { CigaretteLog } from "@/types/model";
import { describeLog } from "./logLabels";

export function showRemovedLogToast(context: AppContext, log: CigaretteLog): void {
  const message = t("log.removed", { entry: describeLog(log) });
  showUndoToast(context, message, () => restoreLog(context, log), t("log.restore"));
}
