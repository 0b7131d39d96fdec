import { generateId } from "@/db/generateId";
import { canMarkDay } from "@/domain/dayMarks";
import type { AppContext } from "./appContext";
import { commitPatch } from "./commit";
import { writeDayMark } from "./dayActions";
import { writeLog } from "./logActions";

export type WidgetCommand = "log" | "smokeFree";
export type RedemptionResult = "written" | "invalidToken" | "dayHasLogs";

/** Runs `command` if `token` is the stored one, and replaces that token in the same transaction. */
export async function redeemWidgetToken(
  context: AppContext,
  command: WidgetCommand,
  token: string
): Promise<RedemptionResult> {
  let result: RedemptionResult = "invalidToken";
  await commitPatch(context, async (scope) => {
    if (token !== scope.data.device.widgetToken) return {};
    const device = { ...scope.data.device, widgetToken: await generateId(scope.transaction) };
    // A refused mark still uses the token, so that a replay cannot mark a later date.
    result = command === "smokeFree" && !canMarkDay(scope.data.summary.today) ? "dayHasLogs" : "written";
    if (result === "dayHasLogs") return { device };
    const patch =
      command === "log"
        ? await writeLog(scope, { dateTime: null, trigger: null, note: "" })
        : writeDayMark(scope, true);
    return { ...patch, device };
  });
  return result;
}
