import { t } from "@/i18n";
import type { AppContext } from "@/store/appContext";
import { showToast } from "@/store/overlayActions";
import { describeError } from "./describeError";

/** Shows `message` with a button that runs `undoChange`. A failure of `undoChange` shows an error toast. */
export function showUndoToast(
  context: AppContext,
  message: string,
  undoChange: () => Promise<unknown>,
  label: string = t("controls.undo")
): void {
  const handleError = (error: unknown): void => {
    context.services.logger.logError("undoChange", error);
    showToast(context, describeError(error), "error");
  };
  showToast(context, message, "success", { label, onPress: () => undoChange().catch(handleError) });
}
